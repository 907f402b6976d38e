import {
  addMonths,
  countOf,
  formatDay,
  formatMoney,
  joined,
  monthStart,
  type Ageing,
  type MoneySummary,
  type PeriodQuery,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FilterRow } from '@/components/filters/Filter';
import {
  YardBarChart,
  YardCard,
  YardColumns,
  YardDivider,
  YardFigure,
  YardIconButton,
  YardMoneyRow,
  YardQuery,
  YardRow,
  YardScroll,
  YardSection,
  YardText,
} from '@/components/ui';
import { useAgeing, useMoneyChart, useMoneySummary } from '@/hooks/ledger';
import { NO_FILTERS, useMoneyFilters } from '@/hooks/use-money-filters';
import { useToday } from '@/hooks/use-session';
import { openSection, router } from '@/lib/navigation';
import { monthOf } from '@/lib/periods';
import { PeriodFilter } from './Filters';
import { MonthsChart } from './MonthsChart';
import { Sums } from './Sums';

function Summary({ summary }: { summary: MoneySummary }): ReactElement {
  const { currency, opening, invoiced, credited, collected, outstanding } = summary;
  return (
    <View testID="summary">
      <YardCard className="gap-4">
        <YardFigure label="Collected" value={formatMoney(collected, currency)} />
        <Sums
          currency={currency}
          rows={[
            { label: 'Owed at the start', amount: opening },
            { label: 'Invoiced', amount: invoiced },
            { label: 'Less credited', amount: credited },
            { label: 'Less collected', amount: collected },
            { label: 'Outstanding', amount: outstanding, strong: true },
          ]}
        />
        <YardDivider />
        <View className="gap-2">
          <YardMoneyRow label="Tax" amount={summary.tax} currency={currency} />
          <YardMoneyRow
            label="Deposits to settle"
            amount={summary.depositsToSettle}
            currency={currency}
          />
          <YardText variant="caption" color="faint">
            Invoiced is with tax, less voids. Tax is less voids and credits. Deposits are as of
            today, before tax.
          </YardText>
        </View>
      </YardCard>
    </View>
  );
}

/** The lists that the summary adds up, and what is left to do before a month is closed. */
function BehindTheFigures({ period }: { period: PeriodQuery }): ReactElement {
  const invoices = (params: object) => (): void =>
    openSection({ pathname: '/invoices', params: { ...NO_FILTERS, side: 'business', ...params } });
  const lists = {
    'Invoices sent on these dates': invoices(period),
    'Payments on these dates': () => router.setParams({ ...period, view: 'ledger' }),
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

function OwedByAge({ ageing }: { ageing: Ageing }): ReactElement {
  const { currency, asOf, total, buckets } = ageing;
  return (
    <YardCard className="gap-4">
      <YardFigure
        label={`Owed on ${formatDay(asOf)}`}
        value={formatMoney(total, currency)}
        caption="By days past the due date"
      />
      <YardBarChart
        bars={buckets.map(({ label, count, balance }) => ({
          label: joined(label, count > 0 && countOf(count, 'invoice')),
          value: balance,
          text: formatMoney(balance, currency),
        }))}
      />
    </YardCard>
  );
}

export function MonthEnd({ businessId }: { businessId: string }): ReactElement {
  const filters = useMoneyFilters();
  const today = useToday();
  const period = (filters.period.from ?? filters.period.to) ? filters.period : monthOf(today);
  const month = monthStart(period.from ?? period.to ?? today);
  const step = (months: number): void => filters.change(monthOf(addMonths(month, months)));
  const summary = useMoneySummary(businessId, period);
  const chart = useMoneyChart(businessId);
  const ageing = useAgeing(businessId);

  return (
    <YardScroll
      onRefresh={() => [summary, chart, ageing].forEach(({ refresh }) => refresh())}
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
              <YardQuery query={summary}>{(data) => <Summary summary={data} />}</YardQuery>
            </YardSection>
            <BehindTheFigures period={period} />
          </>
        }
        side={
          <>
            <YardSection title="Owed by age">
              <YardQuery query={ageing}>{(data) => <OwedByAge ageing={data} />}</YardQuery>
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
