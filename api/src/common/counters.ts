import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { sql } from '../database/sql';

/** Each business's numbers for invoices, credit notes and work orders: no gaps and no twins. */
@Injectable()
export class Counters {
  constructor(private readonly db: Database) {}

  /** Holds the counter until the transaction ends, so take every other lock first. */
  async next(
    businessId: string,
    prefix: 'INV' | 'CN' | 'WO',
  ): Promise<{ value: number; number: string }> {
    const { value } = await this.db.one<{ value: number }>(sql`
      INSERT INTO counters (business_id, name, value) VALUES (${businessId}, ${prefix}, 1)
      ON CONFLICT (business_id, name) DO UPDATE SET value = counters.value + 1
      RETURNING value`);
    return { value, number: `${prefix}-${String(value).padStart(5, '0')}` };
  }
}
