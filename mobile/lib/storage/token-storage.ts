import * as SecureStore from 'expo-secure-store';

const KEY = 'rigyard.token';

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY);

// By default iOS refuses a read while the phone is locked, and lets a backup carry the token off.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const writeToken = (token: string | null): Promise<void> =>
  token === null ? SecureStore.deleteItemAsync(KEY) : SecureStore.setItemAsync(KEY, token, ACCESS);
