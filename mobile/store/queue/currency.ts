import { restateAmounts } from '@rigyard/core';
import type { QueueItem } from './items';

/** The same edit as it shows after the business has changed its currency. */
export function inCurrency(item: QueueItem, currency = item.currency): QueueItem {
  if (currency === item.currency) return item;
  const restated = (values: object): object => restateAmounts(values, item.currency, currency);
  return {
    ...item,
    currency,
    ...('fields' in item && { fields: restated(item.fields) }),
    ...('base' in item && { base: restated(item.base) }),
    ...('seen' in item && { seen: restated(item.seen) }),
  } as QueueItem;
}
