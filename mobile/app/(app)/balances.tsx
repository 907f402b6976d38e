import {
  AGEING_BUCKETS,
  formatMoney,
  isDay,
  joined,
  type CustomerBalance,
  type Day,
  type Money,
} from '@rigyard/core';
import { useMemo, type ReactElement } from 'react';
import { MONTH_END, withBooks, type BooksProps } from '@/components/books/withBooks';
import { ExportButton } from '@/components/ledger/ExportButton';
import { withTotals } from '@/components/ledger/filtered-list';
import { ListTotals } from '@/components/ledger/ListTotals';
import { TotalsCard } from '@/components/ledger/TotalsCard';
import { YardDateInput, YardScreen, YardTable, type Table } from '@/components/ui';
import { useBalances } from '@/hooks/books';
import { useAgeing } from '@/hooks/ledger';
import { useToday } from '@/hooks/use-session';
import { router, useParams } from '@/lib/navigation';

const ifAny = (amount: Money, currency: string): string =>
  amount ? formatMoney(amount, currency) : '';

function describeOldest({ byAge, currency }: CustomerBalance): string | undefined {
  const oldest = AGEING_BUCKETS.slice(1)
    .filter(({ key }) => byAge[key] > 0)
    .at(-1);
  return (
    oldest && `${formatMoney(byAge[oldest.key], currency)} is ${oldest.label.toLowerCase()} late`
  );
}

const tableOn = (day: Day): Table<CustomerBalance> => ({
  label: 'Balances',
  hrefOf: ({ id }) => ({ pathname: '/statement', params: { customer: id, to: day } }),
  columns: [
    {
      title: 'Customer',
      place: 'title',
      share: 2,
      text: ({ name }) => name,
      under: describeOldest,
    },
    {
      title: 'Current',
      numeric: true,
      text: ({ byAge, currency }) => ifAny(byAge.current, currency),
    },
    {
      title: 'Overdue',
      numeric: true,
      text: ({ balance, byAge, currency }) => ifAny(balance - byAge.current, currency),
    },
    {
      title: 'Balance',
      place: 'figure',
      text: ({ balance, currency }) => formatMoney(balance, currency),
    },
    {
      title: 'Held',
      place: 'detail',
      numeric: true,
      optional: true,
      text: ({ held, currency }) => ifAny(held, currency),
      inRow: (row) =>
        joined(
          describeOldest(row) ?? 'Nothing overdue',
          !!row.held && `${formatMoney(row.held, row.currency)} held`,
        ),
    },
  ],
});

function BalancesScreen({ business: { id } }: BooksProps): ReactElement {
  const today = useToday();
  const asked = useParams<'/balances'>().on;
  const on = isDay(asked) ? asked : today;
  const list = useBalances(id, { on });
  const ageing = useAgeing(id, { on });
  const header = (
    <>
      <YardDateInput
        label="At the end of"
        value={on}
        max={today}
        onChange={(day) => router.setParams({ on: day })}
      />
      <ListTotals
        list={list}
        totals={{ ...ageing, data: ageing.data && { byCurrency: [ageing.data] } }}
      >
        {({ currency, total, buckets }) => (
          <TotalsCard
            label="Owed"
            amount={total}
            currency={currency}
            parts={buckets.flatMap(({ label, balance }) =>
              balance ? { label, amount: balance } : [],
            )}
          />
        )}
      </ListTotals>
    </>
  );
  return (
    <YardScreen
      back={MONTH_END}
      eyebrow="Month end"
      title="Balances"
      scroll={false}
      actions={<ExportButton businessId={id} records="customer-balances" query={{ on }} />}
    >
      <YardTable
        table={useMemo(() => tableOn(on), [on])}
        list={withTotals(list, ageing)}
        header={header}
        empty={{
          icon: 'people-outline',
          title: 'Nobody owed anything',
          message: 'Choose another day to see who did.',
        }}
      />
    </YardScreen>
  );
}

export default withBooks(BalancesScreen);
