import type { Business, Me, Role, User } from '@rigyard/core';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { createElement } from 'react';
import { Dimensions, Linking } from 'react-native';
import RootLayout from '@/app/_layout';
import { SEEN_MS } from '@/components/ui';
import { addressOf, container, pathnameOf } from '@/lib/navigation/router';
import { signOut, startSession } from '@/store/account';
import { returnAddress } from '@/store/return-address';
import { useSessionStore } from '@/store/session';
import { cannedApi, type Answers } from './canned-api';
import clock from './clock.json';

export { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export * from './canned-api';

export const { NOW } = clock;

export const USER: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'user@example.com',
  displayName: 'Test User',
  phone: null,
  createdAt: NOW,
};

export const BUSINESS: Business = {
  id: '00000000-0000-4000-8000-000000000002',
  ownerUserId: USER.id,
  name: 'Test Yard',
  currency: 'USD',
  taxRatePct: 10,
  timeZone: 'UTC',
  address: '',
  taxNumber: '',
  howToPay: '',
  closedThrough: null,
  ratingAvg: 0,
  ratingCount: 0,
};

export const YARD = `/businesses/${BUSINESS.id}`;

type Who = Role | 'renter' | 'nobody';

export function meAs(who: Who) {
  const membership = {
    id: 'membership',
    businessId: BUSINESS.id,
    userId: USER.id,
    role: who,
    status: 'active',
    inviteEmail: null,
    business: BUSINESS,
  };
  return {
    user: USER,
    memberships: who === 'renter' || who === 'nobody' ? [] : [membership],
  } as Me;
}

/** Renders the real routes on a phone, with fake timers set to `NOW`. Other routes answer 404. */
export async function openApp(
  path: string,
  { as = 'owner', api = {} }: { as?: Who; api?: Answers } = {},
) {
  jest.useFakeTimers();
  const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  cannedApi.sent = [];
  cannedApi.answers = {
    'GET /health': {
      status: 'ok',
      mode: 'trial',
      cards: 'test',
      mail: 'console',
      texts: 'console',
    },
    'GET /me': meAs(as),
    'POST /request-outcomes': { saved: false },
    ...api,
  };
  returnAddress.href = null;
  useSessionStore.setState({ status: 'signedOut' });
  if (as !== 'nobody') await startSession({ token: 'token', user: USER });
  if (path) {
    // iOS and Android, in turn.
    jest.mocked(getLinkingURL).mockReturnValue(`rigyard:/${path}`);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(`rigyard:/${path}`);
  }
  render(createElement(RootLayout));
  // The first link is read before any screen is shown.
  await settle(0);
  await settle();
}

/** Lets answers arrive and timers run. */
export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Waits, as a person would, for a button that has only just appeared. */
export async function press(name: string | RegExp, role = 'button') {
  const { props } = await screen.findByRole(role, { name });
  if (props.accessibilityState?.disabled) await settle(SEEN_MS);
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

const toBeAt = (partOf: (address: string) => string) => (_screen: unknown, expected: string) => {
  const shown = partOf(addressOf(container.getRootState()));
  return { pass: shown === expected, message: () => `At ${shown}, compared with ${expected}` };
};

expect.extend({ toHavePathname: toBeAt(pathnameOf), toHavePathnameWithParams: toBeAt(String) });

afterEach(async () => {
  cleanup();
  await signOut();
  jest.clearAllTimers();
});
