import {
  allocationsIn,
  formatDay,
  formatMoney,
  joined,
  MOST_ALLOCATIONS,
  shareOut,
  type Allocation,
  type FieldProblems,
  type Money,
  type OpenInvoice,
  type ShareForm,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { YardMoneyField } from '@/components/form';
import { NameAndAmount } from '@/components/ledger/NameAndAmount';
import { YardCard, YardLink, YardSection, YardText } from '@/components/ui';

const ROWS_AT_A_TIME = 12;

/** The shares as they were adjusted, or else the sum shared out in the invoices' order. */
export const allocate = (
  amount: Money,
  shares: ShareForm[] | undefined,
  invoices: OpenInvoice[],
): Allocation[] => (shares ? allocationsIn(shares) : shareOut(amount, invoices));

/** For the form's `check`. An invoice that was paid meanwhile can take nothing. */
export function shareProblems(
  shares: readonly ShareForm[] = [],
  invoices: readonly OpenInvoice[],
  currency: string,
): FieldProblems {
  const problems: FieldProblems = {};
  for (const [index, { invoiceId, amount = 0 }] of shares.entries()) {
    const most = invoices.find(({ id }) => id === invoiceId)?.payable ?? 0;
    if (amount > most)
      problems[`shares.${index}.amount`] = `Only ${formatMoney(most, currency)} is left to pay.`;
  }
  return problems;
}

interface Props {
  invoices: OpenInvoice[];
  /** What would be sent now. */
  allocations: Allocation[];
  currency: string;
}

/** Shows how a sum is shared over invoices. Adjust copies that into the form's `shares`, to be edited. */
export function SharesField({ invoices, allocations, currency }: Props): ReactElement | null {
  const { setValue } = useFormContext();
  const isAdjusted = !!useWatch({ name: 'shares' });
  // Fields are named by their place, so their invoices stay as they were when adjusting began.
  const [adjustable, setAdjustable] = useState(invoices);
  const [most, setMost] = useState(ROWS_AT_A_TIME);
  const listed = isAdjusted ? adjustable : invoices;
  const money = (amount: number): string => formatMoney(amount, currency);
  const shareOf = (id: string): number =>
    allocations.find(({ invoiceId }) => invoiceId === id)?.amount ?? 0;
  const due = ({ dueDate }: OpenInvoice): string | null => dueDate && `Due ${formatDay(dueDate)}`;

  function adjust(): void {
    setAdjustable(invoices);
    setValue(
      'shares',
      invoices.map(({ id }) => ({ invoiceId: id, amount: shareOf(id) || null })),
    );
  }

  function row(invoice: OpenInvoice): ReactElement {
    const amount = shareOf(invoice.id);
    const left = invoice.payable - amount;
    return (
      <View key={invoice.id} className="gap-0.5">
        <NameAndAmount
          name={invoice.number}
          amount={amount}
          currency={currency}
          uncounted={amount === 0}
        />
        <YardText variant="caption" tabular>
          {joined(due(invoice), left > 0 ? `${money(left)} left to pay` : 'Nothing left to pay')}
        </YardText>
      </View>
    );
  }

  const field = (invoice: OpenInvoice, index: number): ReactElement => (
    <YardMoneyField
      key={invoice.id}
      name={`shares.${index}.amount`}
      label={invoice.number}
      hint={joined(due(invoice), `${money(invoice.payable)} owed`)}
      currency={currency}
    />
  );

  if (listed.length === 0) return null;
  return (
    <YardSection
      title="Open invoices"
      action={
        isAdjusted
          ? { label: 'Start again', onPress: () => setValue('shares', null) }
          : { label: 'Adjust', onPress: adjust }
      }
    >
      {allocations.length >= MOST_ALLOCATIONS && listed.length > MOST_ALLOCATIONS && (
        <YardText variant="caption">
          {`At most ${MOST_ALLOCATIONS} invoices are paid at a time. Apply what is left afterwards.`}
        </YardText>
      )}
      {isAdjusted ? (
        listed.slice(0, most).map(field)
      ) : (
        <YardCard>{listed.slice(0, most).map(row)}</YardCard>
      )}
      {listed.length > most && (
        <YardLink label={`Show more (${listed.length - most})`} onPress={() => setMost(most * 2)} />
      )}
    </YardSection>
  );
}
