import { shareAsync } from 'expo-sharing';
import { cacheFile } from './cache-file';

/** Opens the share sheet, from which the file can be saved or sent. */
export async function handOverCsv(text: string, fileName: string): Promise<void> {
  const file = cacheFile(fileName);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
