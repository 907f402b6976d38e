import { allPages } from '../machines/fixtures';
import { ok, refusal, signUp, signUpOwner, useServer } from '../support';
import { addListing, rentalIn } from './fixtures';

const server = useServer();
let viewer;
beforeAll(async () => {
  viewer = await signUp(server, 'Private Person');
});

const names = async (query) => (await allPages(viewer, '/listings', query)).map(({ name }) => name);

it('lists what is for rent, newest first, by category, rate and currency', async () => {
  const [dollars, euros] = [
    await signUpOwner(server),
    await signUpOwner(server, { currency: 'EUR' }),
  ];
  await addListing(dollars, { name: 'Digger' });
  await addListing(dollars, { name: 'Crane', category: 'crane', dailyRate: 90000 });
  await addListing(euros, { name: 'Bagger', dailyRate: 10000 });
  const unlisted = await addListing(dollars, { listed: false });
  const archived = await addListing(dollars);
  await ok(dollars.post(`/machines/${archived.id}/archive`));

  expect(await names({ limit: 2 })).toEqual(['Bagger', 'Crane', 'Digger']);
  expect(await names({ category: 'crane' })).toEqual(['Crane']);
  expect(await names({ maxDailyRate: 15000, currency: 'USD' })).toEqual(['Digger']);
  expect(await names({ maxDailyRate: 0 })).toEqual([]);
  expect(await names({ businessId: euros.business.id })).toEqual(['Bagger']);
  for (const id of [unlisted.id, archived.id, 'nonsense']) {
    expect(await refusal(viewer.get(`/listings/${id}`))).toEqual([404, 'not_found']);
  }
  for (const query of ['category=boat', 'maxDailyRate=1.5', 'sort=rating&cursor=WzFd']) {
    expect(await refusal(viewer.get(`/listings?${query}`))).toEqual([400, 'invalid']);
  }
});

it('shows booked dates, but never the serial number or who booked', async () => {
  const owner = await signUpOwner(server);
  const machine = await addListing(owner, { serial: 'SN-SECRET' });
  await rentalIn('approved', owner, viewer, machine);
  const block = { startDate: '2027-04-01', endDate: '2027-04-02' };
  await ok(owner.post(`/machines/${machine.id}/blocks`, { ...block, reason: 'Secret job' }));

  const listing = await ok(viewer.get(`/listings/${machine.id}`));
  expect(listing.bookedDates).toEqual([{ startDate: '2027-03-10', endDate: '2027-03-12' }, block]);
  expect(listing.business).toEqual({
    id: owner.business.id,
    name: 'Test Yard',
    ratingAvg: 0,
    ratingCount: 0,
  });
  expect(JSON.stringify([listing, await allPages(viewer, '/listings')])).not.toMatch(
    /secret|private/i,
  );
  expect([listing.isOwn, (await ok(owner.get(`/listings/${machine.id}`))).isOwn]).toEqual([
    false,
    true,
  ]);
});

it('sorts a long good record above one perfect rating, and the unrated last, on any page size', async () => {
  const owner = await signUpOwner(server);
  const tallies = {
    Older: null,
    Poor: [1, 1],
    Proven: [20, 92],
    Withdrawn: [0, 0],
    Lucky: [1, 5],
    Twin: [1, 5],
    Newer: null,
  };
  for (const [name, tally] of Object.entries(tallies)) {
    const { id } = await addListing(owner, { name });
    if (tally)
      await server.sql(
        'INSERT INTO rating_tallies (subject_id, count, star_sum) VALUES ($1, $2, $3)',
        [id, ...tally],
      );
  }
  const query = { sort: 'rating', businessId: owner.business.id };
  const whole = await allPages(viewer, '/listings', query);
  expect(whole.map(({ ratingAvg }) => ratingAvg)).toEqual([4.6, 5, 5, 1, 0, 0, 0]);
  expect(whole.slice(4).map(({ name }) => name)).toEqual(['Newer', 'Withdrawn', 'Older']);
  for (const limit of [1, 2, 3, 4, 5])
    expect(await allPages(viewer, '/listings', { ...query, limit })).toEqual(whole);
});

it('lets a thin record lower a rank, and never lift one', async () => {
  const owner = await signUpOwner(server);
  for (const [name, ...tally] of [
    ['5.0', 1, 5],
    ['4.5', 24, 108],
    ['3.0', 6, 18],
    ['2.0', 1, 2],
    ['1.7', 6, 10],
    ['1.0', 1, 1],
  ]) {
    const { id } = await addListing(owner, { name });
    await server.sql('INSERT INTO rating_tallies VALUES ($1, $2, $3)', [id, ...tally]);
  }
  const order = await names({ sort: 'rating', businessId: owner.business.id });
  expect(order.join(' ')).toBe('4.5 5.0 3.0 2.0 1.7 1.0');
});

