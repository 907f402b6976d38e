import type { Machine, MachineListQuery, Page } from '@rigyard/core';
import { api } from './client';

// Changes go through the queue: see store/queue/handlers.

export const listMachines = (businessId: string, query: MachineListQuery): Promise<Page<Machine>> =>
  api.get(`/businesses/${businessId}/machines`, query);

export const getMachine = (id: string): Promise<Machine> => api.get(`/machines/${id}`);
