import { countOf } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { YardButton, YardConfirmSheet, YardError } from '@/components/ui';
import { confirmReading, discardItem, resolveClash, retryItem } from '@/hooks/waiting';
import type { Waiting } from '@/hooks/waiting';
import { router, type Href } from '@/lib/navigation';
import { ClashChoice } from './ClashChoice';

/** The ways forward from a refusal: choose a side, confirm, fix, try again or discard. */
export function RefusalActions({ item, dependents }: Waiting): ReactElement {
  const [isDiscarding, setDiscarding] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const code = item.refusal?.code;
  const canFix = 'fields' in item && (code === 'invalid' || code === 'meter_doubtful');
  const form: Href =
    'recordId' in item ? `/maintenance/${item.recordId}` : `/machines/${item.machineId}/edit`;

  const action = (label: string, onPress: () => unknown): ReactElement => (
    <YardButton small variant="outline" label={label} onPress={onPress} />
  );

  if (code === 'edit_conflict') {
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
        {code === 'meter_doubtful' &&
          action('Confirm reading', () => confirmReading(item).catch(setError))}
        {!canFix && action('Try again', () => retryItem(item).catch(setError))}
        <YardButton small variant="danger" label="Discard" onPress={() => setDiscarding(true)} />
      </View>
      <YardError error={error} />
      <YardConfirmSheet
        danger
        open={isDiscarding}
        title="Discard this change?"
        message={
          dependents > 0
            ? `It will not be saved, nor will the ${countOf(dependents, 'change')} made to it since.`
            : 'It will not be saved, and cannot be brought back.'
        }
        confirmLabel="Discard change"
        cancelLabel="Keep it"
        onConfirm={() => discardItem(item)}
        onClose={() => setDiscarding(false)}
      />
    </>
  );
}
