import { checkHeld, checkReceipt } from '@rigyard/core';
import { allPages } from '../machines/fixtures';
import { ok, refusal, signUpOwner, useServer } from '../support';
import { accountOf, openAccount } from './accounts';
import { problemsFound, summaryOf, yardWithCustomer } from './books';
import { deposit, draftInvoice, historyOf, line, payByCard, payCash, reverse } from './fixtures';

const server = useServer();
const [INVALID, WRONG_STATE, TOO_MUCH] = [
  [400, 'invalid'],
  [409, 'wrong_state'],
  [409, 'exceeds_balance'],
];

let owner, account;
beforeEach(async () => {
  owner = await signUpOwner(server);
  account = await openAccount(owner);
});
afterEach(async () => expect(await problemsFound(server)).toEqual([]));

const bounce = ({ id }, fields = {}) =>
  owner.post(`/receipts/${id}/reverse`, { reason: 'Bounced', ...fields });
const share = ({ id }, amount) => ({ invoiceId: id, amount });
const movements = async () =>
  (await account.history()).records.map(({ kind, amount }) => [kind, amount]);

describe('a receipt', () => {
  it('pays the earliest due first, then the lowest number', async () => {
    const late = await account.bill(30000, { dueDate: '2027-04-01' });
    const [first, second] = [await account.bill(10000), await account.bill(20000)];
    const receipt = await ok(account.receive(50000, { reference: 'March' }));
    expect(receipt).toMatchObject({ number: 'REC-00001', amount: 50000, held: 0 });
    expect(receipt.payments).toMatchObject([
      { ...share(first, 11000), invoiceNumber: 'INV-00002', reference: 'March' },
      share(second, 22000),
      { ...share(late, 17000), balance: 16000 },
    ]);
    expect(await account.balances(first, second, late)).toEqual([0, 0, 16000]);
    expect(checkReceipt(receipt).status).toBe('verified');
    expect(await movements()).toEqual([]);
  });

  it('pays at most 200 invoices, and keeps the rest as credit', async () => {
    const bills = [];
    await Promise.all(
      Array.from({ length: 3 }, async () => {
        for (let count = 0; count < 67; count += 1) bills.push(await account.bill(100));
      }),
    );
    const allocations = bills.map((bill) => share(bill, 110));
    expect(await refusal(account.receive(201 * 110, { allocations }))).toEqual(INVALID);
    const { id, payments, held } = await ok(account.receive(201 * 110 + 5));
    expect([payments.length, payments.at(-1).invoiceNumber, held]).toEqual([200, 'INV-00200', 115]);

    // Its statement is then longer than is read at once.
    await ok(bounce({ id }));
    const { rows, closing } = await ok(owner.get(`${owner.yard}/statement?customer=${account.id}`));
    expect([rows.length, new Set(rows.map(({ seal }) => seal)).size]).toEqual([601, 601]);
    expect(closing).toBe(201 * 110);
  });

  it('completes the rentals of every contract that it settles', async () => {
    const rentals = [];
    for (let count = 0; count < 3; count += 1) {
      const path = `/rentals/${(await account.contract()).rentals[0].id}`;
      await ok(owner.post(`${path}/check-out`));
      await ok(owner.post(`/invoices/${(await ok(owner.post(`${path}/return`))).invoiceId}/send`));
      rentals.push(path);
    }
    await ok(account.receive(3 * 11000 - 1));
    expect(await Promise.all(rentals.map((path) => ok(owner.get(path))))).toMatchObject([
      { state: 'completed' },
      { state: 'completed' },
      { state: 'returned' },
    ]);
  });

  it('keeps an overpayment as credit for the next invoice, which alone collects it', async () => {
    await account.bill(10000);
    expect((await ok(account.receive(11595))).held).toBe(595);
    expect(await account.figures()).toMatchObject({ balance: 0, credit: 595, deposits: 0 });
    expect((await summaryOf(owner)).collected).toBe(11000);
    const next = await account.bill(5710, { taxRatePct: 0 });
    expect(await refusal(account.apply(next, 596))).toEqual(TOO_MUCH);
    expect(await ok(account.apply(next, 595))).toMatchObject({ method: 'held', amount: 595 });
    expect(await account.figures()).toMatchObject({ balance: 5115, credit: 0 });
    expect((await summaryOf(owner)).collected).toBe(11595);
  });

  it('is shared out as staff say, or not at all', async () => {
    const [first, second] = [await account.bill(10000), await account.bill(20000)];
    const others = await (await openAccount(owner, 'Other')).bill(100);
    const draft = await draftInvoice(owner, { customerId: account.id });
    const refused = (...allocations) => refusal(account.receive(30000, { allocations }));
    expect(await refused(share(second, 100), share(first, 11001))).toEqual(TOO_MUCH);
    expect(await refused(share(first, 11000), share(second, 22000))).toEqual(INVALID);
    expect(await refused(share(first, 6000), share(first, 6000))).toEqual(INVALID);
    expect(await refused(share(others, 1))).toEqual(INVALID);
    expect(await refused(share(draft, 1))).toEqual(WRONG_STATE);
    expect(await refusal(account.receive(1, { receivedOn: '2027-03-11' }))).toEqual(INVALID);
    expect(await refusal(account.receive(1, { method: 'held' }))).toEqual(INVALID);
    expect(await ok(account.receive(30000, { allocations: [share(second, 20000)] }))).toMatchObject(
      { number: 'REC-00001', held: 10000 },
    );
    expect((await ok(account.receive(7, { allocations: [] }))).held).toBe(7);
    expect(await account.balances(first, second)).toEqual([11000, 2000]);
  });

  it('is reversed whole and once, after what its credit paid', async () => {
    const first = await account.bill(90000);
    const cheque = await ok(
      account.receive(100000, { method: 'cheque', receivedOn: '2027-02-20' }),
    );
    const second = await account.bill(10000);
    const applied = await ok(account.apply(second, 1000));
    expect(await refusal(reverse(owner, cheque.payments[0]))).toEqual(WRONG_STATE);
    expect((await bounce(cheque)).body).toMatchObject({
      code: 'wrong_state',
      message: expect.stringContaining('First reverse the payment of $10.00 on INV-00002'),
      details: { payments: [{ paymentId: applied.id }] },
    });
    const asMistake = owner.post(`/receipts/${cheque.id}/reverse`, {
      reason: 'Typo',
      mistake: true,
    });
    expect((await asMistake).body.message).toContain('INV-00002, also as entered by mistake.');
    await ok(reverse(owner, applied));
    expect((await ok(bounce(cheque))).reversal).toMatchObject({
      date: '2027-03-10',
      mistake: false,
    });
    expect(await refusal(bounce(cheque))).toEqual(WRONG_STATE);
    expect(await account.balances(first, second)).toEqual([99000, 11000]);
    expect(await movements()).toEqual([
      ['received', 1000],
      ['applied', -1000],
      ['payment_reversed', 1000],
      ['receipt_reversed', -1000],
    ]);
  });

  describe('entered by mistake, whose credit was used', () => {
    let cheque, applied;
    const asMistake = () => bounce(cheque, { mistake: true });
    const heldOn = async (to) => (await summaryOf(owner, { from: '2027-03-01', to })).held;

    beforeEach(async () => {
      cheque = await ok(account.receive(10000, { receivedOn: '2027-03-01' }));
      applied = await ok(account.apply(await account.bill(10000), 6000));
      server.setClock('2027-03-15T12:00:00Z');
    });

    it('cannot leave less than nothing held on the days before that payment bounced', async () => {
      await ok(reverse(owner, applied));
      expect((await asMistake()).body).toMatchObject({
        code: 'wrong_state',
        message: expect.stringMatching(/\$60.00 of that was not held on 10 Mar 2027.*as bounced/),
      });
      await ok(bounce(cheque));
      expect([await heldOn('2027-03-12'), await heldOn('2027-03-15')]).toEqual([4000, 0]);
    });

    it('is not covered by money that came later', async () => {
      await ok(account.receive(6000, { allocations: [] }));
      expect((await asMistake()).body.details.payments).toMatchObject([{ paymentId: applied.id }]);
      await ok(owner.post(`/payments/${applied.id}/reverse`, { reason: 'Typo', mistake: true }));
      await ok(asMistake());
      expect([await heldOn('2027-03-12'), await heldOn('2027-03-15')]).toEqual([0, 6000]);
    });

    it('is covered by what really came at the time', async () => {
      await ok(account.receive(7000, { allocations: [], receivedOn: '2027-03-10' }));
      await ok(asMistake());
      expect([await heldOn('2027-03-09'), await heldOn('2027-03-12')]).toEqual([0, 1000]);
    });
  });

  it('leaves room for a pending card, and is told once to the account, which can verify it', async () => {
    const { owner: yard, customer, bill } = await yardWithCustomer(server);
    const [first] = [
      await bill({ lines: [line(1, 1000)] }),
      await bill({ lines: [line(1, 1000)] }),
    ];
    await ok(payByCard(customer, first, 600, 'test_slow'));
    const linked = accountOf(yard, first.customerId);
    const { id } = await ok(linked.receive(2000));
    expect(await ok(customer.get(`/receipts/${id}`))).toMatchObject({
      held: 400,
      payments: [{ amount: 500 }, { amount: 1100 }],
    });
    const notices = (await allPages(customer, '/notifications')).filter(
      ({ kind }) => kind === 'payment',
    );
    expect(notices).toMatchObject([
      { body: expect.stringContaining('2 invoices. $4.00 was kept as credit') },
    ]);
    expect(await allPages(customer, '/me/held')).toMatchObject([
      { businessName: 'Test Yard', credit: 400 },
    ]);
    expect((await linked.history(customer)).check.status).toBe('verified');
  });
});

