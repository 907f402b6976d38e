import { cacheFile, shareFile } from './share-file';

export async function handOverCsv(text: string, fileName: string): Promise<void> {
  const file = cacheFile(fileName);
  file.create();
  // As bytes, since iOS drops the byte order mark from a string.
  file.write(new TextEncoder().encode(text));
  await shareFile(file, 'text/csv');
}
