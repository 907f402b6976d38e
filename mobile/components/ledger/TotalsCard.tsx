import { formatMoney, type Money, type SumRow } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardFigure, YardText } from '@/components/ui';

interface Props {
  label: string;
  amount: Money;
  currency: string;
  caption?: string;
  warning?: string;
  /** What the figure is made of. */
  parts: SumRow[];
}

export function TotalsCard({
  label,
  amount,
  currency,
  caption,
  warning,
  parts,
}: Props): ReactElement {
  return (
    <View testID="totals">
      <YardCard className="flex-row flex-wrap items-end justify-between gap-x-8 gap-y-3">
        <View className="shrink">
          <YardFigure label={label} value={formatMoney(amount, currency)} />
          <View className="flex-row flex-wrap items-baseline gap-x-3">
            {!!caption && <YardText variant="caption">{caption}</YardText>}
            {!!warning && (
              <YardText variant="tag" color="red" tabular>
                {warning}
              </YardText>
            )}
          </View>
        </View>
        <View className="shrink flex-row flex-wrap gap-x-6 gap-y-2">
          {parts.map((part) => (
            <View key={part.label}>
              <YardText variant="caption">{part.label}</YardText>
              <YardText variant="tag" tabular>
                {formatMoney(part.amount, currency)}
              </YardText>
            </View>
          ))}
        </View>
      </YardCard>
    </View>
  );
}
