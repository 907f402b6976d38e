import { setTimeout } from 'node:timers/promises';
import { TrialGateway } from '../../src/billing/cards/trial-gateway';
import { runTask } from '../../src/cli/tasks';
import { wrongState } from '../../src/common/api-error';
import { inBatches } from '../../src/common/turns/batches';
import { Slices } from '../../src/common/turns/slices';
import { Turns } from '../../src/common/turns/turns';
import { UndoRepository } from '../../src/common/turns/undo.repository';
import { problemsFound } from '../billing/books';
import { payByCard, payCash, reload, sentInvoice } from '../billing/fixtures';
import { addCustomer, merge } from '../customers/fixtures';
import { linkTo, visit } from '../links/fixtures';
import { addPlan, allPages } from '../machines/fixtures';
import { useOutsideServers } from '../people/outside-servers';
import { addListing, counterOf, day } from '../rentals/fixtures';
import { ok, PASSWORD, refusal, signUp, signUpOwner, useServer } from '../support';
import { SERVER_URL } from '../support/databases';

const outside = useOutsideServers();
const server = useServer(() => outside.settings);

/** More than the first slice holds. */
const ROWS = 10;
const several = (make) => Promise.all(Array.from({ length: ROWS }, (_, at) => make(at)));

let owner;
beforeEach(async () => {
  server.setClock(`${day(1)}T12:00:00Z`);
  owner = await signUpOwner(server);
});
afterEach(() => jest.restoreAllMocks());

const fleet = () => several(() => addListing(owner));

const importDebtors = (query = {}) => {
  const rows = Array.from({ length: ROWS }, (_, at) => `C${at},c${at}@example.com,5,2026-01-31`);
  return owner
    .post(`${owner.yard}/customers/import`)
    .query(query)
    .attach('file', Buffer.from(['Name,Email,Balance,Balance date', ...rows].join('\n')), 'c.csv');
};

const linkToAccount = (customer, { id }) =>
  server.sql('UPDATE customers SET user_id = $1, key = $2 WHERE id = $3', [id, id, customer.id]);

/** Each sets its scene, and gives the function that sends its request. */
const WRITES = {
  async 'a new service plan'() {
    const machineIds = (await fleet()).map(({ id }) => id);
    const plan = { name: 'Oil', type: 'service', everyMonths: 3, machineIds };
    return () => owner.post(`${owner.yard}/service-plans`, plan);
  },
  async 'the end of a service plan'() {
    const { id } = await addPlan(owner, await fleet(), { everyMonths: 3 });
    return () => owner.delete(`/service-plans/${id}`);
  },
  async 'a change of many rates'() {
    const machineIds = (await fleet()).map(({ id }) => id);
    return () => owner.post(`${owner.yard}/machines/bulk-change`, { machineIds, ratesByPct: 5 });
  },
  async 'a change of name and currency'() {
    await fleet();
    return () => owner.patch(owner.yard, { name: 'Other', currency: 'JPY', nextInvoiceNumber: 7 });
  },
  async 'an import that sets the first invoice number'() {
    return () => importDebtors({ nextInvoiceNumber: 500 });
  },
  async 'mailing all statements'() {
    await ok(importDebtors());
    return () => owner.post(`${owner.yard}/mail-statements`);
  },
  async 'drafting many bills'() {
    const counter = await counterOf(server, owner);
    const contracts = await several(async () => ({ contractId: (await counter.out(60)).id }));
    await sentInvoice(owner);
    counter.onDay(40);
    return () => owner.post(`${owner.yard}/contracts/bill`, { contracts });
  },
  async "a merge into an account's customer"() {
    const { customer, out } = await counterOf(server, owner);
    await out(3);
    await several(async () =>
      ok(payCash(owner, await sentInvoice(owner, { customerId: customer.id }), 1)),
    );
    const survivor = await addCustomer(owner);
    await linkToAccount(survivor, await signUp(server));
    return () => merge(owner, customer, survivor);
  },
};

