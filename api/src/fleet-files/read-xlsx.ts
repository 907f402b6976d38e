import { execFile, type ExecFileException } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { groupThousands, LIMITS, megabytes } from '@rigyard/core';
import { ApiError } from '../common/api-error';
import { unreadable, type Table } from './table';

const MB = 1024 * 1024;
const MOST_MEMORY = 256 * MB;
const UNREADABLE_CODE = 65;
const ARGUMENTS = [
  '--max-old-space-size=160',
  join(__dirname, 'xlsx-child.js'),
  `${MOST_MEMORY}`,
  `${UNREADABLE_CODE}`,
];

function refuse(error: ExecFileException): never {
  if (error.syscall) throw error;
  if (error.code === UNREADABLE_CODE) {
    throw unreadable('This file cannot be read as a workbook. Save it again as .xlsx or CSV.');
  }
  throw new ApiError(
    'too_large',
    `This workbook unpacks to more than the limit of ${megabytes(MOST_MEMORY)}. ` +
      `Save only the fleet's sheet, with at most ${groupThousands(LIMITS.importRows)} rows.`,
  );
}

export async function readXlsx(file: Buffer): Promise<Table[]> {
  const reading = promisify(execFile)(process.execPath, ARGUMENTS, {
    maxBuffer: 32 * MB,
    timeout: 30_000,
  });
  // A reader that has ended breaks the pipe, and its exit code says why.
  reading.child.stdin?.on('error', () => undefined).end(file);
  return JSON.parse((await reading.catch(refuse)).stdout) as Table[];
}
