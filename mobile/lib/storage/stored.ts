import AsyncStorage from '@react-native-async-storage/async-storage';

export async function readStored<Value>(key: string): Promise<Value | null> {
  const text = await AsyncStorage.getItem(key);
  return text === null ? null : (JSON.parse(text) as Value);
}

export const keysUnder = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const removeUnder = async (prefix: string): Promise<void> =>
  AsyncStorage.multiRemove(await keysUnder(prefix));

export const CACHE_PREFIX = 'rigyard/cache/';

/** For what cannot be fetched again. If storage is full, the cache gives up its place. */
export async function writeDurably(key: string, value: unknown): Promise<void> {
  const text = JSON.stringify(value);
  try {
    await AsyncStorage.setItem(key, text);
  } catch {
    await removeUnder(CACHE_PREFIX);
    await AsyncStorage.setItem(key, text);
  }
}
