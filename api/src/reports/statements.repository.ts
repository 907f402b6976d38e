import { Injectable } from '@nestjs/common';
import {
  printedDetailsOf,
  type Day,
  type Money,
  type Statement,
  type StatementRow,
} from '@rigyard/core';
import { entryAdds } from '../billing/history/entry.sql';
import { SELLER_TODAY } from '../billing/invoices/invoice.sql';
import { inPeriod, type Period } from '../billing/ledger-scope';
import { customerOf } from '../customers/customer.sql';
import { Database } from '../database/database';
import { calc, lit, qb, total } from '../database/sql';

type Parties = Pick<Statement, 'seller' | 'customerName' | 'customerDetails'>;

const ENTRY_OWED = calc`${entryAdds('invoiced')} - ${entryAdds('credited')} - ${entryAdds('collected')}`;

const entriesOf = (businessId: string, customerKey: string) =>
  qb
    .selectFrom('invoice_entries as e')
    .where('e.customer_id', '=', customerOf(businessId, customerKey));

@Injectable()
export class StatementsRepository {
  constructor(private readonly db: Database) {}

  /** Both as they are now. A customer with no address has the one on their latest invoice. */
  async parties(businessId: string, customerKey: string): Promise<Parties | undefined> {
    const row = await this.db.row(
      qb
        .selectFrom('customers as c')
        .innerJoin('businesses as b', 'b.id', 'c.business_id')
        .select(({ selectFrom }) => [
          SELLER_TODAY.as('seller'),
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
        ])
        .where('c.id', '=', customerOf(businessId, customerKey)),
    );
    if (!row) return undefined;
    const customerDetails = printedDetailsOf(row) || (row.lastPrinted ?? '');
    return { seller: row.seller, customerName: row.name, customerDetails };
  }

  async owedBefore(businessId: string, customerKey: string, day: Day): Promise<Money> {
    const { owed } = await this.db.one(
      entriesOf(businessId, customerKey)
        .select(total(ENTRY_OWED).as('owed'))
        .where('e.date', '<', day),
    );
    return owed;
  }

  /** Oldest first, with amounts that have no sign yet. */
  entries(
    businessId: string,
    customerKey: string,
    period: Period,
    take: number,
  ): Promise<Omit<StatementRow, 'balance'>[]> {
    return this.db.rows(
      entriesOf(businessId, customerKey)
        .innerJoin('invoices as i', 'i.id', 'e.invoice_id')
        .select([
          'e.kind',
          'e.date',
          'i.id as invoiceId',
          'i.number as invoiceNumber',
          'e.credit_number as creditNumber',
          'e.method',
          'e.test_card as testCard',
          'e.reference',
          'e.amount',
          'e.seal',
        ])
        .where(({ ref }) => inPeriod(ref('e.date'), period))
        .orderBy('e.date')
        .orderBy('e.seq')
        .limit(take),
    );
  }
}
