import { type Customer, type PeriodQuery } from '@rigyard/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  YardButton,
  YardChoiceSheet,
  YardDateInput,
  YardGrid,
  YardIcon,
  YardPressable,
  YardSheet,
  YardText,
  type Option,
  type SheetProps,
} from '@/components/ui';
import { LAYOUT } from '@/constants/theme';
import { useCustomers } from '@/hooks/ledger';
import type { MoneyFilters } from '@/hooks/use-money-filters';
import { useToday } from '@/hooks/use-session';
import { describePeriod, presetsOn, type Preset } from '@/lib/periods';
import { NameChoices } from './NameChoices';

export function FilterRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={{ marginHorizontal: -LAYOUT.margin }}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8, paddingHorizontal: LAYOUT.margin }}
      >
        {children}
      </ScrollView>
    </View>
  );
}

interface FilterProps {
  title: string;
  /** What is chosen. Without it the filter is off, and shows its title. */
  text: string | undefined;
  children: (sheet: SheetProps) => ReactNode;
}

function Filter({ title, text, children }: FilterProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <YardPressable
        label={`${title}: ${text ?? 'all'}`}
        onPress={() => setIsOpen(true)}
        className={`min-h-[44px] max-w-[260px] flex-row items-center gap-1.5 rounded-full border pl-4 pr-3 ${text ? 'border-ink bg-raised' : 'border-line bg-card'}`}
      >
        <YardText variant="tag" color={text ? 'ink' : 'muted'} numberOfLines={1} className="shrink">
          {text ?? title}
        </YardText>
        <YardIcon name="chevron-down" size={14} color="muted" />
      </YardPressable>
      {children({ open: isOpen, title, onClose: () => setIsOpen(false) })}
    </>
  );
}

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

interface ChoiceProps {
  title: string;
  /** The choice that turns the filter off. */
  allLabel: string;
  options: readonly Option[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function ChoiceFilter({
  title,
  allLabel,
  options,
  value,
  onChange,
}: ChoiceProps): ReactElement {
  const chosen = options.find((option) => option.value === value);
  return (
    <Filter title={title} text={chosen?.label}>
      {(sheet) => (
        <YardChoiceSheet
          {...sheet}
          options={[{ value: null, label: allLabel }, ...options]}
          value={chosen?.value ?? null}
          onChoose={(next) => onChange(next ?? undefined)}
        />
      )}
    </Filter>
  );
}

interface CustomersProps {
  businessId: string;
  onChoose: (customer: Customer | null) => void;
}

function Customers({ businessId, onChoose }: CustomersProps): ReactElement {
  const [q, setQ] = useState('');
  return (
    <NameChoices
      list={useCustomers(businessId, q)}
      search={q}
      onSearch={setQ}
      keyOf={({ key }) => key}
      nobody="All customers"
      whenEmpty="A customer appears here once you have sent them an invoice."
      onChoose={onChoose}
    />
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
