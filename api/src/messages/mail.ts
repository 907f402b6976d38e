import type { BusinessMailKind } from '@rigyard/core';

export type CodeMailKind = 'resetCode' | 'verificationCode';
export type MailKind = BusinessMailKind | CodeMailKind | 'notice';

/** What a reminder asks to have paid, from which it is written again as it leaves. */
export interface Demand {
  businessId: string;
  invoiceIds: string[];
  url: string;
}

export interface MailContent {
  subject: string;
  text: string;
  html?: string;
  replyTo?: { name: string; address: string };
  demand?: Demand;
}

export interface Mail extends MailContent {
  to: string;
  /** A screen of the app, put under the text. It is left out unless `PUBLIC_URL` says where the app is. */
  link?: string;
}

export interface Sender {
  businessId: string;
  /** Null for mail that a schedule sends. */
  userId: string | null;
}

export const CODE_RANK = 0;
