import AsyncStorage from '@react-native-async-storage/async-storage';
import { MACHINE_DEFAULTS } from '@rigyard/core';
import { act, cleanupAsync, renderHook } from '@testing-library/react-native';
import { DataProvider } from '@/components/offline/DataProvider';
import {
  createMachine,
  updateMachine,
  useDueList,
  useMachine,
  useMachines,
} from '@/hooks/machines';
import { createMaintenance, updateMaintenance, useMaintenanceList } from '@/hooks/maintenance';
import { useOffline } from '@/hooks/use-offline';
import { useUnsentCount } from '@/hooks/use-unsent-count';
import { useWrite } from '@/hooks/use-write';
import { readSeen, writeSeen } from '@/lib/money/seen-seals';
import { writeToken } from '@/lib/storage/token-storage';
import { restoreSession, signOut, startSession } from '@/store/account';
import { useQueueStore } from '@/store/queue/store';
import { useSessionStore } from '@/store/session';
import {
  BUSINESS,
  cannedApi,
  meAs,
  NOW,
  pageOf,
  refuse,
  sentTo,
  settle,
  USER,
  YARD,
} from '../support';
import { disconnect } from './connection';
import { files } from './files';

jest.mock('expo-file-system', () => require('./files'));

const SERVICE = { date: '2027-03-10', type: 'service', description: 'Oil' } as const;
const PICKED = 'file:///cache/picked.jpg';

const machine = (id, fields = {}) => ({
  ...MACHINE_DEFAULTS,
  plans: [],
  expiries: [],
  ...{ id, businessId: BUSINESS.id, name: `Digger ${id}`, category: 'excavator', currency: 'USD' },
  ...{ hourMeter: 1200, meterReadOn: '2027-03-09', status: 'available', photos: [], schedule: [] },
  ...fields,
});
const FLEET = Array.from({ length: 250 }, (_, index) => machine(`${index}`));
FLEET[200].schedule = [
  { type: 'service', date: '2026-09-01', nextDueDate: '2027-03-01', nextDueHours: null },
];

function connect(answers = {}) {
  cannedApi.answers = {
    'GET /health': { status: 'ok' },
    'GET /me': meAs('owner'),
    [`GET ${YARD}/machines`]: ({ params: { cursor = 0, limit = 50 } }) => {
      const end = Number(cursor) + limit;
      return { items: FLEET.slice(cursor, end), nextCursor: end < FLEET.length ? `${end}` : null };
    },
    ...answers,
  };
}

const signIn = () => startSession({ token: 'token', user: USER });

async function show<Result>(useHook: () => Result) {
  const { result } = renderHook(useHook, { wrapper: DataProvider });
  await settle();
  await settle();
  return result;
}

/** Empties memory, and leaves storage as a closed app would. */
async function closeApp() {
  await cleanupAsync();
  await writeToken(null);
  await restoreSession();
  await writeToken('token');
  useSessionStore.setState({ status: 'loading' });
}

async function save(saving: () => Promise<unknown>) {
  let outcome;
  await act(async () => {
    outcome = saving().catch((failure) => failure);
    await jest.advanceTimersByTimeAsync(600);
  });
  return outcome;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  cannedApi.sent = [];
  files.clear();
  files.add(PICKED);
  connect();
  await signIn();
  await show(() => useMachines({}));
  await closeApp();
  disconnect();
});

test('started with no connection, the whole fleet can be searched and opened', async () => {
  jest.setSystemTime(new Date('2027-03-31T12:00:00Z'));
  const shown = await show(() => ({
    list: useMachines({ q: 'digger 249' }),
    detail: useMachine('248'),
    offline: useOffline(),
  }));
  expect(shown.current).toMatchObject({
    list: { items: [{ id: '249' }], failure: null },
    detail: { data: { name: 'Digger 248' }, failure: null },
    offline: { isOffline: true, age: '21 days ago' },
  });
});

test('a machine made offline takes a photo and maintenance, which outlast a restart and a 401', async () => {
  await show(useUnsentCount);
  const id = await save(() => createMachine({ name: 'Crane', category: 'crane' }, [PICKED]));
  await save(() =>
    createMaintenance(machine(id, { meterReadOn: null }), { ...SERVICE, hourMeter: 5 }),
  );
  files.delete(PICKED);
  await closeApp();

  const shown = await show(() => useMachines({}));
  const [kept] = files;
  expect(shown.current.items[0]).toMatchObject({
    id,
    unsent: 'pending',
    hourMeter: 5,
    photos: [kept],
  });

  connect({ [`POST ${YARD}/machines`]: refuse('unauthenticated') });
  await settle(3000);
  expect(useSessionStore.getState().status).toBe('signedOut');

  const append = jest.spyOn(FormData.prototype, 'append');
  connect({
    [`POST ${YARD}/machines`]: machine(id),
    [`POST /machines/${id}/photos`]: machine(id, { photos: ['/api/v1/photos/a.jpg'] }),
    [`POST /machines/${id}/maintenance`]: ({ body }) => ({ ...body, machineId: id }),
  });
  await save(signIn);
  expect(append).toHaveBeenCalledWith('file', { uri: kept, name: 'photo.jpg', type: 'image/jpeg' });
  expect(sentTo(`POST /machines/${id}/maintenance`)).toMatchObject([{ body: SERVICE }]);
  expect(files.size).toBe(0);
});

