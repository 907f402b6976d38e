import type {
  ArchiveMachineRequest,
  Machine,
  MachineChange,
  MachineFigures,
  MachineHints,
  MachineHintsQuery,
  MaintenanceDue,
  MeterReading,
  Page,
} from '@rigyard/core';
import { api } from './client';

export const getHints = (businessId: string, query: MachineHintsQuery): Promise<MachineHints> =>
  api.get(`/businesses/${businessId}/machine-hints`, query);

export const listDue = (businessId: string, cursor?: string): Promise<Page<MaintenanceDue>> =>
  api.get(`/businesses/${businessId}/maintenance-due`, { cursor });

export const listChanges = (machineId: string, cursor?: string): Promise<Page<MachineChange>> =>
  api.get(`/machines/${machineId}/history`, { cursor });

export const listReadings = (machineId: string, cursor?: string): Promise<Page<MeterReading>> =>
  api.get(`/machines/${machineId}/readings`, { cursor });

export const deleteReading = (id: string): Promise<void> => api.delete(`/readings/${id}`);

export const getFigures = (machineId: string): Promise<MachineFigures> =>
  api.get(`/machines/${machineId}/figures`);

export const archiveMachine = (id: string, request: ArchiveMachineRequest): Promise<Machine> =>
  api.post(`/machines/${id}/archive`, request);

export const restoreMachine = (id: string): Promise<Machine> => api.post(`/machines/${id}/restore`);
