import { MACHINE_DEFAULTS } from '@rigyard/core';
import { getDocumentAsync } from 'expo-document-picker';
import { printAsync } from 'expo-print';
import { handOverFile } from '@/lib/files/hand-over';
import {
  BUSINESS,
  NOW,
  openApp,
  pageOf,
  press,
  refuse,
  screen,
  sentTo,
  settle,
  type,
  YARD,
} from './support';

jest.mock('@/lib/files/hand-over');
jest.mock('expo-document-picker');
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const DIGGER = {
  ...MACHINE_DEFAULTS,
  plans: [],
  expiries: [],
  id: '00000000-0000-4000-8000-000000000003',
  businessId: BUSINESS.id,
  name: 'Mini digger',
  category: 'excavator',
  serial: 'KX-0417',
  hourMeter: 1200,
  meterReadOn: '2026-03-09',
  photos: [],
  currency: 'USD',
  status: 'available',
  statusReason: null,
  schedule: [
    { type: 'service', date: '2025-09-02', nextDueDate: '2027-03-02', nextDueHours: null },
  ],
  ratingAvg: 0,
  ratingCount: 0,
  updatedAt: NOW,
};
const PATH = `/machines/${DIGGER.id}`;
const FLEET = { [`GET ${YARD}/machines`]: pageOf(DIGGER), [`GET ${PATH}`]: DIGGER };

beforeEach(() => jest.clearAllMocks());

test('a doubtful reading is sent only once it is confirmed as it stands', async () => {
  await openApp(`${PATH}/edit`, { api: { ...FLEET, [`PATCH ${PATH}`]: DIGGER } });
  await type('Hour meter', '121');
  await press('Save');
  expect(screen.getByText(/^121 h is lower than the 1,200 h/)).toBeOnTheScreen();
  await type('Hour meter', '122');
  expect(screen.queryByText('Confirm reading')).toBeNull();
  expect(sentTo(`PATCH ${PATH}`)).toEqual([]);

  await press('Save');
  await press('Confirm reading');
  await settle(600);
  expect(sentTo(`PATCH ${PATH}`)).toMatchObject([{ body: { hourMeter: 122, confirmMeter: true } }]);
});

test('the meter can be read from the machine, also when it has not moved', async () => {
  await openApp(PATH, { api: { ...FLEET, [`PATCH ${PATH}`]: DIGGER } });
  await press('Read the meter');
  await press('Save');
  expect(screen.getByText('Enter what the meter shows.')).toBeOnTheScreen();
  await type('Hour meter', '1200');
  await press('Save');
  await settle(600);
  expect(sentTo(`PATCH ${PATH}`).map(({ body }) => body)).toEqual([
    { hourMeter: 1200, readOn: '2027-03-10', base: {} },
  ]);
});

test('a repeated serial number is noticed with no word from the server', async () => {
  await openApp('/machines', { api: FLEET });
  await press('Add machine');
  await type('Serial number', 'kx 0417');
  await settle(300);
  expect(screen.getByText(/already on Mini digger/)).toBeOnTheScreen();
});

describe('fleet files', () => {
  test('a picked file is previewed, and saved only when it has no problems', async () => {
    const file = { uri: 'file:///cache/fleet.csv', name: 'fleet.csv' };
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [file] } as never);
    const append = jest.spyOn(FormData.prototype, 'append');
    let problems = [{ row: 3, message: 'Name: Enter a name for the machine.' }];
    const route = `POST ${YARD}/machines/import`;
    const answer = ({ params }) => ({
      ...{ saved: !params.preview, machines: [DIGGER], problems, skipped: [], warnings: [] },
      differences: [],
      columns: [{ place: 0, heading: 'Price', field: null, example: '84,000' }],
      counts: { machines: 1, problems: problems.length, skipped: 0, differences: 0, warnings: 0 },
    });
    await openApp('/machines/import', { api: { [route]: answer } });
    await press('Choose a file');
    expect(append).toHaveBeenCalledWith('file', { ...file, type: 'application/octet-stream' });
    expect(screen.getByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText('Left out')).toBeOnTheScreen();
    expect(screen.queryByText('Import 1 machine')).toBeNull();

    problems = [];
    await press('Choose a file');
    await press('Import 1 machine');
    expect(screen.getByText('From fleet.csv')).toBeOnTheScreen();
    expect(sentTo(route).map(({ params }) => params.preview)).toEqual([true, true, false]);
  });

  test('the export is handed over, and labels print with names as text', async () => {
    let labels = [];
    const api = {
      ...FLEET,
      [`GET ${YARD}/machines.csv`]: () => 'Name\r\nMini digger\r\n',
      [`GET ${YARD}/machine-labels`]: () => pageOf(...labels),
    };
    await openApp('/machines', { api });
    await press('Import and export');
    await press('Export CSV');
    expect(handOverFile).toHaveBeenCalledWith(
      '\uFEFFName\r\nMini digger\r\n',
      'machines.csv',
      'text/csv',
    );

    await press('Print QR labels');
    expect(screen.getByText('There are no machines to label yet.')).toBeOnTheScreen();
    labels = [{ ...DIGGER, name: '<b>Digger</b>', qr: '<svg></svg>' }];
    await press('Print QR labels');
    const [[{ html }]] = jest.mocked(printAsync).mock.calls;
    expect(html).toMatch(/<svg><\/svg>[^]*&lt;b&gt;Digger/);
  });
});

test('archiving cancels approved rentals only after saying so', async () => {
  const warning = 'Archiving this machine cancels 2 approved rentals.';
  const archive = ({ body }) =>
    body.cancelApproved
      ? DIGGER
      : refuse('wrong_state', warning, { details: { approvedRentals: 2 } });
  await openApp(PATH, { api: { ...FLEET, [`POST ${PATH}/archive`]: archive } });
  await press('Archive');
  await press('Archive machine');
  expect(screen.getByText(warning)).toBeOnTheScreen();
  await press('Cancel approved rentals and archive');
  expect(sentTo(`POST ${PATH}/archive`).map(({ body }) => body)).toEqual([
    {},
    { cancelApproved: true },
  ]);
});

test('a machine that cannot be deleted is offered Archive', async () => {
  const reason = 'An invoice refers to this machine.';
  await openApp(PATH, { api: { ...FLEET, [`DELETE ${PATH}`]: refuse('in_use', reason) } });
  await press('Delete');
  await press('Delete machine');
  await settle(600);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Archive machine' })).toBeOnTheScreen();
});

test('an operator sees what a machine needs, and no earnings or actions', async () => {
  await openApp(PATH, { as: 'operator', api: FLEET });
  expect(await screen.findByText('Service overdue by 8 days')).toBeOnTheScreen();
  for (const words of [
    'Edit',
    'Archive',
    'Delete',
    'Create Work Order',
    'Add photos',
    'Record',
    'Last 12 months',
  ]) {
    expect(screen.queryByText(words)).toBeNull();
  }
});
