// Reads a workbook from standard input and writes its sheets as JSON. It runs as a process of its
// own, so that a small file which unpacks to gigabytes ends this process and not the server.
const { buffer } = require('node:stream/consumers');
const readXlsxFile = require('read-excel-file/node');

const [mostBytes, unreadableCode] = process.argv.slice(2).map(Number);

// Unpacked bytes lie outside the heap, where the heap's own limit does not see them.
setInterval(() => process.memoryUsage.rss() > mostBytes && process.exit(1), 5).unref();

function toCell(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? value : String(value ?? '');
}

buffer(process.stdin)
  .then((file) => readXlsxFile(file))
  .then((sheets) => {
    const filled = (row) => row.slice(0, row.findLastIndex((cell) => cell !== null) + 1);
    const tables = sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => filled(row).map(toCell)),
    }));
    process.stdout.write(JSON.stringify(tables));
  })
  .catch(() => process.exit(unreadableCode));
