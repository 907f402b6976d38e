import { Injectable } from '@nestjs/common';
import {
  BOOK_KINDS,
  ENTRY_KINDS,
  HELD_KINDS,
  HELD_MOVEMENTS,
  sideOf,
  signIn,
  type BookKind,
  type CashBookTotals,
  type Day,
  type MoneySummary,
  type TaxSummary,
} from '@rigyard/core';
import { signByKind } from '../billing/history/entry.sql';
import type { Period } from '../common/period';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import {
  aliased,
  calc,
  lit,
  oneOf,
  qb,
  sql,
  total,
  type Condition,
  type Expression,
  type RawBuilder,
  type Subquery,
} from '../database/sql';

const eb = aliased<{ s: 'movement_sums' }>();
const AMOUNT = eb.ref('s.amount');

interface Signs {
  applies: Condition;
  times: (amount: Expression<number>) => RawBuilder<number>;
}

function signsOf<Kind extends BookKind>(kinds: Kind[], signOf: (kind: Kind) => number): Signs {
  const signed = kinds.filter((kind) => signOf(kind) !== 0);
  const sign = signByKind(eb.ref('s.kind'), kinds, signOf);
  return {
    applies: eb('s.kind', 'in', oneOf<BookKind>(signed)),
    times: (amount) => calc`${sign} * ${amount}`,
  };
}

const INVOICED = signsOf(ENTRY_KINDS, (kind) => signIn('invoiced', kind));
const TAXED = signsOf(ENTRY_KINDS, (kind) => signIn('tax', kind));
const HELD = signsOf(HELD_KINDS, (kind) => HELD_MOVEMENTS[kind].sign);
const CASH = signsOf(BOOK_KINDS, (kind) => sideOf('money', kind));

type Values = { businessId: string; from: Day; to: Day };

const valuesOf = (businessId: string, { from = '-infinity', to = 'infinity' }: Period): Values => ({
  businessId,
  from,
  to,
});

const through = (p: Params<Values>) =>
  qb
    .selectFrom('movement_sums as s')
    .where('s.business_id', '=', p.businessId)
    .where('s.date', '<=', p.to);

const within = (p: Params<Values>) => through(p).where('s.date', '>=', p.from);

export const onAccount = (
  p: Params<Values>,
): Subquery<Pick<MoneySummary, 'broughtForward' | 'heldOpening' | 'heldImported' | 'held'>> =>
  through(p)
    .select([
      sql<number>`${within(p)
        .select(total(INVOICED.times(AMOUNT)).as('invoiced'))
        .where(eb.ref('s.brought_forward'))}`.as('broughtForward'),
      total(HELD.times(AMOUNT), eb('s.date', '<', p.from)).as('heldOpening'),
      total(AMOUNT, eb('s.kind', '=', lit('imported')).and('s.date', '>=', p.from)).as(
        'heldImported',
      ),
      total(HELD.times(AMOUNT)).as('held'),
    ])
    .where(HELD.applies);

const TAX_BY_RATE = compileOnce((p: Params<Values>) =>
  within(p)
    .select([
      's.tax_rate_pct as taxRatePct',
      total(TAXED.times(calc`${AMOUNT} - ${eb.ref('s.tax')}`)).as('sales'),
      total(TAXED.times(eb.ref('s.tax'))).as('tax'),
    ])
    .where(TAXED.applies)
    .where(eb.not('s.brought_forward'))
    .groupBy('s.tax_rate_pct')
    .orderBy('s.tax_rate_pct', 'desc'),
);

const CASH_BY_METHOD = compileOnce((p: Params<Values>) =>
  within(p)
    .select([eb.ref('s.method').$notNull().as('method'), total(CASH.times(AMOUNT)).as('amount')])
    .where(CASH.applies)
    .where('s.method', '<>', lit('held'))
    .groupBy('s.method')
    .orderBy('s.method'),
);

@Injectable()
export class MovementSumsRepository {
  constructor(private readonly db: Database) {}

  taxByRate(businessId: string, period: Period): Promise<TaxSummary['rates']> {
    return this.db.rows(TAX_BY_RATE(valuesOf(businessId, period)));
  }

  cashByMethod(businessId: string, period: Period): Promise<CashBookTotals['byMethod']> {
    return this.db.rows(CASH_BY_METHOD(valuesOf(businessId, period)));
  }
}
