import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import request from 'supertest';
import sharp from 'sharp';
import { ok, signUpOwner, useServer } from '../support';
import { deviceOf, photoOf } from './device';

const server = useServer();
const TODAY = '2027-03-10';
const SERVICE = { date: TODAY, type: 'service', description: 'Oil and filters' };

let owner;
let phones = [];

async function startPhone(disk?) {
  const phone = deviceOf(server, owner, disk);
  phones.push(phone);
  await phone.restart();
  return phone;
}

beforeAll(async () => {
  owner = await signUpOwner(server);
});
afterEach(async () => {
  await Promise.all(phones.map(({ queue }) => queue.close()));
  phones = [];
});

const addMachine = (fields = {}) =>
  ok(owner.post(`${owner.yard}/machines`, { name: 'Digger', category: 'excavator', ...fields }));
const machineOf = (id) => ok(owner.get(`/machines/${id}`));
const recordsOf = async (id) => (await ok(owner.get(`/machines/${id}/maintenance`))).items;
const newRecord = (fields = {}) => ({
  kind: 'createRecord',
  recordId: randomUUID(),
  fields: { ...SERVICE, ...fields },
});
const change = (fields, base) => ({ kind: 'updateMachine', fields, base, readOn: TODAY });
const refusals = (phone) => phone.items().map(({ refusal }) => refusal?.code);

const widthsOf = (photos) =>
  Promise.all(
    photos.map(
      async (url) => (await sharp((await request(server.url).get(url)).body).metadata()).width,
    ),
  );

test('a lost reply, replayed twice, leaves one record', async () => {
  const { id } = await addMachine();
  const phone = await startPhone();
  await phone.edit(id, newRecord());

  server.setSwitches({ loseReplies: 2 });
  for (let replay = 0; replay < 2; replay++) {
    await phone.queue.flush();
    expect(refusals(phone)).toEqual([undefined]);
    await phone.restart();
  }
  await phone.queue.flush();

  expect(phone.items()).toEqual([]);
  expect(await recordsOf(id)).toMatchObject([SERVICE]);
});

test('a refused edit waits with its reason, and holds back only what depends on it', async () => {
  const [x, y] = [await addMachine(), await addMachine()];
  const phone = await startPhone();
  await phone.edit(x.id, change({ listed: true }, { listed: false }));
  await phone.edit(y.id, newRecord());
  await phone.edit(x.id, change({ make: 'Volvo' }, { make: '' }));
  await phone.queue.flush();

  expect(await recordsOf(y.id)).toHaveLength(1);
  expect(await machineOf(x.id)).toMatchObject({ make: 'Volvo', listed: false });
  expect(phone.items()).toMatchObject([
    { refusal: { code: 'invalid', fields: { dailyRate: expect.stringMatching(/daily rate/) } } },
  ]);

  await phone.edit(x.id, change({ dailyRate: 15000 }, { dailyRate: 0 }));
  await phone.queue.flush();
  expect(phone.items()).toEqual([]);
  expect(await machineOf(x.id)).toMatchObject({ listed: true, dailyRate: 15000 });
});

test('discarding a refused machine discards what was added to it, and nothing else', async () => {
  const [id, other] = [randomUUID(), await addMachine()];
  const phone = await startPhone();
  const fields = { name: 'Crane', category: 'crane', listed: true };
  const creation = await phone.edit(id, { kind: 'createMachine', fields });
  await phone.edit(id, newRecord());
  await phone.edit(id, { kind: 'addPhoto', photo: photoOf(10) });
  await phone.queue.flush();
  expect(refusals(phone)).toEqual(['invalid', undefined, undefined]);

  await phone.edit(other.id, newRecord());
  await phone.queue.discard(creation);
  expect(phone.items()).toMatchObject([{ machineId: other.id }]);
});

