import { setTimeout } from 'node:timers/promises';
import { wrongState } from '../../src/common/api-error';
import { FairQueue } from '../../src/common/turns/fair-queue';
import { paced } from '../../src/common/turns/paced';
import { Slices } from '../../src/common/turns/slices';
import { Turns } from '../../src/common/turns/turns';
import { UndoRepository } from '../../src/common/turns/undo.repository';
import { MachinesService } from '../../src/machines/machines.service';
import { addMachine, addMaintenance, allPages } from '../machines/fixtures';
import { ok, refusal, signUpOwner, useServer } from '../support';

const server = useServer();

let owner, neighbour, turns: Turns;
beforeEach(async () => {
  [owner, neighbour] = [await signUpOwner(server), await signUpOwner(server)];
  turns = server.app.get(Turns);
});
afterEach(() => jest.restoreAllMocks());

const sheet = (rows) =>
  `Name,Daily rate,Listed\n${Array.from({ length: rows }, (_, at) => `Pump ${at},9,yes\n`).join('')}`;
const sendImport = (account, rows = 1) =>
  account.post(`${account.yard}/machines/import`).attach('file', Buffer.from(sheet(rows)), 'fleet');
const fleetSize = async () =>
  (await allPages(owner, `${owner.yard}/machines`, { limit: 100 })).length;

function gate() {
  let open: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}

/** Takes the owner's turn in a queue, and returns the function that gives it up. */
function occupy(queue: FairQueue) {
  const { open, opened } = gate();
  void queue.run([owner.yard.split('/').at(-1)], () => opened);
  return open;
}

async function until(isSo: () => boolean) {
  while (!isSo()) await setTimeout(5);
}

it('takes businesses in turn, and bounds each line', async () => {
  const limits = { atOnce: { each: 1, all: 1 }, places: { each: 3, all: 5 } };
  const [queue, order] = [new FairQueue('jobs', limits), []];
  const run = (business) =>
    queue.run([business], () => setTimeout(1).then(() => order.push(business)));
  const results = await Promise.allSettled([...'aaaabbc'].map(run));
  expect(order.join('')).toBe('ababa');
  expect(results.flatMap(({ status }, at) => (status === 'rejected' ? at : []))).toEqual([3, 6]);
  expect(queue.size).toBe(0);
});

it("starts another caller's request ahead of a crowd, and then all the crowd in order", async () => {
  const started = [];
  const take = paced(({ url }) => started.push(url));
  const crowd = Array.from({ length: 40 }, (_, index) => `/${index}`);
  for (const url of crowd) take({ url, headers: { authorization: 'one' } }, {});
  take({ url: '/other', headers: { authorization: 'another' } }, {});
  while (started.length <= crowd.length) await new Promise(setImmediate);
  expect(started).toEqual(crowd.toSpliced(8, 0, '/other'));
});

it('gives one account no more turns for having many businesses', async () => {
  const limits = { atOnce: { each: 1, all: 1 }, places: { each: 3, all: 9 } };
  const [queue, order] = [new FairQueue('jobs', limits), []];
  const run = (sharer) =>
    queue.run([...sharer], () => setTimeout(1).then(() => order.push(sharer)));
  await Promise.allSettled(['Xa', 'Xb', 'Xc', 'Xd', 'Ye'].map(run));
  expect(order).toEqual(['Xa', 'Ye', 'Xb', 'Xc']);
});

it("looks up only a few of one account's crowd of requests at a time", async () => {
  const { open, opened } = gate();
  const find = jest.fn(() => opened);
  const crowd = Array.from({ length: 100 }, () => turns.admit(owner.id, find));
  await addMachine(neighbour);
  expect(find).toHaveBeenCalledTimes(12);
  open();
  await Promise.all(crowd);
  expect(find).toHaveBeenCalledTimes(100);
});

