import { checkHistory } from '../billing/history-check';
import { addDays, formatDay } from '../common/days';
import { html, type Markup } from '../documents/html';
import { invoiceDocument } from '../documents/invoice';
import { paper } from '../documents/paper';
import { documentCss, type MoneyDocument } from '../documents/parts';
import { statementDocument } from '../documents/statement';
import { formatMoney } from '../numbers/money';
import { LINK_PAGES, LINK_SCRIPT } from './addresses';
import type { Shared, SharedInvoice, SharedStatement } from './links';
import { PAGE_STYLES } from './page-styles';
import { NOT_CHECKED, problemsIn, warningOf } from './verdict';

/** All that a page is drawn from. The page carries it, so that its script can draw the same. */
export interface PageSource {
  shared: Shared;
  token: string;
  /** An invoice that was opened through a statement's link. */
  isBehindStatement: boolean;
}

const card = (title: string, content: Markup): Markup =>
  html`<section class="card keep">
    <h2>${title}</h2>
    ${content}
  </section>`;

const leadsTo = (href: string, label: string): Markup =>
  html`<a class="button screen" href="${href}">${label}</a>`;

const invoiceHref = (token: string, id: string): string => `${LINK_PAGES}/${token}/${id}`;

function invoiceExtras(
  { invoice, hire }: SharedInvoice,
  { token, isBehindStatement }: PageSource,
): Markup {
  return html`${[
    !!hire?.depositHeld &&
      card(
        'Deposit held',
        html`<p>
          ${formatMoney(hire.depositHeld, invoice.currency)} is held for you on ${hire.number}. It
          is not taken off this balance.
        </p>`,
      ),
    hire && leadsTo(`/api/v1/shared/${token}/invoices/${invoice.id}/handovers`, 'Handover record'),
    isBehindStatement
      ? leadsTo(`${LINK_PAGES}/${token}`, 'Back to the statement')
      : hire?.canBeRated && leadsTo(`/rate?token=${token}`, 'Rate this hire'),
  ]}`;
}

function statementExtras(
  { statement: { from, currency }, unpaid }: SharedStatement,
  token: string,
): Markup {
  const invoices = unpaid.map(
    ({ id, number, dueDate, balance }) =>
      html`<a class="pair" href="${invoiceHref(token, id)}">
        <span>${number}, due ${formatDay(dueDate)}</span>
        <span>${formatMoney(balance, currency)}</span>
      </a>`,
  );
  return html`${[
    unpaid.length > 0 && card('Unpaid today', html`${invoices}`),
    from && leadsTo(`?to=${addDays(from, -1)}`, 'Earlier entries'),
  ]}`;
}

function documentOf({ shared, token }: PageSource): MoneyDocument {
  if ('statement' in shared)
    return statementDocument(shared.statement, (id) => invoiceHref(token, id));
  const { invoice, history: entries } = shared;
  return invoiceDocument({ invoice, entries, check: checkHistory(invoice, entries) });
}

/** Every word and figure of the record that a visitor reads. */
export function sharedRecord(source: PageSource, { content } = documentOf(source)): Markup {
  const { shared, token } = source;
  return html`<div class="document">${content}</div>
    ${'statement' in shared ? statementExtras(shared, token) : invoiceExtras(shared, source)}`;
}

// Safari would turn figures into phone links, and the record would then differ from its source.
const HEAD = html`<meta name="robots" content="noindex, nofollow" />
  <meta name="referrer" content="no-referrer" />
  <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
  <link rel="icon" href="data:," />`;

export function sharedPage(source: PageSource): Markup {
  const document = documentOf(source);
  const problems = problemsIn(source.shared);
  // prettier-ignore
  const record = html`<div id="record" data-source="${JSON.stringify(source)}">${sharedRecord(source, document)}</div>`;
  return paper({
    title: document.title,
    css: documentCss(document.title) + PAGE_STYLES,
    head: html`${HEAD}
      <script defer src="${LINK_PAGES}/${LINK_SCRIPT}"></script>`,
    body: html`<main>
      <div id="verdict" class="screen" role="status">
        ${problems.length > 0 ? warningOf(problems) : NOT_CHECKED}
      </div>
      ${record}
      <button id="print" class="button screen" hidden>Print or save as PDF</button>
    </main>`,
  });
}

/** It names nobody. */
export const refusalPage = (message: string): Markup =>
  paper({
    title: 'Nothing to show',
    css: PAGE_STYLES,
    head: HEAD,
    body: html`<main>
      <p class="caption">Rigyard</p>
      <h1>Nothing to show</h1>
      <p class="card">${message}</p>
    </main>`,
  });
