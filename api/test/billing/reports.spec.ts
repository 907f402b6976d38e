import { sumOf } from '@rigyard/core';
import { allPages } from '../machines/fixtures';
import { ok, refusal, signUpOwner, useServer } from '../support';
import { csvRows, summaryOf, yardWithCustomer } from './books';
import { deposit, draftInvoice, line, payByCard, payCash, reverse, sentInvoice } from './fixtures';

const server = useServer();
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const numbersOf = (invoices) => invoices.map(({ number }) => Number(number.slice(4)));

describe('a month end in Chicago', () => {
  let owner, customer;
  const report = (name, query = {}) => ok(owner.get(`${owner.yard}/${name}`).query(query));
  const list = (name, query = {}) => allPages(owner, `${owner.yard}/${name}`, query);

  beforeAll(async () => {
    const yard = await yardWithCustomer(server, { timeZone: 'America/Chicago' });
    ({ owner, customer } = yard);
    const a = await yard.bill({ customerName: 'Ada' });
    await ok(payCash(owner, a, 30000));
    await ok(payByCard(customer, a, 41500, 'test_declined'));
    await ok(payByCard(customer, a, 41500));
    await ok(owner.post(`/invoices/${a.id}/settle-deposit`, { amount: 20000 }));

    const b = await sentInvoice(owner, { lines: [line(5, 20000), line(2, 20000), deposit(30000)] });
    await ok(payCash(owner, b, 187000, { method: 'bank_transfer', reference: '=1+1' }));
    await ok(owner.post(`/invoices/${b.id}/settle-deposit`, { amount: 20000, reason: 'Dent' }));

    const c = await sentInvoice(owner, { customerName: '100% "Bäu", Ltd', lines: [line(2, 4000)] });
    await ok(reverse(owner, await ok(payCash(owner, c, 8800))));
    await ok(payCash(owner, c, 3800));

    const d = await sentInvoice(owner, { customerName: 'ACME', lines: [line(2, 10000)] });
    await ok(owner.post(`/invoices/${d.id}/void`));
    await sentInvoice(owner, { lines: [line(1, 10000)], dueDate: '2027-04-30' });

    const f = await sentInvoice(owner, { lines: [line(2, 15000), deposit(20000)] });
    await draftInvoice(owner);
    server.setClock('2027-04-01T04:30:00Z');
    await ok(payCash(owner, f, 55000));
  });
  beforeEach(() => server.setClock('2027-04-01T04:45:00Z'));

  it('reconciles', async () => {
    expect(await summaryOf(owner, MARCH)).toEqual({
      currency: 'USD',
      opening: 0,
      invoiced: 333300,
      credited: 44000,
      tax: 26300,
      collected: 273300,
      outstanding: 16000,
      depositsToSettle: 20000,
      broughtForward: 0,
      writtenOff: 0,
      heldOpening: 0,
      heldImported: 0,
      held: 0,
      received: 273300,
    });
    expect(await summaryOf(owner, { from: '2027-04-01' })).toMatchObject({
      opening: 16000,
      collected: 0,
      outstanding: 16000,
    });
    expect(await summaryOf(owner, { to: '2027-03-30' })).toMatchObject({
      outstanding: 71000,
      depositsToSettle: 20000,
    });
  });

  it('collects the same on the dashboard, the ledger, the chart and the export', async () => {
    const ledger = await list('ledger', { ...MARCH, limit: 2 });
    const dashboard = await report('dashboard');
    const rows = await csvRows(
      owner,
      `${owner.yard}/ledger.csv?from=2027-03-01&to=2027-03-31&attempts=true`,
    );
    expect([
      sumOf(ledger.map(({ amount }) => amount)),
      dashboard.collectedThisMonth,
      (await report('ledger-totals', MARCH)).byCurrency[0].collected,
      (await report('money-chart')).months[11].collected,
      sumOf(rows.map(({ Amount }) => Number(Amount.replace('.', '')))),
    ]).toEqual(Array(5).fill(273300));
    expect([ledger[0].date, rows[0].Date]).toEqual(['2027-03-31', '2027-03-31']);
    expect(dashboard).toMatchObject({ overdueInvoices: 1, recentTransactions: ledger.slice(0, 5) });
  });

  it('keeps text as text in the export, and marks test cards', async () => {
    const rows = await csvRows(owner, `${owner.yard}/ledger.csv`);
    expect(rows).toContainEqual(expect.objectContaining({ Amount: '-220.00', Reference: "'=1+1" }));
    expect(rows).toContainEqual(expect.objectContaining({ Customer: '100% "Bäu", Ltd' }));
    expect(rows.filter(({ Method }) => Method === 'Card').map(({ Note }) => Note)).toEqual(
      Array(2).fill('Test card, no money moved'),
    );
  });

  it('filters the ledger, and lists card attempts only when asked', async () => {
    const kinds = async (query) => (await list('ledger', query)).map(({ kind }) => kind);
    expect(await kinds({ method: 'card' })).toEqual(['refund', 'payment']);
    expect(await kinds({ kind: 'reversal', attempts: true })).toEqual(['reversal']);
    expect((await report('ledger-totals', { kind: 'refund', method: 'card' })).byCurrency).toEqual([
      { currency: 'USD', received: 0, reversed: 0, refunded: 22000, collected: -22000 },
    ]);
    expect(await kinds({ customer: customer.id, attempts: true, limit: 1 })).toEqual([
      'refund',
      'payment',
      'failed',
      'payment',
    ]);
    expect((await allPages(customer, '/ledger')).map(({ amount }) => amount)).toEqual([
      -22000, 41500, 30000,
    ]);
    expect((await ok(customer.get('/ledger-totals'))).byCurrency).toEqual([
      { currency: 'USD', received: 71500, reversed: 0, refunded: 22000, collected: 49500 },
    ]);
  });

  it.each([
    [{ limit: 3 }, [7, 6, 5, 4, 3, 2, 1]],
    [{ state: 'paid' }, [6, 2, 1]],
    [{ q: '%' }, [3]],
    [{ q: 'inv-00005' }, [5]],
    [{ overdue: true }, [3]],
    [{ unpaid: true, limit: 1 }, [5, 3]],
    [{ ...MARCH, limit: 2 }, [6, 5, 4, 3, 2, 1]],
    [{ to: '2027-02-28' }, []],
    [{ depositToSettle: true }, [6]],
    [{ customer: 'name:acme', ...MARCH }, [6, 5, 4, 2]],
  ])('filters invoices by %j', async (query, numbers) => {
    expect(numbersOf(await list('invoices', query))).toEqual(numbers);
  });

  it('totals invoices without drafts and voids', async () => {
    expect((await report('invoice-totals')).byCurrency).toEqual([
      {
        currency: 'USD',
        count: 7,
        drafted: 71500,
        invoiced: 333300,
        credited: 44000,
        paid: 273300,
        balance: 16000,
        overdue: 5000,
      },
    ]);
  });

  it('exports invoices whose columns add up to those totals', async () => {
    const rows = await csvRows(owner, `${owner.yard}/invoices.csv`);
    const added = (column) => sumOf(rows.map((row) => Number(row[column].replace('.', ''))));
    expect(['Invoiced', 'Credited', 'Paid', 'Balance', 'Tax less credits'].map(added)).toEqual([
      333300, 44000, 273300, 16000, 26300,
    ]);
  });

  it('gives each customer a statement that ends on their balance', async () => {
    const customers = await list('customers', { limit: 1 });
    expect(customers.map(({ name, balance }) => [name, balance])).toEqual([
      ['100% "Bäu", Ltd', 5000],
      ['Acme', 11000],
      ['Test Renter', 0],
    ]);
    for (const { key, balance } of customers) {
      expect((await report('statement', { customer: key })).closing).toBe(balance);
    }
    expect(await report('statement', { customer: 'name:acme', from: '2027-03-31' })).toMatchObject({
      opening: 66000,
      rows: [{ kind: 'payment', amount: -55000, balance: 11000 }],
    });
  });

  it('refuses a period that ends before it starts', async () => {
    for (const name of ['ledger', 'ledger.csv', 'invoices', 'money-summary']) {
      const asked = owner.get(`${owner.yard}/${name}?from=2027-03-02&to=2027-03-01`);
      expect(await refusal(asked)).toEqual([400, 'invalid']);
    }
  });
});

