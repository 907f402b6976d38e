import {
  describeDue,
  setsNext,
  settlesEarlier,
  topicOf,
  type DueItem,
  type FieldProblems,
  type MaintenanceFields,
  type MaintenanceRecord,
} from '@rigyard/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useField } from '@/components/form';
import { FieldNote, YardCard, YardCheckRow, YardSection, YardText } from '@/components/ui';
import { dueColor } from './due-color';
import { dueDetail } from './due-words';

type Ticks = Partial<Pick<MaintenanceFields, 'type' | 'planIds' | 'settlesReminder'>>;

const isReminder = ({ planId, documentId }: DueItem): boolean => !planId && !documentId;

/** A form's first ticks: only what it was opened for. */
export const ticksFor = (item: DueItem | undefined): Ticks => ({
  ...(item && { type: item.type }),
  planIds: item?.planId ? [item.planId] : [],
  settlesReminder: item !== undefined && isReminder(item),
});

/** A machine has one reminder of each type, so a new one would drop the old one unasked. */
export function unaskedProblems(
  work: Ticks & Pick<MaintenanceFields, 'nextDueDate' | 'nextDueHours'>,
  planned: DueItem[],
): FieldProblems {
  const hasEarlier = planned.some((item) => isReminder(item) && item.type === work.type);
  return hasEarlier && setsNext(work) && work.settlesReminder === false
    ? {
        settlesReminder: `Your next date or hours would replace the ${work.type} that is set now. Tick it, or clear them.`,
      }
    : {};
}

interface Props {
  planned: DueItem[];
  /** The record being edited. */
  record?: MaintenanceRecord;
}

/** Owns a form's `planIds` and `settlesReminder`. Ticking a reminder gives the work its `type`. */
export function SettlesField({ planned, record }: Props): ReactElement | null {
  const { setValue } = useFormContext<Ticks>();
  const { type, planIds = [], settlesReminder } = useWatch<Ticks>();
  const [plans, reminder] = [useField('planIds'), useField('settlesReminder')];
  const settles = settlesEarlier({ ...record, planIds, settlesReminder });
  // A tick given to one type's reminder must not pass to another's.
  const tickedType = useRef(type);
  useEffect(() => {
    if (type !== tickedType.current) setValue('settlesReminder', false);
  }, [setValue, type]);

  const isTicked = (item: DueItem): boolean =>
    item.planId ? planIds.includes(item.planId) : settles && item.type === type;

  function toggle(item: DueItem): void {
    const isOn = !isTicked(item);
    const others = planIds.filter((id) => id !== item.planId);
    if (item.planId) plans.onChange(isOn ? [...others, item.planId].sort() : others);
    else reminder.onChange(isOn);
    if (isOn && (!item.planId || (!record && !planned.some(isTicked)))) {
      tickedType.current = item.type;
      setValue('type', item.type);
    }
  }

  const items = planned.filter(({ documentId }) => !documentId);
  const hasEndedOne = record?.settlesReminder === true && record.type === type && !setsNext(record);
  if (items.length === 0 && !hasEndedOne) return null;
  return (
    <YardSection title="What this work settles">
      <YardCard className="gap-1">
        {items.map((item) => (
          <YardCheckRow
            key={topicOf(item)}
            label={describeDue(item)}
            detail={dueDetail(item)}
            color={dueColor(item)}
            checked={isTicked(item)}
            onPress={() => toggle(item)}
          />
        ))}
        {hasEndedOne && (
          <YardCheckRow
            label={`The ${type} that was due before`}
            checked={settles}
            onPress={() => reminder.onChange(!settles)}
          />
        )}
        <YardText variant="caption">What you leave unticked stays as it is.</YardText>
      </YardCard>
      <FieldNote error={plans.error ?? reminder.error} />
    </YardSection>
  );
}
