import { checkHistory, invoiceLabel } from '@rigyard/core';
import { allPages } from '../machines/fixtures';
import { NOW, ok, refusal, signUpMember, useServer } from '../support';
import { openAccount } from './accounts';
import { problemsFound, summaryOf, yardWithCustomer } from './books';
import { deposit, draftInvoice, historyOf, line, payByCard, payCash, reload } from './fixtures';

const server = useServer();
const [INVALID, WRONG_STATE, CLOSED] = [
  [400, 'invalid'],
  [409, 'wrong_state'],
  [409, 'period_closed'],
];
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
const ON_THE_20TH = { receivedOn: '2027-02-20' };

let owner, customer, bill, account;
beforeEach(async () => {
  ({ owner, customer, bill } = await yardWithCustomer(server));
  account = await openAccount(owner);
});
afterEach(async () => expect(await problemsFound(server)).toEqual([]));

const act = ({ id }, action, fields = {}) =>
  owner.post(`/invoices/${id}/${action}`, { reason: 'Agreed', ...fields });
const reverse = (kind, { id }, mistake) =>
  owner.post(`/${kind}/${id}/reverse`, { reason: 'Typo', mistake });
const closeBooks = (through, by = owner) => by.post(`${owner.yard}/close-books`, { through });
const sendOn = async (issuedOn) =>
  owner.post(`/invoices/${(await draftInvoice(owner)).id}/send`, { issuedOn });
const collectedByMonth = async () =>
  [await summaryOf(owner, FEBRUARY), await summaryOf(owner, { from: '2027-03-01' })].map(
    ({ collected }) => collected,
  );

it('takes discounts, rounded half away from zero, but no subtotal below the deposit or zero', async () => {
  const draft = (...lines) => owner.post(`${owner.yard}/invoices`, { lines });
  expect((await bill({ lines: [line(1, 20000), line(1, -5000)] })).total).toBe(16500);
  expect((await ok(draft(line(1, 100), line(0.5, -5)))).subtotal).toBe(97);
  expect(await refusal(draft(line(1, 100), line(1, -101)))).toEqual(INVALID);
  expect(await refusal(draft(line(1, 100), deposit(200), line(1, -150)))).toEqual(INVALID);
  expect(await refusal(draft(line(10 ** 6, 10 ** 12), line(10 ** 6, -(10 ** 12))))).toEqual(
    INVALID,
  );
});

it('dates an invoice in the past, and counts its terms and sale from then', async () => {
  expect(await ok(sendOn('2027-02-10'))).toMatchObject({
    issuedOn: '2027-02-10',
    issuedAt: NOW,
    dueDate: '2027-02-24',
    overdue: true,
  });
  expect((await summaryOf(owner, FEBRUARY)).invoiced).toBe(71500);
  expect(await refusal(sendOn('2027-03-11'))).toEqual(INVALID);
});

it('takes a mistake out of its own month, and seals that it was one', async () => {
  const invoice = await account.bill(100000);
  await ok(reverse('payments', await ok(payCash(owner, invoice, 80000, ON_THE_20TH)), true));
  await ok(reverse('receipts', await ok(account.receive(800000, ON_THE_20TH)), true));
  await ok(payCash(owner, invoice, 8000, ON_THE_20TH));
  expect(await collectedByMonth()).toEqual([8000, 0]);
  expect((await account.history()).records).toMatchObject([
    { date: '2027-02-20' },
    { date: '2027-02-20', mistake: true },
  ]);
  const entries = await historyOf(owner, invoice);
  expect(entries[2]).toMatchObject({
    kind: 'reversal',
    mistake: true,
    date: '2027-02-20',
    createdAt: NOW,
  });
  const now = await reload(owner, invoice);
  for (const at of [1, 2]) {
    const forged = entries.with(at, { ...entries[at], mistake: !entries[at].mistake });
    expect(checkHistory(now, forged).status).toBe('broken');
  }
});

