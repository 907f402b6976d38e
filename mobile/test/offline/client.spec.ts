import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

const adapter = jest.fn();
axios.defaults.adapter = adapter;
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

// The client takes axios's defaults as it loads.
const { api, send, write } = require('@/api/client');
const { absoluteUrl } = require('@/lib/server/server-url');
const { useConnectionStore } = require('@/store/connection');
const { NO_ACCOUNT, replaceSession, useSessionStore } = require('@/store/session');

const answer = (status, data = {}, headers = {}) =>
  adapter.mockImplementationOnce(async (config) => ({ status, data, headers, config }));
const drop = () => adapter.mockRejectedValueOnce(new Error('Network Error'));
const pay = (amount) =>
  send(write.post('/invoices/1/payments', { amount })).catch((failure) => failure);

beforeEach(async () => {
  adapter.mockReset();
  await AsyncStorage.clear();
  await replaceSession('secret', { ...NO_ACCOUNT, me: { user: { id: 'ann' }, memberships: [] } });
});

test("under Expo's dev server, the API and the reachability check are on that computer", async () => {
  require('@/lib/server/network-changes');
  answer(200);
  await api.get('/me');
  expect(adapter.mock.calls[0][0]).toMatchObject({
    baseURL: 'http://192.168.1.20:3000/api/v1',
    timeout: 15_000,
    headers: { Authorization: 'Bearer secret' },
  });
  expect(absoluteUrl('/api/v1/photos/a.jpg')).toBe('http://192.168.1.20:3000/api/v1/photos/a.jpg');
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'http://192.168.1.20:3000/api/v1/health' }),
  );
});

test.each([
  ['no answer', drop],
  ['a gateway error', () => answer(502, 'Bad Gateway')],
  ['a Wi-Fi sign-in page', () => answer(200, '<html>', { 'content-type': 'text/html' })],
])('%s counts as offline, until the server answers again', async (_, fail) => {
  fail();
  expect(await pay(300)).toMatchObject({ code: 'offline', message: 'Connect to continue' });
  expect(useConnectionStore.getState().isOffline).toBe(true);
  answer(409, { code: 'exceeds_balance', message: 'The balance is $1.00.' });
  expect((await pay(300)).message).toBe('The balance is $1.00.');
  expect(useConnectionStore.getState().isOffline).toBe(false);
});

test('a 403 reads "Not permitted", and a 401 ends the session', async () => {
  answer(403, { code: 'not_permitted', message: 'No.' });
  expect((await pay(300)).message).toBe('Not permitted');
  expect(useSessionStore.getState().status).toBe('signedIn');
  answer(401, { code: 'unauthenticated', message: 'Sign in.' });
  await pay(300);
  expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', expired: true });
});