test('an edit made on top of a discarded one is still sent', async () => {
  const { id } = await addMachine();
  const phone = await startPhone();
  const first = await phone.edit(
    id,
    change({ make: 'A', listed: true }, { make: '', listed: false }),
  );
  await phone.edit(id, change({ make: 'B' }, { make: 'A' }));
  await phone.queue.flush();
  await phone.queue.discard(first);
  await phone.queue.flush();

  expect(phone.items()).toEqual([]);
  expect(await machineOf(id)).toMatchObject({ make: 'B', listed: false });
});

test.each([
  ['mine', [], { name: 'Mine', model: 'Mine' }],
  ['theirs', ['name', 'model'], { name: 'Theirs', model: 'Theirs' }],
  ['one of each', ['model'], { name: 'Mine', model: 'Theirs' }],
])('a clash is settled by keeping %s, and the other fields merge', async (_, keepTheirs, kept) => {
  const { id } = await addMachine();
  const phone = await startPhone();
  const edit = await phone.edit(
    id,
    change({ name: 'Mine', model: 'Mine', make: 'Volvo' }, { name: 'Digger', model: '', make: '' }),
  );
  await ok(owner.patch(`/machines/${id}`, { name: 'Theirs', model: 'Theirs', serial: 'S1' }));
  await phone.queue.flush();
  expect(phone.items()[0].refusal.details).toEqual({ theirs: { name: 'Theirs', model: 'Theirs' } });

  await phone.queue.resolve(edit, keepTheirs);
  await phone.queue.flush();
  expect(await machineOf(id)).toMatchObject({ ...kept, make: 'Volvo', serial: 'S1' });
});

test('a reading keeps the day it was read, and a doubt that only the server saw can be confirmed', async () => {
  const { id } = await addMachine({ hourMeter: 100, readOn: '2027-03-01' });
  const phone = await startPhone();
  const edit = await phone.edit(id, {
    ...change({ hourMeter: 900 }, { hourMeter: 100 }),
    readOn: '2027-03-03',
  });
  await phone.queue.flush();
  expect(refusals(phone)).toEqual(['meter_doubtful']);

  await phone.queue.confirmMeter(edit);
  await phone.queue.flush();
  expect(await machineOf(id)).toMatchObject({ hourMeter: 900, meterReadOn: '2027-03-03' });
});

test.each(['unauthenticated', 'too_many_requests', 'unavailable', 'internal'] as const)(
  'an edit outlasts %s, and is sent afterwards',
  async (refuse) => {
    const { id } = await addMachine();
    const phone = await startPhone();
    await phone.edit(id, newRecord());
    server.setSwitches({ refuse });
    await phone.queue.flush();
    expect(refusals(phone)).toEqual([undefined]);

    server.setSwitches();
    await phone.queue.flush();
    expect(await recordsOf(id)).toHaveLength(1);
  },
);

test('an edit on which the server keeps failing steps aside', async () => {
  const [x, y] = [await addMachine(), await addMachine()];
  const phone = await startPhone();
  await phone.edit(x.id, newRecord());
  await phone.edit(y.id, newRecord());
  server.setSwitches({ refuse: 'internal', only: x.id });
  for (let attempt = 0; attempt < 5; attempt++) await phone.queue.flush();

  expect(refusals(phone)).toEqual(['internal']);
  expect(await recordsOf(y.id)).toHaveLength(1);
});

test('two tabs that send at the same moment lose nothing and double nothing', async () => {
  const { id } = await addMachine();
  const first = await startPhone();
  const second = await startPhone(first.disk);
  await first.edit(id, newRecord({ description: 'First tab' }));
  await second.edit(id, newRecord({ description: 'Second tab' }));
  await second.edit(id, { kind: 'addPhoto', photo: photoOf(10) });
  await Promise.all([first.queue.flush(), second.queue.flush()]);

  expect(first.items()).toEqual([]);
  expect(await recordsOf(id)).toHaveLength(2);
  expect((await machineOf(id)).photos).toHaveLength(1);
});

