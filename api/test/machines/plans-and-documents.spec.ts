import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { addDays, MAX_DOCUMENT_BYTES, photoName } from '@rigyard/core';
import fc from 'fast-check';
import sharp from 'sharp';
import { clientOf, ok, refusal, signUpMember, signUpOwner, useServer } from '../support';
import { addMachine, addMaintenance, addPlan, allPages, PDF, sendDocument } from './fixtures';

const server = useServer();
const TODAY = '2027-03-10';
const LINES = [{ kind: 'labour', description: 'Fitting', qty: 1, unitPrice: 100 }];

const dueList = (owner) => allPages(owner, `${owner.yard}/maintenance-due`, { limit: 2 });
const plansOn = async (owner, { id }) => (await ok(owner.get(`/machines/${id}`))).plans;
const below = (url) => url.replace('/api/v1', '');

describe('service plans', () => {
  it('fall due each by itself', async () => {
    const owner = await signUpOwner(server);
    const machine = await addMachine(owner, { hourMeter: 1000, readOn: '2027-01-01' });
    const small = await addPlan(owner, [machine], { everyHours: 250 });
    await addPlan(owner, [machine], { name: 'Hydraulics', everyHours: 1000 });
    await ok(owner.patch(`/machines/${machine.id}`, { hourMeter: 1260 }));
    expect(await dueList(owner)).toMatchObject([
      { planId: small.id, name: 'Oil service', overdue: true, hoursLeft: -10 },
    ]);

    await addMaintenance(owner, machine, { date: TODAY, hourMeter: 1260, planIds: [small.id] });
    expect(await plansOn(owner, machine)).toMatchObject([
      { nextDueHours: 1510 },
      { nextDueHours: 2000 },
    ]);
    expect(await dueList(owner)).toEqual([]);
  });

  it('cut a month to a short month’s last day', async () => {
    const owner = await signUpOwner(server);
    const machine = await addMachine(owner);
    const plan = await addPlan(owner, [machine], { everyMonths: 1 });
    await addMaintenance(owner, machine, { date: '2027-01-31', planIds: [plan.id] });
    expect(await dueList(owner)).toMatchObject([{ nextDueDate: '2027-02-28' }]);
  });

  it('are not settled by a small job, and nor is a reminder that it is told to leave', async () => {
    const owner = await signUpOwner(server);
    const machine = await addMachine(owner);
    const plan = await addPlan(owner, [machine], { everyMonths: 1 });
    const planIds = [plan.id];
    await addMaintenance(owner, machine, {
      date: '2027-01-05',
      planIds,
      nextDueDate: '2027-03-01',
    });
    const greased = { date: TODAY, description: 'Greased pins' };
    const due = async () => (await dueList(owner)).map(({ name, type }) => name ?? type);

    await addMaintenance(owner, machine, { ...greased, settlesReminder: false });
    expect(await due()).toEqual(['Oil service', 'service']);
    await addMaintenance(owner, machine, { date: TODAY, planIds });
    expect(await due()).toEqual(['service']);
    await addMaintenance(owner, machine, greased);
    expect(await due()).toEqual([]);
  });

  it('turn hours into a likely date, which warns a booking', async () => {
    const owner = await signUpOwner(server);
    const machine = await addMachine(owner, { hourMeter: 900, readOn: '2027-02-18' });
    await ok(owner.patch(`/machines/${machine.id}`, { hourMeter: 1000 }));
    await addPlan(owner, [machine], { everyHours: 100, everyMonths: 6 });
    const through = async (day) =>
      (await ok(owner.get(`/machines/${machine.id}/due?through=${day}`))).items;
    expect(await through('2027-03-29')).toEqual([]);
    expect(await through('2027-03-30')).toMatchObject([{ likelyDate: '2027-03-30' }]);
  });

  it('follow a meter that was unread, misread or replaced', async () => {
    const owner = await signUpOwner(server);
    const machines = [
      await addMachine(owner),
      await addMachine(owner, { hourMeter: 12500 }),
      await addMachine(owner, { hourMeter: 4000 }),
    ];
    await addPlan(owner, machines, { everyHours: 250 });
    const read = ({ id }, reading) =>
      ok(owner.patch(`/machines/${id}`, { ...reading, confirmMeter: true }));
    server.setClock('2027-03-20T12:00:00Z');
    await read(machines[2], { hourMeter: 4100 });
    const after = [
      await read(machines[0], { hourMeter: 3000 }),
      await read(machines[1], { hourMeter: 1250 }),
      await read(machines[2], { hourMeter: 0, meterReplaced: true }),
    ];
    expect(after.map(({ plans }) => plans[0].nextDueHours)).toEqual([3250, 1500, 150]);
  });

  it('make one work order, whose mechanic sees the plan and settles it', async () => {
    const owner = await signUpOwner(server);
    const mechanic = await signUpMember(server, owner, 'mechanic');
    const machine = await addMachine(owner);
    const plan = await addPlan(owner, [machine], { everyMonths: 1 });
    server.setClock('2027-03-31T12:00:00Z');
    const make = () => ok(owner.post(`/machines/${machine.id}/planned-work`, { topic: plan.id }));
    const { id } = await make();
    expect(await make()).toMatchObject({ id, title: 'Oil service', topic: plan.id });

    await ok(owner.patch(`/work-orders/${id}`, { assigneeUserId: mechanic.id, lines: LINES }));
    expect((await ok(mechanic.post(`/work-orders/${id}/start`))).planned).toMatchObject([
      { planId: plan.id, daysLeft: 10 },
    ]);
    await ok(mechanic.post(`/work-orders/${id}/complete`, { planIds: [plan.id] }));
    expect(await plansOn(owner, machine)).toMatchObject([{ nextDueDate: '2027-04-30' }]);
  });

  it('refuse another business’s ids, and a plan with no interval', async () => {
    const [owner, rival] = [await signUpOwner(server), await signUpOwner(server)];
    const [mine, theirs] = [await addMachine(owner), await addMachine(rival)];
    const plan = `/service-plans/${(await addPlan(owner, [mine], { everyMonths: 1 })).id}`;
    const planIds = [(await addPlan(rival, [theirs], { everyMonths: 1 })).id];
    const record = await addMaintenance(owner, mine, { date: TODAY });
    for (const [sent, field] of [
      [owner.patch(plan, { machineIds: [theirs.id] }), 'machineIds'],
      [owner.post(`${plan}/machines`, { machineIds: [theirs.id] }), 'machineIds'],
      [owner.patch(plan, { everyMonths: null }), 'everyMonths'],
      [owner.patch(plan, { everyHours: 0 }), 'everyHours'],
      [owner.patch(`/maintenance/${record.id}`, { planIds }), 'planIds'],
    ]) {
      expect(Object.keys((await sent).body.fields)).toEqual([field]);
    }
  });

  it('take late ticks field by field, even of a plan that has gone', async () => {
    const owner = await signUpOwner(server);
    const machine = await addMachine(owner);
    const [a, b] = [
      await addPlan(owner, [machine], { everyMonths: 1 }),
      await addPlan(owner, [machine], { everyMonths: 2 }),
    ];
    const record = `/maintenance/${(await addMaintenance(owner, machine, { date: TODAY })).id}`;
    const tick = (...plans) =>
      owner.patch(record, { planIds: plans.map(({ id }) => id), base: { planIds: [] } });
    await ok(owner.patch(record, { cost: 500 }));
    await ok(owner.delete(`/service-plans/${b.id}`));
    expect(await ok(tick(a, b))).toMatchObject({ cost: 500 });
    await ok(tick(b, a));
    expect(await refusal(tick(a))).toEqual([409, 'edit_conflict']);
    expect(await plansOn(owner, machine)).toMatchObject([{ id: a.id, lastDoneOn: TODAY }]);
    expect(await allPages(owner, `${owner.yard}/service-plans`)).toEqual([a]);
  });
});