describe('a write-off', () => {
  it('closes the balance without money or tax, blocks credits, and can be undone', async () => {
    const invoice = await account.bill(10000);
    await ok(payCash(owner, invoice, 10994));
    const closed = await ok(act(invoice, 'write-off'));
    expect(closed).toMatchObject({
      state: 'paid',
      balance: 0,
      paid: 10994,
      credited: 6,
      writtenOff: 6,
      creditedSubtotal: 0,
    });
    expect(invoiceLabel(closed)).toBe('Written off');
    expect(await refusal(act(invoice, 'credits', { amount: 100 }))).toEqual(WRONG_STATE);
    expect(await refusal(act(invoice, 'write-off'))).toEqual(WRONG_STATE);
    server.setClock('2027-03-11T12:00:00.000Z');
    expect(await ok(act(invoice, 'undo-write-off'))).toMatchObject({
      state: 'partially_paid',
      balance: 6,
      credited: 0,
      writtenOff: 0,
    });
    expect(await refusal(act(invoice, 'undo-write-off'))).toEqual(WRONG_STATE);
    expect(await summaryOf(owner, { to: '2027-03-10' })).toMatchObject({
      collected: 10994,
      credited: 6,
      tax: 1000,
      outstanding: 0,
    });
    expect(await summaryOf(owner, { from: '2027-03-11' })).toMatchObject({
      credited: -6,
      tax: 0,
      outstanding: 6,
    });
  });

  it('waits for sending, the deposit and a pending card', async () => {
    expect(await refusal(act(await draftInvoice(owner), 'write-off'))).toEqual(WRONG_STATE);
    const invoice = await bill();
    expect(await refusal(act(invoice, 'write-off'))).toEqual(WRONG_STATE);
    await ok(act(invoice, 'settle-deposit', { amount: 0 }));
    await ok(payByCard(customer, invoice, 100, 'test_slow'));
    expect(await refusal(act(invoice, 'write-off'))).toEqual(WRONG_STATE);
  });

  it('reads apart from an invoice closed by credits alone', async () => {
    const credited = await ok(act(await account.bill(1000), 'credits', { amount: 1000 }));
    expect([credited.state, invoiceLabel(credited)]).toEqual(['paid', 'Credited']);
  });
});

describe('closing the books', () => {
  it('refuses whatever would count on a closed day, and takes it today', async () => {
    const invoice = await account.bill(100000);
    const payment = await ok(payCash(owner, invoice, 80000, ON_THE_20TH));
    const receipt = await ok(account.receive(500, { ...ON_THE_20TH, allocations: [] }));
    expect((await ok(closeBooks('2027-02-28'))).closedThrough).toBe('2027-02-28');
    const attempts = [
      reverse('payments', payment, true),
      reverse('receipts', receipt, true),
      payCash(owner, invoice, 8000, { receivedOn: '2027-02-28' }),
      account.receive(1, ON_THE_20TH),
      account.receive(1, { ...ON_THE_20TH, allocations: [] }),
      sendOn('2027-02-28'),
    ];
    expect(await Promise.all(attempts.map(refusal))).toEqual(Array(6).fill(CLOSED));
    await ok(reverse('payments', payment, false));
    await ok(payCash(owner, invoice, 8000, { receivedOn: '2027-03-01' }));
    expect(await collectedByMonth()).toEqual([80000, -72000]);
  });

  it('takes only a day that has ended, lets only an owner reopen, and records both', async () => {
    const manager = await signUpMember(server, owner, 'manager');
    expect(await refusal(closeBooks('2027-03-10'))).toEqual(INVALID);
    await ok(closeBooks('2027-02-28', manager));
    expect(await refusal(closeBooks('2027-01-31', manager))).toEqual([403, 'not_permitted']);
    await ok(closeBooks('2027-01-31'));
    await ok(sendOn('2027-02-01'));
    expect((await ok(closeBooks(null))).closedThrough).toBeNull();
    expect(await allPages(manager, `${owner.yard}/closings`)).toMatchObject([
      { kind: 'reopened', through: null },
      { kind: 'reopened', through: '2027-01-31', previous: '2027-02-28', actorName: 'Test Owner' },
      { kind: 'closed', through: '2027-02-28', actorName: 'Test manager', createdAt: NOW },
    ]);
  });

  it('lets no change of time zone make today a closed day', async () => {
    server.setClock('2027-03-11T01:00:00.000Z');
    await ok(closeBooks('2027-03-10'));
    expect(await refusal(owner.patch(owner.yard, { timeZone: 'America/Chicago' }))).toEqual(CLOSED);
  });

  it('leaves a day’s figures still from the moment that it answers', async () => {
    const invoices = [
      await account.bill(100000),
      await account.bill(100000),
      await account.bill(100000),
    ];
    for (let day = 10; day < 18; day += 1) {
      const to = `2027-02-${day}`;
      const pay = (invoice) =>
        payCash(owner, invoice, 1, { receivedOn: to }).then(({ status }) => status);
      const early = invoices.map(pay);
      const atClosing = ok(closeBooks(to)).then(() => summaryOf(owner, { to }));
      for (const status of await Promise.all([...early, ...invoices.map(pay)])) {
        expect([201, 409]).toContain(status);
      }
      expect(await summaryOf(owner, { to })).toEqual(await atClosing);
    }
  });
});
