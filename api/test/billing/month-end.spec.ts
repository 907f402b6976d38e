import { statementDocument, statementSums } from '@rigyard/core';
import { Checks } from '../../src/common/checks';
import { counterOf, day } from '../rentals/fixtures';
import { ok, refusal, signUpOwner, useServer } from '../support';
import {
  cents,
  expectBooksToAgree,
  expectHledgerToAgree,
  figuresThrough,
  reportsOf,
  totalsBy,
} from './agreement';
import { importBalances, problemsFound, summaryOf, yardWithCustomer } from './books';
import { deposit, draftInvoice, line, payByCard, payCash, reload, sentInvoice } from './fixtures';

const server = useServer();
const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const setDay = (date) => server.setClock(`${date}T12:00:00Z`);
const amountsOf = (rows) => rows.map(({ amount }) => amount);

it('reconciles a month on account', async () => {
  const owner = await signUpOwner(server);
  const { report, list, file, journal } = reportsOf(owner);
  const counter = await counterOf(server, owner);
  const post = (path, body) => ok(owner.post(`/customers/${counter.customer.id}/${path}`, body));
  const contract = await counter.out(42, 1, { charges: [line(1, 10000, 'Delivery')] });
  const contractId = contract.id;
  await post('receipts', { amount: 50000, method: 'cash', contractId });
  counter.onDay(28);
  await counter.send(await ok(counter.bill(contract, 28)));
  await post('receipts', { amount: 100000, method: 'bank_transfer' });
  const { invoiceId } = await counter.back(contract.rentals[0], 42);
  const { lines } = await reload(owner, { id: invoiceId });
  await ok(owner.patch(`/invoices/${invoiceId}`, { lines: [...lines, line(1, 5000, 'Fuel')] }));
  await counter.send({ id: invoiceId });
  await post('held/apply', { invoiceId, amount: 1000 });
  await post('held/apply', { invoiceId, amount: 30000, contractId });
  await post('held/return', { amount: 20000, method: 'cash', contractId });
  await post('receipts', { amount: 40000, method: 'cheque' });
  await ok(owner.post(`/invoices/${invoiceId}/write-off`, { reason: 'Short' }));

  expect(await summaryOf(owner)).toMatchObject({
    invoiced: 170500,
    credited: 500,
    writtenOff: 500,
    collected: 170000,
    outstanding: 0,
    tax: 15500,
    held: 0,
    received: 170000,
  });
  expect(await summaryOf(owner, { from: day(2), to: day(28) })).toMatchObject({
    collected: 99000,
    heldOpening: 50000,
    held: 51000,
    received: 100000,
  });
  expect(amountsOf(await list('cash-book', { limit: 1 }))).toEqual([50000, 100000, -20000, 40000]);
  expect(
    (await file('cash-book', { method: 'cash' })).map(({ Kind, Amount }) => [Kind, Amount]),
  ).toEqual([
    ['Deposit received', '500.00'],
    ['Deposit handed back', '-200.00'],
  ]);
  expect((await counter.rental(contract.rentals[0])).state).toBe('completed');
  expect(await counter.earned(contract.rentals[0])).toBe(140000);

  const postings = await journal();
  expect(totalsBy(postings, 'account')).toEqual({
    Cash: 30000,
    Bank: 140000,
    'Bad debts': 500,
    'Sales hire': -140000,
    'Sales other': -15000,
    'Tax payable': -15500,
  });
  expect(postings.filter(({ entry }) => entry === 'REC-00002/1')).toMatchObject([
    { account: 'Bank', amount: 100000 },
    { account: 'Accounts receivable', amount: -99000 },
    { account: 'Customer money held', amount: -1000 },
  ]);
  expect((await file('invoices'))[0]).toMatchObject({
    State: 'Written off',
    'Written off': '5.00',
    'Tax less credits': '65.00',
  });

  const customer = counter.customer.id;
  expect(await report('statement', { customer, from: day(2), to: day(28) })).toMatchObject({
    closing: 0,
    credit: 1000,
    deposits: 50000,
    heldRows: [{ kind: 'received', receiptNumber: 'REC-00002', amount: 1000, balance: 51000 }],
  });
  expect(amountsOf(statementSums(await report('statement', { customer })))).toEqual([
    0, 170500, 0, -500, -170000, 0,
  ]);
  await expectBooksToAgree(owner, { from: day(2), to: day(28) });
  await expectHledgerToAgree(owner);
});

