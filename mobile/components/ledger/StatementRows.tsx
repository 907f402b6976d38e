import {
  describeMovement,
  formatDay,
  formatMoney,
  joined,
  TEST_CARD_NOTE,
  type Statement,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardLink, YardPressable, YardText } from '@/components/ui';
import { router } from '@/lib/navigation';
import { NameAndAmount } from './NameAndAmount';

const AT_A_TIME = 50;

export function StatementRows({ statement }: { statement: Statement }): ReactElement {
  const { rows, currency } = statement;
  const [count, setCount] = useState(AT_A_TIME);
  return (
    <YardCard className="gap-4">
      {rows.length === 0 && <YardText color="muted">Nothing happened on these dates.</YardText>}
      {rows.length > count && (
        <YardLink label="Show earlier entries" onPress={() => setCount(count + AT_A_TIME)} />
      )}
      {rows.slice(-count).map((row) => (
        <YardPressable
          key={row.seal}
          className="min-h-[44px] gap-0.5"
          onPress={() => router.push(`/invoices/${row.invoiceId}`)}
        >
          <NameAndAmount name={describeMovement(row)} amount={row.amount} currency={currency} />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <YardText variant="caption">{joined(formatDay(row.date), row.invoiceNumber)}</YardText>
            <YardText variant="caption" tabular className="grow text-right">
              {`Balance ${formatMoney(row.balance, currency)}`}
            </YardText>
          </View>
          {row.testCard && (
            <YardText variant="caption" color="amber">
              {TEST_CARD_NOTE}
            </YardText>
          )}
        </YardPressable>
      ))}
    </YardCard>
  );
}
