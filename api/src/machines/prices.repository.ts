import { Injectable } from '@nestjs/common';
import type { Money } from '@rigyard/core';
import { Database } from '../database/database';
import { raw, sql, type Sql } from '../database/sql';

const shifted = (column: string, digits: number): Sql =>
  sql`round(${raw(column)} * 10::numeric ^ ${digits}::integer)`;

@Injectable()
export class PricesRepository {
  constructor(private readonly db: Database) {}

  /** Moves the decimal point of every machine price and maintenance cost, and gives the largest. */
  async shift(businessId: string, digits: number, now: Date): Promise<Money> {
    // A rate above zero stays above zero, so that a listed machine stays listed.
    const machines = await this.db.one<{ largest: Money }>(sql`
      WITH changed AS (
        UPDATE machines SET daily_rate = greatest(${shifted('daily_rate', digits)}, least(daily_rate, 1)),
          deposit = ${shifted('deposit', digits)}, updated_at = ${now}
        WHERE business_id = ${businessId} RETURNING greatest(daily_rate, deposit) AS amount
      ) SELECT coalesce(max(amount), 0) AS largest FROM changed`);
    const records = await this.db.one<{ largest: Money }>(sql`
      WITH changed AS (
        UPDATE maintenance_records SET cost = ${shifted('cost', digits)}, updated_at = ${now}
        WHERE machine_id IN (SELECT id FROM machines WHERE business_id = ${businessId}) RETURNING cost
      ) SELECT coalesce(max(cost), 0) AS largest FROM changed`);
    return Math.max(machines.largest, records.largest);
  }
}
