// Only each library's native half is replaced. The answers follow its Swift and Kotlin source.
import { Platform } from 'react-native';

/** Expo names a native exception's code after its class: `KeyChainException` is `ERR_KEY_CHAIN`. */
export const nativeError = (codes: { ios?: string; android?: string }) =>
  Object.assign(new Error('Call to function has been rejected.'), { code: Platform.select(codes) });

export const permission = (granted: boolean) => ({
  granted,
  status: granted ? 'granted' : 'denied',
  canAskAgain: granted,
  expires: 'never',
});
