import { heldLabel, TEST_CARD_NOTE } from '../billing/labels';
import type { Statement } from '../billing/reports';
import { shortSeal } from '../billing/seal';
import { formatDay } from '../common/days';
import { formatMoney } from '../numbers/money';
import { html, type Markup } from './html';
import {
  describeMovement,
  describePeriod,
  heldRowDetails,
  joined,
  statementHeldSums,
  statementSums,
} from './money-words';
import { block, moneyDocument, sums, type MoneyDocument } from './parts';

const NAME_IN_TITLE = 40;

function heldPart(statement: Statement): Markup | null {
  const { currency, heldRows } = statement;
  const totals = statementHeldSums(statement);
  if (totals.length === 0) return null;
  const table = html`<table>
    <thead>
      <tr>
        <th>Date</th>
        <th>Details</th>
        <th class="num">Amount</th>
        <th class="num">Held</th>
      </tr>
    </thead>
    <tbody>
      ${heldRows.map(
        (row) =>
          html`<tr>
            <td class="day">${formatDay(row.date)}</td>
            <td>
              ${heldLabel(row)}
              <div class="muted written">${heldRowDetails(row)}</div>
            </td>
            <td class="num">${formatMoney(row.amount, currency)}</td>
            <td class="num">${formatMoney(row.balance, currency)}</td>
          </tr>`,
      )}
    </tbody>
  </table>`;
  return html`<div class="block keep">
    <div class="caption">Held for you, and not taken off the balance</div>
    ${heldRows.length > 0 ? table : null} ${sums(totals, currency)}
  </div>`;
}

export function statementDocument(
  statement: Statement,
  hrefOf?: (invoiceId: string) => string,
): MoneyDocument {
  const { currency, from, to, asOf, opening, closing, rows, seller } = statement;
  const shortName = [...statement.customerName].slice(0, NAME_IN_TITLE).join('').trim();
  return moneyDocument({
    kind: 'Statement',
    number: formatDay(asOf),
    title: `Statement ${formatDay(asOf)}, ${shortName}`,
    seller,
    addressedAs: 'Account of',
    customer: statement,
    facts: [
      ['Period', describePeriod({ from: from ?? undefined, to: from && from > asOf ? to : asOf })],
      ['Currency', currency],
    ],
    headline: `${formatMoney(closing, currency)} owed on ${formatDay(asOf)}`,
    body: html`<table>
        <thead>
          <tr>
            <th>Date</th>
            <th>Invoice and seal</th>
            <th>Details</th>
            <th class="num">Amount</th>
            <th class="num">Balance</th>
          </tr>
        </thead>
        <tbody>
          <tr>
            <td class="day">${from ? formatDay(from) : ''}</td>
            <td></td>
            <td colspan="2">Opening balance</td>
            <td class="num">${formatMoney(opening, currency)}</td>
          </tr>
          ${rows.map((row) => {
            const detail = joined(row.reference, row.testCard && TEST_CARD_NOTE);
            return html`<tr>
              <td class="day">${formatDay(row.date)}</td>
              <td class="day">
                ${hrefOf ? html`<a href="${hrefOf(row.invoiceId)}">${row.invoiceNumber}</a>` : row.invoiceNumber}
                <div class="muted code">${shortSeal(row.seal)}</div>
              </td>
              <td>
                ${describeMovement(row)}
                <div class="muted written">${detail}</div>
              </td>
              <td class="num">${formatMoney(row.amount, currency)}</td>
              <td class="num">${formatMoney(row.balance, currency)}</td>
            </tr>`;
          })}
        </tbody>
      </table>
      ${sums(statementSums(statement), currency)} ${heldPart(statement)}
      ${block('How to pay', closing > 0 ? seller.howToPay : '')}
      <div class="seal keep">
        Each seal stands in that invoice’s history in Rigyard, which is tamper-evident.
      </div>`,
  });
}
