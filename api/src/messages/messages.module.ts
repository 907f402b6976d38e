import { Module } from '@nestjs/common';
import { Courier } from './courier';
import { MailCipher } from './mail-cipher';
import { MailLogRepository } from './mail-log.repository';
import { MailQueueRepository } from './mail-queue.repository';
import { Mailer } from './mailer';
import { Outbox } from './outbox';
import { Smtp } from './smtp';
import { Texter } from './texter';
import { TrialConsole } from './trial-console';

@Module({
  providers: [
    Courier,
    MailCipher,
    Mailer,
    MailLogRepository,
    MailQueueRepository,
    Outbox,
    Smtp,
    Texter,
    TrialConsole,
  ],
  exports: [Courier, Mailer, Texter],
})
export class MessagesModule {}
