import { Injectable } from '@nestjs/common';
import { totalsOf, type Instant, type Money } from '@rigyard/core';
import { Slices } from '../common/turns/slices';
import { Database } from '../database/database';
import { anyOf, json, sql, type Row, type Tables } from '../database/sql';

export interface Restating {
  /** An amount in the new currency, refused if it would be over the limit. */
  amount(old: Money): Money;
  requireWithinLimit(total: Money): void;
  now: Instant;
}

type Rule<Type> = (old: Type, restating: Restating) => Type;

type OwnedTable = {
  [Table in keyof Tables]: 'id' | 'business_id' extends keyof Tables[Table] ? Table : never;
}[keyof Tables];

type PricedColumns = {
  [Table in OwnedTable]?: { [Column in keyof Row<Table>]?: Rule<NonNullable<Row<Table>[Column]>> };
};

const amount: Rule<Money> = (old, restating) => restating.amount(old);

/** A rate above zero stays above zero, so that a listed machine stays listed. */
const rate: Rule<Money> = (old, restating) => Math.max(restating.amount(old), Math.min(old, 1));

const now: Rule<Instant> = (_, restating) => restating.now;

/** Every column that holds money before a business's currency is fixed, in lock order. A null stays null. */
const PRICED: PricedColumns = {
  machines: {
    daily_rate: rate,
    weekly_rate: rate,
    monthly_rate: rate,
    deposit: amount,
    purchase_price: amount,
    updated_at: now,
  },
  maintenance_records: { cost: amount, updated_at: now },
  saved_charges: { unit_price: amount },
  work_orders: {
    lines(old, restating) {
      const lines = old.map((line) => ({ ...line, unitPrice: restating.amount(line.unitPrice) }));
      restating.requireWithinLimit(totalsOf(lines, 0).subtotal);
      return lines;
    },
  },
};

@Injectable()
export class PricesRepository {
  constructor(
    private readonly db: Database,
    private readonly slices: Slices,
  ) {}

  async restate(businessId: string, restating: Restating): Promise<void> {
    for (const [table, rules] of Object.entries(PRICED)) {
      const rows = await this.db.unchecked<{ id: string }>(
        sql`SELECT id FROM ${sql.table(table)} WHERE business_id = ${businessId} ORDER BY id`,
      );
      await this.slices.save(
        { touched: { [table]: ['id', ...Object.keys(rules)] } },
        rows.map(({ id }) => id),
        (ids) => this.restateRows(table, rules as Record<string, Rule<unknown>>, ids, restating),
      );
    }
  }

  /** The names come from `PRICED`, where they are checked. */
  private async restateRows(
    name: string,
    rules: Record<string, Rule<unknown>>,
    ids: string[],
    restating: Restating,
  ): Promise<void> {
    const table = sql.table(name);
    const columns = sql.join(Object.keys(rules).map((column) => sql.ref(column)));
    const restated = sql.join(Object.keys(rules).map((column) => sql.ref(`restated.${column}`)));
    const rows = await this.db.unchecked<Record<string, unknown>>(sql`
      SELECT id, ${columns} FROM ${table} WHERE id = ${anyOf(ids)} ORDER BY id FOR NO KEY UPDATE`);
    for (const row of rows) {
      for (const [column, rule] of Object.entries(rules)) {
        if (row[column] !== null) row[column] = rule(row[column], restating);
      }
    }
    await this.db.unchecked(sql`
      UPDATE ${table} SET (${columns}) = ROW(${restated})
      FROM json_populate_recordset(NULL::${table}, ${json(rows)}) restated
      WHERE ${table}.id = restated.id AND ${table}.id = ${anyOf(ids)}`);
  }
}
