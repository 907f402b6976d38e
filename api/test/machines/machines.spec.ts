import { randomUUID } from 'node:crypto';
import {
  describeMachineChange,
  DIRECTIONS,
  filterMachines,
  MACHINE_SORTS,
  sortNames,
} from '@rigyard/core';
import { ok, refusal, signUp, signUpOwner, useServer } from '../support';
import { addWorkOrder } from '../work-orders/fixtures';
import { addMachine, addMaintenance, allPages } from './fixtures';

const server = useServer();
const TODAY = '2027-03-10';
const names = (machines) => machines.map(({ name }) => name);

let owner;
beforeEach(async () => {
  owner = await signUpOwner(server);
});
const reread = (machine) => ok(owner.get(`/machines/${machine.id}`));
const edit = (machine, changes) => owner.patch(`/machines/${machine.id}`, changes);
const record = (machine, fields) =>
  owner.post(`/machines/${machine.id}/maintenance`, {
    type: 'service',
    description: 'Oil',
    ...fields,
  });
const figuresOf = (machine) => ok(owner.get(`/machines/${machine.id}/figures`));
const due = (query = {}) => allPages(owner, `${owner.yard}/maintenance-due`, query);

describe('the form', () => {
  it('needs only a name and a category, and answers what is read back', async () => {
    const bare = await addMachine(owner);
    expect(bare).toMatchObject({
      status: 'available',
      listed: false,
      photos: [],
      hourMeter: 0,
      ratingAvg: 0,
    });
    const full = await addMachine(owner, {
      make: 'Kubota',
      model: 'KX040',
      year: 2021,
      serial: '007',
      hourMeter: 1250.5,
      locationText: 'Leeds',
      pin: { latitude: 53.796, longitude: -1.548 },
      dailyRate: 10 ** 12,
      deposit: 20000,
      listed: true,
    });
    expect((await ok(owner.get(`${owner.yard}/machines`))).items).toEqual([full, bare]);
  });

  it.each([
    ['dailyRate', { listed: true }],
    ['status', { status: 'rented' }],
    ['hourMeter', { hourMeter: 1.25 }],
    ['readOn', { hourMeter: 1, readOn: '2027-03-11' }],
    ['pin.latitude', { pin: { latitude: 91, longitude: 0 } }],
    ['name', { name: ' ' }],
  ])('refuses a bad %s', async (field, fields) => {
    const created = await owner.post(`${owner.yard}/machines`, {
      name: 'A',
      category: 'crane',
      ...fields,
    });
    const edited = await edit(await addMachine(owner), fields);
    for (const { status, body } of [created, edited]) {
      expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
    }
  });

  it('suggests what the business uses, and finds a repeated serial however it is spaced', async () => {
    const twin = await addMachine(owner, {
      make: 'Volvo',
      serial: 'VL60-88214',
      locationText: 'Quarry',
    });
    await addMachine(owner, { make: 'Volvo' });
    await addMachine(owner, { make: 'Genie' });
    await addMachine(await signUpOwner(server), { make: 'JCB', serial: 'VL60-88214' });
    const hints = (query) => ok(owner.get(`${owner.yard}/machine-hints`).query(query));
    expect(await hints({ serial: 'vl60 88214' })).toEqual({
      makes: ['Volvo', 'Genie'],
      typeNames: [],
      locations: [{ locationText: 'Quarry', pin: null }],
      sameSerial: [{ id: twin.id, name: twin.name }],
    });
    expect((await hints({ serial: twin.serial, exceptId: twin.id })).sameSerial).toEqual([]);
    expect((await hints({})).sameSerial).toEqual([]);
  });

  it('keeps a history of who changed what', async () => {
    const machine = await addMachine(owner, { dailyRate: 15000 });
    await ok(edit(machine, { name: machine.name, dailyRate: 16000, listed: true }));
    await ok(owner.post(`/machines/${machine.id}/archive`));
    const history = await allPages(owner, `/machines/${machine.id}/history`, { limit: 3 });
    expect(history.map(describeMachineChange)).toEqual([
      'Status: Available → Archived',
      'Listed on the marketplace',
      'Daily rate: $150.00 → $160.00',
      'Added to the fleet',
    ]);
    expect(history[0].actorName).toBe('Test Owner');
  });

  it('is closed to other accounts', async () => {
    const machine = await addMachine(owner);
    const { id } = await addMaintenance(owner, machine, { date: TODAY });
    const stranger = await signUp(server);
    const parts = ['', '/history', '/figures', '/readings', '/maintenance'];
    for (const path of [
      ...parts.map((part) => `/machines/${machine.id}${part}`),
      `/maintenance/${id}`,
    ]) {
      expect(await refusal(stranger.get(path))).toEqual([403, 'not_permitted']);
    }
  });
});

