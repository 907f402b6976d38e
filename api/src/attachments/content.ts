import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { invalid } from '../common/api-error';
import type { KindRules } from './attachment';
import { resizePhoto, type ResizedPhoto } from './resize-photo';

export type Content =
  | { mediaType: 'application/pdf'; uploadPath: string }
  | ({ mediaType: 'image/jpeg' } & ResizedPhoto);

// Some writers put a byte order mark before a PDF's first mark, or padding after its last.
const [PDF_HEAD_BYTES, PDF_TAIL_BYTES] = [16, 64 * 1024];

async function isWholePdf(path: string): Promise<boolean> {
  const start = Math.max(0, (await stat(path)).size - PDF_TAIL_BYTES);
  return (
    (await buffer(createReadStream(path, { end: PDF_HEAD_BYTES }))).includes('%PDF-') &&
    (await buffer(createReadStream(path, { start }))).includes('%%EOF')
  );
}

/** Judges an upload by what it holds, whatever its name or declared type. */
export async function contentOf(uploadPath: string, { takesPdf }: KindRules): Promise<Content> {
  if (takesPdf && (await isWholePdf(uploadPath))) {
    return { mediaType: 'application/pdf', uploadPath };
  }
  const photo = await resizePhoto(uploadPath);
  if (photo) return { mediaType: 'image/jpeg', ...photo };
  const [noun, first] = takesPdf ? ['a PDF or photo', 'PDF, JPEG'] : ['a photo', 'JPEG'];
  throw invalid({
    file: `This is not ${noun} that can be read. Use a ${first}, PNG or WebP; save a HEIC photo as JPEG first.`,
  });
}
