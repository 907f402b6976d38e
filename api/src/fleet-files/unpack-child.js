// Turns an upload into text, or into a workbook's sheets as JSON. See `runChild`.
const { readFileSync } = require('node:fs');
const { allowanceOf, answerParent } = require('../common/child-side');

// What spreadsheets save as, around the world.
const includeEncodings = [
  ...['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'],
  ...['cp1250', 'cp1251', 'cp1252', 'cp1253', 'cp1254', 'cp1255', 'cp1256', 'cp1257'],
  ...['cp874', 'cp932', 'cp949', 'gb18030', 'big5hkscs', 'mac-roman'],
];

/** @param {Buffer} file What is not text has no encoding, and throws. */
function toText(file) {
  const { chardet } = require('jschardet');
  const { encoding } = chardet.detect(file, { includeEncodings, maxBytes: file.length });
  return require('iconv-lite').decode(file, String(encoding).replace('-SIG', ''));
}

function toCell(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? value : String(value ?? '');
}

/**
 * The reader takes a failed formula (#REF!, #N/A) for an empty cell, which would make a price zero.
 * Marked as text, it is reported as it is in a CSV file.
 * @param {Buffer} file
 */
function withErrorsAsText(file) {
  const { unzipSync, zipSync } = require('fflate');
  // Each part is held several times over.
  const spend = allowanceOf(50 * 1024 * 1024);
  const parts = unzipSync(file, {
    filter: ({ name, originalSize }) => /\.(xml|rels)$/i.test(name) && spend(originalSize),
  });
  let isChanged = false;
  for (const [name, part] of Object.entries(parts)) {
    const bytes = Buffer.from(part.buffer, part.byteOffset, part.length);
    if (!bytes.includes('t="e"')) continue;
    const xml = bytes.toString('latin1');
    parts[name] = Buffer.from(xml.replace(/(<(?:\w+:)?c\s[^<>]*\bt=)"e"/g, '$1"str"'), 'latin1');
    isChanged = true;
  }
  return isChanged ? Buffer.from(zipSync(parts, { level: 1 })) : file;
}

/** @param {Buffer} file */
async function toSheets(file) {
  const sheets = await require('read-excel-file/node')(withErrorsAsText(file));
  const filled = (row) => row.slice(0, row.findLastIndex((cell) => cell !== null) + 1);
  return JSON.stringify(
    sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => filled(row).map(toCell)),
    })),
  );
}

answerParent(({ path }) => {
  const file = readFileSync(path);
  const isWorkbook = file.toString('latin1', 0, 4) === 'PK\u0003\u0004';
  return isWorkbook ? toSheets(file) : JSON.stringify(toText(file));
});
