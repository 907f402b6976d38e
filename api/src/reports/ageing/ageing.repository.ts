import { Injectable } from '@nestjs/common';
import { AGEING_BUCKETS, type Day, type Money } from '@rigyard/core';
import { IS_OPEN, OWED } from '../../billing/invoices/invoice.sql';
import type { PageWindow } from '../../common/paging';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import {
  aliased,
  allOf,
  cast,
  countAll,
  jsonArrayFrom,
  lit,
  qb,
  sql,
  total,
  type Expression,
  type RowOf,
  type Value,
} from '../../database/sql';
import { isOwedOn } from './owed.sql';

export interface OwedByAge {
  /** A place in `AGEING_BUCKETS`. */
  bucket: number;
  count: number;
  balance: Money;
}

const LATE_FROM = AGEING_BUCKETS.slice(1).map(({ fromDaysLate }) => lit(fromDaysLate));

const bucketOn = (day: Value<Day>, dueDate: Expression<Day | null>) =>
  sql<number>`width_bucket(${cast(day, 'date')} - ${dueDate}, ARRAY[${sql.join(LATE_FROM)}])`.as(
    'bucket',
  );

const byAge = (day: Value<Day>) =>
  qb
    .selectFrom('owed_spans as o')
    .where(isOwedOn(day))
    .select(({ eb, ref }) => [
      bucketOn(day, ref('o.due_date')),
      countAll(eb('o.balance', '>', lit(0))).as('count'),
      total(ref('o.balance')).as('balance'),
    ])
    .groupBy('bucket');

const eb = aliased<{ c: 'customers' }>();

interface PageValues {
  businessId: string;
  on: Day;
  afterName?: string;
  afterId?: string;
  take: number;
}

const CUSTOMERS = compileOnce((p: Params<PageValues>) => {
  const heldThen = qb
    .selectFrom('held_records as h')
    .select(({ ref }) => total(ref('h.amount')).as('held'))
    .where('h.customer_id', '=', eb.ref('c.id'))
    .where('h.date', '<=', p.on);
  const held = sql<Money>`${heldThen}`;
  const owed = qb
    .selectFrom('owed_spans as o')
    .where(isOwedOn(p.on))
    .select('o.since')
    .where('o.customer_id', '=', eb.ref('c.id'));
  const chosen = qb
    .selectFrom('customers as c')
    .select(['c.id', 'c.name', 'c.folded_name'])
    .where(
      allOf(
        eb('c.business_id', '=', p.businessId),
        // With EXISTS the planner would read every business's spans, to hash them.
        eb(owed.limit(lit(1)), 'is not', null).or(held, '<>', lit(0)),
        p.afterName &&
          p.afterId &&
          eb(eb.refTuple('c.folded_name', 'c.id'), '>', eb.tuple(p.afterName, p.afterId)),
      ),
    )
    .orderBy('c.folded_name')
    .orderBy('c.id')
    .limit(p.take);
  return qb
    .selectFrom(chosen.as('c'))
    .select([
      'c.id',
      'c.name',
      'c.folded_name as foldedName',
      held.as('held'),
      jsonArrayFrom(byAge(p.on).where('o.customer_id', '=', eb.ref('c.id'))).as('owed'),
    ])
    .orderBy('c.folded_name')
    .orderBy('c.id');
});

const openSums = (businessId: string) =>
  qb.selectFrom('invoice_sums as i').where('i.business_id', '=', businessId).where(IS_OPEN);

@Injectable()
export class AgeingRepository {
  constructor(private readonly db: Database) {}

  now(businessId: string, today: Day): Promise<OwedByAge[]> {
    return this.db.rows(
      openSums(businessId)
        .select(({ ref }) => [
          bucketOn(today, ref('i.due_date')),
          total(ref('i.count')).as('count'),
          total(OWED).as('balance'),
        ])
        .groupBy('bucket'),
    );
  }

  on(businessId: string, day: Day): Promise<OwedByAge[]> {
    return this.db.rows(byAge(day).where('o.business_id', '=', businessId));
  }

  customers(
    businessId: string,
    on: Day,
    { after, take }: PageWindow<[string, string]>,
  ): Promise<RowOf<typeof CUSTOMERS>[]> {
    return this.db.rows(
      CUSTOMERS({ businessId, on, afterName: after?.[0], afterId: after?.[1], take }),
    );
  }

  async overdueCount(businessId: string, today: Day): Promise<number> {
    const { count } = await this.db.one(
      openSums(businessId)
        .select(({ ref }) => total(ref('i.count')).as('count'))
        .where('i.due_date', '<', today),
    );
    return count;
  }
}
