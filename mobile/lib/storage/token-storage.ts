import * as SecureStore from 'expo-secure-store';
import { ApiFailure } from '../server/failure';

const KEY = 'rigyard.token';

/** A keystore that can no longer read its token must lead to Sign in, and not to a blank screen. */
export const readToken = (): Promise<string | null> =>
  SecureStore.getItemAsync(KEY).catch(() => null);

// By default iOS refuses a read while the phone is locked, and lets a backup carry the token off.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function writeToken(token: string | null): Promise<void> {
  // Signing out must go on regardless. Without the stored account, a token is never taken up.
  if (token === null) return SecureStore.deleteItemAsync(KEY).catch(() => {});
  try {
    await SecureStore.setItemAsync(KEY, token, ACCESS);
  } catch {
    const message = 'This phone could not keep your sign-in. Restart it, then sign in again.';
    throw new ApiFailure({ code: 'internal', message });
  }
}