describe('edits made offline', () => {
  it('merges different fields, and shows the other side of a clash', async () => {
    const machine = await addMachine(owner, { make: 'Kubota' });
    await ok(edit(machine, { name: 'Theirs', base: { name: machine.name } }));
    expect(
      await ok(edit(machine, { make: 'JCB', base: { make: 'Kubota', name: machine.name } })),
    ).toMatchObject({
      name: 'Theirs',
      make: 'JCB',
    });
    await ok(edit(machine, { name: 'Theirs', base: { name: machine.name } }));
    const { body } = await edit(machine, {
      name: 'Mine',
      model: 'X',
      base: { name: machine.name, model: '' },
    });
    expect(body).toMatchObject({ code: 'edit_conflict', details: { theirs: { name: 'Theirs' } } });
    expect((await reread(machine)).model).toBe('');
  });

  it('does the same for maintenance', async () => {
    const { id } = await addMaintenance(owner, await addMachine(owner), { date: TODAY });
    const change = (body) => owner.patch(`/maintenance/${id}`, body);
    await ok(change({ cost: 500, base: { cost: 0 } }));
    await ok(change({ nextDueHours: 250, base: { nextDueHours: null } }));
    expect(await refusal(change({ cost: 700, base: { cost: 0 } }))).toEqual([409, 'edit_conflict']);
    expect(await ok(owner.get(`/maintenance/${id}`))).toMatchObject({
      cost: 500,
      nextDueHours: 250,
    });
  });

  it('makes one record when a lost reply is replayed twice', async () => {
    const machine = await addMachine(owner, { id: randomUUID() });
    const fields = { id: randomUUID(), date: TODAY, hourMeter: 12 };
    const send = () => ok(record(machine, fields).set('Idempotency-Key', fields.id));
    const first = await send();
    expect(await Promise.all([send(), send()])).toEqual([first, first]);
    expect(await refusal(record(machine, fields))).toEqual([409, 'already_exists']);
    expect(await allPages(owner, `/machines/${machine.id}/maintenance`)).toEqual([first]);
  });

  it("never lets a client's id take over another machine", async () => {
    const theirs = await addMachine(await signUpOwner(server));
    const sent = owner.post(`${owner.yard}/machines`, {
      id: theirs.id,
      name: 'Mine',
      category: 'other',
    });
    expect(await refusal(sent)).toEqual([409, 'already_exists']);
  });
});

