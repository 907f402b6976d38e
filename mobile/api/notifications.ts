import type {
  MarkReadRequest,
  NotificationPage,
  NotificationSettings,
  PageQuery,
} from '@rigyard/core';
import { api } from './client';

export const listNotifications = (query: PageQuery): Promise<NotificationPage> =>
  api.get('/notifications', query);

export const markRead = (request: MarkReadRequest): Promise<void> =>
  api.post('/notifications/read', request);

export const getNotificationSettings = (): Promise<NotificationSettings> =>
  api.get('/notification-settings');

export const updateNotificationSettings = (
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> => api.patch('/notification-settings', changes);
