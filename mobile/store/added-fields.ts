import { NOTHING_OUTSTANDING } from '@rigyard/core';
import type {
  AppNotification,
  Business,
  BusinessDetails,
  Customer,
  HistoryEntry,
  Invoice,
  InvoiceSummary,
  Listing,
  ListingDetail,
  LedgerEntry,
  Machine,
  MachineFigures,
  MachineHints,
  MaintenanceDue,
  MaintenanceRecord,
  Membership,
  MeterReading,
  MoneySummary,
  OwnMembership,
  Payment,
  Rating,
  RatingTrend,
  Rental,
  Statement,
  StatementRow,
  User,
  WorkOrder,
} from '@rigyard/core';

interface Addition {
  /** The first word of a query's key, then the way down to the records. Lists are passed through. */
  places: string[];
  defaults: (old: never) => object;
}

const added = <Answer>(places: string[], defaults: (old: Answer) => Partial<Answer>): Addition => ({
  places,
  defaults,
});

/**
 * What answers have gained since a released app stored them. Besides the queries, `me` is the
 * stored session, and `queue.seen` the record that a queued edit was made to.
 */
const ADDED_FIELDS: Addition[] = [
  added<Machine>(['machine', 'machines.pages.items', 'fleet.machines'], () => ({
    unitNumber: '',
    typeName: '',
    description: '',
    notes: '',
    purchasedOn: null,
    purchasePrice: null,
    plans: [],
    expiries: [],
    hoursPerDay: null,
    weeklyRate: null,
    monthlyRate: null,
  })),
  added<MaintenanceRecord>(['maintenance-record', 'maintenance.pages.items', 'queue.seen'], () => ({
    planIds: [],
    settlesReminder: null,
    photos: [],
  })),
  added<MaintenanceDue>(
    ['maintenance-due.pages.items', 'work-order.machine', 'work-orders.pages.items.machine'],
    () => ({ unitNumber: '' }),
  ),
  added<WorkOrder>(['work-order', 'work-orders.pages.items'], () => ({ planned: [], topic: null })),
  added<MachineHints>(['machine-hints'], () => ({ typeNames: [] })),
  added<MachineFigures>(['machine-figures'], () => ({ hoursCarried: 0 })),
  added<MeterReading>(['readings.pages.items'], () => ({ meterReplaced: false })),
  added<Business>(['me.memberships.business', 'business-details'], () => ({
    phone: '',
    terms: '',
    logoUrl: null,
    phoneIsPublic: false,
    addressIsPublic: false,
    closedThrough: null,
  })),
  added<InvoiceSummary>(['invoice.invoice', 'invoices.pages.items'], (old) => ({
    customerId: null,
    accountUserId: old.customerUserId,
    writtenOff: 0,
  })),
  added<Invoice>(['invoice.invoice'], () => ({ daysToPay: null })),
  added<Customer>(['customers.pages.items'], ({ key }) => ({
    id: key,
    businessId: '',
    accountName: null,
    contactName: '',
    email: '',
    phone: '',
    address: '',
    taxNumber: '',
    daysToPay: null,
    taxRatePct: null,
    notes: '',
    credit: 0,
    deposits: 0,
    listed: true,
    archived: false,
    createdAt: new Date(0).toISOString(),
  })),
  added<Listing>(['listing', 'listings.pages.items'], () => ({
    weeklyRate: null,
    monthlyRate: null,
    inWorkshop: false,
    workshopUntil: null,
    typeName: '',
    businessRatingAvg: 0,
    businessRatingCount: 0,
    distanceKm: null,
    available: 1,
  })),
  added<Rental>(['rental', 'rentals.pages.items'], (old) => ({
    ...NOTHING_OUTSTANDING,
    origin: 'marketplace',
    contractId: old.id,
    contractNumber: '',
    customerId: old.renterUserId ?? '',
    reference: '',
    site: '',
    unitNumber: '',
    weeklyRate: null,
    monthlyRate: null,
    atRisk: false,
    workshopUntil: null,
    billThrough: null,
    pricedWithId: null,
    swappedForId: null,
    hireInvoiced: 0,
    invoiced: 0,
    owed: 0,
  })),
  added<BusinessDetails>(['business-details'], () => ({
    nextInvoiceNumber: 1,
    numberingLocked: true,
  })),
  added<ListingDetail>(['listing'], () => ({ description: '' })),
  added<Rating>(['rating', 'ratings.pages.items'], (old) => ({
    counter: false,
    hiredIn: old.month,
    replyHidden: false,
    hiddenFor: null,
  })),
  added<RatingTrend>(['rating-trend'], () => ({ counterUnanswered: 0 })),
  added<LedgerEntry>(['ledger.pages.items', 'dashboard.recentTransactions'], () => ({
    receiptId: null,
    receiptNumber: null,
    mistake: false,
  })),
  added<MoneySummary>(['money-summary'], ({ collected }) => ({
    broughtForward: 0,
    writtenOff: 0,
    heldOpening: 0,
    heldImported: 0,
    held: 0,
    received: collected,
  })),
  added<Statement>(['statement'], ({ to }) => ({ asOf: to, credit: 0, deposits: 0, heldRows: [] })),
  added<StatementRow>(['statement.rows'], () => ({ broughtForward: false })),
  added<User>(['me.user'], () => ({ emailVerified: false })),
  added<OwnMembership>(['me.memberships'], () => ({ isOnlyOwner: false })),
  added<Membership>(['me.memberships', 'team.pages.items'], () => ({ inviteMail: null })),
  added<AppNotification>(['notifications.pages.items'], () => ({ businessName: null })),
  added<Payment>(['invoice.invoice.payments'], () => ({ receiptId: null })),
  added<HistoryEntry>(['invoice.entries'], () => ({ receiptId: null, mistake: false })),
];

function filled(value: unknown, path: string[], defaults: Addition['defaults']): unknown {
  if (Array.isArray(value)) return value.map((item) => filled(item, path, defaults));
  if (typeof value !== 'object' || value === null) return value;
  const [step, ...rest] = path;
  if (step === undefined) return { ...defaults(value as never), ...value };
  return step in value
    ? { ...value, [step]: filled(Reflect.get(value, step), rest, defaults) }
    : value;
}

/** An answer that an earlier release stored, with defaults in the fields that it lacks. */
export function withAddedFields<Answer>(name: unknown, stored: Answer): Answer {
  let answer: unknown = stored;
  for (const { places, defaults } of ADDED_FIELDS) {
    for (const [first, ...path] of places.map((place) => place.split('.'))) {
      if (first === name) answer = filled(answer, path, defaults);
    }
  }
  return answer as Answer;
}
