import { SIGN_UPS_CLOSED } from '@rigyard/core';
import { meAs, openApp, screen } from './support';

it('says that sign-ups are closed before anything is typed', async () => {
  const health = { status: 'ok', mode: 'live', texts: 'sent', signUps: 'closed' };
  await openApp('/sign-up', { as: 'nobody', api: { 'GET /health': health } });
  expect(screen.getByText(SIGN_UPS_CLOSED)).toBeTruthy();
  expect(screen.queryByText('Use a phone number instead')).toBeNull();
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
