import { checkHistory } from '@rigyard/core';
import { allPages } from '../machines/fixtures';
import { addListing, rentalIn } from '../rentals/fixtures';
import { ok, refusal, signUp, signUpMember, signUpOwner, useServer } from '../support';
import { csvRows, problemsFound, summaryOf, yardWithCustomer } from './books';
import {
  deposit,
  draftInvoice,
  historyOf,
  line,
  payByCard,
  payCash,
  reload,
  reverse,
  sentInvoice,
} from './fixtures';

const server = useServer();
const WRONG_STATE = [409, 'wrong_state'];
const TOO_MUCH = [409, 'exceeds_balance'];
const INVALID = [400, 'invalid'];
const FORBIDDEN = [403, 'not_permitted'];
const act = (account, invoice, action, body?) =>
  account.post(`/invoices/${invoice.id}/${action}`, body);

describe('drafts', () => {
  it('rounds each line, then the tax once', async () => {
    const owner = await signUpOwner(server);
    const hours = await draftInvoice(owner, { lines: [line(0.33, 2550), line(0.33, 2550)] });
    expect(hours).toMatchObject({ subtotal: 1684, state: 'draft', number: 'INV-00001' });

    const odd = await sentInvoice(owner, { lines: [line(1, 5000)], taxRatePct: 8.87 });
    expect(odd).toMatchObject({ tax: 444, total: 5444 });
    await ok(payCash(owner, odd, 5444));
    const [row] = await csvRows(owner, `${owner.yard}/invoices.csv`);
    expect(row).toMatchObject({ Tax: '4.44', Total: '54.44', Balance: '0.00', State: 'Paid' });
  });

  it('numbers invoices made at once without gap or twin', async () => {
    const owner = await signUpOwner(server);
    const made = await Promise.all(Array.from({ length: 9 }, () => draftInvoice(owner)));
    expect(made.map(({ number }) => number).sort()).toEqual(
      made.map((_, at) => `INV-0000${at + 1}`),
    );
  });

  it('needs a customer and a line to be sent, and is frozen afterwards', async () => {
    const owner = await signUpOwner(server, { address: '1 Quarry Road' });
    const draft = await draftInvoice(owner, { customerName: undefined, lines: [] });
    const edit = (changes) => owner.patch(`/invoices/${draft.id}`, changes);
    expect(await refusal(act(owner, draft, 'send'))).toEqual(WRONG_STATE);
    await ok(edit({ customerName: 'Acme' }));
    expect(await refusal(act(owner, draft, 'send'))).toEqual(WRONG_STATE);
    await ok(edit({ lines: [line(3, 15000), deposit(20000)] }));
    const sent = await ok(act(owner, draft, 'send'));
    expect(sent).toMatchObject({ state: 'sent', total: 71500, dueDate: '2027-03-24' });

    expect(await refusal(edit({ note: 'Later' }))).toEqual(WRONG_STATE);
    expect(await refusal(act(owner, draft, 'send'))).toEqual(WRONG_STATE);
    expect((await owner.patch(owner.yard, { currency: 'EUR' })).status).toBe(409);
    await ok(owner.patch(owner.yard, { taxRatePct: 20, name: 'Renamed', address: 'Elsewhere' }));
    expect(await reload(owner, sent)).toEqual(sent);
  });

  it('keeps the deposit marked when a line comes back without its kind', async () => {
    const owner = await signUpOwner(server);
    const draft = await draftInvoice(owner);
    await ok(owner.patch(`/invoices/${draft.id}`, { lines: [line(1, 5000, 'Deposit')] }));
    expect((await ok(act(owner, draft, 'send'))).depositToSettle).toBe(5000);
  });

  it('refuses totals past the limit and customers who never rented', async () => {
    const { owner, customer } = await yardWithCustomer(server);
    const create = (fields) => owner.post(`${owner.yard}/invoices`, { lines: [], ...fields });
    expect(await refusal(create({ lines: [line(1, 10 ** 12)] }))).toEqual(INVALID);
    expect(await refusal(create({ lines: [line(10 ** 6, 10 ** 12)] }))).toEqual(INVALID);
    expect(await refusal(create({ lines: Array(201).fill(line(1, 1)) }))).toEqual(INVALID);
    expect(await refusal(create({ customerUserId: owner.id }))).toEqual(INVALID);
    expect(await ok(create({ customerUserId: customer.id }))).toMatchObject({
      number: 'INV-00001',
      customerName: 'Test Renter',
    });
    expect(await allPages(owner, `${owner.yard}/linkable-customers`)).toEqual([
      { userId: customer.id, name: 'Test Renter' },
    ]);
  });

  it('counts an invoice of zero as paid on sending', async () => {
    const free = await sentInvoice(await signUpOwner(server), { lines: [line(1, 0)] });
    expect(free.state).toBe('paid');
  });
});

