import { shownHeaderOf, type ListingDetail, type Rental, type WorkOrder } from '@rigyard/core';
import {
  BUSINESS,
  cannedApi,
  fireEvent,
  NOW,
  openApp,
  pageOf,
  press,
  refuse,
  screen,
  sentTo,
  type,
  USER,
} from './support';

const ID = '00000000-0000-4000-8000-000000000010';
const TERMS = {
  dailyRate: 15000,
  weeklyRate: null,
  monthlyRate: null,
  deposit: 20000,
  taxRatePct: 10,
  currency: 'USD',
};

const listing: ListingDetail = {
  ...TERMS,
  id: ID,
  businessId: BUSINESS.id,
  businessName: BUSINESS.name,
  name: 'Mini digger',
  category: 'excavator',
  make: '',
  model: '',
  year: null,
  photos: [],
  thumbnail: null,
  locationText: '',
  pin: null,
  ratingAvg: 0,
  ratingCount: 0,
  business: BUSINESS,
  bookedDates: [{ startDate: '2027-03-20', endDate: '2027-03-21' }],
  today: '2027-03-10',
  isOwn: false,
  inWorkshop: false,
  workshopUntil: null,
};

const rental: Rental = {
  ...TERMS,
  id: ID,
  machineId: ID,
  machineName: 'Mini digger',
  machineCategory: 'excavator',
  machineListed: true,
  thumbnail: null,
  ownerBusinessId: BUSINESS.id,
  businessName: BUSINESS.name,
  timeZone: 'UTC',
  renterUserId: USER.id,
  renterName: 'Test Renter',
  startDate: '2027-03-10',
  endDate: '2027-03-12',
  days: 3,
  subtotal: 65000,
  tax: 6500,
  total: 71500,
  note: '',
  state: 'requested',
  sides: ['renter'],
  archived: false,
  clashing: false,
  lapsed: false,
  overdue: false,
  checkedOutOn: null,
  returnedOn: null,
  extraDays: 0,
  extraDaysCharged: false,
  timeline: [],
  invoiceId: null,
  invoiceState: null,
  ratingId: null,
  ratingWithdrawn: false,
  origin: 'marketplace',
  contractId: ID,
  contractNumber: 'RC-00001',
  customerId: ID,
  reference: '',
  site: '',
  unitNumber: '',
  atRisk: false,
  workshopUntil: null,
  billThrough: null,
  pricedWithId: null,
  swappedForId: null,
  hireInvoiced: 0,
  invoiced: 0,
  owed: 0,
  toBill: 0,
  overBilled: 0,
  creditOffer: 0,
  toInvoice: false,
  dueToBillOn: null,
  createdAt: NOW,
};

const order: WorkOrder = {
  id: ID,
  businessId: BUSINESS.id,
  machineId: ID,
  machine: { name: 'Mini digger', serial: '', hourMeter: 0, meterReadOn: null },
  number: 'WO-00001',
  title: 'Leaking hose',
  description: '',
  assigneeUserId: USER.id,
  assigneeName: USER.displayName,
  dueDate: null,
  overdue: false,
  state: 'open',
  lines: [{ kind: 'labour', description: 'Fit new hose', qty: 2, unitPrice: 4000 }],
  subtotal: 8000,
  currency: 'USD',
  archived: false,
  createdAt: NOW,
};

const offered = (names: string[]) => names.filter((name) => screen.queryByRole('button', { name }));

test('a request cannot cross booked days, and names the price that was shown', async () => {
  await openApp('/marketplace', {
    as: 'renter',
    api: {
      'GET /listings': pageOf(listing),
      [`GET /listings/${ID}`]: listing,
      'POST /rentals': refuse('edit_conflict', 'The price has changed.'),
    },
  });
  await press(/Mini digger/);
  for (const name of ['Request rental', / 19 March/, / 22 March/]) await press(name);
  expect(screen.getByText(/^Date conflict/)).toBeTruthy();
  for (const name of [/ 10 March/, / 12 March/, 'Send request']) await press(name);
  expect(sentTo('POST /rentals').map(({ body }) => body)).toEqual([
    { machineId: ID, startDate: '2027-03-10', endDate: '2027-03-12' },
  ]);
  expect(sentTo('POST /rentals')[0].headers['If-Shown']).toBe(
    shownHeaderOf({ dailyRate: 15000, weeklyRate: null, monthlyRate: null, ...TERMS }),
  );
  expect(screen.getByText('The price has changed.')).toBeTruthy();
});

test.each([
  ['owner', {}, ['Approve', 'Decline']],
  ['owner', { clashing: true }, ['Decline']],
  ['renter', { state: 'declined' }, ['Archive', 'Delete']],
  ['renter', { state: 'returned', invoiceId: ID, invoiceState: 'draft' }, ['Archive']],
  ['owner', { state: 'returned', toInvoice: true }, ['Generate invoice', 'Archive']],
] as const)('the %s of a rental with %j is offered %j', async (as, fields, buttons) => {
  await openApp(`/rentals/${ID}`, {
    as,
    api: { [`GET /rentals/${ID}`]: { ...rental, ...fields, sides: [as] } },
  });
  expect(
    offered([
      'Approve',
      'Decline',
      'Cancel request',
      'Check out',
      'Open invoice',
      'Generate invoice',
      'Archive',
      'Delete',
    ]),
  ).toEqual(buttons);
});

