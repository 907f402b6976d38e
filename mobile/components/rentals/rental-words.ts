import {
  countOf,
  dayIn,
  formatDay,
  formatHours,
  formatInstant,
  RENTAL_COURSE,
  RENTAL_STATE_LABELS,
  type Rental,
  type RentalState,
} from '@rigyard/core';
import type { TimelineStep } from '@/components/ui';
import type { Tone } from '@/constants/theme';

const STEP_TITLES: Record<RentalState, string> = { ...RENTAL_STATE_LABELS, active: 'Checked out' };

/** What has happened, and then what is still to come. */
export function timelineOf(rental: Rental): TimelineStep[] {
  const names = { owner: rental.businessName, renter: rental.renterName };
  const past = rental.timeline.map(({ state, at, by, reason, hourMeter }) => ({
    title: STEP_TITLES[state],
    detail: [
      `${formatInstant(at, rental.timeZone)} · ${by ? names[by] : 'Invoice paid'}`,
      hourMeter !== undefined && `Hour meter ${formatHours(hourMeter)}`,
      reason,
    ]
      .filter(Boolean)
      .join('\n'),
  }));
  const reached = RENTAL_COURSE.indexOf(rental.state);
  const ahead = reached < 0 ? [] : RENTAL_COURSE.slice(reached + 1);
  return [...past, ...ahead.map((state) => ({ title: STEP_TITLES[state], upcoming: true }))];
}

/** What is wrong or awaited, if the buttons do not say it. */
export function noticeOf(rental: Rental): { tone: Tone; message: string } | undefined {
  const isOwner = rental.sides.includes('owner');
  const wayOut = isOwner
    ? 'The renter can choose new dates, or you can decline.'
    : 'Choose new dates, or cancel the request.';
  if (rental.lapsed) return { tone: 'red', message: `The start date has passed. ${wayOut}` };
  if (rental.clashing)
    return { tone: 'red', message: `Some of these dates are now booked. ${wayOut}` };
  if (rental.overdue) {
    const extra = countOf(rental.extraDays, 'extra day');
    return {
      tone: 'red',
      message: `It was due back on ${formatDay(rental.endDate)}. So far ${extra} can be charged.`,
    };
  }
  if (rental.state === 'approved' && rental.endDate < dayIn(rental.timeZone, new Date())) {
    return {
      tone: 'amber',
      message:
        'These dates have passed with no check-out. If the machine never left, cancel the rental.',
    };
  }
  if (isOwner) {
    const isUnsent = rental.state === 'returned' && (rental.invoiceState ?? 'draft') === 'draft';
    return isUnsent
      ? {
          tone: 'amber',
          message: 'The invoice has not been sent. The renter cannot pay or rate until it is.',
        }
      : undefined;
  }
  return rental.state === 'requested'
    ? {
        tone: 'grey',
        message: `Waiting for ${rental.businessName} to approve. The dates are not held until then.`,
      }
    : undefined;
}
