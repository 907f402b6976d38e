import { Linking } from 'react-native';
import { act, meAs, openApp, press, screen, settle, type, USER, YARD } from './support';

const api = { 'POST /auth/sign-in': { token: 'token', user: USER }, 'GET /me': meAs('renter') };
const INVOICE = '/invoices/00000000-0000-4000-8000-000000000009';
let listen;

beforeEach(() => {
  listen = jest.spyOn(require('expo-linking'), 'addEventListener');
});

async function follow(url: string) {
  await act(() => listen.mock.lastCall[1]({ url }));
  await settle();
}

async function signIn() {
  await type('Email', 'user@example.com');
  await type('Password', 'a long password');
  await press('Sign in');
}

test.each([
  ['renter', `rigyard:/${INVOICE}`, INVOICE],
  ['nobody', `rigyard:/${INVOICE}`, INVOICE],
  ['renter', `exp://192.168.1.20:8081/--${INVOICE}`, INVOICE],
  ['renter', 'exp://192.168.1.20:8081', '/'],
  ['nobody', null, '/'],
] as const)('started for %s by %s, the app comes to %s', async (as, url, pathname) => {
  // iOS and Android, in turn.
  jest.spyOn(require('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  await openApp(null, { as, api });
  if (as === 'nobody') await signIn();
  expect(screen).toHavePathname(pathname);
});

test('a link opens over the running app, and Back returns', async () => {
  await openApp('/notifications');
  await follow(`rigyard:/${YARD}`);
  expect(screen).toHavePathname(YARD);
  await press('Back');
  expect(screen).toHavePathname('/notifications');
});

test('a link to another record opens over the one on show', async () => {
  await openApp(INVOICE);
  await follow('rigyard://invoices/other');
  await follow('rigyard://invoices/other');
  await press('Back');
  expect(screen).toHavePathname(INVOICE);
});

test.each(['owner', 'nobody'] as const)(
  'an unknown link tells %s that nothing is there',
  async (as) => {
    await openApp('/', { as });
    await follow('rigyard://no/such/screen');
    await press('Go to Dashboard');
    expect(screen).toHavePathname(as === 'owner' ? '/' : '/sign-in');
  },
);

test.each([INVOICE, '/join?code=ABCD2345'])('a link to %s waits for signing in', async (href) => {
  await openApp('/', { as: 'nobody', api });
  await follow(`rigyard:/${href}`);
  expect(screen).toHavePathname('/sign-in');
  await signIn();
  expect(screen).toHavePathnameWithParams(href);
});
