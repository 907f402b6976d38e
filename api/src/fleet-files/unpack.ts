import type { ExecFileException } from 'node:child_process';
import { join } from 'node:path';
import { countOf, LIMITS, megabytes } from '@rigyard/core';
import { ApiError } from '../common/api-error';
import { runChild } from '../common/child';
import { unreadable, type Table } from './table';

const MOST_MEMORY = 256 * 1024 * 1024;
const UNREADABLE_CODE = 65;
const HEAP = ['--max-old-space-size=160', '--max-semi-space-size=2'];
const CHILD = [...HEAP, join(__dirname, 'unpack-child.js')];

function refuse(error: ExecFileException | ApiError): never {
  if (error instanceof ApiError) throw error;
  if (error.code === UNREADABLE_CODE) {
    throw unreadable('This is not a spreadsheet that can be read. Save it as .xlsx or CSV.');
  }
  throw new ApiError(
    'too_large',
    `This file unpacks to more than can be read in ${megabytes(MOST_MEMORY)}. ` +
      `Save only the fleet's sheet, with at most ${countOf(LIMITS.importRows, 'row')}.`,
  );
}

const unpack = (kind: 'text' | 'workbook', file: Buffer): Promise<string> =>
  runChild([...CHILD, kind, MOST_MEMORY, UNREADABLE_CODE], file).then(String, refuse);

export const unpackText = (file: Buffer): Promise<string> => unpack('text', file);

export const unpackWorkbook = async (file: Buffer): Promise<Table[]> =>
  JSON.parse(await unpack('workbook', file)) as Table[];
