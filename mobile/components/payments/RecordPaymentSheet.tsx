import {
  doubtPaymentDay,
  formatMoney,
  payableOn,
  paymentEffect,
  RecordPaymentRequest,
  whyNotPay,
  whyNotReceivedOn,
  type RecordedMethod,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { useFieldValue, useRequestForm, YardMoneyField } from '@/components/form';
import { toast, YardNotice } from '@/components/ui';
import { useInvoiceToday } from '@/hooks/invoices';
import { useRecordPayment } from '@/hooks/payments';
import { router } from '@/lib/navigation';
import { DatedSubmit } from './DatedSubmit';
import { EffectPreview } from './EffectPreview';
import { besideField, MoneySheet, useSteady, type MoneySheetProps } from './MoneySheet';
import { MethodField, ReceivedOnField, ReferenceField } from './PaymentFields';

export function RecordPaymentSheet({
  invoice,
  method,
  onClose,
}: MoneySheetProps & { method: RecordedMethod }): ReactElement {
  const today = useInvoiceToday(invoice);
  const record = useRecordPayment(invoice);
  const form = useRequestForm({
    model: RecordPaymentRequest,
    values: { amount: payableOn(invoice), method },
    check: ({ amount, receivedOn = today }) =>
      besideField(whyNotPay(invoice, amount) ?? whyNotReceivedOn(receivedOn, today)),
    async onSubmit(request) {
      const { amount, currency } = await record.run(request);
      toast(`${formatMoney(amount, currency)} recorded`);
      onClose();
    },
  });
  const amount = useFieldValue(form, 'amount') ?? 0;
  const day = useFieldValue(form, 'receivedOn');
  const shown = useSteady(invoice, record);

  function receiveInstead(): void {
    const params = {
      customerId: invoice.customerId ?? undefined,
      invoiceId: invoice.id,
      amount: String(amount),
      method: form.getValues('method'),
      receivedOn: day,
      reference: form.getValues('reference') || undefined,
    };
    onClose();
    router.push({ pathname: '/receipts/new', params });
  }

  return (
    <MoneySheet title="Money received" form={form} onClose={onClose}>
      <MethodField />
      <YardMoneyField name="amount" label="Amount" currency={invoice.currency} />
      <ReceivedOnField />
      <ReferenceField />
      {amount > 0 && !whyNotPay(shown, amount) && (
        <EffectPreview invoice={shown} effect={paymentEffect(shown, amount)} />
      )}
      {amount > shown.balance && (
        <YardNotice
          message="A larger sum can pay their other invoices, or be kept as credit."
          action={{ label: 'Receive it on account', onPress: receiveInstead }}
        />
      )}
      <DatedSubmit
        label="Record payment"
        day={day}
        dayField="receivedOn"
        changes={{ collected: amount }}
        doubt={day && doubtPaymentDay(day, [invoice])}
      />
    </MoneySheet>
  );
}
