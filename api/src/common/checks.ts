import { Injectable } from '@nestjs/common';
import { insertSelect, type SelectFor } from '../database/bulk';
import { Database, type Query } from '../database/database';
import { anyOf, lit, qb, sql, type RawBuilder, type Subquery, type Tables } from '../database/sql';

export interface Finding {
  businessId: string | null;
  /** A sentence for the operator. */
  problem: string;
}

export interface Check {
  /** At most `limit`. It must judge each record at one moment, since the server may be running. */
  find(db: Database, limit: number): Promise<Finding[]>;
  /** For what is derived: works it out again from its sources. It opens its own transactions. */
  rebuild?(db: Database): Promise<void>;
}

/** A `find` that is one statement, and so sees one moment. */
export const foundBy =
  (findings: Subquery<{ business_id: string | null; problem: string }>): Check['find'] =>
  (db, limit) =>
    db.rows(
      qb
        .selectFrom(findings.as('found'))
        .select(['business_id as businessId', 'problem'])
        .distinct()
        .orderBy('business_id')
        .orderBy('problem')
        .limit(limit),
    );

/** A `find` that says one thing of each business that has any such row. */
export const saying = (problem: string, wrong: Subquery<{ business_id: string }>): Check['find'] =>
  foundBy(qb.selectFrom(wrong.as('wrong')).select(['business_id', lit(problem).as('problem')]));

/** The rows that only one of the two gives. They must list their columns in the same order. */
export const mismatches = <Shape>(
  stored: Subquery<Shape>,
  expected: Subquery<NoInfer<Shape>>,
): RawBuilder<Shape> => sql`(
  WITH stored AS ${stored}, expected AS ${expected}
  (TABLE stored EXCEPT TABLE expected) UNION ALL (TABLE expected EXCEPT TABLE stored))`;

/** A `rebuild` of one table. Writers wait for it, and then add their change to its result. */
export const rewrite =
  (table: keyof Tables, ...steps: Query<unknown>[]): Check['rebuild'] =>
  (db) =>
    db.transaction(async () => {
      await db.unchecked(sql`LOCK TABLE ${sql.table(table)} IN EXCLUSIVE MODE`);
      for (const step of steps) await db.run(step);
    });

/** A `rebuild` of a table that is derived whole. */
export const refill = <Table extends keyof Tables, Shape>(
  table: Table,
  rows: SelectFor<Tables[Table], Shape>,
): Check['rebuild'] =>
  rewrite(
    table,
    qb.deleteFrom<keyof Tables>(table),
    insertSelect<Tables, Table, unknown, Shape>(qb.insertInto(table), () => rows),
  );

/** What `rigyard verify` checks and `rigyard rebuild` puts right. Each feature adds its own. */
@Injectable()
export class Checks {
  private readonly checks: Check[] = [];

  constructor(private readonly db: Database) {}

  add(...checks: Check[]): void {
    this.checks.push(...checks);
  }

  /** A line each, under the business's name: at most `limit` from each check. */
  async problems(limit: number): Promise<string[]> {
    const findings: Finding[] = [];
    for (const check of this.checks) findings.push(...(await check.find(this.db, limit)));
    const ids = findings.flatMap(({ businessId }) => businessId ?? []);
    const businesses = await this.db.rows(
      qb.selectFrom('businesses').select(['id', 'name']).where('id', '=', anyOf(ids)),
    );
    const names = new Map<string | null, string>(businesses.map(({ id, name }) => [id, name]));
    return findings.map(
      ({ businessId, problem }) => `${names.get(businessId) ?? 'An unknown business'}: ${problem}`,
    );
  }

  async rebuild(): Promise<void> {
    for (const check of this.checks) await check.rebuild?.(this.db);
  }
}
