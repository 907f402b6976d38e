import { Injectable } from '@nestjs/common';
import {
  printedDetailsOf,
  type Day,
  type Statement,
  type StatementHeldRow,
  type StatementRow,
} from '@rigyard/core';
import { SELLER_TODAY } from '../billing/invoices/invoice.sql';
import { customerOf } from '../customers/customer.sql';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import { cast, isTrue, lit, lookUp, qb, sql, total, type RowOf } from '../database/sql';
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
  Pick<RowOf<typeof HEAD>, 'customerId' | 'opening' | 'heldOpening' | 'credit' | 'deposits'>;

type Rows = Dates & { customerId: string; take: number };

const ENTRIES = compileOnce((p: Params<Rows>) =>
  qb
    .selectFrom('invoice_entries as e')
    .crossJoinLateral(({ ref }) => lookUp('invoices', 'id', ref('e.invoice_id')).as('i'))
    .select((eb) => [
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
    .orderBy('e.date')
    .orderBy('e.seq')
    .limit(p.take),
);

const HELD = compileOnce((p: Params<Rows>) =>
  qb
    .selectFrom('held_records as h')
    .select(({ selectFrom }) => [
      'h.kind',
      'h.date',
      'h.amount',
      'h.contract_id as contractId',
      selectFrom('contracts as k')
        .select('k.number')
        .whereRef('k.id', '=', 'h.contract_id')
        .as('contractNumber'),
      selectFrom('receipts as r')
        .select('r.number')
        .whereRef('r.id', '=', 'h.receipt_id')
        .as('receiptNumber'),
      selectFrom('invoices as i')
        .select('i.number')
        .whereRef('i.id', '=', 'h.invoice_id')
        .as('invoiceNumber'),
      'h.method',
      'h.reference',
      'h.seal',
    ])
    .where('h.customer_id', '=', p.customerId)
    .where((eb) => eb.between('h.date', p.from, p.to))
    .orderBy('h.date')
    .orderBy('h.seq')
    .limit(p.take),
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
    return this.db.rows(ENTRIES(rows));
  }

  held(rows: Rows): Promise<Omit<StatementHeldRow, 'balance'>[]> {
    return this.db.rows(HELD(rows));
  }
}
