import { join } from 'node:path';
import { countOf, LIMITS } from '@rigyard/core';
import { ApiError } from '../common/api-error';
import { runChild } from '../common/child';
import { unreadable, type Table } from './table';

/** A workbook's sheets, or the text of any other file. */
export async function unpack(path: string): Promise<Table[] | string> {
  const output = await runChild(join(__dirname, 'unpack-child.js'), { path });
  if (output === 'unreadable') {
    throw unreadable('This is not a spreadsheet that can be read. Save it as .xlsx or CSV.');
  }
  if (output !== 'too large') return JSON.parse(String(output)) as Table[] | string;
  throw new ApiError(
    'too_large',
    'This file unpacks to more than can be read in 170 MB. ' +
      `Save only the fleet's sheet, with at most ${countOf(LIMITS.importRows, 'row')}.`,
  );
}
