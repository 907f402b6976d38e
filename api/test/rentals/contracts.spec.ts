import { problemsFound } from '../billing/books';
import { allPages, sendDocument } from '../machines/fixtures';
import { ok, PASSWORD, refusal, signUp, signUpMember, signUpOwner, useServer } from '../support';
import { addWorkOrder } from '../work-orders/fixtures';
import { addListing, CARD, counterOf, day, rentalIn } from './fixtures';

const server = useServer();
const CONFLICT = [409, 'date_conflict'];
const WRONG_STATE = [409, 'wrong_state'];
const INVALID = [400, 'invalid'];
const DELIVERY = { description: 'Delivery', qty: 1, unitPrice: 10000 };

let owner, at;
beforeEach(async () => {
  owner = await signUpOwner(server);
  at = await counterOf(server, owner);
});

const days = (first, last) => ({ startDate: day(first), endDate: day(last) });
const ids = async (list, query = {}, who = owner) =>
  (await allPages(who, `${who.yard ?? ''}/${list}`, { limit: 2, ...query })).map(({ id }) => id);
const today = () => ok(owner.get(`${owner.yard}/today`));
const edit = ({ id }, changes) => owner.patch(`/contracts/${id}`, changes);

describe('booking at the counter', () => {
  it('approves each machine, in the order given, at its own rates or those typed', async () => {
    const [digger, roller] = [await at.machine({ deposit: 50000 }), await at.machine()];
    const machines = [
      { machineId: roller.id, weeklyRate: null, deposit: 100 },
      { machineId: digger.id },
    ];
    const contract = await ok(at.ask([], 4, { machines, charges: [DELIVERY] }));
    await ok(owner.patch(`/machines/${digger.id}`, { weeklyRate: 1 }));
    expect(await at.contract(contract)).toMatchObject({
      number: 'RC-00001',
      customerId: at.customer.id,
      total: 88000,
      deposit: 50100,
      held: 0,
      invoices: [],
      rentals: [
        {
          machineId: roller.id,
          state: 'approved',
          subtotal: 40000,
          contractId: contract.id,
          renterName: 'Acme Paving',
        },
        { machineId: digger.id, state: 'approved', subtotal: 30000, renterUserId: null },
      ],
    });
  });

  it('books all or none, and names the machine that is taken', async () => {
    const machines = [await at.machine(), await at.machine({ name: 'Roller' }), await at.machine()];
    const taken = await ok(at.ask([machines[1]], 3));
    const { status, body } = await at.ask(machines, 9);
    expect([status, body.code, Object.keys(body.fields)]).toEqual([
      ...CONFLICT,
      ['machines.1.machineId'],
    ]);
    expect(body.message).toContain('Roller');
    expect(await ids('contracts')).toEqual([taken.id]);
    expect((await ok(at.ask([machines[0], machines[2]], 9))).number).toBe('RC-00002');
  });

  it("refuses what is not the yard's to book", async () => {
    const rival = await counterOf(server, await signUpOwner(server));
    const own = await at.machine();
    for (const asked of [
      at.ask([await rival.machine()], 3),
      at.ask([own], 3, { customerId: rival.customer.id }),
      at.ask([own, own], 3),
      at.ask([], 3),
      at.ask([own], 366),
    ]) {
      expect(await refusal(asked)).toEqual(INVALID);
    }
    await ok(owner.post(`/machines/${own.id}/archive`));
    expect(await refusal(at.ask([own], 3))).toEqual(WRONG_STATE);
  });

  it('moves its dates and changes its customer until it has gone out or been billed', async () => {
    const machine = await at.machine();
    const contract = await ok(at.ask([machine], 3));
    await ok(at.ask([machine], 9, days(8, 9)));
    const exempt = await ok(
      owner.post(`${owner.yard}/customers`, { name: 'Parish', taxRatePct: 0 }),
    );
    expect(await refusal(edit(contract, days(2, 8)))).toEqual(CONFLICT);
    expect(await ok(edit(contract, { ...days(2, 3), customerId: exempt.id }))).toMatchObject({
      total: 20000,
      rentals: [{ ...days(2, 3), renterName: 'Parish', tax: 0 }],
    });
    await ok(at.bill(contract, 3));
    await ok(at.act(contract.rentals[0], 'check-out'));
    expect(await refusal(edit(contract, { customerId: at.customer.id }))).toEqual(WRONG_STATE);
    expect(await refusal(edit(contract, days(2, 4)))).toEqual(WRONG_STATE);
  });

  it('takes more machines for the rest of the hire, all or none, until it is finished', async () => {
    const contract = await at.out(9);
    const own = { machineId: contract.rentals[0].machineId };
    const extra = { machineId: (await at.machine({ deposit: 500 })).id, dailyRate: 7000 };
    const taken = { machineId: (await at.out(9)).rentals[0].machineId };
    const foreign = await (await counterOf(server, await signUpOwner(server))).machine();
    const add = (...machines) => edit(contract, { machines });
    at.onDay(8);
    expect(await refusal(add(extra, taken))).toEqual(CONFLICT);
    expect(await refusal(add(extra, { ...own, dailyRate: 1 }))).toEqual(WRONG_STATE);
    for (const machines of [[], [extra, extra], [{ machineId: foreign.id }]])
      expect(await refusal(add(...machines))).toEqual(INVALID);

    await ok(add(extra));
    const { rentals } = await ok(add(own, extra));
    expect(rentals).toMatchObject([
      { ...own, ...days(1, 9), state: 'active' },
      { ...extra, ...days(8, 9), state: 'approved', deposit: 500, subtotal: 14000 },
    ]);
    await ok(at.act(rentals[1], 'check-out'));
    for (const rental of rentals) await at.back(rental, 9);
    expect((await at.contract(contract)).invoices).toMatchObject([{ subtotal: 64000 }]);
    expect(await refusal(add(extra))).toEqual(WRONG_STATE);
  });

  it("names its customer among the machine's bookings", async () => {
    const [{ machineId }] = (await at.out(9)).rentals;
    expect((await ok(owner.get(`/machines/${machineId}/bookings`))).bookings).toMatchObject([
      { renterName: 'Acme Paving' },
    ]);
  });

  it('shows in the account that its customer is merged with, without drafts', async () => {
    const renter = await signUp(server);
    const { customerId } = await rentalIn('approved', owner, renter, await addListing(owner));
    const contract = await at.out(9);
    await ok(at.bill(contract, 9));
    expect(await refusal(renter.get(`/contracts/${contract.id}`))).toEqual([403, 'not_permitted']);
    await ok(owner.post(`/customers/${customerId}/merge`, { intoId: at.customer.id }));
    expect(await ok(renter.get(`/contracts/${contract.id}`))).toMatchObject({
      invoices: [],
      bills: [],
    });
    expect(await ids('rentals', { q: 'RC-2' }, renter)).toEqual([contract.rentals[0].id]);
    expect(await ids('contracts', { customerId })).toHaveLength(2);
  });
});

