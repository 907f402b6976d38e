import {
  BillContractRequest,
  billingDayProblems,
  billingDays,
  billThroughDay,
  dueBillingDay,
  formatDay,
  type Contract,
  type Day,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { SheetButton } from '@/components/actions/SheetButton';
import {
  useFieldValue,
  useRequestForm,
  YardDateField,
  YardForm,
  YardSubmit,
} from '@/components/form';
import { YardNotice, type ButtonProps } from '@/components/ui';
import { useBillContract } from '@/hooks/contracts';
import { router } from '@/lib/navigation';
import { BillPreview } from './BillPreview';

/** What is due, or the rest of the hire in advance if nothing is. */
function likelyDay(contract: Contract): Day {
  const { today } = contract;
  const due = dueBillingDay(contract, today);
  const isDue =
    contract.finished ||
    billThroughDay(contract, due, today)?.hire.some(({ amount }) => amount > 0);
  return isDue ? due : billingDays(contract, today).latest;
}

function BillForm({ contract, onDone }: { contract: Contract; onDone: () => void }): ReactElement {
  const { today } = contract;
  const { earliest, latest } = billingDays(contract, today);
  const form = useRequestForm({
    model: BillContractRequest,
    values: { through: likelyDay(contract) },
    check: ({ through }) => billingDayProblems(contract, through, today),
    async onSubmit(request): Promise<void> {
      const { id } = await draft.run(request);
      onDone();
      router.push(`/invoices/${id}`);
    },
  });
  const bill = billThroughDay(contract, useFieldValue(form, 'through') ?? latest, today);
  const draft = useBillContract(contract, bill?.total ?? 0);
  return (
    <YardForm form={form}>
      <YardDateField
        name="through"
        label="Last day to bill"
        hint={earliest && `Billed through ${formatDay(earliest)} so far.`}
        min={earliest}
        max={latest}
      />
      {bill ? (
        <BillPreview contract={contract} bill={bill} />
      ) : (
        <YardNotice message="Nothing is left to bill through that day." />
      )}
      <YardSubmit label="Draft the invoice" disabled={!bill} />
    </YardForm>
  );
}

export function BillButton({
  contract,
  ...look
}: { contract: Contract } & Pick<ButtonProps, 'small' | 'variant'>): ReactElement {
  return (
    <SheetButton {...look} label="Bill to a date">
      {(close) => <BillForm contract={contract} onDone={close} />}
    </SheetButton>
  );
}
