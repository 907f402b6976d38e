import { Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module';
import { CustomersModule } from '../customers/customers.module';
import { MessagesModule } from '../messages/messages.module';
import { RatingsModule } from '../ratings/ratings.module';
import { ReportsModule } from '../reports/reports.module';
import { LinksController } from './links.controller';
import { LinksRepository } from './links.repository';
import { LinksService } from './links.service';
import { SharedController } from './shared.controller';
import { SharedRepository } from './shared.repository';
import { SharedService } from './shared.service';

@Module({
  imports: [BillingModule, CustomersModule, MessagesModule, RatingsModule, ReportsModule],
  controllers: [LinksController, SharedController],
  providers: [LinksRepository, LinksService, SharedRepository, SharedService],
  exports: [LinksService],
})
export class LinksModule {}
