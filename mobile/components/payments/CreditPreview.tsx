import {
  joined,
  PAYMENT_METHOD_LABELS,
  sumAllocated,
  taxLabel,
  type CreditEffect,
  type Invoice,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardDivider, YardMoneyRow, YardText } from '@/components/ui';
import { EffectPreview } from './EffectPreview';
import { TestCardNote } from './TestCardNote';

interface Props {
  invoice: Invoice;
  effect: CreditEffect;
  toCredit?: boolean;
}

export function CreditPreview({ invoice, effect, toCredit }: Props): ReactElement {
  const { credit } = effect;
  const refunds = effect.refunds.filter(({ payment }) => !toCredit && payment.method !== 'held');
  const onAccount = effect.refunded - sumAllocated(refunds);
  const row = (label: string, amount: number, key = label): ReactElement => (
    <YardMoneyRow key={key} label={label} amount={amount} currency={invoice.currency} />
  );
  const beforeTax = credit.amount - credit.tax;
  const kept = credit.deposit - beforeTax;
  return (
    <EffectPreview invoice={invoice} effect={effect}>
      {kept > 0 && row('Deposit kept', kept)}
      {credit.kind === 'credit' && [
        row(credit.deposit > 0 ? 'Deposit given back' : 'Credit', beforeTax),
        row(taxLabel(invoice.taxRatePct), credit.tax),
        row('Credit note, with tax', credit.amount),
      ]}
      {refunds.map(({ payment, amount }) =>
        row(joined('Refund', PAYMENT_METHOD_LABELS[payment.method]), amount, payment.id),
      )}
      {onAccount > 0 && row('Left on account', onAccount)}
      {refunds.some(({ payment }) => payment.method !== 'card') && (
        <YardText variant="caption">You pay a cash or bank refund back yourself.</YardText>
      )}
      {refunds.some(({ payment }) => payment.testCard) && <TestCardNote />}
      <YardDivider />
    </EffectPreview>
  );
}