describe('the hour meter', () => {
  it('takes a backdated reading with no warning, and is not lowered by it', async () => {
    server.setClock('2027-03-20T12:00:00Z');
    const machine = await addMachine(owner, { hourMeter: 1250.5 });
    await ok(record(machine, { date: '2027-03-01', hourMeter: 1200 }));
    expect(await reread(machine)).toMatchObject({ hourMeter: 1250.5, meterReadOn: '2027-03-20' });
    expect(await refusal(record(machine, { date: '2027-03-02', hourMeter: 1251 }))).toEqual([
      409,
      'meter_doubtful',
    ]);
  });

  it('asks about a typo, and recomputes what is due once it is corrected', async () => {
    const machine = await addMachine(owner);
    await ok(record(machine, { date: '2027-03-09', hourMeter: 1200, nextDueHours: 1450 }));
    const typo = { type: 'repair', date: TODAY, hourMeter: 12100 };
    expect(await refusal(record(machine, typo))).toEqual([409, 'meter_doubtful']);
    const { id } = await ok(record(machine, { ...typo, confirmMeter: true }));
    expect(await due()).toMatchObject([{ machineId: machine.id, type: 'service', overdue: true }]);

    await ok(owner.patch(`/maintenance/${id}`, { description: 'Hose' }));
    await ok(owner.patch(`/maintenance/${id}`, { hourMeter: 1210 }));
    expect([(await reread(machine)).hourMeter, await due()]).toEqual([1210, []]);
    await ok(owner.delete(`/maintenance/${id}`));
    expect((await reread(machine)).hourMeter).toBe(1200);
  });

  it('allows 24 hours for each day touched, and lets the last entered of a day win', async () => {
    const machine = await addMachine(owner, { hourMeter: 100, readOn: '2027-03-09' });
    expect(await refusal(edit(machine, { name: 'Lost', hourMeter: 148.1 }))).toEqual([
      409,
      'meter_doubtful',
    ]);
    expect(await ok(edit(machine, { hourMeter: 148 }))).toMatchObject({
      name: machine.name,
      hourMeter: 148,
    });
    expect(await refusal(edit(machine, { hourMeter: 140 }))).toEqual([409, 'meter_doubtful']);
    expect((await ok(edit(machine, { hourMeter: 140, confirmMeter: true }))).hourMeter).toBe(140);
    await ok(edit(machine, { hourMeter: 140 }));

    const readings = await allPages(owner, `/machines/${machine.id}/readings`, { limit: 2 });
    expect(readings.map(({ hourMeter }) => hourMeter)).toEqual([140, 148, 100]);
    await ok(owner.delete(`/readings/${readings[0].id}`));
    expect((await reread(machine)).hourMeter).toBe(148);
  });

  it('counts hours from the last reading of the first day', async () => {
    const machine = await addMachine(owner, { hourMeter: 120, readOn: '2027-03-09' });
    await ok(edit(machine, { hourMeter: 1200, readOn: '2027-03-09', confirmMeter: true }));
    await ok(record(machine, { date: TODAY, hourMeter: 1210, cost: 10000 }));
    expect(await figuresOf(machine)).toMatchObject({ hoursRun: 10, costPerHour: 1000 });
  });

  it("keeps a corrected service behind that day's later reading", async () => {
    const machine = await addMachine(owner);
    const service = `/maintenance/${(await ok(record(machine, { date: TODAY, hourMeter: 500 }))).id}`;
    await ok(edit(machine, { hourMeter: 508 }));
    await ok(owner.patch(service, { hourMeter: 501 }));
    expect((await reread(machine)).hourMeter).toBe(508);
    expect(await refusal(owner.patch(service, { hourMeter: 510 }))).toEqual([
      409,
      'meter_doubtful',
    ]);
  });

  it('shows a deleted reading in the history, which then ends on the true one', async () => {
    const machine = await addMachine(owner, { hourMeter: 100 });
    await ok(edit(machine, { hourMeter: 110 }));
    const [latest] = await allPages(owner, `/machines/${machine.id}/readings`);
    await ok(owner.delete(`/readings/${latest.id}`));
    const history = await allPages(owner, `/machines/${machine.id}/history`);
    expect(history.slice(0, 2).map(describeMachineChange)).toEqual([
      'Hour meter: 110 h → 100 h',
      'Deleted the reading of 110 h on 10 Mar 2027',
    ]);
  });

  it.each([
    { hourMeter: 0, confirmMeter: true },
    { hourMeter: 4, meterReplaced: true },
  ])('carries the hours on to a new meter: %j', async (reading) => {
    const machine = await addMachine(owner, { hourMeter: 5000, readOn: '2026-12-01' });
    await ok(record(machine, { date: '2027-02-01', hourMeter: 5200, nextDueHours: 5450 }));
    await ok(edit(machine, { ...reading, readOn: '2027-02-01' }));
    await ok(edit(machine, { hourMeter: 240 }));
    expect(await due()).toMatchObject([{ nextDueHours: 250, hoursLeft: 10 }]);

    const [, first] = await allPages(owner, `/machines/${machine.id}/readings`);
    await ok(owner.delete(`/readings/${first.id}`));
    expect(await figuresOf(machine)).toMatchObject({ hoursRun: 440, hoursCarried: 5200 });
  });

  it('gives the cost to date and for each hour run', async () => {
    const machine = await addMachine(owner, { hourMeter: 1000, readOn: '2026-01-01' });
    await ok(record(machine, { date: '2026-03-10', cost: 40000 }));
    await ok(record(machine, { date: '2026-03-11', cost: 60000, hourMeter: 1300 }));
    expect(await ok(owner.get(`/machines/${machine.id}/figures`))).toMatchObject({
      costToDate: 100000,
      hoursRun: 300,
      costPerHour: 333,
      last12Months: { maintenanceCost: 60000, daysOnHire: 0, hireBilled: 0 },
    });
  });
});

