import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { EditQueue } from '@/store/queue/engine';
import type { QueueItem } from '@/store/queue/items';
import { blockedItems, discardedWith } from '@/store/queue/rules';
import { flushQueue, openedQueue, useQueueStore } from '@/store/queue/store';
import type { PagedList } from './use-paged-list';
import { useLoadState } from './use-screen-query';

export const useQueued = (isWanted: (item: QueueItem) => boolean): QueueItem[] =>
  useQueueStore(useShallow(({ items }) => items.filter(isWanted)));

export interface Waiting {
  item: QueueItem;
  /** It was not refused itself, but depends on an item that was. */
  isHeld: boolean;
  /** How many other items would be discarded with it. */
  dependents: number;
  photoUri?: string;
}

/** All unsent work in the order it will be sent, or one machine's. */
export function useWaiting(machineId?: string): Waiting[] {
  const items = useQueued((item) => machineId === undefined || item.machineId === machineId);
  const photoUris = useQueueStore((queue) => queue.photoUris);
  return useMemo(() => {
    const blocked = new Set(blockedItems(items));
    return items.map((item) => ({
      item,
      isHeld: blocked.has(item) && !item.refusal,
      dependents: item.refusal ? discardedWith(item, items).length - 1 : 0,
      photoUri: 'photo' in item ? (photoUris[item.photo] ?? item.photo) : undefined,
    }));
  }, [items, photoUris]);
}

/** What needs a decision comes first. Pulling the list down sends what can be sent. */
export function useWaitingList(): PagedList<Waiting> {
  const waiting = useWaiting();
  const items = useMemo(
    () => [...waiting].sort((a, b) => Number(!a.item.refusal) - Number(!b.item.refusal)),
    [waiting],
  );
  return {
    ...useLoadState({ error: null, isEnabled: true, refetch: flushQueue }, true),
    items,
    first: { items, nextCursor: null },
    hasMore: false,
    isLoadingMore: false,
    loadMore() {},
  };
}

async function thenSend(change: (queue: EditQueue) => Promise<void>): Promise<void> {
  const { queue } = openedQueue();
  await change(queue);
  void queue.flush();
}

export const retryItem = ({ id }: QueueItem): Promise<void> => thenSend((queue) => queue.retry(id));

export const discardItem = ({ id }: QueueItem): Promise<void> =>
  thenSend((queue) => queue.discard(id));

export const confirmReading = ({ id }: QueueItem): Promise<void> =>
  thenSend((queue) => queue.confirmMeter(id));

export const resolveClash = ({ id }: QueueItem, keepTheirs: readonly string[]): Promise<void> =>
  thenSend((queue) => queue.resolve(id, keepTheirs));
