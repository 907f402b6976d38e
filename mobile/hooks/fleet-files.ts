import {
  machineLabelsDocument,
  serviceHistoryDocument,
  type Business,
  type ImportResult,
  type Page,
} from '@rigyard/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { importFleet, listLabels } from '@/api/fleet-files';
import { getMachine } from '@/api/machines';
import { listMaintenance } from '@/api/maintenance';
import { ApiFailure } from '@/lib/server/failure';
import { pickSpreadsheet } from '@/lib/files/pick-spreadsheet';
import { printDocument, savePdf } from '@/lib/files/print';
import { saveServerFile } from '@/lib/files/save-file';
import type { UploadFile } from '@/lib/server/upload-form';
import { useBusiness, useToday } from './use-session';
import { useWrite } from './use-write';

/** Something fetched and then saved or printed. */
export interface FileTask {
  start: () => void;
  isBusy: boolean;
  error: Error | null;
}

function useFileTask(work: (business: Business) => Promise<void>): FileTask {
  const { business } = useBusiness();
  const { mutate, isPending, error } = useMutation({ networkMode: 'always', mutationFn: work });
  return { start: () => business && mutate(business), isBusy: isPending, error };
}

async function everyRow<Row>(fetchPage: (cursor?: string) => Promise<Page<Row>>): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    rows.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}

export const useFleetCsv = (name: 'machines.csv' | 'machines-template.csv'): FileTask =>
  useFileTask(({ id }) => saveServerFile(`/businesses/${id}/${name}`, name));

const NOTHING_TO_LABEL = new ApiFailure({
  code: 'wrong_state',
  message: 'There are no machines to label yet.',
});

/** Of one machine, or else of all that are not archived. */
export const useLabels = (machineId?: string): FileTask =>
  useFileTask(async ({ id, name }) => {
    const labels = await everyRow((cursor) => listLabels(id, machineId, cursor));
    if (labels.length === 0) throw NOTHING_TO_LABEL;
    await printDocument(machineLabelsDocument(labels, name));
  });

export function useServiceHistory(machineId: string): FileTask {
  const today = useToday();
  return useFileTask(async ({ name: businessName }) => {
    const machine = await getMachine(machineId);
    const records = await everyRow((cursor) => listMaintenance(machineId, cursor));
    await savePdf(
      serviceHistoryDocument({ machine, records, businessName, today }),
      'service-history',
    );
  });
}

export interface FleetImport {
  file: UploadFile | undefined;
  result: ImportResult | undefined;
  /** While a file is with the server: the share of it that has been sent. */
  sent: number | undefined;
  error: unknown;
  pick: () => void;
  save: () => void;
}

export function useFleetImport(): FleetImport {
  const businessId = useBusiness().business?.id ?? '';
  const [file, setFile] = useState<UploadFile>();
  const [result, setResult] = useState<ImportResult>();
  const [sent, setSent] = useState(0);
  const [error, setError] = useState<unknown>();
  const upload = useWrite(async ([picked, preview]: [UploadFile, boolean]) => {
    setSent(0);
    setError(undefined);
    return importFleet(businessId, picked, preview, setSent);
  });

  async function pick(): Promise<void> {
    const picked = await pickSpreadsheet();
    if (!picked) return;
    setFile(picked);
    setResult(undefined);
    setResult(await upload.run([picked, true]));
  }

  return {
    file,
    result,
    error,
    sent: upload.isPending ? sent : undefined,
    pick: () => void pick().catch(setError),
    save: () => file && void upload.run([file, false]).then(setResult, setError),
  };
}
