import {
  countOf,
  LIMITS,
  machineLabelsDocument,
  serviceHistoryDocument,
  type Business,
  type FleetImportQuery,
  type ImportResult,
  type Page,
} from '@rigyard/core';
import { useMutation } from '@tanstack/react-query';
import { listLabels } from '@/api/fleet-files';
import { getMachine } from '@/api/machines';
import { listMaintenance } from '@/api/maintenance';
import { ApiFailure } from '@/lib/server/failure';
import { printDocument, savePdf } from '@/lib/files/print';
import { saveServerFile } from '@/lib/files/save-file';
import { VIEWS_OF } from '@/store/query-keys';
import { useImport, type SheetImport } from './use-import';
import { useBusiness, useToday } from './use-session';
import { pick, useWrite } from './use-write';

/** Something fetched and then saved or printed. */
export interface FileTask {
  start: () => void;
  isBusy: boolean;
  error: Error | null;
}

export function useFileTask(work: (business: Business) => Promise<void>): FileTask {
  const { business } = useBusiness();
  const { mutate, isPending, error } = useMutation({ networkMode: 'always', mutationFn: work });
  return { start: () => business && mutate(business), isBusy: isPending, error };
}

export async function everyRow<Row>(
  fetchPage: (cursor?: string) => Promise<Page<Row>>,
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    rows.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}

export const useBusinessCsv = (name: `${string}.csv`): FileTask =>
  useFileTask(({ id }) => saveServerFile(`/businesses/${id}/${name}`, name));

const NOTHING_TO_LABEL = new ApiFailure({
  code: 'wrong_state',
  message: 'There are no machines to label yet.',
});

/** Of those machines, or else of all that are not archived. */
export const useLabels = (machineIds?: string[]): FileTask =>
  useFileTask(async ({ id, name }) => {
    const labels = machineIds ? [] : await everyRow((cursor) => listLabels(id, undefined, cursor));
    for (let at = 0; machineIds && at < machineIds.length; at += LIMITS.pageRows) {
      labels.push(...(await listLabels(id, machineIds.slice(at, at + LIMITS.pageRows))).items);
    }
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

export type FleetImport = SheetImport<ImportResult, FleetImportQuery>;

export function useFleetImport(): FleetImport {
  const { result, options, saving, savedBy } = useImport<ImportResult, FleetImportQuery>(
    `/businesses/${useBusiness().business?.id}/machines/import`,
  );
  const counted = options.update ? (['machines', 'differences'] as const) : (['machines'] as const);
  return savedBy(
    useWrite({
      what: `Importing ${countOf(result?.counts.machines ?? 0, 'machine')}`,
      shown: result ? pick(result.counts, ...counted) : null,
      touches: VIEWS_OF.machines,
      ...saving,
    }),
  );
}
