import { Injectable } from '@nestjs/common';
import type { Day, Money, MoneyMonth, MoneySummary } from '@rigyard/core';
import type { Period } from '../billing/ledger-scope';
import { IS_OPEN, OWED } from '../billing/invoices/invoice.sql';
import { Database } from '../database/database';
import { sql } from '../database/sql';

export type PeriodSums = Omit<MoneySummary, 'currency' | 'outstanding'>;

@Injectable()
export class SummaryRepository {
  constructor(private readonly db: Database) {}

  period(businessId: string, { from = '-infinity', to = 'infinity' }: Period): Promise<PeriodSums> {
    return this.db.one(sql`
      SELECT coalesce(sum(invoiced - credited - collected) FILTER (WHERE before), 0) AS opening,
        coalesce(sum(invoiced) FILTER (WHERE within), 0) AS invoiced,
        coalesce(sum(credited) FILTER (WHERE within), 0) AS credited,
        coalesce(sum(tax) FILTER (WHERE within), 0) AS tax,
        coalesce(sum(collected) FILTER (WHERE within), 0) AS collected,
        coalesce(sum(deposits), 0) AS "depositsToSettle"
      FROM (
        SELECT *, date < ${from} AS before, date BETWEEN ${from} AND ${to} AS within
        FROM money_days WHERE business_id = ${businessId}
      ) days`);
  }

  /** Only the months in which something happened. */
  months(businessId: string, from: Day): Promise<MoneyMonth[]> {
    return this.db.rows(sql`
      SELECT date_trunc('month', date::timestamp)::date AS month, sum(invoiced) AS invoiced,
        sum(credited) AS credited, sum(collected) AS collected
      FROM money_days WHERE business_id = ${businessId} AND date >= ${from} GROUP BY 1`);
  }

  owedByDueDate(businessId: string): Promise<{ dueDate: Day; count: number; balance: Money }[]> {
    return this.db.rows(sql`
      SELECT i.due_date AS "dueDate", sum(i.count) AS count, sum(${OWED}) AS balance
      FROM invoice_sums i WHERE i.business_id = ${businessId} AND ${IS_OPEN} GROUP BY 1`);
  }

  async overdueCount(businessId: string, today: Day): Promise<number> {
    const { count } = await this.db.one<{ count: number }>(sql`
      SELECT coalesce(sum(i.count), 0) AS count FROM invoice_sums i
      WHERE i.business_id = ${businessId} AND ${IS_OPEN} AND i.due_date < ${today}`);
    return count;
  }
}