describe('held money', () => {
  it('keeps a deposit apart from credit, and puts a reversed payment back into it', async () => {
    const { id: contractId } = await account.contract();
    const invoice = await account.bill(65000);
    const others = await (await openAccount(owner, 'Other')).contract();
    expect(await refusal(account.receive(1, { contractId: others.id }))).toEqual(INVALID);
    expect(
      await refusal(account.receive(1, { contractId, allocations: [share(invoice, 1)] })),
    ).toEqual(INVALID);
    const receipt = await ok(account.receive(50000, { contractId }));
    expect(receipt).toMatchObject({ held: 50000, payments: [], contractNumber: 'RC-00001' });
    expect(await refusal(account.apply(invoice, 1))).toEqual(TOO_MUCH);
    expect(await refusal(account.handBack(50001, { contractId }))).toEqual(TOO_MUCH);
    const applied = await ok(account.apply(invoice, 30000, { contractId }));
    expect(await ok(account.handBack(20000, { contractId }))).toMatchObject({
      balance: 41500,
      deposits: 0,
    });
    await ok(reverse(owner, applied));
    expect(await ok(owner.get(`${owner.yard}/held/totals`))).toMatchObject({
      credit: 0,
      deposits: 30000,
    });
    expect((await ok(owner.get(`/contracts/${contractId}`))).held).toBe(30000);
    expect((await bounce(receipt)).body.message).toContain('$200.00 was handed back');
  });

  it('is applied and handed back in one step, all or none', async () => {
    const { id: contractId } = await account.contract();
    await ok(account.receive(50000, { contractId }));
    const invoice = await account.bill(10000);
    const settle = (returned) =>
      owner.post(`${account.path}/held/settle`, {
        contractId,
        allocations: [share(invoice, 11000)],
        returned,
        method: 'cash',
      });
    expect(await refusal(settle(39001))).toEqual(TOO_MUCH);
    expect(await allPages(owner, `${owner.yard}/held`)).toMatchObject([
      { deposits: [{ contractId, amount: 50000 }] },
    ]);
    await ok(settle(39000));
    expect(await allPages(owner, `${owner.yard}/held`)).toEqual([]);
    await ok(owner.post(`/invoices/${invoice.id}/credits`, { amount: 1000, reason: 'Rain' }));
    expect(await account.figures()).toMatchObject({ balance: 0, credit: 1100, deposits: 0 });
  });

  it('takes a refund that is left on account, and sends nothing to the card', async () => {
    const { owner: yard, customer, bill } = await yardWithCustomer(server);
    const invoice = await bill({ lines: [line(1, 10000), deposit(5000)] });
    await ok(payCash(yard, invoice, 13500));
    await ok(payByCard(customer, invoice, 3000));
    await ok(yard.post(`/invoices/${invoice.id}/settle-deposit`, { amount: 5000, toCredit: true }));
    expect((await historyOf(customer, invoice)).slice(-2)).toMatchObject([
      { kind: 'refund', method: 'held', amount: 3000, cardRefund: null },
      { kind: 'refund', method: 'held', amount: 2500 },
    ]);
    expect(await accountOf(yard, invoice.customerId).figures()).toMatchObject({
      balance: 0,
      credit: 5500,
    });
  });

  it('adds up under the survivor of a merge, with every seal as it was', async () => {
    const twin = await openAccount(owner);
    const receipt = await ok(twin.receive(700));
    await ok(account.receive(300));
    const seals = [...(await twin.history()).records, ...(await account.history()).records].map(
      ({ seal }) => seal,
    );
    expect((await ok(owner.post(`${twin.path}/merge`, { intoId: account.id }))).credit).toBe(1000);
    await ok(twin.handBack(200));
    await ok(bounce(receipt));
    const { held, records } = await twin.history();
    expect([held.customerId, held.credit, records.length]).toEqual([account.id, 100, 4]);
    expect(checkHeld(held, records, seals).status).toBe('verified');
    expect(checkHeld(held, records, ['a seal that is gone']).status).toBe('replaced');
    expect(checkHeld(held, records.slice(0, -1)).status).toBe('broken');
  });

  it('fixes the currency, and keeps the business open', async () => {
    await ok(account.receive(500));
    expect(await refusal(owner.post(`${owner.yard}/close`))).toEqual([409, 'in_use']);
    await ok(account.handBack(500));
    expect(await refusal(owner.patch(owner.yard, { currency: 'EUR' }))).toEqual(WRONG_STATE);
    await ok(owner.post(`${owner.yard}/close`));
  });
});

