import type { Machine, MaintenanceRecord } from '@rigyard/core';
import { machineAfter, recordAfter } from './handlers';
import { recordIdOf, type QueueItem } from './items';

export type Unsent = 'pending' | 'deleting' | 'refused';

export type ShownMachine = Machine & {
  unsent: Unsent | null;
  /** Made on this device, and not on the server yet. */
  isLocal: boolean;
};

export type ShownRecord = MaintenanceRecord & { unsent: Unsent | null };

function unsentOf(items: readonly QueueItem[], deletion: QueueItem['kind']): Unsent | null {
  if (items.some(({ kind, refusal }) => kind === deletion && !refusal)) return 'deleting';
  if (items.some(({ refusal }) => refusal)) return 'refused';
  return items.length > 0 ? 'pending' : null;
}

function groupBy(
  items: readonly QueueItem[],
  idOf: (item: QueueItem) => string | undefined,
): Map<string, QueueItem[]> {
  const groups = new Map<string, QueueItem[]>();
  for (const item of items) {
    const id = idOf(item);
    if (id) groups.set(id, [...(groups.get(id) ?? []), item]);
  }
  return groups;
}

/** Lays queued edits over rows. Rows that exist only in the queue come first, newest first. */
function overlay<Row extends { id: string }, Shown>(
  rows: readonly Row[],
  groups: Map<string, QueueItem[]>,
  after: (row: Row | undefined, item: QueueItem) => Row | undefined,
  show: (row: Row, items: QueueItem[]) => Shown,
): Shown[] {
  const known = new Set(rows.map(({ id }) => id));
  const shown = (id: string, row?: Row): Shown[] => {
    const items = groups.get(id) ?? [];
    const result = items.reduce(after, row);
    return result ? [show(result, items)] : [];
  };
  const added = [...groups.keys()].filter((id) => !known.has(id)).reverse();
  return [...added.flatMap((id) => shown(id)), ...rows.flatMap((row) => shown(row.id, row))];
}

// A machine with nothing queued keeps its identity, so that its card is not drawn again.
const untouched = new WeakMap<Machine, ShownMachine>();

function asItIs(machine: Machine): ShownMachine {
  const shown = untouched.get(machine) ?? { ...machine, unsent: null, isLocal: false };
  untouched.set(machine, shown);
  return shown;
}

export const machinesWith = (
  machines: readonly Machine[],
  items: readonly QueueItem[],
  photoUris: Readonly<Record<string, string>>,
): ShownMachine[] =>
  overlay(
    machines,
    groupBy(items, ({ machineId }) => machineId),
    machineAfter,
    (machine, own) =>
      own.length === 0
        ? asItIs(machine)
        : {
            ...machine,
            photos: machine.photos.map((ref) => photoUris[ref] ?? ref),
            unsent: unsentOf(own, 'deleteMachine'),
            isLocal: own.some(({ kind }) => kind === 'createMachine'),
          },
  );

/** Latest date first, as the server lists them. */
export const recordsWith = (
  records: readonly MaintenanceRecord[],
  items: readonly QueueItem[],
  photoUris: Readonly<Record<string, string>> = {},
): ShownRecord[] =>
  overlay(records, groupBy(items, recordIdOf), recordAfter, (record, own) => ({
    ...record,
    photos: record.photos.map((ref) => photoUris[ref] ?? ref),
    unsent: unsentOf(own, 'deleteRecord'),
  })).sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date));
