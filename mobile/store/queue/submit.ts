import { ApiFailure, type FailureCode } from '@/lib/server/failure';
import type { Outcome } from '@/lib/server/outcome';
import { useConnectionStore } from '../connection';
import type { Draft } from './items';
import { pendingDeletionOf } from './rules';
import { openedQueue, useQueueStore } from './store';

/** Long enough for a good connection to answer, short enough not to be felt on a bad one. */
const SAVE_WAIT_MS = 500;
/** A refused delete leads to Archive, which is worth a longer wait. */
export const DELETE_WAIT_MS = 3000;

// Best put right in the form that is still open.
const FOR_THE_FORM: readonly FailureCode[] = [
  'invalid',
  'already_exists',
  'meter_doubtful',
  'in_use',
  'wrong_state',
];

export const NO_ROOM = new ApiFailure({
  code: 'too_large',
  message: 'This device has no room to keep the change. Free some space, then try again.',
});

const BEING_DELETED = new ApiFailure({
  code: 'wrong_state',
  message: 'This is waiting to be deleted. To change it, first undo that in Unsent changes.',
});

export async function enqueue(draft: Draft): Promise<string> {
  if (pendingDeletionOf(draft, useQueueStore.getState().items)) throw BEING_DELETED;
  const { queue } = openedQueue();
  const id = await queue.add(draft).catch(() => Promise.reject(NO_ROOM));
  void queue.flush();
  return id;
}

/** Ends when the item is sent or refused, the connection is found to be down, or time is up. */
function verdictOn(id: string, waitMs: number): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
      resolve();
    };
    const check = (): void => {
      const item = useQueueStore.getState().items.find((other) => other.id === id);
      if (!item || item.refusal || useConnectionStore.getState().isOffline) end();
    };
    const timer = setTimeout(end, waitMs);
    const stops = [useQueueStore.subscribe(check), useConnectionStore.subscribe(check)];
    check();
  });
}

/** Queues an edit. If the server refuses it at once, it is taken back and the refusal thrown. */
export async function submit(draft: Draft, waitMs = SAVE_WAIT_MS): Promise<Outcome> {
  const earlier = useQueueStore.getState().items;
  const id = await enqueue(draft);
  await verdictOn(id, waitMs);
  const item = useQueueStore.getState().items.find((other) => other.id === id);
  // An edit that joined an earlier one carries work that the form does not hold.
  const isOwnItem = !earlier.some((other) => other.id === id);
  if (item?.refusal && isOwnItem && FOR_THE_FORM.includes(item.refusal.code)) {
    await openedQueue().queue.discard(id);
    throw new ApiFailure(item.refusal);
  }
  if (!item) return 'saved';
  if (item.refusal) return 'refused';
  return useConnectionStore.getState().isOffline ? 'waiting' : 'sending';
}
