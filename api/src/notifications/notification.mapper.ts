import type { AppNotification } from '@rigyard/core';
import type { NotificationRow } from './notifications.repository';

export const toNotification = (row: NotificationRow): AppNotification => ({
  id: row.id,
  kind: row.kind,
  title: row.title,
  body: row.body,
  link: row.link,
  businessId: row.audience === 'customer' ? null : row.businessId,
  businessName: row.businessName,
  read: row.read,
  createdAt: row.createdAt,
});
