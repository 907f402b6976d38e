import { LIMITS, type Page } from '@rigyard/core';
import { api } from './client';

export async function everyRow<Row>(
  fetchPage: (cursor?: string) => Promise<Page<Row>>,
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    rows.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}

/** Every page of a list that must be checked whole. */
export const getWholeList = <Row>(path: string): Promise<Row[]> =>
  everyRow((cursor) => api.get(path, { limit: LIMITS.pageRows, cursor }));
