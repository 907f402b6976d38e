import AsyncStorage from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';
import { refreshMe } from '@/store/account';
import { expireSession } from '@/store/session';
import {
  act,
  cannedApi,
  meAs,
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
} from './support';

const bodyOf = (route) => sentTo(route)[0].body;

it('signs in by phone as soon as the code is complete', async () => {
  await openApp('/phone', {
    as: 'nobody',
    api: {
      'POST /auth/phone/request': {},
      'POST /auth/phone/verify': { token: 'token', user: USER, isNew: false },
    },
  });
  await type('Phone number', '+1 (202) 555-0123');
  await press('Send code');
  await type('Code', '123 456');
  expect(bodyOf('POST /auth/phone/verify')).toEqual({ phone: '+12025550123', code: '123456' });
  expect(screen).toHavePathname('/');
});

it('asks a phone account for its name until it has one, and then offers Business Setup', async () => {
  await openApp('/phone', {
    as: 'nobody',
    api: {
      'POST /auth/phone/request': {},
      'POST /auth/phone/verify': { token: 'token', user: USER, isNew: false, needsName: true },
      'PATCH /me': USER,
    },
  });
  await type('Phone number', '+12025550131');
  await press('Send code');
  await type('Code', '123456');
  await type('Your name', 'Di');
  await press('Continue');
  await settle();
  expect(screen).toHavePathname('/setup');
});

it.each([true, false])(
  'offers Leave this team unless one is the only owner: %s',
  async (isOnlyOwner) => {
    const memberships = [{ ...meAs('owner').memberships[0], isOnlyOwner }];
    await openApp('/settings', { api: { 'GET /me': { user: USER, memberships } } });
    expect(screen.queryAllByText('Leave this team')).toHaveLength(isOnlyOwner ? 0 : 1);
  },
);

it('carries the typed address to the password reset', async () => {
  await openApp('/sign-in', { as: 'nobody', api: { 'POST /auth/password/request': {} } });
  await type('Email', 'yard+office@example.com');
  await press('Forgot password?', 'link');
  await press('Send code');
  expect(bodyOf('POST /auth/password/request')).toEqual({ email: 'yard+office@example.com' });
});

it('offers no code that the server cannot send', async () => {
  const health = { status: 'ok', mode: 'live', cards: 'none', mail: 'none', texts: 'none' };
  await openApp('/reset-password', { as: 'nobody', api: { 'GET /health': health } });
  expect(screen.getByText(/cannot send mail/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Send code' })).toBeNull();
  await press('Back');
  expect(screen).toHavePathname('/sign-in');
  expect(screen.queryByRole('button', { name: 'Use a phone number' })).toBeNull();
});

it('lets a manager share an invitation, for any role but owner', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const invitation = {
    inviteCode: 'AAAA-BBBB-CCCC-DDDD',
    inviteEmail: 'crew@example.com',
    role: 'mechanic',
  };
  await openApp('/team', {
    as: 'manager',
    api: {
      [`GET ${YARD}/memberships`]: { items: meAs('manager').memberships, nextCursor: null },
      [`POST ${YARD}/memberships`]: invitation,
    },
  });
  await press('Invite');
  expect(screen.queryByRole('radio', { name: 'Owner' })).toBeNull();
  await type('Email', 'Crew@example.com');
  await press('Create invitation');
  await press('Share link');
  expect(JSON.stringify(share.mock.calls)).toContain('/join?code=AAAA-BBBB-CCCC-DDDD');
});

it('follows an invitation’s mail, and says that it failed', async () => {
  const inviteMail = { to: 'crew@example.com', status: 'queued', problem: null };
  const invitation = { id: 'new', inviteCode: 'AAAA', role: 'mechanic', inviteMail };
  await openApp('/team', {
    api: { [`POST ${YARD}/memberships`]: invitation, 'GET /memberships/new': invitation },
  });
  await press('Invite');
  await type('Email', 'crew@example.com');
  await press('Create invitation');
  expect(screen.getByText('Queued')).toBeTruthy();
  cannedApi.answers['GET /memberships/new'] = {
    inviteMail: { ...inviteMail, status: 'failed', problem: 'Refused (550).' },
  };
  await settle(2000);
  expect(screen.getByText(/not mailed to crew@example.com. Refused \(550\)/)).toBeTruthy();
});

it('verifies an email address by its code', async () => {
  const user = { ...USER, emailVerified: true };
  await openApp('/settings', {
    api: { 'POST /me/email/request': {}, 'POST /me/email/verify': user },
  });
  await press('Verify your email');
  cannedApi.answers['GET /me'] = { ...meAs('owner'), user };
  await settle(1000);
  await type('Code', '123456');
  expect(bodyOf('POST /me/email/verify')).toEqual({ code: '123456' });
  expect(screen.queryByText('Verify your email')).toBeNull();
});

it('asks before a manager demotes themselves', async () => {
  const change = 'PATCH /memberships/membership';
  const team = pageOf({ ...meAs('manager').memberships[0], displayName: 'Me' });
  await openApp('/team', {
    as: 'manager',
    api: { [`GET ${YARD}/memberships`]: team, [change]: {} },
  });
  await press('Me (you)');
  await press('Operator', 'radio');
  await press('Save role');
  expect(sentTo(change)).toEqual([]);
  await press('Step down');
  expect(bodyOf(change)).toEqual({ role: 'operator' });
});

it('saves only the business details that changed', async () => {
  await openApp('/business-details', { api: { [`PATCH ${YARD}`]: {} } });
  await type('Tax rate', '8.875');
  await press(/^Time zone/);
  await type('Search', 'kolkata');
  await press('Asia/Kolkata');
  await press('Save');
  expect(bodyOf(`PATCH ${YARD}`)).toEqual({ taxRatePct: 8.875, timeZone: 'Asia/Kolkata' });
});

describe('what an office has seen', () => {
  const paid = {
    id: 'n',
    kind: 'payment',
    title: 'Paid',
    body: '$715.00',
    createdAt: USER.createdAt,
  };
  const stored = async () => {
    await settle(500);
    return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  };

  beforeEach(async () => {
    const api = { 'GET /notifications': { ...pageOf(paid), unread: 1 } };
    await openApp('/notifications', { as: 'manager', api });
    expect(await stored()).toContain('$715.00');
    cannedApi.answers['GET /notifications'] = () => Promise.reject(new Error('No signal'));
  });

  it('leaves the device with the role', async () => {
    cannedApi.answers['GET /me'] = meAs('mechanic');
    await act(refreshMe);
    expect(await stored()).not.toContain('$715.00');
    expect(screen.queryByText('$715.00')).toBeNull();
  });

  it('leaves the device when the account is deleted on another', async () => {
    cannedApi.answers['GET /me'] = refuse('unauthenticated', 'Gone.', {
      details: { accountDeleted: true },
    });
    await act(refreshMe);
    expect(await stored()).not.toContain(USER.id);
    expect(screen.getByText('Your account has been deleted.')).toBeTruthy();
  });

  it('leaves the device with the sign-in, and the next person starts at the Dashboard', async () => {
    await act(() => expireSession('token'));
    expect(await stored()).not.toContain('$715.00');
    const user = { ...USER, id: 'next' };
    cannedApi.answers['POST /auth/sign-in'] = { token: 'next', user };
    cannedApi.answers['GET /me'] = { user, memberships: [] };
    await type('Email', 'next@example.com');
    await type('Password', 'a password');
    await press('Sign in');
    expect(screen).toHavePathname('/');
  });
});
