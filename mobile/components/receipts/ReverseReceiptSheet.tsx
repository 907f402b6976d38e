import {
  describeHeldPart,
  ReversePaymentRequest,
  type AppliedPayment,
  type Receipt,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm } from '@/components/form';
import { Preview } from '@/components/payments/EffectPreview';
import { MoneySheet } from '@/components/payments/MoneySheet';
import { ReversalFields } from '@/components/payments/ReversalFields';
import { YardLink, YardMoneyRow } from '@/components/ui';
import { useReverseReceipt } from '@/hooks/receipts';
import { router } from '@/lib/navigation';

interface Props {
  receipt: Receipt;
  onClose: () => void;
}

export function ReverseReceiptSheet({ receipt, onClose }: Props): ReactElement {
  const { number, amount, held, currency, payments, receivedOn } = receipt;
  const reverse = useReverseReceipt(receipt);
  const form = useRequestForm({
    model: ReversePaymentRequest,
    onSubmit: (request) => reverse.run(request).then(onClose),
  });
  const inTheWay = (reverse.failure?.details?.payments ?? []) as AppliedPayment[];

  function open(invoiceId: string): void {
    onClose();
    router.push(`/invoices/${invoiceId}`);
  }

  return (
    <MoneySheet title={`Reverse ${number}`} form={form} onClose={onClose}>
      <ReversalFields
        receivedOn={receivedOn}
        changes={{ collected: held - amount, held: -held }}
        confirm="Reverse receipt"
      >
        <Preview>
          {payments.map((payment) => (
            <YardMoneyRow
              key={payment.id}
              label={`Owed again on ${payment.invoiceNumber}`}
              amount={payment.amount}
              currency={currency}
            />
          ))}
          {held > 0 && (
            <YardMoneyRow label={describeHeldPart(receipt)} amount={-held} currency={currency} />
          )}
        </Preview>
      </ReversalFields>
      {inTheWay.map(({ paymentId, invoiceId, invoiceNumber }) => (
        <YardLink key={paymentId} label={`Open ${invoiceNumber}`} onPress={() => open(invoiceId)} />
      ))}
    </MoneySheet>
  );
}
