import type { SumRow } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardMoneyRow } from '@/components/ui';

export function Sums({ rows, currency }: { rows: SumRow[]; currency: string }): ReactElement {
  return (
    <View className="gap-2">
      {rows.map((row) => (
        <View key={row.label} className={row.strong ? 'border-t border-line pb-1 pt-2' : ''}>
          <YardMoneyRow {...row} currency={currency} />
        </View>
      ))}
    </View>
  );
}