it("refuses a business's 65th upload, serves the next business, and drops those who left", async () => {
  const free = occupy(turns.uploads);
  const waiting = Array.from({ length: 64 }, () => sendImport(owner));
  for (const call of waiting) call.end(() => undefined);
  await until(() => turns.uploads.size === 65);
  expect(await refusal(sendImport(owner))).toEqual([429, 'too_many_requests']);
  const second = await ok(owner.post('/businesses', { name: 'B', currency: 'USD', taxRatePct: 0 }));
  const inSecond = sendImport({ ...owner, yard: `/businesses/${second.id}` });
  expect(await refusal(inSecond)).toEqual([429, 'too_many_requests']);
  for (const call of waiting) call.abort();
  await ok(sendImport(neighbour));
  free();
  await until(() => turns.uploads.size === 0);
  expect(await fleetSize()).toBe(0);
  await ok(sendImport(owner));
});

it("makes an export wait for its own business's, and for no other's", async () => {
  await addMachine(owner);
  const free = occupy(turns.exports);
  const waiting = owner.get(`${owner.yard}/machines.csv`).then(({ text }) => text);
  await neighbour.get(`${neighbour.yard}/machines.csv`).expect(200);
  await until(() => turns.exports.size === 2);
  await addMachine(owner, { name: 'Added meanwhile' });
  free();
  expect(await waiting).toContain('Added meanwhile');
});

it('lets an account own 100 businesses', async () => {
  const open = () => owner.post('/businesses', { name: 'B', currency: 'USD', taxRatePct: 0 });
  for (let owned = 1; owned < 100; owned++) await ok(open());
  expect(await refusal(open())).toEqual([409, 'wrong_state']);
});

describe('an import', () => {
  function failAtThirdSlice() {
    const machines = server.app.get(MachinesService);
    const add = machines.addImported.bind(machines);
    jest
      .spyOn(machines, 'addImported')
      .mockImplementationOnce(add)
      .mockImplementationOnce(add)
      .mockRejectedValueOnce(wrongState('No.'));
  }

  it('that fails part of the way leaves nothing', async () => {
    failAtThirdSlice();
    expect(await refusal(sendImport(owner, 250))).toEqual([409, 'wrong_state']);
    expect(await fleetSize()).toBe(0);
  });

  it('holds nobody else up, and is seen by nobody until it is whole', async () => {
    const writer = server.app.get(Slices);
    const [save, saved, finish] = [writer.save.bind(writer), gate(), gate()];
    jest.spyOn(writer, 'save').mockImplementation(async (target, rows, write) => {
      await save(target, rows.slice(0, 100), write);
      saved.open();
      await finish.opened;
      await save(target, rows.slice(100), write);
    });
    const importing = ok(sendImport(owner, 150));
    await saved.opened;
    const seen = fleetSize();
    await addMachine(neighbour);
    const businessId = owner.yard.split('/').at(-1);
    const listed = () => allPages(neighbour, '/listings', { businessId, limit: 100 });
    expect(await listed()).toEqual([]);
    finish.open();
    await importing;
    expect([0, 150]).toContain(await seen);
    await writer.onModuleInit();
    expect(await listed()).toHaveLength(150);
  });

  it('that was cut short has its changes undone at the next start', async () => {
    const machine = await addMachine(owner, {
      hourMeter: 10,
      pin: { latitude: 0.1, longitude: 2 },
    });
    const record = await addMaintenance(owner, machine, {
      date: '2027-03-01',
      nextDueDate: '2027-09-01',
    });
    const touched = {
      machines: 'id',
      maintenance_records: 'machine_id',
      maintenance_plans: 'machine_id',
      meter_readings: 'machine_id',
      machine_changes: 'machine_id',
    } as const;
    const stored = () =>
      Promise.all(
        Object.entries(touched).map(([table, column]) =>
          server.sql(`SELECT t::text FROM ${table} t WHERE ${column} = $1 ORDER BY 1`, [
            machine.id,
          ]),
        ),
      );
    const before = await stored();
    await server.app.get(UndoRepository).note(machine.businessId, { touched }, [machine.id]);
    await ok(owner.patch(`/machines/${machine.id}`, { name: 'Changed', hourMeter: 11, pin: null }));
    await ok(owner.delete(`/maintenance/${record.id}`));
    await server.app.get(Slices).onModuleInit();
    expect(await stored()).toEqual(before);
  });
});
