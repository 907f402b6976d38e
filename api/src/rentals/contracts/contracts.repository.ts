import { Injectable } from '@nestjs/common';
import type { Charge, Contract } from '@rigyard/core';
import { BusinessLocks } from '../../common/business-locks';
import { Database } from '../../database/database';
import { anyOf, json, lit, qb, type Changes } from '../../database/sql';
import { LOCK_CONTRACT } from './contract.sql';

export interface NewContract
  extends
    Pick<Contract, 'businessId' | 'customerId' | 'number' | 'origin' | 'currency' | 'taxRatePct'>,
    Partial<Pick<Contract, 'reference' | 'site' | 'note'>> {
  charges: Charge[];
  createdAt: Date;
}

@Injectable()
export class ContractsRepository {
  constructor(
    private readonly db: Database,
    private readonly businessLocks: BusinessLocks,
  ) {}

  filingOf(id: string): Promise<Pick<Contract, 'businessId' | 'customerId'> | undefined> {
    return this.db.row(
      qb
        .selectFrom('contracts')
        .select(['business_id as businessId', 'customer_id as customerId'])
        .where('id', '=', id),
    );
  }

  lock(id: string): Promise<void> {
    return this.db.run(LOCK_CONTRACT({ id }));
  }

  /** Of these contracts, or of those that have booked the machine. It gives the contracts' ids. */
  async lockCustomersOf(
    businessId: string,
    which: { ids: string[] } | { machineId: string },
  ): Promise<string[]> {
    await this.businessLocks.alone(businessId);
    const contracts = await this.db.rows(
      'ids' in which
        ? qb
            .selectFrom('contracts')
            .select(['id', 'customer_id'])
            .where('id', '=', anyOf(which.ids))
            .where('business_id', '=', businessId)
        : qb
            .selectFrom('rentals')
            .select(['contract_id as id', 'customer_id'])
            .where('machine_id', '=', which.machineId)
            .where('state', '=', lit('approved')),
    );
    const customers = anyOf(contracts.map((contract) => contract.customer_id));
    await this.db.run(
      qb.selectFrom('customers').select('id').where('id', '=', customers).forNoKeyUpdate(),
    );
    return contracts.map(({ id }) => id);
  }

  hasEverHeldMoney(id: string): Promise<boolean> {
    return this.db.any(qb.selectFrom('held_balances').select('id').where('id', '=', id));
  }

  async bookedMachines(id: string): Promise<string[]> {
    const rows = await this.db.rows(
      qb
        .selectFrom('rentals as r')
        .innerJoin('bookings as k', 'k.rental_id', 'r.id')
        .select('k.machine_id')
        .where('r.contract_id', '=', id),
    );
    return rows.map((row) => row.machine_id);
  }

  async create({
    businessId,
    customerId,
    taxRatePct,
    createdAt,
    charges,
    ...same
  }: NewContract): Promise<string> {
    const row = {
      ...same,
      business_id: businessId,
      customer_id: customerId,
      tax_rate_pct: taxRatePct,
      charges: json(charges),
      created_at: createdAt,
    };
    return (await this.db.one(qb.insertInto('contracts').values(row).returning('id'))).id;
  }

  update(id: string, changes: Changes<'contracts'>): Promise<void> {
    return this.db.run(qb.updateTable('contracts').set(changes).where('id', '=', id));
  }

  async giveTo(id: string, customerId: string, taxRatePct: number): Promise<void> {
    const changes = { customer_id: customerId, tax_rate_pct: taxRatePct };
    await this.update(id, changes);
    const unhidden = { deleted_by_renter: false, archived_by_renter: false };
    await this.db.run(
      qb
        .updateTable('rentals')
        .set({ ...changes, ...unhidden })
        .where('contract_id', '=', id),
    );
  }

  async delete(id: string): Promise<void> {
    await this.db.run(qb.deleteFrom('rentals').where('contract_id', '=', id));
    await this.db.run(qb.deleteFrom('contracts').where('id', '=', id));
  }
}