it('takes a step for several rentals, all or none, at the figure that was shown', async () => {
  const machines = [await at.machine(), await at.machine({ name: 'Roller', hourMeter: 1200 })];
  const contract = await ok(at.ask(machines, 3));
  await ok(at.ask([machines[1]], 9, days(8, 9)));
  const rentals = contract.rentals.map(({ id }) => ({ rentalId: id }));
  const step = (name, fields = {}) =>
    owner.post(`/contracts/${contract.id}/${name}`, { rentals, ...fields });

  const doubted = await step('check-out', {
    rentals: [rentals[0], { ...rentals[1], hourMeter: 12100 }],
  });
  expect(doubted.body.fields).toEqual({ 'rentals.1.hourMeter': expect.stringContaining('Roller') });
  await ok(step('check-out'));
  expect(await refusal(step('extend', { endDate: day(8) }))).toEqual(CONFLICT);
  expect((await ok(step('extend', { endDate: day(7) }))).rentals).toMatchObject([
    { days: 7 },
    { days: 7 },
  ]);
  at.onDay(2);
  expect(await refusal(step('return').set('If-Shown', 'billTotal=22000'))).toEqual([
    409,
    'edit_conflict',
  ]);
  expect((await ok(step('return').set('If-Shown', 'billTotal=44000'))).invoices).toMatchObject([
    { total: 44000 },
  ]);
});

