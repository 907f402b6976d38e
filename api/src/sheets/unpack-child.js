// Turns an upload into text or a workbook's sheets, as JSON. See `runChild`.
const { isUtf8 } = require('node:buffer');
const { readFileSync } = require('node:fs');
const { answerParent } = require('../common/child-side');

const ZIP_SIGNATURE = 'PK\u0003\u0004';

/** @param {Buffer} file */
function toText(file) {
  // chardet takes UTF-8 that has only an accent or two for Latin-1.
  const encoding = isUtf8(file) && !file.includes(0) ? 'utf8' : require('chardet').detect(file);
  const text = require('iconv-lite').decode(file, encoding);
  if (text.includes('\0')) throw new Error('This is not text');
  return text;
}

answerParent(({ path, most }) => {
  const file = readFileSync(path);
  const isWorkbook = file.toString('latin1', 0, 4) === ZIP_SIGNATURE;
  return JSON.stringify(
    isWorkbook ? require('./xlsx/workbook').readWorkbook(file, most) : toText(file),
  );
});
