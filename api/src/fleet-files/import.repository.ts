import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { sql } from '../database/sql';
import type { Identity } from './match-fleet';

@Injectable()
export class ImportRepository {
  constructor(private readonly db: Database) {}

  /** Two imports of one file take turns, so that the second sees the first one's machines. */
  lockBusiness(businessId: string): Promise<{ currency: string }> {
    return this.db.one(
      sql`SELECT currency FROM businesses WHERE id = ${businessId} FOR NO KEY UPDATE`,
    );
  }

  identities(businessId: string): Promise<Identity[]> {
    return this.db.rows(
      sql`SELECT name, make, model, serial FROM machines WHERE business_id = ${businessId}`,
    );
  }

  /** Tells the planner the new sizes, a table at a time so that other requests get in between. */
  analyzeAfterCommit(): void {
    this.db.afterCommit(async () => {
      await this.db.rows(sql`ANALYZE machines`);
      await this.db.rows(sql`ANALYZE meter_readings`);
      await this.db.rows(sql`ANALYZE machine_changes`);
    });
  }
}
