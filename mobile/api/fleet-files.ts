import { LIMITS, type MachineLabel, type Page } from '@rigyard/core';
import { api } from './client';

export const listLabels = (
  businessId: string,
  machineIds?: string[],
  cursor?: string,
): Promise<Page<MachineLabel>> =>
  api.get(`/businesses/${businessId}/machine-labels`, {
    machineIds: machineIds?.join(),
    cursor,
    limit: LIMITS.pageRows,
  });
