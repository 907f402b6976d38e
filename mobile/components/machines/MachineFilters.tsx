import {
  DUE_FILTER_LABELS,
  MACHINE_CATEGORY_LABELS,
  MACHINE_SORT_LABELS,
  MACHINE_STATUS_LABELS,
  type MachineFilter,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  YardChoiceSheet,
  YardFilterChips,
  YardIcon,
  YardPressable,
  YardText,
} from '@/components/ui';
import { optionsOf } from './options';

const STATUSES = [{ value: undefined, label: 'All' }, ...optionsOf(MACHINE_STATUS_LABELS)];

interface MenuProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  /** Names the choice that takes the filter off. */
  anyLabel?: string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function Menu<Value extends string>(props: MenuProps<Value>): ReactElement {
  const { title, labels, anyLabel, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const color = value ? 'ink' : 'muted';
  return (
    <>
      <YardPressable
        label={value ? `${title}: ${labels[value]}` : title}
        onPress={() => setIsOpen(true)}
        className="min-h-[44px] flex-row items-center gap-1"
      >
        <YardText variant="tag" color={color}>
          {value ? labels[value] : title}
        </YardText>
        <YardIcon name="chevron-down" size={14} color={color} />
      </YardPressable>
      <YardChoiceSheet<Value | ''>
        open={isOpen}
        title={title}
        options={[
          ...(anyLabel ? [{ value: '' as const, label: anyLabel }] : []),
          ...optionsOf(labels),
        ]}
        value={value ?? ''}
        onChoose={(chosen) => onChange(chosen || undefined)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface Props {
  filter: MachineFilter;
  onChange: (change: MachineFilter) => void;
}

export function MachineFilters({ filter, onChange }: Props): ReactElement {
  return (
    <View className="-mb-3 gap-1">
      <YardFilterChips<MachineFilter['status']>
        label="Status"
        options={STATUSES}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <View className="flex-row flex-wrap gap-x-5 px-1">
        <Menu
          title="Category"
          labels={MACHINE_CATEGORY_LABELS}
          anyLabel="Any category"
          value={filter.category}
          onChange={(category) => onChange({ category })}
        />
        <Menu
          title="Service due"
          labels={DUE_FILTER_LABELS}
          anyLabel="Due or not"
          value={filter.due}
          onChange={(due) => onChange({ due })}
        />
        <Menu
          title="Sort"
          labels={MACHINE_SORT_LABELS}
          value={filter.sort}
          onChange={(sort) => onChange({ sort })}
        />
      </View>
    </View>
  );
}
