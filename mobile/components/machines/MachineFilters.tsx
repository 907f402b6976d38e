import {
  DUE_FILTER_LABELS,
  MACHINE_CATEGORY_LABELS,
  MACHINE_SORT_LABELS,
  MACHINE_STATUS_LABELS,
  type MachineFilter,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { ChoiceFilter, FilterRow, SortFilter } from '@/components/filters/Filter';
import { YardFilterChips } from '@/components/ui';
import { optionsOf } from './options';

const STATUSES = [{ value: undefined, label: 'All' }, ...optionsOf(MACHINE_STATUS_LABELS)];

interface Props {
  filter: MachineFilter;
  onChange: (change: MachineFilter) => void;
}

export function MachineFilters({ filter, onChange }: Props): ReactElement {
  return (
    <>
      <YardFilterChips<MachineFilter['status']>
        label="Status"
        options={STATUSES}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <FilterRow>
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
        <SortFilter
          labels={MACHINE_SORT_LABELS}
          value={filter.sort}
          onChange={(sort) => onChange({ sort })}
        />
      </FilterRow>
    </>
  );
}
