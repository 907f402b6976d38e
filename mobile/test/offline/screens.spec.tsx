import AsyncStorage from '@react-native-async-storage/async-storage';
import { MACHINE_DEFAULTS } from '@rigyard/core';
import { setStringAsync } from 'expo-clipboard';
import { router } from '@/lib/navigation';
import { refreshMe } from '@/store/account';
import { queryClient } from '@/store/query-client';
import { flushQueue } from '@/store/queue/store';
import {
  act,
  BUSINESS,
  cannedApi,
  fireEvent,
  meAs,
  NOW,
  openApp,
  pageOf,
  press,
  refuse,
  screen,
  sentTo,
  settle,
  type,
  USER,
  YARD,
} from '../support';
import { disconnect } from './connection';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const DIGGER = {
  ...MACHINE_DEFAULTS,
  plans: [],
  expiries: [],
  ...{ id: 'digger', businessId: BUSINESS.id, name: 'Digger', category: 'excavator' },
  ...{ hourMeter: 1200, meterReadOn: '2027-03-09', status: 'available', currency: 'USD' },
  ...{ locationText: 'Nort yard, Leeds', pin: { latitude: 53.8, longitude: -1.5 } },
  ...{ photos: ['/api/v1/photos/a.jpg'], schedule: [], updatedAt: NOW },
};
const ORDER = {
  ...{ id: 'order', businessId: BUSINESS.id, machineId: USER.id, machine: DIGGER },
  ...{ number: 'WO-00007', title: 'Hose', state: 'open', lines: [], currency: 'USD' },
};
const PATH = '/machines/digger';
const NEW_RECORD = '/maintenance/new?machineId=digger';
const ADD = `POST ${PATH}/maintenance`;

const open = (path, api = {}) => openApp(path, { api: { [`GET ${PATH}`]: DIGGER, ...api } });
const shows = (words) => expect(screen.getAllByText(words)[0]).toBeOnTheScreen();

async function goOffline() {
  const { answers } = cannedApi;
  disconnect();
  await act(refreshMe);
  return async (changes = {}) => {
    cannedApi.answers = { ...answers, ...changes };
    await settle(3500);
  };
}

async function saveRecord(description = 'New track') {
  await type('Description', description);
  await press('Save');
  await settle(600);
}

test.each([
  ['Record saved', ({ body }) => body],
  ['Sending…', () => new Promise(() => {})],
  ['Not saved. It needs your decision.', refuse('not_permitted')],
])('a save says "%s" only when that is so', async (words, answer) => {
  await open(NEW_RECORD, { [ADD]: answer });
  await saveRecord();
  shows(words);
});

test('a record whose machine has gone is flagged everywhere, and can be read and copied', async () => {
  await open(NEW_RECORD);
  const reconnect = await goOffline();
  await type('Cost', '4200');
  await type('Hour meter', '1208');
  await saveRecord();
  shows(/^Waiting to send/);

  await act(async () => router.navigate('/settings'));
  await reconnect({ [ADD]: refuse('not_found') });
  fireEvent.press(screen.getByText('1 change needs your decision'));
  await settle();
  shows('Cost: $4,200.00');
  fireEvent.press(screen.getByText('Copy the details'));
  await settle();
  expect(jest.mocked(setStringAsync).mock.calls[0][0]).toMatch(/New track[^]*Hour meter: 1,208 h/);

  cannedApi.answers['GET /me'] = refuse('unauthenticated');
  await act(refreshMe);
  await settle();
  expect(screen).toHavePathname('/sign-in');
  shows('1 change needs your decision');
});

test('a machine deleted offline takes no changes, and can be brought back', async () => {
  await open(PATH);
  const reconnect = await goOffline();
  await press('Delete');
  await press('Delete machine');
  shows(/^Waiting to send/);

  await act(async () => router.push(NEW_RECORD));
  await saveRecord();
  shows(/^This is waiting to be deleted/);
  await act(async () => router.push(PATH));
  await settle();
  expect(screen.queryByText('Edit')).toBeNull();
  await press('Undo delete');
  shows('Edit');
  await reconnect();
  expect(sentTo(`DELETE ${PATH}`)).toEqual([]);
});

