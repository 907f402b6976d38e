import { addDays, checkHeld } from '@rigyard/core';
import { addMachine, allPages } from '../machines/fixtures';
import { ok, type Owner } from '../support/accounts';
import { line, reload, sentInvoice } from './fixtures';

/** A customer's account at a yard, and what the office does with it. `bill` takes an amount before tax. */
export function accountOf(owner: Owner, id: string) {
  const path = `/customers/${id}`;
  return {
    id,
    path,
    bill: (amount: number, fields = {}) =>
      sentInvoice(owner, {
        customerId: id,
        customerName: undefined,
        lines: [line(1, amount)],
        ...fields,
      }),
    receive: (amount: number, fields = {}) =>
      owner.post(`${path}/receipts`, { amount, method: 'bank_transfer', ...fields }),
    apply: (invoice, amount: number, fields = {}) =>
      owner.post(`${path}/held/apply`, { invoiceId: invoice.id, amount, ...fields }),
    handBack: (amount: number, fields = {}) =>
      owner.post(`${path}/held/return`, { amount, method: 'cash', ...fields }),
    figures: () => ok(owner.get(path)),
    balances: (...invoices) =>
      Promise.all(invoices.map(async (invoice) => (await reload(owner, invoice)).balance)),
    async contract(today = '2027-03-10') {
      const machines = [
        { machineId: (await addMachine(owner, { dailyRate: 10000, deposit: 50000 })).id },
      ];
      const dates = { startDate: addDays(today, -2), endDate: addDays(today, 2) };
      return ok(owner.post(`${owner.yard}/contracts`, { customerId: id, ...dates, machines }));
    },
    async history(reader: Pick<Owner, 'get'> = owner) {
      const held = await ok(reader.get(`${path}/held/balance`));
      const records = await allPages(reader as Owner, `${path}/held`);
      return { held, records, check: checkHeld(held, records) };
    },
  };
}

export const openAccount = async (owner: Owner, name = 'Acme Paving') =>
  accountOf(owner, (await ok(owner.post(`${owner.yard}/customers`, { name }))).id);
