import { Controller, Get } from '@nestjs/common';
import type { Delivery, Health } from '@rigyard/core';
import { Public } from '../common/access/access';
import { Installation } from '../common/installation';
import { Settings } from '../common/settings';

@Controller('health')
export class HealthController {
  constructor(
    private readonly installation: Installation,
    private readonly settings: Settings,
  ) {}

  @Get()
  @Public()
  health(): Health {
    const { mode } = this.installation;
    const unsent: Delivery = mode === 'trial' ? 'console' : 'none';
    return {
      status: 'ok',
      mode,
      cards: mode === 'trial' ? 'test' : 'none',
      mail: this.settings.SMTP_URL ? 'sent' : unsent,
      texts: this.settings.SMS_WEBHOOK_URL ? 'sent' : unsent,
    };
  }
}
