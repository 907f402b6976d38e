import type {
  ArchiveMachineRequest,
  BulkChangeRequest,
  BulkChangeResult,
  FleetReportQuery,
  FleetReportRow,
  Machine,
  MachineChange,
  MachineFigures,
  MachineHints,
  MachineHintsQuery,
  MaintenanceDue,
  MeterReading,
  Page,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';

export const getHints = (businessId: string, query: MachineHintsQuery): Promise<MachineHints> =>
  api.get(`/businesses/${businessId}/machine-hints`, query);

export const listDue = (businessId: string, cursor?: string): Promise<Page<MaintenanceDue>> =>
  api.get(`/businesses/${businessId}/maintenance-due`, { cursor });

export const listChanges = (machineId: string, cursor?: string): Promise<Page<MachineChange>> =>
  api.get(`/machines/${machineId}/history`, { cursor });

export const listReadings = (machineId: string, cursor?: string): Promise<Page<MeterReading>> =>
  api.get(`/machines/${machineId}/readings`, { cursor });

export const deleteReading = (id: string): WriteRequest => write.delete(`/readings/${id}`);

export const getFigures = (machineId: string): Promise<MachineFigures> =>
  api.get(`/machines/${machineId}/figures`);

export const archiveMachine = (id: string, request: ArchiveMachineRequest): WriteRequest<Machine> =>
  write.post(`/machines/${id}/archive`, request);

export const restoreMachine = (id: string): WriteRequest<Machine> =>
  write.post(`/machines/${id}/restore`);

export const changeMachines = (
  businessId: string,
  request: BulkChangeRequest,
): WriteRequest<BulkChangeResult> =>
  write.post(`/businesses/${businessId}/machines/bulk-change`, request);

export const listFleetReport = (
  businessId: string,
  query: FleetReportQuery,
): Promise<Page<FleetReportRow>> => api.get(`/businesses/${businessId}/fleet-report`, query);
