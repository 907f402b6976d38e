import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** An unused place in the cache. The name may come from a machine's, so it is made safe. */
export function cacheFile(fileName: string): File {
  const file = new File(Paths.cache, fileName.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-'));
  if (file.exists) file.delete();
  return file;
}

/** Opens the share sheet, from which the file can be saved or sent. */
export const shareFile = ({ uri }: File, mimeType: string): Promise<void> =>
  shareAsync(uri, { mimeType });
