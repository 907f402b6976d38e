import { formatMoney, type Money, type SumRow } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardText } from '@/components/ui';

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
      <YardCard
        flush
        className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2 px-4 py-3"
      >
        <View className="shrink">
          <YardText variant="label">{label}</YardText>
          <YardText fits variant="heading">
            {formatMoney(amount, currency)}
          </YardText>
          {!!caption && <YardText variant="caption">{caption}</YardText>}
          {!!warning && (
            <YardText variant="tag" color="red">
              {warning}
            </YardText>
          )}
        </View>
        <View className="shrink">
          {parts.map((part) => (
            <View key={part.label} className="flex-row flex-wrap justify-between gap-x-2">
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
