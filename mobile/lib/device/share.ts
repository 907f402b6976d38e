import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { SERVER_URL } from '../server/server-url';

/** An address that opens for anyone, with or without the phone app. */
export const appLink = (path: string): string => SERVER_URL + path;

/** False if the browser refused. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text);

export const hasShareSheet = (): boolean => Platform.OS !== 'web' || 'share' in navigator;

// Android ignores `url`.
export const openShareSheet = (url: string, title: string): Promise<unknown> =>
  Share.share(Platform.OS === 'android' ? { message: url, title } : { url, title });

/** Browsers copy the link, since few have a share sheet. The caller should then say so. */
export async function shareLink(url: string, title: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web') {
    await copyText(url);
    return 'copied';
  }
  await openShareSheet(url, title);
  return 'shared';
}
