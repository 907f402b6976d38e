import {
  MACHINE_DEFAULTS,
  MAINTENANCE_DEFAULTS,
  meterAfter,
  orderPhotos,
  scheduleOf,
  type Machine,
  type MaintenanceRecord,
} from '@rigyard/core';
import { isDeletion, recordIdOf, type ItemOf, type QueueItem } from './items';

export type Unsent = 'pending' | 'deleting' | 'refused';

export type ShownMachine = Machine & {
  unsent: Unsent | null;
  /** Made on this device, and not on the server yet. */
  isLocal: boolean;
};

export type ShownRecord = MaintenanceRecord & { unsent: Unsent | null };

function unsentOf(items: readonly QueueItem[], deletion: QueueItem['kind']): Unsent | null {
  if (items.some(({ refusal }) => refusal)) return 'refused';
  if (items.some(({ kind }) => kind === deletion)) return 'deleting';
  return items.length > 0 ? 'pending' : null;
}

const newMachine = (item: ItemOf<'createMachine'>): Machine => ({
  ...MACHINE_DEFAULTS,
  ...item.fields,
  id: item.machineId,
  businessId: item.businessId,
  currency: item.currency,
  meterReadOn: item.fields.hourMeter === undefined ? null : (item.readOn ?? null),
  photos: [],
  status: 'available',
  statusReason: null,
  schedule: [],
  ratingAvg: 0,
  ratingCount: 0,
  updatedAt: item.queuedAt,
});

/** A record as it will be once the item is sent. One that is being deleted stays until it is. */
function recordAfter(
  record: MaintenanceRecord | undefined,
  item: QueueItem,
): MaintenanceRecord | undefined {
  if (item.kind === 'updateRecord') return { ...(record ?? item.seen), ...item.fields };
  if (item.kind !== 'createRecord') return record;
  return (
    record ?? {
      ...MAINTENANCE_DEFAULTS,
      ...item.fields,
      id: item.recordId,
      machineId: item.machineId,
      workOrderId: null,
      workOrderNumber: null,
      updatedAt: item.queuedAt,
    }
  );
}

export const setsTheMeter = (record: MaintenanceRecord, machine: Machine): boolean =>
  record.date === machine.meterReadOn && record.hourMeter === machine.hourMeter;

/** What went before a changed record is known only to the server, which has the last word. */
function withRecord(machine: Machine, item: QueueItem): Machine {
  const record = recordAfter(undefined, item);
  const seen = 'seen' in item ? item.seen : undefined;
  const others = machine.schedule.filter(
    ({ type, date }) => type !== seen?.type || date !== seen.date,
  );
  if (!record) return { ...machine, schedule: others };
  const { date: readOn, hourMeter } = record;
  const isReading = hourMeter !== null && (hourMeter !== seen?.hourMeter || readOn !== seen.date);
  const meter = seen && setsTheMeter(seen, machine) ? { ...machine, meterReadOn: null } : machine;
  return {
    ...machine,
    ...(isReading && meterAfter(meter, { readOn, hourMeter })),
    schedule: scheduleOf([...others, record]),
  };
}

/** A machine as it will be once the item is sent. */
export function machineAfter(machine: Machine | undefined, item: QueueItem): Machine | undefined {
  if (item.kind === 'createMachine') return machine ?? newMachine(item);
  if (!machine || (isDeletion(item) && item.refusal)) return machine;
  switch (item.kind) {
    case 'updateMachine': {
      const { hourMeter, ...fields } = item.fields;
      const { readOn } = item;
      const isReading = hourMeter !== undefined && readOn !== undefined;
      return {
        ...machine,
        ...fields,
        ...(isReading && meterAfter(machine, { readOn, hourMeter })),
      };
    }
    case 'addPhoto':
      return { ...machine, photos: [...machine.photos, item.photo] };
    case 'removePhoto':
      return { ...machine, photos: machine.photos.filter((photo) => photo !== item.photo) };
    case 'orderPhotos':
      return { ...machine, photos: orderPhotos(machine.photos, item.photos) };
    case 'deleteMachine':
      return machine;
    default:
      return withRecord(machine, item);
  }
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
): ShownRecord[] =>
  overlay(records, groupBy(items, recordIdOf), recordAfter, (record, own) => ({
    ...record,
    unsent: unsentOf(own, 'deleteRecord'),
  })).sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date));
