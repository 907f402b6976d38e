import type { MaintenanceRecord } from '@rigyard/core';
import { useMemo } from 'react';
import { getMaintenanceRecord, listMaintenance } from '@/api/maintenance';
import { recordIdOf } from '@/store/queue/items';
import { recordsWith, type ShownRecord } from '@/store/queue/overlay';
import { KEYS } from '@/store/queue/settle';
import { useQueueStore } from '@/store/queue/store';
import { usePagedList, type PagedList } from './use-paged-list';
import { useListRow, useRecord, type Loaded } from './use-record';
import { SHOWN } from './use-screen-query';
import { useQueued } from './waiting';

export { createMaintenance, deleteMaintenance, updateMaintenance } from '@/store/queue/edits';
export type { ShownRecord } from '@/store/queue/overlay';

interface RecordList extends PagedList<ShownRecord> {
  /** There is no connection, and the device has never had the server's records. */
  lacksEarlier: boolean;
}

export function useMaintenanceList(machineId: string): RecordList {
  const queued = useQueued((item) => item.machineId === machineId);
  const isLocal = queued.some(({ kind }) => kind === 'createMachine');
  const list = usePagedList(
    KEYS.records(machineId),
    (cursor) => listMaintenance(machineId, cursor),
    { enabled: !isLocal },
  );
  const photoUris = useQueueStore((queue) => queue.photoUris);
  const items = useMemo(
    () => recordsWith(list.items, queued, photoUris),
    [list.items, queued, photoUris],
  );
  const lacksEarlier = list.failure?.code === 'offline';
  const isAnswered = isLocal || lacksEarlier || items.length > 0;
  return {
    ...list,
    ...(isAnswered && SHOWN),
    items,
    lacksEarlier,
    first: list.first || isAnswered ? { items, nextCursor: null } : undefined,
  };
}

export function useMaintenanceRecord(id: string | undefined): Loaded<ShownRecord> {
  const queued = useQueued((item) => id !== undefined && recordIdOf(item) === id);
  const isLocal = queued.some(({ kind }) => kind === 'createRecord');
  const row = useListRow<MaintenanceRecord>()(['maintenance'], id ?? '');
  const record = useRecord(KEYS.record(id), () => getMaintenanceRecord(id ?? ''), {
    enabled: id !== undefined && !isLocal,
    seed: () => row,
  });
  const latest = record.data && row && row.updatedAt > record.data.updatedAt ? row : record.data;
  const photoUris = useQueueStore((queue) => queue.photoUris);
  const data = useMemo(
    () => recordsWith(latest ? [latest] : [], queued, photoUris)[0],
    [latest, queued, photoUris],
  );
  return { ...record, ...(data && SHOWN), data };
}
