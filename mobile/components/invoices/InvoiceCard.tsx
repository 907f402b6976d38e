import { formatDay, formatMoney, isOpenInvoice, joined, type InvoiceSummary } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NameAndAmount } from '@/components/ledger/NameAndAmount';
import { YardCard, YardText } from '@/components/ui';
import type { MoneySide } from '@/hooks/invoices';
import { router } from '@/lib/navigation';
import { InvoiceChips } from './InvoiceChips';

interface Props {
  invoice: InvoiceSummary;
  side?: MoneySide;
}

/** Its figure is the balance while something is owed, and otherwise the total. */
export function InvoiceCard({ invoice, side = 'business' }: Props): ReactElement {
  const { state, currency, balance, total, dueDate, issuedOn, depositToSettle } = invoice;
  const isOpen = isOpenInvoice(state);
  const when = isOpen
    ? dueDate && `Due ${formatDay(dueDate)}`
    : issuedOn && `Issued ${formatDay(issuedOn)}`;
  return (
    <YardCard className="grow" onPress={() => router.push(`/invoices/${invoice.id}`)}>
      <View className="gap-0.5">
        <NameAndAmount
          name={side === 'mine' ? invoice.businessName : invoice.customerName || 'No customer yet'}
          amount={isOpen ? balance : total}
          currency={currency}
          uncounted={state === 'void'}
        />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <YardText variant="caption">{joined(invoice.number, when)}</YardText>
          {isOpen && balance !== total && (
            <YardText variant="caption" tabular className="grow text-right">
              {`of ${formatMoney(total, currency)}`}
            </YardText>
          )}
        </View>
        {depositToSettle > 0 && (
          <YardText variant="caption" tabular>
            {`Deposit ${formatMoney(depositToSettle, currency)}, before tax`}
          </YardText>
        )}
      </View>
      <InvoiceChips invoice={invoice} side={side} />
    </YardCard>
  );
}
