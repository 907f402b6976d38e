import { useQueueStore } from '@/store/queue/store';

/** How many changes signing out would lose. */
export const useUnsentCount = (): number => useQueueStore(({ items }) => items.length);
