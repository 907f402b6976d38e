import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { qb, type RowOf } from '../database/sql';

const TERMS = qb.selectFrom('businesses').select(['currency', 'tax_rate_pct as taxRatePct']);

type BusinessTerms = RowOf<typeof TERMS>;

/** A write's first lock. Either kind keeps the currency and tax rate still until it commits. */
@Injectable()
export class BusinessLocks {
  constructor(private readonly db: Database) {}

  /** For a write that stores amounts. Any number of them go on at once. */
  shared(businessId: string): Promise<BusinessTerms> {
    return this.db.one(TERMS.where('id', '=', businessId).forShare());
  }

  /** For writes that must take turns, such as changes to the team or any that locks several customers. */
  alone(businessId: string): Promise<BusinessTerms> {
    return this.db.one(TERMS.where('id', '=', businessId).forNoKeyUpdate());
  }
}
