import { Injectable } from '@nestjs/common';
import type { Day, MoneyMonth } from '@rigyard/core';
import type { Period } from '../common/period';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import { calc, qb, sql, total, type RowOf } from '../database/sql';
import { onAccount } from './movement-sums.repository';

type PeriodParams = Params<{ businessId: string; from: Day; to: Day }>;

const onInvoices = (p: PeriodParams) =>
  qb
    .selectFrom('money_days')
    .select(({ eb, ref }) => {
      const within = eb.between('date', p.from, p.to);
      const owed = calc`${ref('invoiced')} - ${ref('credited')} - ${ref('collected')}`;
      return [
        total(owed, eb('date', '<', p.from)).as('opening'),
        total(ref('invoiced'), within).as('invoiced'),
        total(ref('credited'), within).as('credited'),
        total(ref('written_off'), within).as('writtenOff'),
        total(ref('tax'), within).as('tax'),
        total(ref('collected'), within).as('collected'),
        total(ref('deposits')).as('depositsToSettle'),
      ];
    })
    .where('business_id', '=', p.businessId);

// One statement, so that all the figures are of the same moment.
const PERIOD = compileOnce((p: PeriodParams) =>
  qb.selectFrom([onInvoices(p).as('invoices'), onAccount(p).as('account')]).selectAll(),
);

export type PeriodSums = RowOf<typeof PERIOD>;

@Injectable()
export class SummaryRepository {
  constructor(private readonly db: Database) {}

  period(businessId: string, { from = '-infinity', to = 'infinity' }: Period): Promise<PeriodSums> {
    return this.db.one(PERIOD({ businessId, from, to }));
  }

  /** Only the months in which something happened. */
  months(businessId: string, from: Day): Promise<MoneyMonth[]> {
    return this.db.rows(
      qb
        .selectFrom('money_days')
        .select(({ ref }) => [
          sql<Day>`date_trunc('month', ${ref('date')}::timestamp)::date`.as('month'),
          total(ref('invoiced')).as('invoiced'),
          total(ref('credited')).as('credited'),
          total(ref('collected')).as('collected'),
        ])
        .where('business_id', '=', businessId)
        .where('date', '>=', from)
        .groupBy('month'),
    );
  }
}
