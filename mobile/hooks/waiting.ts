import { useFocusEffect } from '@react-navigation/native';
import type { MeterAnswer } from '@rigyard/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { EditQueue } from '@/store/queue/engine';
import { isClash, type QueueItem } from '@/store/queue/items';
import { blockedItems, discardedWith } from '@/store/queue/rules';
import { openedQueue, readQueue, recheckQueue, useQueueStore } from '@/store/queue/store';
import type { PagedList } from './use-paged-list';
import { useLoadState } from './use-screen-query';

/** While a clash is on screen, so that nobody chooses against a value that has since changed. */
const RECHECK_EVERY_MS = 10_000;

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
  const hasClash = waiting.some(({ item }) => isClash(item));
  useFocusEffect(
    useCallback(() => {
      if (!hasClash) return undefined;
      void recheckQueue();
      const timer = setInterval(recheckQueue, RECHECK_EVERY_MS);
      return () => clearInterval(timer);
    }, [hasClash]),
  );
  const items = useMemo(
    () => [...waiting].sort((a, b) => Number(!a.item.refusal) - Number(!b.item.refusal)),
    [waiting],
  );
  return {
    ...useLoadState({ error: null, refetch: recheckQueue }, true),
    items,
    first: { items, nextCursor: null },
    hasMore: false,
    isLoadingMore: false,
    loadMore() {},
  };
}

/** What waits on this device for someone to sign in again. */
export function useStrandedItems(): QueueItem[] {
  const [items, setItems] = useState<QueueItem[]>([]);
  useEffect(() => void readQueue().then((stored) => setItems(stored.items)), []);
  return items;
}

export const useUnreadableCount = (): number => useQueueStore(({ unreadable }) => unreadable);

async function thenSend<Result>(change: (queue: EditQueue) => Promise<Result>): Promise<Result> {
  const { queue } = openedQueue();
  const result = await change(queue);
  void queue.flush();
  return result;
}

export const retryItem = ({ id }: QueueItem): Promise<void> => thenSend((queue) => queue.retry(id));

export const discardItem = ({ id }: QueueItem): Promise<void> =>
  thenSend((queue) => queue.discard(id));

export const undoDeletion = ({ id }: QueueItem): Promise<boolean> =>
  thenSend((queue) => queue.undo(id));

export const confirmReading = ({ id }: QueueItem, answer: MeterAnswer): Promise<void> =>
  thenSend((queue) => queue.confirmMeter(id, answer));

export const resolveClash = ({ id }: QueueItem, keepTheirs: readonly string[]): Promise<void> =>
  thenSend((queue) => queue.resolve(id, keepTheirs));