describe('under random drops, lost replies and restarts', () => {
  const STEPS = 40;
  const FAULTS = [{}, {}, { offline: true }, { loseReplies: 1 }, { refuse: 'unauthenticated' }];

  /** Makes one random edit, and notes in `fleet` what the server must end up with. */
  async function randomEdit(phone, fleet, pick, step) {
    const live = fleet.filter(({ isDeleted }) => !isDeleted);
    const machine = live[pick(live.length)];
    const record = machine?.records[pick(machine.records.length)];
    const choice = machine ? pick(12) : 0;
    if (choice === 0) {
      const made = { id: randomUUID(), names: [`Machine ${step}`], records: [], widths: [] };
      fleet.push(made);
      const fields = { name: made.names[0], category: 'loader' };
      return phone.edit(made.id, { kind: 'createMachine', fields });
    }
    const edit = (made) => phone.edit(machine.id, made);
    if (choice <= 2) {
      const base = { name: machine.names.at(-1) };
      machine.names.push(`Name ${step}`);
      return edit(change({ name: `Name ${step}` }, base));
    }
    if (choice <= 4 && machine.widths.length < 6) {
      machine.widths.push(10 + step);
      return edit({ kind: 'addPhoto', photo: photoOf(10 + step) });
    }
    if (choice === 5 && record) {
      const [recordId, base] = [record.id, { cost: record.cost }];
      record.cost = step;
      return edit({ kind: 'updateRecord', recordId, fields: { cost: step }, base, seen: SERVICE });
    }
    if (choice === 6 && record) {
      machine.records = machine.records.filter((other) => other !== record);
      return edit({ kind: 'deleteRecord', recordId: record.id, seen: SERVICE });
    }
    if (choice <= 8 && machine.widths.length > 0) {
      const photos = machine.widths.map(photoOf).map((ref) => phone.addresses.get(ref) ?? ref);
      const isOrder = choice === 7;
      if (isOrder) machine.widths.reverse();
      else machine.widths.shift();
      return edit(
        isOrder
          ? { kind: 'orderPhotos', photos: photos.reverse() }
          : { kind: 'removePhoto', photo: photos[0] },
      );
    }
    if (choice === 9 && live.length > 1) {
      machine.isDeleted = true;
      return edit({ kind: 'deleteMachine' });
    }
    const made = newRecord({ cost: step });
    machine.records.push({ id: made.recordId, cost: step });
    return edit(made);
  }

  test.each([1, 2, 3, 4])('each edit is applied exactly once (seed %i)', async (seed) => {
    const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 2000 });
    const pick = (count) => numbers.pop() % Math.max(count, 1);
    const phone = await startPhone();
    const fleet = [];
    let faults = 0;
    phone.beforeSend = () => {
      const fault = FAULTS[pick(FAULTS.length)];
      faults += Object.keys(fault).length;
      server.setSwitches(fault);
    };

    for (let step = 1; step <= STEPS; step++) {
      await randomEdit(phone, fleet, pick, step);
      if (pick(3) === 0) continue;
      const isKilled = pick(3) === 0;
      if (isKilled) phone.writesLeft = pick(3);
      await phone.queue.flush();
      if (isKilled) await phone.restart();
    }
    for (let tries = 0; tries < 200 && phone.items().length > 0; tries++) {
      await phone.queue.flush();
    }
    server.setSwitches();

    expect(faults).toBeGreaterThan(STEPS / 2);
    expect(phone.items()).toEqual([]);
    for (const { id, isDeleted, names, records, widths } of fleet) {
      if (isDeleted) {
        await owner.get(`/machines/${id}`).expect(404);
        continue;
      }
      const { items: history } = await ok(owner.get(`/machines/${id}/history`));
      const renames = history.filter(({ field }) => field === 'name').map(({ to }) => to);
      expect(renames.reverse()).toEqual(names.slice(1));
      expect((await recordsOf(id)).reverse()).toMatchObject(records);
      expect(await widthsOf((await machineOf(id)).photos)).toEqual(widths);
    }
  });
});