describe('a search', () => {
  let owner;
  beforeEach(async () => {
    owner = await signUpOwner(server);
  });
  const cards = (query) =>
    allPages(viewer, '/listings', { ...query, businessId: owner.business.id, limit: 1 });
  const found = async (query) => (await cards(query)).map(({ name }) => name);

  it('finds public words however they are typed, and no private ones', async () => {
    const { id } = await addListing(owner, {
      name: 'François',
      typeName: 'Skid steer',
      category: 'loader',
      make: "O'Dell",
      model: 'KX040-4',
      description: 'Any location. 100% electric, 油圧ショベル',
      serial: 'ZQ9981',
      unitNumber: 'UNIT77',
      notes: 'Leaks oil',
    });
    for (const q of [
      'francois',
      'LOADERS',
      'steer, skid',
      'skidsteer',
      'O’Dell',
      'kx 040',
      'KX-040',
      'kx040',
      'elec',
      'ショベル',
      'test yard',
    ]) {
      expect([q, await found({ q })]).toEqual([q, ['François']]);
    }
    for (const q of ['ZQ9981', '9981', 'unit77', 'leaks', 'cat', 'skid crane', '%', '_', '\\']) {
      expect([q, await found({ q })]).toEqual([q, []]);
    }
    await ok(owner.patch(`/machines/${id}`, { description: 'Diesel' }));
    await ok(owner.patch(owner.yard, { name: 'Quarry Hire' }));
    expect(await found({ q: 'diesel quarry' })).toEqual(['François']);
    expect(await found({ q: 'electric' })).toEqual([]);
  });

  it('leaves out what is booked, blocked or in the workshop on any of the days', async () => {
    await rentalIn('approved', owner, viewer, await addListing(owner, { name: 'Booked' }));
    await rentalIn('requested', owner, viewer, await addListing(owner, { name: 'Asked' }));
    const blocked = await addListing(owner, { name: 'Blocked' });
    await ok(
      owner.post(`/machines/${blocked.id}/blocks`, {
        startDate: '2027-03-14',
        endDate: '2027-03-14',
        reason: 'Paint',
      }),
    );
    const broken = await addListing(owner, { name: 'Broken' });
    const order = await ok(
      owner.post(`${owner.yard}/work-orders`, {
        machineId: broken.id,
        title: 'Hose',
        dueDate: '2027-03-12',
      }),
    );
    await ok(owner.post(`/work-orders/${order.id}/start`));

    expect(await found({ from: '2027-03-12', to: '2027-03-14' })).toEqual(['Asked']);
    expect(await found({ from: '2027-03-13' })).toHaveLength(4);
    for (const query of [
      'to=2027-03-12',
      'from=2027-03-12&to=2027-03-11',
      'near=91,0',
      'near=Leeds',
      'near=,',
      'withinKm=5',
    ]) {
      expect([query, await refusal(viewer.get(`/listings?${query}`))]).toEqual([
        query,
        [400, 'invalid'],
      ]);
    }
  });

  it('puts the nearest first, across the date line too, and the unpinned last', async () => {
    for (const [name, longitude] of [
      ['Across', -179.5],
      ['Far', 170],
      ['Unpinned'],
      ['Near', 178],
    ]) {
      await addListing(owner, { name, pin: longitude && { latitude: 0, longitude } });
    }
    const near = '0,179.5';
    expect((await cards({ near })).map(({ name, distanceKm }) => [name, distanceKm])).toEqual([
      ['Across', 111.2],
      ['Near', 166.8],
      ['Far', 1056.4],
      ['Unpinned', null],
    ]);
    expect(await found({ near, withinKm: 166 })).toEqual(['Across']);
    expect(await found({ near, withinKm: 167, sort: 'newest' })).toEqual(['Near', 'Across']);
  });

  it('folds machines of one make, model, price and place only when asked, and counts the free ones', async () => {
    const like = { make: 'Kubota', model: 'KX040', locationText: 'Leeds' };
    for (const fields of [
      { name: 'Plain' },
      { name: 'Plain' },
      { ...like, name: 'Dear', weeklyRate: 1 },
      { ...like, name: 'York', locationText: 'York' },
      { ...like, name: 'A' },
      { ...like, name: 'B', model: 'kx-040' },
    ]) {
      await addListing(owner, fields);
    }
    await rentalIn('approved', owner, viewer, await addListing(owner, { ...like, name: 'C' }));
    const counts = async (query) =>
      (await cards(query)).map(({ name, available }) => name + available).join(' ');
    expect(await counts({})).toBe('C1 B1 A1 York1 Dear1 Plain1 Plain1');
    for (const order of [{}, { sort: 'rating' }, { near: '0,0' }]) {
      expect(await counts({ ...order, grouped: true })).toBe('C3 York1 Dear1 Plain1 Plain1');
      expect(await counts({ ...order, grouped: true, from: '2027-03-11' })).toBe(
        'B2 York1 Dear1 Plain1 Plain1',
      );
    }
  });

  it('reads on past a thousand machines that are not on offer', async () => {
    for (const name of ['First', 'Second']) await addListing(owner, { name });
    await server.sql(
      `INSERT INTO machines (business_id, name, category, daily_rate, listed, taken_down_for, search_text, sort_name, created_at, updated_at)
       SELECT $1, 'Gone', 'other', 1, true, '', '', '', now(), now() FROM generate_series(1, 1000)`,
      [owner.business.id],
    );
    expect(await found({})).toEqual(['Second', 'First']);
    expect(await found({ sort: 'rating' })).toEqual(['Second', 'First']);
  });

  it('knows the currencies on offer, commonest first', async () => {
    await addListing(await signUpOwner(server, { currency: 'JPY' }));
    for (const name of ['One', 'Two']) await addListing(owner, { name });
    const { currencies } = await ok(viewer.get('/listings/currencies'));
    expect([currencies[0], currencies.includes('JPY')]).toEqual(['USD', true]);
  });
});
