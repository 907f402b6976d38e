import type { Instant, Invoice, Money } from '@rigyard/core';
import { readStored, writeDurably } from '../storage/stored';

/** Where an invoice stood when this device last verified it. */
export interface SeenSeal extends Partial<Pick<Invoice, 'number' | 'currency'>> {
  seal: string;
  balance?: Money;
}

export interface Seen {
  last?: SeenSeal;
  /** One that the server no longer has, and when the person accepted that. */
  lost?: SeenSeal & { acceptedAt: Instant };
}

// Apart from the cache, which is dropped to make room and on signing out.
const slotOf = (userId: string, invoiceId: string): string =>
  `rigyard/seals/${userId}/${invoiceId.toLowerCase()}`;

export const seenSealOf = ({ seal, number, balance, currency }: Invoice): SeenSeal | undefined =>
  seal === null ? undefined : { seal, number, balance, currency };

export async function readSeen(userId: string, invoiceId: string): Promise<Seen> {
  const stored = await readStored<Seen | string>(slotOf(userId, invoiceId));
  // Format 1 held the seal alone.
  return typeof stored === 'string' ? { last: { seal: stored } } : (stored ?? {});
}

export const writeSeen = (userId: string, invoiceId: string, seen: Seen): Promise<void> =>
  writeDurably(slotOf(userId, invoiceId), seen);

/** From now on the history is held to `shown`, the very one that the person looked at. */
export async function acceptLoss(
  userId: string,
  invoiceId: string,
  shown?: Invoice,
): Promise<void> {
  const { last, lost } = await readSeen(userId, invoiceId);
  await writeSeen(userId, invoiceId, {
    last: shown && seenSealOf(shown),
    lost: last ? { ...last, acceptedAt: new Date().toISOString() } : lost,
  });
}
