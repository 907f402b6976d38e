import { LIMITS } from '@rigyard/core';
import { parse, type ParseResult, type Parser } from 'papaparse';
import { findHeadings } from './headings';
import { HEADINGS_WITHIN_ROWS, isBlankRow, tooManyRows, unreadable, type Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK = 128 * 1024;
/** As many as a spreadsheet has, blank ones included. */
const MOST_LINES = 1_048_576;

/** The one that gives the best headings, since titles and decimal commas mislead a count. */
function delimiterOf(text: string): string {
  const start = text.slice(0, CHUNK);
  const known = DELIMITERS.map((delimiter) => {
    const options = { delimiter, newline: '\n', preview: HEADINGS_WITHIN_ROWS } as const;
    return findHeadings(parse<string[]>(start, options).data)?.columns.size ?? 0;
  });
  return DELIMITERS[known.indexOf(Math.max(...known))] ?? ',';
}

/** Parses a chunk at a time, letting other requests in between. */
export async function readCsv(decoded: string): Promise<Table> {
  // Excel does not show its own "sep=;" line, so that line has no row number. Cells are trimmed,
  // which takes care of the \r in \r\n.
  const text = decoded.replace(/\r(?!\n)/g, '\n').replace(/^sep=.\r?\n/, '');
  const delimiter = delimiterOf(text);
  const rows: string[][] = [];
  let filledRows = 0;

  function refusalAfter({ data, errors }: ParseResult<string[]>): Error | undefined {
    // A chunk's last row is cut short, and is parsed again with the next chunk.
    const badQuote = errors.find(({ row = 0 }) => row < data.length);
    if (badQuote || data.length === 0) {
      const row = rows.length + (badQuote?.row ?? 0) + 1;
      return unreadable(`Row ${row} cannot be read: it has a stray " mark, or is too long.`);
    }
    for (const row of data) {
      const isBlank = isBlankRow(row);
      rows.push(isBlank ? [] : row);
      if (!isBlank) filledRows += 1;
    }
    const tooMany =
      filledRows > LIMITS.importRows + HEADINGS_WITHIN_ROWS || rows.length > MOST_LINES;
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
        if (!refusal && chunksLeft > 0) setImmediate(() => parser.resume());
      },
      complete: () => resolve(),
    };
    parse<string[]>(text, options);
  });
  return { name: '', rows, decimalMark: delimiter === ',' ? '.' : undefined };
}
