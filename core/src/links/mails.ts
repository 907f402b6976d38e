import type { InvoiceWithHistory } from '../billing/history-check';
import { isOpenInvoice } from '../billing/invoice-figures';
import type { Receipt } from '../billing/receipts';
import type { HistoryEntry } from '../billing/seal';
import { formatDay, type Day } from '../common/days';
import { countOf } from '../common/text';
import { accountReceiptDocument, describeHeldPart } from '../documents/account-receipt';
import { creditNoteDocument } from '../documents/credit-note';
import { invoiceDocument } from '../documents/invoice';
import { describeLine, invoiceSums } from '../documents/money-words';
import type { MoneyDocument } from '../documents/parts';
import { receiptDocument } from '../documents/receipt';
import { formatMoney, type Money } from '../numbers/money';
import { lineAmount, sumOf } from '../numbers/totals';
import { mailOf, type CustomerMail, type Letter } from './letter';
import type { UnpaidInvoice } from './links';

type Heading = Pick<Letter, 'title' | 'seller' | 'customerName' | 'headline' | 'facts'>;

const headingOf = ({ title, layout }: MoneyDocument): Heading => ({
  title,
  seller: layout.seller,
  customerName: layout.customer.customerName,
  headline: layout.headline,
  facts: layout.facts,
});

export function invoiceMail(record: InvoiceWithHistory, url: string): CustomerMail {
  const { lines, currency, state, seller, note } = record.invoice;
  const charges = lines.map((line) => ({
    label: `${line.description} (${describeLine(line, currency)})`,
    amount: lineAmount(line),
  }));
  return mailOf({
    ...headingOf(invoiceDocument(record)),
    figures: [...charges, ...invoiceSums(record.invoice)],
    currency,
    notes: [
      ['How to pay', isOpenInvoice(state) ? seller.howToPay : ''],
      ['Note', note],
    ],
    action: 'View the invoice',
    url,
  });
}

/** The receipt for a `payment` entry, or the credit note for a `credit`. */
export function entryMail(
  record: InvoiceWithHistory,
  entry: HistoryEntry,
  url: string,
): CustomerMail {
  const documentOf = entry.kind === 'credit' ? creditNoteDocument : receiptDocument;
  return mailOf({
    ...headingOf(documentOf(record, entry)),
    figures: [
      { label: 'Invoice total', amount: record.invoice.total },
      { label: 'Balance now', amount: record.invoice.balance, strong: true },
    ],
    currency: record.invoice.currency,
    notes: [['Reason', entry.reason]],
    action: 'View the invoice',
    url,
  });
}

export function receiptMail(receipt: Receipt, url: string): CustomerMail {
  const { payments, held, amount, currency } = receipt;
  return mailOf({
    ...headingOf(accountReceiptDocument(receipt)),
    figures: [
      ...payments.map((paid) => ({ label: `Invoice ${paid.invoiceNumber}`, amount: paid.amount })),
      ...(held > 0 ? [{ label: describeHeldPart(receipt), amount: held }] : []),
      { label: 'Total received', amount, strong: true },
    ],
    currency,
    action: 'View your statement',
    url,
  });
}

/** What a customer owes today, on all their invoices or on some. */
export interface Owing extends Pick<Letter, 'seller' | 'customerName' | 'currency'> {
  today: Day;
  invoices: (UnpaidInvoice & { pending: Money })[];
  credit: Money;
}

const MOST_NAMED = 50;

export const sumUnpaid = (invoices: UnpaidInvoice[]): Money =>
  sumOf(invoices.map(({ balance }) => balance));

function owingMail(owing: Owing, words: Pick<Letter, 'title' | 'action' | 'url'>): CustomerMail {
  const { invoices, credit, currency, today, seller } = owing;
  const [balance, rest] = [sumUnpaid(invoices), invoices.slice(MOST_NAMED)];
  const unapplied = `We hold ${formatMoney(credit, currency)} for you, which is not yet taken off this balance.`;
  const pending = sumOf(invoices.map((each) => each.pending));
  const underWay = `${formatMoney(pending, currency)} is under way, and not yet taken off this balance.`;
  return mailOf({
    ...owing,
    ...words,
    headline: `${formatMoney(balance, currency)} owed on ${formatDay(today)}`,
    figures: [
      ...invoices.slice(0, MOST_NAMED).map(({ number, dueDate, balance: amount }) => ({
        label: `${number}, ${dueDate < today ? 'was due' : 'due'} ${formatDay(dueDate)}`,
        amount,
      })),
      ...(rest.length > 0
        ? [{ label: countOf(rest.length, 'more invoice'), amount: sumUnpaid(rest) }]
        : []),
      { label: 'Balance', amount: balance, strong: true },
    ],
    notes: [
      ['Credit', credit > 0 ? unapplied : ''],
      ['Card payment', pending > 0 ? underWay : ''],
      ['How to pay', balance > 0 ? seller.howToPay : ''],
    ],
  });
}

export const statementMail = (owing: Owing, url: string): CustomerMail =>
  owingMail(owing, { title: 'Statement', action: 'View your statement', url });

export const reminderMail = (owing: Owing, url: string): CustomerMail =>
  owingMail(owing, { title: 'Payment reminder', action: 'View what is owed', url });
