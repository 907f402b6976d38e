const { isOn, stringReader } = require('./parts');

/** "B3" is row 3, place 1. */
function positionOf(reference) {
  const [, letters, row] = /^([A-Z]+)(\d+)$/.exec(reference);
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { row: Number(row), place: column - 1 };
}

const shownBy = (cell) => cell.shown ?? cell;

const isHidden = (flag, size) => isOn(flag) || Number(size) === 0;

function cellOf({ strings, numberCell }, { t: type = 'n', s: style }, stored) {
  if (stored === '') return '';
  if (type === 'n') return numberCell(Number(stored), style);
  if (type === 's') return strings[Number(stored)];
  if (type === 'b') return isOn(stored) ? 'TRUE' : 'FALSE';
  // What is left is text, which a failed formula's #N/A is too.
  return type === 'd' ? stored.slice(0, 10) : stored;
}

function put({ spendCells, spendCharacters }, { cells }, place, cell) {
  // One shared string can stand in every cell.
  spendCharacters(shownBy(cell).length);
  spendCells(Math.max(1, place + 1 - cells.length));
  while (cells.length < place) cells.push('');
  cells[place] = cell;
}

/** Everything that the sheet stores, hidden or not. */
function readStored(workbook, path) {
  const sheet = { lines: [], merges: [], uncalculated: [], hiddenRows: [], hiddenSpans: [] };
  const inline = stringReader();
  let [line, isRowHidden] = [{ row: 0, cells: [] }, false];
  let place, attributes, stored, isFormula;
  const open = {
    ...inline.open,
    col: ({ min, max, hidden, width }) =>
      isHidden(hidden, width) && sheet.hiddenSpans.push([min - 1, Number(max)]),
    mergeCell: ({ ref }) => sheet.merges.push(ref),
    row({ r = line.row + 1, hidden, ht }) {
      [line, isRowHidden, place] = [{ row: Number(r), cells: [] }, isHidden(hidden, ht), -1];
    },
    c(given) {
      place = given.r ? positionOf(given.r).place : place + 1;
      [attributes, stored, isFormula] = [given, '', false];
    },
    f: () => (isFormula = true),
  };
  const close = {
    ...inline.close,
    v: (text) => (stored = text),
    c() {
      const cell = inline.take() || cellOf(workbook, attributes, stored);
      const lacksResult = isFormula && !cell && attributes.t !== 'str';
      if (place >= workbook.mostColumns || !(lacksResult || shownBy(cell).trim())) return;
      if (lacksResult) sheet.uncalculated.push({ row: line.row, place });
      put(workbook, line, place, cell);
    },
    row() {
      if (line.cells.length === 0) return;
      sheet.lines.push(line);
      if (isRowHidden) sheet.hiddenRows.push(line.row);
    },
  };
  workbook.parts.read(path, open, close);
  return sheet;
}

/** A cell merged down belongs to each of its rows. One merged across, like a title, is still one value. */
function fillMerged(workbook, { lines, merges }) {
  const indexByRow = new Map(lines.map(({ row }, index) => [row, index]));
  for (const range of merges) {
    const [{ row, place }, last = { row }] = range.split(':').map(positionOf);
    const top = indexByRow.get(row);
    const cell = lines[top]?.cells[place];
    for (let index = top + 1; cell && lines[index]?.row <= last.row; index += 1) {
      put(workbook, lines[index], place, cell);
    }
  }
}

/** Empties the hidden columns, and gives those that held something. */
function emptyHiddenColumns({ mostColumns }, { lines, hiddenSpans }) {
  const hidden = Array(mostColumns).fill(false);
  for (const [from, to] of hiddenSpans) hidden.fill(true, from, to);
  const emptied = new Set();
  for (const { cells } of lines) {
    cells.forEach((cell, place) => {
      if (!cell || !hidden[place]) return;
      cells[place] = '';
      emptied.add(place);
    });
  }
  return [...emptied].sort((a, b) => a - b);
}

/** Gives a `Table` without its name. */
function readWorksheet(workbook, path) {
  const sheet = readStored(workbook, path);
  // First, since a merged cell still shows when its top row is hidden.
  fillMerged(workbook, sheet);
  const hiddenColumns = emptyHiddenColumns(workbook, sheet);
  const { hiddenRows, uncalculated } = sheet;
  const hidden = new Set(hiddenRows);
  const lines = sheet.lines.filter(({ row }) => !hidden.has(row));
  return { lines, hiddenRows, hiddenColumns, uncalculated };
}

module.exports = { readWorksheet };
