import { Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module';
import { MessagesModule } from '../messages/messages.module';
import { HealthController } from './health.controller';

@Module({ imports: [BillingModule, MessagesModule], controllers: [HealthController] })
export class HealthModule {}
