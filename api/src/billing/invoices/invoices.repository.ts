import { Injectable } from '@nestjs/common';
import type { Instant, Invoice, InvoiceLink, InvoiceSummary, Totals } from '@rigyard/core';
import { Database } from '../../database/database';
import { sql, type Sql } from '../../database/sql';
import { CHAIN_COLUMNS, INVOICE_COLUMNS, PAYMENT_COLUMNS, SELLER_TODAY } from './invoice.sql';

type Derived = 'balance' | 'overdue';

export type InvoiceRow = Omit<InvoiceSummary, Derived> & { seq: number; timeZone: string };

/** Read under its lock, which every change to an invoice, its payments or its history holds. */
export type LockedInvoice = InvoiceRow & Pick<Invoice, 'seal' | 'entryCount'>;

export interface LinkRow extends InvoiceLink {
  /** The account that may open it as its customer. */
  sentTo: string | null;
}

export interface InvoiceDetailRow extends LockedInvoice, Omit<Invoice, Derived> {
  replaces: LinkRow | null;
  replacedBy: LinkRow | null;
}

export type DraftContent = Totals &
  Pick<
    Invoice,
    | 'customerUserId'
    | 'customerName'
    | 'customerDetails'
    | 'customerKey'
    | 'lines'
    | 'note'
    | 'taxRatePct'
    | 'dueDate'
  >;

export type DraftOrigin = Pick<Invoice, 'businessId' | 'sourceType' | 'sourceId' | 'currency'> & {
  replacesId: string | null;
};

const CONTENT_COLUMNS = sql`customer_user_id, customer_name, customer_details, customer_key, lines,
  note, subtotal, tax_rate_pct, tax, total, due_date`;

const contentValues = (draft: DraftContent): Sql => sql`${draft.customerUserId},
  ${draft.customerName}, ${draft.customerDetails}, ${draft.customerKey},
  ${JSON.stringify(draft.lines)}, ${draft.note}, ${draft.subtotal}, ${draft.taxRatePct},
  ${draft.tax}, ${draft.total}, ${draft.dueDate}`;

const LINK = sql`json_build_object('id', id, 'number', number,
  'sentTo', CASE WHEN issued_at IS NOT NULL THEN customer_user_id END)`;

// One statement, so that the figures and the payments are of the same moment.
const DETAILS = sql`
  SELECT ${INVOICE_COLUMNS}, ${CHAIN_COLUMNS}, i.lines, i.note,
    i.customer_details AS "customerDetails", i.customer_key AS "customerKey",
    coalesce(i.seller, ${SELLER_TODAY}) AS seller, i.voided_at AS "voidedAt",
    i.void_reason AS "voidReason", i.created_at AS "createdAt",
    (SELECT ${LINK} FROM invoices WHERE id = i.replaces_id) AS replaces,
    (SELECT ${LINK} FROM invoices WHERE replaces_id = i.id AND i.state = 'void') AS "replacedBy",
    array_to_json(ARRAY(
      SELECT (SELECT row_to_json(payment) FROM (SELECT ${PAYMENT_COLUMNS}) payment)
      FROM payments p WHERE p.invoice_id = i.id ORDER BY p.seq DESC)) AS payments
  FROM invoices i JOIN businesses b ON b.id = i.business_id`;

@Injectable()
export class InvoicesRepository {
  constructor(private readonly db: Database) {}

  detail(id: string): Promise<InvoiceDetailRow> {
    return this.db.one(sql`${DETAILS} WHERE i.id = ${id}`);
  }

  /** Walks every invoice of every business. */
  detailsAfter(id: string, take: number): Promise<InvoiceDetailRow[]> {
    return this.db.rows(sql`${DETAILS} WHERE i.id > ${id} ORDER BY i.id LIMIT ${take}`);
  }

  lock(id: string): Promise<LockedInvoice> {
    return this.db.one(sql`
      SELECT ${INVOICE_COLUMNS}, ${CHAIN_COLUMNS}
      FROM invoices i JOIN businesses b ON b.id = i.business_id
      WHERE i.id = ${id} FOR NO KEY UPDATE OF i`);
  }

  /** Holds the business's currency still until the invoice that will fix it is committed. */
  holdTerms(businessId: string): Promise<Pick<Invoice, 'currency' | 'taxRatePct'>> {
    return this.db.one(sql`
      SELECT currency, tax_rate_pct AS "taxRatePct" FROM businesses
      WHERE id = ${businessId} FOR SHARE`);
  }

  /** The newest invoice of a rental or work order. Others who ask wait for this transaction. */
  async lockSource(sourceId: string): Promise<Pick<Invoice, 'id' | 'state'> | undefined> {
    await this.db.rows(sql`SELECT pg_advisory_xact_lock(hashtextextended(${sourceId}, 0))`);
    return this.db.row(sql`
      SELECT id, state FROM invoices WHERE source_id = ${sourceId} ORDER BY seq DESC LIMIT 1`);
  }

  async insert(
    origin: DraftOrigin,
    number: string,
    draft: DraftContent,
    at: Date,
  ): Promise<string> {
    const { id } = await this.db.one<{ id: string }>(sql`
      INSERT INTO invoices (business_id, number, source_type, source_id, replaces_id, currency,
        state, created_at, ${CONTENT_COLUMNS})
      VALUES (${origin.businessId}, ${number}, ${origin.sourceType}, ${origin.sourceId},
        ${origin.replacesId}, ${origin.currency}, 'draft', ${at}, ${contentValues(draft)})
      RETURNING id`);
    return id;
  }

  async updateDraft(id: string, draft: DraftContent): Promise<void> {
    await this.db.rows(sql`
      UPDATE invoices SET (${CONTENT_COLUMNS}) = (${contentValues(draft)}) WHERE id = ${id}`);
  }

  async freeze(
    sent: Pick<Invoice, 'id' | 'seller' | 'dueDate' | 'issuedAt' | 'issuedOn'>,
  ): Promise<void> {
    await this.db.rows(sql`
      UPDATE invoices SET seller = ${JSON.stringify(sent.seller)}, due_date = ${sent.dueDate},
        issued_at = ${sent.issuedAt}, issued_on = ${sent.issuedOn}
      WHERE id = ${sent.id}`);
  }

  /** A draft has no history, so this alone discards it. A sent invoice is voided by its entry. */
  async noteVoid(id: string, reason: string, at: Instant): Promise<void> {
    await this.db.rows(sql`
      UPDATE invoices SET voided_at = ${at}, void_reason = ${reason},
        state = CASE state WHEN 'draft' THEN 'void' ELSE state END
      WHERE id = ${id}`);
  }

  async setPending(id: string, pending: number): Promise<void> {
    await this.db.rows(sql`UPDATE invoices SET pending = ${pending} WHERE id = ${id}`);
  }
}
