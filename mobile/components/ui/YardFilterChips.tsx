import { useEffect, useRef, type ReactElement } from 'react';
import { Dimensions, ScrollView, View } from 'react-native';
import { LAYOUT } from '@/constants/theme';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import type { ChoiceProps } from './YardChoices';
import { YardPressable } from './YardPressable';
import { YardText } from './YardText';

/** Room for a focus ring, which a scrolling row would cut off. */
const FOCUS_RING = 4;

interface Props<Value> extends ChoiceProps<Value> {
  /** For a form's few answers, which must all be in sight. */
  wraps?: boolean;
}

/** Scrolls sideways, through the screen's margins. A mouse cannot, so on a desktop it wraps. */
export function YardFilterChips<Value>({
  label,
  options,
  value,
  onChange,
  wraps,
}: Props<Value>): ReactElement {
  const row = useRef<ScrollView>(null);
  const chosen = useRef<View>(null);

  // A link may choose a chip that lies off the edge.
  useEffect(() => {
    chosen.current?.measure((x, _y, width, _height, left) => {
      if (left >= 0 && left + width <= Dimensions.get('window').width) return;
      row.current?.scrollTo({ x: x - 2 * LAYOUT.margin, animated: false });
    });
  }, [value]);

  const chips = options.map((option) => {
    const selected = option.value === value;
    return (
      <YardPressable
        key={String(option.value)}
        ref={selected ? chosen : undefined}
        selected={selected}
        onPress={() => onChange(option.value)}
        className={`min-h-[44px] justify-center rounded-full border px-4 ${selected ? 'border-ink bg-raised' : 'border-line bg-card'}`}
      >
        <YardText variant="tag" color={selected ? 'ink' : 'muted'}>
          {option.label}
        </YardText>
      </YardPressable>
    );
  });

  if (useIsDesktop() || wraps) {
    return (
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {chips}
      </View>
    );
  }
  return (
    <View
      role="group"
      aria-label={label}
      style={{ marginHorizontal: -LAYOUT.margin, marginVertical: -FOCUS_RING }}
    >
      <ScrollView
        ref={row}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          gap: 8,
          paddingHorizontal: LAYOUT.margin,
          paddingVertical: FOCUS_RING,
        }}
      >
        {chips}
      </ScrollView>
    </View>
  );
}
