import { LIMITS, type MachineLabel, type Page } from '@rigyard/core';
import { api } from './client';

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