test('what a newer app queued is neither sent nor removed', async () => {
  const row = [`rigyard/queue/${USER.id}/1`, '{"version":99,"kind":"createRecord"}'] as const;
  await AsyncStorage.setItem(...row);
  await open('/waiting');
  await act(flushQueue);
  shows('1 change cannot be read by this version');
  expect(await AsyncStorage.getItem(row[0])).toBe(row[1]);
  expect(cannedApi.sent.filter(({ route }) => !route.startsWith('GET'))).toEqual([]);
});

test('an interval typed as the next hours is caught, and a chosen one follows the meter', async () => {
  await open(NEW_RECORD, { [ADD]: ({ body }) => body });
  await type('Next due hours', '250');
  await saveRecord();
  shows(/For 250 h from then, enter 1450/);
  await press('In 250 h');
  await type('Hour meter', '1210');
  await saveRecord();
  expect(sentTo(ADD)).toMatchObject([{ body: { nextDueHours: 1460 } }]);
});

test('an emptied meter is questioned, a lower one may be new, and a respelt place keeps its pin', async () => {
  await open(`${PATH}/edit`, { [`PATCH ${PATH}`]: DIGGER });
  await type('Location', 'Quarry');
  shows('Keep the pin');
  await type('Location', 'North yard, Leeds');
  await type('Hour meter', '');
  await press('Save');
  shows(/^Enter what the meter shows/);
  await type('Hour meter', '3');
  await press('Save');
  await press('The meter was replaced');
  expect(sentTo(`PATCH ${PATH}`)).toMatchObject([
    { body: { hourMeter: 3, meterReplaced: true, pin: DIGGER.pin } },
  ]);
});

test('an amount in an open form keeps its face value when the currency changes', async () => {
  await open('/machines/new');
  await type('Daily rate', '150.00');
  const me = meAs('owner');
  me.memberships[0].business = { ...BUSINESS, currency: 'JPY' };
  cannedApi.answers['GET /me'] = me;
  await act(refreshMe);
  expect(screen.getByLabelText('Daily rate')).toHaveDisplayValue('150');
});

test('archiving names the unfinished work orders', async () => {
  await open(PATH, { [`GET ${YARD}/work-orders`]: pageOf(ORDER) });
  await press('Archive');
  shows('It has 1 unfinished work order');
});

test('a mechanic who is unassigned while typing keeps the lines', async () => {
  const route = 'GET /work-orders/order';
  await openApp('/work-orders/order/edit', { as: 'mechanic', api: { [route]: ORDER } });
  await type(/^Description/, 'Fit new hose');
  cannedApi.answers[route] = refuse('not_permitted');
  await act(() => queryClient.invalidateQueries());
  await settle();
  expect(sentTo(route).length).toBeGreaterThan(1);
  expect(screen.getByDisplayValue('Fit new hose')).toBeOnTheScreen();
});

test('a photo that cannot be loaded gives way to the drawing until the connection is back', async () => {
  await open(`${PATH}/edit`);
  const reconnect = await goOffline();
  const photos = () => screen.UNSAFE_queryAllByProps({ contentFit: 'cover' });
  await act(async () => photos()[0].props.onError());
  expect(photos()).toHaveLength(0);
  await reconnect();
  expect(photos()).not.toHaveLength(0);
});

test('a list that is cut short offline says so', async () => {
  const page = { items: [ORDER], nextCursor: 'more' };
  const first = ({ params }) => (params.cursor ? new Promise(() => {}) : page);
  await open('/work-orders', { [`GET ${YARD}/work-orders`]: first });
  await goOffline();
  shows('There is more. Connect to see the rest.');
});
