import { Injectable } from '@nestjs/common';
import {
  printedDetailsOf,
  STATEMENT_ROW_LIMIT,
  type Day,
  type Statement,
  type StatementHeldRow,
  type StatementRow,
} from '@rigyard/core';
import { HELD_NUMBERS } from '../billing/held/held.sql';
import { SELLER_TODAY } from '../billing/invoices/invoice.sql';
import { giveWay } from '../common/turns/batches';
import { customerOf } from '../customers/customer.sql';
import { compileOnce, type Params, type Statement as Query } from '../database/compile-once';
import { Database } from '../database/database';
import { allOf, cast, isTrue, lit, lookUp, qb, sql, total, type RowOf } from '../database/sql';
import { isOwedOn } from './ageing/owed.sql';

interface Dates {
  from: Day;
  to: Day;
}

const HEAD = compileOnce((p: Params<Dates & { businessId: string; customer: string }>) =>
  qb
    .selectFrom('customers as c')
    .innerJoin('businesses as b', 'b.id', 'c.business_id')
    .crossJoinLateral(({ ref }) =>
      qb
        .selectFrom('owed_spans as o')
        .where(isOwedOn(sql<Day>`${cast(p.from, 'date')} - 1`))
        .select((owed) => total(owed.ref('o.balance')).as('opening'))
        .where('o.customer_id', '=', ref('c.id'))
        .as('owed'),
    )
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('held_records as h')
        .select(({ eb, ref }) => [
          total(ref('h.amount'), eb('h.date', '<', p.from)).as('heldOpening'),
          total(ref('h.amount'), eb('h.contract_id', 'is', null)).as('credit'),
          total(ref('h.amount'), eb('h.contract_id', 'is not', null)).as('deposits'),
        ])
        .whereRef('h.customer_id', '=', 'c.id')
        .where('h.date', '<=', p.to)
        .as('held'),
    )
    .select(({ exists, selectFrom, or }) => {
      const beyondLimit = (['invoice_entries', 'held_records'] as const).map((table) =>
        selectFrom(table)
          .select('date')
          .whereRef('customer_id', '=', 'c.id')
          .where((eb) => eb.between('date', p.from, p.to))
          .offset(lit(STATEMENT_ROW_LIMIT)),
      );
      return isTrue(or(beyondLimit.map((rows) => exists(rows)))).as('isTooLong');
    })
    .select(({ selectFrom }) => [
      SELLER_TODAY.as('seller'),
      'c.id as customerId',
      'c.name',
      'c.address',
      'c.tax_number as taxNumber',
      selectFrom('invoices as i')
        .select('i.customer_details')
        .whereRef('i.customer_id', '=', 'c.id')
        .where('i.issued_at', 'is not', null)
        .orderBy('i.seq', 'desc')
        .limit(lit(1))
        .as('lastPrinted'),
      'owed.opening',
    ])
    .selectAll('held')
    .where('c.id', '=', customerOf(p.businessId, p.customer)),
);

type Head = Pick<Statement, 'seller' | 'customerName' | 'customerDetails'> &
  Pick<
    RowOf<typeof HEAD>,
    'customerId' | 'isTooLong' | 'opening' | 'heldOpening' | 'credit' | 'deposits'
  >;

type Rows = Dates & { customerId: string };

/** With `afterSeq`, it goes on after that row of the day `from`. */
type Batch = Rows & { afterSeq?: number };

const BATCH_ROWS = 500;

const ENTRIES = compileOnce((p: Params<Batch>) =>
  qb
    .selectFrom('invoice_entries as e')
    .crossJoinLateral(({ ref }) => lookUp('invoices', 'id', ref('e.invoice_id')).as('i'))
    .select((eb) => [
      'e.seq',
      'e.kind',
      'e.date',
      'i.id as invoiceId',
      'i.number as invoiceNumber',
      'e.credit_number as creditNumber',
      isTrue(eb('i.source_type', '=', lit('opening_balance'))).as('broughtForward'),
      'e.method',
      'e.test_card as testCard',
      'e.reference',
      'e.amount',
      'e.seal',
    ])
    .where('e.customer_id', '=', p.customerId)
    .where((eb) => eb.between('e.date', p.from, p.to))
    .where((eb) =>
      allOf(p.afterSeq && eb(eb.refTuple('e.date', 'e.seq'), '>', eb.tuple(p.from, p.afterSeq))),
    )
    .orderBy('e.date')
    .orderBy('e.seq')
    .limit(lit(BATCH_ROWS)),
);

const HELD = compileOnce((p: Params<Batch>) =>
  qb
    .selectFrom('held_records as h')
    .select([
      'h.seq',
      'h.kind',
      'h.date',
      'h.amount',
      'h.contract_id as contractId',
      ...HELD_NUMBERS,
      'h.method',
      'h.reference',
      'h.seal',
    ])
    .where('h.customer_id', '=', p.customerId)
    .where((eb) => eb.between('h.date', p.from, p.to))
    .where((eb) =>
      allOf(p.afterSeq && eb(eb.refTuple('h.date', 'h.seq'), '>', eb.tuple(p.from, p.afterSeq))),
    )
    .orderBy('h.date')
    .orderBy('h.seq')
    .limit(lit(BATCH_ROWS)),
);

@Injectable()
export class StatementsRepository {
  constructor(private readonly db: Database) {}

  /** Both parties as they are now. A customer with no address has the one on their latest invoice. */
  async head(businessId: string, customer: string, dates: Dates): Promise<Head | undefined> {
    const row = await this.db.row(HEAD({ businessId, customer, ...dates }));
    if (!row) return undefined;
    const { name, address, taxNumber, lastPrinted, ...rest } = row;
    return {
      ...rest,
      customerName: name,
      customerDetails: printedDetailsOf(row) || (lastPrinted ?? ''),
    };
  }

  /** Oldest first, with amounts that have no sign yet. */
  entries(rows: Rows): Promise<Omit<StatementRow, 'balance'>[]> {
    return this.all(ENTRIES, rows);
  }

  held(rows: Rows): Promise<Omit<StatementHeldRow, 'balance'>[]> {
    return this.all(HELD, rows);
  }

  private async all<Found extends { seq: number; date: Day }>(
    query: (batch: Batch) => Query<Found>,
    batch: Batch,
  ): Promise<Omit<Found, 'seq'>[]> {
    const found = await this.db.rows(query(batch));
    const rows = found.map(({ seq: _seq, ...row }) => row);
    const last = found[BATCH_ROWS - 1];
    if (!last) return rows;
    await giveWay();
    return [...rows, ...(await this.all(query, { ...batch, from: last.date, afterSeq: last.seq }))];
  }
}
