import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { COLORS, type Tone } from '@/constants/theme';
import { YardText } from './YardText';

export interface TimelineStep {
  title: string;
  detail?: string | null;
  tone?: Tone;
  /** Has not happened yet. */
  upcoming?: boolean;
  right?: ReactNode;
}

export function YardTimeline({ steps }: { steps: readonly TimelineStep[] }): ReactElement {
  return (
    <View role="list">
      {steps.map(({ title, detail, tone, upcoming, right }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={index} role="listitem" className="flex-row gap-3">
            <View className="items-center gap-1 pt-[5px]">
              <View
                className="h-3 w-3 rounded-full"
                style={
                  upcoming
                    ? { borderWidth: 1.5, borderColor: COLORS.outline }
                    : { backgroundColor: COLORS[tone ?? 'ink'] }
                }
              />
              {!isLast && <View className="w-px flex-1 bg-outline/50" />}
            </View>
            <View className={`flex-1 gap-0.5 ${isLast ? '' : 'pb-4'}`}>
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <YardText variant="strong" color={upcoming ? 'faint' : 'ink'} className="shrink">
                  {title}
                </YardText>
                {typeof right === 'string' ? (
                  <YardText variant="strong" tabular>
                    {right}
                  </YardText>
                ) : (
                  right
                )}
              </View>
              {!!detail && <YardText variant="caption">{detail}</YardText>}
            </View>
          </View>
        );
      })}
    </View>
  );
}
