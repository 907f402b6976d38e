import {
  describeMovement,
  formatDay,
  joined,
  TEST_CARD_NOTE,
  type LedgerEntry,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardChip, YardText } from '@/components/ui';
import type { MoneySide } from '@/hooks/invoices';
import { router } from '@/lib/navigation';
import { NameAndAmount } from './NameAndAmount';

interface Props {
  entry: LedgerEntry;
  side?: MoneySide;
}

export function LedgerRow({ entry, side = 'business' }: Props): ReactElement {
  const { kind, amount, currency } = entry;
  const isAttempt = kind === 'pending' || kind === 'failed';
  const remark = entry.reason || entry.reference;
  return (
    <YardCard className="gap-0.5" onPress={() => router.push(`/invoices/${entry.invoiceId}`)}>
      <NameAndAmount
        name={side === 'mine' ? entry.businessName : entry.customerName}
        amount={amount}
        currency={currency}
        uncounted={isAttempt}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <YardText variant="caption" className="shrink">
          {describeMovement(entry)}
        </YardText>
        <YardText variant="caption">{formatDay(entry.date)}</YardText>
      </View>
      <YardText variant="caption" color="faint" numberOfLines={2}>
        {joined(entry.invoiceNumber, remark)}
      </YardText>
      {(isAttempt || entry.testCard) && (
        <View className="flex-row flex-wrap gap-2 pt-2">
          {isAttempt && <YardChip tone={kind === 'failed' ? 'red' : 'amber'} label="Not counted" />}
          {entry.testCard && <YardChip tone="amber" label={TEST_CARD_NOTE} />}
        </View>
      )}
    </YardCard>
  );
}
