import type { InvoiceWithHistory } from '../billing/history-check';
import { PAYMENT_METHOD_LABELS, paymentStatusLabel, TEST_CARD_NOTE } from '../billing/labels';
import type { HistoryEntry } from '../billing/seal';
import { formatDay } from '../common/days';
import { formatMoney } from '../numbers/money';
import { html } from './html';
import { describeMovement, joined } from './money-words';
import { block, moneyDocument, sealBlock, sums, type MoneyDocument } from './parts';

/** For a `payment` entry. What has since been reversed or refunded is printed too. */
export function receiptDocument(
  { invoice, entries, check }: InvoiceWithHistory,
  received: HistoryEntry,
): MoneyDocument {
  const { currency } = invoice;
  const { amount, balance, date, method, paymentId, position } = received;
  const payment = invoice.payments.find(({ id }) => id === paymentId);
  const since = entries
    .filter((entry) => entry.paymentId === paymentId && entry.position > position)
    .map((entry) =>
      joined(
        formatDay(entry.date),
        describeMovement(entry),
        formatMoney(entry.amount, currency),
        entry.reason,
      ),
    );
  return moneyDocument({
    kind: 'Receipt',
    number: `${invoice.number}-${position}`,
    mark: payment?.status === 'refunded' ? paymentStatusLabel(payment) : undefined,
    seller: invoice.seller,
    addressedAs: 'Received from',
    customer: invoice,
    facts: [
      ['Invoice', invoice.number],
      ['Date received', formatDay(date)],
      ['Method', method && PAYMENT_METHOD_LABELS[method]],
      ['Reference', received.reference],
      [method === 'card' ? 'Paid by' : 'Recorded by', received.actorName],
    ],
    headline: joined(
      `${formatMoney(amount, currency)} received on ${formatDay(date)}`,
      payment?.reversedAt && 'Since reversed',
      received.testCard && TEST_CARD_NOTE,
    ),
    body: html`${[
      sums(
        [
          { label: 'Invoice total', amount: invoice.total },
          { label: 'Balance before', amount: balance + amount },
          { label: 'This payment', amount },
          { label: 'Balance after', amount: balance, strong: true },
        ],
        currency,
      ),
      block('Since this payment', since.join('\n')),
      sealBlock(received.seal, check),
    ]}`,
  });
}