describe('documents', () => {
  it('are due 30 days before they expire, until they are renewed', async () => {
    const owner = await signUpOwner(server);
    const machine = await addMachine(owner);
    await ok(sendDocument(owner, machine, { name: 'Manual' }));
    await ok(sendDocument(owner, machine, { name: 'Insurance', expiresOn: addDays(TODAY, 31) }));
    const old = await ok(
      sendDocument(owner, machine, { expiresOn: addDays(TODAY, 30), required: true }),
    );
    expect(await dueList(owner)).toMatchObject([
      { documentId: old.id, dueSoon: true, required: true },
    ]);
    expect(await allPages(owner, `${owner.yard}/machines`, { due: 'any' })).toHaveLength(1);

    const renewal = await ok(
      sendDocument(owner, machine, { expiresOn: '2028-04-09', renewsId: old.id }),
    );
    expect(renewal.required).toBe(true);
    expect(await dueList(owner)).toEqual([]);
    await ok(owner.delete(`/documents/${renewal.id}`));
    await ok(owner.patch(`/documents/${old.id}`, { expiresOn: '2027-03-09' }));
    expect(await dueList(owner)).toMatchObject([{ documentId: old.id, overdue: true }]);
  });

  it('go as downloads to the team, and to a mechanic only with work on the machine', async () => {
    const owner = await signUpOwner(server);
    const mechanic = await signUpMember(server, owner, 'mechanic');
    const machine = await addMachine(owner);
    const url = below((await ok(sendDocument(owner, machine, { name: 'Prüfung <1>' }))).url);
    const statusFor = async (caller) => (await caller.get(url)).status;
    const outsiders = [clientOf(server), await signUpOwner(server), mechanic];
    expect(await Promise.all(outsiders.map(statusFor))).toEqual([401, 403, 403]);

    await ok(
      owner.post(`${owner.yard}/work-orders`, {
        machineId: machine.id,
        title: 'Hose',
        assigneeUserId: mechanic.id,
      }),
    );
    const { headers, body } = await mechanic.get(url);
    expect(body).toEqual(PDF);
    expect(headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': expect.stringMatching(/^attachment/),
      'x-content-type-options': 'nosniff',
    });
    expect(await allPages(mechanic, `/machines/${machine.id}/documents`)).toMatchObject([
      { name: 'Prüfung <1>' },
    ]);
  });

  it('refuse a page, a file over the limit and a date that is none', async () => {
    const owner = await signUpOwner(server);
    const machine = await addMachine(owner);
    const answerTo = async (fields, file?) =>
      (await sendDocument(owner, machine, fields, file)).body;
    expect((await answerTo({}, Buffer.from('<html><script>1</script>'))).fields).toHaveProperty(
      'file',
    );
    expect((await answerTo({ expiresOn: '31/12/2027' })).fields).toHaveProperty('expiresOn');
    expect(await answerTo({}, Buffer.alloc(MAX_DOCUMENT_BYTES + 1))).toMatchObject({
      code: 'too_large',
      message: expect.stringContaining('25 MB'),
    });
    expect(await allPages(owner, `/machines/${machine.id}/documents`)).toEqual([]);
  });
});

