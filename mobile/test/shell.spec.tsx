import { fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SCREENS } from '@/app/routes';
import { isWithin, sectionsFor } from '@/components/navigation/sections';
import { router } from '@/lib/navigation';
import { queryClient, refetchVisible } from '@/store/query-client';
import {
  act,
  BUSINESS,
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

describe('the shell', () => {
  test.each([
    ['owner', 'Machines, Marketplace, Rentals, Work Orders, Customers, Invoices, Payments, Team'],
    ['bookkeeper', 'Marketplace, Rentals, Work Orders, Customers, Invoices, Payments'],
    ['mechanic', 'Marketplace, Rentals, Work Orders'],
    ['operator', 'Machines, Marketplace, Rentals, Work Orders'],
    ['renter', 'Marketplace, Rentals, Invoices, Payments'],
  ] as const)('the drawer shows what the %s may open', async (as, sections) => {
    await openApp('/notifications', { as });
    expect(screen.queryByRole('link', { name: 'Settings' })).toBeNull();
    await press('Open menu');
    const titles = screen
      .getAllByRole('link')
      .map((link) => link.findAllByType('Text').at(-1).props.children);
    expect(titles.join(', ')).toBe(`Dashboard, ${sections}, Notifications, Settings`);
  });

  test('the drawer marks a section for every screen that it stands beside', () => {
    const unmarked = Object.entries(SCREENS)
      .filter(([, entry]) => !['signedOut', 'root'].includes(entry.in))
      .map(([path]) => path)
      .filter((path) => !sectionsFor('owner').some((section) => isWithin(section, path)));
    expect(unmarked).toEqual(['/waiting', '/join', '/setup']);
  });

  test('a screen makes room for the keyboard, and takes all of it back', async () => {
    await openApp('/notifications');
    const frame = screen.root.findAll((node) => node.props.behavior === 'padding')[0].children[0];
    const layout = { x: 0, y: 0, width: 390, height: 844 };
    fireEvent(frame, 'layout', { nativeEvent: { layout }, persist() {} });
    async function keyboard(change: 'Show' | 'Hide', screenY: number) {
      const name = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
      await act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }));
    }

    await keyboard('Show', 544);
    expect(frame.children[0]).toHaveStyle({ paddingBottom: 300 });
    // Android gives the window's height less its system bars.
    await keyboard('Hide', 772);
    expect(frame.children[0]).toHaveStyle({ paddingBottom: 0 });
  });

  test('a screen that the role lacks asks the server for nothing', async () => {
    await openApp('/ratings', { as: 'mechanic' });
    expect(screen.getByText('Not permitted')).toBeOnTheScreen();
    expect(sentTo(`GET ${YARD}/ratings`)).toEqual([]);
  });

  test.each(['kept', 'removed'])(
    'a covered screen asks for nothing, and once when it is shown again with its entry %s',
    async (entry) => {
      await openApp('/notifications', { api: { 'GET /notifications': pageOf() } });
      act(() => router.push('/waiting'));
      await settle();
      await act(refetchVisible);
      if (entry === 'removed') act(() => queryClient.removeQueries());
      await settle();
      expect(sentTo('GET /notifications')).toHaveLength(1);
      await press('Back');
      expect(sentTo('GET /notifications')).toHaveLength(2);
    },
  );

  test('a deep link opens after signing in, and Back then leads to its section', async () => {
    const api = { 'POST /auth/sign-in': { token: 'token', user: USER }, 'GET /me': meAs('renter') };
    await openApp(YARD, { as: 'nobody', api });
    await type('Email', 'user@example.com');
    await type('Password', 'a long password');
    await press('Sign in');
    expect(screen).toHavePathname(YARD);
    await press('Back');
    expect(screen).toHavePathname('/marketplace');
  });
});

describe('rating', () => {
  const rental = {
    id: 'rental',
    state: 'completed',
    machineName: 'Digger',
    machineCategory: 'excavator',
    ownerBusinessId: BUSINESS.id,
    businessName: BUSINESS.name,
    startDate: '2027-03-01',
    endDate: '2027-03-03',
    ratingId: null,
    createdAt: NOW,
  };

  async function openRate(changes = {}, api = {}) {
    await openApp('/notifications', {
      as: 'renter',
      api: {
        'GET /notifications': pageOf(),
        'GET /rentals/rental': { ...rental, ...changes },
        ...api,
      },
    });
    act(() => router.push('/rentals/rental/rate'));
    await settle();
  }

  test('a failed send keeps the text, and leaving asks first', async () => {
    await openRate({}, { 'POST /rentals/rental/rating': refuse('unavailable', 'Try later.') });
    await type('Comment', 'Fine 🚜');
    expect(screen.getByText('6 / 500')).toBeOnTheScreen();
    await press('4 stars, Good', 'radio');
    await press('Send rating');
    expect(sentTo('POST /rentals/rental/rating')).toMatchObject([
      { body: { stars: 4, comment: 'Fine 🚜' } },
    ]);
    expect(screen.getByText('Try later.')).toBeOnTheScreen();

    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Fine 🚜');
    await press('Back');
    await press('Discard');
    expect(screen).toHavePathname('/notifications');
  });

  test('the renter sees what a rating waits for', async () => {
    await openRate({ state: 'returned', invoiceState: 'draft' });
    expect(screen.getByText(/once Test Yard has sent the invoice/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send rating' })).toBeNull();
  });
});
