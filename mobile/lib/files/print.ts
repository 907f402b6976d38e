import type { Markup } from '@rigyard/core';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { deviceRegion } from '../device/locale';
import { SERVER_URL } from '../server/server-url';
import { cacheFile, shareFile } from './share-file';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'PR', 'CL', 'CO', 'VE', 'CR', 'GT', 'PA', 'SV'];

/** In points. Left alone, every PDF would be on Letter paper. */
const page = (): FilePrintOptions => ({
  ...(LETTER_REGIONS.includes(deviceRegion() ?? '')
    ? { width: 612, height: 792 }
    : { width: 595, height: 842 }),
  // Android takes its margins from the stylesheet.
  margins: { top: 45, right: 45, bottom: 45, left: 45 },
});

/** A logo is named by its path on the server. */
const withBase = (source: string): string =>
  source.replace('<head>', `<head><base href="${SERVER_URL}/" />`);

export async function printDocument({ source }: Markup): Promise<void> {
  try {
    await printAsync({ html: withBase(source), ...page() });
  } catch (error) {
    // iOS reports a closed print dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function savePdf({ source }: Markup, fileName: string): Promise<void> {
  const { uri } = await printToFileAsync({ html: withBase(source), ...page() });
  const named = cacheFile(fileName.replace(/(\.pdf)?$/, '.pdf'));
  await new File(uri).move(named);
  await shareFile(named, 'application/pdf');
}