it('gives each rental of one check-out its own day, reading and record, and none twice', async () => {
  const machines = [await at.machine(), await at.machine(), await at.machine()];
  const contract = await ok(at.ask(machines, 3, { startDate: day(2) }));
  const rentals = [{ on: day(1), hourMeter: 1 }, { on: day(2) }, { on: day(4), hourMeter: 3 }].map(
    (handover, index) => ({ ...handover, rentalId: contract.rentals[index].id }),
  );
  const checkOut = (rentals) => owner.post(`/contracts/${contract.id}/check-out`, { rentals });
  at.onDay(4);
  expect(await refusal(checkOut([...rentals, rentals[1]]))).toEqual(INVALID);
  await ok(checkOut(rentals));
  for (const [index, { rentalId, on, hourMeter = null }] of rentals.entries()) {
    const path = `/machines/${machines[index].id}`;
    expect(await ok(owner.get(path))).toMatchObject({
      status: 'rented',
      hourMeter: hourMeter ?? 0,
    });
    const { out } = await ok(owner.get(`/rentals/${rentalId}/handovers`));
    expect(out.entries).toMatchObject([{ facts: { on, hourMeter } }]);
    const { bookings } = await ok(owner.get(`${path}/bookings`));
    expect(bookings).toMatchObject([{ startDate: day(index === 0 ? 1 : 2) }]);
  }
});

it('cancels several rentals, all or none, and drafts the charges once', async () => {
  const machines = [await at.machine(), await at.machine({ name: 'Lift', unitNumber: 'SL-2' })];
  const cancel = ({ id, rentals }) =>
    owner.post(`/contracts/${id}/cancel`, {
      rentals: rentals.map((rental) => ({ rentalId: rental.id })),
      reason: 'Rained off',
    });
  const contract = await ok(at.ask(machines, 3, { charges: [DELIVERY] }));
  expect(await refusal(cancel(contract).set('If-Shown', 'billTotal=0'))).toEqual([
    409,
    'edit_conflict',
  ]);
  const cancelled = { state: 'cancelled', timeline: [{}, { reason: 'Rained off' }] };
  expect(await ok(cancel(contract).set('If-Shown', 'billTotal=11000'))).toMatchObject({
    rentals: [cancelled, cancelled],
    invoices: [{ total: 11000 }],
  });

  const again = await ok(at.ask(machines, 3));
  await ok(at.act(again.rentals[1], 'check-out'));
  expect((await cancel(again)).body.message).toBe(
    'SL-2 · Lift: This rental is active, so it cannot be cancelled.',
  );
  expect((await at.rental(again.rentals[0])).state).toBe('approved');
});

it('names a machine that needs attention once, with its unit number', async () => {
  const lift = await at.machine({ name: 'Lift', unitNumber: 'SL-2' });
  await ok(sendDocument(owner, lift, { expiresOn: '2026-01-01', required: true }));
  const { body } = await at.ask([lift], 3, { checkOut: true });
  expect(body.message).toMatch(/^SL-2 · Lift: Lifting certificate expired/);
});

