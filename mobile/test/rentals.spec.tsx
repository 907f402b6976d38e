import { shownHeaderOf, type ListingDetail, type Rental, type WorkOrder } from '@rigyard/core';
import {
  BUSINESS,
  cannedApi,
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
  for (const name of ['Request rental', / 19 March/, / 22 March/, 'Send request'])
    await press(name);
  expect(screen.getByText(/^Date conflict/)).toBeTruthy();
  for (const name of [/ 10 March/, / 12 March/, 'Send request']) await press(name);
  expect(sentTo('POST /rentals').map(({ body }) => body)).toEqual([
    { machineId: ID, startDate: '2027-03-10', endDate: '2027-03-12' },
  ]);
  expect(sentTo('POST /rentals')[0].headers['If-Shown']).toBe(
    'dailyRate=15000, deposit=20000, taxRatePct=10, currency=USD',
  );
  expect(screen.getByText('The price has changed.')).toBeTruthy();
});

test.each([
  ['owner', {}, ['Approve', 'Decline']],
  ['owner', { clashing: true }, ['Decline']],
  ['renter', { state: 'declined' }, ['Archive', 'Delete']],
  ['renter', { state: 'returned', invoiceId: ID, invoiceState: 'draft' }, ['Archive']],
  ['owner', { state: 'returned' }, ['Generate invoice', 'Archive']],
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
