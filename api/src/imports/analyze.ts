import { giveWay } from '../common/turns/batches';
import type { Database } from '../database/database';
import { sql, type Tables } from '../database/sql';

/** Tells the planner the new sizes, a table at a time so that other requests get in between. */
export function analyzeAfterCommit(db: Database, tables: (keyof Tables)[]): void {
  db.afterCommit(async () => {
    for (const table of tables) {
      await giveWay();
      await db.unchecked(sql`ANALYZE ${sql.table(table)}`);
    }
  });
}
