import fc from 'fast-check';
import { runTask } from '../../src/cli/tasks';
import { problemsFound } from '../billing/books';
import { addListing, counterOf, rentalIn } from '../rentals/fixtures';
import { ok, refusal, signUp, signUpMember, signUpOwner, useServer } from '../support';

const server = useServer();

const run = async (name, argument = '', reason = '') =>
  (await runTask(server.app, { name, argument, reason, by: 'admin' })).lines.join('\n');
const latestNotice = async (account) => (await ok(account.get('/notifications'))).items[0];
const ratingFaults = async () =>
  (await problemsFound(server)).filter((line) => /rating|rated|marketplace/.test(line));

async function yard(details = {}) {
  const owner = await signUpOwner(server, details);
  const renter = await signUp(server);
  const machine = await addListing(owner);
  const complete = (rented = machine) => rentalIn('completed', owner, renter, rented);
  const rate = (rental, body) => renter.post(`/rentals/${rental.id}/rating`, body);
  return { owner, renter, machine, complete, rate };
}

/** Copies of a completed rental, as each real one takes six requests. */
const copiesOf = (rental, count: number) =>
  server.sql(
    `WITH copy AS (
       INSERT INTO contracts (business_id, number, origin, customer_id, currency, tax_rate_pct, running, created_at)
       SELECT owner_business_id, gen_random_uuid(), origin, customer_id, currency, tax_rate_pct, false, created_at
       FROM rentals, generate_series(1, $2::integer) WHERE id = $1 RETURNING id AS contract)
     INSERT INTO rentals (machine_id, machine_name, owner_business_id, renter_user_id, start_date,
       end_date, days, daily_rate, deposit, tax_rate_pct, currency, state, created_at, contract_id, customer_id)
     SELECT machine_id, machine_name, owner_business_id, renter_user_id, start_date,
       end_date, days, daily_rate, deposit, tax_rate_pct, currency, state, created_at, contract, customer_id
     FROM rentals, copy WHERE id = $1 RETURNING id`,
    [rental.id, count],
  );

test('a completed rental is rated once, however many try at the same moment', async () => {
  const { owner, renter, machine, complete, rate } = await yard();
  const rental = await complete();
  const tries = await Promise.all([1, 2, 3].map(() => refusal(rate(rental, { stars: 4 }))));
  expect(tries.sort()).toEqual([
    [201, undefined],
    [409, 'already_rated'],
    [409, 'already_rated'],
  ]);

  const { items, summary } = await ok(renter.get(`/machines/${machine.id}/ratings`));
  expect(summary).toEqual({ average: 4, count: 1, byStars: [0, 0, 0, 1, 0] });
  expect(items).toMatchObject([
    { raterName: 'Test R.', rentalDays: 3, edited: false, reply: null },
  ]);
  expect(JSON.stringify(items)).not.toContain(renter.email);
  for (const path of [`/machines/${machine.id}`, `/listings/${machine.id}`, owner.yard]) {
    expect(await ok(owner.get(path))).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  }
});

test('a stranger learns nothing of a machine that is neither listed nor rated', async () => {
  const { owner, renter, machine } = await yard();
  const ratings = `/machines/${machine.id}/ratings`;
  expect((await ok(renter.get(ratings))).name).toBe(machine.name);
  await ok(owner.patch(`/machines/${machine.id}`, { listed: false }));
  const unknown = await renter.get(`/machines/${owner.id}/ratings`).expect(404);
  await renter.get(ratings).expect(404, unknown.body);
  expect((await ok(owner.get(ratings))).name).toBe(machine.name);
});

test.each(['take-down-listing', 'suspend-business'])(
  'nor of an unrated one after %s',
  async (act) => {
    const { owner, renter, machine } = await yard();
    const ratings = `/machines/${machine.id}/ratings`;
    await run(act, act === 'suspend-business' ? owner.business.id : machine.id);
    await renter.get(ratings).expect(404);
    expect((await ok(owner.get(ratings))).name).toBe(machine.name);
  },
);

