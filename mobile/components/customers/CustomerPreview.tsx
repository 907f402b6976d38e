import {
  countOf,
  CUSTOMER_COLUMN_LABELS,
  formatDay,
  formatMoney,
  joined,
  type CustomerImportResult,
  type ImportedCustomer,
} from '@rigyard/core';
import type { ReactElement, ReactNode } from 'react';
import { ColumnChooser } from '@/components/imports/ColumnChooser';
import { PreviewPart, RowNotes } from '@/components/imports/PreviewPart';
import { YardCard, YardFigure, YardMoneyRow, YardNotice, YardRow } from '@/components/ui';
import type { CustomerImport } from '@/hooks/customer-import';

const CUSTOMERS_SHOWN = 5;

interface Props {
  result: CustomerImportResult;
  currency: string;
}

function factsOf(customer: ImportedCustomer, currency: string): string {
  const { isNew, balance, credit, balanceOn, phone, email, daysToPay, taxRatePct } = customer;
  return joined(
    !isNew && 'Already a customer',
    balance > 0 && `Owed ${formatMoney(balance, currency)} on ${formatDay(balanceOn)}`,
    credit > 0 && `${formatMoney(credit, currency)} in credit`,
    phone || email,
    daysToPay !== null &&
      (daysToPay > 0 ? `${countOf(daysToPay, 'day')} to pay` : 'Pays on receipt'),
    taxRatePct !== null && `${taxRatePct}% tax`,
  );
}

export function ImportTotals({ result: { saved, counts, totals }, currency }: Props): ReactElement {
  return (
    <YardCard>
      <YardFigure
        label={saved ? 'Imported' : 'Ready'}
        value={countOf(counts.customers, 'customer')}
        caption={saved ? undefined : 'Check this against your old books. Nothing is saved yet.'}
      />
      <YardMoneyRow label="They owe" amount={totals.balance} currency={currency} />
      {totals.credit > 0 && (
        <YardMoneyRow label="They have in credit" amount={totals.credit} currency={currency} />
      )}
    </YardCard>
  );
}

export function CustomerPreview({
  sheet,
  children,
  ...props
}: Props & { sheet: CustomerImport; children: ReactNode }): ReactElement {
  const { counts, columns, customers, warnings, skipped } = props.result;
  const whyNothing =
    counts.skipped > 0
      ? 'You already have every customer in this file.'
      : 'This file has no rows below its headings.';
  return (
    <>
      {counts.problems === 0 && (
        <>
          {counts.customers > 0 ? (
            <ImportTotals {...props} />
          ) : (
            <YardNotice tone="amber" title="Nothing new to import" message={whyNothing} />
          )}
          {children}
        </>
      )}
      <RowNotes title="To check" count={counts.warnings} notes={warnings} />
      <PreviewPart title="Customers" count={counts.customers}>
        {customers.slice(0, CUSTOMERS_SHOWN).map((customer) => (
          <YardRow
            plain
            key={customer.id}
            title={customer.name}
            subtitle={factsOf(customer, props.currency)}
          />
        ))}
      </PreviewPart>
      <ColumnChooser columns={columns} labels={CUSTOMER_COLUMN_LABELS} sheet={sheet} />
      <RowNotes title="Left out" count={counts.skipped} notes={skipped} />
    </>
  );
}
