import type { Instant } from '../common/days';
import type { Page } from '../common/paging';
import { IsFlag, IsId } from '../models';

export const NOTIFICATION_KINDS = [
  'rental',
  'invoice',
  'payment',
  'workOrder',
  'rating',
  'maintenance',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export interface AppNotification {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The screen that it opens. */
  link: string;
  /** Set if it came to the reader as one of that business's team. */
  businessId: string | null;
  /** The business that it concerns, for a customer too. */
  businessName: string | null;
  read: boolean;
  createdAt: Instant;
}

/** A link that opens in this business, whichever one its reader has open. */
export const linkInBusiness = (link: string, businessId: string | null): string =>
  businessId ? `${link}${link.includes('?') ? '&' : '?'}business=${businessId}` : link;

export const MAX_UNREAD_COUNT = 99;

export interface NotificationPage extends Page<AppNotification> {
  /** Counted no further than `MAX_UNREAD_COUNT`. */
  unread: number;
}

export type NotificationSettings = Record<NotificationKind, boolean>;

export class UpdateNotificationSettingsRequest implements Partial<NotificationSettings> {
  @IsFlag({ optional: true })
  rental?: boolean;

  @IsFlag({ optional: true })
  invoice?: boolean;

  @IsFlag({ optional: true })
  payment?: boolean;

  @IsFlag({ optional: true })
  workOrder?: boolean;

  @IsFlag({ optional: true })
  rating?: boolean;

  @IsFlag({ optional: true })
  maintenance?: boolean;
}

export class MarkReadRequest {
  /** Left out, all are marked. */
  @IsId({ optional: true })
  id?: string;
}
