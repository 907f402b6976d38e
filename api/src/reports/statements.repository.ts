import { Injectable } from '@nestjs/common';
import type { Day, Money, Statement, StatementRow } from '@rigyard/core';
import { inPeriod, type Period } from '../billing/books';
import { SELLER_TODAY } from '../billing/invoice.sql';
import { Database } from '../database/database';
import { sql, type Sql } from '../database/sql';

type Parties = Pick<Statement, 'seller' | 'customerName' | 'customerDetails'>;

// The OFFSET makes the planner look entries up by invoice, and not read everybody's to join them.
const ENTRIES = sql`invoices i,
  LATERAL (SELECT * FROM invoice_entries WHERE invoice_id = i.id OFFSET 0) e`;

const ofCustomer = (businessId: string, customerKey: string): Sql =>
  sql`i.business_id = ${businessId} AND i.customer_key = ${customerKey}`;

@Injectable()
export class StatementsRepository {
  constructor(private readonly db: Database) {}

  /** The business as it is now, and the customer as on their latest sent invoice. */
  parties(businessId: string, customerKey: string): Promise<Parties | undefined> {
    return this.db.row(sql`
      SELECT ${SELLER_TODAY} AS seller, i.customer_name AS "customerName",
        i.customer_details AS "customerDetails"
      FROM invoices i JOIN businesses b ON b.id = i.business_id
      WHERE ${ofCustomer(businessId, customerKey)} AND i.issued_at IS NOT NULL
      ORDER BY i.seq DESC LIMIT 1`);
  }

  async owedBefore(businessId: string, customerKey: string, day: Day): Promise<Money> {
    const { owed } = await this.db.one<{ owed: Money }>(sql`
      SELECT coalesce(sum(s.invoiced - s.credited - s.collected), 0) AS owed
      FROM ${ENTRIES}, day_share(e.kind, e.amount, e.tax, e.deposit) s
      WHERE ${ofCustomer(businessId, customerKey)} AND e.date < ${day}`);
    return owed;
  }

  /** Oldest first, with amounts that have no sign yet. */
  entries(
    businessId: string,
    customerKey: string,
    period: Period,
    take: number,
  ): Promise<Omit<StatementRow, 'balance'>[]> {
    return this.db.rows(sql`
      SELECT e.kind, e.date, i.id AS "invoiceId", i.number AS "invoiceNumber",
        e.credit_number AS "creditNumber", e.method, e.test_card AS "testCard", e.reference,
        e.amount, e.seal
      FROM ${ENTRIES} WHERE ${ofCustomer(businessId, customerKey)} AND ${inPeriod('e.date', period)}
      ORDER BY e.date, e.seq LIMIT ${take}`);
  }
}
