import { parse } from 'papaparse';
import { VerifyService } from '../../src/billing/verify/verify.service';
import { ok, signUp, signUpOwner } from '../support';
import { sentInvoice } from './fixtures';

/** A yard, and a customer who once rented from it and so can be linked to its invoices. */
export async function yardWithCustomer(server, details = {}) {
  const owner = await signUpOwner(server, details);
  const customer = await signUp(server);
  await server.sql(
    `INSERT INTO rentals (machine_name, owner_business_id, renter_user_id, start_date, end_date, days,
       daily_rate, deposit, tax_rate_pct, currency, state, created_at)
     VALUES ('Digger', $1, $2, '2027-01-04', '2027-01-04', 1, 100, 0, 10, 'USD', 'completed', '2027-01-04')`,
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
