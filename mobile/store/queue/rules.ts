import { inCurrency } from './currency';
import { isCreation, isDeletion, uploadOf } from './handlers';
import { recordIdOf, type Draft, type PhotoRef, type QueueItem } from './items';

// The server judges each of these pairs together.
const JUDGED_WITH: Record<string, string> = { listed: 'dailyRate', date: 'hourMeter' };

const topicsOf = (fields: object): string[] =>
  Object.keys(fields).map((field) => JUDGED_WITH[field] ?? field);

export const isSameRecord = (a: Draft, b: Draft): boolean =>
  a.machineId === b.machineId && recordIdOf(a) === recordIdOf(b);

/** Whether `item` is made to what `whole` creates or deletes. */
export const isPartOf = (item: Draft, whole: Draft): boolean =>
  recordIdOf(whole) ? isSameRecord(item, whole) : item.machineId === whole.machineId;

function photosOf(item: Draft): PhotoRef[] {
  if ('photo' in item) return [item.photo];
  return 'photos' in item ? item.photos : [];
}

function dependsOn(later: Draft, earlier: QueueItem): boolean {
  if (isCreation(earlier)) return isPartOf(later, earlier);
  const upload = uploadOf(earlier);
  if (upload) return photosOf(later).includes(upload);
  if (!('base' in earlier && 'base' in later) || !isSameRecord(later, earlier)) return false;
  const topics = topicsOf(earlier.fields);
  return topicsOf(later.fields).some((topic) => topics.includes(topic));
}

/** The refused items, and all that waits on one of them. */
export function blockedItems(items: readonly QueueItem[]): QueueItem[] {
  const blocked: QueueItem[] = [];
  for (const item of items) {
    if (item.refusal || blocked.some((earlier) => dependsOn(item, earlier))) blocked.push(item);
  }
  return blocked;
}

/** The deletion that is on its way for what this edit is made to. */
export const pendingDeletionOf = (
  draft: Draft,
  items: readonly QueueItem[],
): QueueItem | undefined =>
  items.find((item) => isDeletion(item) && !item.refusal && isPartOf(draft, item));

/** A deletion goes ahead of the edits that it makes needless, which would pass for someone else's. */
export function nextToSend(items: readonly QueueItem[]): QueueItem | undefined {
  const blocked = new Set(blockedItems(items));
  const free = items.filter((item) => !blocked.has(item));
  return free[0] && (pendingDeletionOf(free[0], free) ?? free[0]);
}

/** What makes no sense once this item is discarded, the item included. */
export const discardedWith = (item: QueueItem, items: readonly QueueItem[]): QueueItem[] =>
  items.filter(
    (other) =>
      other.id === item.id ||
      (isCreation(item) && isPartOf(other, item)) ||
      ('photo' in other && other.photo === uploadOf(item)),
  );

/** The blocked edits that a new edit corrects. The server has taken none of them. */
export function correctedBy(draft: Draft, items: readonly QueueItem[]): QueueItem[] {
  const blocked = blockedItems(items).filter(
    (item) => 'fields' in item && isSameRecord(item, draft),
  );
  const chain: Draft[] = 'base' in draft ? [draft] : [];
  return blocked
    .reverse()
    .filter((item) => chain.some((later) => dependsOn(later, item)) && chain.push(item))
    .reverse();
}

/** The edits from a clashing one up to the last that sets any of its clashing fields again. */
export function clashChain(clash: QueueItem, items: readonly QueueItem[]): QueueItem[] {
  const theirs = theirsOf(clash);
  const last = items
    .filter((item) => item.place > clash.place && isSameRecord(item, clash))
    .filter((item) => 'base' in item && Object.keys(item.base).some((field) => field in theirs))
    .at(-1);
  return last ? [...correctedBy(last, items.slice(0, items.indexOf(last))), last] : [clash];
}

/** One edit with the effect of two. */
export function folded(earlier: QueueItem, next: Draft): QueueItem {
  const first = inCurrency(earlier, next.currency);
  if (!('fields' in first && 'base' in next)) return first;
  const isNewReading = 'hourMeter' in next.fields || 'date' in next.fields;
  return {
    ...first,
    machineName: next.machineName,
    fields: { ...first.fields, ...next.fields },
    ...('base' in first && { base: { ...next.base, ...first.base } }),
    ...(isNewReading && { confirmMeter: next.confirmMeter, meterReplaced: next.meterReplaced }),
    ...(isNewReading && 'readOn' in next && { readOn: next.readOn }),
  } as QueueItem;
}

/** The server's values of the fields that clash. */
export const theirsOf = ({ refusal }: QueueItem): Record<string, unknown> =>
  (refusal?.details?.theirs ?? {}) as Record<string, unknown>;

const without = (values: object, fields: readonly string[]): object =>
  Object.fromEntries(Object.entries(values).filter(([field]) => !fields.includes(field)));

/** A clashing edit once the person has chosen. The fields that did not clash are kept either way. */
export function resolved(item: QueueItem, keepTheirs: readonly string[]): QueueItem {
  if (isDeletion(item)) {
    return { ...item, unchangedSince: item.refusal?.details?.updatedAt } as QueueItem;
  }
  if (!('base' in item)) return item;
  // Words that came with no pin must not take the other side's.
  const mine = 'locationText' in theirsOf(item) ? { pin: null, ...item.fields } : item.fields;
  return {
    ...item,
    fields: without(mine, keepTheirs),
    base: without({ ...item.base, ...theirsOf(item) }, keepTheirs),
  };
}

/** Later edits took a discarded edit's values for the server's. They get the real ones instead. */
export function rebased(discarded: QueueItem, items: readonly QueueItem[]): QueueItem[] {
  if (!('base' in discarded)) return [];
  let left = Object.entries(discarded.base);
  return items.flatMap((item) => {
    if (item.place <= discarded.place || !('base' in item) || !isSameRecord(item, discarded)) {
      return [];
    }
    const shared = left.filter(([field]) => field in item.base);
    left = left.filter((entry) => !shared.includes(entry));
    const base = { ...item.base, ...Object.fromEntries(shared) };
    return shared.length > 0 ? ({ ...item, base } as QueueItem) : [];
  });
}

/** The same edit, naming photos by their address on the server where they now have one. */
export function withAddresses(
  item: QueueItem,
  addresses: ReadonlyMap<PhotoRef, string>,
): QueueItem {
  if (uploadOf(item) || !photosOf(item).some((photo) => addresses.has(photo))) return item;
  const photos = photosOf(item).map((photo) => addresses.get(photo) ?? photo);
  return ('photos' in item ? { ...item, photos } : { ...item, photo: photos[0] }) as QueueItem;
}
