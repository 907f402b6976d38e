import { randomUUID } from 'node:crypto';
import { allPages } from '../machines/fixtures';
import { ok, PASSWORD, refusal, signUp, signUpMember, signUpOwner, useServer } from '../support';
import { addWorkOrder } from '../work-orders/fixtures';
import { addListing, rentalIn, requestRental } from './fixtures';

const server = useServer();
const CONFLICT = [409, 'date_conflict'];
const WRONG_STATE = [409, 'wrong_state'];
const NOT_PERMITTED = [403, 'not_permitted'];

const march = (first, last) => ({ startDate: `2027-03-${first}`, endDate: `2027-03-${last}` });
const onMarch = (day) => server.setClock(`2027-03-${day}T12:00:00Z`);

let owner, renter, other, machine;
beforeAll(async () => {
  [owner, renter, other] = await Promise.all([
    signUpOwner(server),
    signUp(server),
    signUp(server, 'Other Renter'),
  ]);
});
beforeEach(async () => {
  machine = await addListing(owner);
});

const ask = (dates, who = other) => who.post('/rentals', { machineId: machine.id, ...dates });
const rental = (state, dates = march(10, 12), who = renter) =>
  rentalIn(state, owner, who, machine, dates);
const act = ({ id }, step, body?, who = owner) => who.post(`/rentals/${id}/${step}`, body);
const read = ({ id }, who = owner) => ok(who.get(`/rentals/${id}`));
const invoiceOf = ({ invoiceId }) => ok(owner.get(`/invoices/${invoiceId}`));
const machineNow = () => ok(owner.get(`/machines/${machine.id}`));
const booked = async () => (await ok(other.get(`/listings/${machine.id}`))).bookedDates;
const listed = async (who, path, query = {}) =>
  (await allPages(who, path, { machineId: machine.id, limit: 2, ...query })).map(({ id }) => id);

