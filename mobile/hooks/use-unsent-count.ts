import { useQueueStore } from '@/store/queue/store';

/** How many changes signing out would lose. */
export const useUnsentCount = (): number =>
  useQueueStore(({ items, unreadable }) => items.length + unreadable);

export const useRefusedCount = (): number =>
  useQueueStore(({ items }) => items.filter(({ refusal }) => refusal).length);
