import type { EmptyProps } from '@/components/ui';
import type { MoneyFilters } from '@/hooks/use-money-filters';
import type { PagedList } from '@/hooks/use-paged-list';
import type { LoadState } from '@/hooks/use-screen-query';

export const noMatch = (noun: string, filters: MoneyFilters): EmptyProps => ({
  icon: 'search',
  title: `No ${noun}s match`,
  message: 'Try other dates or filters.',
  action: { label: 'Clear filters', variant: 'outline', onPress: filters.clear },
});

/** Pulling the list refreshes its totals too, so that the two agree. */
export const withTotals = <Item>(list: PagedList<Item>, totals: LoadState): PagedList<Item> => ({
  ...list,
  refresh() {
    list.refresh();
    totals.refresh();
  },
});
