import { Injectable } from '@nestjs/common';
import type { Customer, Day, LinkableCustomer } from '@rigyard/core';
import type { PageWindow } from '../../common/paging';
import { Database } from '../../database/database';
import {
  aliased,
  allOf,
  cast,
  containing,
  oneOf,
  qb,
  sql,
  total,
  type Condition,
  type Expression,
  type Value,
} from '../../database/sql';
import { IS_OPEN, OWED } from '../invoices/invoice.sql';

type ByName = PageWindow<[string, string]>;

const eb = aliased<{ c: 'customers'; u: 'users'; i: 'invoices' }>();

const lower = (text: Value<string>): Expression<string> => sql`lower(${text})`;

/** The rows of a page that goes by the alphabet, then by `key`. */
const byName = (
  name: Expression<string>,
  key: Expression<string>,
  q: string | undefined,
  { after }: ByName,
): Condition =>
  allOf(
    q && eb(name, 'ilike', containing(q)),
    after && eb(eb.refTuple(lower(name), key), '>', eb.tuple(lower(after[0]), after[1])),
  );

const rentersFrom = (businessId: string) =>
  qb
    .selectFrom('users as u')
    .select('u.display_name as name')
    .where(
      'u.id',
      'in',
      qb
        .selectFrom('rentals')
        .select('renter_user_id')
        .where('owner_business_id', '=', businessId)
        .where('state', 'in', oneOf(['approved', 'active', 'returned', 'completed'])),
    );

@Injectable()
export class CustomersRepository {
  constructor(private readonly db: Database) {}

  invoiced(
    businessId: string,
    today: Day,
    q: string | undefined,
    window: ByName,
  ): Promise<Customer[]> {
    const name = eb.ref('c.name');
    const page = qb
      .selectFrom('customers as c')
      .selectAll()
      .where('c.business_id', '=', businessId)
      .where(byName(name, eb.ref('c.key'), q, window))
      .orderBy(lower(name))
      .orderBy('c.key')
      .limit(window.take);
    const owed = eb
      .selectFrom('invoices as i')
      .select([total(OWED).as('balance'), total(OWED, eb('i.due_date', '<', today)).as('overdue')])
      .where('i.business_id', '=', businessId)
      .whereRef('i.customer_key', '=', 'c.key')
      .where(IS_OPEN);
    return this.db.rows(
      qb
        .selectFrom(page.as('c'))
        .crossJoinLateral(owed.as('owed'))
        .select([
          'c.key',
          'c.user_id as userId',
          'c.invoice_count as invoiceCount',
          'c.name',
          'owed.balance',
          'owed.overdue',
        ])
        .orderBy(lower(name))
        .orderBy('c.key'),
      { isSearch: !!q },
    );
  }

  linkable(businessId: string, q: string | undefined, window: ByName): Promise<LinkableCustomer[]> {
    const name = eb.ref('u.display_name');
    const key = cast(eb.ref('u.id'), 'text');
    return this.db.rows(
      rentersFrom(businessId)
        .select('u.id as userId')
        .where(byName(name, key, q, window))
        .orderBy(lower(name))
        .orderBy(key)
        .limit(window.take),
      { isSearch: !!q },
    );
  }

  renter(businessId: string, userId: string): Promise<{ name: string } | undefined> {
    return this.db.row(rentersFrom(businessId).where('u.id', '=', userId));
  }

  async nameOf(userId: string): Promise<string> {
    const { name } = await this.db.one(
      qb.selectFrom('users').select('display_name as name').where('id', '=', userId),
    );
    return name;
  }
}
