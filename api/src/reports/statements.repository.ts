import { Injectable } from '@nestjs/common';
import type { Day, Money, Statement, StatementRow } from '@rigyard/core';
import { entryAdds } from '../billing/history/entry.sql';
import { SELLER_TODAY } from '../billing/invoices/invoice.sql';
import { inPeriod, type Period } from '../billing/ledger-scope';
import { Database } from '../database/database';
import { calc, qb, total } from '../database/sql';

type Parties = Pick<Statement, 'seller' | 'customerName' | 'customerDetails'>;

const ENTRY_OWED = calc`${entryAdds('invoiced')} - ${entryAdds('credited')} - ${entryAdds('collected')}`;

const entriesOf = (businessId: string, customerKey: string) =>
  qb
    .selectFrom('invoice_entries as e')
    .where('e.business_id', '=', businessId)
    .where('e.customer_key', '=', customerKey);

@Injectable()
export class StatementsRepository {
  constructor(private readonly db: Database) {}

  /** The business as it is now, and the customer as on their latest sent invoice. */
  parties(businessId: string, customerKey: string): Promise<Parties | undefined> {
    return this.db.row(
      qb
        .selectFrom('customers as c')
        .innerJoin('businesses as b', 'b.id', 'c.business_id')
        .innerJoin('invoices as i', (join) =>
          join.onRef('i.business_id', '=', 'c.business_id').onRef('i.seq', '=', 'c.last_seq'),
        )
        .select([
          SELLER_TODAY.as('seller'),
          'i.customer_name as customerName',
          'i.customer_details as customerDetails',
        ])
        .where('c.business_id', '=', businessId)
        .where('c.key', '=', customerKey),
    );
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
