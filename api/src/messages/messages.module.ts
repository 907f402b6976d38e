import { Module } from '@nestjs/common';
import { Mailer } from './mailer';
import { Texter } from './texter';
import { TrialConsole } from './trial-console';

@Module({ providers: [Mailer, Texter, TrialConsole], exports: [Mailer, Texter] })
export class MessagesModule {}
