import { randomUUID } from 'node:crypto';
import { addDays, checkHistory, RECORDED_METHODS } from '@rigyard/core';
import fc from 'fast-check';
import { allPages } from '../machines/fixtures';
import { counterOf, day } from '../rentals/fixtures';
import { NOW, ok, useServer } from '../support';
import {
  expectBooksToAgree,
  expectHledgerToAgree,
  figuresThrough,
  reportsOf,
  sum,
} from './agreement';
import { importBalances, problemsFound, sendBalances, yardWithCustomer } from './books';
import {
  deposit,
  draftInvoice,
  historyOf,
  line,
  payByCard,
  payCash,
  reload,
  sentInvoice,
} from './fixtures';

const server = useServer();

const reason = 'Why not';
const on = ({ owner, invoice }, action, body?) =>
  owner.post(`/invoices/${invoice.id}/${action}`, body);
const ofCustomer = ({ owner, invoice }, action, body) =>
  owner.post(`/customers/${invoice.customerId}/${action}`, body);
const ofDeposit = ({ owner, contract }, action, body) =>
  owner.post(`/customers/${contract.customerId}/${action}`, { ...body, contractId: contract.id });

/** `date` is today or a day before it, and `flag` picks between an action's two ways. */
const ACTIONS = {
  pay: (s) => payCash(s.owner, s.invoice, s.amount, { method: s.method, receivedOn: s.date }),
  card: (s) => payByCard(s.customer, s.own, s.amount, s.flag ? 'test_ok' : 'test_slow'),
  declinedCard: (s) => payByCard(s.customer, s.own, s.amount, 'test_declined'),
  reverse: (s) => s.owner.post(`/payments/${s.payment.id}/reverse`, { reason, mistake: s.flag }),
  credit: (s) => on(s, 'credits', { amount: s.amount, reason, toCredit: s.flag }),
  settle: (s) =>
    on({ ...s, invoice: s.among((i) => i.depositToSettle) }, 'settle-deposit', {
      amount: s.amount % 2 ? s.amount % 2001 : 0,
      reason,
      toCredit: s.flag,
    }),
  writeOff: (s) => on(s, 'write-off', { reason }),
  undoWriteOff: (s) =>
    on({ ...s, invoice: s.among((i) => i.writtenOff) }, 'undo-write-off', { reason }),
  void: (s) => on(s, 'void'),
  reissue: (s) => on({ ...s, invoice: s.among((i) => i.state === 'void') }, 'reissue'),
  send: (s) =>
    on({ ...s, invoice: s.among((i) => i.state === 'draft') }, 'send', { issuedOn: s.date }),
  bill: (s) => s.owner.post(`/contracts/${s.contract.id}/bill`, { through: s.today }),
  receive: (s) =>
    ofCustomer(s, 'receipts', { amount: s.amount * 3, method: s.method, receivedOn: s.date }),
  shareOut: (s) =>
    ofCustomer(s, 'receipts', {
      amount: s.amount * 3,
      method: s.method,
      allocations: [{ invoiceId: s.invoice.id, amount: s.amount }],
    }),
  reverseReceipt: (s) =>
    s.owner.post(`/receipts/${s.receipt.id}/reverse`, { reason, mistake: s.flag }),
  apply: (s) =>
    ofCustomer({ ...s, invoice: s.own }, 'held/apply', { invoiceId: s.own.id, amount: s.amount }),
  handBack: (s) => ofCustomer(s, 'held/return', { amount: s.amount, method: s.method }),
  takeDeposit: (s) =>
    ofDeposit(s, 'receipts', { amount: s.amount, method: s.method, receivedOn: s.date }),
  applyDeposit: (s) => ofDeposit(s, 'held/apply', { invoiceId: s.hirers.id, amount: s.amount }),
  returnDeposit: (s) => ofDeposit(s, 'held/return', { amount: s.amount, method: s.method }),
  settleHeld: (s) =>
    ofDeposit(s, 'held/settle', {
      allocations: [{ invoiceId: s.hirers.id, amount: Math.ceil(s.amount / 4) }],
      returned: s.flag ? Math.ceil(s.amount / 2) : 0,
      method: s.method,
    }),
  bringForward: (s) =>
    sendBalances(
      s.owner,
      `Late ${s.target % 2},${s.flag ? '-' : ''}${(s.amount / 100).toFixed(2)},${s.date}`,
    ),
  merge: (s) =>
    s.owner.post(`/customers/${s.contract.customerId}/merge`, { intoId: s.accountsRecord }),
  close: (s) => s.owner.post(`${s.owner.yard}/close-books`, { through: addDays(s.today, -3) }),
};

