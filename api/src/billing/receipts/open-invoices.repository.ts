import { Injectable } from '@nestjs/common';
import type { OpenInvoice } from '@rigyard/core';
import { Database } from '../../database/database';
import { aliased, allOf, anyOf, calc, lit, qb, type Condition } from '../../database/sql';
import { IS_OPEN, OWED } from '../invoices/invoice.sql';
import { WITH_CHAIN, type LockedInvoice } from '../invoices/invoices.repository';

export interface Debtor {
  businessId: string;
  customerId: string;
}

const BATCH = 64;

const eb = aliased<{ i: 'invoices' }>();

const isOpenFor = ({ businessId, customerId }: Debtor): Condition =>
  allOf(eb('i.business_id', '=', businessId), eb('i.customer_id', '=', customerId), IS_OPEN);

/** Whoever locks several invoices holds their customer, so their order cannot deadlock. */
@Injectable()
export class OpenInvoicesRepository {
  constructor(private readonly db: Database) {}

  /** Earliest due first. Numbers rise with `seq`. */
  list(debtor: Debtor, take: number): Promise<OpenInvoice[]> {
    return this.db.rows(
      qb
        .selectFrom('invoices as i')
        .select(({ selectFrom }) => [
          'i.id',
          'i.number',
          'i.due_date as dueDate',
          'i.issued_on as issuedOn',
          calc`${OWED} - ${eb.ref('i.pending')}`.as('payable'),
          selectFrom('contract_bills as cb')
            .select('cb.contract_id')
            .whereRef('cb.invoice_id', '=', 'i.id')
            .as('contractId'),
        ])
        .where(isOpenFor(debtor))
        .orderBy('i.due_date')
        .orderBy('i.seq')
        .limit(take),
    );
  }

  /** The next few in the same order. */
  lockNext(debtor: Debtor, after?: LockedInvoice): Promise<LockedInvoice[]> {
    return this.db.rows(
      WITH_CHAIN.where(isOpenFor(debtor))
        .where(
          allOf(
            after &&
              eb(eb.refTuple('i.due_date', 'i.seq'), '>', eb.tuple(after.dueDate, after.seq)),
          ),
        )
        .orderBy('i.due_date')
        .orderBy('i.seq')
        .limit(lit(BATCH))
        .forNoKeyUpdate('i'),
    );
  }

  /** Those of them that are this customer's, in any state. */
  async lockNamed({ customerId }: Debtor, ids: string[]): Promise<Map<string, LockedInvoice>> {
    const invoices = await this.db.rows(
      WITH_CHAIN.where('i.id', '=', anyOf(ids))
        .where('i.customer_id', '=', customerId)
        .forNoKeyUpdate('i'),
    );
    return new Map(invoices.map((invoice) => [invoice.id, invoice]));
  }
}
