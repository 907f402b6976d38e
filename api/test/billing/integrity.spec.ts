import { randomUUID } from 'node:crypto';
import { checkHistory, sumOf } from '@rigyard/core';
import fc from 'fast-check';
import { allPages } from '../machines/fixtures';
import { NOW, ok, signUpOwner, useServer } from '../support';
import { csvRows, problemsFound, summaryOf, yardWithCustomer } from './books';
import {
  deposit,
  historyOf,
  line,
  payByCard,
  payCash,
  reload,
  reverse,
  sentInvoice,
} from './fixtures';

const server = useServer();

describe('random money actions, repeated and raced', () => {
  const ACTIONS = {
    cash: ({ owner }, invoice, amount) => payCash(owner, invoice, amount),
    backdated: ({ owner }, invoice, amount) =>
      payCash(owner, invoice, amount, { method: 'bank_transfer', receivedOn: '2027-03-02' }),
    card: ({ customer }, invoice, amount) => payByCard(customer, invoice, amount),
    slowCard: ({ customer }, invoice, amount) => payByCard(customer, invoice, amount, 'test_slow'),
    declinedCard: ({ customer }, invoice, amount) =>
      payByCard(customer, invoice, amount, 'test_declined'),
    reverse: ({ owner }, { payments }, amount) =>
      reverse(
        owner,
        payments[amount % payments.length] ?? { id: '00000000-0000-4000-8000-000000000000' },
      ),
    credit: ({ owner }, { id }, amount) =>
      owner.post(`/invoices/${id}/credits`, { amount, reason: 'Why not' }),
    settle: ({ owner }, { id }, amount) =>
      owner.post(`/invoices/${id}/settle-deposit`, {
        amount: amount % 2 ? amount % 2001 : 0,
        reason: 'Dent',
      }),
    void: ({ owner }, { id }) => owner.post(`/invoices/${id}/void`),
    reissue: ({ owner }, { id }) => owner.post(`/invoices/${id}/reissue`),
    send: ({ owner }, { id }) => owner.post(`/invoices/${id}/send`),
  };
  const action = fc.record({
    name: fc.constantFrom(...Object.keys(ACTIONS), 'cash', 'cash', 'card', 'reverse', 'credit'),
    target: fc.nat(5),
    amount: fc.oneof(fc.integer({ min: 1, max: 4000 }), fc.constant('balance')),
    repeated: fc.boolean(),
  });
  const races = fc.array(fc.array(action, { minLength: 2, maxLength: 4 }), {
    minLength: 6,
    maxLength: 8,
  });

  /** Gives the payment that the action made, if it made one. */
  async function perform(yard, invoices, { name, target, amount, repeated }) {
    const invoice = invoices[target % invoices.length];
    const key = randomUUID();
    const send = () =>
      ACTIONS[name](yard, invoice, amount === 'balance' ? invoice.balance || 1 : amount).set(
        'Idempotency-Key',
        key,
      );
    const answers = await Promise.all(repeated ? [send(), send()] : [send()]);
    for (const { status } of answers) expect([200, 201, 404, 409]).toContain(status);
    const accepted = answers.find(({ status }) => status < 300);
    if (accepted && repeated) expect((await send()).body).toEqual(accepted.body);
    return accepted?.body.method && name !== 'reverse' ? [accepted.body.id] : [];
  }

  async function expectAgreement({ owner, customer }, invoices) {
    const sent = invoices.filter(({ issuedAt }) => issuedAt);
    for (const invoice of sent) {
      expect(checkHistory(invoice, await historyOf(customer, invoice)).status).toBe('verified');
      expect(invoice.balance).toBeGreaterThanOrEqual(invoice.pending);
    }
    const sum = (rows, field) => sumOf(rows.map((row) => row[field]));
    const summary = await summaryOf(owner, { from: '2027-03-01', to: '2027-03-31' });
    const exported = await csvRows(owner, `${owner.yard}/ledger.csv`);
    expect([
      summary.collected,
      sum(await allPages(owner, `${owner.yard}/ledger`), 'amount'),
      sum(await allPages(customer, '/ledger'), 'amount'),
      (await ok(owner.get(`${owner.yard}/dashboard`))).collectedThisMonth,
      sumOf(exported.map(({ Amount }) => Number(Amount.replace('.', '')))),
    ]).toEqual(Array(5).fill(sum(sent, 'paid')));
    expect(summary).toMatchObject({
      credited: sum(sent, 'credited'),
      outstanding: sum(sent, 'balance'),
      depositsToSettle: sum(sent, 'depositToSettle'),
    });
    expect((await ok(owner.get(`${owner.yard}/ageing`))).total).toBe(summary.outstanding);
    // A search adds up the invoices themselves, and no filter reads their ready sums.
    const totals = (query) => ok(owner.get(`${owner.yard}/invoice-totals`).query(query));
    expect(await totals({})).toEqual(await totals({ q: 'INV' }));
  }

  it('leave the ledger, the invoices, the dashboard and the export agreeing', async () => {
    const property = fc.asyncProperty(races, async (rounds) => {
      server.setClock(NOW);
      const yard = await yardWithCustomer(server, { taxRatePct: 8.875 });
      const { owner } = yard;
      await yard.bill({ lines: [line(0.33, 25_550), deposit(2000)] });
      await yard.bill({ lines: [line(3, 1999)] });
      const load = async () =>
        Promise.all(
          (await allPages(owner, `${owner.yard}/invoices`)).map((row) => reload(owner, row)),
        );

      const paymentIds = [];
      for (const [day, race] of rounds.entries()) {
        const invoices = await load();
        server.setClock(`2027-03-${11 + day}T12:00:00Z`);
        const [, ...made] = await Promise.all([
          server.runJobs(),
          ...race.map((step) => perform(yard, invoices, step)),
        ]);
        paymentIds.push(...made.flat());
      }
      await server.runJobs();
      const invoices = await load();
      const stored = invoices.flatMap(({ payments }) => payments.map(({ id }) => id));
      expect(stored.sort()).toEqual(paymentIds.sort());
      await expectAgreement(yard, invoices);
    });
    await fc.assert(property, { seed: 715, numRuns: 8, endOnFailure: true });
    expect(await problemsFound(server)).toEqual([]);
  });
});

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
