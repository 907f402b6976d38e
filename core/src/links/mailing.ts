import type { Day } from '../common/days';
import type { Page } from '../common/paging';
import { Field, IsFlag, IsIds, IsWhole } from '../models';
import type { Money } from '../numbers/money';
import { IsContactEmail } from '../people/fields';
import type { MailRecord } from '../people/mail';

export class MailRequest {
  /** Left out, it goes to the address on the customer's record. */
  @IsContactEmail()
  mailTo?: string;
}

export class MailInvoiceRequest extends MailRequest {
  /** Mails the receipt or credit note at this place in the history, and not the invoice. */
  @IsWhole({ min: 1, max: 1_000_000, optional: true })
  position?: number;
}

/** What has gone out about an invoice or a customer. The mail is newest first. */
export interface Sharing extends Page<MailRecord> {
  openLinks: number;
  /** The server's address is one that only its own computer can open. */
  linksAreLocal: boolean;
}

export interface OverdueCustomer {
  id: string;
  name: string;
  email: string;
  overdue: Money;
  invoiceCount: number;
  dueSince: Day;
  credit: Money;
  lastReminder: MailRecord | null;
}

export class RemindRequest {
  @IsIds({ max: 1000, noun: 'customer' })
  customerIds!: string[];
}

export interface MailRun {
  queued: number;
  /** The names of those who were left out, since they have no email address. */
  withoutAddress: string[];
}

/** In the business's time zone. */
export const REMINDER_HOUR = 9;

const MOST_REMINDER_DAYS = 12;

const isDayList = (value: unknown): value is number[] =>
  Array.isArray(value) &&
  value.length <= MOST_REMINDER_DAYS &&
  value.every((days) => Number.isInteger(days) && days >= 1 && days <= 365);

export interface ReminderSchedule {
  /** After an invoice's due date. With none, automatic reminders are off. */
  days: number[];
}

export class ReminderScheduleRequest implements ReminderSchedule {
  @Field({
    schema: { type: 'array', items: { type: 'integer' }, maxItems: MOST_REMINDER_DAYS },
    clean: (value) => (isDayList(value) ? [...new Set(value)].sort((a, b) => a - b) : value),
    problem: (value) =>
      isDayList(value) ? undefined : `Give up to ${MOST_REMINDER_DAYS} numbers from 1 to 365.`,
  })
  days!: number[];
}

export interface CustomerReminders {
  automatic: boolean;
}

export class CustomerRemindersRequest implements CustomerReminders {
  @IsFlag()
  automatic!: boolean;
}
