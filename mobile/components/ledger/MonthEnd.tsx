import { countOf, formatDay, formatMoney, type Ageing, type MoneySummary } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  YardBarChart,
  YardCard,
  YardColumns,
  YardDivider,
  YardFigure,
  YardMoneyRow,
  YardQuery,
  YardScroll,
  YardSection,
  YardText,
} from '@/components/ui';
import { useAgeing, useMoneyChart, useMoneySummary } from '@/hooks/ledger';
import { useMoneyFilters } from '@/hooks/use-money-filters';
import { useToday } from '@/hooks/use-session';
import { joined } from '@/lib/money-words';
import { monthOf } from '@/lib/periods';
import { FilterRow, PeriodFilter } from './Filters';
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
  const thisMonth = monthOf(useToday());
  const period = (filters.period.from ?? filters.period.to) ? filters.period : thisMonth;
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
      </FilterRow>
      <YardColumns
        main={
          <>
            <YardQuery query={summary}>{(data) => <Summary summary={data} />}</YardQuery>
            <YardSection title="Last 12 months">
              <YardQuery query={chart}>{(data) => <MonthsChart chart={data} />}</YardQuery>
            </YardSection>
          </>
        }
        side={<YardQuery query={ageing}>{(data) => <OwedByAge ageing={data} />}</YardQuery>}
      />
    </YardScroll>
  );
}
