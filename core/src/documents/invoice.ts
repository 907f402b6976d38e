import type { InvoiceWithHistory } from '../billing/history-check';
import { isOpenInvoice } from '../billing/invoice-figures';
import type { Invoice } from '../billing/invoices';
import { invoiceLabel, TEST_CARD_NOTE } from '../billing/labels';
import { owedBy } from '../billing/movements';
import type { HistoryEntry } from '../billing/seal';
import { formatDay } from '../common/days';
import type { SharedLink } from '../links/links';
import { groupThousands } from '../numbers/decimals';
import { formatMoney } from '../numbers/money';
import { lineAmount } from '../numbers/totals';
import { html, trustedMarkup, type Markup } from './html';
import { describeMovement, invoiceSums, joined, remarksOn } from './money-words';
import { block, moneyDocument, sealBlock, sums, termsBlock, type MoneyDocument } from './parts';

function headlineOf(invoice: Invoice): string {
  const { state, balance, total, credited, writtenOff, currency, dueDate } = invoice;
  if (state === 'void') return 'Void, nothing to pay';
  if (state === 'paid' && writtenOff > 0) return `${formatMoney(writtenOff, currency)} written off`;
  if (state === 'paid') {
    const how = credited > 0 && credited === total ? 'credited' : 'settled';
    return `${formatMoney(total, currency)} ${how}, nothing to pay`;
  }
  if (state === 'draft') return `${formatMoney(total, currency)}, not yet sent`;
  return `${formatMoney(balance, currency)} due${dueDate ? ` by ${formatDay(dueDate)}` : ''}`;
}

const linesTable = ({ lines, currency }: Invoice): Markup =>
  html`<table>
    <thead>
      <tr>
        <th>Description</th>
        <th class="num">Qty</th>
        <th class="num">Unit price</th>
        <th class="num">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${lines.map(
        (line) =>
          html`<tr>
            <td><div class="written">${line.description}</div></td>
            <td class="num">${groupThousands(line.qty)}</td>
            <td class="num">${formatMoney(line.unitPrice, currency)}</td>
            <td class="num">${formatMoney(lineAmount(line), currency)}</td>
          </tr>`,
      )}
    </tbody>
  </table>`;

const historyTable = (entries: HistoryEntry[], currency: string): Markup =>
  html`<table class="block">
    <thead>
      <tr>
        <th>Date</th>
        <th>History</th>
        <th class="num">Amount</th>
        <th class="num">Balance</th>
      </tr>
    </thead>
    <tbody>
      ${entries.map((entry) => {
        const detail = joined(
          entry.reason,
          remarksOn(entry, currency),
          entry.testCard && TEST_CARD_NOTE,
        );
        return html`<tr>
          <td class="day">${formatDay(entry.date)}</td>
          <td>
            ${describeMovement(entry)}
            <div class="muted written">${detail}</div>
          </td>
          <td class="num">${formatMoney(owedBy(entry), currency)}</td>
          <td class="num">${formatMoney(entry.balance, currency)}</td>
        </tr>`;
      })}
    </tbody>
  </table>`;

const linkBlock = ({ qr = '', url }: SharedLink): Markup =>
  html`<div class="block keep online">
    ${trustedMarkup(qr)}
    <div>
      <div class="caption">See it as it stands today</div>
      <div class="code">${url}</div>
    </div>
  </div>`;

export function invoiceDocument(
  { invoice, entries, check }: InvoiceWithHistory,
  link?: SharedLink,
): MoneyDocument {
  const { currency, state, depositToSettle } = invoice;
  const isOpen = isOpenInvoice(state);
  const restsOnTestCard = invoice.payments.some(
    ({ testCard, status }) => testCard && status === 'succeeded',
  );
  const deposit = `${formatMoney(depositToSettle, currency)} before tax`;
  return moneyDocument({
    kind: 'Invoice',
    number: invoice.number,
    mark: isOpen ? undefined : invoiceLabel(invoice),
    seller: invoice.seller,
    addressedAs: 'Bill to',
    customer: invoice,
    facts: [
      ['Date of issue', invoice.issuedOn && formatDay(invoice.issuedOn)],
      ['Due date', invoice.dueDate && formatDay(invoice.dueDate)],
      ['Currency', currency],
      ['Replaces', invoice.replaces?.number ?? null],
      ['Replaced by', invoice.replacedBy?.number ?? null],
    ],
    headline: joined(headlineOf(invoice), restsOnTestCard && TEST_CARD_NOTE),
    body: html`${[
      linesTable(invoice),
      sums(invoiceSums(invoice), currency),
      block('How to pay', isOpen || state === 'draft' ? invoice.seller.howToPay : ''),
      block('Deposit to settle', depositToSettle > 0 ? deposit : ''),
      block('Note', invoice.note),
      entries.length > 1 && historyTable(entries, currency),
      link && linkBlock(link),
      termsBlock(invoice.seller.terms),
      sealBlock(invoice.seal, check),
    ]}`,
  });
}
