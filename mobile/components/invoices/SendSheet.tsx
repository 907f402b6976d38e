import {
  countOf,
  DEFAULT_DAYS_TO_PAY,
  formatDay,
  totalsOf,
  UpdateInvoiceRequest,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useFieldValue, useRequestForm, YardSubmit } from '@/components/form';
import { MoneySheet, type MoneySheetProps } from '@/components/payments/MoneySheet';
import { YardMoneyRow, YardText, YardValueRow } from '@/components/ui';
import { useCustomer } from '@/hooks/customers';
import { useSendInvoice, useUpdateInvoice } from '@/hooks/invoices';
import { CustomerFields } from './CustomerFields';

/** A work order's invoice starts with no customer, so Send then asks for one too. */
export function SendSheet({ invoice, onClose }: MoneySheetProps): ReactElement {
  const { number, customerName, dueDate, currency } = invoice;
  const [needsCustomer] = useState(!customerName);
  const address = useUpdateInvoice(invoice);
  const send = useSendInvoice(invoice, { needsCustomer });
  const form = useRequestForm({
    model: UpdateInvoiceRequest,
    values: { customerName },
    check: (customer) =>
      customer.customerName ? undefined : { customerName: 'Add a customer name before sending.' },
    async onSubmit(customer) {
      if (needsCustomer) await address.run(customer);
      await send.run();
      onClose();
    },
  });
  const { daysToPay } = useCustomer(useFieldValue(form, 'customerId')).data ?? invoice;
  const { total } = totalsOf(
    invoice.lines,
    useFieldValue(form, 'taxRatePct') ?? invoice.taxRatePct,
  );
  return (
    <MoneySheet
      title={needsCustomer ? 'Who is it for?' : `Send ${number}?`}
      form={form}
      onClose={onClose}
    >
      {needsCustomer ? (
        <CustomerFields businessId={invoice.businessId} />
      ) : (
        <YardValueRow label="To" value={customerName} />
      )}
      <YardValueRow
        label="Due"
        value={
          dueDate ? formatDay(dueDate) : `In ${countOf(daysToPay ?? DEFAULT_DAYS_TO_PAY, 'day')}`
        }
      />
      <YardMoneyRow strong label="Total" amount={total} currency={currency} />
      <YardText variant="caption">Once it is sent, it can no longer be edited.</YardText>
      <YardSubmit label="Send invoice" />
    </MoneySheet>
  );
}
