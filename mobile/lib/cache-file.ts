import { File, Paths } from 'expo-file-system';

/** An unused place in the cache. The name may come from a machine's, so it is made safe. */
export function cacheFile(fileName: string): File {
  const file = new File(Paths.cache, fileName.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
  if (file.exists) file.delete();
  return file;
}
