import { countOf, formatAverage, formatDay, machineTitle } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import {
  YardBarChart,
  YardCard,
  YardFilterChips,
  YardList,
  YardRow,
  YardSection,
  YardStars,
} from '@/components/ui';
import { useRatedMachines, useRatingTrend } from '@/hooks/ratings';
import { router } from '@/lib/navigation';

const SORTS = [
  { value: 'worst', label: 'Worst first' },
  { value: 'best', label: 'Best first' },
] as const;

/** The average by month, then each machine's. */
export function RatingsTrend({ businessId }: { businessId: string }): ReactElement {
  const [sort, setSort] = useState<'worst' | 'best'>('worst');
  const months = useRatingTrend().data?.months ?? [];
  const bars = months.map(({ month, average, count }) => ({
    label: `${formatDay(month, 'MMMM YYYY')} · ${countOf(count, 'rating')}`,
    value: average,
    text: formatAverage(average),
  }));
  return (
    <YardList
      list={useRatedMachines(businessId, { sort })}
      header={
        bars.length > 0 && (
          <>
            <YardSection title="Average by month">
              <YardCard>
                <YardBarChart bars={bars} max={5} />
              </YardCard>
            </YardSection>
            <YardSection title="By machine">
              <YardFilterChips label="Order" options={SORTS} value={sort} onChange={setSort} />
            </YardSection>
          </>
        )
      }
      renderItem={({ id, ratingAvg, ratingCount, ...machine }) => (
        <YardRow
          title={machineTitle(machine)}
          right={<YardStars average={ratingAvg} count={ratingCount} />}
          onPress={() => router.push(`/machines/${id}/ratings`)}
        />
      )}
      empty={{
        icon: 'stats-chart-outline',
        title: 'No trend yet',
        message: 'It starts with your first rating.',
      }}
    />
  );
}
