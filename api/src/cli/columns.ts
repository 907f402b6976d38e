type Cell = string | number | null;

/** Lines up a table's columns. The first row is its headings. */
export function inColumns(rows: Cell[][]): string[] {
  const texts = rows.map((row) => row.map((cell) => String(cell ?? '')));
  const widths = texts.reduce<number[]>(
    (widest, row) => row.map((text, column) => Math.max(text.length, widest[column] ?? 0)),
    [],
  );
  return texts.map((row) =>
    row
      .map((text, column) => text.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}
