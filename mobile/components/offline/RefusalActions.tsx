import { countOf } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MeterAnswers } from '@/components/machines/MeterQuestion';
import { YardButton, YardConfirmSheet, YardError } from '@/components/ui';
import { confirmReading, discardItem, resolveClash, retryItem } from '@/hooks/waiting';
import type { Waiting } from '@/hooks/waiting';
import { router, type Href } from '@/lib/navigation';
import { isDeletion } from '@/store/queue/handlers';
import { isClash } from '@/store/queue/items';
import { ClashChoice } from './ClashChoice';

const FIXED_IN_THE_FORM = ['invalid', 'meter_doubtful', 'already_exists'];

/** The ways forward from a refusal: choose a side, confirm, fix, try again or discard. */
export function RefusalActions({ item, dependents }: Waiting): ReactElement {
  const [isAsking, setAsking] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const code = item.refusal?.code;
  const canFix = 'fields' in item && FIXED_IN_THE_FORM.some((each) => each === code);
  const form: Href =
    'recordId' in item ? `/maintenance/${item.recordId}` : `/machines/${item.machineId}/edit`;

  const action = (label: string, onPress: () => unknown): ReactElement => (
    <YardButton small variant="outline" label={label} onPress={onPress} />
  );

  if (isClash(item) && isDeletion(item)) {
    return (
      <>
        <View className="flex-row flex-wrap gap-2">
          {action('Keep it', () => discardItem(item).catch(setError))}
          <YardButton
            small
            variant="danger"
            label="Delete anyway"
            onPress={() => setAsking(true)}
          />
        </View>
        <YardError error={error} />
        <YardConfirmSheet
          danger
          open={isAsking}
          title="Delete it for good?"
          message={item.refusal?.message ?? ''}
          confirmLabel="Delete for good"
          onConfirm={() => resolveClash(item, [])}
          onClose={() => setAsking(false)}
        />
      </>
    );
  }
  if (isClash(item)) {
    return (
      <>
        <ClashChoice
          item={item}
          onChosen={(theirs) => resolveClash(item, theirs).catch(setError)}
        />
        <YardError error={error} />
      </>
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {canFix && action('Fix', () => router.push(form))}
        {item.refusal?.code === 'meter_doubtful' && (
          <MeterAnswers
            doubt={item.refusal}
            onAnswer={(answer) => confirmReading(item, answer).catch(setError)}
          />
        )}
        {!canFix && action('Try again', () => retryItem(item).catch(setError))}
        <YardButton small variant="danger" label="Discard" onPress={() => setAsking(true)} />
      </View>
      <YardError error={error} />
      <YardConfirmSheet
        danger
        open={isAsking}
        title="Discard this change?"
        message={
          dependents > 0
            ? `It will not be saved, nor will the ${countOf(dependents, 'change')} made to it since.`
            : 'It will not be saved, and cannot be brought back.'
        }
        confirmLabel="Discard change"
        cancelLabel="Keep it"
        onConfirm={() => discardItem(item)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
