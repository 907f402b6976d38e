import { Injectable } from '@nestjs/common';
import type { LedgerEntry, LedgerQuery, LedgerTotals } from '@rigyard/core';
import { inScope, inPeriod, type LedgerScope } from '../billing/ledger-scope';
import type { PageWindow } from '../common/paging';
import { Database } from '../database/database';
import { allOf, empty, raw, sql, type Sql } from '../database/sql';

export type LedgerRow = LedgerEntry & { seq: number };
export type LedgerWindow = PageWindow<[string, number]>;

/** The columns in which entries and card attempts differ. Both go under the alias `r`. */
interface Source {
  day: string;
  customerKey: string;
}

const ENTRIES: Source = { day: 'r.date', customerKey: 'r.customer_key' };
const ATTEMPTS: Source = {
  day: 'r.received_on',
  customerKey: '(SELECT customer_key FROM invoices WHERE id = r.invoice_id)',
};

const matching = (scope: LedgerScope, query: LedgerQuery, { day, customerKey }: Source): Sql =>
  allOf(
    inScope('r', scope),
    inPeriod(day, query),
    query.method && sql`r.method = ${query.method}`,
    query.customer && sql`${raw(customerKey)} = ${query.customer}`,
  );

@Injectable()
export class LedgerRepository {
  constructor(private readonly db: Database) {}

  page(
    scope: LedgerScope,
    query: LedgerQuery,
    { after, take }: LedgerWindow,
  ): Promise<LedgerRow[]> {
    const newest = (source: Source): Sql => {
      const day = raw(source.day);
      const older = after && sql`(${day}, r.seq) < (${after[0]}, ${after[1]})`;
      return sql`${allOf(matching(scope, query, source), older)}
        ORDER BY ${day} DESC, r.seq DESC LIMIT ${take}`;
    };
    const attempts = sql`UNION ALL (
      SELECT r.seq, r.id::text, r.status, r.amount, r.received_on, r.invoice_id, r.id, r.method,
        r.test_card, r.reference, coalesce(r.failure_reason, ''), r.actor_name, r.created_at
      FROM payments r WHERE r.status IN ('pending', 'failed') AND ${newest(ATTEMPTS)})`;
    return this.db.rows(sql`
      SELECT l.*, i.currency, i.number AS "invoiceNumber", i.customer_name AS "customerName",
        i.seller ->> 'name' AS "businessName"
      FROM ((
        SELECT r.seq,
          r.payment_id || CASE r.kind WHEN 'payment' THEN '' ELSE '-' || r.position END AS id,
          r.kind, CASE r.kind WHEN 'payment' THEN r.amount ELSE -r.amount END AS amount, r.date,
          r.invoice_id AS "invoiceId", r.payment_id AS "paymentId", r.method,
          r.test_card AS "testCard", r.reference, r.reason, r.actor_name AS "actorName",
          r.created_at AS "createdAt"
        FROM invoice_entries r WHERE r.payment_id IS NOT NULL AND ${newest(ENTRIES)})
        ${query.attempts ? attempts : empty}
      ) l JOIN invoices i ON i.id = l."invoiceId"
      ORDER BY l.date DESC, l.seq DESC LIMIT ${take}`);
  }

  /** A business's currency is fixed once it has an invoice, so the invoices need not be read. */
  totals(scope: LedgerScope, query: LedgerQuery): Promise<LedgerTotals[]> {
    return this.db.rows(sql`
      SELECT b.currency, sum(received) AS received, sum(reversed) AS reversed,
        sum(refunded) AS refunded, sum(received - reversed - refunded) AS collected
      FROM (
        SELECT r.business_id,
          coalesce(sum(r.amount) FILTER (WHERE r.kind = 'payment'), 0) AS received,
          coalesce(sum(r.amount) FILTER (WHERE r.kind = 'reversal'), 0) AS reversed,
          coalesce(sum(r.amount) FILTER (WHERE r.kind = 'refund'), 0) AS refunded
        FROM invoice_entries r
        WHERE r.payment_id IS NOT NULL AND ${matching(scope, query, ENTRIES)} GROUP BY 1
      ) sums JOIN businesses b ON b.id = sums.business_id
      GROUP BY b.currency ORDER BY b.currency`);
  }
}
