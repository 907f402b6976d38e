import { Injectable } from '@nestjs/common';
import type { Day, InvoiceListQuery, InvoiceTotals } from '@rigyard/core';
import type { PageWindow } from '../../common/paging';
import { Database } from '../../database/database';
import { allOf, containing, sql, type Sql } from '../../database/sql';
import { inScope, inPeriod, type LedgerScope } from '../ledger-scope';
import { BUSINESS_NAME, INVOICE_COLUMNS, IS_OPEN, OWED } from './invoice.sql';
import type { InvoiceRow } from './invoices.repository';

export interface InvoiceSearch {
  scope: LedgerScope;
  query: InvoiceListQuery;
  /** One day for a business. A customer's bills have one for each time zone they come from. */
  today: Day | Record<string, Day>;
}

const isOverdue = (today: InvoiceSearch['today']): Sql =>
  typeof today === 'string'
    ? sql`${IS_OPEN} AND i.due_date < ${today}`
    : sql`${IS_OPEN} AND i.due_date < (${JSON.stringify(today)}::jsonb ->> b.time_zone)::date`;

const flagged = (wanted: boolean | undefined, condition: Sql): Sql | undefined => {
  if (wanted === undefined) return undefined;
  return wanted ? condition : sql`NOT (${condition})`;
};

function matching({ scope, query, today }: InvoiceSearch): Sql {
  const isOwn = 'businessId' in scope;
  const otherParty = isOwn ? sql`i.customer_name` : BUSINESS_NAME;
  const text = query.q && containing(query.q);
  return allOf(
    inScope('i', scope),
    !isOwn && sql`i.issued_at IS NOT NULL`,
    query.state && sql`i.state = ${query.state}`,
    text && sql`i.number ILIKE ${text} OR ${otherParty} ILIKE ${text}`,
    flagged(query.unpaid, IS_OPEN),
    flagged(query.overdue, isOverdue(today)),
    flagged(query.depositToSettle, sql`i.deposit_to_settle > 0`),
    query.customer && sql`i.customer_key = ${query.customer}`,
    inPeriod('i.issued_on', query),
  );
}

/** `invoice_sums` knows an invoice's business, state and dates. Other filters need the invoices. */
const isSummed = ({ scope, query }: InvoiceSearch): boolean =>
  'businessId' in scope && !query.q && !query.customer && query.depositToSettle === undefined;

@Injectable()
export class InvoiceListRepository {
  constructor(private readonly db: Database) {}

  async page(search: InvoiceSearch, { after, take }: PageWindow<[number]>): Promise<InvoiceRow[]> {
    const span = await this.spanOfDates(search);
    return this.db.rows(sql`
      SELECT ${INVOICE_COLUMNS} FROM invoices i JOIN businesses b ON b.id = i.business_id
      WHERE ${allOf(matching(search), span, after && sql`i.seq < ${after[0]}`)}
      ORDER BY i.seq DESC LIMIT ${take}`);
  }

  totals(search: InvoiceSearch): Promise<InvoiceTotals[]> {
    const source = isSummed(search) ? sql`invoice_sums` : sql`(SELECT *, 1 AS count FROM invoices)`;
    return this.db.rows(sql`
      SELECT b.currency, sum(i.count) AS count, sum(i.credited) AS credited, sum(i.paid) AS paid,
        coalesce(sum(i.total) FILTER (WHERE i.state = 'draft'), 0) AS drafted,
        coalesce(sum(i.total) FILTER (WHERE i.state NOT IN ('draft', 'void')), 0) AS invoiced,
        coalesce(sum(${OWED}) FILTER (WHERE ${IS_OPEN}), 0) AS balance,
        coalesce(sum(${OWED}) FILTER (WHERE ${isOverdue(search.today)}), 0) AS overdue
      FROM ${source} i JOIN businesses b ON b.id = i.business_id
      WHERE ${matching(search)} GROUP BY 1 HAVING sum(i.count) > 0 ORDER BY 1`);
  }

  async timeZonesBilling(customerUserId: string): Promise<string[]> {
    const rows = await this.db.rows<{ timeZone: string }>(sql`
      SELECT DISTINCT time_zone AS "timeZone" FROM businesses
      WHERE id IN (SELECT business_id FROM invoices WHERE customer_user_id = ${customerUserId})`);
    return rows.map(({ timeZone }) => timeZone);
  }

  /** A list goes by `seq`, so a filter by date would otherwise read every newer invoice first. */
  private async spanOfDates(search: InvoiceSearch): Promise<Sql | undefined> {
    const { unpaid, overdue, from, to } = search.query;
    if (!isSummed(search) || !(unpaid || overdue || from || to)) return undefined;
    const { first, last } = await this.db.one<{ first: number; last: number }>(sql`
      SELECT coalesce(min(first), 0) AS first, coalesce(max(last), 0) AS last
      FROM (
        SELECT min(i.first_seq) AS first, max(i.last_seq) AS last FROM invoice_sums i
        WHERE ${matching(search)} GROUP BY i.state, i.due_date, i.issued_on HAVING sum(i.count) > 0
      ) groups`);
    return sql`i.seq BETWEEN ${first} AND ${last}`;
  }
}