it('ages what is owed by the days since it fell due', async () => {
  const owner = await signUpOwner(server);
  const dueDates = [
    '2027-03-10',
    '2027-03-09',
    '2027-02-08',
    '2027-02-07',
    '2026-12-10',
    '2026-12-09',
  ];
  for (const dueDate of dueDates) await sentInvoice(owner, { dueDate, lines: [line(1, 100)] });
  const { buckets, total } = await ok(owner.get(`${owner.yard}/ageing`));
  expect(buckets.map(({ balance }) => balance)).toEqual([110, 220, 110, 110, 110]);
  expect(total).toBe(660);
});

it('counts a backdated payment on its own day, and a void on the day it is made', async () => {
  const owner = await signUpOwner(server);
  const [paid, voided] = [await sentInvoice(owner), await sentInvoice(owner)];
  server.setClock('2027-04-05T12:00:00Z');
  await ok(payCash(owner, paid, 1000, { receivedOn: '2027-03-20' }));
  await ok(owner.post(`/invoices/${voided.id}/void`));
  expect(await summaryOf(owner, MARCH)).toMatchObject({ invoiced: 143000, collected: 1000 });
  expect(await summaryOf(owner, { from: '2027-04-01', to: '2027-04-30' })).toMatchObject({
    opening: 142000,
    invoiced: -71500,
    tax: -6500,
    outstanding: 70500,
    depositsToSettle: 20000,
  });
});

it("judges a customer's bills overdue by the business's day", async () => {
  const { customer, bill } = await yardWithCustomer(server, { timeZone: 'Pacific/Kiritimati' });
  await bill({ dueDate: '2027-03-10' });
  await bill({ dueDate: '2027-03-11' });
  expect(await allPages(customer, '/invoices', { overdue: true, q: 'yard' })).toMatchObject([
    { number: 'INV-00001', overdue: true, businessName: 'Test Yard' },
  ]);
  expect((await ok(customer.get('/invoice-totals'))).byCurrency).toMatchObject([
    { balance: 143000, overdue: 71500 },
  ]);
});

it("makes one customer of a name's invoices sent at once, and counts them", async () => {
  const owner = await signUpOwner(server);
  const send = ({ id }) => ok(owner.post(`/invoices/${id}/send`));
  const drafts = [];
  for (const customerName of ['acme', 'ACME', 'acme', 'aCME', 'Acme', 'ACME']) {
    drafts.push(await draftInvoice(owner, { customerName }));
  }
  await draftInvoice(owner, { customerName: 'Never sent' });
  await Promise.all(drafts.slice(1, 5).map(send));
  await send(drafts[0]);
  await ok(payCash(owner, drafts[0], 71500));
  expect(await allPages(owner, `${owner.yard}/customers`)).toMatchObject([
    {
      key: 'name:acme',
      userId: null,
      name: expect.stringMatching(/^acme$/i),
      invoiceCount: 5,
      balance: 286000,
      overdue: 0,
    },
  ]);
});
