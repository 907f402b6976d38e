import { Readable } from 'node:stream';
import { StreamableFile } from '@nestjs/common';
import { unparse } from 'papaparse';

/** A figure already written out, such as "-30.00", which must stay a number in a spreadsheet. */
export class Figure {
  constructor(private readonly text: string) {}

  toString(): string {
    return this.text;
  }
}

export type CsvRow = (string | number | Figure | null)[];

// A spreadsheet would run such a cell as a formula. Leading quotes count, so that import can undo it.
const FORMULA = /^'*[=+\-@\t\r]/;

export const undoFormulaGuard = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

// Papa Parse's own guard would also turn a negative Figure into text.
const isFormula = (cell: unknown): boolean => typeof cell === 'string' && FORMULA.test(cell);

const guarded = (row: CsvRow): CsvRow => row.map((cell) => (isFormula(cell) ? `'${cell}` : cell));

const toLines = (rows: CsvRow[]): string =>
  `${unparse(rows.map(guarded), { quotes: isFormula })}\r\n`;

/** Streams a download one batch at a time, so that its size costs no memory. */
export function csvFile(
  filename: string,
  header: string[],
  batches: AsyncIterable<CsvRow[]> | Iterable<CsvRow[]>,
): StreamableFile {
  async function* text(): AsyncGenerator<string> {
    // Without the byte order mark, Excel reads UTF-8 as the local code page.
    yield `\uFEFF${toLines([header])}`;
    for await (const rows of batches) if (rows.length > 0) yield toLines(rows);
  }
  const stream = Readable.from(text(), { objectMode: false });
  return (
    new StreamableFile(stream, {
      type: 'text/csv; charset=utf-8',
      disposition: `attachment; filename="${filename}"`,
    })
      // Breaking the connection keeps half an export from passing for a whole one.
      .setErrorHandler((_error, response) => (response as unknown as Readable).destroy())
  );
}
