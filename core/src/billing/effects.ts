import type { Money } from '../numbers/money';
import { taxOn } from '../numbers/totals';
import type { Invoice } from './invoices';
import type { Payment } from './payments';
import type { Creditable } from './refusals';
import { balanceOf, figuresAfter, type InvoiceFigures } from './invoice-figures';
import type { EntryKind, Movement } from './movements';

/** How an invoice would stand after an action, to show before it is confirmed. */
export interface Effect extends InvoiceFigures {
  balance: Money;
}

export interface CreditEffect extends Effect {
  /** `amount` is with tax. A deposit kept whole has kind `deposit_kept` and makes no credit note. */
  credit: Movement;
  /** What the balance cannot absorb, newest payment first. */
  refunds: { payment: Payment; amount: Money }[];
  refunded: Money;
}

const untaxed = (kind: EntryKind, amount: Money): Movement => ({
  kind,
  amount,
  tax: 0,
  deposit: 0,
});

export const cashMovement = (kind: 'payment' | 'reversal' | 'refund', amount: Money): Movement =>
  untaxed(kind, amount);

export const voidMovement = (
  invoice: Pick<Invoice, 'total' | 'tax' | 'depositToSettle'>,
): Movement => ({
  kind: 'void',
  amount: invoice.total,
  tax: invoice.tax,
  deposit: invoice.depositToSettle,
});

export function effectOf(before: InvoiceFigures, ...movements: Movement[]): Effect {
  const after = movements.reduce(figuresAfter, before);
  return { ...after, balance: balanceOf(after) };
}

export const paymentEffect = (invoice: InvoiceFigures, amount: Money): Effect =>
  effectOf(invoice, cashMovement('payment', amount));

export const reversalEffect = (invoice: InvoiceFigures, payment: Pick<Payment, 'amount'>): Effect =>
  effectOf(invoice, cashMovement('reversal', payment.amount));

export const voidEffect = (invoice: InvoiceFigures & Pick<Invoice, 'tax'>): Effect =>
  effectOf(invoice, voidMovement(invoice));

export const writeOffMovement = (invoice: InvoiceFigures): Movement =>
  untaxed('write_off', balanceOf(invoice));

export const undoWriteOffMovement = (invoice: InvoiceFigures): Movement =>
  untaxed('write_off_undone', invoice.writtenOff);

type Refundable = Creditable & Pick<Invoice, 'payments'>;

function refundsOf(payments: readonly Payment[], total: Money): CreditEffect['refunds'] {
  const refunds: CreditEffect['refunds'] = [];
  let left = total;
  for (const payment of payments) {
    if (left === 0 || payment.status !== 'succeeded') continue;
    const amount = Math.min(left, payment.amount - payment.refunded);
    refunds.push({ payment, amount });
    left -= amount;
  }
  return refunds;
}

function effectOfCrediting(invoice: Refundable, beforeTax: Money, deposit: Money): CreditEffect {
  // A difference of two taxes, so that credits in any steps add up to the invoice's own tax.
  const uncredited = invoice.subtotal - invoice.creditedSubtotal;
  const tax =
    taxOn(uncredited, invoice.taxRatePct) - taxOn(uncredited - beforeTax, invoice.taxRatePct);
  const kind = beforeTax === 0 ? 'deposit_kept' : 'credit';
  const credit: Movement = { kind, amount: beforeTax + tax, tax, deposit };
  const refunded = Math.max(0, credit.amount - balanceOf(invoice));
  return {
    ...effectOf(invoice, credit, cashMovement('refund', refunded)),
    credit,
    refunds: refundsOf(invoice.payments, refunded),
    refunded,
  };
}

/** For an amount before tax that `whyNotCredit` allows. */
export const creditEffect = (invoice: Refundable, amount: Money): CreditEffect =>
  effectOfCrediting(invoice, amount, 0);

/** For an amount before tax that `whyNotSettleDeposit` allows. */
export const depositEffect = (invoice: Refundable, amount: Money): CreditEffect =>
  effectOfCrediting(invoice, amount, invoice.depositToSettle);
