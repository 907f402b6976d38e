const { format, getFormatInfo, isValidFormat, round } = require('numfmt');

const DAY = 'yyyy-mm-dd';
const DAYS_FROM_1900_TO_1904 = 1462;

// A workbook names these by number alone. Those that follow the reader's region have no sign here.
const BUILT_IN = [
  ['0', [1]],
  ['0.00', [2]],
  ['#,##0', [3, 5, 6, 37, 38, 41, 42]],
  ['#,##0.00', [4, 7, 8, 39, 40, 43, 44]],
  ['0%', [9]],
  ['0.00%', [10]],
  ['# ?/?', [12]],
  ['# ??/??', [13]],
  [DAY, [14, 22, 27, 28, 29, 30, 31, 36, 50, 51, 54, 57, 58]],
  ['d-mmm-yy', [15]],
  ['d-mmm', [16]],
  ['mmm-yy', [17]],
  ['h:mm AM/PM', [18]],
  ['h:mm:ss AM/PM', [19]],
  ['h:mm', [20]],
  ['h:mm:ss', [21]],
  ['mm:ss', [45, 47]],
  ['[h]:mm:ss', [46]],
].flatMap(([pattern, ids]) => ids.map((id) => [String(id), pattern]));

// Without the tail of a binary fraction.
const inFull = (value) => String(Number(value.toPrecision(15)));

const unformatted = (value) => ({ shown: inFull(value), plain: inFull(value) });

/** Gives the function that makes a `Cell` of a number in this format. */
function cellMaker(pattern, countsFrom1904) {
  if (!pattern || !isValidFormat(pattern)) return unformatted;
  const { type, maxDecimals, scale } = getFormatInfo(pattern);
  const show = (value, as = pattern) => format(as, value, { throws: false });
  // A narrow column must not cut a long serial number to 1.23E+11.
  if (['general', 'text', 'scientific'].includes(type)) return unformatted;
  if (type === 'date' || type === 'datetime') {
    const start = countsFrom1904 ? DAYS_FROM_1900_TO_1904 : 0;
    return (value) => ({ shown: show(start + value), plain: show(start + value, DAY) });
  }
  // 10% and 230:30 are stored as 0.1 and 9.6, which is not what their writer meant.
  if (type === 'time' || scale !== 1) return (value) => show(value);
  return (value) => ({
    shown: show(value),
    plain: inFull(type === 'fraction' ? value : round(value, maxDecimals)),
  });
}

/** Gives the function that makes a `Cell` of a number and the number of its style. */
function readNumberFormats(parts, path, countsFrom1904) {
  const patterns = new Map(BUILT_IN);
  const makers = [];
  let isCellStyle = false;
  parts.read(
    path,
    {
      numFmt: ({ numFmtId, formatCode }) => patterns.set(numFmtId, formatCode),
      cellXfs: () => (isCellStyle = true),
      xf: ({ numFmtId }) =>
        isCellStyle && makers.push(cellMaker(patterns.get(numFmtId), countsFrom1904)),
    },
    { cellXfs: () => (isCellStyle = false) },
  );
  return (value, style = 0) => (makers[style] ?? unformatted)(value);
}

module.exports = { readNumberFormats };