it('keeps a record’s photos, and erases files with what they belong to', async () => {
  const owner = await signUpOwner(server);
  const machine = await addMachine(owner);
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const [first, second] = [
    await addMaintenance(owner, machine, { date: TODAY }),
    await addMaintenance(owner, machine, { date: TODAY }),
  ];
  const addTo = async ({ id }) =>
    (await ok(owner.post(`/maintenance/${id}/photos`).attach('file', image, 'a.png'))).photos.at(
      -1,
    );
  const urls = [await addTo(first), await addTo(first), await addTo(second)];
  async function statuses() {
    // Files are erased after the commit.
    await server.printed();
    return Promise.all(urls.map(async (url) => (await owner.get(below(url))).status));
  }
  const privateFiles = () => readdirSync(join(server.dataDir, 'files')).length;
  await ok(sendDocument(owner, machine));
  const before = privateFiles();

  await ok(owner.delete(`/maintenance/${first.id}/photos/${photoName(urls[2])}`));
  await ok(owner.delete(`/maintenance/${first.id}/photos/${photoName(urls[0])}`));
  expect(await statuses()).toEqual([404, 200, 200]);
  await ok(owner.delete(`/maintenance/${first.id}`));
  expect(await statuses()).toEqual([404, 404, 200]);
  await ok(owner.delete(`/machines/${machine.id}`));
  expect([await statuses(), privateFiles()]).toEqual([[404, 404, 404], before - 1]);
});

