import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COLORS, type Tone } from '@/constants/theme';
import { YardText } from './YardText';

/** A wash of the tone, pale enough for the tone itself to be read on it. */
export const washOf = (tone: Tone): string => `${COLORS[tone]}1F`;

export function YardDot({ tone }: { tone: Tone }): ReactElement {
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor: COLORS[tone] }} />;
}

export function YardChip({ tone, label }: { tone: Tone; label: string }): ReactElement {
  return (
    <View className="max-w-full flex-row">
      <View className="shrink rounded-full px-2.5 py-1" style={{ backgroundColor: washOf(tone) }}>
        <YardText variant="tag" color={tone}>
          {label}
        </YardText>
      </View>
    </View>
  );
}
