import { execFile, type ExecFileException } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { groupThousands, LIMITS, megabytes } from '@rigyard/core';
import { ApiError } from '../common/api-error';
import { unreadable, type Table } from './table';

const MB = 1024 * 1024;
const MOST_MEMORY = 256 * MB;
const UNREADABLE_CODE = 65;
const CHILD = ['--max-old-space-size=160', join(__dirname, 'unpack-child.js')];

function refuse(error: ExecFileException): never {
  if (error.syscall) throw error;
  if (error.code === UNREADABLE_CODE) {
    throw unreadable('This is not a spreadsheet that can be read. Save it as .xlsx or CSV.');
  }
  throw new ApiError(
    'too_large',
    `This file unpacks to more than can be read in ${megabytes(MOST_MEMORY)}. ` +
      `Save only the fleet's sheet, with at most ${groupThousands(LIMITS.importRows)} rows.`,
  );
}

async function unpack(kind: 'text' | 'workbook', file: Buffer): Promise<string> {
  const command = [...CHILD, kind, `${MOST_MEMORY}`, `${UNREADABLE_CODE}`];
  const reading = promisify(execFile)(process.execPath, command, {
    maxBuffer: 32 * MB,
    timeout: 30_000,
  });
  // A reader that has ended breaks the pipe, and its exit code says why.
  reading.child.stdin?.on('error', () => undefined).end(file);
  return (await reading.catch(refuse)).stdout;
}

export const unpackText = (file: Buffer): Promise<string> => unpack('text', file);

export const unpackWorkbook = async (file: Buffer): Promise<Table[]> =>
  JSON.parse(await unpack('workbook', file)) as Table[];
