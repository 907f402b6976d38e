import {
  countOf,
  dayIn,
  formatDay,
  formatHours,
  formatInstant,
  formatMoney,
  machineTitle,
  RENTAL_COURSE,
  RENTAL_STATE_LABELS,
  type Rental,
  type RentalState,
} from '@rigyard/core';
import type { TimelineStep } from '@/components/ui';
import type { Tone } from '@/constants/theme';

const STEP_TITLES: Record<RentalState, string> = { ...RENTAL_STATE_LABELS, active: 'Checked out' };

/** A bookkeeper reads the yard's rentals, and is on neither side. */
export const isYardSide = ({ sides }: Pick<Rental, 'sides'>): boolean =>
  sides.includes('owner') || !sides.includes('renter');

export const wasApproved = ({ timeline }: Rental): boolean =>
  timeline.some(({ state }) => state === 'approved');

export const rentalTitle = ({ machineName, unitNumber }: Rental): string =>
  machineTitle({ name: machineName, unitNumber });

/** What has happened, and then what is still to come. */
export function timelineOf(rental: Rental): TimelineStep[] {
  const names = { owner: rental.businessName, renter: rental.renterName };
  const paid = rental.owed > 0 || rental.toInvoice ? 'Paid at the time' : 'Invoice paid';
  const past = rental.timeline.map(({ state, at, by, reason, overrideReason, hourMeter }) => ({
    title: STEP_TITLES[state],
    detail: [
      `${formatInstant(at, rental.timeZone)} · ${by ? names[by] : paid}`,
      hourMeter !== undefined && `Hour meter ${formatHours(hourMeter)}`,
      reason,
      overrideReason && `Sent out anyway: ${overrideReason}`,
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
  const isOwner = isYardSide(rental);
  const wayOut = isOwner
    ? 'The renter can choose new dates, or you can decline.'
    : 'Choose new dates, or cancel the request.';
  if (rental.lapsed) return { tone: 'red', message: `The start date has passed. ${wayOut}` };
  if (rental.clashing)
    return { tone: 'red', message: `Some of these dates are now booked. ${wayOut}` };
  if (rental.overdue) {
    const cost =
      rental.origin === 'counter'
        ? 'It is charged until it is back.'
        : `So far ${countOf(rental.extraDays, 'extra day')} can be charged.`;
    return {
      tone: 'red',
      message: `It was due back on ${formatDay(rental.endDate)}. ${cost}`,
    };
  }
  if (rental.atRisk)
    return {
      tone: 'red',
      message: 'The machine is overdue on another rental, and may not be back in time.',
    };
  if (rental.workshopUntil) {
    return {
      tone: 'amber',
      message: `The machine is in the workshop, at least through ${formatDay(rental.workshopUntil)}. It cannot go out until that work ends.`,
    };
  }
  if (rental.state === 'completed' && rental.owed > 0) {
    return { tone: 'red', message: `${formatMoney(rental.owed, rental.currency)} is still owed.` };
  }
  if (rental.state === 'approved' && rental.endDate < dayIn(rental.timeZone, new Date())) {
    return {
      tone: 'amber',
      message:
        'These dates have passed with no check-out. If the machine never left, cancel the rental.',
    };
  }
  if (isOwner) {
    return rental.toInvoice
      ? {
          tone: 'amber',
          message:
            rental.origin === 'counter'
              ? 'It is back, and its last invoice has not been sent.'
              : 'The invoice has not been sent. The renter cannot pay or rate until it is.',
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
