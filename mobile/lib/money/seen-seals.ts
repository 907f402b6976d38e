import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Instant, Invoice, Money } from '@rigyard/core';
import { keysUnder, readStored, writeDurably } from '../storage/stored';

/** Where an invoice, or a customer's held money, stood when this device last verified it. */
export interface SeenSeal extends Partial<Pick<Invoice, 'number' | 'currency'>> {
  seal: string;
  balance?: Money;
}

export interface Seen {
  last?: SeenSeal;
  /** One that the server no longer has, and when the person accepted that. */
  lost?: SeenSeal & { acceptedAt: Instant };
}

// Apart from the cache, which is dropped to make room.
const READABLE = 'rigyard/seals/';

const slotOf = (userId: string, recordId: string): string =>
  `${READABLE}${userId}/${recordId.toLowerCase()}`;

const blindSlotOf = (slot: string): string =>
  `rigyard/bare-seals/${bytesToHex(sha256(utf8ToBytes(slot)))}`;

export const seenSealOf = ({ seal, number, balance, currency }: Invoice): SeenSeal | undefined =>
  seal === null ? undefined : { seal, number, balance, currency };

async function readSlot(slot: string): Promise<Seen | null> {
  const stored = await readStored<Seen | string>(slot);
  // Format 1 held the seal alone.
  return typeof stored === 'string' ? { last: { seal: stored } } : stored;
}

export async function readSeen(userId: string, recordId: string): Promise<Seen> {
  const slot = slotOf(userId, recordId);
  return (await readSlot(slot)) ?? (await readSlot(blindSlotOf(slot))) ?? {};
}

/** Of every other account only hashes stay, which say nothing and still show up a rewrite. */
export async function blindSeals(signedInUserId: string | null): Promise<void> {
  for (const slot of await keysUnder(READABLE)) {
    if (slot.startsWith(`${READABLE}${signedInUserId}/`)) continue;
    const seen = await readSlot(slot);
    if (!seen) continue;
    const { last, lost } = seen;
    await writeDurably(blindSlotOf(slot), {
      last: last && { seal: last.seal },
      lost: lost && { seal: lost.seal, acceptedAt: lost.acceptedAt },
    });
    await AsyncStorage.removeItem(slot);
  }
}

export const writeSeen = (userId: string, recordId: string, seen: Seen): Promise<void> =>
  writeDurably(slotOf(userId, recordId), seen);

/** From now on the history is held to `shown`, the very one that the person looked at. */
export async function acceptLoss(
  userId: string,
  recordId: string,
  shown?: SeenSeal,
): Promise<void> {
  const { last, lost } = await readSeen(userId, recordId);
  await writeSeen(userId, recordId, {
    last: shown,
    lost: last ? { ...last, acceptedAt: new Date().toISOString() } : lost,
  });
}
