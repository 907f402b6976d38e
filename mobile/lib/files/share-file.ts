import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** An unused place in the cache. The name may come from a machine's, so it is made safe. */
export function cacheFile(fileName: string): File {
  const file = new File(Paths.cache, fileName.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-'));
  if (file.exists) file.delete();
  return file;
}

/** Opens the share sheet, from which the file can be saved or sent. It may still be open after. */
export async function shareFile({ uri }: File, mimeType: string): Promise<void> {
  const sharing = shareAsync(uri, { mimeType });
  // iOS never answers once someone has chosen an app and then cancelled in it.
  if (Platform.OS !== 'ios') await sharing;
}
