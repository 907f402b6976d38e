import { UpdateInvoiceRequest } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useRequestForm, YardSubmit } from '@/components/form';
import { MoneySheet, type MoneySheetProps } from '@/components/payments/MoneySheet';
import { useAddressAndSend } from '@/hooks/invoices';
import { CustomerFields } from './CustomerFields';

/** A work order's invoice starts with no customer, so Send asks for one. */
export function AddressSheet({ invoice, onClose }: MoneySheetProps): ReactElement {
  const send = useAddressAndSend(invoice.id);
  const form = useRequestForm({
    model: UpdateInvoiceRequest,
    values: { customerName: '', customerUserId: invoice.customerUserId },
    check: ({ customerName }) =>
      customerName ? undefined : { customerName: 'Add a customer name before sending.' },
    async onSubmit(customer) {
      // It is sent already if the last try got through and only its reply was lost.
      if (!invoice.issuedAt) await send.run(customer);
      onClose();
    },
  });
  return (
    <MoneySheet title="Who is it for?" form={form} onClose={onClose}>
      <CustomerFields businessId={invoice.businessId} />
      <YardSubmit label="Send invoice" />
    </MoneySheet>
  );
}
