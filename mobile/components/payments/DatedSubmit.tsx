import { describeEarlierMonth, whyNotCountOn, type Day, type DayChanges } from '@rigyard/core';
import { useEffect, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useSubmission, YardSubmit } from '@/components/form';
import { YardNotice, type ButtonProps } from '@/components/ui';
import { useBusiness, useToday } from '@/hooks/use-session';

interface Props extends Pick<ButtonProps, 'label' | 'variant'> {
  /** The day that the action counts on. Left out, it is today. */
  day: Day | undefined;
  /** The field that takes it from today, and that Count it today empties. */
  dayField: string;
  changes: DayChanges;
  /** Why the day looks like a slip. */
  doubt?: string;
}

/** The button of any action that can count on an earlier day, under what that would mean. */
export function DatedSubmit({
  day,
  changes,
  doubt,
  dayField,
  label,
  variant,
}: Props): ReactElement {
  const { business } = useBusiness();
  const { setValue } = useFormContext();
  const today = useToday();
  const closed = day && business && whyNotCountOn(day, business.closedThrough);
  const earlier = day && business && describeEarlierMonth(day, today, changes, business.currency);
  const { refusal, dropRefusal } = useSubmission();
  const isSaidTwice = !!closed && refusal === closed.message;
  useEffect(() => {
    if (isSaidTwice) dropRefusal();
  }, [isSaidTwice, dropRefusal]);
  return (
    <>
      {closed ? (
        <YardNotice
          tone="amber"
          message={closed.message}
          action={{ label: 'Count it today', onPress: () => setValue(dayField, null) }}
        />
      ) : (
        <>
          {!!earlier && <YardNotice tone="blue" message={earlier} />}
          {!!doubt && <YardNotice tone="amber" message={doubt} />}
        </>
      )}
      <YardSubmit
        label={doubt && !closed ? `${label} anyway` : label}
        variant={variant}
        disabled={!!closed}
      />
    </>
  );
}
