import { SIGN_UPS_CLOSED } from '@rigyard/core';
import { meAs, openApp, refuse, screen, settle } from './support';

it('says that sign-ups are closed before anything is typed', async () => {
  const health = { status: 'ok', mode: 'live', texts: 'sent', signUps: 'closed' };
  await openApp('/sign-up', { as: 'nobody', api: { 'GET /health': health } });
  expect(screen.getByText(SIGN_UPS_CLOSED)).toBeTruthy();
  expect(screen.queryByText('Use a phone number instead')).toBeNull();
});

it('signs a suspended account out, and says why', async () => {
  const refused = refuse('unauthenticated', 'Suspended for spam.', {
    details: { suspended: true },
  });
  await openApp('/notifications', { api: { 'GET /notifications': refused } });
  await settle(500);
  expect(screen).toHavePathname('/sign-in');
  expect(screen.getByText('Suspended for spam.')).toBeTruthy();
});

it('tells the staff of a suspended business, also when no reason was given', async () => {
  const me = meAs('mechanic');
  const memberships = me.memberships.map((own) => ({
    ...own,
    business: { ...own.business, suspendedFor: '' },
  }));
  await openApp('/', { as: 'mechanic', api: { 'GET /me': { ...me, memberships } } });
  expect(screen.getByText(/This business is suspended.*changed\. Ask whoever/)).toBeTruthy();
});