describe('what is due', () => {
  it('clears an overdue service, and leaves an overdue inspection', async () => {
    const machine = await addMachine(owner);
    await ok(record(machine, { date: '2026-09-01', nextDueDate: '2027-03-01' }));
    await ok(
      record(machine, { type: 'inspection', date: '2026-03-05', nextDueDate: '2027-03-05' }),
    );
    await ok(record(machine, { type: 'repair', date: '2027-03-08' }));
    await ok(record(machine, { date: '2026-01-01' }));
    expect(await due()).toMatchObject([{ type: 'service' }, { type: 'inspection' }]);
    await ok(record(machine, { date: '2027-03-09' }));
    expect(await due()).toMatchObject([
      { type: 'inspection', category: 'excavator', overdue: true, daysLeft: -5 },
    ]);
  });

  it('lists the most urgent first, by date or hours, up to 14 days or 25 hours ahead', async () => {
    const plans = {
      '14 days': { nextDueDate: '2027-03-24' },
      '15 days': { nextDueDate: '2027-03-25' },
      '24.9 hours': { nextDueHours: 124.9 },
      '25.1 hours': { nextDueHours: 125.1 },
      today: { nextDueDate: TODAY },
      'hours passed': { nextDueDate: '2028-01-01', nextDueHours: 99.9 },
      yesterday: { nextDueDate: '2027-03-09', nextDueHours: 900 },
    };
    for (const [name, plan] of Object.entries(plans)) {
      await ok(
        record(await addMachine(owner, { name }), { date: '2027-01-01', hourMeter: 100, ...plan }),
      );
    }
    expect(
      (await due({ limit: 2 })).map(({ machineName, overdue }) => [machineName, overdue]),
    ).toEqual([
      ['yesterday', true],
      ['hours passed', true],
      ['today', false],
      ['24.9 hours', false],
      ['14 days', false],
    ]);
    const fleet = await allPages(owner, `${owner.yard}/machines`);
    for (const filter of [{ due: 'any' }, { due: 'overdue' }] as const) {
      expect(await allPages(owner, `${owner.yard}/machines`, filter)).toEqual(
        filterMachines(fleet, filter, TODAY),
      );
    }
  });

  it("takes today from the business's time zone", async () => {
    owner = await signUpOwner(server, { timeZone: 'America/Chicago' });
    server.setClock('2027-03-11T04:00:00Z');
    const machine = await addMachine(owner);
    expect(await refusal(record(machine, { date: '2027-03-11' }))).toEqual([400, 'invalid']);
    await ok(record(machine, { date: '2027-03-01', nextDueDate: TODAY }));
    expect(await due()).toMatchObject([{ overdue: false }]);
  });

  it('rests while a machine is archived', async () => {
    const machine = await addMachine(owner);
    await ok(record(machine, { date: '2027-01-01', nextDueDate: '2027-02-01' }));
    await ok(owner.post(`/machines/${machine.id}/archive`));
    expect([await due(), await allPages(owner, `${owner.yard}/machines`)]).toEqual([[], []]);
    expect((await ok(owner.post(`/machines/${machine.id}/restore`))).status).toBe('available');
    expect(await due()).toHaveLength(1);
    await ok(owner.delete(`/machines/${machine.id}`));
    expect(await refusal(owner.get(`/machines/${machine.id}`))).toEqual([404, 'not_found']);
    expect(await due()).toEqual([]);
  });
});

it("does not start an archived machine's work order, which can still be cancelled", async () => {
  const machine = await addMachine(owner);
  const order = `/work-orders/${(await addWorkOrder(owner, machine)).id}`;
  await ok(owner.post(`/machines/${machine.id}/archive`));
  expect(await refusal(owner.post(`${order}/start`))).toEqual([409, 'wrong_state']);
  await ok(owner.post(`${order}/cancel`));
});

