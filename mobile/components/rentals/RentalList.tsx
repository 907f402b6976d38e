import {
  RENTAL_STATE_LABELS,
  RENTAL_STATES,
  type RentalQuery,
  type RentalSide,
  type RentalView,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { YardFilterChips, YardList, type EmptyProps } from '@/components/ui';
import { useRentals } from '@/hooks/rentals';
import { router, useParams } from '@/lib/navigation';
import { RentalCard } from './RentalCard';

interface Filter {
  value: string;
  label: string;
  query: Pick<RentalQuery, 'state' | 'view'>;
}

const ALL: Filter = { value: 'all', label: 'All', query: {} };

const viewFilter = (view: RentalView, label: string): Filter => ({
  value: view,
  label,
  query: { view },
});

const filtersWith = (waiting: Filter): Filter[] => [
  ALL,
  viewFilter('running', 'Unfinished'),
  waiting,
  ...RENTAL_STATES.map((state) => ({
    value: state,
    label: RENTAL_STATE_LABELS[state],
    query: { state },
  })),
  viewFilter('archived', 'Archived'),
];

const FILTERS: Record<RentalSide, Filter[]> = {
  owner: filtersWith(viewFilter('unsent', 'To invoice')),
  renter: filtersWith(viewFilter('unrated', 'To rate')),
};

const choose = ({ state, view }: Filter['query']): void => router.setParams({ state, view });

export function RentalList({ side, empty }: { side: RentalSide; empty: EmptyProps }): ReactElement {
  const params = useParams<'/rentals/incoming' | '/rentals/outgoing'>();
  const filters = FILTERS[side];
  const filter = filters.find(({ value }) => value === (params.view ?? params.state)) ?? ALL;
  const list = useRentals(side, filter.query);
  const noMatch: EmptyProps = {
    icon: 'calendar-outline',
    title: 'No rentals match',
    message: `There are none under “${filter.label}”.`,
    action: { label: 'Clear filters', variant: 'outline', onPress: () => choose({}) },
  };
  return (
    <YardList
      list={list}
      minColumnWidth={380}
      header={
        <YardFilterChips
          label="Show"
          options={filters}
          value={filter.value}
          onChange={(chosen) => choose(filters.find(({ value }) => value === chosen)?.query ?? {})}
        />
      }
      renderItem={(rental) => <RentalCard rental={rental} />}
      empty={filter === ALL ? empty : noMatch}
    />
  );
}
