import type { HistoryCheck } from './history-check';
import type { Payment } from './payments';
import { sumAllocated, type Receipt, type ReceiptReversal, type ReceiptSummary } from './receipts';
import { sealOfValues, sealVersionOf } from './seal';

/** What a receipt's seal covers. It leaves out `customerId`, which a merge changes. */
export type ReceiptContent = Omit<
  ReceiptSummary,
  'customerId' | 'contractNumber' | 'seal' | 'reversal'
> & {
  payments: Pick<Payment, 'id' | 'invoiceId' | 'amount'>[];
};

// Changing a form breaks every seal made with it. To seal more, add a version.
const VERSION = 1;

export const sealOfReceipt = (receipt: ReceiptContent): string =>
  sealOfValues(VERSION, [
    [receipt.id, receipt.businessId, receipt.number, receipt.customerName],
    [receipt.currency, receipt.amount, receipt.held, receipt.contractId],
    [receipt.method, receipt.receivedOn, receipt.reference],
    receipt.payments.map(({ id, invoiceId, amount }) => [id, invoiceId, amount]),
    [receipt.actorName, receipt.createdAt],
  ]);

export const sealOfReversal = (
  receiptSeal: string,
  reversal: Omit<ReceiptReversal, 'seal'>,
): string =>
  sealOfValues(VERSION, [
    receiptSeal,
    [reversal.date, reversal.mistake, reversal.reason, reversal.actorName, reversal.createdAt],
  ]);

export function checkReceipt(receipt: Receipt): HistoryCheck {
  const { seal, reversal, payments } = receipt;
  const last = reversal?.seal ?? seal;
  if (sealVersionOf(last) > VERSION) return { status: 'needs_update' };
  const reversedAt = reversal?.createdAt ?? null;
  const problems = [
    sealOfReceipt(receipt) !== seal && 'The receipt does not match its seal.',
    reversal && sealOfReversal(seal, reversal) !== last && 'Its reversal does not match its seal.',
    sumAllocated(payments) + receipt.held !== receipt.amount && 'Its shares do not add up.',
    payments.some((payment) => payment.reversedAt !== reversedAt) &&
      'It and its payments were not reversed together.',
  ].filter((problem) => typeof problem === 'string');
  return problems.length > 0 ? { status: 'broken', problems } : { status: 'verified', seal: last };
}
