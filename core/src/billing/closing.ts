import { formatDay, type Day, type Instant } from '../common/days';
import { IsDay } from '../models';
import type { MoneyRefusal } from './refusals';

export class CloseBooksRequest {
  /** A past day. One earlier than before reopens the days after it, and null reopens them all. */
  @IsDay({ nullable: true })
  through!: Day | null;
}

/** One closing or reopening of the books. */
export interface BookClosing {
  id: string;
  kind: 'closed' | 'reopened';
  through: Day | null;
  /** How far they were closed until then. */
  previous: Day | null;
  actorName: string;
  createdAt: Instant;
}

export const isReopening = (previous: Day | null, through: Day | null): boolean =>
  (through ?? '') < (previous ?? '');

export const periodClosed = (closedThrough: Day): MoneyRefusal => ({
  code: 'period_closed',
  message: `The books are closed through ${formatDay(closedThrough)}, so nothing more can count on or before that day.`,
});

export const whyNotCountOn = (day: Day, closedThrough: Day | null): MoneyRefusal | undefined =>
  closedThrough && day <= closedThrough ? periodClosed(closedThrough) : undefined;

export const whyNotCloseThrough = (through: Day | null, today: Day): MoneyRefusal | undefined =>
  through && through >= today
    ? { code: 'invalid', field: 'through', message: 'Choose a day that has ended.' }
    : undefined;

/** A mistake counts on the day that the money was said to come, and a bounce today. */
export const reversalDay = (receivedOn: Day, today: Day, mistake?: boolean): Day =>
  mistake ? receivedOn : today;
