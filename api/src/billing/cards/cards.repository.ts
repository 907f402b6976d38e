import { Injectable } from '@nestjs/common';
import type { Payment } from '@rigyard/core';
import { Database } from '../../database/database';
import { sql } from '../../database/sql';
import type { LockedInvoice } from '../invoices/invoices.repository';
import { insertPayment, PAYMENTS } from '../payments/payments.repository';
import type { CardCharge, CardRefund } from './card-gateway';

export interface PendingCharge extends CardCharge {
  testCard: boolean;
  payerName: string;
}

export interface PendingRefund extends CardRefund {
  testCard: boolean;
  invoiceId: string;
}

@Injectable()
export class CardsRepository {
  constructor(private readonly db: Database) {}

  async insertPending(
    invoice: LockedInvoice,
    payment: Payment,
    charge: PendingCharge,
  ): Promise<void> {
    await this.db.rows(insertPayment(invoice, payment, charge.payerName, charge.token));
  }

  pendingCharges(): Promise<PendingCharge[]> {
    return this.db.rows(sql`
      SELECT p.id AS key, p.amount, i.currency, p.card_token AS token, p.created_at AS "createdAt",
        p.test_card AS "testCard", p.actor_name AS "payerName"
      FROM ${PAYMENTS} WHERE p.status = 'pending' ORDER BY p.seq`);
  }

  async finish(payment: Payment): Promise<void> {
    await this.db.rows(sql`
      UPDATE payments SET status = ${payment.status}, received_on = ${payment.receivedOn},
        processor_ref = ${payment.processorRef}, failure_reason = ${payment.failureReason},
        card_token = NULL
      WHERE id = ${payment.id}`);
  }

  /** Test payments that still count, or still may. */
  async unreversedTestPayments(): Promise<string[]> {
    const rows = await this.db.rows<{ id: string }>(sql`
      SELECT id FROM payments WHERE test_card AND status IN ('pending', 'succeeded') ORDER BY seq`);
    return rows.map(({ id }) => id);
  }

  async insertRefunds(invoiceId: string, positions: number[]): Promise<void> {
    await this.db.rows(sql`
      INSERT INTO card_refunds (invoice_id, position, status)
      SELECT ${invoiceId}::uuid, unnest(${positions}::integer[]), 'pending'`);
  }

  /** Of one invoice, or of all. */
  pendingRefunds(invoiceId: string | null): Promise<PendingRefund[]> {
    return this.db.rows(sql`
      SELECT r.id AS key, p.processor_ref AS "processorRef", e.amount, i.currency,
        p.test_card AS "testCard", i.id AS "invoiceId"
      FROM card_refunds r JOIN invoice_entries e USING (invoice_id, position)
      JOIN (${PAYMENTS}) ON p.id = e.payment_id
      WHERE r.status = 'pending' AND r.invoice_id = coalesce(${invoiceId}::uuid, r.invoice_id)
      ORDER BY e.seq`);
  }

  /** False when someone else has finished it. */
  async finishRefund(id: string, status: 'succeeded' | 'failed'): Promise<boolean> {
    const changed = await this.db.row(sql`
      UPDATE card_refunds SET status = ${status} WHERE id = ${id} AND status = 'pending' RETURNING id`);
    return changed !== undefined;
  }
}
