import { Injectable } from '@nestjs/common';
import type { Instant, Invoice, Seller, Totals } from '@rigyard/core';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import {
  aliased,
  json,
  jsonArrayFrom,
  jsonBuildObject,
  lit,
  onlyIf,
  qb,
  sql,
  type Changes,
  type RowOf,
} from '../../database/sql';
import { INVOICES, PAYMENT_COLUMNS, SELLER_TODAY } from './invoice.sql';

export type Filing = Pick<
  Invoice,
  'customerId' | 'customerUserId' | 'accountUserId' | 'customerKey'
>;

export type DraftContent = Totals &
  Filing &
  Pick<Invoice, 'customerName' | 'customerDetails' | 'lines' | 'note' | 'taxRatePct' | 'dueDate'>;

export type DraftOrigin = Pick<Invoice, 'businessId' | 'sourceType' | 'sourceId' | 'currency'> & {
  replacesId: string | null;
};

const toFilingColumns = (filing: Filing) =>
  ({
    customer_id: filing.customerId,
    customer_user_id: filing.customerUserId,
    account_user_id: filing.accountUserId,
    customer_key: filing.customerKey,
  }) satisfies Changes<'invoices'>;

const toContentColumns = (draft: DraftContent) =>
  ({
    ...toFilingColumns(draft),
    customer_name: draft.customerName,
    customer_details: draft.customerDetails,
    lines: json(draft.lines),
    note: draft.note,
    subtotal: draft.subtotal,
    tax_rate_pct: draft.taxRatePct,
    tax: draft.tax,
    total: draft.total,
    due_date: draft.dueDate,
  }) satisfies Changes<'invoices'>;

export const WITH_CHAIN = INVOICES.select(['i.seal', 'i.entry_count as entryCount']);

const LINKED = aliased<{ i: 'invoices' }>()
  .selectFrom('invoices as l')
  .select((eb) =>
    jsonBuildObject({
      id: eb.ref('l.id'),
      number: eb.ref('l.number'),
      sentTo: onlyIf(eb('l.issued_at', 'is not', null), eb.ref('l.account_user_id')),
    }).as('link'),
  );

// One statement, so that the figures and the payments are of the same moment.
const DETAILS = WITH_CHAIN.select((eb) => [
  'i.lines',
  'i.note',
  'i.customer_details as customerDetails',
  'i.customer_key as customerKey',
  eb
    .selectFrom('customers as c')
    .select('c.days_to_pay')
    .whereRef('c.id', '=', 'i.customer_id')
    .where('i.state', '=', lit('draft'))
    .as('daysToPay'),
  'i.voided_at as voidedAt',
  'i.void_reason as voidReason',
  'i.created_at as createdAt',
  eb.fn.coalesce('i.seller', eb.cast<Seller>(SELLER_TODAY, 'jsonb')).as('seller'),
  eb('b.suspended_for', 'is not', null).as('sellerSuspended'),
  LINKED.whereRef('l.id', '=', 'i.replaces_id').as('replaces'),
  LINKED.whereRef('l.replaces_id', '=', 'i.id').where('i.state', '=', lit('void')).as('replacedBy'),
  jsonArrayFrom(
    eb
      .selectFrom('payments as p')
      .select(PAYMENT_COLUMNS)
      .whereRef('p.invoice_id', '=', 'i.id')
      .orderBy('p.seq', 'desc'),
  ).as('payments'),
]);

const DETAIL = compileOnce((p: Params<{ id: string }>) => DETAILS.where('i.id', '=', p.id));

const LOCK = compileOnce((p: Params<{ id: string }>) =>
  WITH_CHAIN.where('i.id', '=', p.id).forNoKeyUpdate('i'),
);

export type InvoiceRow = RowOf<typeof INVOICES>;

/** Read under its lock, which every change to an invoice, its payments or its history holds. */
export type LockedInvoice = RowOf<typeof LOCK>;

/** `sentTo` is the account that may open it as its customer. */
export type LinkRow = RowOf<typeof LINKED>['link'];

export type InvoiceDetailRow = RowOf<typeof DETAIL>;

@Injectable()
export class InvoicesRepository {
  constructor(private readonly db: Database) {}

  detail(id: string): Promise<InvoiceDetailRow> {
    return this.db.one(DETAIL({ id }));
  }

  /** Walks every invoice of every business. */
  detailsAfter(id: string, take: number): Promise<InvoiceDetailRow[]> {
    return this.db.rows(DETAILS.where('i.id', '>', id).orderBy('i.id').limit(take));
  }

  lock(id: string): Promise<LockedInvoice> {
    return this.db.one(LOCK({ id }));
  }

  /** The newest invoice of a rental or work order. Others who ask wait for this transaction. */
  async lockSource(sourceId: string): Promise<Pick<Invoice, 'id' | 'state'> | undefined> {
    await this.db.unchecked(sql`SELECT pg_advisory_xact_lock(hashtextextended(${sourceId}, 0))`);
    return this.db.row(
      qb
        .selectFrom('invoices')
        .select(['id', 'state'])
        .where('source_id', '=', sourceId)
        .orderBy('seq', 'desc')
        .limit(lit(1)),
    );
  }

  async insert(
    origin: DraftOrigin,
    number: string,
    draft: DraftContent,
    at: Date,
  ): Promise<string> {
    const { id } = await this.db.one(
      qb
        .insertInto('invoices')
        .values({
          business_id: origin.businessId,
          number,
          source_type: origin.sourceType,
          source_id: origin.sourceId,
          replaces_id: origin.replacesId,
          currency: origin.currency,
          state: 'draft',
          created_at: at,
          ...toContentColumns(draft),
        })
        .returning('id'),
    );
    return id;
  }

  updateDraft(id: string, draft: DraftContent): Promise<void> {
    return this.update(id, toContentColumns(draft));
  }

  /** False if the draft no longer has that key. */
  refile(id: string, key: string, filing: Filing): Promise<boolean> {
    return this.db.any(
      qb
        .updateTable('invoices')
        .set(toFilingColumns(filing))
        .where('id', '=', id)
        .where('customer_key', '=', key)
        .returning('id'),
    );
  }

  freeze(
    sent: Pick<Invoice, 'id' | 'seller' | 'dueDate' | 'issuedAt' | 'issuedOn'>,
  ): Promise<void> {
    return this.update(sent.id, {
      seller: json(sent.seller),
      due_date: sent.dueDate,
      issued_at: sent.issuedAt,
      issued_on: sent.issuedOn,
    });
  }

  /** A draft has no history, so this alone discards it. A sent invoice is voided by its entry. */
  noteVoid(id: string, reason: string, at: Instant): Promise<void> {
    return this.update(id, {
      voided_at: at,
      void_reason: reason,
      state: (eb) => eb.case('state').when('draft').then(lit('void')).else(eb.ref('state')).end(),
    });
  }

  setPending(id: string, pending: number): Promise<void> {
    return this.update(id, { pending });
  }

  private update(id: string, changes: Changes<'invoices'>): Promise<void> {
    return this.db.run(qb.updateTable('invoices').set(changes).where('id', '=', id));
  }
}
