import { PAYMENT_METHODS, type PaymentMethod, type PeriodQuery } from '@rigyard/core';
import { router, useParams } from '@/lib/navigation';
import { periodIn } from '@/lib/periods';

export const MONEY_FILTERS = [
  'q',
  'state',
  'kind',
  'method',
  'customer',
  'customerName',
  'from',
  'to',
] as const;

type Params = Partial<Record<(typeof MONEY_FILTERS)[number], string>>;

export const NO_FILTERS: Params = Object.fromEntries(
  MONEY_FILTERS.map((name) => [name, undefined]),
);

export interface MoneyFilters extends Record<
  'q' | 'state' | 'kind' | 'customer' | 'customerName',
  string | undefined
> {
  method: PaymentMethod | undefined;
  period: PeriodQuery;
  change: (changes: Params) => void;
  clear: () => void;
}

/** The filters live in the address, so that a tile or a link can set them. */
export function useMoneyFilters(): MoneyFilters {
  const params = useParams<'/invoices' | '/payments' | '/statement'>();
  const textOf = (name: keyof Params): string | undefined => params[name] || undefined;
  return {
    q: textOf('q'),
    state: textOf('state'),
    kind: textOf('kind'),
    customer: textOf('customer'),
    customerName: textOf('customerName'),
    method: PAYMENT_METHODS.find((method) => method === params.method),
    period: periodIn({ from: params.from, to: params.to }),
    change: (changes) => router.setParams(changes),
    clear: () => router.setParams(NO_FILTERS),
  };
}
