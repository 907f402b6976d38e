import { Injectable } from '@nestjs/common';
import { Slices } from '../common/turns/slices';
import type { Touched } from '../common/turns/undo.repository';
import { Database } from '../database/database';
import { anyOf, qb, sql } from '../database/sql';

const OF_INVOICES: Touched = {
  invoices: ['id', 'customer_id', 'account_user_id'],
  invoice_entries: ['invoice_id', 'position', 'customer_id', 'customer_user_id'],
  payments: ['invoice_id', 'id', 'customer_user_id'],
  owed_spans: ['invoice_id', 'since', 'customer_id'],
};

const OF_CONTRACTS: Touched = {
  contracts: ['id', 'customer_id'],
  rentals: ['contract_id', 'id', 'customer_id'],
};

/** Moves, in slices, the records of which a merged customer may have thousands. */
@Injectable()
export class RefilingRepository {
  constructor(
    private readonly db: Database,
    private readonly slices: Slices,
  ) {}

  /** It also opens the invoices of both to the account. */
  async moveInvoices(mergedId: string, survivorId: string, userId: string | null): Promise<void> {
    const invoices = await this.db.rows(
      qb
        .selectFrom('invoices')
        .select('id')
        .where('customer_id', '=', anyOf([mergedId, survivorId]))
        .where((eb) =>
          eb('customer_id', '=', mergedId).or(
            eb(
              eb.fn.coalesce(eb.val(userId), 'account_user_id'),
              'is distinct from',
              eb.ref('account_user_id'),
            ),
          ),
        )
        .orderBy('seq'),
    );
    await this.slices.save(
      { touched: OF_INVOICES },
      invoices.map(({ id }) => id),
      (ids) =>
        this.db.unchecked(
          sql`SELECT refile_invoices(${ids}, ${mergedId}, ${survivorId}, ${userId})`,
        ),
    );
  }

  async moveContracts(mergedId: string, survivorId: string): Promise<void> {
    const contracts = await this.db.rows(
      qb.selectFrom('contracts').select('id').where('customer_id', '=', mergedId).orderBy('id'),
    );
    const moved = { customer_id: survivorId };
    await this.slices.save(
      { touched: OF_CONTRACTS },
      contracts.map(({ id }) => id),
      async (ids) => {
        await this.db.run(qb.updateTable('contracts').set(moved).where('id', '=', anyOf(ids)));
        await this.db.run(
          qb.updateTable('rentals').set(moved).where('contract_id', '=', anyOf(ids)),
        );
      },
    );
  }
}
