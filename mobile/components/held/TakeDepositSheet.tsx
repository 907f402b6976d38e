import { RecordPaymentRequest, type Contract, type Receipt } from '@rigyard/core';
import type { ReactElement } from 'react';
import { useFieldValue, useRequestForm, YardMoneyField } from '@/components/form';
import { DatedSubmit } from '@/components/payments/DatedSubmit';
import { MoneySheet } from '@/components/payments/MoneySheet';
import { MethodField, ReceivedOnField, ReferenceField } from '@/components/payments/PaymentFields';
import { useReceiveMoney } from '@/hooks/receipts';

interface Props {
  contract: Contract;
  onTaken: (receipt: Receipt) => void;
  onClose: () => void;
}

export function TakeDepositSheet({ contract, onTaken, onClose }: Props): ReactElement {
  const { id, number, customerId, currency, deposit, held } = contract;
  const receive = useReceiveMoney(customerId, { currency, held });
  const form = useRequestForm({
    model: RecordPaymentRequest,
    values: { amount: deposit > held ? deposit - held : null, method: 'cash' },
    onSubmit: (request) => receive.run({ ...request, contractId: id }).then(onTaken),
  });
  const amount = useFieldValue(form, 'amount') ?? 0;
  return (
    <MoneySheet title={`Deposit on ${number}`} form={form} onClose={onClose}>
      <MethodField />
      <YardMoneyField
        name="amount"
        label="Amount"
        currency={currency}
        hint="It is held for the customer: not a sale, and not taxed."
      />
      <ReceivedOnField />
      <ReferenceField />
      <DatedSubmit
        label="Record deposit"
        day={useFieldValue(form, 'receivedOn')}
        dayField="receivedOn"
        changes={{ held: amount }}
      />
    </MoneySheet>
  );
}
