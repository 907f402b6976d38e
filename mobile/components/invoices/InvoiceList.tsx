import {
  countOf,
  formatMoney,
  INVOICE_SORTS,
  INVOICE_STATE_LABELS,
  INVOICE_STATES,
  type InvoiceListQuery,
  type InvoiceTotals,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { ChoiceFilter } from '@/components/filters/Filter';
import { FilterBar } from '@/components/filters/FilterBar';
import { OrderFilter } from '@/components/filters/OrderFilter';
import { CustomerFilter, PeriodFilter } from '@/components/ledger/Filters';
import { ListTotals } from '@/components/ledger/ListTotals';
import { noMatch, withTotals } from '@/components/ledger/filtered-list';
import { TotalsCard } from '@/components/ledger/TotalsCard';
import { YardSearch, YardTable, type EmptyProps } from '@/components/ui';
import { useInvoices, useInvoiceTotals } from '@/hooks/invoices';
import { useMoneyFilters, type MoneyFilters } from '@/hooks/use-money-filters';
import { useIsDesktop } from '@/hooks/use-is-desktop';
import { useBusiness } from '@/hooks/use-session';
import { useSorting } from '@/hooks/use-sorting';
import { router, useParams } from '@/lib/navigation';
import { DEPOSIT_ROWS, INVOICE_TABLES } from './invoice-table';

const VIEWS: { value: string; label: string; query: InvoiceListQuery }[] = [
  { value: 'unpaid', label: 'Unpaid', query: { unpaid: true } },
  { value: 'overdue', label: 'Overdue', query: { overdue: true } },
  ...INVOICE_STATES.map((state) => ({
    value: state,
    label: INVOICE_STATE_LABELS[state],
    query: { state },
  })),
  { value: 'deposit', label: 'Deposit to settle', query: { depositToSettle: true } },
];

export const invoiceQueryOf = ({ state, q, customer, period }: MoneyFilters): InvoiceListQuery => ({
  ...VIEWS.find(({ value }) => value === state)?.query,
  ...period,
  q,
  customer,
});

function Totals({ totals }: { totals: InvoiceTotals }): ReactElement {
  const { currency, count, balance, overdue, invoiced, credited, paid, drafted } = totals;
  return (
    <TotalsCard
      label="Outstanding"
      caption={`${countOf(count, 'invoice')} listed`}
      amount={balance}
      currency={currency}
      warning={overdue > 0 ? `${formatMoney(overdue, currency)} overdue` : undefined}
      parts={[
        { label: 'Invoiced', amount: invoiced },
        ...(credited > 0 ? [{ label: 'Credited', amount: credited }] : []),
        { label: 'Paid', amount: paid },
        ...(drafted > 0 ? [{ label: 'In drafts', amount: drafted }] : []),
      ]}
    />
  );
}

const NO_INVOICES: EmptyProps = {
  icon: 'document-text-outline',
  title: 'No invoices yet',
  message: 'A returned rental or a completed work order makes one, or you can write your own.',
  action: {
    label: 'Write an invoice',
    variant: 'outline',
    onPress: () => router.push('/invoices/new'),
  },
};

const NO_BILLS: EmptyProps = {
  icon: 'document-text-outline',
  title: 'No bills yet',
  message: 'When a business sends you an invoice for a rental, it arrives here.',
};

/** A null business lists the person's own bills. */
export function InvoiceList({ businessId }: { businessId: string | null }): ReactElement {
  const filters = useMoneyFilters();
  const noInvoices = useBusiness().can('money.manage')
    ? NO_INVOICES
    : { ...NO_INVOICES, action: undefined };
  const query = invoiceQueryOf(filters);
  const sorting = useSorting(INVOICE_SORTS, useParams<'/invoices'>());
  const list = useInvoices(businessId, { ...query, ...sorting.query });
  const totals = useInvoiceTotals(businessId, query);
  const showsDeposits = !useIsDesktop() && businessId && query.depositToSettle;
  const isFiltered = Object.values(query).some(Boolean);
  const isUnused = !isFiltered && !list.isLoading && list.items.length === 0;
  const views = VIEWS.filter(({ value }) => businessId || value !== 'draft');

  const isSet = Object.values({ ...query, ...sorting.query, q: undefined }).some(Boolean);

  const search = (
    <YardSearch
      label="Search invoices"
      value={filters.q ?? ''}
      onChange={(q) => filters.change({ q })}
    />
  );
  const header = (
    <>
      <FilterBar search={search} isSet={isSet}>
        <ChoiceFilter
          title="State"
          allLabel="All states"
          options={views}
          value={filters.state}
          onChange={(state) => filters.change({ state })}
        />
        <PeriodFilter value={filters.period} onChange={filters.change} />
        {businessId && <CustomerFilter businessId={businessId} filters={filters} />}
        <OrderFilter sorting={sorting} />
      </FilterBar>
      <ListTotals list={list} totals={totals}>
        {(row) => <Totals totals={row} />}
      </ListTotals>
    </>
  );
  return (
    <YardTable
      table={showsDeposits ? DEPOSIT_ROWS : INVOICE_TABLES[businessId ? 'business' : 'mine']}
      sorting={sorting}
      list={withTotals(list, totals)}
      header={isUnused ? undefined : header}
      empty={isFiltered ? noMatch('invoice', filters) : businessId ? noInvoices : NO_BILLS}
    />
  );
}
