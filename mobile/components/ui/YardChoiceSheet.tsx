import { searchAmong } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { YardRow } from './YardCard';
import type { Option } from './YardChoices';
import { YardIcon } from './YardIcon';
import { YardSearch } from './YardSearch';
import { YardSheet, type SheetProps } from './YardSheet';
import { YardText } from './YardText';

const SEARCH_FROM = 12;
const MOST_SHOWN = 50;

interface Choices<Value> {
  options: readonly Option<Value>[];
  value?: NoInfer<Value> | null;
  onChoose: (value: Value) => void;
}

/** Closes itself once something is chosen. */
export function YardChoiceSheet<Value>({
  options,
  value,
  onChoose,
  children,
  ...sheet
}: SheetProps & Choices<Value>): ReactElement {
  const choose = (chosen: Value): void => {
    sheet.onClose();
    onChoose(chosen);
  };
  return (
    <YardSheet {...sheet}>
      {children}
      <ChoiceRows options={options} value={value} onChoose={choose} />
    </YardSheet>
  );
}

function ChoiceRows<Value>({ options, value, onChoose }: Choices<Value>): ReactElement {
  const [search, setSearch] = useState('');
  const matches = searchAmong(options, { q: search }, ({ label, detail = '' }) => [label, detail]);
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <YardSearch label="Search" value={search} onChange={setSearch} pauseMs={0} />
      )}
      <View className="gap-1">
        {matches.slice(0, MOST_SHOWN).map((option) => (
          <YardRow
            plain
            key={String(option.value)}
            title={option.label}
            subtitle={option.detail}
            selected={value === undefined ? undefined : option.value === value}
            right={value !== undefined && option.value === value && <YardIcon name="checkmark" />}
            onPress={() => onChoose(option.value)}
          />
        ))}
      </View>
      {matches.length === 0 && <YardText color="muted">Nothing to choose from.</YardText>}
      {matches.length > MOST_SHOWN && (
        <YardText variant="caption">
          Search to find the other {matches.length - MOST_SHOWN}.
        </YardText>
      )}
    </>
  );
}
