import type { NotificationKind } from '@rigyard/core';

/** Any mix of these. The team's notices leave with the role or the membership that got them. */
export interface Audience {
  /** The business's owners and managers. */
  office?: true;
  /** The user id of someone on its team. */
  member?: string | null;
  /** The user id of a renter or customer. */
  customer?: string | null;
}

export interface NoticeContent {
  kind: NotificationKind;
  /** Whose record it concerns. */
  businessId: string;
  to: Audience;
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
