import { ok, refusal, signUp, signUpMember, signUpOwner, useServer } from '../support';
import { addMachine, allPages } from './fixtures';

const server = useServer();

describe('the record', () => {
  it('keeps a unit number to one machine of a business, however it is typed', async () => {
    const owner = await signUpOwner(server);
    const first = await addMachine(owner, { unitNumber: 'EX-14' });
    const second = await addMachine(owner, { unitNumber: '1-12' });
    await addMachine(owner, { unitNumber: '11-2' });
    await addMachine(await signUpOwner(server), { unitNumber: 'EX-14' });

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
