import { DIRECTIONS, filterCustomers, filterMachines, fold } from '@rigyard/core';
import { draftInvoice, line, payByCard, payCash, reverse, sentInvoice } from '../billing/fixtures';
import { addMachine, allPages } from '../machines/fixtures';
import { addListing, rentalIn, requestRental } from '../rentals/fixtures';
import { ok, refusal, signUp, signUpOwner, useServer } from '../support';
import { addWorkOrder } from '../work-orders/fixtures';

const server = useServer();
let owner, renter;

const list = (records, query = {}) =>
  allPages(owner, `${owner.yard}/${records}`, { limit: 2, ...query });

beforeAll(async () => {
  [owner, renter] = await Promise.all([signUpOwner(server), signUp(server)]);
  const machine = await addListing(owner, { name: 'Unit 7' });
  await rentalIn('approved', owner, renter, machine);
  for (const name of ['Unit 70', 'Unit 17', 'unit-7', 'Unit 77', "O'Dell’s Œuvre", 'Кран']) {
    await addMachine(owner, { name });
  }
  await addMachine(owner, { name: 'Roller', serial: '4471 9920 55' });
  await addMachine(owner, { name: 'Dumper', unitNumber: '7' });
  const spare = await addListing(owner, { name: 'Unit 71' });
  for (const [start, end] of [
    [12, 20],
    [14, 15],
    [12, 13],
  ]) {
    await requestRental(renter, spare, {
      startDate: `2027-04-${start}`,
      endDate: `2027-04-${end}`,
    });
  }

  const names = ['François', "O'Dell Paving", 'acme', 'Zed', 'Émile', 'A1 Acme', 'No. #1'];
  for (let n = 0; n < 12; n++) {
    const invoice = await sentInvoice(owner, {
      ...(names[n]
        ? { customerName: names[n] }
        : { customerName: 'Rita', customerUserId: renter.id }),
      lines: [line(1, 10000 * (1 + (n % 4)))],
      dueDate: `2099-0${1 + (n % 5)}-01`,
    });
    if (n % 2) continue;
    const method = n % 4 ? 'cash' : 'bank_transfer';
    const payment = await ok(payCash(owner, invoice, 1000 * (1 + (n % 3)), { method }));
    if (n === 2) await ok(reverse(owner, payment));
    if (n === 8) await payByCard(renter, invoice, 1500, 'test_declined');
  }
  await draftInvoice(owner, { customerName: 'Undated' });

  for (const [title, dueDate] of [
    ['brakes'],
    ['Étrier', '2099-02-01'],
    ['Axle'],
    ['Fan', '2099-01-01'],
    ['Axle'],
  ]) {
    const { id } = await addWorkOrder(owner, machine, { title, dueDate });
    if (title === 'Fan') await ok(owner.post(`/work-orders/${id}/cancel`));
  }
});

describe('sorting', () => {
  const due = ({ dueDate }) => dueDate ?? 'never';

  it.each([
    ['invoices', 'newest', ({ number }) => number],
    ['invoices', 'name', ({ customerName }) => fold(customerName)],
    ['invoices', 'due', due],
    ['invoices', 'total', ({ total }) => total],
    ['invoices', 'state', ({ state }) => state],
    ['ledger', 'newest', ({ date }) => date],
    ['ledger', 'amount', ({ amount }) => amount],
    ['ledger', 'method', ({ method }) => method],
    ['rentals', 'start', ({ startDate }) => startDate],
    ['rentals', 'end', ({ endDate }) => endDate],
    ['rentals', 'state', ({ state }) => state],
    ['customers', 'name', ({ name }) => fold(name)],
    ['work-orders', 'newest', ({ number }) => number],
    ['work-orders', 'title', ({ title }) => fold(title)],
    ['work-orders', 'due', due],
    ['work-orders', 'state', ({ state }) => state],
  ])('gives all %s by %s, either way and across pages', async (records, sort, valueOf) => {
    const filter = records === 'ledger' ? { attempts: true } : {};
    const all = await list(records, { ...filter, limit: 100 });
    const [rising, falling] = await Promise.all(
      DIRECTIONS.map((direction) => list(records, { ...filter, sort, direction })),
    );
    expect(all.length).toBeGreaterThan(2);
    expect(new Set(rising)).toEqual(new Set(all));
    expect(rising.map(valueOf)).toEqual(all.map(valueOf).sort((a, b) => +(a > b) - +(a < b)));
    expect(falling).toEqual(rising.reverse());
  });

  it("refuses an unknown sort or direction, and another sort's cursor", async () => {
    const get = (query) => owner.get(`${owner.yard}/invoices`).query(query);
    const { nextCursor: cursor } = await ok(get({ sort: 'name', limit: 1 }));
    for (const query of [{ sort: 'paid' }, { direction: 'up' }, { sort: 'due', cursor }]) {
      expect((await refusal(get(query)))[0]).toBe(400);
    }
  });
});

