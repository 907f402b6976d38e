import {
  CURRENCIES,
  formatMoney,
  ListingQuery,
  MACHINE_CATEGORY_LABELS,
  type ListingSort,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { Filter, FilterRow, SortFilter } from '@/components/filters/Filter';
import { useRequestForm, YardForm, YardMoneyField, YardSubmit } from '@/components/form';
import { optionsOf } from '@/components/machines/options';
import { YardButton, YardFilterChips, YardSelect, YardSheet } from '@/components/ui';

const CATEGORIES = [{ value: undefined, label: 'All' }, ...optionsOf(MACHINE_CATEGORY_LABELS)];

const SORT_LABELS: Record<ListingSort, string> = { newest: 'Newest first', rating: 'Best rated' };

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: code,
  detail: name,
}));

interface Props {
  query: ListingQuery;
  /** What a rate is most likely to be typed in. */
  likelyCurrency: string;
  onChange: (query: ListingQuery) => void;
}

function RateLimitForm({ query, likelyCurrency, onChange }: Props): ReactElement {
  const [currency, setCurrency] = useState(query.currency ?? likelyCurrency);
  const apply = (maxDailyRate?: number): void =>
    onChange({
      ...query,
      maxDailyRate,
      currency: maxDailyRate === undefined ? undefined : currency,
    });
  const form = useRequestForm({
    model: ListingQuery,
    values: { maxDailyRate: query.maxDailyRate },
    onSubmit: ({ maxDailyRate }) => apply(maxDailyRate),
  });
  return (
    <YardForm form={form}>
      <YardSelect
        label="Currency"
        hint="Rates are not converted, so only listings in this currency show."
        options={CURRENCY_OPTIONS}
        value={currency}
        onChange={(chosen) => {
          // An amount in one currency's minor units means something else in another's.
          if (chosen !== currency) form.setValue('maxDailyRate', undefined);
          setCurrency(chosen);
        }}
      />
      <YardMoneyField
        key={currency}
        name="maxDailyRate"
        label="Maximum daily rate"
        currency={currency}
      />
      <YardSubmit label="Show machines" />
      {query.currency && <YardButton variant="outline" label="Any rate" onPress={() => apply()} />}
    </YardForm>
  );
}

export function MarketFilters(props: Props): ReactElement {
  const { query, onChange } = props;
  const { category, maxDailyRate, currency, sort } = query;
  const limit =
    currency && maxDailyRate !== undefined
      ? `Up to ${formatMoney(maxDailyRate, currency)}`
      : undefined;
  return (
    <>
      <YardFilterChips
        label="Category"
        options={CATEGORIES}
        value={category}
        onChange={(chosen) => onChange({ ...query, category: chosen })}
      />
      <FilterRow>
        <Filter title="Max daily rate" text={limit}>
          {(sheet) => (
            <YardSheet {...sheet}>
              <RateLimitForm
                {...props}
                onChange={(changed) => {
                  onChange(changed);
                  sheet.onClose();
                }}
              />
            </YardSheet>
          )}
        </Filter>
        <SortFilter
          labels={SORT_LABELS}
          value={sort}
          onChange={(chosen) => onChange({ ...query, sort: chosen })}
        />
      </FilterRow>
    </>
  );
}
