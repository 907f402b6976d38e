import { checkHistory } from '../billing/history-check';
import type { Statement } from '../billing/reports';
import { shortSeal } from '../billing/seal';
import { html, type Markup } from '../documents/html';
import type { Shared } from './links';

const MOST_PROBLEMS = 3;

function statementProblems({ opening, closing, rows }: Statement): string[] {
  let balance = opening;
  const addsUp = rows.every((row) => (balance += row.amount) === row.balance);
  return addsUp && balance === closing ? [] : ['The balances do not follow from the rows.'];
}

export function problemsIn(shared: Shared): string[] {
  if ('statement' in shared) return statementProblems(shared.statement);
  const check = checkHistory(shared.invoice, shared.history);
  if (check.status === 'verified') return [];
  return check.status === 'broken' ? check.problems : ['The history cannot be checked.'];
}

export const warningOf = (problems: string[]): Markup =>
  html`<b class="unsound">This record does not match its history</b>
    ${problems.slice(0, MOST_PROBLEMS).map((problem) => html`<p>${problem}</p>`)}
    <p>Compare these figures with your own copy before you pay, and tell the business.</p>`;

/** Only the visitor's own browser may say this. */
export const assuranceOf = (shared: Shared): Markup =>
  'statement' in shared
    ? html`<b class="sound">The figures add up</b>
        <p>Open an invoice to have this browser verify its history.</p>`
    : html`<b class="sound">History verified</b>
        <p>
          This browser worked out every total and seal again. Seal
          ${shortSeal(shared.invoice.seal ?? '')}
        </p>`;

export const NOT_CHECKED = html`<b>Not checked by this browser</b>
  <p>With scripts on, it works out the figures again for itself.</p>`;