describe('races', () => {
  const statuses = async (requests) => (await Promise.all(requests)).map(({ status }) => status);

  it('spend a credit once', async () => {
    const receipt = await ok(account.receive(1000));
    const invoices = [await account.bill(5000), await account.bill(5000)];
    const answers = await statuses([
      ...invoices.map((invoice) => account.apply(invoice, 1000)),
      account.handBack(1000),
      bounce(receipt),
      bounce(receipt),
    ]);
    expect(answers.sort().slice(1)).toEqual([409, 409, 409, 409]);
    expect((await account.figures()).credit).toBe(0);
  });

  it('lose nothing and overpay nothing, while the customer is merged', async () => {
    for (let round = 0; round < 5; round += 1) {
      const [one, twin] = [await openAccount(owner), await openAccount(owner)];
      const [a, b, c] = [await one.bill(1000), await one.bill(1000), await twin.bill(1000)];
      const [cash, ...rest] = await statuses([
        payCash(owner, b, 1100),
        one.receive(1500),
        owner.post(`/invoices/${a.id}/credits`, { amount: 500, reason: 'Rain', toCredit: true }),
        owner.post(`${twin.path}/merge`, { intoId: one.id }),
        twin.receive(1500),
        owner.post(`/invoices/${c.id}/credits`, { amount: 500, reason: 'Rain', toCredit: true }),
        one.receive(1500),
      ]);
      expect([[201, 409].includes(cash), rest.filter((status) => status >= 300)]).toEqual([
        true,
        [],
      ]);
      expect(await one.figures()).toMatchObject({
        balance: 0,
        credit: 4500 - 2200 + (cash === 201 ? 1100 : 0),
      });
    }
  });
});

