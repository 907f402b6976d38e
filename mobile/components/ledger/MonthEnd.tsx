import { addMonths, formatDay, monthStart, type Day, type PeriodQuery } from '@rigyard/core';
import type { ReactElement } from 'react';
import { MonthSummary, TaxByRate } from '@/components/books/MonthSummary';
import { OwedByAge } from '@/components/books/OwedByAge';
import { FilterRow } from '@/components/filters/Filter';
import {
  YardCard,
  YardColumns,
  YardIconButton,
  YardQuery,
  YardRow,
  YardScroll,
  YardSection,
} from '@/components/ui';
import { useTaxSummary } from '@/hooks/books';
import { useAgeing, useMoneyChart, useMoneySummary } from '@/hooks/ledger';
import { NO_FILTERS, useMoneyFilters } from '@/hooks/use-money-filters';
import { useBusiness, useToday } from '@/hooks/use-session';
import { openSection, router } from '@/lib/navigation';
import { monthOf, orMonthOf, pastEndOf } from '@/lib/periods';
import { PeriodFilter } from './Filters';
import { MonthsChart } from './MonthsChart';

/** The lists that the summary adds up, and what is left to do before a month is closed. */
function BehindTheFigures({ period }: { period: PeriodQuery }): ReactElement {
  const invoices = (params: object) => (): void =>
    openSection({ pathname: '/invoices', params: { ...NO_FILTERS, side: 'business', ...params } });
  const lists = {
    'Invoices sent on these dates': invoices(period),
    'Payments on these dates': () => router.setParams({ ...period, view: 'ledger' }),
    'Cash book': () => router.push({ pathname: '/cash-book', params: period }),
    'Fleet report': () => router.push({ pathname: '/machines/report', params: period }),
    'Unpaid invoices': invoices({ state: 'unpaid' }),
    'Deposits to settle': invoices({ state: 'deposit' }),
    'Drafts, not yet counted': invoices({ state: 'draft' }),
  };
  return (
    <YardSection title="Behind the figures">
      <YardCard flush className="px-5 py-2">
        {Object.entries(lists).map(([title, open]) => (
          <YardRow plain key={title} title={title} onPress={open} />
        ))}
      </YardCard>
    </YardSection>
  );
}

function HandOver({ period, lastDay }: { period: PeriodQuery; lastDay?: Day }): ReactElement {
  const { business, can } = useBusiness();
  const closedThrough = business?.closedThrough;
  return (
    <YardSection title="The books">
      <YardCard flush className="gap-2 px-5 py-3">
        <YardRow
          plain
          title="Chasing"
          subtitle="Statements and reminders"
          onPress={() => router.push('/chasing')}
        />
        <YardRow
          plain
          title="For the accountant"
          subtitle="Journal and other exports"
          onPress={() => router.push({ pathname: '/accountant', params: period })}
        />
        <YardRow
          plain
          title={can('money.manage') ? 'Close the books' : 'Closed books'}
          subtitle={
            closedThrough ? `Closed through ${formatDay(closedThrough)}` : 'No day is closed'
          }
          onPress={() => router.push({ pathname: '/close-books', params: { through: lastDay } })}
        />
      </YardCard>
    </YardSection>
  );
}

export function MonthEnd({ businessId }: { businessId: string }): ReactElement {
  const filters = useMoneyFilters();
  const today = useToday();
  const period = orMonthOf(filters.period, today);
  const lastDay = pastEndOf(period, today);
  const month = monthStart(period.from ?? period.to ?? today);
  const step = (months: number): void => filters.change(monthOf(addMonths(month, months)));
  const summary = useMoneySummary(businessId, period);
  const chart = useMoneyChart(businessId);
  const ageing = useAgeing(businessId, { on: lastDay });
  const tax = useTaxSummary(businessId, period);

  return (
    <YardScroll
      onRefresh={() => [summary, chart, ageing, tax].forEach(({ refresh }) => refresh())}
      refreshing={summary.isRefreshing}
    >
      <FilterRow>
        <PeriodFilter bounded value={period} onChange={filters.change} />
        <YardIconButton icon="chevron-back" label="Previous month" onPress={() => step(-1)} />
        <YardIconButton
          icon="chevron-forward"
          label="Next month"
          disabled={month >= monthStart(today)}
          onPress={() => step(1)}
        />
      </FilterRow>
      <YardColumns
        main={
          <>
            <YardSection title="Summary">
              <YardQuery query={summary}>{(data) => <MonthSummary summary={data} />}</YardQuery>
            </YardSection>
            <BehindTheFigures period={period} />
            <HandOver period={period} lastDay={lastDay} />
          </>
        }
        side={
          <>
            <YardSection title="Owed by age">
              <YardQuery query={ageing}>{(data) => <OwedByAge {...data} />}</YardQuery>
            </YardSection>
            <YardSection title="Tax by rate">
              <YardQuery query={tax}>{(data) => <TaxByRate {...data} />}</YardQuery>
            </YardSection>
            <YardSection title="Last 12 months">
              <YardQuery query={chart}>
                {(data) => <MonthsChart key={month} chart={data} startsOn={month} />}
              </YardQuery>
            </YardSection>
          </>
        }
      />
    </YardScroll>
  );
}
