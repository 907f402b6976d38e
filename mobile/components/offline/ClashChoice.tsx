import { chosenWith } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { YardButton, YardText } from '@/components/ui';
import type { QueueItem } from '@/store/queue/items';
import { theirsOf } from '@/store/queue/rules';
import { fieldLabel, fieldValue } from './describe';

interface SideProps {
  side: 'Mine' | 'Theirs';
  value: string;
  isChosen: boolean;
  onChoose: () => void;
}

function Side({ side, value, isChosen, onChoose }: SideProps): ReactElement {
  return (
    <View className="flex-1 justify-between gap-3">
      <View className="gap-1">
        <YardText variant="label">{side}</YardText>
        <YardText variant="strong">{value}</YardText>
      </View>
      <YardButton
        small
        variant="outline"
        icon={isChosen ? 'checkmark' : undefined}
        label={`Keep ${side.toLowerCase()}`}
        onPress={onChoose}
      />
    </View>
  );
}

interface Props {
  item: QueueItem;
  /** Called once every field has been decided. */
  onChosen: (keepTheirs: string[]) => void;
}

export function ClashChoice({ item, onChosen }: Props): ReactElement {
  const [isTheirs, setTheirs] = useState<Record<string, boolean>>({});
  const theirs = theirsOf(item);
  const mine: Record<string, unknown> = { ...('fields' in item && item.fields) };
  const together = (field: string): string[] => chosenWith(field).filter((each) => each in theirs);
  const fields = Object.keys(theirs).filter((field) => together(field)[0] === field);
  const shown = (field: string, values: Record<string, unknown>): string =>
    together(field)
      .filter((each) => each === field || values[each])
      .map((each) => fieldValue(item, each, values[each]))
      .join('\n');

  function choose(field: string, keepsTheirs: boolean): void {
    const chosen = { ...isTheirs, [field]: keepsTheirs };
    setTheirs(chosen);
    if (fields.every((name) => name in chosen))
      onChosen(fields.filter((name) => chosen[name]).flatMap(chosenWith));
  }

  return (
    <>
      {fields.map((field) => (
        <View key={field} className="gap-3 border-t border-line pt-3">
          <YardText variant="strong">{fieldLabel(item, field)}</YardText>
          <View className="flex-row gap-3">
            <Side
              side="Mine"
              value={shown(field, mine)}
              isChosen={isTheirs[field] === false}
              onChoose={() => choose(field, false)}
            />
            <Side
              side="Theirs"
              value={shown(field, theirs)}
              isChosen={isTheirs[field] === true}
              onChoose={() => choose(field, true)}
            />
          </View>
        </View>
      ))}
    </>
  );
}
