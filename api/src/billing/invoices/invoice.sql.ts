import { OPEN_INVOICE_STATES, type Instant, type Seller } from '@rigyard/core';
import {
  aliased,
  calc,
  jsonBuildObject,
  oneOf,
  onlyIf,
  qb,
  sql,
  type Expression,
  type RawBuilder,
} from '../../database/sql';

const eb = aliased<{ i: 'invoices'; b: 'businesses'; p: 'payments' }>();
const summed = aliased<{ i: 'invoices' | 'invoice_sums' }>();

export const IS_OPEN = summed('i.state', 'in', oneOf(OPEN_INVOICE_STATES));

/** Of an invoice that is open. */
export const OWED = calc`${summed.ref('i.total')} - ${summed.ref('i.credited')} - ${summed.ref('i.paid')}`;

/** An invoice names its customer only once it is sent, so a draft stays hidden even when discarded. */
export const SENT_TO = onlyIf(eb('i.issued_at', 'is not', null), eb.ref('i.account_user_id'));

/** Null until the invoice is sent. */
export const SELLER_NAME = eb.ref('i.seller', '->>').key('name');

export const BUSINESS_NAME = eb.fn.coalesce(SELLER_NAME, 'b.name');

const unlessBlank = (text: Expression<string>): RawBuilder<string | null> =>
  sql`nullif(${text}, '')`;

const LETTERHEAD = jsonBuildObject({
  name: eb.ref('b.name'),
  address: eb.ref('b.address'),
  taxNumber: eb.ref('b.tax_number'),
  howToPay: eb.ref('b.how_to_pay'),
  phone: unlessBlank(eb.ref('b.phone')),
  terms: unlessBlank(eb.ref('b.terms')),
  logo: onlyIf(
    eb('b.logo_url', 'is not', null),
    jsonBuildObject({ url: eb.ref('b.logo_url'), sha256: eb.ref('b.logo_sha256') }),
  ),
} satisfies Record<keyof Seller, unknown>);

export const SELLER_TODAY: RawBuilder<Seller> = sql`json_strip_nulls(${LETTERHEAD})`;

export const INVOICES = qb
  .selectFrom('invoices as i')
  .innerJoin('businesses as b', 'b.id', 'i.business_id')
  .select([
    'i.id',
    'i.seq',
    'i.business_id as businessId',
    BUSINESS_NAME.as('businessName'),
    'b.time_zone as timeZone',
    'i.number',
    'i.customer_id as customerId',
    'i.customer_user_id as customerUserId',
    'i.account_user_id as accountUserId',
    'i.customer_name as customerName',
    'i.source_type as sourceType',
    'i.source_id as sourceId',
    'i.state',
    'i.currency',
    'i.subtotal',
    'i.tax_rate_pct as taxRatePct',
    'i.tax',
    'i.total',
    'i.paid',
    'i.credited',
    'i.written_off as writtenOff',
    'i.pending',
    'i.credited_subtotal as creditedSubtotal',
    'i.deposit_to_settle as depositToSettle',
    'i.due_date as dueDate',
    'i.issued_at as issuedAt',
    'i.issued_on as issuedOn',
  ]);

export const asInstant = <Moment extends Instant | null>(
  moment: Expression<Moment>,
): RawBuilder<Moment> => sql`to_char(${moment}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Moments are written out here, so that they read the same in a row and inside JSON. */
export const PAYMENT_COLUMNS = [
  'p.id',
  'p.invoice_id as invoiceId',
  'p.receipt_id as receiptId',
  'p.amount',
  'i.currency',
  'p.method',
  'p.status',
  'p.processor_ref as processorRef',
  'p.received_on as receivedOn',
  'p.reference',
  'p.refunded',
  asInstant(eb.ref('p.reversed_at')).as('reversedAt'),
  'p.failure_reason as failureReason',
  'p.test_card as testCard',
  asInstant(eb.ref('p.created_at')).as('createdAt'),
] as const;
