import {
  CURRENCIES,
  formatMoney,
  ListingQuery,
  MACHINE_CATEGORY_LABELS,
  type ListingSort,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRequestForm, YardForm, YardMoneyField, YardSubmit } from '@/components/form';
import { optionsOf } from '@/components/machines/options';
import {
  YardButton,
  YardChoiceSheet,
  YardFilterChips,
  YardSelect,
  YardSheet,
} from '@/components/ui';

const CATEGORIES = [{ value: undefined, label: 'All' }, ...optionsOf(MACHINE_CATEGORY_LABELS)];

const SORT_LABELS: Record<ListingSort, string> = { newest: 'Newest', rating: 'Best rated' };

const SORTS = optionsOf(SORT_LABELS);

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
  const { category, maxDailyRate, currency, sort = 'newest' } = query;
  const [sheet, setSheet] = useState<'rate' | 'sort'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <YardFilterChips
        label="Category"
        options={CATEGORIES}
        value={category}
        onChange={(chosen) => onChange({ ...query, category: chosen })}
      />
      <View className="flex-row flex-wrap gap-2">
        <YardButton
          small
          variant="outline"
          icon="pricetag-outline"
          label={
            currency && maxDailyRate !== undefined
              ? `Up to ${formatMoney(maxDailyRate, currency)}`
              : 'Max daily rate'
          }
          onPress={() => setSheet('rate')}
        />
        <YardButton
          small
          variant="outline"
          icon="swap-vertical"
          label={SORT_LABELS[sort]}
          onPress={() => setSheet('sort')}
        />
      </View>
      <YardSheet open={sheet === 'rate'} title="Daily rate" onClose={close}>
        <RateLimitForm
          {...props}
          onChange={(changed) => {
            onChange(changed);
            close();
          }}
        />
      </YardSheet>
      <YardChoiceSheet
        open={sheet === 'sort'}
        title="Sort by"
        options={SORTS}
        value={sort}
        onChoose={(chosen) => onChange({ ...query, sort: chosen })}
        onClose={close}
      />
    </>
  );
}