test('an unpaid rental and bad input are refused, and a comment is counted in code points', async () => {
  const { owner, renter, machine, complete, rate } = await yard();
  const unpaid = await rentalIn('returned', owner, renter, await addListing(owner));
  expect(await refusal(rate(unpaid, { stars: 5 }))).toEqual([409, 'wrong_state']);
  const rental = await complete();
  for (const body of [
    {},
    { stars: 0 },
    { stars: 6 },
    { stars: 4.5 },
    { stars: '4' },
    { stars: 4, comment: '🚜'.repeat(501) },
  ]) {
    expect(await refusal(rate(rental, body))).toEqual([400, 'invalid']);
  }
  const { summary } = await ok(renter.get(`/machines/${machine.id}/ratings`));
  expect(summary).toEqual({ average: 0, count: 0, byStars: [0, 0, 0, 0, 0] });
  expect((await ok(rate(rental, { stars: 4, comment: '🚜'.repeat(500) }))).stars).toBe(4);
});

test('an edit and a changed reply are marked, and a withdrawn rating cannot be given again', async () => {
  const { owner, renter, complete, rate } = await yard({ timeZone: 'Pacific/Auckland' });
  const rental = await complete();
  server.setClock('2027-03-31T20:00:00Z');
  const { id, month } = await ok(rate(rental, { stars: 2, comment: 'Leaked.' }));
  const path = `/ratings/${id}`;
  expect(month).toBe('2027-04-01');
  expect(await ok(renter.patch(path, { stars: 2 }))).toMatchObject({ edited: false });
  expect(await ok(owner.put(`${path}/reply`, { text: 'Sorry.' }))).toMatchObject({
    reply: 'Sorry.',
    replyEdited: false,
  });
  await ok(owner.put(`${path}/reply`, { text: 'Fixed.' }));
  expect(await ok(renter.patch(path, { stars: 3 }))).toMatchObject({
    stars: 3,
    comment: 'Leaked.',
    edited: true,
    reply: 'Fixed.',
    replyEdited: true,
  });
  expect((await ok(owner.get('/notifications'))).items.slice(0, 2)).toMatchObject([
    { title: 'Rating changed', body: expect.stringContaining('3 stars') },
    { title: 'New rating', body: expect.stringContaining('2 stars') },
  ]);

  await ok(renter.delete(path));
  expect((await ok(renter.get('/rentals?view=unrated'))).items).toEqual([]);
  expect(await refusal(renter.get(path))).toEqual([404, 'not_found']);
  expect(await refusal(rate(rental, { stars: 5 }))).toEqual([409, 'already_rated']);
  expect(await ok(owner.get(owner.yard))).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
});

test('a renter who joins the business can no longer give, change or withdraw a rating', async () => {
  const { owner, renter, complete, rate } = await yard();
  const rated = await complete();
  const [unrated] = await copiesOf(rated, 1);
  const path = `/ratings/${(await ok(rate(rated, { stars: 1 }))).id}`;
  const invite = { inviteEmail: renter.email, role: 'manager' };
  const { inviteCode } = await ok(owner.post(`${owner.yard}/memberships`, invite));
  await ok(renter.post('/memberships/accept', { code: inviteCode }));
  for (const send of [
    () => rate(unrated, { stars: 5 }),
    () => renter.patch(path, { stars: 5 }),
    () => renter.delete(path),
  ]) {
    expect(await refusal(send())).toEqual([403, 'not_permitted']);
  }
});

test('each order and filter pages through without a gap or a repeat', async () => {
  const { renter, machine, complete, rate } = await yard();
  const rentals = await copiesOf(await complete(), 5);
  for (const [index, stars] of [3, 5, 1, 3, 5].entries()) {
    await ok(rate(rentals[index], { stars, comment: `${index}` }));
  }
  async function order(query: string, cursor = '') {
    const page = await ok(renter.get(`/machines/${machine.id}/ratings?limit=2&${query}${cursor}`));
    const comments = page.items.map(({ comment }) => comment).join('');
    return page.nextCursor
      ? comments + (await order(query, `&cursor=${page.nextCursor}`))
      : comments;
  }
  expect(await order('sort=newest')).toBe('43210');
  expect(await order('sort=highest')).toBe('41302');
  expect(await order('sort=lowest')).toBe('23041');
  expect(await order('stars=3')).toBe('30');
});

