import {
  arrangeMachines,
  byUrgency,
  dueRowsOf,
  filterMachines,
  type MachineFilter,
  type MaintenanceDue,
} from '@rigyard/core';
import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { listDue } from '@/api/machine-details';
import { hidesRecord } from '@/lib/server/failure';
import { useIsOffline } from '@/store/connection';
import { fetchMachine, fetchMachinePage, findInFleets, fleetKey } from '@/store/fleet-copy';
import type { FleetCopy } from '@/store/fleet-copy';
import { machinesWith, type ShownMachine } from '@/store/queue/overlay';
import { KEYS } from '@/store/queue/settle';
import { useQueueStore } from '@/store/queue/store';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { SHOWN, useScreenQuery } from './use-screen-query';
import { useBusiness, useToday } from './use-session';
import { retryItem, useQueued } from './waiting';

export {
  createMachine,
  deleteMachine,
  readMeter,
  setPhotos,
  updateMachine,
} from '@/store/queue/edits';
export type { ShownMachine, Unsent } from '@/store/queue/overlay';

const useFleetCopy = (businessId?: string): FleetCopy | undefined =>
  useQuery<FleetCopy>({ ...useScreenQuery(fleetKey(businessId)).options, queryFn: skipToken }).data;

/** The server says which machines match. Until it does, and offline, the device's copy answers. */
export function useMachines(filter: MachineFilter): PagedList<ShownMachine> {
  const businessId = useBusiness().business?.id;
  const today = useToday();
  const isOffline = useIsOffline();
  const filterKey = hashKey([filter]);
  const list = usePagedList(
    [...KEYS.machineLists(businessId), filterKey],
    (cursor) => fetchMachinePage(businessId ?? '', filter, cursor),
    { enabled: businessId !== undefined },
  );
  const copy = useFleetCopy(businessId);
  const queued = useQueued((item) => item.businessId === businessId);
  const photoUris = useQueueStore((queue) => queue.photoUris);

  const isDenied = hidesRecord(list.failure);
  // The copy knows no bookings.
  const needsServer = filter.freeFrom !== undefined;
  const isFromCopy = copy !== undefined && !needsServer && (isOffline || !list.first);
  const shown = useMemo(() => {
    if (isDenied) return [];
    const latest = new Map(copy?.machines.map((machine) => [machine.id, machine]));
    const rows = isFromCopy ? copy.machines : list.items.map((row) => latest.get(row.id) ?? row);
    return machinesWith(rows, queued, photoUris).filter(({ isLocal }) => !(isLocal && needsServer));
  }, [needsServer, isDenied, isFromCopy, copy, list.items, queued, photoUris]);
  const items = useMemo(() => {
    const [wanted] = JSON.parse(filterKey) as [MachineFilter];
    return (isFromCopy ? filterMachines : arrangeMachines)(shown, wanted, today);
  }, [isFromCopy, shown, filterKey, today]);

  const isAnswered =
    items.length > 0 || (!isDenied && isFromCopy && isOffline && Boolean(copy?.readAt));
  return {
    ...list,
    ...(isAnswered && SHOWN),
    items,
    first: list.first || isAnswered ? { items, nextCursor: null } : undefined,
    hasMore: list.hasMore && !(isFromCopy && copy.readAt > 0),
  };
}

/** The device's copy of the fleet, with what is queued laid over it. */
export function useKnownFleet(): { machines: ShownMachine[]; isWhole: boolean } {
  const businessId = useBusiness().business?.id;
  const copy = useFleetCopy(businessId);
  const queued = useQueued((item) => item.businessId === businessId);
  const photoUris = useQueueStore((queue) => queue.photoUris);
  const machines = useMemo(
    () => machinesWith(copy?.machines ?? [], queued, photoUris),
    [copy, queued, photoUris],
  );
  return { machines, isWhole: Boolean(copy?.readAt) };
}

/** The server's list, but for machines with unsent changes. Offline, the device's copy answers. */
export function useDueList(): PagedList<MaintenanceDue> {
  const businessId = useBusiness().business?.id ?? '';
  const today = useToday();
  const isOffline = useIsOffline();
  const list = usePagedList(KEYS.due(businessId), (cursor) => listDue(businessId, cursor));
  const { machines, isWhole } = useKnownFleet();

  const isFromCopy = isWhole && !hidesRecord(list.failure) && (isOffline || !list.first);
  const items = useMemo(() => {
    const known = machines.filter(({ unsent }) => isFromCopy || unsent);
    const ids = new Set(known.map(({ id }) => id));
    const others = isFromCopy ? [] : list.items.filter(({ machineId }) => !ids.has(machineId));
    return [...others, ...dueRowsOf(known, today)].sort(byUrgency);
  }, [isFromCopy, machines, list.items, today]);

  if (!isFromCopy) return { ...list, items };
  return { ...list, ...SHOWN, items, first: { items, nextCursor: null }, hasMore: false };
}

export function useMachine(id: string | undefined): Loaded<ShownMachine> {
  const queued = useQueued(({ machineId }) => machineId === id);
  const photoUris = useQueueStore((queue) => queue.photoUris);
  const isLocal = queued.some(({ kind }) => kind === 'createMachine');
  const record = useRecord(KEYS.machine(id), () => fetchMachine(id ?? ''), {
    enabled: id !== undefined && !isLocal,
    seed: () => findInFleets(id ?? ''),
  });
  // Lists and sent edits reach the copy too, so it is never older than the record.
  const copy = useFleetCopy(record.data?.businessId);
  const latest = copy?.machines.find((machine) => machine.id === id) ?? record.data;
  const data = useMemo(
    () => machinesWith(latest ? [latest] : [], queued, photoUris)[0],
    [latest, queued, photoUris],
  );
  return { ...record, ...(data && SHOWN), data };
}

/** A machine that is waiting to be deleted takes no changes. */
export const useCanChange = (machine: ShownMachine | undefined): boolean =>
  useBusiness().can('machines.manage') && machine?.unsent !== 'deleting';

export interface PhotoUpload {
  /** From 0 to 1 while it is being sent, and null while it waits. */
  progress: number | null;
  problem: string | null;
  retry: () => void;
}

/** Null for a photo that is not in the queue. */
export function usePhotoUpload(uri: string): PhotoUpload | null {
  const [item, progress] = useQueueStore(
    useShallow(({ items, photoUris, upload }) => {
      const own = items.find(
        (other) => other.kind === 'addPhoto' && photoUris[other.photo] === uri,
      );
      return [own, upload && upload.itemId === own?.id ? upload.progress : null] as const;
    }),
  );
  if (!item) return null;
  return { progress, problem: item.refusal?.message ?? null, retry: () => void retryItem(item) };
}
