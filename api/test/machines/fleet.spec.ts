import { addListing, counterOf, day, rentalIn } from '../rentals/fixtures';
import { ok, refusal, signUp, signUpMember, signUpOwner, useServer } from '../support';
import { addMachine, addMaintenance, addPlan, allPages, sendDocument } from './fixtures';

const server = useServer();

describe('the record', () => {
  it('keeps a unit number to one machine of a business, however it is typed', async () => {
    const owner = await signUpOwner(server);
    const first = await addMachine(owner, { unitNumber: 'EX-14' });
    const second = await addMachine(owner, { unitNumber: '1-12' });
    await addMachine(owner, { unitNumber: '11-2' });
    await addMachine(await signUpOwner(server), { unitNumber: 'EX-14' });

    expect(await allPages(owner, `${owner.yard}/machines`, { q: 'ex14' })).toEqual([first]);
    const machineIds = `${first.id},${second.id}`;
    expect(await allPages(owner, `${owner.yard}/machine-labels`, { machineIds })).toMatchObject([
      { unitNumber: 'EX-14' },
      { unitNumber: '1-12' },
    ]);

    const twin = { name: 'Twin', category: 'loader', unitNumber: 'ex 14' };
    expect((await owner.post(`${owner.yard}/machines`, twin)).body).toMatchObject({
      code: 'already_exists',
      fields: { unitNumber: 'Mini digger already has this unit number.' },
    });
    const take = () => owner.patch(`/machines/${second.id}`, { unitNumber: 'EX14' });
    expect(await refusal(take())).toEqual([409, 'already_exists']);
    await ok(owner.patch(`/machines/${first.id}`, { unitNumber: 'Ex 14' }));
    await ok(owner.patch(`/machines/${first.id}`, { unitNumber: '' }));
    await ok(take());
  });

  it('gives the purchase only to those who see money, and notes only to the team', async () => {
    const owner = await signUpOwner(server);
    const { id } = await addMachine(owner, {
      unitNumber: 'ZQ-9',
      notes: 'Sticky door',
      dailyRate: 100,
      listed: true,
    });
    const purchase = { purchasedOn: '2024-05-06', purchasePrice: 4321987 };
    expect(await ok(owner.patch(`/machines/${id}`, purchase))).toMatchObject(purchase);
    expect(await allPages(owner, `/machines/${id}/history`)).toHaveLength(3);

    const operator = await signUpMember(server, owner, 'operator');
    for (const path of [`/machines/${id}`, `/machines/${id}/history`, `${owner.yard}/machines`]) {
      expect(JSON.stringify(await ok(operator.get(path)))).not.toMatch(/purchase|4321987|2024-05/);
    }
    expect((await operator.get(`${owner.yard}/machines.csv`)).text).not.toMatch(/43219|2024-05/);
    expect((await owner.get(`${owner.yard}/machines.csv`)).text).toContain('43219.87');
    const renter = await signUp(server);
    for (const path of [`/listings/${id}`, '/listings']) {
      expect(JSON.stringify(await ok(renter.get(path)))).not.toMatch(/purchase|Sticky|ZQ-9/);
    }
  });
});

it('changes many machines, all or none, with a line in each history', async () => {
  const owner = await signUpOwner(server);
  const priced = await addMachine(owner, { dailyRate: 10010, weeklyRate: 30000 });
  const unpriced = await addMachine(owner, { unitNumber: '7' });
  const foreign = await addMachine(await signUpOwner(server));
  const change = (fields, machines = [priced, unpriced]) =>
    owner.post(`${owner.yard}/machines/bulk-change`, {
      machineIds: machines.map(({ id }) => id),
      ...fields,
    });

  expect((await change({ listed: true })).body.message).toContain('Unit 7 · Mini digger');
  expect(await refusal(change({ deposit: 1 }, [priced, foreign]))).toEqual([400, 'invalid']);
  expect(await ok(change({ ratesByPct: 5 }))).toEqual({ changed: 1 });
  expect(await ok(owner.get(`/machines/${priced.id}`))).toMatchObject({
    dailyRate: 10511,
    weeklyRate: 31500,
    monthlyRate: null,
    deposit: 0,
    listed: false,
  });
  expect(await ok(change({ dailyRate: 900, listed: true }))).toEqual({ changed: 2 });
  expect(await allPages(owner, `/machines/${unpriced.id}/history`)).toMatchObject([
    { field: 'listed', to: true },
    { field: 'dailyRate', from: 0, to: 900 },
    { field: 'created' },
  ]);
});

