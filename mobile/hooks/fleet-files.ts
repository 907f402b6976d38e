import {
  countOf,
  LIMITS,
  machineLabelsDocument,
  serviceHistoryDocument,
  type FleetImportQuery,
  type ImportResult,
} from '@rigyard/core';
import { listLabels } from '@/api/fleet-files';
import { getMachine } from '@/api/machines';
import { listMaintenance } from '@/api/maintenance';
import { everyRow } from '@/api/pages';
import { ApiFailure } from '@/lib/server/failure';
import { printDocument, savePdf } from '@/lib/files/print';
import { VIEWS_OF } from '@/store/query-keys';
import { useFileTask, type FileTask } from './use-file-task';
import { useImport, type SheetImport } from './use-import';
import { useBusiness, useToday } from './use-session';
import { pick, useWrite } from './use-write';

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
