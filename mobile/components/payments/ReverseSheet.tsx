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
import { useRequestForm, YardSubmit, YardTextField } from '@/components/form';
import { toast, YardMoneyRow, YardText } from '@/components/ui';
import { useReversePayment } from '@/hooks/payments';
import { EffectPreview } from './EffectPreview';
import { MoneySheet, useSteadyInvoice, type MoneySheetProps } from './MoneySheet';

export function ReverseSheet({
  invoice,
  payment,
  onClose,
}: MoneySheetProps & { payment: Payment }): ReactElement {
  const { amount, currency, method, receivedOn, refunded } = payment;
  const reverse = useReversePayment(invoice, payment.id);
  const shown = useSteadyInvoice(invoice, reverse);
  const form = useRequestForm({
    model: ReversePaymentRequest,
    async onSubmit(request) {
      await reverse.run(request);
      toast(`${formatMoney(amount, currency)} reversed`);
      onClose();
    },
  });
  return (
    <MoneySheet title="Reverse a payment" form={form} onClose={onClose}>
      <YardText color="muted">
        For a payment that was keyed by mistake or has bounced. It stays in the history, where the
        customer sees your reason.
        {refunded > 0 && ` The ${formatMoney(refunded, currency)} refunded from it stands.`}
      </YardText>
      <YardTextField name="reason" label="Reason" />
      <EffectPreview invoice={shown} effect={reversalEffect(shown, payment)}>
        <YardMoneyRow
          label={joined(PAYMENT_METHOD_LABELS[method], formatDay(receivedOn))}
          amount={-amount}
          currency={currency}
        />
      </EffectPreview>
      <YardSubmit label="Reverse payment" variant="danger" />
    </MoneySheet>
  );
}
