import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { cacheFile } from './cache-file';
import type { Markup } from './html';

// iOS takes its margins from here, in points, and Android from the stylesheet.
const margins = { top: 45, right: 45, bottom: 45, left: 45 };

export async function printDocument({ source }: Markup): Promise<void> {
  try {
    await printAsync({ html: source, margins });
  } catch (error) {
    // iOS reports a closed print dialog as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function savePdf({ source }: Markup, fileName: string): Promise<void> {
  const { uri } = await printToFileAsync({ html: source, margins });
  const named = cacheFile(fileName.replace(/(\.pdf)?$/, '.pdf'));
  new File(uri).move(named);
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
