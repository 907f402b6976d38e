import { INVOICE_STATE_LABELS, type InvoiceState, type InvoiceSummary } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardChip } from '@/components/ui';
import type { Tone } from '@/constants/theme';

const TONES: Record<InvoiceState, Tone> = {
  draft: 'grey',
  sent: 'blue',
  partially_paid: 'amber',
  paid: 'green',
  void: 'grey',
};

export function InvoiceChips({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap gap-2">
      <YardChip tone={TONES[invoice.state]} label={INVOICE_STATE_LABELS[invoice.state]} />
      {invoice.overdue && <YardChip tone="red" label="Overdue" />}
      {invoice.pending > 0 && <YardChip tone="amber" label="Card pending" />}
      {invoice.depositToSettle > 0 && <YardChip tone="grey" label="Deposit to settle" />}
    </View>
  );
}
