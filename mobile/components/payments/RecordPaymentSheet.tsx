import {
  formatMoney,
  payableOn,
  paymentEffect,
  PAYMENT_METHOD_LABELS,
  RECORDED_METHODS,
  RecordPaymentRequest,
  whyNotPay,
  whyNotReceivedOn,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import {
  useFieldValue,
  useRequestForm,
  YardDateField,
  YardMoneyField,
  YardSubmit,
  YardTextField,
} from '@/components/form';
import { toast, YardFilterChips } from '@/components/ui';
import { useInvoiceToday } from '@/hooks/invoices';
import { useRecordPayment } from '@/hooks/payments';
import { EffectPreview } from './EffectPreview';
import { besideField, MoneySheet, useSteadyInvoice, type MoneySheetProps } from './MoneySheet';

const METHODS = RECORDED_METHODS.map((value) => ({ value, label: PAYMENT_METHOD_LABELS[value] }));

export function RecordPaymentSheet({ invoice, onClose }: MoneySheetProps): ReactElement {
  const today = useInvoiceToday(invoice);
  const record = useRecordPayment(invoice);
  const form = useRequestForm({
    model: RecordPaymentRequest,
    // Left out, the day is the server's today, which holds even if this device's clock is wrong.
    values: { amount: payableOn(invoice), method: 'cash' },
    check: ({ amount, receivedOn = today }) =>
      besideField(whyNotPay(invoice, amount) ?? whyNotReceivedOn(receivedOn, today)),
    async onSubmit(request) {
      const { amount, currency } = await record.run(request);
      toast(`${formatMoney(amount, currency)} recorded`);
      onClose();
    },
  });
  const amount = useFieldValue(form, 'amount');
  const method = useFieldValue(form, 'method');
  const shown = useSteadyInvoice(invoice, record);

  return (
    <MoneySheet title="Money received" form={form} onClose={onClose}>
      <YardFilterChips
        label="Method"
        options={METHODS}
        value={method}
        onChange={(chosen) => form.setValue('method', chosen)}
      />
      <YardMoneyField name="amount" label="Amount" currency={invoice.currency} />
      <YardDateField name="receivedOn" label="Received on" placeholder="Today" max={today} />
      <YardTextField name="reference" label="Reference" placeholder="Optional" />
      {!!amount && !whyNotPay(shown, amount) && (
        <EffectPreview invoice={shown} effect={paymentEffect(shown, amount)} />
      )}
      <YardSubmit label="Record payment" />
    </MoneySheet>
  );
}
