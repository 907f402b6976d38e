import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { raw, sql, type Sql } from '../../database/sql';

export interface Finding {
  businessName: string;
  problem: string;
}

// Each is one statement, so it sees one moment even while the server takes payments.

const numberGaps = (prefix: 'INV' | 'CN', numbers: Sql): Sql => {
  const named = (serial: string): Sql => raw(`'${prefix}-' || to_char(${serial}, 'FM99999900000')`);
  // The counter's next value ends the run, so that numbers missing from the end show as a gap too.
  return sql`
    SELECT business_id, CASE
        WHEN serial IS NULL THEN number || ' is not a proper number.'
        WHEN number IS NOT NULL AND serial > counter THEN number || ' is beyond the counter.'
        WHEN serial = previous + 2 THEN ${named('serial - 1')} || ' is missing.'
        ELSE ${named('previous + 1')} || ' to ' || ${named('serial - 1')} || ' are missing.'
      END AS problem
    FROM (
      SELECT n.*, coalesce(c.value, 0) AS counter,
        lag(serial, 1, 0::bigint) OVER (PARTITION BY n.business_id ORDER BY serial) AS previous
      FROM (
        SELECT business_id, number, substring(number FROM '-([0-9]{5,11})$')::bigint AS serial
        FROM (${numbers}) given
        UNION ALL SELECT business_id, NULL, value + 1 FROM counters WHERE name = ${prefix}
      ) n LEFT JOIN counters c ON c.business_id = n.business_id AND c.name = ${prefix}
    ) numbered
    WHERE serial IS NULL OR number IS NOT NULL AND serial > counter OR serial > previous + 1`;
};

const STRAY_RECORDS = sql`
  SELECT r.business_id, coalesce(i.number || ': A ' || r.noun || ' is filed under the wrong business or customer.',
    'A ' || r.noun || ' belongs to an invoice that is gone.') AS problem
  FROM (
    SELECT invoice_id, business_id, customer_user_id, NULL AS customer_key, 'payment' AS noun FROM payments
    UNION ALL
    SELECT invoice_id, business_id, customer_user_id, customer_key, 'history entry' FROM invoice_entries
  ) r LEFT JOIN invoices i ON i.id = r.invoice_id
  WHERE (r.business_id, r.customer_user_id) IS DISTINCT FROM (i.business_id, i.customer_user_id)
    OR r.customer_key <> i.customer_key`;

const UNCOUNTED_ENTRIES = sql`
  SELECT i.business_id, i.number || ': Entry ' || e.position || ' is not counted on the invoice.' AS problem
  FROM invoice_entries e JOIN invoices i ON i.id = e.invoice_id WHERE e.position > i.entry_count`;

const WRONG_DAYS = sql`
  SELECT business_id, 'The totals of ' || date || ' do not match the ledger.' AS problem
  FROM (
    SELECT business_id, date, -invoiced AS invoiced, -credited AS credited, -tax AS tax,
      -collected AS collected, -deposits AS deposits FROM money_days
    UNION ALL SELECT e.business_id, e.date, s.*
    FROM invoice_entries e, day_share(e.kind, e.amount, e.tax, e.deposit) s
  ) shares
  GROUP BY business_id, date
  HAVING (sum(invoiced), sum(credited), sum(tax), sum(collected), sum(deposits)) <> (0, 0, 0, 0, 0)`;

const WRONG_SUMS = sql`
  SELECT DISTINCT business_id, 'The invoice totals do not match the invoices.' AS problem
  FROM (
    SELECT business_id, state, due_date, issued_on, -count AS count, -total AS total,
      -credited AS credited, -paid AS paid FROM invoice_sums
    UNION ALL SELECT business_id, state, due_date, issued_on, 1, total, credited, paid FROM invoices
  ) shares
  GROUP BY business_id, state, due_date, issued_on
  HAVING (sum(count), sum(total), sum(credited), sum(paid)) <> (0, 0, 0, 0)`;

const WRONG_CUSTOMERS = sql`
  SELECT DISTINCT business_id, 'The list of customers does not match the invoices.' AS problem
  FROM customers c FULL JOIN (
    SELECT DISTINCT ON (business_id, customer_key) business_id, customer_key AS key, customer_user_id,
      customer_name, seq, count(*) OVER (PARTITION BY business_id, customer_key)
    FROM invoices WHERE issued_at IS NOT NULL ORDER BY business_id, customer_key, seq DESC
  ) i USING (business_id, key)
  WHERE (c.user_id, c.name, c.last_seq, c.invoice_count)
    IS DISTINCT FROM (i.customer_user_id, i.customer_name, i.seq, i.count)`;

const CHECKS = [
  numberGaps('INV', sql`SELECT business_id, number FROM invoices`),
  numberGaps(
    'CN',
    sql`SELECT business_id, credit_number AS number FROM invoice_entries WHERE kind = 'credit'`,
  ),
  STRAY_RECORDS,
  UNCOUNTED_ENTRIES,
  WRONG_DAYS,
  WRONG_SUMS,
  WRONG_CUSTOMERS,
];

@Injectable()
export class VerifyRepository {
  constructor(private readonly db: Database) {}

  /** What is wrong between invoices, at most `limit` findings of each kind. */
  async findingsAcrossInvoices(limit: number): Promise<Finding[]> {
    const findings: Finding[] = [];
    for (const check of CHECKS) {
      const found = await this.db.rows<Finding>(sql`
        SELECT coalesce(b.name, 'An unknown business') AS "businessName", found.problem
        FROM (${check}) found LEFT JOIN businesses b ON b.id = found.business_id
        ORDER BY 1, 2 LIMIT ${limit}`);
      findings.push(...found);
    }
    return findings;
  }
}
