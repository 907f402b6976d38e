import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  YardChoiceSheet,
  YardIcon,
  YardPressable,
  YardText,
  type Option,
  type SheetProps,
} from '@/components/ui';
import { LAYOUT } from '@/constants/theme';

export function FilterRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={{ marginHorizontal: -LAYOUT.margin }}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8, paddingHorizontal: LAYOUT.margin }}
      >
        {children}
      </ScrollView>
    </View>
  );
}

interface FilterProps {
  title: string;
  /** What is chosen. Without it the filter is off, and shows its title. */
  text: string | undefined;
  children: (sheet: SheetProps) => ReactNode;
}

/** A pill that opens its choices in a sheet. */
export function Filter({ title, text, children }: FilterProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <YardPressable
        label={text ? `${title}: ${text}` : title}
        onPress={() => setIsOpen(true)}
        className={`min-h-[44px] max-w-[260px] flex-row items-center gap-1.5 rounded-full border pl-4 pr-3 ${text ? 'border-ink bg-raised' : 'border-line bg-card'}`}
      >
        <YardText variant="tag" color={text ? 'ink' : 'muted'} numberOfLines={1} className="shrink">
          {text ?? title}
        </YardText>
        <YardIcon name="chevron-down" size={14} color="muted" />
      </YardPressable>
      {children({ open: isOpen, title, onClose: () => setIsOpen(false) })}
    </>
  );
}

interface ChoiceProps<Value> {
  title: string;
  /** The choice that turns the filter off. */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function ChoiceFilter<Value extends string>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const chosen = options.find((option) => option.value === value);
  return (
    <Filter title={title} text={chosen?.label}>
      {(sheet) => (
        <YardChoiceSheet<Value | null>
          {...sheet}
          options={[{ value: null, label: allLabel }, ...options]}
          value={chosen?.value ?? null}
          onChoose={(next) => onChange(next ?? undefined)}
        />
      )}
    </Filter>
  );
}