describe('800 keyed on 20 December for 80', () => {
  async function foundInJanuary() {
    setDay('2026-12-20');
    const owner = await signUpOwner(server);
    const invoice = await sentInvoice(owner, { lines: [line(1, 100000)], dueDate: '2026-12-30' });
    const { id } = await ok(payCash(owner, invoice, 80000));
    setDay('2027-01-06');
    const reverse = (mistake) => owner.post(`/payments/${id}/reverse`, { reason: 'Typo', mistake });
    return { owner, invoice, reverse, ...reportsOf(owner) };
  }

  it('is put right in December, and leaves the cash book as the bank has it', async () => {
    const { owner, invoice, reverse, list, report } = await foundInJanuary();
    await ok(reverse(true));
    await ok(payCash(owner, invoice, 8000, { receivedOn: '2026-12-20' }));
    expect(await summaryOf(owner, DECEMBER)).toMatchObject({ collected: 8000, received: 8000 });
    expect(await summaryOf(owner, JANUARY)).toMatchObject({ collected: 0, received: 0 });
    expect(await list('cash-book')).toMatchObject([{ date: '2026-12-20', amount: 8000 }]);
    expect(amountsOf(await list('ledger', DECEMBER))).toEqual([8000, -80000, 80000]);
    expect((await report('ageing', { on: DECEMBER.to })).total).toBe(102000);
    await expectBooksToAgree(owner, DECEMBER);
  });

  it('is aged the same after the past days’ balances are lost and rebuilt', async () => {
    const { report } = await foundInJanuary();
    await server.sql('DELETE FROM owed_spans');
    expect(await problemsFound(server)).toContain(
      'Test Yard: The balances of past days do not match the ledger.',
    );
    await server.app.get(Checks).rebuild();
    expect((await report('ageing', { on: DECEMBER.to })).total).toBe(30000);
  });

  it('can only count in January once December is closed', async () => {
    const { owner, reverse, list } = await foundInJanuary();
    await ok(owner.post(`${owner.yard}/close-books`, { through: DECEMBER.to }));
    const closed = await figuresThrough(owner, DECEMBER.to);
    expect(await refusal(reverse(true))).toEqual([409, 'period_closed']);
    await ok(reverse(false));
    expect(await figuresThrough(owner, DECEMBER.to)).toEqual(closed);
    expect(amountsOf(await list('cash-book', JANUARY))).toEqual([-80000]);
  });
});

it('gives December’s ageing in January, after more payments and a merge', async () => {
  setDay('2026-12-10');
  const owner = await signUpOwner(server);
  const { report, list, file } = reportsOf(owner);
  const bill = (customerName, price, dueDate) =>
    sentInvoice(owner, { customerName, dueDate, lines: [line(1, price)] });
  const [late, current, voided] = [
    await bill('Acme', 10000, '2026-11-30'),
    await bill('Acme Ltd', 20000, '2026-12-31'),
    await bill('Brix', 30000, '2026-12-30'),
  ];
  await ok(payCash(owner, late, 1000));
  setDay('2027-01-06');
  await ok(payCash(owner, late, 10000));
  await ok(payCash(owner, current, 500, { receivedOn: '2027-01-01' }));
  await ok(owner.post(`/invoices/${voided.id}/void`));
  await ok(
    payCash(owner, await bill('Prepaid', 5000, '2027-01-20'), 700, { receivedOn: '2026-12-31' }),
  );
  await ok(owner.post(`/customers/${current.customerId}/merge`, { intoId: late.customerId }));

  const on = DECEMBER.to;
  const { total, buckets } = await report('ageing', { on });
  expect(total).toBe(64300);
  expect(buckets.map(({ count, balance }) => [count, balance]).slice(0, 3)).toEqual([
    [1, 21300],
    [1, 33000],
    [1, 10000],
  ]);
  expect(await list('customer-balances', { on })).toMatchObject([
    { name: 'Acme', balance: 32000 },
    { name: 'Brix', balance: 33000 },
    { name: 'Prepaid', balance: -700 },
  ]);
  expect((await file('customer-balances', { on }))[0]).toMatchObject({
    Current: '220.00',
    '31–60 days': '100.00',
    Balance: '320.00',
  });

  const statement = await report('statement', { customer: current.customerId, ...JANUARY });
  expect(statement).toMatchObject({
    customerName: 'Acme',
    opening: 32000,
    closing: 21500,
    asOf: '2027-01-06',
  });
  expect(JSON.stringify(statementDocument(statement))).toContain('$215.00 owed on 6 Jan 2027');
  await expectBooksToAgree(owner, DECEMBER);
});

