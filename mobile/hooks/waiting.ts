import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { EditQueue } from '@/store/queue/engine';
import type { QueueItem } from '@/store/queue/items';
import { blockedItems, discardedWith } from '@/store/queue/rules';
import { openedQueue, useQueueStore } from '@/store/queue/store';

export { flushQueue as sendNow } from '@/store/queue/store';

export const useQueued = (isWanted: (item: QueueItem) => boolean): QueueItem[] =>
  useQueueStore(useShallow(({ items }) => items.filter(isWanted)));

export interface Waiting {
  item: QueueItem;
  /** It was not refused itself, but depends on an item that was. */
  isHeld: boolean;
  /** How many other items would be discarded with it. */
  dependents: number;
}

/** All unsent work in the order it will be sent, or one machine's. */
export function useWaiting(machineId?: string): Waiting[] {
  const items = useQueued((item) => machineId === undefined || item.machineId === machineId);
  return useMemo(() => {
    const blocked = new Set(blockedItems(items));
    return items.map((item) => ({
      item,
      isHeld: blocked.has(item) && !item.refusal,
      dependents: item.refusal ? discardedWith(item, items).length - 1 : 0,
    }));
  }, [items]);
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
