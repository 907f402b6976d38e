import { toast } from '@/components/ui';
import { router } from '@/lib/navigation';
import { chooseBusiness, refreshMe, restoreSession } from '@/store/account';
import { expireSession } from '@/store/session';
import { sent } from './money/records';
import {
  act,
  BUSINESS,
  cannedApi,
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
} from './support';

const SOUTH = { ...BUSINESS, id: '00000000-0000-4000-8000-000000000009', name: 'South Yard' };
const SOUTH_YARD = `/businesses/${SOUTH.id}`;

const ORDER = {
  id: 'order',
  businessId: SOUTH.id,
  number: 'WO-00001',
  title: 'Wash',
  description: '',
  state: 'open',
  currency: 'USD',
  assigneeUserId: null,
  dueDate: null,
  lines: [],
  machine: { name: 'Digger' },
};

/** Test Yard is open, and the person also owns South Yard. */
function openInTwo(path, role, api = {}) {
  const [first] = meAs(role).memberships;
  const second = { ...first, id: 'south', role: 'owner', businessId: SOUTH.id, business: SOUTH };
  return openApp(path, {
    api: { 'GET /me': { user: USER, memberships: [first, second] }, ...api },
  });
}

beforeEach(() => toast(''));

it.each(['owner', 'operator'])(
  'edits another business’s order with its team, as %s of the open one',
  async (role) => {
    const sam = (email) => ({ id: email, userId: email, displayName: 'Sam Lee', email });
    await openInTwo('/work-orders/order/edit', role, {
      'GET /work-orders/order': ORDER,
      [`GET ${SOUTH_YARD}/memberships`]: pageOf(sam('a@example.com'), sam('b@example.com')),
    });
    await press(/^Assignee/);
    expect(screen.getByText('Switched to South Yard.')).toBeTruthy();
    expect(screen.getByText('Sam Lee (b@example.com)')).toBeTruthy();
    expect(sentTo(`GET ${YARD}/memberships`)).toEqual([]);
  },
);

it.each([
  ['/machines/due', 'maintenance-due'],
  ['/ratings', 'ratings'],
  ['/team', 'memberships'],
])('opens a link to %s in the business that it names', async (path, list) => {
  await openInTwo(`${path}?business=${SOUTH.id}`, 'owner');
  await settle();
  expect(sentTo(`GET ${SOUTH_YARD}/${list}`)).not.toEqual([]);
  expect(sentTo(`GET ${YARD}/${list}`)).toEqual([]);
  expect(screen.getByText('Switched to South Yard.')).toBeTruthy();
});

it('shows no other business for a link to one that the person has left', async () => {
  await openApp(`/machines/due?business=${SOUTH.id}`);
  expect(screen.getByText('Not permitted')).toBeTruthy();
});

it('names a notice’s business, and opens it there', async () => {
  const notice = {
    id: 'n',
    kind: 'maintenance',
    title: '2 jobs are due',
    link: '/machines/due',
    businessId: SOUTH.id,
    businessName: SOUTH.name,
    read: true,
    createdAt: NOW,
  };
  await openInTwo('/notifications', 'mechanic', { 'GET /notifications': pageOf(notice) });
  await press('South Yard');
  await settle();
  expect(sentTo(`GET ${SOUTH_YARD}/maintenance-due`)).not.toEqual([]);
});

it('keeps a form with its business while another’s record is visited', async () => {
  await openInTwo('/business-details', 'owner', {
    'GET /work-orders/order': ORDER,
    [`PATCH ${YARD}`]: {},
  });
  await type('Tax rate', '5');
  act(() => router.push('/work-orders/order/edit'));
  await screen.findByText('Switched to South Yard.');
  await press('Back');
  await screen.findByText('Switched to Test Yard.');
  await press('Save');
  expect(sentTo(`PATCH ${YARD}`)).toMatchObject([{ body: { taxRatePct: 5 } }]);
});

it('closes the Invite sheet of a team that the person is removed from, and says why', async () => {
  await openInTwo(`/team?business=${SOUTH.id}`, 'owner', {
    [`POST ${SOUTH_YARD}/memberships`]: refuse('not_permitted'),
  });
  await press('Invite');
  await type('Email', 'crew@example.com');
  cannedApi.answers['GET /me'] = meAs('owner');
  await press('Create invitation');
  await screen.findByText('You are no longer on the team of South Yard. Switched to Test Yard.');
  expect(screen.queryByRole('button', { name: 'Create invitation' })).toBeNull();
});

it('says when a role changes', async () => {
  await openApp('/settings', { as: 'manager' });
  cannedApi.answers['GET /me'] = meAs('mechanic');
  await act(refreshMe);
  expect(screen.getByText('Your role at Test Yard is now Mechanic.')).toBeTruthy();
});

it('comes back to the open business after a forced sign-out and a restart', async () => {
  await openInTwo('/team', 'owner', { 'POST /auth/sign-in': { token: 'next', user: USER } });
  await act(() => chooseBusiness(SOUTH.id));
  await act(() => expireSession('token').then(restoreSession));
  await type('Email', USER.email);
  await type('Password', 'a password');
  await press('Sign in');
  expect(await screen.findByText('South Yard')).toBeTruthy();
});

it('keeps a mechanic’s own bills in reach', async () => {
  await openApp('/', { as: 'mechanic', api: { 'GET /invoices': pageOf(sent().invoice) } });
  await screen.findByText('Bills to pay');
  await press('My bills');
  await settle();
  expect(screen).toHavePathname('/invoices');
  expect(screen.getByText(/INV-/)).toBeTruthy();
  act(() => router.navigate('/payments?view=mine'));
  await screen.findByText('Payments');
  expect(screen.queryByText('Not permitted')).toBeNull();
});
