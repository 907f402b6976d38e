import { randomUUID } from 'node:crypto';
import { checkHistory } from '@rigyard/core';
import { ok, signUpOwner, useServer } from '../support';
import { problemsFound } from './books';
import { historyOf, payCash, reload, sentInvoice } from './fixtures';

const server = useServer();

describe('tampering', () => {
  async function partlyPaid() {
    const owner = await signUpOwner(server, { name: randomUUID() });
    const invoice = await sentInvoice(owner);
    await ok(payCash(owner, invoice, 30000));
    return { owner, invoice: await reload(owner, invoice) };
  }
  const on = ({ id }, statement) => statement.replaceAll('$id', `'${id}'`);
  const beneathTriggers = (statement) =>
    server.sql(`BEGIN; SET LOCAL session_replication_role = replica; ${statement}; COMMIT`);
  const problemsOf = async ({ business }) =>
    (await problemsFound(server)).filter((problem) => problem.startsWith(business.name)).join('\n');

  it.each([
    [
      'UPDATE invoice_entries SET amount = 1 WHERE invoice_id = $id AND position = 2',
      'Entry 2 does not match its seal',
    ],
    [
      "UPDATE invoice_entries SET actor_name = 'X' WHERE invoice_id = $id AND position = 2",
      'Entry 2 does not match its seal',
    ],
    ['DELETE FROM invoice_entries WHERE invoice_id = $id AND position = 2', 'does not end where'],
    ["UPDATE invoices SET customer_name = 'Other' WHERE id = $id", 'changed after it was sent'],
    ["UPDATE invoices SET lines = '7' WHERE id = $id", 'is damaged'],
    ['UPDATE invoices SET paid = 1 WHERE id = $id', 'paid amount does not follow'],
    [
      'UPDATE payments SET amount = 1 WHERE invoice_id = $id',
      'payment dated 2027-03-10 does not match',
    ],
    [
      "UPDATE payments SET status = 'failed' WHERE invoice_id = $id",
      'payment dated 2027-03-10 does not match',
    ],
    ['DELETE FROM payments WHERE invoice_id = $id', 'payment of entry 2 is missing'],
  ])('by %s is refused, and else caught by the app and by verify', async (statement, finding) => {
    const { owner, invoice } = await partlyPaid();
    await expect(server.sql(on(invoice, statement))).rejects.toThrow('only added to');
    await beneathTriggers(on(invoice, statement));
    const check = checkHistory(await reload(owner, invoice), await historyOf(owner, invoice));
    expect(check).toMatchObject({
      status: 'broken',
      problems: expect.arrayContaining([expect.stringContaining(finding)]),
    });
    expect(await problemsOf(owner)).toMatch(new RegExp(`INV-00001: .*${finding}`));
    // The server passes on what was stored, so this one answer is not of its declared type.
    if (statement.includes("lines = '7'"))
      expect(server.checkAnswers).toThrow('/lines must be array');
  });

  it.each([
    ['DELETE FROM invoices WHERE id = $id', 'INV-00001 is missing.'],
    ["UPDATE invoices SET number = 'INV-00009' WHERE id = $id", 'INV-00009 is beyond the counter.'],
    ['UPDATE invoices SET entry_count = 1 WHERE id = $id', 'Entry 2 is not counted'],
    [
      'UPDATE invoice_entries SET customer_user_id = $id WHERE invoice_id = $id',
      'wrong business or customer',
    ],
    [
      'UPDATE money_days SET collected = 5 WHERE business_id = (SELECT business_id FROM invoices WHERE id = $id)',
      'The totals of 2027-03-10',
    ],
    [
      'UPDATE invoice_sums SET paid = 5 WHERE business_id = (SELECT business_id FROM invoices WHERE id = $id)',
      'The invoice totals do not match',
    ],
    [
      'UPDATE invoice_entries SET customer_id = $id WHERE invoice_id = $id',
      'wrong business or customer',
    ],
    [
      'DELETE FROM customers WHERE business_id = (SELECT business_id FROM invoices WHERE id = $id)',
      'filed under the wrong customer',
    ],
    ['UPDATE invoices SET account_user_id = $id WHERE id = $id', 'filed under the wrong customer'],
  ])('by %s is named by verify', async (statement, finding) => {
    const { owner, invoice } = await partlyPaid();
    await beneathTriggers(on(invoice, statement));
    expect(await problemsOf(owner)).toContain(finding);
  });
});
