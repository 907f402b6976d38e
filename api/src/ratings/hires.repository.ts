import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { isTrue, lit, qb } from '../database/sql';
import { activeMembership } from '../memberships/membership.sql';
import { LOCK_CONTRACT } from '../rentals/contracts/contract.sql';
import { RENTAL_THAT_IS_RATED } from './rating.sql';

/** A contract, as someone who would rate it finds it. */
export interface HireToRate {
  contractId: string;
  isCounter: boolean;
  /** Null until it can be rated. */
  rentalId: string | null;
  machineId: string | null;
  businessId: string;
  businessName: string;
  timeZone: string;
  /** The customer's. */
  accountId: string | null;
  isMember: boolean;
}

@Injectable()
export class HiresToRateRepository {
  constructor(private readonly db: Database) {}

  ofRental(rentalId: string, userId: string): Promise<HireToRate | undefined> {
    return this.db.row(
      qb
        .selectFrom('rentals as r')
        .innerJoin('businesses as b', 'b.id', 'r.owner_business_id')
        .innerJoin('customers as c', 'c.id', 'r.customer_id')
        .select((eb) => [
          'r.contract_id as contractId',
          isTrue(eb('r.origin', '=', lit('counter'))).as('isCounter'),
          RENTAL_THAT_IS_RATED.as('rentalId'),
          'r.machine_id as machineId',
          'b.id as businessId',
          'b.name as businessName',
          'b.time_zone as timeZone',
          'c.user_id as accountId',
          isTrue(eb.exists(activeMembership(eb.ref('b.id'), userId))).as('isMember'),
        ])
        .where('r.id', '=', rentalId),
    );
  }

  /** Undefined for an invoice that is void, or is not a hire's. */
  async rentalBilledBy(invoiceId: string): Promise<string | undefined> {
    const row = await this.db.row(
      qb
        .selectFrom('invoices')
        .select('source_id')
        .where('id', '=', invoiceId)
        .where('source_type', '=', lit('rental'))
        .where('state', '<>', lit('void')),
    );
    return row?.source_id ?? undefined;
  }

  /** A rating marks all of a contract's rentals, whose locks come after this one. */
  lockContract(id: string): Promise<void> {
    return this.db.run(LOCK_CONTRACT({ id }));
  }
}