describe('an invoice of hire, labour, a discount and a deposit', () => {
  async function sold() {
    const owner = await signUpOwner(server);
    const lines = [
      { ...line(3, 10005), kind: 'hire' },
      { ...line(1, 10005, '=Fitting'), kind: 'labour' },
      line(1, -4004),
      deposit(5005),
    ];
    return { owner, invoice: await sentInvoice(owner, { lines }), ...reportsOf(owner) };
  }

  it('spreads the discount and credits over its sales, and ends on nothing once all is credited', async () => {
    const { owner, invoice, journal } = await sold();
    const sales = async () =>
      totalsBy(
        (await journal()).filter(({ account }) => account.startsWith('Sales')),
        'account',
      );
    const credit = (route, amount) =>
      ok(owner.post(`/invoices/${invoice.id}/${route}`, { amount, reason: 'Agreed' }));
    expect(await sales()).toEqual({
      'Sales hire': -27012,
      'Sales labour': -9004,
      'Sales other': -5005,
    });
    await credit('credits', 400);
    await credit('settle-deposit', 4000);
    expect(await sales()).toEqual({
      'Sales hire': -26712,
      'Sales labour': -8904,
      'Sales other': -1005,
    });
    for (const amount of [7, 1001, 35613]) await credit('credits', amount);
    expect(totalsBy(await journal(), 'account')).toEqual({});
  });

  it('posts to accounts as the business has named them', async () => {
    const { owner, journal, file } = await sold();
    const rename = (names) => ok(owner.patch(`${owner.yard}/account-names`, names));
    await rename({ receivable: '1100 Debtors', tax: 'VAT' });
    expect(await rename({ tax: '' })).toMatchObject({
      receivable: '1100 Debtors',
      tax: 'Tax payable',
    });
    expect((await journal())[0]).toMatchObject({
      entry: 'INV-00001/1',
      account: '1100 Debtors',
      amount: 45123,
    });
    expect(Object.keys((await file('journal'))[0]).slice(0, 5)).toEqual([
      'Date',
      'Entry',
      'Account',
      'Debit',
      'Credit',
    ]);
  });

  it('goes to Xero a line at a time, with taxes that add up to its own, and counts under its rate', async () => {
    const { owner, invoice, file, report } = await sold();
    await sentInvoice(owner, { taxRatePct: 0, lines: [line(0.5, 999)] });
    await ok(owner.post(`/invoices/${(await sentInvoice(owner)).id}/void`));
    await draftInvoice(owner);
    const rows = await file('xero-invoices', {
      dates: 'month_first',
      labourCode: '210',
      taxType: '{rate}% VAT',
    });
    expect(rows).toMatchObject([
      {
        ContactName: 'Acme',
        InvoiceDate: '03/10/2027',
        DueDate: '03/24/2027',
        Quantity: '3',
        UnitAmount: '100.05',
        AccountCode: '200',
        TaxType: '10% VAT',
      },
      { Description: "'=Fitting", AccountCode: '210' },
      { UnitAmount: '-40.04' },
      { Description: 'Deposit' },
      { InvoiceNumber: 'INV-00002', Quantity: '0.5', TaxType: 'Tax Exempt' },
    ]);
    expect(rows.reduce((tax, row) => tax + cents(row.TaxAmount), 0)).toBe(invoice.tax);
    expect(await refusal(owner.get(`${owner.yard}/xero-invoices.csv`))).toEqual([400, 'invalid']);
    expect((await report('tax-summary')).rates).toEqual([
      { taxRatePct: 10, sales: 41021, tax: 4102 },
      { taxRatePct: 0, sales: 500, tax: 0 },
    ]);
  });
});

it('counts opening balances as owed and held, but neither as sales nor as money received', async () => {
  const owner = await signUpOwner(server);
  const { list, journal, file } = reportsOf(owner);
  await importBalances(owner, 'Acme,300.00,2026-12-31', 'Brix,-50.00,2026-12-31');
  const [{ id }] = await list('invoices');
  await ok(owner.post(`/invoices/${id}/credits`, { amount: 1000, reason: 'Overstated' }));
  expect(await summaryOf(owner, DECEMBER)).toMatchObject({
    invoiced: 30000,
    broughtForward: 30000,
    held: 5000,
    heldImported: 5000,
    received: 0,
  });
  expect(totalsBy(await journal(), 'account')).toEqual({
    'Accounts receivable': 29000,
    'Customer money held': -5000,
    'Opening balances': -24000,
  });
  expect(await file('xero-invoices', { dates: 'day_first' })).toEqual([]);
  await expectBooksToAgree(owner, DECEMBER);
});

it('lists what is still open before closing', async () => {
  const { owner, customer, bill } = await yardWithCustomer(server);
  const counter = await counterOf(server, owner);
  await ok(payByCard(customer, await bill(), 100, 'test_slow'));
  const [unbilled, billed] = [await counter.out(42), await counter.out(42)];
  counter.onDay(25);
  await counter.send(await ok(counter.bill(unbilled, 21)));
  const draft = await ok(counter.bill(billed, 22));
  const open = (through) => reportsOf(owner).report('still-open', { through });
  expect(await open(day(22))).toMatchObject({
    drafts: { count: 1, first: [{ id: draft.id }] },
    unbilledHires: {
      count: 1,
      first: [{ id: unbilled.id, number: 'RC-00001', customerName: 'Acme Paving' }],
    },
    pendingCards: { count: 1, first: [{ number: 'INV-00001' }] },
  });
  expect(await open(day(0))).toMatchObject({
    unbilledHires: { count: 0 },
    pendingCards: { count: 0 },
  });
});
