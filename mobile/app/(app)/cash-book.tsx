import {
  bookLabel,
  CASH_METHODS,
  formatDay,
  formatMoney,
  joined,
  PAYMENT_METHOD_LABELS,
  TEST_CARD_NOTE,
  type CashBookRow,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { MONTH_END, withBooks, type BooksProps } from '@/components/books/withBooks';
import { FilterRow } from '@/components/filters/Filter';
import { ExportButton } from '@/components/ledger/ExportButton';
import { withTotals } from '@/components/ledger/filtered-list';
import { MethodFilter, PeriodFilter } from '@/components/ledger/Filters';
import { ListTotals } from '@/components/ledger/ListTotals';
import { TotalsCard } from '@/components/ledger/TotalsCard';
import { YardScreen, YardTable, type Table } from '@/components/ui';
import { useCashBook, useCashBookTotals } from '@/hooks/books';
import { useMoneyFilters } from '@/hooks/use-money-filters';
import { useToday } from '@/hooks/use-session';
import { orMonthOf } from '@/lib/periods';

const TABLE: Table<CashBookRow> = {
  label: 'Cash book',
  hrefOf({ receiptId, invoiceId, customerId }) {
    if (receiptId) return `/receipts/${receiptId}`;
    return invoiceId ? `/invoices/${invoiceId}` : `/held/${customerId}`;
  },
  columns: [
    {
      title: 'Customer',
      place: 'title',
      share: 1.6,
      text: ({ customerName }) => customerName,
      under: ({ number }) => number,
    },
    { title: 'Date', place: 'detail', text: ({ date }) => formatDay(date) },
    {
      title: 'Method',
      place: 'detail',
      share: 1.4,
      text: ({ method, testCard }) => (testCard ? TEST_CARD_NOTE : PAYMENT_METHOD_LABELS[method]),
      under: bookLabel,
    },
    {
      title: 'Reference',
      place: 'detail',
      share: 1.4,
      text: ({ reference, reason }) => joined(reference, reason),
    },
    {
      title: 'Amount',
      place: 'figure',
      text: ({ amount, currency }) => formatMoney(amount, currency),
    },
  ],
};

function CashBookScreen({ business: { id } }: BooksProps): ReactElement {
  const filters = useMoneyFilters();
  const period = orMonthOf(filters.period, useToday());
  const query = { ...period, method: filters.method };
  const list = useCashBook(id, query);
  const totals = useCashBookTotals(id, query);
  const header = (
    <>
      <FilterRow>
        <PeriodFilter bounded value={period} onChange={filters.change} />
        <MethodFilter methods={CASH_METHODS} filters={filters} />
      </FilterRow>
      <ListTotals list={list} totals={totals}>
        {({ currency, received, byMethod }) => (
          <TotalsCard
            label="Received"
            amount={received}
            currency={currency}
            parts={byMethod.map(({ method, amount }) => ({
              label: PAYMENT_METHOD_LABELS[method],
              amount,
            }))}
          />
        )}
      </ListTotals>
    </>
  );
  return (
    <YardScreen
      back={MONTH_END}
      eyebrow="Month end"
      title="Cash book"
      scroll={false}
      actions={<ExportButton businessId={id} records="cash-book" query={query} />}
    >
      <YardTable
        table={TABLE}
        list={withTotals(list, totals)}
        header={header}
        empty={{
          icon: 'wallet-outline',
          title: 'No money moved',
          message: 'Try other dates, or another method.',
        }}
      />
    </YardScreen>
  );
}

export default withBooks(CashBookScreen);