describe('what a machine requires', () => {
  it('stops check-out with a lapsed certificate until a reason is given, which is recorded', async () => {
    const owner = await signUpOwner(server);
    const counter = await counterOf(server, owner);
    const [lapsed, lastDay] = [await counter.machine(), await counter.machine()];
    await ok(sendDocument(owner, lapsed, { expiresOn: day(0), required: true }));
    await ok(sendDocument(owner, lastDay, { expiresOn: day(1), required: true }));
    await ok(sendDocument(owner, lastDay, { expiresOn: day(0) }));
    expect(await refusal(counter.ask([lastDay, lapsed], 3, { checkOut: true }))).toEqual([
      409,
      'needs_attention',
    ]);

    const { rentals } = await ok(counter.ask([lapsed, lastDay], 3, { startDate: day(0) }));
    await ok(counter.act(rentals[1], 'check-out'));
    for (const body of [{}, { overrideReason: ' ' }, { on: day(0) }]) {
      expect(await refusal(counter.act(rentals[0], 'check-out', body))).toEqual([
        409,
        'needs_attention',
      ]);
    }
    await ok(counter.act(rentals[0], 'check-out', { overrideReason: 'Inspected on site' }));
    expect(await allPages(owner, `/machines/${lapsed.id}/history`)).toContainEqual(
      expect.objectContaining({
        field: 'override',
        from: 'Lifting certificate expired 1 day ago',
        to: 'Inspected on site',
        actorName: 'Test Owner',
      }),
    );
    await counter.back(rentals[0], 3);
  });

  it('keeps the reason from the renter', async () => {
    const [owner, renter] = [await signUpOwner(server), await signUp(server)];
    const machine = await addListing(owner);
    await ok(sendDocument(owner, machine, { expiresOn: day(0), required: true }));
    const { id, contractId } = await rentalIn('approved', owner, renter, machine);
    const reason = { overrideReason: 'Inspector is late' };
    expect(
      (await ok(owner.post(`/rentals/${id}/check-out`, reason))).timeline.at(-1),
    ).toMatchObject(reason);
    for (const path of [
      '/rentals',
      `/rentals/${id}`,
      `/contracts/${contractId}`,
      '/notifications',
    ]) {
      expect(JSON.stringify(await ok(renter.get(path)))).not.toContain('Inspector');
    }
  });

  it('stops a swap for a machine whose reading takes a required plan past its hours', async () => {
    const owner = await signUpOwner(server);
    const counter = await counterOf(server, owner);
    const [rental] = (await counter.out(5)).rentals;
    const spare = await counter.machine({ hourMeter: 100 });
    await addPlan(owner, [spare], { everyHours: 10, required: true });
    const swap = (more?) =>
      counter.act(rental, 'swap', { machineId: spare.id, hourMeter: 111, ...more });
    expect(await refusal(swap())).toEqual([409, 'needs_attention']);
    expect((await counter.rental(rental)).state).toBe('active');
    await ok(swap({ overrideReason: 'Nothing else is free' }));
  });
});

it('reports what each machine did, cost and earned back in a period', async () => {
  const owner = await signUpOwner(server);
  const counter = await counterOf(server, owner);
  const first = await counter.machine({
    name: '=Digger',
    unitNumber: '14',
    typeName: 'Mini',
    purchasePrice: 100000,
  });
  const spare = await counter.machine();
  const [rental] = (await ok(counter.ask([first], 9, { checkOut: true }))).rentals;
  counter.onDay(5);
  const swapped = await ok(counter.act(rental, 'swap', { machineId: spare.id }));
  const order = await ok(
    owner.post(`/machines/${first.id}/take-out-of-service`, { title: 'Leak' }),
  );
  counter.onDay(7);
  await ok(owner.post(`/work-orders/${order.id}/cancel`));
  await addMaintenance(owner, first, { date: day(7), cost: 4050 });
  await counter.send({ id: (await counter.back(swapped, 9)).invoiceId });
  await ok(owner.post(`/machines/${spare.id}/archive`));
  counter.onDay(10);

  const report = (from, to) =>
    allPages(owner, `${owner.yard}/fleet-report`, { from: day(from), to: day(to), limit: 1 });
  expect(await report(-20, 40)).toMatchObject([
    {
      machineId: first.id,
      daysInFleet: 10,
      daysRented: 4,
      utilisationPct: 40,
      workshopDays: 3,
      hireBilled: 22222,
      maintenanceCost: 4050,
      earnedBackPct: 22.2,
    },
    { kind: 'Excavator', daysInFleet: 9, daysRented: 5, hireBilled: 27778, earnedBackPct: null },
  ]);
  expect(await report(3, 6)).toMatchObject([
    { daysRented: 2, workshopDays: 2, hireBilled: 0, maintenanceCost: 0, earnedBackPct: 0 },
    { daysRented: 2, utilisationPct: 50 },
  ]);
  expect(await report(10, 10)).toMatchObject([{ hireBilled: 0, earnedBackPct: 22.2 }]);
  expect((await owner.get(`${owner.yard}/fleet-report.csv`)).text).toContain(
    `14,"'=Digger",Mini,10,4,40,3,222.22,40.50,222.22,1000.00,22.2`,
  );
});