describe('who sees what', () => {
  it('hides a draft from its customer, also once discarded', async () => {
    const { owner, customer } = await yardWithCustomer(server);
    const draft = await draftInvoice(owner, { customerUserId: customer.id });
    expect(await refusal(customer.get(`/invoices/${draft.id}`))).toEqual(FORBIDDEN);
    expect(await ok(act(owner, draft, 'void'))).toMatchObject({ state: 'void', balance: 0 });
    expect(await refusal(customer.get(`/invoices/${draft.id}/history`))).toEqual(FORBIDDEN);
    expect(await allPages(customer, '/invoices')).toEqual([]);
    expect((await summaryOf(owner)).invoiced).toBe(0);
    const sent = await ok(act(owner, await ok(act(owner, draft, 'reissue')), 'send'));
    expect([sent.replaces.id, (await reload(customer, sent)).replaces]).toEqual([draft.id, null]);
  });

  it('lets a customer read but not correct, and keeps everyone else out', async () => {
    const { owner, customer, bill } = await yardWithCustomer(server);
    const invoice = await bill();
    const payment = await ok(payCash(owner, invoice, 100));
    expect(await reload(customer, invoice)).toEqual(await reload(owner, invoice));
    expect(await ok(customer.get(`/payments/${payment.id}`))).toEqual(payment);
    expect(await refusal(payCash(customer, invoice, 100))).toEqual(FORBIDDEN);
    expect(await refusal(reverse(customer, payment))).toEqual(FORBIDDEN);
    expect(await refusal(payByCard(owner, invoice, 100))).toEqual(FORBIDDEN);

    const reports = ['invoices', 'invoices.csv', 'ledger', 'ledger.csv', 'money-summary', 'ageing'];
    const paths = [
      `/invoices/${invoice.id}`,
      `/payments/${payment.id}`,
      ...reports.map((name) => `${owner.yard}/${name}`),
    ];
    for (const outsider of [await signUpMember(server, owner, 'mechanic'), await signUp(server)]) {
      for (const path of paths) expect(await refusal(outsider.get(path))).toEqual(FORBIDDEN);
    }
  });
});

