import {
  addDays,
  countOf,
  DEFAULT_DAYS_TO_PAY,
  doubtDueDate,
  formatDay,
  formatMoney,
  isDay,
  SendInvoiceForm,
  totalsOf,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useFieldValue, useRequestForm, YardDateField } from '@/components/form';
import { MailItFields } from '@/components/links/MailSheet';
import { DatedSubmit } from '@/components/payments/DatedSubmit';
import { MoneySheet, type MoneySheetProps } from '@/components/payments/MoneySheet';
import { YardMoneyRow, YardText, YardValueRow } from '@/components/ui';
import { useCustomer } from '@/hooks/customers';
import { useHeld } from '@/hooks/held';
import { useInvoiceToday, useSendInvoice, useUpdateInvoice } from '@/hooks/invoices';
import { useParams } from '@/lib/navigation';
import { CustomerFields } from './CustomerFields';

interface Props extends MoneySheetProps {
  /** In place of `onClose`, once it is sent to a customer who has credit. */
  onOfferCredit: () => void;
}

/** A work order's invoice starts with no customer, so Send then asks for one too. */
export function SendSheet({ invoice, onClose, onOfferCredit }: Props): ReactElement {
  const { number, customerName, dueDate, currency } = invoice;
  const [needsCustomer] = useState(!customerName);
  const { dated } = useParams<'/invoices/:id'>();
  const address = useUpdateInvoice(invoice);
  const send = useSendInvoice(invoice, { needsCustomer });
  const form = useRequestForm({
    model: SendInvoiceForm,
    values: { customerName, ...(isDay(dated) && { issuedOn: dated }) },
    check: (customer) =>
      customer.customerName ? undefined : { customerName: 'Add a customer name before sending.' },
    async onSubmit({ issuedOn, mail, mailTo, ...customer }) {
      if (needsCustomer) await address.run(customer);
      const { balance } = await send.run({ issuedOn, ...(mail && { mail, mailTo }) });
      if (credit > 0 && balance > 0) onOfferCredit();
      else onClose();
    },
  });
  const chosenId = useFieldValue(form, 'customerId');
  const daysToPay = (useCustomer(chosenId).data ?? invoice).daysToPay ?? DEFAULT_DAYS_TO_PAY;
  const credit: number = useHeld(chosenId ?? invoice.customerId).data?.credit ?? 0;
  const day = useFieldValue(form, 'issuedOn');
  const today = useInvoiceToday(invoice);
  const dueOn = dueDate ?? (day && addDays(day, daysToPay));
  const terms = daysToPay > 0 ? `In ${countOf(daysToPay, 'day')}` : 'On receipt';
  const { total, tax } = totalsOf(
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
      <YardDateField
        clearable
        name="issuedOn"
        label="Invoice date"
        placeholder="Today"
        max={today}
      />
      <YardValueRow label="Due" value={dueOn ? formatDay(dueOn) : terms} />
      <YardMoneyRow strong label="Total" amount={total} currency={currency} />
      <MailItFields customerId={chosenId ?? invoice.customerId} />
      <YardText variant="caption">
        Once it is sent, it can no longer be edited.
        {credit > 0 && ` You can then apply their credit of ${formatMoney(credit, currency)}.`}
      </YardText>
      <DatedSubmit
        label="Send invoice"
        day={day}
        dayField="issuedOn"
        changes={{ invoiced: total, tax }}
        doubt={dueOn && doubtDueDate(dueOn, day ?? today)}
      />
    </MoneySheet>
  );
}
