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

type Batches = AsyncIterable<CsvRow[]> | Iterable<CsvRow[]>;

async function* textOf(header: string[], batches: Batches): AsyncGenerator<string, null> {
  // Without the byte order mark, Excel reads UTF-8 as the local code page.
  yield `\uFEFF${toLines([header])}`;
  for await (const rows of batches) if (rows.length > 0) yield toLines(rows);
  return null;
}

export class CsvFile extends StreamableFile {
  /** Each batch is loaded through this, which `TurnsInterceptor` replaces with a wait in line. */
  inTurn = <Batch>(load: () => Promise<Batch>): Promise<Batch> => load();

  constructor(filename: string, text: AsyncGenerator<string, null>) {
    const stream = new Readable({
      read: (): void =>
        void this.inTurn(() => text.next()).then(
          ({ value }) => stream.push(value),
          (error: Error) => stream.destroy(error),
        ),
    });
    super(stream, {
      type: 'text/csv; charset=utf-8',
      disposition: `attachment; filename="${filename}"`,
    });
    // Breaking the connection keeps half an export from passing for a whole one.
    this.setErrorHandler((_error, response) => (response as unknown as Readable).destroy());
  }
}

/** Streams a download one batch at a time, so that its size costs no memory. */
export const csvFile = (filename: string, header: string[], batches: Batches): StreamableFile =>
  new CsvFile(filename, textOf(header, batches));
