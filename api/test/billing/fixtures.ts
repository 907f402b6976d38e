import { allPages } from '../machines/fixtures';
import { ok, type Account, type Owner } from '../support/accounts';

export const line = (qty: number, unitPrice: number, description = 'Hire') => ({
  description,
  qty,
  unitPrice,
});

export const deposit = (amount: number) => ({ ...line(1, amount, 'Deposit'), kind: 'deposit' });

/** 715.00 at 10% tax. */
const THREE_DAYS = [line(3, 15000), deposit(20000)];

export const draftInvoice = (owner: Owner, fields = {}) =>
  ok(owner.post(`${owner.yard}/invoices`, { customerName: 'Acme', lines: THREE_DAYS, ...fields }));

export async function sentInvoice(owner: Owner, fields = {}) {
  const { id } = await draftInvoice(owner, fields);
  return ok(owner.post(`/invoices/${id}/send`));
}

export const payCash = (owner: Account, invoice, amount: number, fields = {}) =>
  owner.post(`/invoices/${invoice.id}/payments`, { amount, method: 'cash', ...fields });

export const payByCard = (customer: Account, invoice, amount: number, cardToken = 'test_ok') =>
  customer.post(`/invoices/${invoice.id}/card-payments`, { amount, cardToken });

export const reverse = (owner: Account, payment, reason = 'Mistyped') =>
  owner.post(`/payments/${payment.id}/reverse`, { reason });

export const reload = (account: Account, invoice) => ok(account.get(`/invoices/${invoice.id}`));

export const historyOf = (account: Account, invoice) =>
  allPages(account, `/invoices/${invoice.id}/history`);
