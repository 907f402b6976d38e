import { setTimeout } from 'node:timers/promises';
import { inBatches } from '../../src/common/turns/batches';
import { Slices } from '../../src/common/turns/slices';
import { problemsFound } from '../billing/books';
import { payCash, sentInvoice } from '../billing/fixtures';
import { addCustomer, merge } from '../customers/fixtures';
import { addPlan } from '../machines/fixtures';
import { useOutsideServers } from '../people/outside-servers';
import { addListing, counterOf, day } from '../rentals/fixtures';
import { ok, refusal, signUp, signUpOwner, useServer } from '../support';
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
    const { id } = await signUp(server);
    await server.sql('UPDATE customers SET user_id = $1, key = $2 WHERE id = $3', [
      id,
      id,
      survivor.id,
    ]);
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