describe('a request', () => {
  it('is refused where it touches approved dates', async () => {
    await rental('approved');
    const { status, body } = await ask(march(12, 14));
    expect([status, body.code]).toEqual(CONFLICT);
    expect(body.message).toBe(
      'Date conflict: this machine is already booked for 10 Mar – 12 Mar 2027.',
    );
    expect(await ok(ask(march(13, 14)))).toMatchObject({ state: 'requested', days: 2 });
  });

  it.each([
    [march(12, 11), 'endDate'],
    [march('09', 11), 'startDate'],
    [{ startDate: '2027-03-10', endDate: '2028-03-09' }, 'endDate'],
    [march(10, 32), 'endDate'],
  ])('for %j is refused beside %s', async (dates, field) => {
    const { status, body } = await ask(dates);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  it("goes by the business's day, whatever the clocks do", async () => {
    machine = await addListing(await signUpOwner(server, { timeZone: 'America/Chicago' }));
    server.setClock('2027-03-11T04:00:00Z');
    expect((await ok(ask(march(10, 10)))).days).toBe(1);
    expect(await refusal(ask(march('09', 10)))).toEqual([400, 'invalid']);
    expect((await ok(ask(march(13, 15)))).days).toBe(3);
  });

  it('needs a listed machine of another business, and a total within the limit', async () => {
    const mechanic = await signUpMember(server, owner, 'mechanic');
    expect(await refusal(ask(march(10, 12), owner))).toEqual(NOT_PERMITTED);
    expect(await refusal(ask(march(10, 12), mechanic))).toEqual(NOT_PERMITTED);
    expect(await refusal(ask({ ...march(10, 12), machineId: randomUUID() }))).toEqual([
      404,
      'not_found',
    ]);
    const earlier = await ok(ask(march(20, 21)));
    await ok(owner.patch(`/machines/${machine.id}`, { listed: false }));
    expect([earlier.machineListed, (await read(earlier)).machineListed]).toEqual([true, false]);
    expect(await refusal(ask(march(10, 12)))).toEqual(WRONG_STATE);
    machine = await addListing(owner, { dailyRate: 10 ** 12 });
    expect(await refusal(ask(march(10, 12)))).toEqual([400, 'invalid']);
  });

  it('is refused if the price is no longer the one shown', async () => {
    await ok(owner.patch(`/machines/${machine.id}`, { dailyRate: 20000 }));
    expect(await refusal(ask({ ...march(10, 12), expectedTotal: 71500 }))).toEqual([
      409,
      'edit_conflict',
    ]);
    expect((await ok(ask({ ...march(10, 12), expectedTotal: 88000 }))).total).toBe(88000);
  });

  it('can be changed by its renter until it is decided', async () => {
    const request = await rental('requested');
    const path = `/rentals/${request.id}`;
    await rental('approved', march(20, 21), other);
    expect(await refusal(owner.patch(path, { note: 'No' }))).toEqual(NOT_PERMITTED);
    expect(await refusal(renter.patch(path, { endDate: '2027-03-20' }))).toEqual(CONFLICT);
    expect(await ok(renter.patch(path, { endDate: '2027-03-13', note: 'Gate 2' }))).toMatchObject({
      ...march(10, 13),
      days: 4,
      note: 'Gate 2',
      total: 88000,
    });
    expect(await refusal(act(request, 'approve', { expectedDates: march(10, 12) }))).toEqual([
      409,
      'edit_conflict',
    ]);
    await ok(act(request, 'approve', { expectedDates: march(10, 13) }));
    expect(await refusal(renter.patch(path, { note: 'Later' }))).toEqual(WRONG_STATE);
  });

  it('lapses once its start has passed', async () => {
    const request = await rental('requested');
    onMarch(11);
    expect((await read(request)).lapsed).toBe(true);
    expect(await refusal(act(request, 'approve'))).toEqual(WRONG_STATE);
  });
});

describe('approval', () => {
  it('books one of 20 clashing requests approved at once, and marks the rest', async () => {
    const requests = await Promise.all(Array.from({ length: 20 }, () => ok(ask(march(10, 12)))));
    const answers = await Promise.all(requests.map((request) => refusal(act(request, 'approve'))));
    expect(answers.filter(([status]) => status >= 300)).toEqual(Array(19).fill(CONFLICT));
    expect(await booked()).toEqual([march(10, 12)]);
    const losers = await allPages(owner, `${owner.yard}/rentals`, {
      machineId: machine.id,
      state: 'requested',
    });
    expect(losers.map(({ clashing }) => clashing)).toEqual(Array(19).fill(true));
  });

  it('is backed by a constraint', async () => {
    await rental('approved');
    const insert = `INSERT INTO bookings (machine_id, start_date, end_date, created_at)
      VALUES ($1, '2027-03-12', '2027-03-14', now())`;
    await expect(server.sql(insert, [machine.id])).rejects.toMatchObject({ code: '23P01' });
  });

  it("is the owner's, while either side may cancel afterwards", async () => {
    const request = await rental('requested');
    expect(await refusal(act(request, 'approve', {}, renter))).toEqual(NOT_PERMITTED);
    expect(await refusal(act(request, 'cancel', {}, other))).toEqual(NOT_PERMITTED);
    expect(await refusal(act(request, 'cancel'))).toEqual(WRONG_STATE);
    await ok(act(request, 'approve'));
    const { timeline } = await ok(act(request, 'cancel', { reason: 'Broken track' }));
    expect(timeline.at(-1)).toMatchObject({
      state: 'cancelled',
      by: 'owner',
      reason: 'Broken track',
    });
    await ok(act(await rental('approved'), 'cancel', {}, renter));
    expect(await booked()).toEqual([]);
    expect(await refusal(act(await rental('active'), 'cancel'))).toEqual(WRONG_STATE);
  });

  it('tells each side what the other did', async () => {
    const { id } = await rental('approved');
    const titles = async (who) =>
      (await ok(who.get('/notifications'))).items
        .filter(({ link }) => link === `/rentals/${id}`)
        .map(({ title }) => title);
    expect([await titles(owner), await titles(renter)]).toEqual([
      ['Rental requested'],
      ['Rental approved'],
    ]);
  });
});

describe('blocked dates', () => {
  const block = (dates, who = owner) =>
    who.post(`/machines/${machine.id}/blocks`, { ...dates, reason: 'Phone booking' });

  it('count as booked until they are removed', async () => {
    const request = await rental('requested');
    const { id } = await ok(block(march(12, 15)));
    expect(await booked()).toEqual([march(12, 15)]);
    expect(await refusal(ask(march(15, 16)))).toEqual(CONFLICT);
    expect(await refusal(act(request, 'approve'))).toEqual(CONFLICT);
    expect((await ok(owner.get(`/machines/${machine.id}/blocks`))).items).toMatchObject([
      { id, reason: 'Phone booking' },
    ]);
    await ok(owner.delete(`/blocks/${id}`));
    await ok(act(request, 'approve'));
    expect(await refusal(block(march(12, 15)))).toEqual(CONFLICT);
    expect(await refusal(block(march(16, 15)))).toEqual([400, 'invalid']);
  });

  it('and an approval at the same moment give one booking', async () => {
    const request = await rental('requested');
    const answers = await Promise.all([
      refusal(block(march(11, 11))),
      refusal(act(request, 'approve')),
    ]);
    expect(answers.filter(([status]) => status >= 300)).toEqual([CONFLICT]);
  });

  it("show to an operator, without the renter, and cannot remove a rental's booking", async () => {
    const operator = await signUpMember(server, owner, 'operator');
    await rental('approved');
    const { bookings } = await ok(operator.get(`/machines/${machine.id}/bookings`));
    expect(bookings).toMatchObject([{ kind: 'rental', rentalId: null, renterName: null }]);
    expect(await refusal(block(march(20, 21), operator))).toEqual(NOT_PERMITTED);
    expect(await refusal(owner.delete(`/blocks/${bookings[0].id}`))).toEqual([404, 'not_found']);
  });
});

describe('check-out and return', () => {
  it('invoice the terms of the request, and payment completes the rental', async () => {
    const approved = await rental('approved');
    await ok(owner.patch(`/machines/${machine.id}`, { dailyRate: 99900, deposit: 0 }));
    await ok(act(approved, 'check-out', { hourMeter: 100 }));
    expect((await machineNow()).status).toBe('rented');
    onMarch(12);
    const returned = await ok(act(approved, 'return', { hourMeter: 118.5 }));
    expect(await machineNow()).toMatchObject({ status: 'available', hourMeter: 118.5 });
    expect(await invoiceOf(returned)).toMatchObject({
      state: 'draft',
      customerUserId: renter.id,
      subtotal: 65000,
      tax: 6500,
      total: 71500,
    });
    expect(await listed(owner, `${owner.yard}/rentals`, { view: 'unsent' })).toEqual([approved.id]);

    const invoice = `/invoices/${returned.invoiceId}`;
    await ok(owner.post(`${invoice}/send`));
    expect(await listed(owner, `${owner.yard}/rentals`, { view: 'unsent' })).toEqual([]);
    const payment = await ok(owner.post(`${invoice}/payments`, { amount: 71500, method: 'cash' }));
    await ok(owner.post(`/payments/${payment.id}/reverse`, { reason: 'Bounced' }));
    await ok(owner.post(`${invoice}/payments`, { amount: 71500, method: 'cash' }));
    const { timeline } = await read(approved, renter);
    expect(timeline.map(({ state }) => state)).toEqual([
      'requested',
      'approved',
      'active',
      'returned',
      'completed',
    ]);
    expect(await listed(renter, '/rentals', { view: 'unrated' })).toEqual([approved.id]);
  });

  it('bill a currency with no cents in whole units', async () => {
    const tokyo = await signUpOwner(server, { currency: 'JPY' });
    const { invoiceId } = await rentalIn('returned', tokyo, renter, await addListing(tokyo));
    expect(await ok(tokyo.get(`/invoices/${invoiceId}`))).toMatchObject({
      currency: 'JPY',
      total: 71500,
    });
  });

  it('hold the machine and the calendar while it is not back', async () => {
    const late = await rental('active');
    const [next, waiting] = [
      await rental('approved', march(13, 13), other),
      await rental('requested', march(14, 15)),
    ];
    onMarch(14);
    expect(await refusal(act(next, 'check-out'))).toEqual(WRONG_STATE);
    expect(await read(late)).toMatchObject({ overdue: true, extraDays: 2 });
    expect((await read(waiting)).clashing).toBe(true);
    expect(await booked()).toEqual([march(10, 14)]);
    expect(await refusal(ask(march(14, 16)))).toEqual(CONFLICT);
    await ok(ask(march(15, 16)));
  });

  it.each([
    [true, 104500],
    [undefined, 71500],
  ])(
    'two days late with chargeExtraDays %s come to %i, also after a void',
    async (chargeExtraDays, total) => {
      const active = await rental('active');
      onMarch(14);
      const returned = await ok(act(active, 'return', { chargeExtraDays }));
      expect([returned.total, (await invoiceOf(returned)).total]).toEqual([total, total]);
      expect((await ok(act(active, 'generate-invoice'))).id).toBe(returned.invoiceId);
      await ok(owner.post(`/invoices/${returned.invoiceId}/send`));
      await ok(owner.post(`/invoices/${returned.invoiceId}/void`));
      expect(await listed(owner, `${owner.yard}/rentals`, { view: 'unsent' })).toEqual([active.id]);
      expect((await read(active)).invoiceId).toBeNull();
      const second = await ok(act(active, 'generate-invoice'));
      expect([second.total, (await read(active)).invoiceId]).toEqual([total, second.id]);
    },
  );

  it('may come early where the days between are free', async () => {
    const [between, early] = [
      await rental('approved', march(12, 12), other),
      await rental('approved', march(14, 16)),
    ];
    expect(await refusal(act(early, 'check-out'))).toEqual(CONFLICT);
    await ok(act(between, 'cancel'));
    await ok(act(early, 'check-out'));
    expect(await booked()).toEqual([march(10, 16)]);
    onMarch(14);
    expect(await ok(act(early, 'return'))).toMatchObject({
      total: 71500,
      extraDays: 4,
      extraDaysCharged: false,
    });
    expect(await booked()).toEqual([]);
  });

  it('wait for the workshop, and ask about a doubtful reading', async () => {
    machine = await addListing(owner, { hourMeter: 1200 });
    const approved = await rental('approved');
    const order = await addWorkOrder(owner, machine);
    await ok(owner.post(`/work-orders/${order.id}/start`));
    expect(await refusal(act(approved, 'check-out'))).toEqual(WRONG_STATE);
    await ok(owner.post(`/work-orders/${order.id}/cancel`));
    expect(await refusal(act(approved, 'check-out', { hourMeter: 12100 }))).toEqual([
      409,
      'meter_doubtful',
    ]);
    await ok(act(approved, 'check-out', { hourMeter: 12100, confirmMeter: true }));
  });

  it('make one invoice from a return sent five times at once', async () => {
    const active = await rental('active');
    const answers = await Promise.all(
      Array.from({ length: 5 }, () => refusal(act(active, 'return'))),
    );
    expect(answers.filter(([status]) => status >= 300)).toEqual(Array(4).fill(WRONG_STATE));
    expect(
      await server.sql('SELECT id FROM invoices WHERE source_id = $1', [active.id]),
    ).toHaveLength(1);
  });
});

describe('tidying up', () => {
  it('deletes only what was called off, and archives for one side', async () => {
    const [returned, declined, open] = [
      await rental('returned'),
      await rental('requested'),
      await rental('requested'),
    ];
    await ok(act(declined, 'decline'));
    expect(await refusal(renter.delete(`/rentals/${returned.id}`))).toEqual([409, 'in_use']);
    expect(await refusal(renter.delete(`/rentals/${open.id}`))).toEqual(WRONG_STATE);
    expect(await refusal(act(open, 'archive'))).toEqual(WRONG_STATE);
    await ok(renter.delete(`/rentals/${declined.id}`));
    await ok(act(returned, 'archive', {}, renter));
    expect(await listed(renter, '/rentals')).toEqual([open.id]);
    expect(await listed(renter, '/rentals', { view: 'archived' })).toEqual([returned.id]);
    expect(await listed(renter, '/rentals', { view: 'running' })).toEqual([open.id]);
    expect(await listed(owner, `${owner.yard}/rentals`)).toEqual([open.id, returned.id]);
    expect((await ok(act(returned, 'restore', {}, renter))).archived).toBe(false);
  });

  it('archives a machine once it is back and the owner confirms', async () => {
    const archive = (body?) => owner.post(`/machines/${machine.id}/archive`, body);
    const active = await rental('active');
    const [approved, request] = [
      await rental('approved', march(20, 21)),
      await rental('requested', march(25, 26)),
    ];
    expect(await refusal(archive({ cancelApproved: true }))).toEqual(WRONG_STATE);
    await ok(act(active, 'return'));
    expect((await archive()).body).toMatchObject({
      code: 'wrong_state',
      details: { approvedRentals: 1 },
    });
    await ok(archive({ cancelApproved: true }));
    expect([(await read(approved)).state, (await read(request)).state]).toEqual([
      'cancelled',
      'declined',
    ]);
    await ok(owner.post(`/machines/${machine.id}/restore`));
    expect(await booked()).toEqual([]);
  });

  it("deletes a machine with no booking, and keeps the renter's record", async () => {
    const [approved, request] = [
      await rental('approved'),
      await rental('requested', march(25, 26)),
    ];
    const order = await addWorkOrder(owner, machine);
    expect(await refusal(owner.delete(`/machines/${machine.id}`))).toEqual([409, 'in_use']);
    await ok(act(approved, 'cancel'));
    await ok(owner.delete(`/machines/${machine.id}`));
    expect(await read(request, renter)).toMatchObject({
      state: 'declined',
      machineId: null,
      machineName: machine.name,
    });
    expect(await refusal(act(request, 'approve'))).toEqual(WRONG_STATE);
    expect(await refusal(owner.get(`/work-orders/${order.id}`))).toEqual([404, 'not_found']);
  });

  it('keeps an account with a running rental, and cancels the requests of one that goes', async () => {
    const leaver = await signUp(server);
    const leave = () => leaver.post('/me/delete', { password: PASSWORD });
    const approved = await rental('approved', march(10, 12), leaver);
    const request = await requestRental(leaver, machine, march(20, 21));
    expect(await refusal(leave())).toEqual([409, 'in_use']);
    await ok(act(approved, 'cancel'));
    await ok(leave());
    expect((await read(request)).state).toBe('cancelled');
  });
});
