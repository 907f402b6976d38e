import { TEST_CARD_NOTE } from '../billing/labels';
import type { Statement } from '../billing/reports';
import { shortSeal } from '../billing/seal';
import { formatDay } from '../common/days';
import { formatMoney } from '../numbers/money';
import { html } from './html';
import { describeMovement, describePeriod, joined, statementSums } from './money-words';
import { block, moneyDocument, sums, type MoneyDocument } from './parts';

const NAME_IN_TITLE = 40;

export function statementDocument(statement: Statement): MoneyDocument {
  const { currency, from, to, opening, closing, rows, seller } = statement;
  const shortName = [...statement.customerName].slice(0, NAME_IN_TITLE).join('').trim();
  return moneyDocument({
    kind: 'Statement',
    number: formatDay(to),
    title: `Statement ${formatDay(to)}, ${shortName}`,
    seller,
    addressedAs: 'Account of',
    customer: statement,
    facts: [
      ['Period', describePeriod({ from: from ?? undefined, to })],
      ['Currency', currency],
    ],
    headline: `${formatMoney(closing, currency)} owed on ${formatDay(to)}`,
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
                ${row.invoiceNumber}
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
      ${sums(statementSums(statement), currency)}
      ${block('How to pay', closing > 0 ? seller.howToPay : '')}
      <div class="seal keep">
        Each seal stands in that invoice’s history in Rigyard, which is tamper-evident.
      </div>`,
  });
}
