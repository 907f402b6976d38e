import { PAYMENT_METHOD_LABELS } from '../billing/labels';
import { checkReceipt } from '../billing/receipt-seal';
import type { Receipt, ReceiptReversal } from '../billing/receipts';
import { formatDay } from '../common/days';
import { formatMoney, type Money } from '../numbers/money';
import { html, type Markup } from './html';
import { joined } from './money-words';
import { block, moneyDocument, sealBlock, sums, type MoneyDocument } from './parts';

export const describeHeldPart = ({ contractNumber }: Pick<Receipt, 'contractNumber'>): string =>
  contractNumber ? `Deposit on ${contractNumber}` : 'Credit on account';

export const describeReversal = ({ mistake, date, reason }: ReceiptReversal): string =>
  joined(mistake ? 'Entered by mistake' : formatDay(date), reason);

const DEPOSIT_NOTE =
  'A deposit is held for you, and carries no tax. When the hire ends it is put towards your bills or handed back.';

/** For one sum from a customer: the invoices that it paid, and what was held. */
export function accountReceiptDocument(receipt: Receipt): MoneyDocument {
  const { amount, held, currency, receivedOn, reversal, payments } = receipt;
  const row = (what: string, share: Money, balance?: Money): Markup =>
    html`<tr>
      <td>${what}</td>
      <td class="num">${balance !== undefined && formatMoney(balance, currency)}</td>
      <td class="num">${formatMoney(share, currency)}</td>
    </tr>`;
  return moneyDocument({
    kind: 'Receipt',
    number: receipt.number,
    mark: reversal ? 'Reversed' : undefined,
    seller: receipt.seller,
    addressedAs: 'Received from',
    customer: receipt,
    facts: [
      ['Date received', formatDay(receivedOn)],
      ['Method', PAYMENT_METHOD_LABELS[receipt.method]],
      ['Reference', receipt.reference],
      ['Recorded by', receipt.actorName],
    ],
    headline: joined(
      `${formatMoney(amount, currency)} received on ${formatDay(receivedOn)}`,
      reversal && 'Since reversed',
    ),
    body: html`<table>
        <thead>
          <tr>
            <th>Put towards</th>
            <th class="num">${payments.length > 0 && 'Left to pay'}</th>
            <th class="num">Amount</th>
          </tr>
        </thead>
        <tbody>
          ${payments.map((payment) => row(`Invoice ${payment.invoiceNumber}`, payment.amount, payment.balance))}
          ${held > 0 && row(describeHeldPart(receipt), held)}
        </tbody>
      </table>
      ${[
        sums([{ label: 'Total received', amount, strong: true }], currency),
        block('Deposit', receipt.contractId && !reversal ? DEPOSIT_NOTE : ''),
        reversal && block('Reversed', describeReversal(reversal)),
        sealBlock((reversal ?? receipt).seal, checkReceipt(receipt), 'the receipt'),
      ]}`,
  });
}
