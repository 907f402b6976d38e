import type { MaintenanceRecord, Page } from '@rigyard/core';
import { api } from './client';

// Changes go through the queue: see store/queue/handlers.

export const listMaintenance = (
  machineId: string,
  cursor?: string,
): Promise<Page<MaintenanceRecord>> => api.get(`/machines/${machineId}/maintenance`, { cursor });

export const getMaintenanceRecord = (id: string): Promise<MaintenanceRecord> =>
  api.get(`/maintenance/${id}`);
