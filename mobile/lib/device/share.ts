import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { SERVER_URL } from '../server/server-url';

/** An address that opens for anyone, with or without the phone app. */
export const appLink = (path: string): string => SERVER_URL + path;

/** Browsers copy the link, since few have a share sheet. The caller should then say so. */
export async function shareLink(url: string, title: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web') {
    await setStringAsync(url);
    return 'copied';
  }
  // Android ignores `url`.
  await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title });
  return 'shared';
}
