import {
  describeHeldPart,
  formatDay,
  formatInstant,
  formatMoney,
  joined,
  PAYMENT_METHOD_LABELS,
  shortSeal,
  type Receipt,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardCard, YardFigure, YardSection, YardText, YardValueRow } from '@/components/ui';
import { AmountRow } from './AmountRow';

interface Props {
  receipt: Receipt;
}

export function ReceiptFacts({ receipt }: Props): ReactElement {
  const { amount, currency, method, receivedOn, reference, reversal } = receipt;
  return (
    <YardCard>
      <YardFigure
        label={reversal ? 'Reversed' : 'Received'}
        value={formatMoney(amount, currency)}
        color={reversal ? 'muted' : undefined}
        caption={joined(PAYMENT_METHOD_LABELS[method], formatDay(receivedOn))}
      />
      {!!reference && <YardValueRow label="Reference" value={reference} />}
      <YardText variant="caption" color="faint" selectable>
        {`${joined(receipt.actorName, formatInstant(receipt.createdAt, receipt.timeZone))}\nSeal ${shortSeal((reversal ?? receipt).seal)}`}
      </YardText>
    </YardCard>
  );
}

export function ReceiptShares({ receipt }: Props): ReactElement {
  const { payments, held, currency } = receipt;
  return (
    <YardSection title="Where it went">
      <YardCard className="gap-1">
        {payments.map(({ id, invoiceId, invoiceNumber, amount, balance }) => (
          <AmountRow
            key={id}
            title={invoiceNumber}
            subtitle={
              balance > 0
                ? `It left ${formatMoney(balance, currency)} to pay`
                : 'It left nothing to pay'
            }
            amount={amount}
            currency={currency}
            href={`/invoices/${invoiceId}`}
          />
        ))}
        {held > 0 && (
          <AmountRow
            title={describeHeldPart(receipt)}
            amount={held}
            currency={currency}
            href={`/held/${receipt.customerId}`}
          />
        )}
      </YardCard>
    </YardSection>
  );
}
