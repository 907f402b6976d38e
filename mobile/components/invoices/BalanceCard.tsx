import {
  countOf,
  daysBetween,
  formatDay,
  formatMoney,
  isOpenInvoice,
  joined,
  type Day,
  type Invoice,
} from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { YardBar, YardCard, YardFigure } from '@/components/ui';
import { useInvoiceRoles, useInvoiceToday } from '@/hooks/invoices';
import { InvoiceChips } from './InvoiceChips';

function captionOf({ state, dueDate, overdue, accountUserId }: Invoice, today: Day): string {
  if (state === 'draft') {
    return accountUserId
      ? 'The customer cannot see it until you send it.'
      : 'It counts once you send it.';
  }
  if (!isOpenInvoice(state) || !dueDate) return 'Nothing to pay.';
  const late = overdue && dueDate < today && `${countOf(daysBetween(dueDate, today), 'day')} late`;
  return joined(`Due ${formatDay(dueDate)}`, late);
}

interface Props {
  invoice: Invoice;
  children?: ReactNode;
}

export function BalanceCard({ invoice, children }: Props): ReactElement {
  const { balance, total, currency, state } = invoice;
  const { isSeller } = useInvoiceRoles(invoice);
  const today = useInvoiceToday(invoice);
  return (
    <YardCard className="gap-4">
      <View testID="balance">
        <YardFigure
          label="Balance"
          value={formatMoney(balance, currency)}
          caption={captionOf(invoice, today)}
        />
      </View>
      {state === 'partially_paid' && <YardBar share={1 - balance / total} color="green" />}
      <InvoiceChips invoice={invoice} side={isSeller ? 'business' : 'mine'} />
      {children}
    </YardCard>
  );
}
