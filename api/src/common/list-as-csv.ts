import type { StreamableFile } from '@nestjs/common';
import { moneyToText, type Money, type Page, type PageQuery } from '@rigyard/core';
import { csvFile, Figure, type CsvRow } from './csv';

// Small enough that other people's requests get their turn between batches.
const BATCH_ROWS = 500;

export type Columns<Item> = Record<string, (item: Item) => CsvRow[number]>;

export const figure = (amount: Money, currency: string): Figure =>
  new Figure(moneyToText(amount, currency));

/** The first page is loaded before anything is sent, so that a bad query gets a proper refusal. */
export async function listAsCsv<Item>(
  filename: string,
  columns: Columns<Item>,
  load: (paging: PageQuery) => Promise<Page<Item>>,
): Promise<StreamableFile> {
  const cells = Object.values(columns);
  let page = await load({ limit: BATCH_ROWS, cursor: undefined });
  async function* batches(): AsyncGenerator<CsvRow[]> {
    for (;;) {
      yield page.items.map((item) => cells.map((cell) => cell(item)));
      if (!page.nextCursor) return;
      page = await load({ limit: BATCH_ROWS, cursor: page.nextCursor });
    }
  }
  return csvFile(filename, Object.keys(columns), batches());
}
