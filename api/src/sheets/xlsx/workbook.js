const { allowanceOf } = require('../../common/child-side');
const { readNumberFormats } = require('./number-formats');
const { isOn, Parts, stringReader, withoutPrefix } = require('./parts');
const { readWorksheet } = require('./worksheet');

const WORKBOOK = 'xl/workbook.xml';

function readSharedStrings(parts, path) {
  const [strings, { open, close, take }] = [[], stringReader()];
  parts.read(path, open, { ...close, si: () => strings.push(take()) });
  return strings;
}

/** Gives a `Table` for each sheet of an xlsx file. */
function readWorkbook(file, most) {
  const parts = new Parts(file, most.unzippedBytes);
  const [sheets, spendSheets] = [[], allowanceOf(most.sheets)];
  let countsFrom1904 = false;
  parts.read(WORKBOOK, {
    workbookPr: ({ date1904 }) => (countsFrom1904 ||= isOn(date1904)),
    sheet: (attributes) => spendSheets(1) && sheets.push(attributes),
  });
  if (sheets.length === 0) throw new Error('This is not a workbook');

  const related = parts.relatedTo(WORKBOOK);
  const pathOf = (key, value) => related.find((part) => part[key] === value)?.path;
  const workbook = {
    parts,
    strings: readSharedStrings(parts, pathOf('kind', 'sharedStrings')),
    numberCell: readNumberFormats(parts, pathOf('kind', 'styles'), countsFrom1904),
    mostColumns: most.columns,
    spendCells: allowanceOf(most.cells),
    spendCharacters: allowanceOf(most.characters),
  };
  return sheets.map(({ name, state = 'visible', ...rest }) => {
    if (state !== 'visible') return { name, lines: [], isHidden: true };
    const [, id] = Object.entries(rest).find(([key]) => withoutPrefix(key) === 'id');
    return { name, ...readWorksheet(workbook, pathOf('id', id)) };
  });
}

module.exports = { readWorkbook };