test.each([
  ['mechanic', ['Start', 'Edit lines']],
  ['operator', []],
] as const)('a work order offers the %s %j', async (as, buttons) => {
  await openApp(`/work-orders/${ID}`, { as, api: { [`GET /work-orders/${ID}`]: order } });
  expect(screen.getByText('Fit new hose')).toBeTruthy();
  expect(offered(['Start', 'Edit', 'Edit lines', 'Delete'])).toEqual(buttons);
});

test("renaming a work order does not send its lines back over a mechanic's", async () => {
  const route = `/work-orders/${ID}`;
  await openApp(`${route}/edit`, { api: { [`GET ${route}`]: order, [`PATCH ${route}`]: order } });
  await type('Title', 'Split hose');
  await press('Save');
  expect(sentTo(`PATCH ${route}`).map(({ body }) => body)).toEqual([{ title: 'Split hose' }]);
});

test("lines that someone else changed are shown, and replaced only on one's word", async () => {
  const route = `/work-orders/${ID}`;
  const theirs = [{ ...order.lines[0], description: 'Fit two hoses' }];
  await openApp(`${route}/edit`, { api: { [`GET ${route}`]: order } });
  await type('Qty', '3');
  cannedApi.answers[`GET ${route}`] = { ...order, lines: theirs };
  cannedApi.answers[`PATCH ${route}`] = refuse('edit_conflict', 'The lines have changed.');
  await press('Save');
  expect(screen.getByText('Fit two hoses')).toBeTruthy();
  cannedApi.answers[`PATCH ${route}`] = order;
  await press('Replace with mine');
  const lines = [{ ...order.lines[0], qty: 3 }];
  expect(sentTo(`PATCH ${route}`).map(({ body, headers }) => [body, headers['If-Shown']])).toEqual([
    [{ lines }, shownHeaderOf({ lines: order.lines })],
    [{ lines }, shownHeaderOf({ lines: theirs })],
  ]);
  expect(screen).toHavePathname(route);
});

test('a rental that was never collected says so, and an unlisted machine has no link', async () => {
  const dates = { startDate: '2027-03-01', endDate: '2027-03-03' };
  const missed = { ...rental, ...dates, state: 'approved', machineListed: false };
  await openApp(`/rentals/${ID}`, { as: 'renter', api: { [`GET /rentals/${ID}`]: missed } });
  expect(screen.getByText(/^These dates have passed with no check-out/)).toBeTruthy();
  expect(screen.getByText('1 Mar – 3 Mar 2027')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /1 Mar – 3 Mar/ })).toBeNull();
});

const REQUEST = `/listings/${ID}/request`;

test('a request shows the cheapest mix', async () => {
  await openApp(REQUEST, {
    as: 'renter',
    api: { [`GET /listings/${ID}`]: { ...listing, weeklyRate: 45000 } },
  });
  for (const day of [/ 10 March/, / 17 March/]) await press(day);
  for (const words of ['1 week × $450.00', '1 day × $150.00'])
    expect(screen.getByText(words)).toBeTruthy();
  expect(screen.getAllByText('$880.00')).toHaveLength(2);
});

test('an open request form takes days that have since been freed', async () => {
  await openApp(REQUEST, {
    as: 'renter',
    api: { [`GET /listings/${ID}`]: listing, 'POST /rentals': rental },
  });
  cannedApi.answers[`GET /listings/${ID}`] = { ...listing, bookedDates: [] };
  for (const day of [/ 20 March/, / 21 March/]) await press(day);
  expect(screen.getByText('20 Mar – 21 Mar 2027 · 2 days')).toBeTruthy();
  await press('Send request');
  expect(screen).toHavePathname(`/rentals/${ID}`);
});

test('asking for the same days twice is questioned', async () => {
  await openApp(REQUEST, {
    as: 'renter',
    api: { [`GET /listings/${ID}`]: listing, 'GET /rentals': pageOf(rental) },
  });
  const ways = ['Send request', 'Send a second request', 'Open that request'];
  await press(/ 13 March/);
  expect(offered(ways)).toEqual(['Send request']);
  await press(/ 11 March/);
  expect(offered(ways)).toEqual(ways.slice(1));
});

test('on a one-day request for the 21st, tapping 25 and then 27 gives those three days', async () => {
  const oneDay = { ...rental, startDate: '2027-03-21', endDate: '2027-03-21' };
  await openApp(`/rentals/${ID}/edit`, { as: 'renter', api: { [`GET /rentals/${ID}`]: oneDay } });
  for (const day of [/ 25 March/, / 27 March/]) await press(day);
  expect(screen.getByText('25 Mar – 27 Mar 2027 · 3 days')).toBeTruthy();
});