test('stored averages, bars and orders equal a recount after any simultaneous changes', async () => {
  const { owner, renter, machine, complete, rate } = await yard();
  const machines = [machine, await addListing(owner)];
  const originals = [await complete(machines[0]), await complete(machines[1])];
  const step = fc.record({
    kind: fc.constantFrom(
      'rate',
      'rate',
      'edit',
      'edit',
      'withdraw',
      'reply',
      'hide-rating',
      'restore-rating',
      'archive',
      'restore',
    ),
    slot: fc.nat(3),
    stars: fc.integer({ min: 1, max: 5 }),
  });
  const bursts = fc.array(fc.array(step, { minLength: 4, maxLength: 8 }), {
    minLength: 3,
    maxLength: 4,
  });

  async function expectRecount(path: string, id: string) {
    const rows = await server.sql(
      'SELECT stars, reply FROM ratings WHERE withdrawn_at IS NULL AND hidden_for IS NULL AND $1 IN (machine_id, business_id)',
      [id],
    );
    const count = rows.length;
    const average = count && rows.reduce((sum, { stars }) => sum + stars, 0) / count;
    const byStars = [1, 2, 3, 4, 5].map(
      (star) => rows.filter(({ stars }) => stars === star).length,
    );
    expect((await ok(renter.get(`${path}/ratings`))).summary).toEqual({ average, count, byStars });
    return { average, count, unanswered: rows.filter(({ reply }) => reply === null).length };
  }

  const property = fc.asyncProperty(bursts, async (steps) => {
    const rentals = [...(await copiesOf(originals[0], 2)), ...(await copiesOf(originals[1], 2))];
    const ids: string[] = [];
    async function take({ kind, slot, stars }) {
      const path = `/ratings/${ids[slot]}`;
      if (kind === 'archive' || kind === 'restore')
        return owner.post(`/machines/${machines[slot % 2].id}/${kind}`);
      if (kind === 'rate' || !ids[slot]) {
        const answer = await rate(rentals[slot], { stars });
        ids[slot] ??= answer.body.id;
        return answer;
      }
      if (kind.endsWith('-rating')) {
        await run(kind, ids[slot], 'Abuse').catch(({ message }) =>
          expect(message).toMatch(/^(Nothing changed|There is no rating)/),
        );
        return { status: 200 };
      }
      if (kind === 'edit') return renter.patch(path, { stars });
      return kind === 'reply'
        ? owner.put(`${path}/reply`, { text: `${stars}` })
        : renter.delete(path);
    }
    for (const burst of steps) {
      for (const { status } of await Promise.all(burst.map(take))) expect(status).toBeLessThan(500);
    }
    const rated = (await ok(owner.get(`${owner.yard}/rated-machines`))).items;
    const scores = new Map();
    for (const { id } of machines) {
      await owner.post(`/machines/${id}/restore`);
      const { count, average } = await expectRecount(`/machines/${id}`, id);
      scores.set(id, Math.min(average, (Math.round(average * count) + 17.5) / (count + 5)));
      expect(rated.find((row) => row.id === id)?.ratingCount ?? 0).toBe(count);
    }
    const listed = await ok(renter.get(`/listings?sort=rating&businessId=${owner.business.id}`));
    expect(listed.items).toHaveLength(2);
    for (const list of [listed.items, rated]) {
      const order = list.map(({ id }) => scores.get(id));
      expect(order).toEqual([...order].sort((a, b) => b - a));
    }
    const recount = await expectRecount(owner.yard, owner.business.id);
    expect(await ok(owner.get(`${owner.yard}/rating-trend`))).toMatchObject(recount);
    const waiting = await ok(owner.get(`${owner.yard}/ratings?unanswered=true`));
    expect(waiting.items).toHaveLength(recount.unanswered);
  });
  await fc.assert(property, { seed: 5, numRuns: 12, endOnFailure: true });
  expect(await ratingFaults()).toEqual([]);
});

test("a model's ratings add up over the yard's units, and the worst machine comes first", async () => {
  const { owner, renter, complete, rate } = await yard();
  const unit = (name, model) => addListing(owner, { name, make: 'Kubota', model });
  await ok(rate(await complete(await unit('Good', 'KX040')), { stars: 5, comment: 'Tidy.' }));
  await ok(rate(await complete(await unit('Fair', 'kx 040')), { stars: 4 }));
  await ok(rate(await complete(await unit('Bad', 'U27')), { stars: 1 }));
  const { id } = await unit('New', 'KX040');
  expect(
    await ok(renter.get(`/machines/${id}/ratings?sameModel=true&withWords=true`)),
  ).toMatchObject({
    summary: { average: 4.5, count: 2 },
    items: [{ machineName: 'Good', hiredIn: '2027-03-01', rentalDays: 3 }],
  });
  expect(await ok(renter.get(`/listings/${id}`))).toMatchObject({
    ratingCount: 0,
    businessRatingCount: 3,
  });
  const worst = await ok(owner.get(`${owner.yard}/rated-machines?sort=worst`));
  expect(worst.items.map(({ name }) => name)).toEqual(['Bad', 'Fair', 'Good']);
});

