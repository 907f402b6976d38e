import type { IncomingHttpHeaders } from 'node:http';
import { Controller, Get, Headers } from '@nestjs/common';
import type { Health } from '@rigyard/core';
import { CardGateways } from '../billing/cards/card-gateways';
import { Public } from '../common/access/access';
import { Installation } from '../common/installation';
import { Mailer } from '../messages/mailer';
import { Texter } from '../messages/texter';
import { HealthService } from './health.service';

@Controller('health')
export class HealthController {
  constructor(
    private readonly checks: HealthService,
    private readonly installation: Installation,
    private readonly mailer: Mailer,
    private readonly texter: Texter,
    private readonly cards: CardGateways,
  ) {}

  @Get()
  @Public()
  async health(@Headers() headers: IncomingHttpHeaders): Promise<Health> {
    const { signUps } = await this.checks.askDatabase();
    return {
      status: 'ok',
      mode: this.installation.mode,
      cards: this.cards.advertisedTo(headers),
      signUps,
      mail: this.mailer.delivery,
      texts: this.texter.delivery,
    };
  }
}