describe('the day of a handover', () => {
  it('may be past, but not future, nor a day on which the machine was out', async () => {
    const machine = await at.machine();
    const [first] = (await ok(at.ask([machine], 5, { ...days(-9, 5), checkOut: true }))).rentals;
    expect(first.checkedOutOn).toBe(day(-9));
    for (const on of [2, -10])
      expect(await refusal(at.act(first, 'return', { on: day(on) }))).toEqual(INVALID);
    await ok(at.act(first, 'return', { on: day(-3) }));

    const [earlier] = (await ok(at.ask([machine], 0, { ...days(-20, -15), checkOut: true })))
      .rentals;
    expect(await refusal(at.act(earlier, 'return', { on: day(-8) }))).toEqual(CONFLICT);
    await ok(at.act(earlier, 'return', { on: day(-9) }));

    const [next] = (await ok(at.ask([machine], 5))).rentals;
    expect(await refusal(at.act(next, 'check-out', { on: day(2) }))).toEqual(INVALID);
    for (const on of [-4, -30])
      expect(await refusal(at.act(next, 'check-out', { on: day(on) }))).toEqual(CONFLICT);
    expect((await ok(at.act(next, 'check-out', { on: day(-3) }))).checkedOutOn).toBe(day(-3));
  });
});

describe('an overdue rental', () => {
  it('is told to both sides once, puts the next at risk, and clears when extended', async () => {
    const [late, waiting, machine] = [
      await signUp(server),
      await signUp(server),
      await addListing(owner, CARD),
    ];
    const overdue = await rentalIn('active', owner, late, machine, days(1, 2));
    const next = await rentalIn('approved', owner, waiting, machine, days(8, 9));
    const later = await rentalIn('approved', owner, waiting, machine, days(20, 21));
    at.onDay(4);
    await server.runJobs();
    await server.runJobs();
    const warnings = async (who) =>
      (await ok(who.get('/notifications'))).items
        .map(({ title }) => title)
        .filter((title) => /overdue|risk/.test(title));
    expect([await warnings(owner), await warnings(late), await warnings(waiting)]).toEqual([
      ['Rental at risk', 'Rental overdue'],
      ['Rental overdue'],
      ['Rental at risk'],
    ]);
    expect([(await at.rental(next)).atRisk, (await at.rental(later)).atRisk]).toEqual([
      true,
      false,
    ]);

    expect(await ok(at.act(overdue, 'extend', { endDate: day(7) }))).toMatchObject({
      overdue: false,
      days: 7,
      subtotal: 50000,
    });
    expect((await at.rental(next)).atRisk).toBe(false);
    expect(await refusal(at.act(overdue, 'extend', { endDate: day(8) }))).toEqual(CONFLICT);
    for (const last of [6, 366])
      expect(await refusal(at.act(overdue, 'extend', { endDate: day(last) }))).toEqual(INVALID);
  });
});

describe('what is free', () => {
  it('leaves out bookings, blocks, late machines and the workshop, which the chart shows', async () => {
    const names = ['Blocked', 'Booked', 'Free', 'Late', 'Mended'];
    const [blocked, booked, free, late, mended] = await Promise.all(
      names.map((name) => at.machine({ name, listed: true })),
    );
    await ok(owner.post(`/machines/${blocked.id}/blocks`, { ...days(1, 2), reason: 'Paint' }));
    await ok(at.ask([booked], 4, days(3, 4)));
    await ok(at.ask([late], 0, { ...days(-2, -1), checkOut: true }));
    await ok(
      owner.post(
        `/work-orders/${(await addWorkOrder(owner, mended, { dueDate: day(3) })).id}/start`,
      ),
    );
    const freeOn = (first, last) =>
      ids('machines', { freeFrom: day(first), freeTo: day(last), sort: 'name' });
    expect(await freeOn(1, 3)).toEqual([free.id]);
    expect(await freeOn(3, 3)).toEqual([blocked.id, free.id, late.id]);
    expect(await freeOn(5, 9)).toHaveLength(5);

    const chart = async (who) =>
      (await ok(who.get(`${owner.yard}/availability`))).items.map(({ taken }) => taken);
    expect(await chart(owner)).toMatchObject([
      [{ kind: 'block', ...days(1, 2), label: 'Paint' }],
      [{ kind: 'booked', ...days(3, 4), label: 'Acme Paving' }],
      [],
      [{ kind: 'overdue', ...days(-2, 1) }],
      [{ kind: 'workshop', ...days(1, 3) }],
    ]);
    expect((await chart(await signUpMember(server, owner, 'operator')))[1]).toMatchObject([
      { label: '', rentalId: null },
    ]);

    const renter = await signUp(server);
    expect(await ok(renter.get(`/listings/${mended.id}`))).toMatchObject({
      inWorkshop: true,
      workshopUntil: day(3),
    });
    const request = (dates) => rentalIn('requested', owner, renter, mended, dates);
    expect([
      (await request(days(3, 5))).workshopUntil,
      (await request(days(4, 5))).workshopUntil,
    ]).toEqual([day(3), null]);
  });
});

