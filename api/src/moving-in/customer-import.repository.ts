import { Injectable } from '@nestjs/common';
import type { Instant } from '@rigyard/core';
import { insertMany, type NewRow } from '../database/bulk';
import { Database } from '../database/database';
import { anyOf, arrayOf, lit, qb, type RowOf } from '../database/sql';
import { analyzeAfterCommit } from '../imports/analyze';
import type { Arrival, KnownCustomer } from './match-customers';

const PAGE_ROWS = 500;

const KNOWN = qb.selectFrom('customers as c').select((eb) => [
  'c.id',
  'c.key',
  'c.user_id as userId',
  'c.name',
  'c.email',
  'c.phone',
  'c.address',
  'c.tax_number as taxNumber',
  arrayOf(
    eb.selectFrom('customer_aliases as a').select('a.key').whereRef('a.survivor_id', '=', 'c.id'),
  ).as('aliases'),
  eb
    .selectFrom('invoices as i')
    .select(({ fn }) => fn.sum<number>('i.total').as('owed'))
    .whereRef('i.customer_id', '=', 'c.id')
    .where('i.source_type', '=', lit('opening_balance'))
    .where('i.state', '<>', lit('void'))
    .as('owed'),
  eb
    .selectFrom('held_records as h')
    .select(({ fn }) => fn.sum<number>('h.amount').as('credit'))
    .whereRef('h.customer_id', '=', 'c.id')
    .where('h.kind', '=', lit('imported'))
    .as('credit'),
]);

@Injectable()
export class CustomerImportRepository {
  constructor(private readonly db: Database) {}

  /** A page at a time, so that other requests get in between. */
  async *known(businessId: string): AsyncGenerator<KnownCustomer> {
    for (let after: string | undefined = ''; after !== undefined;) {
      const page: RowOf<typeof KNOWN>[] = await this.db.rows(
        KNOWN.where('c.business_id', '=', businessId)
          .where('c.listed', '=', true)
          .where('c.key', '>', after)
          .orderBy('c.key')
          .limit(PAGE_ROWS),
      );
      for (const { key, aliases, owed, credit, ...customer } of page) {
        const opening = (owed ?? credit) === null ? null : (owed ?? 0) - (credit ?? 0);
        yield { ...customer, keys: [key, ...aliases], opening };
      }
      after = page[PAGE_ROWS - 1]?.key;
    }
  }

  lock(ids: string[]): Promise<void> {
    return this.db.run(
      qb.selectFrom('customers').select('id').where('id', '=', anyOf(ids)).forNoKeyUpdate(),
    );
  }

  add(businessId: string, arrivals: Arrival[], at: Instant): Promise<void> {
    const rows = arrivals.map((customer) => ({
      id: customer.id,
      business_id: businessId,
      key: customer.key,
      name: customer.name,
      contact_name: customer.contactName,
      email: customer.email,
      phone: customer.phone,
      address: customer.address,
      tax_number: customer.taxNumber,
      days_to_pay: customer.daysToPay,
      tax_rate_pct: customer.taxRatePct,
      notes: customer.notes,
      created_at: at,
    }));
    return this.db.run(insertMany('customers', rows));
  }

  addAliases(rows: NewRow<'customer_aliases'>[]): Promise<void> {
    return this.db.run(
      insertMany('customer_aliases', rows).onConflict((conflict) => conflict.doNothing()),
    );
  }

  analyzeAfterCommit(): void {
    analyzeAfterCommit(this.db, ['customers', 'customer_sums', 'invoices']);
  }
}
