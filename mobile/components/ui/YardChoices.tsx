import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { LAYOUT } from '@/constants/theme';
import { YardPressable } from './YardPressable';
import { YardText } from './YardText';

/** Room for a focus ring, which a scrolling row would cut off. */
const FOCUS_RING = 4;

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

/** Scrolls sideways, through the screen's margins. */
export function YardFilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View
      role="group"
      aria-label={label}
      style={{ marginHorizontal: -LAYOUT.margin, marginVertical: -FOCUS_RING }}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          gap: 8,
          paddingHorizontal: LAYOUT.margin,
          paddingVertical: FOCUS_RING,
        }}
      >
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <YardPressable
              key={String(option.value)}
              selected={selected}
              onPress={() => onChange(option.value)}
              className={`min-h-[44px] justify-center rounded-full border px-4 ${selected ? 'border-ink bg-raised' : 'border-line bg-card'}`}
            >
              <YardText variant="tag" color={selected ? 'ink' : 'muted'}>
                {option.label}
              </YardText>
            </YardPressable>
          );
        })}
      </ScrollView>
    </View>
  );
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
            <YardText variant="tag" color={selected ? 'ink' : 'muted'} numberOfLines={1}>
              {option.label}
            </YardText>
          </YardPressable>
        );
      })}
    </View>
  );
}