test('a doubtful reading is questioned before it is queued, and its correction is not', async () => {
  const shown = await show(() => ({
    machine: useMachine('7').data,
    list: useMaintenanceList('7'),
  }));
  const add = (confirmMeter?) =>
    save(() =>
      createMaintenance(shown.current.machine, { ...SERVICE, hourMeter: 12100, confirmMeter }),
    );
  expect(await add()).toMatchObject({ code: 'meter_doubtful' });
  expect(shown.current.list.items).toEqual([]);

  await add(true);
  const [record] = shown.current.list.items;
  await save(() => updateMaintenance(shown.current.machine, record, { hourMeter: 1210 }));
  expect(shown.current).toMatchObject({
    machine: { hourMeter: 1210 },
    list: { items: [{ hourMeter: 1210, unsent: 'pending' }] },
  });
});

test('the due list follows queued records, and does not fall back as they are sent', async () => {
  const due = await show(useDueList);
  const rows = () => due.current.items.map(({ machineId, slack }) => [machineId, slack < 0]);
  expect(rows()).toEqual([['200', true]]);
  const stale = pageOf(...due.current.items);
  const busy = refuse('too_many_requests');
  connect({
    [`GET ${YARD}/maintenance-due`]: stale,
    'POST /machines/200/maintenance': busy,
  });
  await settle(3000);

  await save(() => createMaintenance(FLEET[200], SERVICE));
  await save(() => createMaintenance(FLEET[7], { ...SERVICE, nextDueHours: 1210 }));
  expect(rows()).toEqual([['7', false]]);

  connect({
    [`GET ${YARD}/maintenance-due`]: () => new Promise(() => {}),
    'POST /machines/200/maintenance': ({ body }) => body,
    'POST /machines/7/maintenance': ({ body }) => body,
  });
  await settle(8000);
  expect(sentTo('POST /machines/7/maintenance')).toHaveLength(1);
  expect(rows()).toEqual([['7', false]]);
});

test('a backlog is shown in steps, and a hanging request does not hold back what went before', async () => {
  const counts = new Set();
  const shown = await show(() => useMachines({}).items.filter(({ unsent }) => unsent).length);
  const backlog = FLEET.slice(0, 10);
  for (const each of backlog) await save(() => updateMachine(each, { make: 'Volvo' }));
  const stop = useQueueStore.subscribe(({ items }) => counts.add(items.length));
  connect({
    ...Object.fromEntries(backlog.map((each) => [`PATCH /machines/${each.id}`, each])),
    'PATCH /machines/9': () => new Promise(() => {}),
  });
  await settle(4000);
  stop();
  expect([shown.current, ...counts]).toEqual([1, 10, 1]);
});

test('an amount keeps its face value if the currency changed while it waited', async () => {
  await show(useUnsentCount);
  await save(() => createMaintenance(FLEET[7], { ...SERVICE, cost: 15000 }));
  await closeApp();

  const me = meAs('owner');
  me.memberships[0].business = { ...BUSINESS, currency: 'JPY' };
  connect({ 'GET /me': me, 'POST /machines/7/maintenance': ({ body }) => body });
  await show(useUnsentCount);
  expect(sentTo('POST /machines/7/maintenance').at(-1).body.cost).toBe(150);
});

test('a busy server is tried again at growing intervals', async () => {
  connect({ 'PATCH /machines/7': refuse('too_many_requests') });
  await show(useUnsentCount);
  await save(() => updateMachine(FLEET[7], { name: 'Renamed', hourMeter: 1200 }));
  const tries = [];
  for (let second = 0; second < 8; second++) {
    tries.push(sentTo('PATCH /machines/7').length);
    await settle(1000);
  }
  expect(tries).toEqual([1, 2, 2, 3, 3, 3, 3, 4]);
  expect(sentTo('PATCH /machines/7')[0].body).toEqual({
    name: 'Renamed',
    base: { name: 'Digger 7' },
  });
});

test('a refusal that comes at once goes back to the form, and leaves nothing behind', async () => {
  connect({
    [`POST ${YARD}/machines`]: refuse('invalid', 'No.', { fields: { name: 'Too odd.' } }),
  });
  const unsent = await show(useUnsentCount);
  const failure = await save(() => createMachine({ name: 'Crane', category: 'crane' }, [PICKED]));
  expect(failure.fields).toEqual({ name: 'Too odd.' });
  expect([unsent.current, ...files]).toEqual([0, PICKED]);
});

test('a write that needs the server fails at once, and is not sent later', async () => {
  const send = jest.fn();
  const write = await show(() => useWrite(send));
  expect(await save(() => write.current.run(undefined))).toMatchObject({
    message: 'Connect to continue',
  });
  connect();
  await settle(5000);
  expect(send).not.toHaveBeenCalled();
});

test('signing out with no connection leaves nothing readable on the device', async () => {
  const unsent = await show(useUnsentCount);
  await save(() => createMachine({ name: 'Crane', category: 'crane' }, [PICKED]));
  expect(unsent.current).toBe(2);
  await writeSeen(USER.id, 'bill', { last: { seal: 'abc', number: 'INV-00001', balance: 41500 } });
  files.add('file:///cache/INV-00001.pdf').add('file:///cache/ImagePicker/site.jpg');
  await save(signOut);

  const left = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(String(left)).not.toMatch(new RegExp(`Crane|Digger|INV-|41500|${USER.id}`));
  expect(await readSeen(USER.id, 'bill')).toEqual({ last: { seal: 'abc' } });
  expect([unsent.current, ...files]).toEqual([0, PICKED]);
});
