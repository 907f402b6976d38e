import { html, trustedMarkup, type Markup } from './html';

// No page size is set, so the same document fits A4 and Letter.
const STYLES = `
  @page { margin: 16mm; }
  * { box-sizing: border-box; }
  body { margin: 0; color: #111; background: #fff; overflow-wrap: anywhere;
    font: 10.5pt/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
  h1 { margin: 0 0 4pt; font-size: 24pt; line-height: 1.15; letter-spacing: -0.5pt; }
  h2 { margin: 18pt 0 4pt; break-after: avoid; }
  h2, th { color: #555; font-size: 8pt; letter-spacing: 0.8pt; text-transform: uppercase; }
  p { margin: 0 0 4pt; }
  table { width: 100%; margin: 10pt 0; border-collapse: collapse; }
  th, td { padding: 6pt 10pt 6pt 0; border-bottom: 0.5pt solid #ccc; text-align: left; vertical-align: top; }
  th { border-bottom-color: #111; white-space: nowrap; }
  th:last-child, td:last-child { padding-right: 0; }
  tr, .keep { break-inside: avoid; }
  .row { display: flex; justify-content: space-between; gap: 24pt; }
  .muted { color: #555; }
  .num { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .total { font-size: 12pt; font-weight: 700; }
  .stamp { display: inline-block; padding: 2pt 8pt; border: 1.5pt solid; border-radius: 4pt;
    font-weight: 700; letter-spacing: 1pt; text-transform: uppercase; }
`;

interface Sheet {
  title: string;
  body: Markup;
  css?: string;
  head?: Markup;
}

/** A whole document, black on white. */
export const paper = ({ title, body, css = '', head }: Sheet): Markup =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${head} ${trustedMarkup(`<style>${STYLES}${css}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
