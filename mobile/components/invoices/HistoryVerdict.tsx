import { shortSeal } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { YardDivider, YardIcon, YardNotice, YardRow, YardSheet, YardText } from '@/components/ui';

export function HistoryVerified({ seal }: { seal: string }): ReactElement {
  const [isExplained, setIsExplained] = useState(false);
  return (
    <View className="-mb-2 gap-2">
      <YardDivider />
      <YardRow
        plain
        left={<YardIcon name="shield-checkmark" color="green" />}
        title="History verified"
        subtitle={`Seal ${shortSeal(seal)}`}
        onPress={() => setIsExplained(true)}
      />
      <YardSheet open={isExplained} title="About the seal" onClose={() => setIsExplained(false)}>
        <YardText>
          Each entry of the history seals the invoice and every entry before it. This device has
          worked out every seal and every total again, and they agree.
        </YardText>
        <YardText>
          The business and the customer see the same seal. If yours match, you are looking at the
          same record. This device remembers it, and warns you if it ever disappears.
        </YardText>
        <YardText selectable variant="caption" tabular>
          {seal.replace(/(.{8})(?!$)/g, '$1 ')}
        </YardText>
      </YardSheet>
    </View>
  );
}

const MOST_PROBLEMS = 4;

export function HistoryWarning({ problems }: { problems: string[] }): ReactElement {
  const advice =
    'Do not rely on these figures until you have compared them with a printed copy. ' +
    'Tell whoever runs the server.';
  return (
    <YardNotice
      tone="red"
      title="History does not match"
      message={[...problems.slice(0, MOST_PROBLEMS), advice].join('\n')}
    />
  );
}
