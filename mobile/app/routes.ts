import type { NavigatorEntry, ScreenEntry } from '@/lib/navigation/table';
import RentalsLayout from './(app)/(sections)/rentals/_layout';
import SignedInLayout from './(app)/_layout';
import MachineLayout from './(app)/machines/[id]/(tabs)/_layout';
import SignedOutLayout from './(auth)/_layout';

export const NAVIGATORS = {
  signedIn: { in: 'root', kind: 'stack', layout: SignedInLayout },
  signedOut: { in: 'root', kind: 'stack', layout: SignedOutLayout },
  sections: { kind: 'sections' },
  rentals: { in: 'sections', kind: 'tabs', layout: RentalsLayout },
  machine: { kind: 'tabs', layout: MachineLayout, path: '/machines/:id' },
} as const satisfies Record<string, NavigatorEntry>;

const ORDER = ['sort', 'direction'] as const;
const MONEY_FILTERS = [
  'q',
  'state',
  'kind',
  'method',
  'customer',
  'customerName',
  'from',
  'to',
] as const;

/** Every address of the app. Navigators, links and the types of both come from this table. */
export const SCREENS = {
  '/sign-in': { in: 'signedOut', load: () => import('./(auth)/sign-in') },
  '/sign-up': { in: 'signedOut', load: () => import('./(auth)/sign-up') },
  '/phone': { in: 'signedOut', load: () => import('./(auth)/phone') },
  '/reset-password': {
    in: 'signedOut',
    query: ['email'],
    load: () => import('./(auth)/reset-password'),
  },

  '/': { in: 'sections', load: () => import('./(app)/(sections)/index') },
  '/notifications': { in: 'sections', load: () => import('./(app)/(sections)/notifications') },
  '/ratings': { query: ['from'], load: () => import('./(app)/ratings') },
  '/ratings/:id': { load: () => import('./(app)/ratings/[id]') },
  '/rate': { query: ['token'], load: () => import('./(app)/rate') },
  '/waiting': { load: () => import('./(app)/waiting') },

  '/machines': {
    in: 'sections',
    query: ['q', 'status', 'category', 'due', 'freeFrom', 'freeTo', ...ORDER],
    load: () => import('./(app)/(sections)/machines'),
  },
  '/machines/new': { query: ['like'], load: () => import('./(app)/machines/new') },
  '/machines/availability': {
    query: ['q', 'category', 'from'],
    load: () => import('./(app)/machines/availability'),
  },
  '/machines/due': { load: () => import('./(app)/machines/due') },
  '/machines/report': {
    query: ['view', 'kind', 'from', 'to', ...ORDER],
    load: () => import('./(app)/machines/report'),
  },
  '/machines/import': { load: () => import('./(app)/machines/import') },
  '/machines/:id': {
    in: 'machine',
    tab: 'Info',
    load: () => import('./(app)/machines/[id]/(tabs)/index'),
  },
  '/machines/:id/maintenance': {
    in: 'machine',
    tab: 'Maintenance',
    load: () => import('./(app)/machines/[id]/(tabs)/maintenance'),
  },
  '/machines/:id/rentals': {
    in: 'machine',
    tab: 'Rentals',
    load: () => import('./(app)/machines/[id]/(tabs)/rentals'),
  },
  '/machines/:id/ratings': {
    in: 'machine',
    tab: 'Ratings',
    load: () => import('./(app)/machines/[id]/(tabs)/ratings'),
  },
  '/machines/:id/edit': { load: () => import('./(app)/machines/[id]/edit') },
  '/machines/:id/next': { load: () => import('./(app)/machines/[id]/next') },
  '/scan': { load: () => import('./(app)/scan') },
  '/maintenance/new': {
    query: ['machineId', 'type', 'planId'],
    load: () => import('./(app)/maintenance/new'),
  },
  '/service-plans': { load: () => import('./(app)/service-plans/index') },
  '/service-plans/new': { query: ['machineIds'], load: () => import('./(app)/service-plans/new') },
  '/service-plans/:id': { load: () => import('./(app)/service-plans/[id]') },
  '/maintenance/:id': { load: () => import('./(app)/maintenance/[id]') },

  '/marketplace': { in: 'sections', load: () => import('./(app)/(sections)/marketplace') },
  '/businesses/:id': { load: () => import('./(app)/businesses/[id]') },
  '/listings/:id': { query: ['from', 'to'], load: () => import('./(app)/listings/[id]/index') },
  '/listings/:id/request': {
    query: ['from', 'to'],
    load: () => import('./(app)/listings/[id]/request'),
  },

  '/rentals/incoming': {
    in: 'rentals',
    tab: 'Incoming',
    query: ['q', 'state', 'view', ...ORDER],
    load: () => import('./(app)/(sections)/rentals/incoming'),
  },
  '/rentals/outgoing': {
    in: 'rentals',
    tab: 'Outgoing',
    query: ['q', 'state', 'view', ...ORDER],
    load: () => import('./(app)/(sections)/rentals/outgoing'),
  },
  '/rentals': { in: 'rentals', load: () => import('./(app)/(sections)/rentals/index') },
  '/rentals/:id': { load: () => import('./(app)/rentals/[id]/index') },
  '/rentals/:id/edit': { load: () => import('./(app)/rentals/[id]/edit') },
  '/rentals/:id/rate': { load: () => import('./(app)/rentals/[id]/rate') },

  '/customers': {
    in: 'sections',
    query: ['q', 'view', ...ORDER],
    load: () => import('./(app)/(sections)/customers'),
  },
  '/customers/import': { load: () => import('./(app)/customers/import') },
  '/customers/new': { load: () => import('./(app)/customers/new') },
  '/customers/:id': { load: () => import('./(app)/customers/[id]/index') },
  '/customers/:id/edit': { load: () => import('./(app)/customers/[id]/edit') },

  '/contracts': {
    query: ['q', 'view', 'customerId'],
    load: () => import('./(app)/contracts/index'),
  },
  '/contracts/new': {
    query: ['customerId', 'machineId', 'from'],
    load: () => import('./(app)/contracts/new'),
  },
  '/contracts/:id': { load: () => import('./(app)/contracts/[id]/index') },
  '/contracts/:id/edit': { load: () => import('./(app)/contracts/[id]/edit') },

  '/work-orders': {
    in: 'sections',
    query: ['state', 'assignee', ...ORDER],
    load: () => import('./(app)/(sections)/work-orders'),
  },
  '/work-orders/new': {
    query: ['machineId', 'description'],
    load: () => import('./(app)/work-orders/new'),
  },
  '/work-orders/:id': { load: () => import('./(app)/work-orders/[id]/index') },
  '/work-orders/:id/edit': { query: ['only'], load: () => import('./(app)/work-orders/[id]/edit') },

  '/invoices': {
    in: 'sections',
    query: ['side', ...MONEY_FILTERS, ...ORDER],
    load: () => import('./(app)/(sections)/invoices'),
  },
  '/invoices/new': { query: ['customerId'], load: () => import('./(app)/invoices/new') },
  '/invoices/:id': { load: () => import('./(app)/invoices/[id]/index') },
  '/invoices/:id/edit': { load: () => import('./(app)/invoices/[id]/edit') },
  '/receipts/new': {
    query: ['customerId', 'invoiceId', 'amount', 'method', 'receivedOn', 'reference'],
    load: () => import('./(app)/receipts/new'),
  },
  '/receipts/:id': { load: () => import('./(app)/receipts/[id]') },
  '/held': { load: () => import('./(app)/held/index') },
  '/held/:id': { load: () => import('./(app)/held/[id]') },
  '/payments': {
    in: 'sections',
    query: ['view', ...MONEY_FILTERS, ...ORDER],
    load: () => import('./(app)/(sections)/payments'),
  },
  '/cash-book': { query: ['from', 'to', 'method'], load: () => import('./(app)/cash-book') },
  '/chasing': { load: () => import('./(app)/chasing') },
  '/balances': { query: ['on'], load: () => import('./(app)/balances') },
  '/accountant': { query: ['from', 'to'], load: () => import('./(app)/accountant') },
  '/close-books': { query: ['through'], load: () => import('./(app)/close-books') },
  '/statement': { query: ['customer', 'from', 'to'], load: () => import('./(app)/statement') },

  '/team': { in: 'sections', load: () => import('./(app)/(sections)/team') },
  '/join': { query: ['code'], load: () => import('./(app)/join') },
  '/settings': { in: 'sections', load: () => import('./(app)/(sections)/settings') },
  '/setup': { load: () => import('./(app)/setup') },
  '/business-details': { load: () => import('./(app)/business-details') },
  '/saved-charges': { load: () => import('./(app)/saved-charges') },

  '*': { in: 'root', load: () => import('./+not-found') },
} as const satisfies Record<string, ScreenEntry<keyof typeof NAVIGATORS | 'root'>>;
