import {
  doubtPaymentDay,
  formatMoney,
  ReceiptForm,
  sumAllocated,
  sumPayable,
  whyNotReceive,
  type Business,
  type RecordPaymentRequest,
} from '@rigyard/core';
import { useEffect, useState, type ReactElement } from 'react';
import { CustomerField } from '@/components/customers/CustomerField';
import { useFieldValue, useRequestForm, YardForm, YardMoneyField } from '@/components/form';
import { DatedSubmit } from '@/components/payments/DatedSubmit';
import { besideField, useSteady } from '@/components/payments/MoneySheet';
import { MethodField, ReceivedOnField, ReferenceField } from '@/components/payments/PaymentFields';
import { YardCard, YardMoneyRow, YardQuery, YardScreen } from '@/components/ui';
import { useOpenInvoices, useReceiveMoney } from '@/hooks/receipts';
import { router } from '@/lib/navigation';
import { allocate, shareProblems, SharesField } from './SharesField';

interface Props {
  business: Business;
  /** Whom the form starts with. */
  customerId?: string;
  /** A payment that turned out too large for its invoice. */
  typed?: RecordPaymentRequest;
  /** That invoice, which is paid before the others. */
  invoiceId?: string;
}

export function ReceiveMoney({
  business: { id, name, currency },
  customerId,
  typed,
  invoiceId: firstId,
}: Props): ReactElement {
  const [payerId, setPayerId] = useState(customerId);
  const open = useOpenInvoices(payerId);
  const receive = useReceiveMoney(
    payerId ?? '',
    open.data ? { currency, payable: sumPayable(open.data.invoices) } : null,
  );
  const byDue = useSteady(open.data, receive)?.invoices ?? [];
  const invoices = [...new Set([...byDue.filter((invoice) => invoice.id === firstId), ...byDue])];
  const form = useRequestForm({
    model: ReceiptForm,
    values: { customerId, method: 'bank_transfer', ...typed },
    check: ({ amount, shares }) => ({
      ...shareProblems(shares, invoices, currency),
      ...besideField(
        whyNotReceive({ amount, allocations: allocate(amount, shares, invoices) }, currency),
      ),
      ...(!open.data && { customerId: 'Their invoices have not loaded yet.' }),
    }),
    async onSubmit({ customerId: _payer, shares, ...request }) {
      const receipt = await receive.run({
        ...request,
        allocations: allocate(request.amount, shares, invoices),
      });
      router.replace(`/receipts/${receipt.id}`);
    },
  });
  const chosenId = useFieldValue(form, 'customerId');
  const amount = useFieldValue(form, 'amount') ?? 0;
  const day = useFieldValue(form, 'receivedOn');
  const allocations = allocate(amount, useFieldValue(form, 'shares'), invoices);
  const collected = sumAllocated(allocations);
  const held = amount - collected;
  const paid = invoices.filter((invoice) =>
    allocations.some(({ invoiceId }) => invoiceId === invoice.id),
  );

  const { setValue } = form;
  const { markSeen } = receive;
  if (chosenId !== payerId) setPayerId(chosenId);
  // Until a sum is typed, nobody has decided anything by the invoices on screen.
  const undecidedOn = amount === 0 && open.data;
  useEffect(markSeen, [payerId, undecidedOn, markSeen]);
  useEffect(() => setValue('shares', undefined), [payerId, setValue]);

  return (
    <YardForm form={form} guard>
      <YardScreen
        narrow
        back={customerId ? `/customers/${customerId}` : '/payments'}
        eyebrow={name}
        title="Receive money"
        footer={
          <DatedSubmit
            label="Record receipt"
            day={day}
            dayField="receivedOn"
            changes={{ collected, held }}
            doubt={day && doubtPaymentDay(day, paid)}
          />
        }
      >
        <CustomerField businessId={id} />
        <YardMoneyField
          name="amount"
          label="Amount"
          currency={currency}
          hint={open.data && `They owe ${formatMoney(sumPayable(invoices), currency)}.`}
        />
        <MethodField />
        <ReceivedOnField />
        <ReferenceField />
        {!!payerId && (
          <YardQuery query={open}>
            {() => (
              <SharesField invoices={invoices} allocations={allocations} currency={currency} />
            )}
          </YardQuery>
        )}
        {amount > 0 && open.data && (
          <YardCard>
            <YardMoneyRow label="To invoices" amount={collected} currency={currency} />
            <YardMoneyRow
              label={held < 0 ? 'More than was received' : 'Kept as credit'}
              color={held < 0 ? 'red' : undefined}
              amount={held}
              currency={currency}
            />
            <YardMoneyRow strong label="Received" amount={amount} currency={currency} />
          </YardCard>
        )}
      </YardScreen>
    </YardForm>
  );
}
