import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { COLORS, type Tone } from '@/constants/theme';
import { YardText } from './YardText';

/** A wash of the tone, pale enough for the tone itself to be read on it. */
export const washOf = (tone: Tone): string => `${COLORS[tone]}1F`;

export function YardDot({ tone }: { tone: Tone }): ReactElement {
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor: COLORS[tone] }} />;
}

/** True inside a list's row, where a chip is no taller than a line. */
export const SmallChipsContext = createContext(false);

export function YardChip({ tone, label }: { tone: Tone; label: string }): ReactElement {
  const padding = useContext(SmallChipsContext) ? 'px-2 py-0.5' : 'px-2.5 py-1';
  return (
    <View className="max-w-full flex-row">
      <View className={`shrink rounded-full ${padding}`} style={{ backgroundColor: washOf(tone) }}>
        <YardText variant="tag" color={tone}>
          {label}
        </YardText>
      </View>
    </View>
  );
}