describe('the list', () => {
  it('searches, filters and sorts exactly as the app does offline', async () => {
    await addMachine(owner, { name: 'Digger 10', make: 'Kubota', hourMeter: 5, dailyRate: 100 });
    await addMachine(owner, { name: 'digger 2', serial: 'VL60-88214', dailyRate: 100 });
    await addMachine(owner, { name: 'Générateur 100%', category: 'generator', hourMeter: 9 });
    const archived = await addMachine(owner, { name: 'Digger 2', model: 'KX_1' });
    await ok(owner.post(`/machines/${archived.id}/archive`));
    const list = (query) => allPages(owner, `${owner.yard}/machines`, { ...query, limit: 1 });

    const fleet = await list({ status: 'all' });
    const filters = [
      ...sortNames(MACHINE_SORTS).flatMap((sort) =>
        [undefined, ...DIRECTIONS].map((direction) => ({ sort, direction, status: 'all' })),
      ),
      ...['kubota DIG', 'generateur', '%', '_', '\\', 'vl6088214'].map((q) => ({ q })),
      { status: 'archived' },
      { category: 'generator' },
    ];
    for (const filter of filters)
      expect(await list(filter)).toEqual(filterMachines(fleet, filter, TODAY));
    expect(names(await list({ sort: 'name' }))).toEqual([
      'digger 2',
      'Digger 10',
      'Générateur 100%',
    ]);
    expect(names(await list({ q: '%' }))).toEqual(['Générateur 100%']);
    expect(names(await list({ q: 'kubota DIG' }))).toEqual(['Digger 10']);
  });

  it('sorts unit numbers as numbers, with unnumbered machines last', async () => {
    for (const unitNumber of ['', 'EX-10', '100', 'ex 2', '009', '14'])
      await addMachine(owner, { unitNumber });
    const fleet = await allPages(owner, `${owner.yard}/machines`);
    const sorted = await allPages(owner, `${owner.yard}/machines`, { sort: 'unit', limit: 1 });
    expect(sorted.map((one) => one.unitNumber)).toEqual(['009', '14', '100', 'ex 2', 'EX-10', '']);
    expect(filterMachines(fleet, { sort: 'unit' }, TODAY)).toEqual(sorted);
  });

  it('sorts machines of one name by unit number', async () => {
    await addMachine(owner, { name: 'Lift 2', unitNumber: 'A-1' });
    for (const unitNumber of ['SL-2', 'SL-10', 'SL-1'])
      await addMachine(owner, { name: 'Lift', unitNumber });
    const fleet = await allPages(owner, `${owner.yard}/machines`);
    const sorted = await allPages(owner, `${owner.yard}/machines`, { sort: 'name', limit: 1 });
    expect(sorted.map((one) => one.unitNumber)).toEqual(['SL-1', 'SL-2', 'SL-10', 'A-1']);
    expect(filterMachines(fleet, { sort: 'name' }, TODAY)).toEqual(sorted);
  });
});

describe('places', () => {
  const towns = async (q) => (await ok(owner.get('/places').query({ q }))).items;

  it.each([
    ['leeds', 'Leeds, United Kingdom'],
    ['Springfield, IL', 'Springfield, IL, United States'],
    ['North yard, Lodz', 'Łódź, Poland'],
    ['St Etienne', 'Saint-Étienne, France'],
  ])('suggests a town for "%s"', async (q, label) => {
    expect((await towns(q))[0].label).toBe(label);
  });

  it('suggests nothing for other text', async () => {
    expect([await towns('Gate two of the quarry'), await towns('-')]).toEqual([[], []]);
  });

  it('draws the land and towns around a pin, and open sea as nothing', async () => {
    const map = (latitude, longitude) =>
      ok(owner.get('/places/map').query({ latitude, longitude }));
    const leeds = await map(53.796, -1.548);
    expect(names(leeds.towns)).toContain('Liverpool');
    expect(leeds.land).toMatch(/^M.{500,20000}$/);
    expect(await map(-40, -130)).toMatchObject({ land: '', towns: [] });
  });
});