describe('cash and bank payments', () => {
  it('takes a part, and says what the balance is when refusing more', async () => {
    const owner = await signUpOwner(server);
    const invoice = await sentInvoice(owner);
    await ok(payCash(owner, invoice, 30000));
    expect(await reload(owner, invoice)).toMatchObject({ state: 'partially_paid', balance: 41500 });
    const { status, body } = await payCash(owner, invoice, 50000);
    expect([status, body.code]).toEqual(TOO_MUCH);
    expect(body.message).toContain('$415.00');
  });

  it('refuses a draft, a void invoice, the future and amounts that are not money', async () => {
    const owner = await signUpOwner(server);
    const invoice = await sentInvoice(owner);
    expect(await refusal(payCash(owner, await draftInvoice(owner), 1))).toEqual(WRONG_STATE);
    for (const fields of [
      { amount: 0 },
      { amount: 0.5 },
      { method: 'card' },
      { receivedOn: '2027-03-11' },
    ]) {
      expect(await refusal(payCash(owner, invoice, 1, fields))).toEqual(INVALID);
    }
    await ok(act(owner, invoice, 'void'));
    expect(await refusal(payCash(owner, invoice, 1))).toEqual(WRONG_STATE);
  });

  it('pays once for a double tap, and never overpays in a race', async () => {
    const owner = await signUpOwner(server);
    const invoice = await sentInvoice(owner);
    const tap = () => ok(payCash(owner, invoice, 30000).set('Idempotency-Key', 'tap'));
    const [first, second] = await Promise.all([tap(), tap()]);
    expect(second).toEqual(first);
    const race = await Promise.all([
      payCash(owner, invoice, 41500),
      payCash(owner, invoice, 41500),
    ]);
    expect(race.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await tap()).toEqual(first);
    const payments = await allPages(owner, `/invoices/${invoice.id}/payments`, { limit: 1 });
    expect(payments.map(({ amount }) => amount)).toEqual([41500, 30000]);
  });

  it('corrects a mistyped payment in the open, once', async () => {
    const owner = await signUpOwner(server);
    const invoice = await sentInvoice(owner);
    const typo = await ok(payCash(owner, invoice, 3000));
    expect(await ok(reverse(owner, typo))).toMatchObject({
      status: 'refunded',
      reversedAt: expect.any(String),
    });
    expect(await reload(owner, invoice)).toMatchObject({ state: 'sent', paid: 0 });
    expect((await ok(owner.get(`${owner.yard}/dashboard`))).collectedThisMonth).toBe(0);

    await ok(payCash(owner, invoice, 30000));
    expect(await refusal(reverse(owner, typo))).toEqual(WRONG_STATE);
    const ledger = await allPages(owner, `${owner.yard}/ledger`);
    expect(ledger.map(({ amount }) => amount)).toEqual([30000, -3000, 3000]);
    expect((await historyOf(owner, invoice)).map(({ balance }) => balance)).toEqual([
      71500, 68500, 71500, 41500,
    ]);
  });
});

describe('credits and deposits', () => {
  const credit = (owner, invoice, amount) =>
    act(owner, invoice, 'credits', { amount, reason: 'Goodwill' });
  const settle = (owner, invoice, amount, reason?) =>
    act(owner, invoice, 'settle-deposit', { amount, reason });

  it('gives a deposit back as a credit and a refund that both sides see', async () => {
    const { owner, customer, bill } = await yardWithCustomer(server);
    const invoice = await bill();
    await ok(payCash(owner, invoice, 71500));
    const settled = await ok(settle(owner, invoice, 20000));
    expect(settled).toMatchObject({
      state: 'paid',
      balance: 0,
      credited: 22000,
      paid: 49500,
      depositToSettle: 0,
    });
    const history = await historyOf(customer, invoice);
    expect(history.slice(2)).toMatchObject([
      { kind: 'credit', amount: 22000, tax: 2000, creditNumber: 'CN-00001' },
      { kind: 'refund', amount: 22000 },
    ]);
    expect(history).toEqual(await historyOf(owner, invoice));
    expect(checkHistory(settled, history).status).toBe('verified');
    expect(await refusal(settle(owner, invoice, 20000))).toEqual(WRONG_STATE);
  });

  it('needs a reason for any part kept, and numbers no note when all is kept', async () => {
    const owner = await signUpOwner(server);
    const invoice = await sentInvoice(owner);
    expect(await refusal(settle(owner, invoice, 19999))).toEqual(INVALID);
    expect(await refusal(settle(owner, invoice, 20001))).toEqual(TOO_MUCH);
    expect(await refusal(credit(owner, invoice, 45001))).toEqual(TOO_MUCH);
    expect(await ok(settle(owner, invoice, 0, 'Bent boom'))).toMatchObject({
      credited: 0,
      depositToSettle: 0,
    });
    expect(await ok(credit(owner, invoice, 65000))).toMatchObject({
      state: 'paid',
      credited: 71500,
    });
    expect((await historyOf(owner, invoice)).map((entry) => entry.creditNumber)).toEqual([
      null,
      null,
      'CN-00001',
    ]);
    const plain = await sentInvoice(owner, { lines: [line(1, 100)] });
    expect(await refusal(settle(owner, plain, 0, 'None'))).toEqual(WRONG_STATE);
  });

  it('lowers the balance first, then refunds the newest payment first', async () => {
    const owner = await signUpOwner(server);
    const invoice = await sentInvoice(owner, { lines: [line(1, 10000)] });
    const older = await ok(payCash(owner, invoice, 6000));
    await ok(payCash(owner, invoice, 2000));
    expect((await ok(credit(owner, invoice, 6000))).payments).toMatchObject([
      { status: 'refunded', refunded: 2000, reversedAt: null },
      { status: 'succeeded', refunded: 1600 },
    ]);
    await ok(reverse(owner, older, 'Bounced'));
    expect(await reload(owner, invoice)).toMatchObject({
      state: 'sent',
      paid: -1600,
      balance: 6000,
    });
  });
});

