import type {
  MarkReadRequest,
  NotificationPage,
  NotificationSettings,
  PageQuery,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';

export const listNotifications = (query: PageQuery): Promise<NotificationPage> =>
  api.get('/notifications', query);

export const markRead = (request: MarkReadRequest): WriteRequest =>
  write.post('/notifications/read', request);

export const getNotificationSettings = (): Promise<NotificationSettings> =>
  api.get('/notification-settings');

export const updateNotificationSettings = (
  changes: Partial<NotificationSettings>,
): WriteRequest<NotificationSettings> => write.patch('/notification-settings', changes);
