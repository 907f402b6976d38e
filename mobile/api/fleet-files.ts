import { LIMITS, type ImportResult, type MachineLabel, type Page } from '@rigyard/core';
import type { UploadFile } from '@/lib/server/upload-form';
import { api, write, type WriteRequest } from './client';

const NOTES_SHOWN = 50;
/** 10 MB over a poor connection, then 20,000 rows. */
const IMPORT_TIMEOUT_MS = 180_000;

export const importFleet = (
  businessId: string,
  file: UploadFile,
  preview: boolean,
  onProgress: (sent: number) => void,
): Promise<WriteRequest<ImportResult>> =>
  write.upload(`/businesses/${businessId}/machines/import`, file, {
    params: { preview, show: NOTES_SHOWN },
    timeout: IMPORT_TIMEOUT_MS,
    onProgress,
  });

export const listLabels = (
  businessId: string,
  machineId?: string,
  cursor?: string,
): Promise<Page<MachineLabel>> =>
  api.get(`/businesses/${businessId}/machine-labels`, {
    machineId,
    cursor,
    limit: LIMITS.pageRows,
  });