it('refuses to rewrite a receipt or held record, and verify catches whoever forces it', async () => {
  await account.bill(1000);
  await ok(bounce(await ok(account.receive(2000))));
  await ok(account.receive(3000));
  await ok(account.handBack(100));
  const ours = `business_id = '${owner.business.id}'`;
  const forced = (table, change) =>
    server.sql(
      `DO $$ BEGIN ALTER TABLE ${table} DISABLE TRIGGER USER; ${change}; ALTER TABLE ${table} ENABLE TRIGGER USER; END $$`,
    );
  for (const [table, column, finding] of [
    ['receipts', 'amount', 'REC-00001: The receipt does not match its seal'],
    ['receipts', 'date', 'REC-00002: The receipt does not match its seal'],
    ['receipt_reversals', 'date', 'Its reversal does not match its seal'],
    ['held_records', 'amount', 'Acme Paving: Record 4 of the money held does not match'],
  ]) {
    const shifted = (by) => `UPDATE ${table} SET ${column} = ${column} + ${by} WHERE ${ours}`;
    await expect(server.sql(shifted(1))).rejects.toThrow('only added to');
    await forced(table, shifted(1));
    expect((await problemsFound(server)).join('\n')).toContain(finding);
    await forced(table, shifted(-1));
  }
  const last = `FROM held_records WHERE ${ours} AND kind = 'returned'`;
  await forced('held_records', `CREATE TABLE taken_off AS SELECT * ${last}; DELETE ${last}`);
  expect((await problemsFound(server)).join('\n')).toContain('does not end where it should');
  await forced('held_records', 'INSERT INTO held_records TABLE taken_off; DROP TABLE taken_off');
});
