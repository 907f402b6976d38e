type Id = string | null | undefined;

/** Every query's name, and what follows it in its key. Filters come last, as one object. */
interface QueryParts {
  'account-names': [businessId: Id];
  ageing: [businessId: Id, day: object];
  availability: [businessId: Id, days: string, filters: object];
  balances: [businessId: Id, day: object];
  bookings: [machineId: Id];
  'business-details': [id: Id];
  'cash-book': [businessId: Id, filters: object];
  'cash-book-totals': [businessId: Id, filters: object];
  closings: [businessId: Id];
  contract: [id: Id];
  contracts: [businessId: Id, filters: object];
  'credit-offer': [rentalId: Id, figures: object];
  customer: [id: Id];
  'customer-reminders': [id: Id];
  customers: [businessId: Id, filters: object];
  dashboard: [businessId: Id];
  fleet: [businessId: Id];
  'fleet-report': [businessId: Id, period: object];
  held: [customerId: Id];
  'held-history': [customerId: Id];
  'held-list': [businessId: Id];
  'held-totals': [businessId: Id];
  handovers: [rentalId: Id];
  invoice: [id: Id];
  'invoice-totals': [businessId: Id, filters: object];
  invoices: [businessId: Id, filters: object];
  ledger: [businessId: Id, filters: object];
  'ledger-totals': [businessId: Id, filters: object];
  listing: [machineId: Id];
  listings: [filters: object];
  machine: [id: Id];
  'machine-documents': [id: Id];
  'machine-figures': [id: Id];
  'machine-hints': [businessId: Id, filters: object];
  'machine-history': [id: Id];
  machines: [businessId: Id, filters?: string];
  maintenance: [machineId: Id];
  'maintenance-due': [businessId: Id];
  'maintenance-record': [id: Id];
  map: [pin: object];
  'market-currencies': [];
  member: [id: Id];
  'money-chart': [businessId: Id];
  'money-summary': [businessId: Id, period: object];
  'notification-settings': [];
  notifications: [];
  'open-invoices': [customerId: Id];
  'overdue-customers': [businessId: Id];
  'rated-machines': [businessId: Id, filters: object];
  rating: [id: Id];
  'rating-offer': [token: Id];
  'rating-trend': [businessId: Id];
  ratings: [subject: object, filters: object];
  readings: [machineId: Id];
  receipt: [id: Id];
  receipts: [customerId: Id, filters: object];
  'recent-work': [orderId: Id];
  'reminder-schedule': [businessId: Id];
  rental: [id: Id];
  rentals: [side: string, businessId: Id, machineId: Id, filters: object];
  'saved-charges': [businessId: Id];
  'similar-customers': [businessId: Id, filters: object];
  'renter-facts': [rentalId: Id];
  'service-plan': [id: Id];
  'service-plans': [businessId: Id];
  sharing: [recordId: Id];
  statement: [businessId: Id, filters: object];
  'still-open': [businessId: Id, day: object];
  'tax-summary': [businessId: Id, period: object];
  team: [businessId: Id, filters: object];
  today: [businessId: Id];
  towns: [filters: object];
  unread: [];
  'work-order': [id: Id];
  'work-orders': [businessId: Id, filters: object];
  'yard-profile': [businessId: Id];
}

export type QueryName = keyof QueryParts;

export type AppQueryKey = { [Name in QueryName]: readonly [Name, ...QueryParts[Name]] }[QueryName];

/** All queries of a name, those of one record or business, or the account and its memberships. */
export type Touched = QueryName | readonly [name: QueryName, id: string] | 'me';

/** The lists and sums that show each kind of record. A new one joins its group here. */
export const VIEWS_OF = {
  invoices: [
    'invoices',
    'invoice-totals',
    'still-open',
    'contract',
    'contracts',
    'today',
    'dashboard',
  ],
  money: [
    'fleet-report',
    'ageing',
    'balances',
    'cash-book',
    'cash-book-totals',
    'credit-offer',
    'customer',
    'customers',
    'held',
    'held-history',
    'held-list',
    'held-totals',
    'ledger',
    'ledger-totals',
    'machine-figures',
    'money-chart',
    'money-summary',
    'open-invoices',
    'overdue-customers',
    'receipt',
    'receipts',
    'statement',
    'tax-summary',
  ],
  mail: ['sharing', 'overdue-customers'],
  bookings: ['availability', 'bookings', 'listing', 'listings'],
  rentals: ['rentals', 'contract', 'contracts', 'today', 'customers', 'dashboard'],
  workOrders: ['work-orders', 'dashboard'],
  machines: [
    'availability',
    'dashboard',
    'listing',
    'listings',
    'machine',
    'machine-figures',
    'machine-hints',
    'fleet-report',
    'handovers',
    'machine-documents',
    'machine-history',
    'machines',
    'maintenance',
    'maintenance-due',
    'maintenance-record',
    'readings',
    'recent-work',
    'service-plan',
    'service-plans',
  ],
  ratings: ['ratings', 'rating-trend', 'rated-machines', 'listing', 'listings', 'yard-profile'],
} as const satisfies Record<string, readonly QueryName[]>;
