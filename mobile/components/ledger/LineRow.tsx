import { describeLine, formatMoney, joined, lineAmount, type PricedLine } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardText } from '@/components/ui';

interface Props {
  line: PricedLine & { description: string };
  currency: string;
  kind?: string;
}

/** A line of an invoice or a work order. */
export function LineRow({ line, currency, kind }: Props): ReactElement {
  return (
    <View className="gap-0.5">
      <YardText>{line.description}</YardText>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <YardText variant="caption" tabular>
          {joined(kind, describeLine(line, currency))}
        </YardText>
        <YardText tabular className="grow text-right">
          {formatMoney(lineAmount(line), currency)}
        </YardText>
      </View>
    </View>
  );
}
