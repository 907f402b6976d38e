import { Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module';
import { CustomersModule } from '../customers/customers.module';
import { HandoversModule } from '../handovers/handovers.module';
import { MessagesModule } from '../messages/messages.module';
import { RatingsModule } from '../ratings/ratings.module';
import { ReportsModule } from '../reports/reports.module';
import { LinkPages } from './link-pages';
import { LinksController } from './links.controller';
import { LinksRepository } from './links.repository';
import { LinksService } from './links.service';
import { DebtsRepository } from './mail/debts.repository';
import { DocumentMailService } from './mail/documents.service';
import { CustomerMailController } from './mail/mail.controller';
import { PostService } from './mail/post.service';
import { RemindersController } from './reminders/reminders.controller';
import { RemindersRepository } from './reminders/reminders.repository';
import { RemindersService } from './reminders/reminders.service';
import { ReminderScheduleService } from './reminders/schedule.service';
import { SharedHandoversController } from './shared-handovers.controller';
import { SharedController } from './shared.controller';
import { SharedRepository } from './shared.repository';
import { SharedService } from './shared.service';

@Module({
  imports: [
    BillingModule,
    CustomersModule,
    HandoversModule,
    MessagesModule,
    RatingsModule,
    ReportsModule,
  ],
  controllers: [
    CustomerMailController,
    LinksController,
    RemindersController,
    SharedController,
    SharedHandoversController,
  ],
  providers: [
    DebtsRepository,
    DocumentMailService,
    LinkPages,
    LinksRepository,
    LinksService,
    PostService,
    ReminderScheduleService,
    RemindersRepository,
    RemindersService,
    SharedRepository,
    SharedService,
  ],
})
export class LinksModule {}
