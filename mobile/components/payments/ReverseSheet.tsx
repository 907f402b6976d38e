import {
  formatDay,
  formatMoney,
  joined,
  PAYMENT_METHOD_LABELS,
  reversalEffect,
  ReversePaymentRequest,
  type Payment,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm } from '@/components/form';
import { toast, YardMoneyRow, YardText } from '@/components/ui';
import { useReversePayment } from '@/hooks/payments';
import { EffectPreview } from './EffectPreview';
import { MoneySheet, useSteady, type MoneySheetProps } from './MoneySheet';
import { ReversalFields } from './ReversalFields';

export function ReverseSheet({
  invoice,
  payment,
  onClose,
}: MoneySheetProps & { payment: Payment }): ReactElement {
  const { amount, currency, method, receivedOn, refunded } = payment;
  const reverse = useReversePayment(invoice, payment.id);
  const shown = useSteady(invoice, reverse);
  const form = useRequestForm({
    model: ReversePaymentRequest,
    // Held money cannot bounce.
    values: method === 'held' ? { mistake: true } : undefined,
    async onSubmit(request) {
      await reverse.run(request);
      toast(`${formatMoney(amount, currency)} reversed`);
      onClose();
    },
  });
  return (
    <MoneySheet title="Reverse a payment" form={form} onClose={onClose}>
      <ReversalFields
        receivedOn={receivedOn}
        changes={{ collected: -amount, held: method === 'held' ? amount : 0 }}
        confirm="Reverse payment"
      >
        <EffectPreview invoice={shown} effect={reversalEffect(shown, payment)}>
          <YardMoneyRow
            label={joined(PAYMENT_METHOD_LABELS[method], formatDay(receivedOn))}
            amount={-amount}
            currency={currency}
          />
          {method === 'held' && (
            <YardText variant="caption">
              It goes back to the credit or deposit that it came from.
            </YardText>
          )}
          {refunded > 0 && (
            <YardText variant="caption">{`The ${formatMoney(refunded, currency)} refunded from it stands.`}</YardText>
          )}
        </EffectPreview>
      </ReversalFields>
    </MoneySheet>
  );
}
