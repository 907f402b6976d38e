import type { Machine, MaintenanceRecord, Page } from '@rigyard/core';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { changeFleet, noteSent, withoutMachine, withRows } from '../fleet-copy';
import { accountKey, queryClient } from '../query-client';
import type { QueueItem } from './items';
import { machineAfter } from './overlay';

export const KEYS = {
  machineLists: (businessId?: string): QueryKey => ['machines', businessId],
  due: (businessId?: string): QueryKey => ['maintenance-due', businessId],
  machine: (id?: string): QueryKey => ['machine', id],
  records: (machineId: string): QueryKey => ['maintenance', machineId],
  record: (id?: string): QueryKey => ['maintenance-record', id],
};

type Pages<Row> = InfiniteData<Page<Row>>;

/** Replaces, adds or, with no row, removes one row in the cached lists, which keep their age. */
function setRow<Row extends { id: string }>(queryKey: QueryKey, id: string, row?: Row): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const data = query.state.data as Pages<Row> | undefined;
    if (!data) continue;
    const isListed = data.pages.some(({ items }) => items.some((other) => other.id === id));
    const pages = data.pages.map((page, index) => ({
      ...page,
      items:
        row && !isListed && index === 0
          ? [row, ...page.items]
          : page.items.flatMap((other) => (other.id === id ? (row ?? []) : other)),
    }));
    queryClient.setQueryData(
      query.queryKey,
      { ...data, pages },
      { updatedAt: query.state.dataUpdatedAt },
    );
  }
}

/** Moves a sent edit from the queue's overlay into the cache, in case no refetch gets through. */
export async function settle(userId: string, item: QueueItem, answer: unknown): Promise<void> {
  const { businessId, machineId } = item;
  const own = (key: QueryKey): QueryKey => accountKey(userId, key);
  const lists = own(KEYS.machineLists(businessId));
  const records = own(KEYS.records(machineId));
  noteSent();
  await Promise.all([lists, records].map((queryKey) => queryClient.cancelQueries({ queryKey })));
  // The fleet copy, which is put right below, answers for the due list until the server does.
  queryClient
    .getQueryCache()
    .find({ queryKey: own(KEYS.due(businessId)) })
    ?.reset();

  if ('recordId' in item) {
    const record = (answer || undefined) as MaintenanceRecord | undefined;
    setRow(records, item.recordId, record);
    if (record) queryClient.setQueryData(own(KEYS.record(record.id)), record);
    else queryClient.removeQueries({ queryKey: own(KEYS.record(item.recordId)) });
    changeFleet(businessId, (machines) =>
      machines.map(
        (machine) => (machine.id === machineId && machineAfter(machine, item)) || machine,
      ),
    );
  } else if (item.kind === 'deleteMachine') {
    setRow(lists, machineId);
    queryClient.removeQueries({ queryKey: own(KEYS.machine(machineId)) });
    changeFleet(businessId, withoutMachine(machineId));
  } else if (answer) {
    changeFleet(businessId, withRows([answer as Machine], true));
  }

  if (item.kind === 'createMachine') {
    setRow(lists, machineId, answer as Machine);
    queryClient.setQueryData<Pages<MaintenanceRecord>>(records, {
      pages: [{ items: [], nextCursor: null }],
      pageParams: [null],
    });
  }
}

/** The cached maintenance records under a key, latest first. */
export const cachedRecords = (queryKey: QueryKey): MaintenanceRecord[] =>
  queryClient
    .getQueryData<Pages<MaintenanceRecord>>(queryKey)
    ?.pages.flatMap(({ items }) => items) ?? [];
