import { Injectable } from '@nestjs/common';
import { rolesThatCan, type Day } from '@rigyard/core';
import { creditHeld } from '../../billing/held/held.sql';
import { IS_OPEN, SELLER_TODAY } from '../../billing/invoices/invoice.sql';
import { readInBatches } from '../../common/turns/batches';
import { Database } from '../../database/database';
import { aliased, allOf, anyOf, isTrue, lit, oneOf, qb, type RowOf } from '../../database/sql';
import type { Sender } from '../../messages/mail';
import { UNPAID } from '../unpaid.sql';

const creditorOf = ({ businessId, userId }: Sender) =>
  qb
    .selectFrom('businesses as b')
    .select(({ selectFrom }) => [
      SELLER_TODAY.as('seller'),
      'b.currency',
      'b.time_zone as timeZone',
      selectFrom('memberships as m')
        .innerJoin('users as u', 'u.id', 'm.user_id')
        .select('u.email')
        .whereRef('m.business_id', '=', 'b.id')
        .where('m.status', '=', lit('active'))
        .where('m.role', 'in', oneOf(rolesThatCan('money.manage')))
        .where('u.email', 'is not', null)
        .orderBy((eb) => isTrue(eb('u.id', '=', userId)), 'desc')
        .orderBy((eb) => isTrue(eb('m.role', '=', lit('owner'))), 'desc')
        .orderBy('m.seq')
        .limit(lit(1))
        .as('replyTo'),
    ])
    .where('b.id', '=', businessId);

/** The business as its mail shows it. Replies go to the sender, or else to an owner. */
export type Creditor = RowOf<ReturnType<typeof creditorOf>>;

const DEBTS = UNPAID.select(['i.customer_id as customerId', 'i.pending']);

const DEBTORS = qb
  .selectFrom('customers as c')
  .select(({ ref }) => [
    'c.id',
    'c.name as customerName',
    'c.email',
    creditHeld(ref('c.id')).as('credit'),
  ]);

export type Debtor = RowOf<typeof DEBTORS> & { invoices: RowOf<typeof DEBTS>[] };

export interface DebtFilter {
  customerIds?: string[];
  invoiceIds?: string[];
  dueBefore?: Day;
}

@Injectable()
export class DebtsRepository {
  constructor(private readonly db: Database) {}

  creditor(sender: Sender): Promise<Creditor> {
    return this.db.one(creditorOf(sender));
  }

  /** Those who have such an invoice open, by name. */
  async debtors(
    businessId: string,
    { customerIds, invoiceIds, dueBefore }: DebtFilter,
  ): Promise<Debtor[]> {
    const eb = aliased<{ i: 'invoices' }>();
    const isWanted = allOf(
      eb('i.business_id', '=', businessId),
      customerIds && eb('i.customer_id', '=', anyOf(customerIds)),
      invoiceIds && eb('i.id', '=', anyOf(invoiceIds)),
      dueBefore && eb('i.due_date', '<', dueBefore),
    );
    const owing = qb
      .selectFrom('invoices as i')
      .select('i.customer_id')
      .where(IS_OPEN)
      .where(isWanted);
    const byName = await this.db.rows(
      qb.selectFrom('customers').select('id').where('id', 'in', owing).orderBy('folded_name'),
    );
    return readInBatches(byName, async (batch) => {
      const ids = anyOf(batch.map(({ id }) => id));
      const customers = await this.db.rows(
        DEBTORS.where('c.id', '=', ids).orderBy('c.folded_name'),
      );
      const byId = new Map<string | null, Debtor>(
        customers.map((each) => [each.id, { ...each, invoices: [] }]),
      );
      for (const debt of await this.db.rows(
        DEBTS.where(isWanted).where('i.customer_id', '=', ids),
      )) {
        byId.get(debt.customerId)?.invoices.push(debt);
      }
      return [...byId.values()].filter(({ invoices }) => invoices.length > 0);
    });
  }

  /** Whether or not they owe anything. */
  async customer(businessId: string, id: string): Promise<Debtor> {
    const [owing] = await this.debtors(businessId, { customerIds: [id] });
    return owing ?? { ...(await this.db.one(DEBTORS.where('c.id', '=', id))), invoices: [] };
  }
}
