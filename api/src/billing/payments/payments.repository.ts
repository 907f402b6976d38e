import { Injectable } from '@nestjs/common';
import type { Instant, Money, Payment } from '@rigyard/core';
import type { PageWindow } from '../../common/paging';
import { Database } from '../../database/database';
import { allOf, sql, type Sql } from '../../database/sql';
import { PAYMENT_COLUMNS } from '../invoices/invoice.sql';
import type { LockedInvoice } from '../invoices/invoices.repository';

export const PAYMENTS = sql`payments p JOIN invoices i ON i.id = p.invoice_id`;

export const insertPayment = (
  invoice: LockedInvoice,
  payment: Payment,
  actorName: string,
  cardToken: string | null = null,
): Sql => sql`
  INSERT INTO payments (id, invoice_id, business_id, customer_user_id, amount, method, status,
    received_on, reference, test_card, card_token, actor_name, created_at)
  VALUES (${payment.id}, ${invoice.id}, ${invoice.businessId}, ${invoice.customerUserId},
    ${payment.amount}, ${payment.method}, ${payment.status}, ${payment.receivedOn},
    ${payment.reference}, ${payment.testCard}, ${cardToken}, ${actorName}, ${payment.createdAt})`;

@Injectable()
export class PaymentsRepository {
  constructor(private readonly db: Database) {}

  get(id: string): Promise<Payment> {
    return this.db.one(sql`SELECT ${PAYMENT_COLUMNS} FROM ${PAYMENTS} WHERE p.id = ${id}`);
  }

  page(
    invoiceId: string,
    { after, take }: PageWindow<[number]>,
  ): Promise<(Payment & { seq: number })[]> {
    return this.db.rows(sql`
      SELECT p.seq, ${PAYMENT_COLUMNS} FROM ${PAYMENTS}
      WHERE ${allOf(sql`p.invoice_id = ${invoiceId}`, after && sql`p.seq < ${after[0]}`)}
      ORDER BY p.seq DESC LIMIT ${take}`);
  }

  async markReversed(id: string, at: Instant): Promise<void> {
    await this.db.rows(sql`
      UPDATE payments SET status = 'refunded', reversed_at = ${at} WHERE id = ${id}`);
  }

  async addRefunds(refunds: { payment: Payment; amount: Money }[]): Promise<void> {
    await this.db.rows(sql`
      UPDATE payments p SET refunded = p.refunded + r.amount,
        status = CASE p.amount WHEN p.refunded + r.amount THEN 'refunded' ELSE p.status END
      FROM unnest(${refunds.map(({ payment }) => payment.id)}::uuid[],
        ${refunds.map(({ amount }) => amount)}::bigint[]) r (id, amount)
      WHERE p.id = r.id`);
  }
}
