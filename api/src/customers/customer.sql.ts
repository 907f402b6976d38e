import { cast, qb, sql, type RawBuilder, type Value } from '../database/sql';

export const CUSTOMER_COLUMNS = [
  'c.id',
  'c.business_id as businessId',
  'c.key',
  'c.user_id as userId',
  'c.name',
  'c.contact_name as contactName',
  'c.email',
  'c.phone',
  'c.address',
  'c.tax_number as taxNumber',
  'c.days_to_pay as daysToPay',
  'c.tax_rate_pct as taxRatePct',
  'c.notes',
  'c.listed',
  'c.archived',
  'c.invoice_count as invoiceCount',
  'c.created_at as createdAt',
] as const;

export const CUSTOMERS = qb.selectFrom('customers as c').select(CUSTOMER_COLUMNS);

/** The id that a customer's id, key or merged id leads to today. Null if it is not this business's. */
export const customerOf = (businessId: Value<string>, idOrKey: Value<string>): RawBuilder<string> =>
  sql`(SELECT customer_of(${businessId}, ${cast(idOrKey, 'text')}))`;
