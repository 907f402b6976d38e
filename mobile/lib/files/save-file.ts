import { api } from '@/api/client';
import { handOverFile } from './hand-over';

/** Fetches a CSV export with the session's token, which a plain link could not send. */
export async function saveServerFile(
  path: string,
  fileName: string,
  params?: object,
): Promise<void> {
  const text = await api.text(path, params);
  // Decoding drops the byte order mark, which Excel needs to read accents.
  await handOverFile(text.replace(/^\uFEFF?/, '\uFEFF'), fileName, 'text/csv');
}
