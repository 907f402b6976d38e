import type { NotificationKind } from '@rigyard/core';

export interface NoticeContent {
  kind: NotificationKind;
  /** One person, or a business's owner and managers. */
  to: { userId: string } | { businessId: string };
  /** Whoever caused it is not told. */
  byUserId?: string;
  title: string;
  body: string;
  /** The screen that it opens, such as `/invoices/ID`. */
  link: string;
}

/** Published by any feature that has something to tell somebody. */
export class Notice {
  constructor(readonly content: NoticeContent) {}
}
