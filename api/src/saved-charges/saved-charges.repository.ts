import { Injectable } from '@nestjs/common';
import type { CreateSavedChargeRequest, SavedCharge } from '@rigyard/core';
import { Database } from '../database/database';
import { qb, sql } from '../database/sql';

const COLUMNS = ['id', 'kind', 'description', 'unit_price as unitPrice'] as const;

const toColumns = ({ kind = 'charge', description, unitPrice }: CreateSavedChargeRequest) => ({
  kind,
  description,
  unit_price: unitPrice,
});

@Injectable()
export class SavedChargesRepository {
  constructor(private readonly db: Database) {}

  all(businessId: string): Promise<SavedCharge[]> {
    return this.db.rows(
      qb
        .selectFrom('saved_charges')
        .select(COLUMNS)
        .where('business_id', '=', businessId)
        .orderBy(({ ref }) => sql`fold(${ref('description')})`)
        .orderBy('id'),
    );
  }

  create(businessId: string, charge: CreateSavedChargeRequest): Promise<SavedCharge> {
    return this.db.one(
      qb
        .insertInto('saved_charges')
        .values({ business_id: businessId, ...toColumns(charge) })
        .returning(COLUMNS),
    );
  }

  update(charge: SavedCharge): Promise<SavedCharge> {
    return this.db.one(
      qb
        .updateTable('saved_charges')
        .set(toColumns(charge))
        .where('id', '=', charge.id)
        .returning(COLUMNS),
    );
  }

  delete(id: string): Promise<void> {
    return this.db.run(qb.deleteFrom('saved_charges').where('id', '=', id));
  }
}
