import { countOf, formatDay, formatMoney, joined, type Ageing } from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardBarChart, YardCard, YardFigure, YardRow } from '@/components/ui';
import { router } from '@/lib/navigation';

export function OwedByAge({ currency, asOf, total, buckets }: Ageing): ReactElement {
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
          value: Math.max(0, balance),
          text: formatMoney(balance, currency),
        }))}
      />
      <YardRow
        plain
        title="By customer, on any day"
        onPress={() => router.push(`/balances?on=${asOf}`)}
      />
    </YardCard>
  );
}
