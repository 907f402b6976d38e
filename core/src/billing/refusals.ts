import type { Day } from '../common/days';
import { LIMITS } from '../common/limits';
import { OVER_AMOUNT_LIMIT } from '../models';
import { formatMoney, type Money } from '../numbers/money';
import { totalsOf } from '../numbers/totals';
import type { Invoice, InvoiceLine } from './invoices';
import type { Payment, SettleDepositRequest } from './payments';
import { balanceOf, depositOn, type InvoiceFigures } from './invoice-figures';

/** Why an action is not allowed. The server answers with it, and the app shows it beforehand. */
export interface MoneyRefusal {
  code: 'invalid' | 'wrong_state' | 'exceeds_balance' | 'period_closed';
  message: string;
  /** The field that the message belongs beside. */
  field?: string;
}

export type Payable = InvoiceFigures & Pick<Invoice, 'pending' | 'currency'>;
export type Creditable = Payable & Pick<Invoice, 'subtotal' | 'taxRatePct'>;

const wrongState = (message: string): MoneyRefusal => ({ code: 'wrong_state', message });

const tooMuch = (message: string): MoneyRefusal => ({
  code: 'exceeds_balance',
  message,
  field: 'amount',
});

const IS_VOID = wrongState('This invoice is void.');
const IS_WRITTEN_OFF = wrongState('This invoice has been written off. Undo the write-off first.');
const CARD_PENDING = wrongState('A card payment is pending. Wait until it succeeds or fails.');

function whyNotLive({ state }: InvoiceFigures): MoneyRefusal | undefined {
  if (state === 'draft') return wrongState('This invoice is a draft. Send it first.');
  return state === 'void' ? IS_VOID : undefined;
}

export const payableOn = (invoice: Payable): Money => balanceOf(invoice) - invoice.pending;

/** Before tax. A deposit goes back through its own settlement. */
export const creditableOn = (invoice: Creditable): Money =>
  invoice.subtotal - invoice.creditedSubtotal - invoice.depositToSettle;

export function whyNotEditInvoice({ state }: Pick<Invoice, 'state'>): MoneyRefusal | undefined {
  if (state === 'draft') return undefined;
  return state === 'void' ? IS_VOID : wrongState('Only a draft can be edited. This one is sent.');
}

export function whyNotLines(
  lines: readonly InvoiceLine[],
  taxRatePct: number,
): MoneyRefusal | undefined {
  const refusal = (message: string): MoneyRefusal => ({ code: 'invalid', field: 'lines', message });
  const charges = lines.filter(({ unitPrice }) => unitPrice > 0);
  if (totalsOf(charges, taxRatePct).total > LIMITS.amount) return refusal(OVER_AMOUNT_LIMIT);
  const { subtotal } = totalsOf(lines, taxRatePct);
  if (subtotal < 0) return refusal('The discounts come to more than the charges.');
  const deposit = depositOn(lines);
  return deposit < 0 || deposit > subtotal
    ? refusal('A discount cannot come off the deposit. Lower the deposit line instead.')
    : undefined;
}

export const whyNotIssuedOn = (day: Day, today: Day): MoneyRefusal | undefined =>
  day > today
    ? { code: 'invalid', field: 'issuedOn', message: 'An invoice cannot be dated in the future.' }
    : undefined;

export function whyNotSendInvoice(
  invoice: Pick<Invoice, 'state' | 'customerName' | 'lines'>,
): MoneyRefusal | undefined {
  if (invoice.state === 'void') return IS_VOID;
  if (invoice.state !== 'draft') return wrongState('This invoice has already been sent.');
  if (invoice.customerName === '') return wrongState('Add a customer name before sending.');
  return invoice.lines.length === 0 ? wrongState('Add a line before sending.') : undefined;
}

/** Without an amount: whether anything can be paid. */
export function whyNotPay(invoice: Payable, amount: Money = 1): MoneyRefusal | undefined {
  const notLive = whyNotLive(invoice);
  if (notLive || amount <= payableOn(invoice)) return notLive;
  const money = (figure: Money): string => formatMoney(figure, invoice.currency);
  const balance = money(balanceOf(invoice));
  if (invoice.pending > 0) {
    return tooMuch(
      `The balance is ${balance}, and a pending card payment holds ${money(invoice.pending)} ` +
        `of it, which leaves ${money(payableOn(invoice))} to pay.`,
    );
  }
  return invoice.state === 'paid'
    ? tooMuch(`This invoice is already paid. The balance is ${balance}.`)
    : tooMuch(`That is more than the balance, which is now ${balance}.`);
}

