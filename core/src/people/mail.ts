import type { Instant } from '../common/days';

export const CUSTOMER_MAIL_KINDS = [
  'invoice',
  'receipt',
  'creditNote',
  'statement',
  'reminder',
] as const;
export type CustomerMailKind = (typeof CUSTOMER_MAIL_KINDS)[number];

/** What a business asks to have mailed, as opposed to the server's own codes and notices. */
export const BUSINESS_MAIL_KINDS = ['invitation', ...CUSTOMER_MAIL_KINDS] as const;
export type BusinessMailKind = (typeof BUSINESS_MAIL_KINDS)[number];

/** `printed`: a trial server with no mail server wrote it on its console. */
export type MailStatus = 'queued' | 'sent' | 'failed' | 'printed';

/** What became of a mail, for its sender. */
export interface MailRecord {
  id: string;
  kind: BusinessMailKind;
  to: string;
  status: MailStatus;
  /** Why it failed, or why it is still queued. Written for a person. */
  problem: string | null;
  createdAt: Instant;
}

/** In any 24 hours. */
export const MAIL_LIMITS = {
  /** From one business or account. A month end at 2,000 machines takes about 4,000. */
  fromSender: 10_000,
  /** From one business or account. */
  toCustomer: 100,
  /** From all businesses together, since anyone can make one. */
  invitationsToAddress: 20,
  /** To one person, about one business. */
  notices: 50,
} as const;
