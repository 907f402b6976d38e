import {
  COLLECTED_KINDS,
  LEDGER_SORTS,
  MOVEMENT_LABELS,
  PAYMENT_METHODS,
  type LedgerQuery,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { ChoiceFilter, FilterRow } from '@/components/filters/Filter';
import { OrderFilter } from '@/components/filters/OrderFilter';
import { YardTable, type EmptyProps } from '@/components/ui';
import { useLedger, useLedgerTotals } from '@/hooks/ledger';
import { useMoneyFilters, type MoneyFilters } from '@/hooks/use-money-filters';
import { useSorting } from '@/hooks/use-sorting';
import { openSection, useParams } from '@/lib/navigation';
import { CustomerFilter, MethodFilter, PeriodFilter } from './Filters';
import { ListTotals } from './ListTotals';
import { noMatch, withTotals } from './filtered-list';
import { LEDGER_TABLES } from './ledger-table';
import { TotalsCard } from './TotalsCard';

export const ledgerQueryOf = ({ period, kind, method, customer }: MoneyFilters): LedgerQuery => ({
  ...period,
  kind: COLLECTED_KINDS.find((known) => known === kind),
  method,
  customer,
});

const KINDS = COLLECTED_KINDS.map((value) => ({ value, label: MOVEMENT_LABELS[value] }));

const NO_PAYMENTS: EmptyProps = {
  icon: 'wallet-outline',
  title: 'No payments yet',
  message: 'Every payment, reversal and refund on an invoice is listed here.',
  action: { label: 'Go to Invoices', variant: 'outline', onPress: () => openSection('/invoices') },
};

/** A null business lists what the person has paid. */
export function Ledger({ businessId }: { businessId: string | null }): ReactElement {
  const filters = useMoneyFilters();
  const query = ledgerQueryOf(filters);
  const sorting = useSorting(LEDGER_SORTS, useParams<'/payments'>());
  const list = useLedger(businessId, { ...query, ...sorting.query });
  const totals = useLedgerTotals(businessId, query);

  const header = (
    <>
      <FilterRow>
        <PeriodFilter value={filters.period} onChange={filters.change} />
        <MethodFilter methods={PAYMENT_METHODS} filters={filters} />
        <ChoiceFilter
          title="Kind"
          allLabel="All kinds"
          options={KINDS}
          value={query.kind}
          onChange={(kind) => filters.change({ kind })}
        />
        {businessId && <CustomerFilter businessId={businessId} filters={filters} />}
        <OrderFilter sorting={sorting} />
      </FilterRow>
      <ListTotals list={list} totals={totals}>
        {({ currency, collected, received, reversed, refunded }) => (
          <TotalsCard
            label={businessId ? 'Collected' : 'You paid'}
            amount={collected}
            currency={currency}
            parts={[
              { label: 'Payments', amount: received },
              { label: 'Reversals', amount: -reversed },
              { label: 'Refunds', amount: -refunded },
            ]}
          />
        )}
      </ListTotals>
    </>
  );
  return (
    <YardTable
      table={LEDGER_TABLES[businessId ? 'business' : 'mine']}
      sorting={sorting}
      list={withTotals(list, totals)}
      header={header}
      empty={Object.values(query).some(Boolean) ? noMatch('payment', filters) : NO_PAYMENTS}
    />
  );
}
