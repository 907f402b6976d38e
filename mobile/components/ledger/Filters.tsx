import {
  describePeriod,
  PAYMENT_METHOD_LABELS,
  type Customer,
  type PaymentMethod,
  type PeriodQuery,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceFilter, Filter } from '@/components/filters/Filter';
import {
  YardButton,
  YardDateInput,
  YardError,
  YardGrid,
  YardMoreButton,
  YardRow,
  YardSearch,
  YardSheet,
  YardText,
} from '@/components/ui';
import { useCustomers } from '@/hooks/customers';
import type { MoneyFilters } from '@/hooks/use-money-filters';
import { useToday } from '@/hooks/use-session';
import { presetsOn, type Preset } from '@/lib/periods';

interface PeriodProps {
  value: PeriodQuery;
  onChange: (period: PeriodQuery) => void;
  /** Leaves out "All dates". */
  bounded?: boolean;
}

export function PeriodFilter({ value, onChange, bounded }: PeriodProps): ReactElement {
  const presets: Preset[] = [
    ...presetsOn(useToday()),
    ...(bounded ? [] : [{ label: 'All dates' }]),
  ];
  const { from, to } = value;
  return (
    <Filter title="Dates" text={(from ?? to) && describePeriod(value)}>
      {(sheet) => (
        <YardSheet {...sheet}>
          <YardGrid minWidth={130}>
            {presets.map((preset) => (
              <YardButton
                small
                key={preset.label}
                variant="outline"
                label={preset.label}
                icon={preset.from === from && preset.to === to ? 'checkmark' : undefined}
                onPress={() => {
                  sheet.onClose();
                  onChange({ from: preset.from, to: preset.to });
                }}
              />
            ))}
          </YardGrid>
          <YardDateInput
            label="From"
            value={from}
            onChange={(day) => onChange({ from: day, to: to && to < day ? undefined : to })}
          />
          <YardDateInput
            label="To"
            value={to}
            onChange={(day) => onChange({ from: from && from > day ? undefined : from, to: day })}
          />
          <YardButton label="Done" onPress={sheet.onClose} />
        </YardSheet>
      )}
    </Filter>
  );
}

interface MethodProps {
  methods: readonly PaymentMethod[];
  filters: MoneyFilters;
}

export function MethodFilter({ methods, filters }: MethodProps): ReactElement {
  return (
    <ChoiceFilter
      title="Method"
      allLabel="All methods"
      options={methods.map((value) => ({ value, label: PAYMENT_METHOD_LABELS[value] }))}
      value={filters.method}
      onChange={(method) => filters.change({ method })}
    />
  );
}

interface CustomersProps {
  businessId: string;
  onChoose: (customer: Customer | null) => void;
}

function Customers({ businessId, onChoose }: CustomersProps): ReactElement {
  const [q, setQ] = useState('');
  const list = useCustomers(businessId, q);
  return (
    <>
      <YardSearch label="Search by name" value={q} onChange={setQ} />
      <View className="gap-1">
        <YardRow plain title="All customers" onPress={() => onChoose(null)} />
        {list.items.map((customer) => (
          <YardRow
            plain
            key={customer.key}
            title={customer.name}
            onPress={() => onChoose(customer)}
          />
        ))}
      </View>
      <YardError error={list.failure} />
      {list.first?.items.length === 0 && (
        <YardText color="muted">
          {q
            ? 'Nobody has that name.'
            : 'A customer appears here once you have sent them an invoice.'}
        </YardText>
      )}
      <YardMoreButton list={list} />
    </>
  );
}

interface CustomerProps {
  businessId: string;
  filters: MoneyFilters;
}

export function CustomerFilter({ businessId, filters }: CustomerProps): ReactElement {
  return (
    <Filter title="Customer" text={filters.customer && (filters.customerName ?? 'One customer')}>
      {(sheet) => (
        <YardSheet {...sheet}>
          <Customers
            businessId={businessId}
            onChoose={(customer) => {
              sheet.onClose();
              filters.change({ customer: customer?.key, customerName: customer?.name });
            }}
          />
        </YardSheet>
      )}
    </Filter>
  );
}
