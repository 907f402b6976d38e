import { Injectable } from '@nestjs/common';
import type { Instant, Money, Payment } from '@rigyard/core';
import type { PageWindow } from '../../common/paging';
import { recordsOf } from '../../database/bulk';
import { Database } from '../../database/database';
import { allOf, anyOf, json, lit, qb, type Row } from '../../database/sql';
import { PAYMENT_COLUMNS } from '../invoices/invoice.sql';
import type { LockedInvoice } from '../invoices/invoices.repository';

export const PAYMENTS = qb
  .selectFrom('payments as p')
  .innerJoin('invoices as i', 'i.id', 'p.invoice_id');

export const NEW_PAYMENT_COLUMNS = [
  'id',
  'invoice_id',
  'receipt_id',
  'business_id',
  'customer_user_id',
  'amount',
  'method',
  'status',
  'received_on',
  'reference',
  'test_card',
  'actor_name',
  'created_at',
] as const;

export type NewPayment = Pick<Row<'payments'>, (typeof NEW_PAYMENT_COLUMNS)[number]>;

export const toPaymentRow = (
  invoice: LockedInvoice,
  payment: Payment,
  actorName: string,
): NewPayment => ({
  id: payment.id,
  invoice_id: invoice.id,
  receipt_id: payment.receiptId,
  business_id: invoice.businessId,
  customer_user_id: invoice.accountUserId,
  amount: payment.amount,
  method: payment.method,
  status: payment.status,
  received_on: payment.receivedOn,
  reference: payment.reference,
  test_card: payment.testCard,
  actor_name: actorName,
  created_at: payment.createdAt,
});

@Injectable()
export class PaymentsRepository {
  constructor(private readonly db: Database) {}

  get(id: string): Promise<Payment> {
    return this.db.one(PAYMENTS.select(PAYMENT_COLUMNS).where('p.id', '=', id));
  }

  page(
    invoiceId: string,
    { after, take }: PageWindow<[number]>,
  ): Promise<(Payment & { seq: number })[]> {
    return this.db.rows(
      PAYMENTS.select(['p.seq', ...PAYMENT_COLUMNS])
        .where('p.invoice_id', '=', invoiceId)
        .where((eb) => allOf(after && eb('p.seq', '<', after[0])))
        .orderBy('p.seq', 'desc')
        .limit(take),
    );
  }

  markReversed(ids: string[], at: Instant): Promise<void> {
    return this.db.run(
      qb
        .updateTable('payments')
        .set({ status: 'refunded', reversed_at: at })
        .where('id', '=', anyOf(ids)),
    );
  }

  addRefunds(refunds: { payment: Payment; amount: Money }[]): Promise<void> {
    const amounts = refunds.map(({ payment, amount }) => ({ id: payment.id, amount }));
    return this.db.run(
      qb
        .updateTable('payments as p')
        .from(recordsOf('payments', json(amounts)).as('r'))
        .set((eb) => {
          const refunded = eb('p.refunded', '+', eb.ref('r.amount'));
          const isWhole = eb('p.amount', '=', refunded);
          return {
            refunded,
            status: eb.case().when(isWhole).then(lit('refunded')).else(eb.ref('p.status')).end(),
          };
        })
        .whereRef('p.id', '=', 'r.id'),
    );
  }
}