describe('voiding', () => {
  it('is refused with a payment or a credit note', async () => {
    const owner = await signUpOwner(server);
    const invoice = await sentInvoice(owner);
    const payment = await ok(payCash(owner, invoice, 10000));
    expect(await refusal(act(owner, invoice, 'void'))).toEqual(WRONG_STATE);
    await ok(reverse(owner, payment));
    await ok(act(owner, invoice, 'credits', { amount: 1, reason: 'Goodwill' }));
    expect(await refusal(act(owner, invoice, 'void'))).toEqual(WRONG_STATE);
  });

  it('reissues once, and shows the customer the new invoice only when it is sent', async () => {
    const { owner, customer, bill } = await yardWithCustomer(server);
    const old = await bill();
    expect(await refusal(act(owner, old, 'reissue'))).toEqual(WRONG_STATE);
    await ok(act(owner, old, 'void', { reason: 'Wrong rate' }));
    const [fresh, twin] = await Promise.all([
      ok(act(owner, old, 'reissue')),
      ok(act(owner, old, 'reissue')),
    ]);
    expect(twin.id).toBe(fresh.id);
    expect(fresh).toMatchObject({
      state: 'draft',
      number: 'INV-00002',
      lines: old.lines,
      replaces: { id: old.id },
    });
    expect((await reload(customer, old)).replacedBy).toBeNull();
    await ok(act(owner, fresh, 'send'));
    expect((await reload(customer, old)).replacedBy).toEqual({ id: fresh.id, number: 'INV-00002' });
  });
});

describe("a rental's invoice", () => {
  async function returned() {
    const [owner, renter] = [await signUpOwner(server), await signUp(server)];
    const rental = await rentalIn('returned', owner, renter, await addListing(owner));
    return { owner, renter, rental, invoice: await reload(owner, { id: rental.invoiceId }) };
  }

  it('is paid in cash and by card, which completes the rental', async () => {
    const { owner, renter, rental, invoice } = await returned();
    const state = async () => (await ok(renter.get(`/rentals/${rental.id}`))).state;
    expect(invoice).toMatchObject({ subtotal: 65000, tax: 6500, total: 71500 });
    await ok(act(owner, invoice, 'send'));
    await ok(payCash(owner, invoice, 30000));
    expect(await state()).toBe('returned');
    await ok(payByCard(renter, invoice, 41500));
    expect(await reload(renter, invoice)).toMatchObject({ state: 'paid', depositToSettle: 20000 });
    expect(await state()).toBe('completed');
  });

  it('keeps its customer, and has one successor after a void', async () => {
    const { owner, rental, invoice } = await returned();
    for (const changes of [{ customerUserId: null }, { customerName: 'Someone else' }]) {
      expect(await refusal(owner.patch(`/invoices/${invoice.id}`, changes))).toEqual(WRONG_STATE);
    }
    await ok(act(owner, invoice, 'void'));
    const generate = () => ok(owner.post(`/rentals/${rental.id}/generate-invoice`));
    const [first, reissued, second] = await Promise.all([
      generate(),
      act(owner, invoice, 'reissue'),
      generate(),
    ]);
    expect([first, second]).toMatchObject(
      Array(2).fill({ number: 'INV-00002', replaces: { id: invoice.id } }),
    );
    // A reissue that comes after the new bill is refused.
    expect([first.id, 'wrong_state']).toContain(reissued.body.id ?? reissued.body.code);
  });
});

it('leaves books that verify', async () => {
  expect(await problemsFound(server)).toEqual([]);
});