describe('after any edits, deletes and meter changes', () => {
  const STEPS = fc.array(
    fc.record({
      kind: fc.constantFrom(
        'add',
        'add',
        'edit',
        'delete',
        'read',
        'unread',
        'terms',
        'toggle',
        'wait',
      ),
      which: fc.nat(50),
      daysAgo: fc.nat(70),
      withMeter: fc.boolean(),
      ticks: fc.subarray([0, 1]),
    }),
    { minLength: 40, maxLength: 40 },
  );

  function monthsAfter(day, months) {
    const [year, month, date] = day.split('-').map(Number);
    const lastDate = new Date(Date.UTC(year, month + months, 0)).getUTCDate();
    return new Date(Date.UTC(year, month - 1 + months, Math.min(date, lastDate)))
      .toISOString()
      .slice(0, 10);
  }

  /** From the records and readings as the API lists them, latest first. */
  function fromScratch(plan, records, readings) {
    const done = records.find(({ planIds }) => planIds.includes(plan.id));
    const firstRead = readings.at(-1)?.hourMeter ?? 0;
    const now = readings[0]?.hourMeter ?? 0;
    const hours = done
      ? (done.hourMeter ??
        readings.find(({ readOn }) => readOn <= done.date)?.hourMeter ??
        firstRead)
      : Math.min(plan.joined.hours ?? firstRead, now);
    return {
      planId: plan.id,
      nextDueDate: monthsAfter(done?.date ?? plan.joined.day, plan.everyMonths),
      hoursLeft: hours + plan.everyHours - now,
    };
  }

  it.each(fc.sample(STEPS, { seed: 20, numRuns: 4 }).map((steps, run) => [run, steps]))(
    'due dates equal a recomputation from scratch (run %i)',
    async (_run, steps) => {
      const owner = await signUpOwner(server);
      let today = TODAY;
      const hoursOn = (day) => 1000 + (6 * (Date.parse(day) - Date.parse(TODAY))) / 86_400_000;
      const machine = await addMachine(owner, {
        hourMeter: hoursOn('2027-03-01'),
        readOn: '2027-03-01',
      });
      const path = `/machines/${machine.id}`;
      const plans = [];
      for (const terms of [
        { everyMonths: 1, everyHours: 250 },
        { everyMonths: 3, everyHours: 100 },
      ]) {
        plans.push({
          ...(await addPlan(owner, [machine], terms)),
          joined: { day: today, hours: machine.hourMeter },
        });
      }
      let [records, readings] = [[], await allPages(owner, `${path}/readings`)];

      for (const { kind, which, daysAgo, withMeter, ticks } of steps) {
        const date = addDays(today, -daysAgo);
        const work = {
          date,
          hourMeter: withMeter ? hoursOn(date) : null,
          planIds: ticks.map((at) => plans[at].id),
        };
        const byHand = readings.filter(({ source }) => source === 'machine');
        const [record, reading, plan] = [records, byHand, plans].map(
          (list) => list[which % list.length],
        );
        const change = async (fields) =>
          Object.assign(plan, await ok(owner.patch(`/service-plans/${plan.id}`, fields)));
        await {
          add: () => addMaintenance(owner, machine, work),
          edit: () => record && ok(owner.patch(`/maintenance/${record.id}`, work)),
          delete: () => record && ok(owner.delete(`/maintenance/${record.id}`)),
          read: () => ok(owner.patch(path, { hourMeter: hoursOn(date), readOn: date })),
          unread: () => reading && ok(owner.delete(`/readings/${reading.id}`)),
          terms: () => change({ everyMonths: 1 + (daysAgo % 3), everyHours: 20 + daysAgo }),
          toggle() {
            plan.joined = plan.joined ? null : { day: today, hours: readings[0]?.hourMeter };
            return change({ machineIds: plan.joined ? [machine.id] : [] });
          },
          wait: () => server.setClock(`${(today = addDays(today, which % 20))}T12:00:00Z`),
        }[kind]();

        [records, readings] = [
          await allPages(owner, `${path}/maintenance`),
          await allPages(owner, `${path}/readings`),
        ];
        const expected = plans
          .filter(({ joined }) => joined)
          .map((each) => fromScratch(each, records, readings));
        const inPlanOrder = (items) =>
          plans.flatMap(({ id }) => items.filter(({ planId }) => planId === id));
        expect(
          inPlanOrder((await ok(owner.get(`${path}/due?through=2999-01-01`))).items),
        ).toMatchObject(expected);
        expect(inPlanOrder(await dueList(owner))).toMatchObject(
          expected.filter(
            ({ nextDueDate, hoursLeft }) => nextDueDate <= addDays(today, 14) || hoursLeft <= 25,
          ),
        );
      }
    },
    60_000,
  );
});
