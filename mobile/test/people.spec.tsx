import { Share } from 'react-native';
import { meAs, openApp, press, screen, sentTo, type, USER, YARD } from './support';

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

it('offers no code that the server cannot send', async () => {
  const health = { status: 'ok', mode: 'live', cards: 'none', mail: 'none', texts: 'none' };
  await openApp('/reset-password', { as: 'nobody', api: { 'GET /health': health } });
  expect(screen.getByText(/cannot send mail/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Send code' })).toBeNull();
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

it('saves only the business details that changed', async () => {
  await openApp('/business-details', { api: { [`PATCH ${YARD}`]: {} } });
  await type('Tax rate', '8.875');
  await press('Save');
  expect(bodyOf(`PATCH ${YARD}`)).toEqual({ taxRatePct: 8.875 });
});