test('a report reaches the operator, who hides, restores or dismisses, and the author is told why', async () => {
  const { owner, renter, complete, rate } = await yard();
  const { id } = await ok(rate(await complete(), { stars: 1, comment: 'Crooks.' }));
  const path = `/ratings/${id}`;
  const publicly = () => ok(owner.get(`${owner.yard}/ratings`));
  const ofReply = { part: 'reply', reason: 'Gives my number' };
  expect(await refusal(renter.post(`${path}/report`, ofReply))).toEqual([409, 'wrong_state']);
  await ok(owner.put(`${path}/reply`, { text: 'Ring him.' }));
  await ok(renter.post(`${path}/report`, ofReply));
  for (const reason of ['Rude', 'Libel']) await ok(owner.post(`${path}/report`, { reason }));
  expect((await run('reports')).split('\n').slice(1).sort()).toEqual([
    expect.stringMatching(/rating.*Libel.*Crooks/),
    expect.stringMatching(/reply.*Gives my number.*Ring him/),
  ]);
  expect((await publicly()).summary.count).toBe(1);

  await expect(run('hide-rating', id)).rejects.toThrow('--reason');
  await run('hide-rating', id, 'Insults');
  expect(await publicly()).toMatchObject({ items: [], summary: { count: 0 } });
  expect(await refusal(owner.get(path))).toEqual([404, 'not_found']);
  expect(await refusal(owner.put(`${path}/reply`, { text: 'Ha.' }))).toEqual([404, 'not_found']);
  expect((await latestNotice(renter)).body).toContain('Insults');
  expect((await ok(renter.get(path))).hiddenFor).toBe('Insults');
  expect(await refusal(renter.patch(path, { stars: 2 }))).toEqual([409, 'wrong_state']);

  await run('restore-rating', id);
  await run('hide-reply', id, 'Private details');
  expect(await publicly()).toMatchObject({ items: [{ reply: null }], summary: { count: 1 } });
  expect((await latestNotice(owner)).body).toContain('Private details');
  expect(await refusal(owner.put(`${path}/reply`, { text: 'Again.' }))).toEqual([
    409,
    'wrong_state',
  ]);
  await run('restore-reply', id);
  expect((await ok(renter.get(path))).reply).toBe('Ring him.');
  await ok(owner.post(`${path}/report`, { reason: 'Still unfair' }));
  expect(await run('dismiss-reports', id)).toBe('Dismissed 1 report.');
  expect(await run('reports')).not.toContain(id);
});

test("a yard's page has its track record and what it made public, and a request the renter's few facts", async () => {
  const { owner, renter, machine, complete } = await yard({
    address: '1 Quay St',
    phone: '0113 496 0000',
  });
  const profile = () => ok(renter.get(`${owner.yard}/profile`));
  await complete();
  expect(await profile()).toMatchObject({ phone: '', address: '', trackRecord: null });

  const cancelled = await rentalIn('approved', owner, renter, machine);
  await ok(owner.post(`/rentals/${cancelled.id}/cancel`));
  await ok(renter.delete(`/rentals/${cancelled.id}`));
  for (let count = 0; count < 3; count += 1) {
    const { id } = await rentalIn('requested', owner, renter, machine);
    expect(await ok(owner.get(`/rentals/${id}/renter`))).toEqual({
      joinedOn: '2027-03-10',
      emailVerified: false,
      completedRentals: 1,
    });
    await ok(owner.post(`/rentals/${id}/decline`));
    expect(await refusal(owner.get(`/rentals/${id}/renter`))).toEqual([409, 'wrong_state']);
  }
  await (await counterOf(server, owner)).out(2);
  await ok(owner.patch(owner.yard, { phoneIsPublic: true }));
  expect(await profile()).toMatchObject({
    phone: '0113 496 0000',
    address: '',
    trackRecord: { requests: 5, answered: 5, approved: 2, cancelled: 1 },
  });
});

