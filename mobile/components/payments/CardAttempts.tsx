import {
  formatInstant,
  formatMoney,
  isOpenInvoice,
  joined,
  paymentStatusLabel,
  TEST_CARD_NOTE,
  type Invoice,
  type Payment,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NameAndAmount } from '@/components/ledger/NameAndAmount';
import { YardCard, YardNotice, YardSection, YardText } from '@/components/ui';
import { TestCardNote } from './TestCardNote';

export const describeFailure = ({ failureReason }: Payment): string =>
  `${failureReason ?? 'The payment failed.'} Nothing was charged.`;

const withTestNote = (message: string, { testCard }: Payment): string =>
  testCard ? `${message} ${TEST_CARD_NOTE}.` : message;

/** Says so while a card payment is undecided, or when the last thing to happen was a failure. */
export function CardNotice({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { payments, pending, currency, state } = invoice;
  const waiting = payments.find(({ status }) => status === 'pending');
  if (waiting) {
    const held = `${formatMoney(pending, currency)} is held, and counts once the bank confirms it.`;
    return (
      <YardNotice tone="amber" title="Card payment pending" message={withTestNote(held, waiting)} />
    );
  }
  const [newest] = payments;
  if (newest?.status !== 'failed' || !isOpenInvoice(state)) return null;
  const message = withTestNote(describeFailure(newest), newest);
  return <YardNotice tone="red" title="Card payment failed" message={message} />;
}

/** Attempts moved no money, so they stand outside the sealed history. */
export function CardAttempts({ invoice }: { invoice: Invoice }): ReactElement | null {
  const attempts = invoice.payments.filter(
    ({ status }) => status === 'pending' || status === 'failed',
  );
  if (attempts.length === 0) return null;
  return (
    <YardSection title="Card attempts, not counted">
      <YardCard className="gap-4">
        {attempts.map((attempt) => (
          <View key={attempt.id} className="gap-0.5">
            <NameAndAmount uncounted name={paymentStatusLabel(attempt)} {...attempt} />
            <YardText variant="caption">
              {joined(formatInstant(attempt.createdAt, invoice.timeZone), attempt.failureReason)}
            </YardText>
            {attempt.testCard && <TestCardNote />}
          </View>
        ))}
      </YardCard>
    </YardSection>
  );
}
