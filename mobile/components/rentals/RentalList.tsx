import {
  RENTAL_SORTS,
  RENTAL_STATE_LABELS,
  RENTAL_STATES,
  type RentalQuery,
  type RentalSide,
  type RentalView,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { ChoiceFilter } from '@/components/filters/Filter';
import { FilterBar } from '@/components/filters/FilterBar';
import { OrderFilter } from '@/components/filters/OrderFilter';
import { YardSearch, YardTable, type EmptyProps } from '@/components/ui';
import { useRentals } from '@/hooks/rentals';
import { useSorting } from '@/hooks/use-sorting';
import { router, useParams } from '@/lib/navigation';
import { RENTAL_TABLES } from './rental-table';
import { useAllArchived } from './use-all-archived';

interface Filter {
  value: string;
  label: string;
  query: Pick<RentalQuery, 'state' | 'view'>;
}

const viewFilter = (view: RentalView, label: string): Filter => ({
  value: view,
  label,
  query: { view },
});

const filtersWith = (...waiting: Filter[]): Filter[] => [
  viewFilter('running', 'Unfinished'),
  ...waiting,
  ...RENTAL_STATES.map((state) => ({
    value: state,
    label: RENTAL_STATE_LABELS[state],
    query: { state },
  })),
  viewFilter('archived', 'Archived'),
];

const FILTERS: Record<RentalSide, Filter[]> = {
  owner: filtersWith(
    viewFilter('goingOut', 'Going out'),
    viewFilter('dueBack', 'Due back'),
    viewFilter('overdue', 'Overdue'),
    viewFilter('dueToBill', 'Due to bill'),
    viewFilter('unsent', 'To invoice'),
    viewFilter('overBilled', 'Over-billed'),
  ),
  renter: filtersWith(viewFilter('overdue', 'Overdue'), viewFilter('unrated', 'To rate')),
};

const choose = ({ state, view }: Filter['query']): void => router.setParams({ state, view });

export function RentalList({ side, empty }: { side: RentalSide; empty: EmptyProps }): ReactElement {
  const params = useParams<'/rentals/incoming' | '/rentals/outgoing'>();
  const q = params.q || undefined;
  const filters = FILTERS[side];
  const filter = filters.find(({ value }) => value === (params.view ?? params.state));
  const sorting = useSorting(RENTAL_SORTS, params);
  const list = useRentals(side, { ...filter?.query, ...sorting.query, q });
  const unfiltered = useAllArchived(side, list) ?? empty;
  const noMatch: EmptyProps = {
    icon: 'calendar-outline',
    title: 'No rentals match',
    message: q
      ? 'Search looks in the customer, machine, contract number, order number and site.'
      : `There are none under “${filter?.label}”.`,
    action: {
      label: 'Clear filters',
      variant: 'outline',
      onPress: () => router.setParams({ q: undefined, state: undefined, view: undefined }),
    },
  };
  const search = (
    <YardSearch
      label="Search rentals"
      value={q ?? ''}
      onChange={(typed) => router.setParams({ q: typed || undefined })}
    />
  );
  return (
    <YardTable
      table={RENTAL_TABLES.all}
      list={list}
      sorting={sorting}
      header={
        <FilterBar search={search} isSet={!!filter}>
          <ChoiceFilter
            title="Show"
            allLabel="All but archived"
            options={filters}
            value={filter?.value}
            onChange={(chosen) =>
              choose(filters.find(({ value }) => value === chosen)?.query ?? {})
            }
          />
          <OrderFilter sorting={sorting} />
        </FilterBar>
      }
      empty={filter || q ? noMatch : unfiltered}
    />
  );
}
