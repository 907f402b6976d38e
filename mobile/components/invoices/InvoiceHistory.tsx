import {
  CARD_REFUND_LABELS,
  dayIn,
  describeMovement,
  formatDay,
  formatInstant,
  formatMoney,
  joined,
  owedBy,
  paymentStatusLabel,
  remarksOn,
  shortSeal,
  whyNotReverse,
  type EntryKind,
  type HistoryEntry,
  type Invoice,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NameAndAmount } from '@/components/ledger/NameAndAmount';
import { TestCardNote } from '@/components/payments/TestCardNote';
import { YardButton, YardCard, YardChip, YardDot, YardSection, YardText } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useInvoiceRoles } from '@/hooks/invoices';
import { router } from '@/lib/navigation';
import type { StartTask } from './invoice-task';

const TONES: Record<EntryKind, Tone> = {
  sent: 'blue',
  payment: 'green',
  reversal: 'red',
  credit: 'amber',
  refund: 'amber',
  deposit_kept: 'grey',
  void: 'grey',
  write_off: 'grey',
  write_off_undone: 'blue',
};

interface Props {
  invoice: Invoice;
  onStart: StartTask;
}

function Entry({ invoice, entry, onStart }: Props & { entry: HistoryEntry }): ReactElement {
  const { kind, date, createdAt, cardRefund } = entry;
  const { manages } = useInvoiceRoles(invoice);
  const payment =
    kind === 'payment' ? invoice.payments.find(({ id }) => id === entry.paymentId) : undefined;
  const remarks = joined(
    date !== dayIn(invoice.timeZone, createdAt) && `Dated ${formatDay(date)}`,
    remarksOn(entry, invoice.currency),
  );
  return (
    <View className="gap-2">
      <View className="gap-0.5">
        <NameAndAmount
          name={describeMovement(entry)}
          amount={owedBy(entry)}
          currency={invoice.currency}
        />
        <YardText variant="caption">
          {joined(entry.actorName, formatInstant(createdAt, invoice.timeZone))}
        </YardText>
        {!!remarks && <YardText variant="caption">{remarks}</YardText>}
        {!!entry.reason && <YardText>{entry.reason}</YardText>}
        {entry.testCard && <TestCardNote />}
        {cardRefund && (!entry.testCard || cardRefund === 'failed') && (
          <YardText variant="caption" color={cardRefund === 'failed' ? 'red' : 'muted'}>
            {CARD_REFUND_LABELS[cardRefund]}
          </YardText>
        )}
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <YardText variant="caption" color="faint" selectable>
            {shortSeal(entry.seal)}
          </YardText>
          <YardText variant="caption" tabular className="grow text-right">
            {`Balance ${formatMoney(entry.balance, invoice.currency)}`}
          </YardText>
        </View>
      </View>
      {payment && (
        <View className="flex-row flex-wrap items-center gap-2">
          {payment.method !== 'held' && (
            <YardButton
              small
              variant="outline"
              label={payment.receiptId ? 'Open receipt' : 'Receipt'}
              onPress={() =>
                payment.receiptId
                  ? router.push(`/receipts/${payment.receiptId}`)
                  : onStart({ name: 'receipt', entry })
              }
            />
          )}
          {manages && !whyNotReverse(payment) && (
            <YardButton
              small
              variant="outline"
              label="Reverse"
              onPress={() => onStart({ name: 'reverse', payment })}
            />
          )}
          {(payment.method === 'card' || payment.status === 'refunded') && (
            <YardChip
              tone={payment.status === 'succeeded' ? 'green' : 'grey'}
              label={paymentStatusLabel(payment)}
            />
          )}
        </View>
      )}
      {kind === 'credit' && (
        <YardButton
          small
          variant="outline"
          label="Credit note"
          className="self-start"
          onPress={() => onStart({ name: 'creditNote', entry })}
        />
      )}
    </View>
  );
}

/** Each amount is what the entry did to the balance. Times are the business's, for both sides. */
export function InvoiceHistory({
  invoice,
  entries,
  onStart,
}: Props & { entries: HistoryEntry[] }): ReactElement {
  return (
    <YardSection title="Transaction history">
      <View testID="history">
        <YardCard>
          {entries.length > 0 ? (
            <View role="list">
              {entries.map((entry, index) => (
                <View key={index} role="listitem" className="flex-row gap-3">
                  <View className="items-center gap-1.5 pt-[7px]">
                    <YardDot tone={TONES[entry.kind]} />
                    {index < entries.length - 1 && <View className="w-px flex-1 bg-outline/50" />}
                  </View>
                  <View className={`flex-1 ${index < entries.length - 1 ? 'pb-5' : 'pb-0'}`}>
                    <Entry invoice={invoice} entry={entry} onStart={onStart} />
                  </View>
                </View>
              ))}
            </View>
          ) : (
            <YardText color="muted">
              {invoice.state === 'void'
                ? 'A discarded draft has no history.'
                : 'The history starts when an invoice is sent.'}
            </YardText>
          )}
        </YardCard>
      </View>
    </YardSection>
  );
}
