import type {
  ArchiveMachineRequest,
  Machine,
  MachineChange,
  MachineFigures,
  MachineHints,
  MachineHintsQuery,
  MeterReading,
} from '@rigyard/core';
import {
  archiveMachine,
  deleteReading,
  getFigures,
  getHints,
  listChanges,
  listReadings,
  restoreMachine,
} from '@/api/machine-details';
import type { ShownMachine } from './machines';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { useBusiness } from './use-session';
import { useWrite, type Write } from './use-write';

// What only the server can work out or decide. None of it is queued.

export function useMachineHints(query: MachineHintsQuery = {}): MachineHints | undefined {
  const businessId = useBusiness().business?.id ?? '';
  return useRecord(['machine-hints', businessId, query], () => getHints(businessId, query)).data;
}

export const useMachineHistory = ({ id, isLocal }: ShownMachine): PagedList<MachineChange> =>
  usePagedList(['machine-history', id], (cursor) => listChanges(id, cursor), { enabled: !isLocal });

export const useReadings = ({ id, isLocal }: ShownMachine): PagedList<MeterReading> =>
  usePagedList(['readings', id], (cursor) => listReadings(id, cursor), { enabled: !isLocal });

export const useMachineFigures = ({ id, isLocal }: ShownMachine): Loaded<MachineFigures> =>
  useRecord(['machine-figures', id], () => getFigures(id), { enabled: !isLocal });

export const useDeleteReading = (): Write<string> => useWrite(deleteReading);

export const useArchiveMachine = (id: string): Write<ArchiveMachineRequest, Machine> =>
  useWrite((request: ArchiveMachineRequest) => archiveMachine(id, request));

export const useRestoreMachine = (id: string): Write<void, Machine> =>
  useWrite(() => restoreMachine(id));
