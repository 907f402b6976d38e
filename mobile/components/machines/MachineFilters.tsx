import {
  DUE_FILTER_LABELS,
  MACHINE_CATEGORY_LABELS,
  MACHINE_STATUS_LABELS,
  type MachineFilter,
  type MachineSort,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { FreeDatesFilter } from '@/components/availability/FreeDatesFilter';
import { ChoiceFilter } from '@/components/filters/Filter';
import { FilterBar } from '@/components/filters/FilterBar';
import { OrderFilter } from '@/components/filters/OrderFilter';
import { optionsOf, YardSearch } from '@/components/ui';
import type { Sorting } from '@/hooks/use-sorting';

interface Props {
  filter: MachineFilter;
  sorting: Sorting<MachineSort>;
  onChange: (change: MachineFilter) => void;
}

export function MachineFilters({
  filter: { q = '', ...filter },
  sorting,
  onChange,
}: Props): ReactElement {
  const search = (
    <YardSearch
      label="Search machines"
      value={q}
      onChange={(typed) => onChange({ q: typed || undefined })}
      pauseMs={120}
    />
  );
  return (
    <FilterBar search={search} isSet={Object.values(filter).some(Boolean)}>
      <FreeDatesFilter
        value={
          filter.freeFrom && filter.freeTo
            ? { startDate: filter.freeFrom, endDate: filter.freeTo }
            : undefined
        }
        onChange={(dates) => onChange({ freeFrom: dates?.startDate, freeTo: dates?.endDate })}
      />
      <ChoiceFilter
        title="Status"
        options={optionsOf(MACHINE_STATUS_LABELS)}
        allLabel="All but archived"
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <ChoiceFilter
        title="Category"
        options={optionsOf(MACHINE_CATEGORY_LABELS)}
        allLabel="Any category"
        value={filter.category}
        onChange={(category) => onChange({ category })}
      />
      <ChoiceFilter
        title="Service due"
        options={optionsOf(DUE_FILTER_LABELS)}
        allLabel="Due or not"
        value={filter.due}
        onChange={(due) => onChange({ due })}
      />
      <OrderFilter sorting={sorting} />
    </FilterBar>
  );
}
