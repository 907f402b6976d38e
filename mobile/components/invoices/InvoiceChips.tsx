import {
  INVOICE_STATE_LABELS,
  invoiceLabel,
  type InvoiceState,
  type InvoiceSummary,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardChip } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { MoneySide } from '@/hooks/invoices';

const TONES: Record<InvoiceState, Tone> = {
  draft: 'grey',
  sent: 'blue',
  partially_paid: 'amber',
  paid: 'green',
  void: 'grey',
};

interface Props {
  invoice: InvoiceSummary;
  side: MoneySide;
}

export function InvoiceChips({ invoice, side }: Props): ReactElement {
  // To the customer, "to settle" would read as more to pay.
  const deposit = side === 'mine' ? 'Includes deposit' : 'Deposit to settle';
  const label = invoiceLabel(invoice);
  return (
    <View className="shrink flex-row flex-wrap gap-2">
      <YardChip
        tone={label === INVOICE_STATE_LABELS[invoice.state] ? TONES[invoice.state] : 'grey'}
        label={label}
      />
      {invoice.overdue && <YardChip tone="red" label="Overdue" />}
      {invoice.pending > 0 && <YardChip tone="amber" label="Card pending" />}
      {invoice.depositToSettle > 0 && <YardChip tone="grey" label={deposit} />}
    </View>
  );
}
