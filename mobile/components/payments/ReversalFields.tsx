import { formatDay, type Day, type DayChanges } from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import { useField, YardTextField } from '@/components/form';
import { YardFilterChips, YardText } from '@/components/ui';
import { DatedSubmit } from './DatedSubmit';

const CAUSES = [
  { value: false, label: 'Bounced' },
  { value: true, label: 'Entered by mistake' },
];

interface Props {
  receivedOn: Day;
  changes: DayChanges;
  confirm: string;
  /** The preview. */
  children: ReactNode;
}

/** The form that reverses a payment or a receipt. */
export function ReversalFields({ receivedOn, changes, confirm, children }: Props): ReactElement {
  const { value, onChange } = useField('mistake');
  const isMistake = value === true;
  return (
    <>
      <YardFilterChips
        label="What happened"
        options={CAUSES}
        value={isMistake}
        onChange={onChange}
      />
      <YardText color="muted">
        {isMistake
          ? `It never happened so, and is taken out of ${formatDay(receivedOn)}.`
          : 'It bounced or was taken back, which counts today.'}
        {' It stays in the history, where the customer sees your reason.'}
      </YardText>
      <YardTextField name="reason" label="Reason" />
      {children}
      <DatedSubmit
        label={confirm}
        variant="danger"
        day={isMistake ? receivedOn : undefined}
        dayField="mistake"
        changes={changes}
      />
    </>
  );
}
