import { join } from 'node:path';
import { runChild } from '../common/child';
import { MOST, tooMuchToRead, unreadable, type Table } from './table';

/** A workbook's sheets, or the text of any other file. */
export async function unpack(path: string): Promise<Table[] | string> {
  const output = await runChild(join(__dirname, 'unpack-child.js'), { path, most: MOST });
  if (output === 'too large') throw tooMuchToRead();
  if (output === 'unreadable') {
    throw unreadable('This is not a spreadsheet that can be read. Save it as .xlsx or CSV.');
  }
  return JSON.parse(String(output)) as Table[] | string;
}
