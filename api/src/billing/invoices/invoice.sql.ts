import { sql } from '../../database/sql';

// These read `invoices i` (or `invoice_sums i`), joined to `businesses b`, and `payments p`.

export const IS_OPEN = sql`i.state IN ('sent', 'partially_paid')`;

/** Of an invoice that is open. */
export const OWED = sql`(i.total - i.credited - i.paid)`;

export const BUSINESS_NAME = sql`coalesce(i.seller ->> 'name', b.name)`;

export const SELLER_TODAY = sql`jsonb_build_object('name', b.name, 'address', b.address,
  'taxNumber', b.tax_number, 'howToPay', b.how_to_pay)`;

export const INVOICE_COLUMNS = sql`i.id, i.seq, i.business_id AS "businessId",
  ${BUSINESS_NAME} AS "businessName", b.time_zone AS "timeZone", i.number,
  i.customer_user_id AS "customerUserId", i.customer_name AS "customerName",
  i.source_type AS "sourceType", i.source_id AS "sourceId", i.state, i.currency, i.subtotal,
  i.tax_rate_pct AS "taxRatePct", i.tax, i.total, i.paid, i.credited, i.pending,
  i.credited_subtotal AS "creditedSubtotal",
  i.deposit_to_settle AS "depositToSettle", i.due_date AS "dueDate", i.issued_at AS "issuedAt",
  i.issued_on AS "issuedOn"`;

export const CHAIN_COLUMNS = sql`i.seal, i.entry_count AS "entryCount"`;

const AS_INSTANT = sql`'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

/** Moments are written out here, so that they read the same in a row and inside JSON. */
export const PAYMENT_COLUMNS = sql`p.id, p.invoice_id AS "invoiceId", p.amount, i.currency,
  p.method, p.status, p.processor_ref AS "processorRef", p.received_on AS "receivedOn", p.reference,
  p.refunded, to_char(p.reversed_at, ${AS_INSTANT}) AS "reversedAt",
  p.failure_reason AS "failureReason", p.test_card AS "testCard",
  to_char(p.created_at, ${AS_INSTANT}) AS "createdAt"`;
