import { parse } from 'papaparse';
import { VerifyService } from '../../src/billing/verify/verify.service';
import { ok, signUp, signUpOwner } from '../support';
import { sentInvoice } from './fixtures';

/** A yard, and a customer with an account. */
export async function yardWithCustomer(server, details = {}) {
  const owner = await signUpOwner(server, details);
  const customer = await signUp(server);
  await server.sql(
    `INSERT INTO customers (business_id, user_id, key, name, created_at)
     SELECT $1, id, id, display_name, created_at FROM users WHERE id = $2`,
    [owner.business.id, customer.id],
  );
  const bill = (fields = {}) => sentInvoice(owner, { customerUserId: customer.id, ...fields });
  return { owner, customer, bill };
}

export async function csvRows(account, path: string) {
  const { status, text } = await account.get(path);
  expect(status).toBe(200);
  return parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

export const summaryOf = (owner, period = {}) =>
  ok(owner.get(`${owner.yard}/money-summary`).query(period));

export const problemsFound = async (server) =>
  (await server.app.get(VerifyService).verify()).problems;

/** Each row is a name, a balance and its date. */
export const sendBalances = (owner, ...rows: string[]) =>
  owner
    .post(`${owner.yard}/customers/import`)
    .attach(
      'file',
      Buffer.from(['Name,Balance,Balance date', ...rows].join('\n')),
      'customers.csv',
    );

export const importBalances = (owner, ...rows: string[]) => ok(sendBalances(owner, ...rows));
