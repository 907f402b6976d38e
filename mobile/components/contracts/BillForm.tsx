import {
  BillContractRequest,
  billingDayProblems,
  billingDays,
  billThroughDay,
  dueBillingDay,
  earlierOf,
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
import { YardNotice, YardQuery, YardSheet, type ButtonProps } from '@/components/ui';
import { useBillContract, useContract } from '@/hooks/contracts';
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

interface Props {
  contract: Contract;
  /** The last day of a period that is being closed, to bill through and to date the invoice. */
  closing?: Day;
  onDone: () => void;
}

function BillForm({ contract, closing, onDone }: Props): ReactElement {
  const { today } = contract;
  const { earliest, latest } = billingDays(contract, today);
  const likely = closing ? earlierOf(closing, dueBillingDay(contract, today)) : likelyDay(contract);
  const form = useRequestForm({
    model: BillContractRequest,
    values: { through: likely },
    check: ({ through }) => billingDayProblems(contract, through, today),
    async onSubmit(request): Promise<void> {
      const { id } = await draft.run(request);
      onDone();
      if (closing) router.push(`/invoices/${id}?dated=${closing}`);
      else router.push(`/invoices/${id}`);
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

interface SheetProps extends Omit<Props, 'contract'> {
  contract: Pick<Contract, 'id' | 'number'>;
}

export function BillSheet({ contract: { id, number }, ...form }: SheetProps): ReactElement {
  return (
    <YardSheet open title={`Bill ${number}`} onClose={form.onDone}>
      <YardQuery query={useContract(id)}>
        {(contract) => <BillForm {...form} contract={contract} />}
      </YardQuery>
    </YardSheet>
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