/** Sums may be left with rows of zeros, so `verify` judges those. */
async function everyRow() {
  const tables = await server.sql(`SELECT tablename AS name FROM pg_tables
    WHERE schemaname = current_schema() AND tablename NOT LIKE '%sums' ORDER BY 1`);
  const rows = {};
  for (const { name } of tables)
    rows[name] = await server.sql(`SELECT t::text FROM ${name} t ORDER BY 1`);
  return rows;
}

it.each(Object.keys(WRITES))(
  'leaves nothing of %s that is refused at its very end',
  async (name) => {
    const send = await WRITES[name]();
    await ok(
      owner.post(`${owner.yard}/customers`, { name: 'Zed' }).set('Idempotency-Key', 'taken'),
    );
    await server.printed();
    const [before, mails] = [await everyRow(), outside.smtp.mails.length];
    expect(await refusal(send().set('Idempotency-Key', 'taken'))).toEqual([409, 'key_reused']);
    await server.printed();
    expect([await everyRow(), outside.smtp.mails.length]).toEqual([before, mails]);
    await ok(send());
    expect(await everyRow()).not.toEqual(before);
    expect(await problemsFound(server)).toEqual([]);
  },
);

it('makes batches of slow rows smaller, and misses no row', async () => {
  const [rows, batches] = [[...Array(12).keys()], []];
  await inBatches(rows, (batch) => setTimeout(batches.push(batch) === 1 ? 600 : 0));
  expect([batches.flat(), batches[1].length]).toEqual([rows, 1]);
});

