import { withAddedFields } from '../added-fields';
import { handlerOf, HANDLERS, isDeletion } from './handlers';
import { QUEUE_VERSION, type QueueItem } from './items';

type Stored = Record<string, unknown>;

/** Each takes an item of that version to the next. */
const MIGRATIONS: Record<number, (item: QueueItem) => object> = {
  1: (item) => (isDeletion(item) ? { ...item, unchangedSince: item.queuedAt } : item),
};

const EVERY_ITEM = {
  id: 'string',
  key: 'string',
  place: 'number',
  queuedAt: 'string',
  businessId: 'string',
  machineId: 'string',
  machineName: 'string',
  currency: 'string',
};

const hasShape = (item: object, shape: Record<string, string>): boolean =>
  Object.entries(shape).every(([part, type]) => {
    const value = (item as Stored)[part];
    return value !== null && typeof value === type;
  });

function migrated(item: QueueItem): QueueItem {
  const next = MIGRATIONS[item.version]?.(item);
  return next ? migrated({ ...next, version: item.version + 1 } as QueueItem) : item;
}

/** The item in today's form, or undefined if a newer app wrote it or it is damaged. */
export function readItem(text: string): QueueItem | undefined {
  let stored: QueueItem | null;
  try {
    stored = JSON.parse(text) as QueueItem | null;
  } catch {
    return undefined;
  }
  if (!stored || !Object.keys(HANDLERS).includes(stored.kind)) return undefined;
  const item = migrated(stored);
  const isWhole = hasShape(item, { ...EVERY_ITEM, ...handlerOf(item).shape });
  return item.version === QUEUE_VERSION && isWhole ? withAddedFields('queue', item) : undefined;
}
