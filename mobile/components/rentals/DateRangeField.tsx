import {
  countOf,
  dateConflictMessage,
  formatDayRange,
  rangesOverlap,
  rentalDays,
  type Day,
  type DayRange,
} from '@rigyard/core';
import { useEffect, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useField } from '@/components/form';
import { YardCalendar, YardCard, YardNotice, YardReveal, YardText } from '@/components/ui';

/** Only a warning, as the calendar may be out of date. The server decides. */
export function describeClash(dates: DayRange, booked: readonly DayRange[]): string | undefined {
  const clash = booked.find((taken) => rangesOverlap(taken, dates));
  return clash && dateConflictMessage(clash);
}

function describe(dates: DayRange | undefined, clashes: boolean): string {
  if (!dates) return 'Tap the first day, then the last.';
  return `${formatDayRange(dates)} · ${clashes ? 'not free' : countOf(rentalDays(dates), 'day')}`;
}

/** Owns a form's `startDate` and `endDate`. */
export function DateRangeField({
  booked,
  min,
  lookAgain,
}: {
  booked: readonly DayRange[];
  min: Day;
  /** Fetches the booked days again, in case those that were chosen have been freed. */
  lookAgain: () => void;
}): ReactElement {
  const start = useField('startDate');
  const end = useField('endDate');
  // A small phone shows the problem only by scrolling, which each refused send does again.
  const { submitCount } = useFormState();
  const dates: DayRange | undefined =
    start.value && end.value ? { startDate: start.value, endDate: end.value } : undefined;
  const clash = dates && describeClash(dates, booked);
  useEffect(() => {
    if (clash) lookAgain();
  }, [clash, lookAgain]);
  const problem = clash ?? start.error ?? end.error;
  return (
    <>
      <YardCard className="gap-1 p-3">
        <YardText
          variant="strong"
          color={problem ? 'red' : dates ? 'ink' : 'muted'}
          aria-live="polite"
          className="border-b border-line pb-3 pt-1 text-center"
        >
          {describe(dates, !!clash)}
        </YardText>
        <YardCalendar
          range
          value={dates}
          blocked={booked}
          min={min}
          onChange={({ startDate, endDate }) => {
            start.onChange(startDate);
            end.onChange(endDate);
          }}
        />
      </YardCard>
      {!!problem && (
        <YardReveal key={submitCount}>
          <YardNotice tone="red" message={problem} />
        </YardReveal>
      )}
    </>
  );
}
