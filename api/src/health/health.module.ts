import { Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module';
import { MessagesModule } from '../messages/messages.module';
import { OperatorModule } from '../operator/operator.module';
import { HealthController } from './health.controller';
import { HealthService } from './health.service';

@Module({
  imports: [BillingModule, MessagesModule, OperatorModule],
  controllers: [HealthController],
  providers: [HealthService],
})
export class HealthModule {}
