import type { IncomingHttpHeaders } from 'node:http';
import { Controller, Get, Headers } from '@nestjs/common';
import type { Delivery, Health } from '@rigyard/core';
import { CardGateways } from '../billing/cards/card-gateways';
import { Public } from '../common/access/access';
import { Installation } from '../common/installation';
import { Settings } from '../common/settings';

@Controller('health')
export class HealthController {
  constructor(
    private readonly installation: Installation,
    private readonly settings: Settings,
    private readonly cards: CardGateways,
  ) {}

  @Get()
  @Public()
  health(@Headers() headers: IncomingHttpHeaders): Health {
    const { mode } = this.installation;
    const unsent: Delivery = mode === 'trial' ? 'console' : 'none';
    return {
      status: 'ok',
      mode,
      cards: this.cards.advertisedTo(headers),
      mail: this.settings.SMTP_URL ? 'sent' : unsent,
      texts: this.settings.SMS_WEBHOOK_URL ? 'sent' : unsent,
    };
  }
}
