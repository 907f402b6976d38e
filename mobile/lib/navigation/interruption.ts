import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

// Short of memory, Android ends an app that has opened the camera, and starts it afresh after.

const KEY = 'rigyard/left-at';

let isResumed = false;

/** Should the app be ended while `visit` has another one open, it starts again at `address`. */
export async function comingBackTo<Result>(
  address: string,
  visit: () => Promise<Result>,
): Promise<Result> {
  if (Platform.OS !== 'android') return visit();
  await AsyncStorage.setItem(KEY, address);
  return visit().finally(() => AsyncStorage.removeItem(KEY));
}

export async function takeInterruptedAddress(): Promise<string | null> {
  const address = await AsyncStorage.getItem(KEY);
  isResumed = address !== null;
  if (isResumed) await AsyncStorage.removeItem(KEY);
  return address;
}

/** True once, after the app has started again where it was ended. */
export function claimResumption(): boolean {
  const wasResumed = isResumed;
  isResumed = false;
  return wasResumed;
}
