import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardText } from '@/components/ui';

/** Figures by their labels, side by side while they fit and never cut short. */
export function FigureRow({ figures }: { figures: Record<string, string> }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-3">
      {Object.entries(figures).map(([label, value]) => (
        <View key={label} className="shrink grow gap-1">
          <YardText variant="label">{label}</YardText>
          <YardText variant={value.length > 16 ? 'heading' : 'headline'}>{value}</YardText>
        </View>
      ))}
    </View>
  );
}
