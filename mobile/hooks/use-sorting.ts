import { DIRECTIONS, listOrderOf, sortNames, type ListOrder, type Sorts } from '@rigyard/core';
import { router } from '@/lib/navigation';

export interface Sorting<Sort extends string> extends ListOrder<Sort> {
  sorts: Sorts<Sort>;
  /** For the list's request. It is empty in the usual order. */
  query: Partial<ListOrder<Sort>>;
  change: (order: ListOrder<Sort>) => void;
}

/** A list's order, kept in the address as `sort` and `direction`. */
export function useSorting<Sort extends string>(
  sorts: Sorts<Sort>,
  params: { sort?: string; direction?: string },
): Sorting<Sort> {
  const names = sortNames(sorts);
  const order = listOrderOf(sorts, {
    sort: names.find((known) => known === params.sort),
    direction: DIRECTIONS.find((known) => known === params.direction),
  });
  const shortened = ({ sort, direction }: ListOrder<Sort>): Partial<ListOrder<Sort>> => ({
    sort: sort === names[0] ? undefined : sort,
    direction: direction === sorts[sort].direction ? undefined : direction,
  });
  return {
    ...order,
    sorts,
    query: shortened(order),
    change: (next) => router.setParams(shortened(next)),
  };
}
