import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRefusal, toFailure } from '@/lib/server/failure';
import { newId } from '@/lib/device/new-id';
import { readStored, removeUnder, writeDurably } from '@/lib/storage/stored';

const prefixOf = (userId: string): string => `rigyard/keys/${userId}/`;

async function keyIn(slot: string): Promise<string> {
  const key = (await readStored<string>(slot)) ?? newId();
  await writeDurably(slot, key);
  return key;
}

// A double tap asks twice before the first key has been stored.
const inUse = new Map<string, Promise<string>>();

/**
 * Sends a write under a key that stays on the device until the server has answered. The same
 * request then gets the same key, even after a restart, and so takes effect once.
 */
export async function withRequestKey<Answer>(
  userId: string,
  request: unknown,
  send: (key: string) => Promise<Answer>,
): Promise<Answer> {
  const slot = prefixOf(userId) + bytesToHex(sha256(utf8ToBytes(JSON.stringify(request))));
  const key = inUse.get(slot) ?? keyIn(slot);
  inUse.set(slot, key);
  try {
    const answer = await send(await key);
    await AsyncStorage.removeItem(slot);
    return answer;
  } catch (error) {
    if (isRefusal(toFailure(error))) await AsyncStorage.removeItem(slot);
    throw error;
  } finally {
    inUse.delete(slot);
  }
}

export const forgetRequestKeys = (userId: string): Promise<void> => removeUnder(prefixOf(userId));
