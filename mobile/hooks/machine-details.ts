import type {
  BulkChangeRequest,
  BulkChangeResult,
  Machine,
  MachineChange,
  MachineFigures,
  MachineHints,
  MachineHintsQuery,
  MeterReading,
} from '@rigyard/core';
import {
  archiveMachine,
  changeMachines,
  deleteReading,
  getFigures,
  getHints,
  listChanges,
  listReadings,
  restoreMachine,
} from '@/api/machine-details';
import { VIEWS_OF } from '@/store/query-keys';
import type { ShownMachine } from './machines';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { useBusiness } from './use-session';
import { pick, useWrite, type Write } from './use-write';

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

export const useDeleteReading = (): Write<string> =>
  useWrite({
    what: 'Deleting the reading',
    request: deleteReading,
    shown: null,
    touches: VIEWS_OF.machines,
  });

/** `approvedRentals` is how many the person has been told that it cancels. */
export const useArchiveMachine = (
  { id, name }: Machine,
  approvedRentals?: number,
): Write<void, Machine> =>
  useWrite({
    what: `Archiving ${name}`,
    request: () => archiveMachine(id, approvedRentals ? { cancelApproved: true } : {}),
    shown: approvedRentals ? { approvedRentals } : null,
    touches: [...VIEWS_OF.machines, ...VIEWS_OF.rentals, 'bookings'],
  });

export const useRestoreMachine = (id: string): Write<void, Machine> =>
  useWrite({
    what: 'Restoring the machine',
    request: () => restoreMachine(id),
    shown: null,
    touches: VIEWS_OF.machines,
  });

export function useChangeMachines(): Write<BulkChangeRequest, BulkChangeResult> {
  const { business } = useBusiness();
  return useWrite({
    what: 'Changing the selected machines',
    request: (request) => changeMachines(business?.id ?? '', request),
    shown: business && pick(business, 'currency'),
    touches: VIEWS_OF.machines,
  });
}
