import { Injectable } from '@nestjs/common';
import type { FrozenInvoice, Invoice, SealedEntry } from '@rigyard/core';
import { CUSTOMERS } from '../../customers/customer.sql';
import { insertMany } from '../../database/bulk';
import { Database } from '../../database/database';
import { anyOf, type RowOf } from '../../database/sql';
import { toEntryRow } from '../history/invoice-history.repository';
import { SELLER_TODAY } from '../invoices/invoice.sql';

const PARTIES = CUSTOMERS.innerJoin('businesses as b', 'b.id', 'c.business_id').select(
  SELLER_TODAY.as('seller'),
);

export type Parties = RowOf<typeof PARTIES>;

export interface SentInvoice {
  customer: Parties;
  invoice: FrozenInvoice & Pick<Invoice, 'state' | 'seal' | 'entryCount' | 'createdAt'>;
  entries: SealedEntry[];
}

@Injectable()
export class OpeningBalancesRepository {
  constructor(private readonly db: Database) {}

  parties(customerIds: string[]): Promise<Parties[]> {
    return this.db.rows(PARTIES.where('c.id', '=', anyOf(customerIds)));
  }

  async insert(sent: SentInvoice[]): Promise<void> {
    const filing = ({ id, businessId, userId }: Parties) => ({
      business_id: businessId,
      customer_id: id,
      customer_user_id: userId,
    });
    const invoices = sent.map(({ customer, invoice }) => ({
      ...filing(customer),
      id: invoice.id,
      number: invoice.number,
      source_type: invoice.sourceType,
      account_user_id: customer.userId,
      customer_key: customer.key,
      customer_name: invoice.customerName,
      customer_details: invoice.customerDetails,
      seller: invoice.seller,
      currency: invoice.currency,
      lines: invoice.lines,
      subtotal: invoice.subtotal,
      tax_rate_pct: invoice.taxRatePct,
      tax: invoice.tax,
      total: invoice.total,
      due_date: invoice.dueDate,
      issued_at: invoice.issuedAt,
      issued_on: invoice.issuedOn,
      state: invoice.state,
      seal: invoice.seal,
      entry_count: invoice.entryCount,
      created_at: invoice.createdAt,
    }));
    const history = sent.flatMap(({ customer, invoice, entries }) =>
      entries.map((entry) => ({
        ...filing(customer),
        invoice_id: invoice.id,
        ...toEntryRow(entry),
      })),
    );
    await this.db.run(insertMany('invoices', invoices));
    await this.db.run(insertMany('invoice_entries', history));
  }
}
