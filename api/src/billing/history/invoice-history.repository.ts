import { Injectable } from '@nestjs/common';
import type { HistoryEntry, Payment, SealedEntry } from '@rigyard/core';
import type { PageWindow } from '../../common/paging';
import { Database } from '../../database/database';
import { empty, sql } from '../../database/sql';
import type { LockedInvoice } from '../invoices/invoices.repository';
import { insertPayment } from '../payments/payments.repository';

const ENTRY_COLUMNS = sql`e.position, e.kind, e.date, e.amount, e.tax, e.deposit, e.balance,
  e.payment_id AS "paymentId", e.method, e.test_card AS "testCard", e.reference,
  e.credit_number AS "creditNumber", e.reason, e.actor_name AS "actorName",
  e.created_at AS "createdAt", e.seal`;

@Injectable()
export class InvoiceHistoryRepository {
  constructor(private readonly db: Database) {}

  page(invoiceId: string, { after, take }: PageWindow<[number]>): Promise<HistoryEntry[]> {
    return this.db.rows(sql`
      SELECT ${ENTRY_COLUMNS}, r.status AS "cardRefund"
      FROM invoice_entries e LEFT JOIN card_refunds r USING (invoice_id, position)
      WHERE e.invoice_id = ${invoiceId} AND e.position > ${after?.[0] ?? 0}::bigint
      ORDER BY e.position LIMIT ${take}`);
  }

  ofInvoices(ids: string[]): Promise<(SealedEntry & { invoiceId: string })[]> {
    return this.db.rows(sql`
      SELECT e.invoice_id AS "invoiceId", ${ENTRY_COLUMNS} FROM invoice_entries e
      WHERE e.invoice_id = ANY(${ids}) ORDER BY e.invoice_id, e.position`);
  }

  /** The entries, the invoice's figures after them and any payment they bring, in one round trip. */
  async append(
    invoice: LockedInvoice,
    entries: SealedEntry[],
    received?: { payment: Payment; actorName: string },
  ): Promise<void> {
    const payment = received
      ? sql`payment AS (${insertPayment(invoice, received.payment, received.actorName)}),`
      : empty;
    await this.db.rows(sql`
      WITH ${payment} invoice AS (
        UPDATE invoices SET state = ${invoice.state}, paid = ${invoice.paid},
          credited = ${invoice.credited}, credited_subtotal = ${invoice.creditedSubtotal},
          pending = ${invoice.pending}, deposit_to_settle = ${invoice.depositToSettle},
          seal = ${invoice.seal}, entry_count = ${invoice.entryCount}
        WHERE id = ${invoice.id} RETURNING id, business_id, customer_user_id, customer_key
      )
      INSERT INTO invoice_entries (invoice_id, business_id, customer_user_id, customer_key,
        position, kind, date, amount, tax, deposit, balance, payment_id, method, test_card,
        reference, credit_number, reason, actor_name, created_at, seal)
      SELECT * FROM invoice, json_to_recordset(${JSON.stringify(entries)}::json) e (
        "position" integer, kind text, date date, amount bigint, tax bigint, deposit bigint,
        balance bigint, "paymentId" uuid, method text, "testCard" boolean, reference text,
        "creditNumber" text, reason text, "actorName" text, "createdAt" timestamptz, seal text)`);
  }
}