export const whyNotReceivedOn = (day: Day, today: Day): MoneyRefusal | undefined =>
  day > today
    ? { code: 'invalid', field: 'receivedOn', message: 'A payment cannot be dated in the future.' }
    : undefined;

export function whyNotReverse(
  payment: Pick<Payment, 'method' | 'reversedAt' | 'receiptId'>,
): MoneyRefusal | undefined {
  if (payment.reversedAt) return wrongState('This payment has already been reversed.');
  if (payment.receiptId)
    return wrongState('This payment is part of a receipt. Reverse the whole receipt.');
  return payment.method === 'card'
    ? wrongState('A card payment cannot be reversed. Give a credit to refund it.')
    : undefined;
}

function whyNoCreditNow(invoice: Payable): MoneyRefusal | undefined {
  if (invoice.writtenOff > 0) return IS_WRITTEN_OFF;
  return whyNotLive(invoice) ?? (invoice.pending > 0 ? CARD_PENDING : undefined);
}

export function whyNotWriteOff(invoice: Payable): MoneyRefusal | undefined {
  if (invoice.pending > 0) return CARD_PENDING;
  if (invoice.depositToSettle > 0)
    return wrongState('Settle the deposit before you write this off.');
  return invoice.state === 'paid'
    ? wrongState('Nothing is owed on this invoice.')
    : whyNotLive(invoice);
}

export const whyNotUndoWriteOff = ({ writtenOff }: InvoiceFigures): MoneyRefusal | undefined =>
  writtenOff > 0 ? undefined : wrongState('Nothing is written off on this invoice.');

/** Without an amount: whether anything can be credited. */
export function whyNotCredit(invoice: Creditable, amount: Money = 1): MoneyRefusal | undefined {
  const notNow = whyNoCreditNow(invoice);
  const most = creditableOn(invoice);
  if (notNow || amount <= most) return notNow;
  const limit =
    most === 0
      ? 'Nothing is left to credit.'
      : `You can credit at most ${formatMoney(most, invoice.currency)} before tax.`;
  return tooMuch(
    invoice.depositToSettle > 0 ? `${limit} Use Settle deposit to give the deposit back.` : limit,
  );
}

/** Without a request: whether there is a deposit that can be settled now. */
export function whyNotSettleDeposit(
  invoice: Payable,
  request?: SettleDepositRequest,
): MoneyRefusal | undefined {
  const { depositToSettle: deposit, currency } = invoice;
  if (request && request.amount < deposit && !request.reason) {
    return { code: 'invalid', field: 'reason', message: 'Say why any of the deposit is kept.' };
  }
  const notNow = whyNoCreditNow(invoice);
  if (notNow) return notNow;
  if (deposit === 0) return wrongState('This invoice has no deposit left to settle.');
  return request && request.amount > deposit
    ? tooMuch(`The deposit is ${formatMoney(deposit, currency)} before tax.`)
    : undefined;
}

export function whyNotVoid(invoice: Payable): MoneyRefusal | undefined {
  if (invoice.state === 'void') return wrongState('This invoice is already void.');
  if (invoice.writtenOff > 0) return IS_WRITTEN_OFF;
  if (invoice.credited > 0) {
    return wrongState('An invoice with a credit note cannot be voided. Credit the rest instead.');
  }
  if (invoice.paid !== 0) {
    return wrongState(
      `This invoice cannot be voided: ${formatMoney(invoice.paid, invoice.currency)} has been ` +
        'paid. Reverse a mistaken payment, or give a credit to refund it.',
    );
  }
  return invoice.pending > 0 ? CARD_PENDING : undefined;
}

export const whyNotReissue = ({ state }: Pick<Invoice, 'state'>): MoneyRefusal | undefined =>
  state === 'void' ? undefined : wrongState('Void this invoice before you reissue it.');
