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