describe('Today', () => {
  it('counts what its lists hold, and drafts those due to bill in one go', async () => {
    const goingOut = await ok(at.ask([await at.machine()], 3));
    const dueBack = await at.out(1, 1, days(-25, 1));
    const overdue = await at.out(0, 1, days(-1, 0));
    const [due, alsoDue] = [await at.out(9, 2, days(-26, 9)), await at.out(9, 1, days(-40, 9))];
    await rentalIn('requested', owner, await signUp(server), await addListing(owner));
    expect(await today()).toEqual({
      today: day(1),
      goingOut: 1,
      dueBack: 1,
      overdue: 1,
      requests: 1,
      dueToBill: 2,
      overBilled: 0,
      depositsHeld: 0,
    });
    for (const [view, { rentals }] of Object.entries({ goingOut, dueBack, overdue }))
      expect(await ids('rentals', { view })).toEqual([rentals[0].id]);
    expect(await ids('contracts', { view: 'dueToBill' })).toEqual([alsoDue.id, due.id]);

    const contracts = [due, alsoDue, due].map(({ id }) => ({ contractId: id }));
    const rival = await signUpOwner(server);
    expect(await refusal(rival.post(`${rival.yard}/contracts/bill`, { contracts }))).toEqual(
      INVALID,
    );
    const { invoices } = await ok(owner.post(`${owner.yard}/contracts/bill`, { contracts }));
    expect(invoices.map(({ total }) => total)).toEqual([176000, 154000]);
    expect((await today()).dueToBill).toBe(0);
  });
});

it('finds contracts and rentals by customer, machine, number, order number and site', async () => {
  await at.out(3);
  const other = await counterOf(server, owner, { name: 'François O’Dell' });
  const words = { reference: 'PO 4471-99', site: 'Mill Lane' };
  const contract = await ok(other.ask([await at.machine({ name: 'Roller' })], 3, words));
  for (const q of ["francois o'dell", 'roller', 'RC-2', 'rc-00002', '447199', 'mill lane']) {
    expect([q, await ids('contracts', { q }), await ids('rentals', { q })]).toEqual([
      q,
      [contract.id],
      [contract.rentals[0].id],
    ]);
  }
  for (const q of ['nothing', '%'])
    expect([await ids('contracts', { q }), await ids('rentals', { q })]).toEqual([[], []]);
});

it('finds each hire once, exact matches first, however many customers match', async () => {
  const hire = async (name, machineName) => {
    const counter = await counterOf(server, owner, { name });
    return ok(counter.ask([await at.machine({ name: machineName })], 3));
  };
  const exact = await hire('Rollers Ltd', 'Roller');
  const byCustomer = await hire('Rollerton', 'Lift');
  await hire('Birch', 'Dumper');
  const byMachine = await hire('Oak', 'Trench roller');
  const expected = [exact, byMachine, byCustomer];
  for (const namesakes of [0, 600]) {
    await server.sql(`INSERT INTO customers (business_id, name, created_at)
      SELECT '${exact.businessId}', 'Roller ' || n, now() FROM generate_series(1, ${namesakes}) n`);
    expect(await ids('contracts', { q: 'roller' })).toEqual(expected.map(({ id }) => id));
    expect(await ids('rentals', { q: 'roller' })).toEqual(
      expected.map(({ rentals }) => rentals[0].id),
    );
  }
});

