import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import {
  MarkReadRequest,
  PageQuery,
  UpdateNotificationSettingsRequest,
  type NotificationPage,
  type NotificationSettings,
} from '@rigyard/core';
import { SignedIn } from '../common/access/access';
import { Caller, type Actor } from '../common/access/actor';
import { NotificationsService } from './notifications.service';

@Controller()
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Get('notifications')
  @SignedIn()
  list(@Caller() actor: Actor, @Query() query: PageQuery): Promise<NotificationPage> {
    return this.notifications.list(actor, query);
  }

  @Post('notifications/read')
  @SignedIn()
  markRead(@Caller() actor: Actor, @Body() request: MarkReadRequest): Promise<void> {
    return this.notifications.markRead(actor, request);
  }

  @Get('notification-settings')
  @SignedIn()
  settings(@Caller() actor: Actor): Promise<NotificationSettings> {
    return this.notifications.settings(actor);
  }

  @Patch('notification-settings')
  @SignedIn()
  updateSettings(
    @Caller() actor: Actor,
    @Body() request: UpdateNotificationSettingsRequest,
  ): Promise<NotificationSettings> {
    return this.notifications.updateSettings(actor, request);
  }
}