describe('a counter rating', () => {
  /** An unlisted machine and a listed one, back after two days, and billed. */
  async function counterHire(owner, fields = {}) {
    const counter = await counterOf(server, owner);
    const machines = [
      await counter.machine({ name: 'Secret rig' }),
      await counter.machine({ name: 'Roller', listed: true }),
    ];
    const { rentals } = await ok(counter.ask(machines, 2, { checkOut: true, ...fields }));
    await counter.back(rentals[0], 2);
    const bill = await counter.send({ id: (await counter.back(rentals[1], 2)).invoiceId });
    const pay = () =>
      ok(owner.post(`/invoices/${bill.id}/payments`, { amount: bill.total, method: 'cash' }));
    return { rentals, machines, bill, pay, customer: counter.customer };
  }

  it("is given once by the customer's account, stands apart, and names no unlisted machine", async () => {
    const { owner, renter, complete, rate } = await yard();
    const { customerId } = await complete();
    const { rentals, machines, pay } = await counterHire(owner, { customerId });
    expect(await refusal(rate(rentals[0], { stars: 5 }))).toEqual([409, 'wrong_state']);
    await pay();
    expect((await ok(renter.get('/rentals?view=unrated'))).items).toHaveLength(2);
    const tries = await Promise.all(rentals.map((rental) => refusal(rate(rental, { stars: 5 }))));
    expect(tries.sort()).toEqual([
      [201, undefined],
      [409, 'already_rated'],
    ]);
    expect((await ok(renter.get('/rentals?view=unrated'))).items).toHaveLength(1);

    const apart = () => ok(renter.get(`${owner.yard}/ratings?counter=true`));
    const { ratingId } = await ok(renter.get(`/rentals/${rentals[1].id}`));
    await ok(renter.patch(`/ratings/${ratingId}`, { stars: 4 }));
    expect(await apart()).toMatchObject({
      summary: { average: 4, count: 1 },
      items: [{ counter: true, machineId: null, machineName: 'Roller', rentalDays: 2 }],
    });
    for (const path of [owner.yard, `/machines/${machines[1].id}`]) {
      expect(await ok(owner.get(`${path}/ratings`))).toMatchObject({
        items: [],
        summary: { count: 0 },
      });
    }
    expect(await ok(owner.get(`${owner.yard}/rating-trend`))).toMatchObject({
      count: 0,
      counterUnanswered: 1,
    });
    await ok(owner.patch(`/machines/${machines[1].id}`, { listed: false }));
    expect(JSON.stringify(await apart())).not.toMatch(/Secret|Roller/);
    expect(await ratingFaults()).toEqual([]);
    await run('hide-rating', ratingId, 'Bought');
    expect((await apart()).summary.count).toBe(0);
  });

  it('is open to the holder of a bill who is not a member, unless the customer has an account', async () => {
    const { owner, renter, complete } = await yard();
    const [mechanic, holder] = [
      await signUpMember(server, owner, 'mechanic'),
      await signUp(server),
    ];
    const through = async (invoiceId) =>
      `/shared/${(await ok(owner.post(`/invoices/${invoiceId}/link`))).token}/rating`;
    const rateBill = async (account, invoiceId) =>
      (await account.post(await through(invoiceId), { stars: 5 })).body;
    const codeOf = async (account, invoiceId) => (await rateBill(account, invoiceId)).code;
    const { bill, pay, rentals } = await counterHire(owner);
    expect(await codeOf(holder, bill.id)).toBe('wrong_state');
    await pay();
    for (const member of [owner, mechanic])
      expect(await codeOf(member, bill.id)).toBe('not_permitted');
    expect(await codeOf(holder, (await complete()).invoiceId)).toBe('not_permitted');

    const { id } = await rateBill(holder, bill.id);
    expect((await ok(holder.get(await through(bill.id)))).ratingId).toBe(id);
    expect(await codeOf(renter, bill.id)).toBe('already_rated');
    await ok(holder.patch(`/ratings/${id}`, { stars: 3 }));
    for (const path of [`/invoices/${bill.id}`, `/rentals/${rentals[0].id}`]) {
      expect(await refusal(holder.get(path))).toEqual([403, 'not_permitted']);
    }
  });
});