const oncePaid = { state: 'completed', timeline: [{ state: 'completed', at: NOW, by: null }] };

test.each([
  [
    'renter',
    'a reversed payment',
    { ...oncePaid, invoiced: 71500, owed: 71500 },
    ['Unpaid', '$715.00 is still owed.'],
  ],
  [
    'owner',
    'a void invoice',
    { ...oncePaid, toBill: 45000, toInvoice: true },
    ['To invoice', 'Left to bill, before tax', 'Generate invoice'],
  ],
  [
    'owner',
    'a machine in the workshop',
    { workshopUntil: '2027-03-11' },
    [/workshop, at least through 11 Mar/, 'Approve'],
  ],
  [
    'renter',
    'a late machine before it',
    { state: 'approved', atRisk: true },
    ['At risk', /overdue on another rental/],
  ],
  [
    'renter',
    'its days used up',
    { state: 'active', overdue: true },
    ['Overdue', /^It was due back/],
  ],
  [
    'renter',
    'too much billed',
    { state: 'returned', overBilled: 15000, creditOffer: 15000 },
    [/billed \$150.00 beyond its price/],
  ],
] as const)('the %s of a rental with %s is told so', async (as, _, fields, shown) => {
  await openApp(`/rentals/${ID}`, {
    as,
    api: { [`GET /rentals/${ID}`]: { ...rental, ...fields, sides: [as] } },
  });
  for (const words of shown) expect(screen.getByText(words)).toBeTruthy();
  expect(screen.queryByText(/Invoice paid|Give credit/)).toBeNull();
});

test('a check-out after the agreed dates is questioned, and can be entered for the day it happened', async () => {
  const dates = { startDate: '2027-03-01', endDate: '2027-03-03' };
  const missed = { ...rental, ...dates, contractId: ID, state: 'approved', sides: ['owner'] };
  const contract = { ...missed, today: '2027-03-10', rentals: [missed] };
  const route = `POST /contracts/${ID}/check-out`;
  await openApp(`/rentals/${ID}`, {
    api: { [`GET /rentals/${ID}`]: missed, [`GET /contracts/${ID}`]: contract, [route]: contract },
  });
  await press('Check out');
  expect(screen.getByText(/^The agreed dates ended on 3 Mar/)).toBeTruthy();
  for (const name of ['Went out: Today', / 2 March/]) await press(name);
  expect(screen.queryByText(/^The agreed dates ended/)).toBeNull();
  await press('Confirm check-out');
  expect(sentTo(route)[0].body).toEqual({ on: '2027-03-02', rentals: [{ rentalId: ID }] });
});

test('a contract warns of a draft that bills days after an early return', async () => {
  const days = { checkedOutOn: '2027-03-10', returnedOn: '2027-03-10' };
  const back = {
    ...rental,
    ...days,
    origin: 'counter',
    state: 'returned',
    sides: ['owner'],
    overBilled: 30000,
  };
  const bill = {
    state: 'draft',
    through: '2027-03-12',
    hire: [{ rentalId: ID, days: 3, amount: 45000 }],
    chargeIds: [],
  };
  const contract = {
    ...back,
    businessId: BUSINESS.id,
    customerName: 'Acme',
    today: '2027-03-10',
    rentals: [back],
    bills: [bill],
    charges: [],
    invoices: [],
  };
  await openApp(`/contracts/${ID}`, { api: { [`GET /contracts/${ID}`]: contract } });
  expect(screen.getByText(/^A draft bills Mini digger beyond its price/)).toBeTruthy();
});

test('a check-out takes the fuel level and a signature drawn with a finger', async () => {
  const approved = { ...rental, state: 'approved', sides: ['owner'] };
  const contract = {
    ...approved,
    today: '2027-03-10',
    rentals: [approved],
    charges: [],
    bills: [],
    invoices: [],
  };
  await openApp(`/rentals/${ID}`, {
    api: { [`GET /rentals/${ID}`]: approved, [`GET /contracts/${ID}`]: contract },
  });
  for (const name of ['Check out', 'Fuel, photos and signature', 'Empty', 'Take a signature'])
    await press(name);
  const pad = screen.getByLabelText('Signature').parent;
  await fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await fireEvent(pad, 'responderGrant', { nativeEvent: { locationX: 10, locationY: 20 } });
  await fireEvent(pad, 'responderMove', { nativeEvent: { locationX: 400, locationY: -5 } });
  for (const name of ['Use signature', 'Confirm check-out']) await press(name);
  expect(sentTo(`POST /contracts/${ID}/check-out`)[0].body.rentals).toMatchObject([
    { fuelPct: 0, signature: 'M20 40L20 40L600 0' },
  ]);
});

test("a listed machine's label takes a renter to its listing", async () => {
  await openApp(`/machines/${ID}`, {
    as: 'renter',
    api: { [`GET /machines/${ID}`]: refuse('not_permitted'), [`GET /listings/${ID}`]: listing },
  });
  await press('Request rental');
  expect(screen).toHavePathname(`/listings/${ID}/request`);
});