const PAYING = ['pay', 'card', 'declinedCard', 'apply', 'applyDeposit'];
const RECEIVING = ['receive', 'shareOut', 'takeDeposit'];

const [ROUNDS, RACERS] = [12, 4];

// A run tries every action twice, in some order.
const order = fc.shuffledSubarray([...Object.keys(ACTIONS), ...Object.keys(ACTIONS)], {
  minLength: ROUNDS * RACERS,
});
const action = fc.record({
  target: fc.nat(59),
  amount: fc.option(fc.integer({ min: 1, max: 4000 }), { nil: 'balance', freq: 3 }),
  daysBack: fc.constantFrom(0, 0, 3, 11),
  flag: fc.boolean(),
  repeated: fc.boolean(),
});
const round = fc.record({
  race: fc.array(action, { minLength: RACERS, maxLength: RACERS }),
  daysBack: fc.nat(25),
  reopens: fc.constantFrom(false, false, false, true),
});

/** A customer with an account, one with a machine out at another tax rate, and two imported. */
async function openYard() {
  server.setClock(NOW);
  const { owner, customer, bill } = await yardWithCustomer(server, { taxRatePct: 8.875 });
  const contract = await (await counterOf(server, owner, { taxRatePct: 5 })).out(70);
  const { customerId } = contract;
  const work = [
    { ...line(1.5, 3333), kind: 'labour' },
    { ...line(2, 1250), kind: 'part' },
    line(1, -701),
  ];
  const first = await bill({ lines: [line(0.33, 25_550), deposit(2000)] });
  await bill({ lines: [line(3, 1999)] });
  await sentInvoice(owner, { customerId, lines: work });
  await draftInvoice(owner, { customerId, lines: work });
  await ok(on({ owner, invoice: await bill() }, 'void'));
  await importBalances(owner, 'Owes,45.10,2027-02-28', 'In credit,-20.00,2027-02-28');
  const receive = (id, body) =>
    ok(owner.post(`/customers/${id}/receipts`, { amount: 9000, method: 'cheque', ...body }));
  const receipts = [
    await receive(customerId, { contractId: contract.id }),
    await receive(first.customerId, { allocations: [] }),
  ];
  const payments = [await ok(payCash(owner, first, first.total - 500))];
  return {
    owner,
    customer,
    contract,
    receipts,
    payments,
    accountsRecord: first.customerId,
    closed: undefined,
  };
}

/** A settlement answers with the chain's end, so its payment is the last one applied by then. */
async function paymentBehind(owner, { customerId, chains }) {
  const records = await allPages(owner, `/customers/${customerId}/held`);
  return records
    .filter(({ chainId }) => chainId === customerId)
    .slice(0, chains.find(({ id }) => id === customerId).length)
    .findLast(({ kind }) => kind === 'applied').paymentId;
}

const succeeded = new Set();

