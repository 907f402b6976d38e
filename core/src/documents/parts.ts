import { isHistoryInDoubt, type HistoryCheck } from '../billing/history-check';
import type { Seller } from '../billing/invoices';
import { shortSeal } from '../billing/seal';
import { formatMoney } from '../numbers/money';
import { html, type Markup } from './html';
import type { SumRow } from './money-words';
import { paper } from './paper';

export interface MoneyDocument {
  /** Also the name of its file. */
  title: string;
  markup: Markup;
  /** What `markup` has in its body, for a link's page. */
  content: Markup;
  /** What it was made from, for its mail. */
  layout: Layout;
}

const CSS = `
body { font-size: 9.5pt; line-height: 1.4; }
th, td { padding-top: 4pt; padding-bottom: 4pt; }
.letterhead { display: flex; justify-content: space-between; gap: 32px; padding-bottom: 18px; border-bottom: 2px solid #000; }
.letterhead h1 { margin: 0; font-size: 24pt; line-height: 1.1; letter-spacing: -0.02em; }
.letterhead .name { font-size: 14pt; font-weight: 700; line-height: 1.25; margin-bottom: 4px; }
.logo { display: block; max-width: 200px; max-height: 64px; margin-bottom: 10px; }
.terms { margin-top: 22px; font-size: 8pt; color: #333; }
.kind { flex: none; text-align: right; }
.kind .number { font-size: 12pt; margin-top: 4px; }
.mark { display: inline-block; margin-top: 8px; padding: 2px 10px; border: 1.5px solid #000; border-radius: 4px; font-size: 9pt; font-weight: 700; letter-spacing: 0.12em; text-transform: uppercase; }
.parties { display: flex; justify-content: space-between; gap: 32px; margin: 22px 0; }
.caption { font-size: 7.5pt; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; color: #555; margin-bottom: 4px; }
.written { white-space: pre-line; overflow-wrap: anywhere; }
.facts { flex: none; max-width: 55%; }
.pair { display: flex; justify-content: space-between; gap: 28px; padding: 2px 0; font-variant-numeric: tabular-nums; }
.pair > :first-child { flex: none; }
.pair > :last-child { text-align: right; overflow-wrap: anywhere; }
.headline { margin: 0 0 18px; font-size: 16pt; font-weight: 700; letter-spacing: -0.01em; }
.sums { width: fit-content; min-width: 44%; margin: 10px 0 0 auto; }
.sums .pair { padding: 3px 0; }
.sums .result { border-top: 1px solid #000; font-weight: 700; }
.sums .result:last-child { font-size: 12pt; }
.block { margin-top: 22px; }
.online { display: flex; align-items: center; gap: 16px; }
.online svg { flex: none; width: 26mm; height: 26mm; }
.day { white-space: nowrap; }
.sums, .seal { break-before: avoid; }
.seal { margin-top: 22px; padding-top: 10px; border-top: 1px solid #ccc; font-size: 8pt; color: #555; }
.code { font-family: Menlo, Consolas, monospace; font-size: 7.5pt; }
.seal b { color: #000; }
`;

const asCssText = (text: string): string =>
  text.replace(/[^\w -]/gu, (character) => `\\${character.codePointAt(0)?.toString(16)} `);

// A loose sheet still says what it belongs to. Printers without margin boxes leave this out.
const footer = (title: string): string => `@page {
  @bottom-left { content: "${asCssText(title)}"; font: 8pt sans-serif; color: #555; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt sans-serif; color: #555; }
}`;

export const documentCss = (title: string): string => CSS + footer(title);

interface Layout {
  kind: string;
  number: string;
  /** For the file's name and the foot of each page, where the number is not enough. */
  title?: string;
  /** A word in a box: Draft, Void, Paid. */
  mark?: string;
  seller: Omit<Seller, 'logo'> & { logo?: { url: string } };
  addressedAs: string;
  customer: { customerName: string; customerDetails: string };
  /** Those with no value are left out. */
  facts: [label: string, value: string | null][];
  headline: string;
  body: Markup;
}

export const block = (caption: string, text: string): Markup | null =>
  text
    ? html`<div class="block keep">
        <div class="caption">${caption}</div>
        <div class="written">${text}</div>
      </div>`
    : null;

/** Small print, which may run over pages. */
export const termsBlock = (terms: string | undefined): Markup | null =>
  terms
    ? html`<div class="terms">
        <div class="caption">Terms</div>
        <div class="written">${terms}</div>
      </div>`
    : null;

export const sums = (rows: SumRow[], currency: string): Markup =>
  html`<div class="sums keep">
    ${rows.map(
      ({ label, amount, strong }) =>
        html`<div class="pair ${strong ? 'result' : ''}">
          <span>${label}</span><span>${formatMoney(amount, currency)}</span>
        </div>`,
    )}
  </div>`;

export function sealBlock(
  seal: string | null,
  check: HistoryCheck,
  record = 'the invoice',
): Markup {
  const isBroken = isHistoryInDoubt(check);
  const meaning = isBroken
    ? html`<b>The history did not match its seals when this was printed.</b>`
    : html`The same seal stands in ${record}’s history in Rigyard, which is tamper-evident.`;
  if (seal === null && !isBroken)
    return html`<div class="seal keep">Not sent, so not sealed.</div>`;
  return html`<div class="seal keep">
    <b>Seal ${shortSeal(seal ?? '')}</b> · ${meaning}
    <div class="code">${seal ?? ''}</div>
  </div>`;
}

/** The frame of every money document: who, to whom, its facts and its one figure. */
export function moneyDocument(layout: Layout): MoneyDocument {
  const { kind, number, mark, seller, addressedAs, customer, facts, headline, body } = layout;
  const { title = `${kind} ${number}` } = layout;
  const content = html`<div class="letterhead">
      <div>
        ${seller.logo && html`<img class="logo" alt="" src="${seller.logo.url}" />`}
        <div class="name written">${seller.name}</div>
        <div class="muted written">${seller.address}</div>
        <div class="muted written">${seller.phone}</div>
        <div class="muted written">${seller.taxNumber && `Tax number ${seller.taxNumber}`}</div>
      </div>
      <div class="kind">
        <h1>${kind}</h1>
        <div class="number">${number}</div>
        ${mark ? html`<div class="mark">${mark}</div>` : null}
      </div>
    </div>
    <div class="parties">
      <div>
        <div class="caption">${addressedAs}</div>
        <b class="written">${customer.customerName}</b>
        <div class="muted written">${customer.customerDetails}</div>
      </div>
      <div class="facts">
        ${facts.map(([label, value]) =>
          value
            ? html`<div class="pair"><span class="muted">${label}</span><span>${value}</span></div>`
            : null,
        )}
      </div>
    </div>
    <div class="headline">${headline}</div>
    ${body}`;
  return {
    title,
    content,
    layout,
    markup: paper({ title, body: content, css: documentCss(title) }),
  };
}
