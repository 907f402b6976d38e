import type { Day } from '../common/days';
import { formatMoney, type Money } from '../numbers/money';
import type { Invoice } from './invoices';
import type { Payment, SettleDepositRequest } from './payments';
import { balanceOf, type InvoiceFigures } from './invoice-figures';

/** Why an action is not allowed. The server answers with it, and the app shows it beforehand. */
export interface MoneyRefusal {
  code: 'invalid' | 'wrong_state' | 'exceeds_balance';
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
  payment: Pick<Payment, 'method' | 'reversedAt'>,
): MoneyRefusal | undefined {
  if (payment.reversedAt) return wrongState('This payment has already been reversed.');
  return payment.method === 'card'
    ? wrongState('A card payment cannot be reversed. Give a credit to refund it.')
    : undefined;
}

const whyNoCreditNow = (invoice: Payable): MoneyRefusal | undefined =>
  whyNotLive(invoice) ?? (invoice.pending > 0 ? CARD_PENDING : undefined);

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
