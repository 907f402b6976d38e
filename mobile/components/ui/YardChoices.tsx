import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardPressable } from './YardPressable';
import { YardText } from './YardText';

export interface Option<Value = string> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined | null;
  onChange: (value: Value) => void;
}

export function YardSegments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} className="flex-row border-b border-line">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <YardPressable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`-mb-px min-h-[46px] shrink grow items-center justify-center border-b-2 px-1 ${selected ? 'border-ink' : 'border-transparent'}`}
          >
            <YardText fits variant="tag" color={selected ? 'ink' : 'muted'} numberOfLines={1}>
              {option.label}
            </YardText>
          </YardPressable>
        );
      })}
    </View>
  );
}

/** The choices of a label table, in its order. */
export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
