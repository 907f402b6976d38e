import type { Machine, MaintenanceRecord, Page, RentalHandovers } from '@rigyard/core';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { changeFleet, findInFleets, noteSent, withoutMachine, withRows } from '../fleet-copy';
import { accountKey, queryClient } from '../query-client';
import { isDeletion, machineAfter, recordAfter } from './handlers';
import type { QueueItem } from './items';

export const KEYS = {
  machineLists: (businessId?: string) => ['machines', businessId] as const,
  due: (businessId?: string) => ['maintenance-due', businessId] as const,
  machine: (id?: string) => ['machine', id] as const,
  records: (machineId: string) => ['maintenance', machineId] as const,
  handovers: (rentalId: string) => ['handovers', rentalId] as const,
  record: (id?: string) => ['maintenance-record', id] as const,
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
  if (item.kind === 'addHandoverPhoto') {
    queryClient.setQueryData<RentalHandovers>(own(KEYS.handovers(item.rentalId)), (known) =>
      known && answer ? { ...known, [item.direction]: answer } : undefined,
    );
    return;
  }
  const lists = own(KEYS.machineLists(businessId));
  const records = own(KEYS.records(machineId));
  noteSent();
  await Promise.all([lists, records].map((queryKey) => queryClient.cancelQueries({ queryKey })));
  // The fleet copy, which is put right below, answers for the due list until the server does.
  queryClient
    .getQueryCache()
    .find({ queryKey: own(KEYS.due(businessId)) })
    ?.reset();

  // A change that the server had already taken has no answer, and settles as it was shown.
  const predict = (): void =>
    changeFleet(businessId, (machines) => {
      const known = machines.find(({ id }) => id === machineId);
      const after = machineAfter(known, item);
      return after ? withRows([after], true)(machines) : machines;
    });

  if ('recordId' in item && item.recordId) {
    const key = own(KEYS.record(item.recordId));
    const record = (answer as MaintenanceRecord | undefined) || recordAfter(undefined, item);
    if (record || isDeletion(item)) setRow(records, item.recordId, record);
    if (record) queryClient.setQueryData(key, record);
    else queryClient.removeQueries({ queryKey: key });
    predict();
  } else if (isDeletion(item)) {
    setRow(lists, machineId);
    queryClient.removeQueries({ queryKey: own(KEYS.machine(machineId)) });
    changeFleet(businessId, withoutMachine(machineId));
  } else if (answer) changeFleet(businessId, withRows([answer as Machine], true));
  else predict();

  if (item.kind === 'createMachine') {
    setRow(lists, machineId, findInFleets(machineId));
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