(SERVER_URL ? describe.skip : describe)('between the slices of the embedded database', () => {
  /** Runs `meanwhile` when every slice has committed, and the write is not yet whole. */
  function beforeTheEnd(meanwhile) {
    const slices = server.app.get(Slices);
    const finish = slices.finish.bind(slices);
    jest
      .spyOn(slices, 'finish')
      .mockImplementationOnce((work) => meanwhile().then(() => finish(work)));
  }

  async function undone(write, meanwhile) {
    beforeTheEnd(async () => {
      await meanwhile();
      throw wrongState('No.');
    });
    expect((await write).body.message).toBe('No.');
  }

  /** Returns once the call has ended, or is waiting behind the write. */
  async function startBehind(call) {
    let hasEnded = false;
    const answer = Promise.resolve(call).finally(() => (hasEnded = true));
    while (!hasEnded && server.app.get(Turns).writes.size < 2) await setTimeout(5);
    return { answer };
  }

  async function accountWithBill() {
    const account = await signUp(server);
    const customer = await addCustomer(owner, { name: 'With account' });
    await linkToAccount(customer, account);
    return { account, customer, bill: await sentInvoice(owner, { customerId: customer.id }) };
  }

  it('a card that is answered late is kept, though the merge is undone', async () => {
    const { account, customer, bill } = await accountWithBill();
    const charge = jest.spyOn(server.app.get(TrialGateway), 'charge');
    charge.mockResolvedValue({ status: 'pending' });
    await ok(payByCard(account, bill, 100));
    charge.mockResolvedValue({ status: 'succeeded', processorRef: 'ref' });
    let sweep;
    await undone(merge(owner, customer, await addCustomer(owner)), async () => {
      sweep = await startBehind(server.runJobs());
    });
    await sweep.answer;
    expect(await reload(owner, bill)).toMatchObject({ customerId: customer.id, paid: 100 });
    expect(await problemsFound(server)).toEqual([]);
  });

  it('a merge that is undone opens no invoice to the other account', async () => {
    const { account, customer } = await accountWithBill();
    const other = await addCustomer(owner);
    const { id } = await sentInvoice(owner, { customerId: other.id });
    let read;
    await undone(merge(owner, other, customer), async () => {
      read = await startBehind(account.get(`/invoices/${id}`));
    });
    expect((await read.answer).status).toBe(403);
  });

  it('a merge does not bring back an account that was deleted meanwhile', async () => {
    const [account, merged] = [await signUp(server), await addCustomer(owner, { name: 'Old' })];
    await linkToAccount(merged, account);
    const survivor = await addCustomer(owner);
    beforeTheEnd(() => ok(account.post('/me/delete', { password: PASSWORD })));
    expect(await refusal(merge(owner, merged, survivor))).toEqual([409, 'edit_conflict']);
    expect(await ok(merge(owner, merged, survivor))).toMatchObject({ userId: null });
  });

  it("a statement's link that waits for a merge does not show the other's invoices", async () => {
    const [{ customer }, survivor] = [await accountWithBill(), await addCustomer(owner)];
    const { token } = await linkTo(owner, `/customers/${survivor.id}`);
    const open = () => visit(server, `/api/v1/shared/${token}`);
    await ok(open());
    let read;
    beforeTheEnd(async () => (read = await startBehind(open())));
    await ok(merge(owner, customer, survivor));
    expect((await read.answer).status).toBe(404);
  });

  it('undoing bills does not have a late rental told of twice', async () => {
    const counter = await counterOf(server, owner);
    const contracts = [{ contractId: (await counter.out(35)).id }];
    counter.onDay(40);
    await undone(owner.post(`${owner.yard}/contracts/bill`, { contracts }), () => server.runJobs());
    await server.runJobs();
    const titles = (await allPages(owner, '/notifications')).map(({ title }) => title);
    expect(titles).toEqual(['Rental overdue']);
  });

  it('undoing an import leaves a listing taken down', async () => {
    const { id, dailyRate } = await addListing(owner, { unitNumber: 'U1' });
    const sheet = Buffer.from('Unit number,Name,Daily rate\nU1,Digger,9');
    const importing = owner
      .post(`${owner.yard}/machines/import?update=true`)
      .attach('file', sheet, 'f.csv');
    await undone(importing, () =>
      runTask(server.app, {
        name: 'take-down-listing',
        argument: id,
        reason: 'Stolen',
        by: 'admin',
      }),
    );
    expect(await ok(owner.get(`/machines/${id}`))).toMatchObject({
      dailyRate,
      takenDownFor: 'Stolen',
    });
  });

  it('an undoing that fails is tried again before the business goes on', async () => {
    const { id, dailyRate } = await addListing(owner);
    await undone(owner.patch(owner.yard, { currency: 'JPY' }), async () => {
      jest
        .spyOn(server.app.get(UndoRepository), 'undoLatest')
        .mockRejectedValueOnce(new Error('Busy'));
    });
    expect(await ok(owner.get(`/machines/${id}`))).toMatchObject({ dailyRate, currency: 'USD' });
  });

  it('nobody can ask for a machine at a price that may yet be undone', async () => {
    const [{ id }, renter] = [await addListing(owner), await signUp(server)];
    const ask = () =>
      renter.post('/rentals', { machineId: id, startDate: day(2), endDate: day(3) });
    let answer;
    beforeTheEnd(async () => (answer = await refusal(ask())));
    await ok(owner.patch(owner.yard, { currency: 'JPY' }));
    expect(answer).toEqual([409, 'wrong_state']);
    expect(await ok(ask())).toMatchObject({ currency: 'JPY' });
  });

  it('no mail of the write leaves', async () => {
    await ok(importDebtors());
    const statements = async () => {
      await server.printed();
      return outside.smtp.mails.filter(({ raw }) => /c\d@example/.test(raw)).length;
    };
    const earlier = await statements();
    let meanwhile;
    beforeTheEnd(async () => (meanwhile = await server.runJobs().then(statements)));
    await ok(owner.post(`${owner.yard}/mail-statements`));
    expect([meanwhile, await statements()]).toEqual([earlier, earlier + ROWS]);
  });
});