describe('a renter', () => {
  it('is quoted their own tax rate at that yard', async () => {
    const [renter, machine] = [await signUp(server), await addListing(owner)];
    const { customerId } = await rentalIn('approved', owner, renter, machine);
    await ok(owner.patch(`/customers/${customerId}`, { taxRatePct: 0 }));
    const quoted = async (who) =>
      (await ok(who.get('/listings').query({ businessId: owner.business.id }))).items[0].taxRatePct;
    expect([await quoted(renter), await quoted(owner)]).toEqual([0, 10]);
    expect((await rentalIn('requested', owner, renter, machine, days(5, 7))).total).toBe(65000);
  });

  it('deletes a rental that was approved from their own side alone', async () => {
    const renter = await signUp(server);
    const { id, contractId } = await rentalIn('approved', owner, renter, await addListing(owner));
    await ok(renter.post(`/rentals/${id}/cancel`));
    await ok(renter.delete(`/rentals/${id}`));
    expect([await ids('rentals', {}, renter), await ids('rentals')]).toEqual([[], [id]]);
    for (const path of [`/rentals/${id}`, `/contracts/${contractId}`])
      expect(await refusal(renter.get(path))).toEqual([404, 'not_found']);
  });

  it('cannot delete their account while a rental is unbilled', async () => {
    const renter = await signUp(server);
    const { invoiceId } = await rentalIn('returned', owner, renter, await addListing(owner));
    await ok(owner.post(`/invoices/${invoiceId}/void`));
    expect(await refusal(renter.post('/me/delete', { password: PASSWORD }))).toEqual([
      409,
      'in_use',
    ]);
  });
});

describe('at the same moment', () => {
  const outcomes = async (requests) =>
    (await Promise.all(requests.map(refusal))).map(([status]) => status).sort();

  it('bookings of the same machines, in any order, book them once', async () => {
    const machines = [await at.machine(), await at.machine(), await at.machine()];
    const counters = await Promise.all([1, 2, 3, 4, 5, 6].map(() => counterOf(server, owner)));
    const asked = counters.map((each, index) =>
      each.ask(index % 2 ? machines : [...machines].reverse(), 9),
    );
    expect(await outcomes(asked)).toEqual([201, 409, 409, 409, 409, 409]);
  });

  it('bills, payments, a reissue, returns and an archiving bill each day once', async () => {
    for (let round = 0; round < 5; round++) {
      at.onDay(1);
      const machines = [await at.machine(), await at.machine(), await at.machine()];
      const contract = await ok(at.ask(machines.slice(0, 2), 42, { checkOut: true }));
      const waiting = await ok(at.ask([machines[2]], 42, { charges: [DELIVERY] }));
      const first = await at.send(await ok(at.bill(contract, 2)));
      const second = await ok(at.bill(contract, 9));
      await ok(owner.post(`/invoices/${second.id}/void`));
      at.onDay(42);
      const statuses = await outcomes([
        owner.post(`/invoices/${second.id}/reissue`),
        at.bill(contract, 28),
        owner.post(`/invoices/${first.id}/payments`, { amount: first.total, method: 'cash' }),
        at.bill(contract, 28),
        owner.post(`/machines/${machines[2].id}/archive`, { cancelApproved: true }),
        owner.post(`${owner.yard}/contracts/bill`, { contracts: [{ contractId: contract.id }] }),
        ...contract.rentals.map((rental) => at.act(rental, 'return')),
      ]);
      expect(statuses.filter((status) => status >= 500)).toEqual([]);
      const { invoices } = await at.contract(contract);
      expect(
        invoices.reduce((sum, { state, subtotal }) => sum + (state === 'void' ? 0 : subtotal), 0),
      ).toBe(280000);
      expect((await at.contract(waiting)).invoices).toMatchObject([{ subtotal: 10000 }]);
    }
  });
});

it('leaves records that verify', async () => {
  expect(await problemsFound(server)).toEqual([]);
});
