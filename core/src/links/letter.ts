import type { Seller } from '../billing/invoices';
import { html, type Markup } from '../documents/html';
import type { SumRow } from '../documents/money-words';
import { formatMoney } from '../numbers/money';

export interface CustomerMail {
  subject: string;
  text: string;
  html: string;
}

export interface Letter {
  /** "Invoice INV-00001". */
  title: string;
  seller: Pick<Seller, 'name' | 'address' | 'phone' | 'howToPay'>;
  customerName: string;
  headline: string;
  /** Those with no value are left out, here and in `notes`. */
  facts?: [label: string, value: string | null][];
  figures: SumRow[];
  currency: string;
  notes?: [caption: string, text: string][];
  action: string;
  url: string;
}

// Mail programs drop style sheets and flex boxes, so it is a table with styles in place.
const CAPTION =
  'margin:24px 0 4px;font-size:12px;font-weight:700;letter-spacing:1.5px;text-transform:uppercase;color:#555';
const CELL = 'padding:8px 0;border-top:1px solid #ddd;vertical-align:top';
const BUTTON =
  'display:block;margin:28px 0;padding:15px;border-radius:14px;background:#000;color:#fff;font-weight:700;text-align:center;text-decoration:none';

const inLines = (text: string): Markup[] =>
  text.split('\n').map((line, index) => html`${index > 0 && html`<br />`}${line}`);

/** The same words as plain text and as HTML. */
export function mailOf(letter: Letter): CustomerMail {
  const { title, seller, customerName, headline, currency, action, url } = letter;
  const subject = `${title} from ${seller.name}`.replace(/[\s\p{Cc}]+/gu, ' ');
  const facts = (letter.facts ?? []).flatMap(([label, value]) =>
    value ? `${label}: ${value}` : [],
  );
  const opening = [`${title} for ${customerName}`, ...facts].join('\n');
  const figures = letter.figures.map((row) => ({
    ...row,
    text: formatMoney(row.amount, currency),
  }));
  const notes = (letter.notes ?? []).filter(([, text]) => text);
  const signature = [seller.name, seller.address, seller.phone].filter(Boolean).join('\n');

  const text = [
    headline,
    opening,
    figures.map((row) => `${row.label}: ${row.text}`).join('\n'),
    ...notes.map(([caption, words]) => `${caption}:\n${words}`),
    `${action}, with no sign-in:\n${url}`,
    signature,
  ];
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="margin:0;padding:0 20px 24px;background:#fff;color:#111">
        <div
          style="max-width:560px;margin:0 auto;font:16px/1.45 -apple-system,Roboto,Arial,sans-serif;word-break:break-word"
        >
          <p style="${CAPTION}">${seller.name}</p>
          <h1 style="margin:0;font-size:26px;line-height:1.2">${headline}</h1>
          <p style="margin:12px 0 20px;color:#555">${inLines(opening)}</p>
          <table style="width:100%;border-collapse:collapse">
            ${figures.map(
              (row) =>
                html`<tr style="font-weight:${row.strong ? 700 : 400}">
                  <td style="${CELL}">${inLines(row.label)}</td>
                  <td style="${CELL};padding-left:16px;text-align:right;white-space:nowrap">
                    ${row.text}
                  </td>
                </tr>`,
            )}
          </table>
          ${notes.map(
            ([caption, words]) =>
              html`<p style="${CAPTION}">${caption}</p>
                <p style="margin:0">${inLines(words)}</p>`,
          )}
          <a href="${url}" rel="noreferrer" style="${BUTTON}">${action}</a>
          <p style="margin:0;font-size:14px;color:#555">${inLines(signature)}</p>
        </div>
      </body>
    </html>`;
  return { subject, text: text.join('\n\n'), html: page.source };
}
