import { currencyDecimals, divideRounded } from '@rigyard/core';
import type { QueueItem } from './items';

const AMOUNTS = ['dailyRate', 'deposit', 'cost'];

/**
 * The same edit after the business has changed its currency. As on the server, an amount keeps
 * its face value: 150.00 becomes 150, not 15,000.
 */
export function inCurrency(item: QueueItem, currency = item.currency): QueueItem {
  if (currency === item.currency || !('fields' in item)) return item;
  const unit = (code: string): bigint => 10n ** BigInt(currencyDecimals(code));
  const restated = (values: object): object =>
    Object.fromEntries(
      Object.entries(values).map(([field, value]) => [
        field,
        AMOUNTS.includes(field)
          ? Number(divideRounded(BigInt(value) * unit(currency), unit(item.currency)))
          : value,
      ]),
    );
  return {
    ...item,
    currency,
    fields: restated(item.fields),
    ...('base' in item && { base: restated(item.base) }),
  } as QueueItem;
}
