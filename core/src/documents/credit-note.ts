import type { InvoiceWithHistory } from '../billing/history-check';
import { CARD_REFUND_LABELS, TEST_CARD_NOTE } from '../billing/labels';
import type { HistoryEntry } from '../billing/seal';
import { formatDay } from '../common/days';
import { formatMoney } from '../numbers/money';
import { sumOf } from '../numbers/totals';
import { html } from './html';
import { describeMovement, joined, taxLabel } from './money-words';
import { block, moneyDocument, sealBlock, sums, type MoneyDocument } from './parts';

/** For a `credit` entry, with the refunds that it made. */
export function creditNoteDocument(
  { invoice, entries, check }: InvoiceWithHistory,
  credit: HistoryEntry,
): MoneyDocument {
  const { currency } = invoice;
  const money = (amount: number): string => formatMoney(amount, currency);
  const refunds = entries.filter(
    ({ kind, creditNumber }) => kind === 'refund' && creditNumber === credit.creditNumber,
  );
  const offBalance = credit.amount - sumOf(refunds.map(({ amount }) => amount));
  const beforeTax = credit.amount - credit.tax;
  const applied = refunds.map((refund) =>
    joined(
      describeMovement(refund),
      money(refund.amount),
      refund.testCard ? TEST_CARD_NOTE : refund.cardRefund && CARD_REFUND_LABELS[refund.cardRefund],
    ),
  );
  if (offBalance > 0) applied.unshift(joined('Taken off the balance', money(offBalance)));
  applied.push(joined('Balance afterwards', money((refunds.at(-1) ?? credit).balance)));
  const subject =
    credit.deposit > 0
      ? `Return of ${money(beforeTax)} of the ${money(credit.deposit)} deposit`
      : `Credit against invoice ${invoice.number}`;
  return moneyDocument({
    kind: 'Credit note',
    number: credit.creditNumber ?? '',
    seller: invoice.seller,
    addressedAs: 'Credited to',
    customer: invoice,
    facts: [
      ['Date of issue', formatDay(credit.date)],
      ['Invoice', invoice.number],
      ['Invoice date', invoice.issuedOn && formatDay(invoice.issuedOn)],
      ['Currency', currency],
      ['Issued by', credit.actorName],
    ],
    headline: `${money(credit.amount)} credited`,
    body: html`<table>
        <thead>
          <tr>
            <th>Description</th>
            <th class="num">Amount</th>
          </tr>
        </thead>
        <tbody>
          <tr>
            <td>
              ${subject}
              <div class="muted written">${credit.reason}</div>
            </td>
            <td class="num">${money(beforeTax)}</td>
          </tr>
        </tbody>
      </table>
      ${[
        sums(
          [
            { label: 'Subtotal', amount: beforeTax },
            { label: taxLabel(invoice.taxRatePct), amount: credit.tax },
            { label: 'Total credit', amount: credit.amount, strong: true },
          ],
          currency,
        ),
        block('Where it went', applied.join('\n')),
        sealBlock(credit.seal, check),
      ]}`,
  });
}