describe('searching', () => {
  it.each([
    ['unit 7', ['Dumper', 'unit-7', 'Unit 7', 'Unit 71', 'Unit 77', 'Unit 17', 'Unit 70']],
    ['4471-9920', ['Roller']],
    ["O’Dell's oeuvre", ["O'Dell’s Œuvre"]],
    ['КРАН', ['Кран']],
    ['%', []],
  ])('finds machines by "%s", and so does the offline copy', async (q, names) => {
    const found = await list('machines', { q });
    expect(found.map(({ name }) => name)).toEqual(names);
    expect(filterMachines(await list('machines'), { q }, '2027-01-01')).toEqual(found);
  });

  it('keeps to an order that is asked for', async () => {
    const found = await list('machines', { q: 'unit 7', sort: 'name', direction: 'desc' });
    expect(found.map(({ name }) => name).slice(0, 3)).toEqual(['unit-7', 'Unit 77', 'Unit 71']);
  });

  it.each([
    ['francois', [1]],
    ['O’Dell', [2]],
    ['odell paving', [2]],
    ['INV-1', [1, 13, 12, 11, 10]],
    ['inv 00012', [12]],
    ['INV-000', [13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]],
    ['INV-14', []],
    ['ACME', [3, 6]],
    ['#', [7]],
    ['_', []],
  ])('finds and totals invoices by "%s"', async (q, numbers) => {
    const found = await list('invoices', { q });
    expect(found.map(({ number }) => Number(number.slice(4)))).toEqual(numbers);
    const { byCurrency } = await ok(owner.get(`${owner.yard}/invoice-totals`).query({ q }));
    expect(byCurrency[0]?.count ?? 0).toBe(numbers.length);
  });

  it.each([
    [98, 'INV-9', [99, 98]],
    [98, 'INV-10', [101, 100]],
    [150, 'INV-1', [153, 152, 151, 150]],
    [99_998, 'INV-1', [100_001, 100_000]],
  ])('finds numbers that began at %i by "%s", either way', async (first, q, numbers) => {
    const yard = await signUpOwner(server);
    await ok(yard.patch(yard.yard, { nextInvoiceNumber: first }));
    for (let n = 0; n < 4; n++) await draftInvoice(yard, { customerName: 'Kelvin V9' });
    const found = async (query) =>
      (await allPages(yard, `${yard.yard}/invoices`, { q, limit: 1, ...query })).map(({ number }) =>
        Number(number.slice(4)),
      );
    expect(await found({})).toEqual(numbers);
    expect(await found({ direction: 'asc' })).toEqual([...numbers].reverse());
    const { byCurrency } = await ok(yard.get(`${yard.yard}/invoice-totals`).query({ q }));
    expect(byCurrency[0].count).toBe(numbers.length);
  });

  it("finds a customer's own bills by number or seller", async () => {
    const bills = (q) => allPages(renter, '/invoices', { q, limit: 2 });
    const [bill, ...others] = await bills('inv-9');
    expect([bill.number, others]).toEqual(['INV-00009', []]);
    expect(await bills(bill.businessName.toUpperCase())).toHaveLength(5);
  });

  it.each([
    ['francois', ['François']],
    ['O’Dell', ["O'Dell Paving"]],
    ['Acme', ['acme', 'A1 Acme']],
  ])('finds customers by "%s", and so does the offline copy', async (q, names) => {
    const found = await list('customers', { q });
    expect(found.map(({ name }) => name)).toEqual(names);
    expect(filterCustomers(await list('customers'), { q })).toEqual(found);
  });

  it('puts the hires of the machine that was named first, for both sides', async () => {
    const query = { q: 'unit 7', limit: 1 };
    const [own, hired] = [await list('rentals', query), await allPages(renter, '/rentals', query)];
    for (const found of [own, hired]) {
      expect(found.map(({ machineName }) => machineName)).toEqual([
        'Unit 7',
        'Unit 71',
        'Unit 71',
        'Unit 71',
      ]);
    }
    const contracts = await list('contracts', query);
    expect(contracts.map(({ id }) => id)).toEqual(own.map(({ contractId }) => contractId));
  });
});
