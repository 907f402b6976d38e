import { LIMITS } from '@rigyard/core';
import { decode } from 'iconv-lite';
import { parse, type ParseResult, type Parser } from 'papaparse';
import { findHeadings } from './headings';
import { HEADINGS_WITHIN_ROWS, isBlankRow, tooManyRows, unreadable, type Table } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK = 128 * 1024;
/** As many as a spreadsheet has, blank ones included. */
const MOST_LINES = 1_048_576;

// What spreadsheets save as, around the world.
const ENCODINGS = [
  ...['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'],
  ...['cp1250', 'cp1251', 'cp1252', 'cp1253', 'cp1254', 'cp1255', 'cp1256', 'cp1257'],
  ...['cp874', 'cp932', 'cp949', 'gb18030', 'big5hkscs', 'mac-roman'],
];

async function toText(file: Buffer): Promise<string> {
  // Its language models are large, and only an import needs them.
  const { chardet } = await import('jschardet');
  const { encoding } = chardet.detect(file, { includeEncodings: ENCODINGS, maxBytes: file.length });
  if (!encoding)
    throw unreadable('This is not a spreadsheet that can be read. Save it as .xlsx or CSV.');
  return decode(file, encoding.replace('-SIG', ''));
}

/** The delimiter is the one that gives the best headings, since titles and decimal commas mislead a count. */
function dialectOf(text: string): { delimiter: string; newline: '\n' | '\r' } {
  const start = text.slice(0, CHUNK);
  // Cells are trimmed, which takes care of the \r in \r\n.
  const newline =
    (start.match(/\r(?!\n)/g)?.length ?? 0) > (start.match(/\n/g)?.length ?? 0) ? '\r' : '\n';
  const known = DELIMITERS.map((delimiter) => {
    const { data } = parse<string[]>(start, { delimiter, newline, preview: HEADINGS_WITHIN_ROWS });
    return findHeadings(data)?.columns.size ?? 0;
  });
  return { delimiter: DELIMITERS[known.indexOf(Math.max(...known))] ?? ',', newline };
}

/** Parses a chunk at a time, letting other requests in between. */
export async function readCsv(file: Buffer): Promise<Table> {
  // Excel does not show its own "sep=;" line, so that line has no row number.
  const text = (await toText(file)).replace(/^sep=.\r?\n/, '');
  const dialect = dialectOf(text);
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
      ...dialect,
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
  return { name: '', rows, decimalMark: dialect.delimiter === ',' ? '.' : undefined };
}
