// A worker thread, since telling a large file's encoding takes long enough to stall other requests.
const { decode } = require('iconv-lite');
const { chardet } = require('jschardet');

// What spreadsheets save as, around the world.
const includeEncodings = [
  ...['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'],
  ...['cp1250', 'cp1251', 'cp1252', 'cp1253', 'cp1254', 'cp1255', 'cp1256', 'cp1257'],
  ...['cp874', 'cp932', 'cp949', 'gb18030', 'big5hkscs', 'mac-roman'],
];

/** @param {Uint8Array} file @returns {string | null} null if it is not text */
module.exports = (file) => {
  const { encoding } = chardet.detect(file, { includeEncodings, maxBytes: file.length });
  return encoding && decode(Buffer.from(file), encoding.replace('-SIG', ''));
};
