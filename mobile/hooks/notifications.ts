import type {
  AppNotification,
  MarkReadRequest,
  NotificationPage,
  NotificationSettings,
} from '@rigyard/core';
import * as notifications from '@/api/notifications';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { useWrite, type Write } from './use-write';

export const useNotifications = (): PagedList<AppNotification, NotificationPage> =>
  usePagedList(['notifications'], (cursor) => notifications.listNotifications({ cursor }));

export const useUnreadCount = (): number =>
  useRecord(['unread'], async () => (await notifications.listNotifications({ limit: 1 })).unread)
    .data ?? 0;

export const useMarkRead = (): Write<MarkReadRequest> =>
  useWrite({
    what: null,
    request: notifications.markRead,
    shown: null,
    touches: ['notifications', 'unread'],
  });

export const useNotificationSettings = (): Loaded<NotificationSettings> =>
  useRecord(['notification-settings'], notifications.getNotificationSettings);

export const useUpdateNotificationSettings = (): Write<
  Partial<NotificationSettings>,
  NotificationSettings
> =>
  useWrite({
    what: null,
    request: notifications.updateNotificationSettings,
    shown: null,
    touches: ['notification-settings'],
  });
