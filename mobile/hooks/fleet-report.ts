import type { FleetReportRow, PeriodQuery } from '@rigyard/core';
import { listFleetReport } from '@/api/machine-details';
import { everyRow } from '@/api/pages';
import { saveServerFile } from '@/lib/files/save-file';
import { useFileTask, type FileTask } from './use-file-task';
import { useRecord, type Loaded } from './use-record';

export const useFleetReport = (businessId: string, period: PeriodQuery): Loaded<FleetReportRow[]> =>
  useRecord(['fleet-report', businessId, period], () =>
    everyRow((cursor) => listFleetReport(businessId, { ...period, cursor })),
  );

export const useFleetReportCsv = ({ from, to }: PeriodQuery): FileTask =>
  useFileTask(({ id }) =>
    saveServerFile(`/businesses/${id}/fleet-report.csv`, `fleet-report_${from}_${to}.csv`, {
      from,
      to,
    }),
  );
