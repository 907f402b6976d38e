import type { Day, Page, PageQuery } from '@rigyard/core';
import { pageOf, windowOf } from '../../common/paging';
import { checkPeriod, type Period } from '../../common/period';
import type { BookWindow } from './book-window.sql';

/** A page of movements, each of which gives any number of items. */
export async function bookPage<Row extends { date: Day; seq: number }, Item>(
  query: Period & PageQuery,
  load: (window: BookWindow) => Promise<Row[]>,
  toItems: (row: Row) => Item[],
): Promise<Page<Item>> {
  checkPeriod(query);
  const window = windowOf(query, 'day', 'whole');
  const keyOf = ({ date, seq }: Row): [string, number] => [date, seq];
  const { items, nextCursor } = pageOf(await load(window), window, keyOf, toItems);
  return { items: items.flat(), nextCursor };
}
