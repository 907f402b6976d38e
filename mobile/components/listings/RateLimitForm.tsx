import { CURRENCIES, ListingQuery } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useRequestForm, YardForm, YardMoneyField, YardSubmit } from '@/components/form';
import { YardButton, YardQuery, YardSelect } from '@/components/ui';
import { useMarketCurrencies } from '@/hooks/listings';
import { useBusiness } from '@/hooks/use-session';
import { deviceCurrency } from '@/lib/device/locale';

export interface FilterFormProps {
  query: ListingQuery;
  onChange: (changes: ListingQuery) => void;
}

function Fields({
  query,
  onChange,
  offered,
}: FilterFormProps & { offered: string[] }): ReactElement {
  const own = useBusiness().business?.currency ?? deviceCurrency();
  // One's own currency, unless nothing is listed in it. Then the marketplace's commonest.
  const likely = offered.includes(own) ? own : (offered[0] ?? own);
  const [currency, setCurrency] = useState(query.currency ?? likely);
  const apply = (maxDailyRate?: number): void =>
    onChange({ maxDailyRate, currency: maxDailyRate === undefined ? undefined : currency });
  const form = useRequestForm({
    model: ListingQuery,
    values: { maxDailyRate: query.maxDailyRate },
    onSubmit: ({ maxDailyRate }) => apply(maxDailyRate),
  });
  const options = CURRENCIES.filter(({ code }) => code === currency || offered.includes(code)).map(
    ({ code, name }) => ({ value: code, label: code, detail: name }),
  );
  return (
    <YardForm form={form}>
      {options.length > 1 && (
        <YardSelect
          label="Currency"
          hint="Rates are not converted, so only listings in this currency show."
          options={options}
          value={currency}
          onChange={(chosen) => {
            // An amount in one currency's minor units means something else in another's.
            if (chosen !== currency) form.setValue('maxDailyRate', undefined);
            setCurrency(chosen);
          }}
        />
      )}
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

export function RateLimitForm(props: FilterFormProps): ReactElement {
  return (
    <YardQuery query={useMarketCurrencies()}>
      {({ currencies }) => <Fields {...props} offered={currencies} />}
    </YardQuery>
  );
}
