import type { Markup } from '@rigyard/core';

let frame: HTMLIFrameElement | undefined;

/** Chrome on Android prints the page around a frame, so until the next touch that is the document too. */
function printInPlaceOfApp({ documentElement }: Document): void {
  const copy = Object.assign(document.createElement('div'), { id: 'paper' });
  copy.attachShadow({ mode: 'closed' }).append(documentElement.cloneNode(true));
  document.getElementById('paper')?.remove();
  document.body.prepend(copy);
  for (const event of ['pointerdown', 'keydown']) {
    addEventListener(event, () => copy.remove(), { once: true, capture: true });
  }
}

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
      printInPlaceOfApp(next.contentDocument!);
      next.contentWindow?.print();
      resolve();
    };
    document.body.append(next);
  });
}

/** A browser's print dialog is where it saves a PDF. */
export const savePdf: (paper: Markup, fileName: string) => Promise<void> = printDocument;
