import {
  countOf,
  machineLabelsDocument,
  serviceHistoryDocument,
  type Business,
  type ImportResult,
  type Page,
} from '@rigyard/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { send, type WriteRequest } from '@/api/client';
import { importFleet, listLabels } from '@/api/fleet-files';
import { getMachine } from '@/api/machines';
import { listMaintenance } from '@/api/maintenance';
import { ApiFailure } from '@/lib/server/failure';
import { pickSpreadsheet } from '@/lib/files/pick-spreadsheet';
import { printDocument, savePdf } from '@/lib/files/print';
import { saveServerFile } from '@/lib/files/save-file';
import type { UploadFile } from '@/lib/server/upload-form';
import { VIEWS_OF } from '@/store/query-keys';
import { useBusiness, useToday } from './use-session';
import { pick, useWrite, type Write } from './use-write';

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
  save: Write<UploadFile, ImportResult>;
}

export function useFleetImport(): FleetImport {
  const businessId = useBusiness().business?.id ?? '';
  const [file, setFile] = useState<UploadFile>();
  const [result, setResult] = useState<ImportResult>();
  const [sent, setSent] = useState(0);
  const [error, setError] = useState<unknown>();
  const preview = useMutation({
    networkMode: 'always',
    mutationFn: async (picked: UploadFile) => send(await upload(picked, true)),
  });
  const save = useWrite({
    what: `Importing ${countOf(result?.counts.machines ?? 0, 'machine')}`,
    request: (picked: UploadFile) => upload(picked, false),
    shown: result ? pick(result.counts, 'machines') : null,
    touches: VIEWS_OF.machines,
    onSaved: (saved) => setResult(saved),
  });

  function upload(picked: UploadFile, isPreview: boolean): Promise<WriteRequest<ImportResult>> {
    setSent(0);
    setError(undefined);
    return importFleet(businessId, picked, isPreview, setSent);
  }

  async function choose(): Promise<void> {
    const picked = await pickSpreadsheet();
    if (!picked) return;
    setFile(picked);
    setResult(undefined);
    save.reset();
    setResult(await preview.mutateAsync(picked));
  }

  return {
    file,
    result,
    error,
    sent: preview.isPending || save.isPending ? sent : undefined,
    pick: () => void choose().catch(setError),
    save: {
      ...save,
      run: (picked) =>
        save.run(picked).catch(async (failure: ApiFailure) => {
          if (failure.code === 'edit_conflict') setResult(await preview.mutateAsync(picked));
          throw failure;
        }),
    },
  };
}
