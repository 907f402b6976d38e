import { CURRENCIES, QUANTITY_DECIMALS } from '@rigyard/core';
import TIME_ZONES from '@vvo/tzdb/time-zones-names.json';
import type { ReactElement } from 'react';
import { YardDecimalField, YardSelectField, YardTextField } from '@/components/form';
import { deviceTimeZone } from '@/lib/device/locale';

const COMMON = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'INR', 'JPY', 'MXN', 'BRL', 'ZAR'];

const rank = (code: string): number =>
  COMMON.includes(code) ? COMMON.indexOf(code) : COMMON.length;

const CURRENCY_OPTIONS = [...CURRENCIES]
  .sort((a, b) => rank(a.code) - rank(b.code))
  .map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

export function NameField(): ReactElement {
  return <YardTextField name="name" kind="name" label="Business name" />;
}

export function CurrencyField({ hint }: { hint: string }): ReactElement {
  return (
    <YardSelectField name="currency" label="Currency" hint={hint} options={CURRENCY_OPTIONS} />
  );
}

export function TaxRateField({ hint }: { hint: string }): ReactElement {
  return (
    <YardDecimalField
      name="taxRatePct"
      label="Tax rate"
      unit="%"
      hint={hint}
      decimals={QUANTITY_DECIMALS}
    />
  );
}

export function TimeZoneField({ current }: { current: string }): ReactElement {
  const zones = [...new Set([current, deviceTimeZone(), 'UTC', ...TIME_ZONES])];
  return (
    <YardSelectField
      name="timeZone"
      label="Time zone"
      hint="It decides when a day and a month end."
      options={zones.map((zone) => ({ value: zone, label: zone.replace(/_/g, ' ') }))}
    />
  );
}
