import { Module } from '@nestjs/common';
import { MessagesModule } from '../messages/messages.module';
import { DueNoticesRepository } from './due-notices.repository';
import { DueNoticesService } from './due-notices.service';
import { NotificationsController } from './notifications.controller';
import { NotificationsRepository } from './notifications.repository';
import { NotificationsService } from './notifications.service';

@Module({
  imports: [MessagesModule],
  controllers: [NotificationsController],
  providers: [
    DueNoticesRepository,
    DueNoticesService,
    NotificationsRepository,
    NotificationsService,
  ],
})
export class NotificationsModule {}
