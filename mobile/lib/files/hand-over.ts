import { cacheFile, shareFile } from './share-file';

export async function handOverFile(
  content: string | ArrayBuffer,
  fileName: string,
  type: string,
): Promise<void> {
  const file = cacheFile(fileName);
  file.create();
  // As bytes, since iOS drops the byte order mark from a string.
  file.write(
    typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content),
  );
  await shareFile(file, type);
}
