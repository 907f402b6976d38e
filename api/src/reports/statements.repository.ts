import { Injectable } from '@nestjs/common';
import type { Day, Money, Statement, StatementRow } from '@rigyard/core';
import { inPeriod, type Period } from '../billing/ledger-scope';
import { SELLER_TODAY } from '../billing/invoices/invoice.sql';
import { Database } from '../database/database';
import { sql, type Sql } from '../database/sql';

type Parties = Pick<Statement, 'seller' | 'customerName' | 'customerDetails'>;

const ofCustomer = (businessId: string, customerKey: string): Sql =>
  sql`e.business_id = ${businessId} AND e.customer_key = ${customerKey}`;

@Injectable()
export class StatementsRepository {
  constructor(private readonly db: Database) {}

  /** The business as it is now, and the customer as on their latest sent invoice. */
  parties(businessId: string, customerKey: string): Promise<Parties | undefined> {
    return this.db.row(sql`
      SELECT ${SELLER_TODAY} AS seller, i.customer_name AS "customerName",
        i.customer_details AS "customerDetails"
      FROM customers c JOIN businesses b ON b.id = c.business_id
      JOIN invoices i ON i.business_id = c.business_id AND i.seq = c.last_seq
      WHERE c.business_id = ${businessId} AND c.key = ${customerKey}`);
  }

  async owedBefore(businessId: string, customerKey: string, day: Day): Promise<Money> {
    const { owed } = await this.db.one<{ owed: Money }>(sql`
      SELECT coalesce(sum(s.invoiced - s.credited - s.collected), 0) AS owed
      FROM invoice_entries e, day_share(e.kind, e.amount, e.tax, e.deposit) s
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
      FROM invoice_entries e JOIN invoices i ON i.id = e.invoice_id
      WHERE ${ofCustomer(businessId, customerKey)} AND ${inPeriod('e.date', period)}
      ORDER BY e.date, e.seq LIMIT ${take}`);
  }
}