async function perform(yard, invoices, today, { name, target, amount, daysBack, flag, repeated }) {
  const oneOf = (items) => items[target % items.length];
  const isMerged = !invoices.some((i) => i.customerId === yard.contract.customerId);
  const hirerId = isMerged ? yard.accountsRecord : yard.contract.customerId;
  const among = (wanted) => oneOf(invoices.filter(wanted)) ?? oneOf(invoices);
  const ratherOpen = (wanted) =>
    oneOf(invoices.filter((i) => wanted(i) && i.balance)) ?? among(wanted);
  const invoice = among((i) => i.issuedAt);
  const step = {
    ...yard,
    today,
    flag,
    among,
    invoice,
    own: ratherOpen((i) => i.issuedAt && i.accountUserId),
    hirers: ratherOpen((i) => i.issuedAt && i.customerId === hirerId),
    payment: oneOf(yard.payments),
    receipt: oneOf(yard.receipts),
    method: oneOf(RECORDED_METHODS),
    date: addDays(today, -daysBack),
    amount: amount === 'balance' ? invoice.balance || 1 : amount,
  };
  const key = randomUUID();
  const send = () => ACTIONS[name](step).set('Idempotency-Key', key);
  const answers = await Promise.all(repeated ? [send(), send()] : [send()]);
  for (const { status, text } of answers)
    expect(`${status} ${name} ${text}`).toMatch(/^(20[01]|40[09]) /);
  const made = answers.find(({ status }) => status < 300)?.body;
  if (!made) return;
  succeeded.add(name);
  if (repeated) expect((await send()).body).toEqual(made);
  if (PAYING.includes(name)) yard.payments.push(made);
  if (RECEIVING.includes(name)) {
    yard.receipts.push(made);
    yard.payments.push(...made.payments);
  }
  if (name === 'settleHeld') yard.payments.push({ id: await paymentBehind(yard.owner, made) });
  // At once, so that a write that slipped in behind the closing shows as a change.
  if (name === 'close')
    yard.closed = [made.closedThrough, await figuresThrough(yard.owner, made.closedThrough)];
}

async function expectRecordsToHold({ owner, customer, payments }) {
  const { list, report } = reportsOf(owner);
  const sent = (await list('invoices')).filter(({ issuedAt }) => issuedAt);
  const invoices = await Promise.all(sent.map((row) => reload(owner, row)));
  const idsOf = (records) => records.map(({ id }) => id).sort();
  expect(idsOf(invoices.flatMap((invoice) => invoice.payments))).toEqual(idsOf(payments));
  for (const invoice of invoices) {
    const reader = invoice.accountUserId ? customer : owner;
    expect(checkHistory(invoice, await historyOf(reader, invoice)).status).toBe('verified');
    expect(invoice.balance).toBeGreaterThanOrEqual(invoice.pending);
  }
  expect(sum(await allPages(customer, '/ledger'))).toBe(
    sum(
      sent.filter(({ accountUserId }) => accountUserId),
      'paid',
    ),
  );
  // A search adds up the invoices themselves, and no filter reads their ready sums.
  expect(await report('invoice-totals')).toEqual(await report('invoice-totals', { q: 'INV' }));
}

/** The books are checked after each step, which is `atOnce` actions raced. */
async function play(names, rounds, atOnce) {
  const yard = await openYard();
  const { owner } = yard;
  for (const [index, { race, daysBack, reopens }] of rounds.entries()) {
    const today = day(2 + 6 * index);
    server.setClock(`${today}T12:00:00Z`);
    if (reopens && yard.closed) {
      await ok(owner.post(`${owner.yard}/close-books`, { through: addDays(yard.closed[0], -20) }));
      yard.closed = undefined;
    }
    const waiting = race.map((step, at) => ({ ...step, name: names[index * RACERS + at] }));
    while (waiting.length > 0) {
      const invoices = await reportsOf(owner).list('invoices');
      await Promise.all([
        server.runJobs(),
        ...waiting.splice(0, atOnce).map((step) => perform(yard, invoices, today, step)),
      ]);
      await expectBooksToAgree(owner, {
        from: addDays(today, -2 * daysBack),
        to: addDays(today, -daysBack),
      });
      if (yard.closed) expect(await figuresThrough(owner, yard.closed[0])).toEqual(yard.closed[1]);
    }
  }
  // Slow cards go through before the next run turns the clock back.
  server.setClock(`${day(70)}T12:00:00Z`);
  await server.runJobs();
  await expectRecordsToHold(yard);
  await expectHledgerToAgree(owner);
}

it('keeps every report agreeing, and closed days still, under random actions repeated and raced', async () => {
  const { SEED = 715, RUNS = 1 } = process.env;
  const rounds = fc.array(round, { minLength: ROUNDS, maxLength: ROUNDS });
  for (const [index, atOnce] of [1, RACERS, RACERS].entries()) {
    await fc.assert(fc.asyncProperty(order, rounds, fc.constant(atOnce), play), {
      seed: Number(SEED) + index,
      numRuns: Number(RUNS),
      endOnFailure: true,
      unbiased: true,
    });
  }
  expect(Object.keys(ACTIONS).filter((name) => !succeeded.has(name))).toEqual([]);
  expect(await problemsFound(server)).toEqual([]);
}, 600_000);
