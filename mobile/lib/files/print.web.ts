import type { Markup } from '@rigyard/core';

let frame: HTMLIFrameElement | undefined;

/** On the web expo-print prints the page itself, so the document gets a frame of its own. */
export function printDocument({ source }: Markup): Promise<void> {
  frame?.remove();
  const next = document.createElement('iframe');
  frame = next;
  next.title = 'Print';
  next.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  next.srcdoc = source;
  return new Promise((resolve) => {
    next.onload = () => {
      next.contentWindow?.print();
      resolve();
    };
    document.body.append(next);
  });
}

/** A browser's print dialog is where it saves a PDF. */
export const savePdf: (paper: Markup, fileName: string) => Promise<void> = printDocument;
