import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import request from 'supertest';
import sharp from 'sharp';
import { readItem } from '../../../mobile/store/queue/stored-items';
import { addMaintenance } from '../machines/fixtures';
import { ok, signUpOwner, useServer } from '../support';
import { addWorkOrder } from '../work-orders/fixtures';
import { deviceOf, photoOf } from './device';
import released from './formats/device-1.1.0.json';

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

describe('a clash', () => {
  const theirs = (phone) => phone.items()[0].refusal.details.theirs;

  test.each([
    ['with its pin', { pin: null }],
    ['without one', {}],
  ])('over a location sent %s never joins my words to their pin', async (_, pin) => {
    const { id } = await addMachine();
    const phone = await startPhone();
    const edit = await phone.edit(
      id,
      change({ locationText: 'North yard', ...pin }, { locationText: '', ...pin }),
    );
    const leeds = { locationText: 'Leeds', pin: { latitude: 53.8, longitude: -1.5 } };
    await ok(owner.patch(`/machines/${id}`, leeds));
    await phone.queue.flush();
    await phone.queue.resolve(edit, []);
    await phone.queue.flush();
    expect(await machineOf(id)).toMatchObject({ locationText: 'North yard', pin: null });
  });

  test('sets my last value against their latest, and is asked once', async () => {
    const { id } = await addMachine();
    const phone = await startPhone();
    const edit = await phone.edit(id, change({ name: 'Mine 1' }, { name: 'Digger' }));
    await phone.edit(id, change({ name: 'Mine 2', make: 'JCB' }, { name: 'Mine 1', make: '' }));
    await ok(owner.patch(`/machines/${id}`, { name: 'Theirs 1' }));
    await phone.queue.flush();
    expect(phone.items()).toMatchObject([
      { fields: { name: 'Mine 2' }, refusal: { message: 'The name changed elsewhere meanwhile.' } },
    ]);

    await ok(owner.patch(`/machines/${id}`, { name: 'Theirs 2' }));
    await phone.queue.recheck();
    expect(theirs(phone)).toEqual({ name: 'Theirs 2' });

    await phone.queue.resolve(edit, ['name']);
    await phone.queue.flush();
    expect(phone.items()).toEqual([]);
    expect(await machineOf(id)).toMatchObject({ name: 'Theirs 2', make: 'JCB' });
  });
});

describe('a deletion', () => {
  const deletion = ({ updatedAt }) => ({ kind: 'deleteMachine', unchangedSince: updatedAt });
  const later = () => server.setClock('2027-03-10T18:00:00Z');

  test('clashes with work logged meanwhile, and goes ahead only when told to', async () => {
    const machine = await addMachine();
    const phone = await startPhone();
    const edit = await phone.edit(machine.id, deletion(machine));
    later();
    await addMaintenance(owner, machine, { date: TODAY, cost: 420000 });
    await phone.queue.flush();
    expect(phone.items()[0].refusal.message).toMatch('1 maintenance record ($4,200.00)');
    expect(await recordsOf(machine.id)).toHaveLength(1);

    await phone.queue.resolve(edit, []);
    await phone.queue.flush();
    await owner.get(`/machines/${machine.id}`).expect(404);
  });

  test('clashes with a new work order, and with an edit of the record', async () => {
    const [x, y] = [await addMachine(), await addMachine()];
    const seen = await addMaintenance(owner, y, SERVICE);
    const phone = await startPhone();
    await phone.edit(x.id, deletion(x));
    await phone.edit(y.id, { ...deletion(seen), kind: 'deleteRecord', recordId: seen.id, seen });
    later();
    await addWorkOrder(owner, x);
    await ok(owner.patch(`/maintenance/${seen.id}`, { cost: 500 }));
    await phone.queue.flush();
    expect(refusals(phone)).toEqual(['edit_conflict', 'edit_conflict']);
  });

  test("does not clash with the device's own edits, which are sent if it is undone", async () => {
    const [kept, gone] = [await addMachine(), await addMachine()];
    const phone = await startPhone();
    const deletions = [];
    for (const machine of [kept, gone]) {
      await phone.edit(machine.id, newRecord());
      deletions.push(await phone.edit(machine.id, deletion(machine)));
    }
    later();
    expect(await phone.queue.undo(deletions[0])).toBe(true);
    await phone.queue.flush();
    expect(await phone.queue.undo(deletions[1])).toBe(false);

    expect(phone.items()).toEqual([]);
    expect(await recordsOf(kept.id)).toHaveLength(1);
    await owner.get(`/machines/${gone.id}`).expect(404);
  });
});

test('amounts keep their face value if the currency changed without the device knowing', async () => {
  const { id } = await addMachine({ dailyRate: 10000 });
  const phone = await startPhone();
  await phone.edit(id, change({ dailyRate: 15000 }, { dailyRate: 10000 }));
  await phone.edit(id, newRecord({ cost: 15000 }));
  await ok(owner.patch(owner.yard, { currency: 'JPY' }));
  await phone.queue.flush();
  const amounts = [(await machineOf(id)).dailyRate, (await recordsOf(id))[0].cost];
  await ok(owner.patch(owner.yard, { currency: 'USD' }));
  expect(amounts).toEqual([150, 150]);
});

describe('a stored queue', () => {
  const texts = Object.entries(released.storage)
    .filter(([key]) => key.startsWith('rigyard/queue/'))
    .map(([, text]) => text);
  const old = Object.fromEntries(texts.map((text) => [JSON.parse(text).kind, JSON.parse(text)]));

  test('of 1.1.0 is sent whole, and what it had already sent is not doubled', async () => {
    server.setClock(new Date(old.createMachine.place).toISOString());
    const digger = await addMachine({
      id: old.updateMachine.machineId,
      ...old.updateMachine.base,
    });
    await addMachine({ id: old.deleteMachine.machineId });
    for (const { seen } of [old.updateRecord, old.deleteRecord]) {
      await addMaintenance(owner, digger, { id: seen.id, date: seen.date, cost: seen.cost });
    }
    const { fields, recordId, key } = old.createRecord;
    await ok(
      owner
        .post(`/machines/${digger.id}/maintenance`, { ...fields, id: recordId })
        .set('Idempotency-Key', key),
    );
    const here = (text) =>
      text
        .replaceAll(old.addPhoto.businessId, owner.business.id)
        .replaceAll(old.addPhoto.photo, photoOf(10));
    const phone = await startPhone(new Map(texts.map((text) => [JSON.parse(text).id, here(text)])));
    expect(new Set(phone.items().map(({ kind }) => kind)).size).toBe(9);
    await phone.queue.flush();

    expect(phone.items()).toEqual([]);
    expect(await machineOf(old.createMachine.machineId)).toMatchObject({ dailyRate: 90000 });
    expect(await machineOf(digger.id)).toMatchObject({
      dailyRate: 16000,
      hourMeter: 1208,
      photos: [expect.any(String)],
    });
    expect(await recordsOf(digger.id)).toMatchObject([{ cost: 420000 }, { cost: 33000 }]);
    await owner.get(`/machines/${old.deleteMachine.machineId}`).expect(404);
  });

  test.each([
    ['from a newer app', JSON.stringify({ ...old.createRecord, version: 99 })],
    ['of an unknown kind', JSON.stringify({ ...old.createRecord, kind: 'toString' })],
    ['with a part missing', JSON.stringify({ ...old.createRecord, fields: null })],
    ['cut short', texts[0].slice(0, 40)],
  ])('yields no item %s', (_, text) => {
    expect(readItem(text)).toBeUndefined();
  });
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
