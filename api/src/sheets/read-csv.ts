import { LIMITS } from '@rigyard/core';
import { parse, type ParseResult, type Parser } from 'papaparse';
import {
  HEADINGS_WITHIN_ROWS,
  isFilled,
  MOST,
  tooManyRows,
  tooMuchToRead,
  unreadable,
  type Line,
  type Table,
} from './table';

type HeadingCounter = (cells: string[]) => number;

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK = 128 * 1024;
/** Long enough for another request to make all its trips to the database. */
const PAUSE_MS = 10;
/** As many as a spreadsheet has, blank ones included. */
const MOST_ROWS = 1_048_576;

/** The one that gives the best headings, since titles and decimal commas mislead a count. */
function delimiterOf(text: string, countHeadings: HeadingCounter): string {
  const start = text.slice(0, CHUNK);
  const known = DELIMITERS.map((delimiter) => {
    const options = { delimiter, newline: '\n', preview: HEADINGS_WITHIN_ROWS } as const;
    return Math.max(...parse<string[]>(start, options).data.map(countHeadings));
  });
  return DELIMITERS[known.indexOf(Math.max(...known))] ?? ',';
}

/** Parses a chunk at a time, letting other requests in between. */
export async function readCsv(decoded: string, countHeadings: HeadingCounter): Promise<Table> {
  // Excel does not show its own "sep=;" line, so that line has no row number. Cells are trimmed,
  // which takes care of the \r in \r\n.
  const text = decoded.replace(/\r(?!\n)/g, '\n').replace(/^sep=.\r?\n/, '');
  const delimiter = delimiterOf(text, countHeadings);
  const lines: Line[] = [];
  let [rowCount, cellCount] = [0, 0];

  function refusalAfter({ data, errors }: ParseResult<string[]>): Error | undefined {
    // A chunk's last row is cut short, and is parsed again with the next chunk.
    const badQuote = errors.find(({ row = 0 }) => row < data.length);
    if (badQuote || data.length === 0) {
      const row = rowCount + (badQuote?.row ?? 0) + 1;
      return unreadable(`Row ${row} cannot be read: it has a stray " mark, or is too long.`);
    }
    for (const all of data) {
      rowCount += 1;
      const width = all.findLastIndex(isFilled) + 1;
      // The headings keep their empty cells, which tell how wide a row may be.
      const cells = rowCount > HEADINGS_WITHIN_ROWS ? all.slice(0, width) : all;
      if (width > 0) lines.push({ row: rowCount, cells });
      cellCount += cells.length;
    }
    if (cellCount > MOST.cells) return tooMuchToRead();
    const tooMany = lines.length > LIMITS.importRows + HEADINGS_WITHIN_ROWS || rowCount > MOST_ROWS;
    return tooMany ? tooManyRows() : undefined;
  }

  await new Promise<void>((resolve, reject) => {
    let chunksLeft = Math.ceil(text.length / CHUNK);
    const options = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK,
      chunk(result: ParseResult<string[]>, parser: Parser): void {
        chunksLeft -= 1;
        const refusal = refusalAfter(result);
        if (refusal) reject(refusal);
        if (refusal || chunksLeft > 0) parser.pause();
        if (!refusal && chunksLeft > 0) setTimeout(() => parser.resume(), PAUSE_MS);
      },
      complete: () => resolve(),
    };
    parse<string[]>(text, options);
  });
  return { name: '', lines, decimalMark: delimiter === ',' ? '.' : undefined };
}
