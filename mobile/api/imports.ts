import type { ImportQuery } from '@rigyard/core';
import type { UploadFile } from '@/lib/server/upload-form';
import { write, type WriteRequest } from './client';

const NOTES_SHOWN = 50;
/** 10 MB over a poor connection, then 20,000 rows. */
const IMPORT_TIMEOUT_MS = 180_000;

export const importSheet = <Result>(
  path: string,
  file: UploadFile,
  query: ImportQuery,
  onProgress: (sent: number) => void,
): Promise<WriteRequest<Result>> =>
  write.upload(path, file, {
    params: { ...query, show: NOTES_SHOWN },
    timeout: IMPORT_TIMEOUT_MS,
    onProgress,
  });
