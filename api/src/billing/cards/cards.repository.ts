import { Injectable } from '@nestjs/common';
import type { Money, Payment } from '@rigyard/core';
import { insertMany, type NewRow } from '../../database/bulk';
import { Database } from '../../database/database';
import { aliased, allOf, lit, qb, total } from '../../database/sql';
import { entryAdds } from '../history/entry.sql';
import type { LockedInvoice } from '../invoices/invoices.repository';
import { PAYMENTS, toPaymentRow } from '../payments/payments.repository';
import type { CardCharge, CardRefund } from './card-gateway';

export interface PendingCharge extends CardCharge {
  businessId: string;
  testCard: boolean;
  payerName: string;
}

export interface PendingRefund extends CardRefund {
  testCard: boolean;
  invoiceId: string;
}

/** What the card has not had back. A refund that was left on account is still the card's money. */
const STILL_CHARGED = aliased<{ p: 'payments' }>()
  .selectFrom('invoice_entries as e')
  .select(total(entryAdds('collected')).as('amount'))
  .whereRef('e.invoice_id', '=', 'p.invoice_id')
  .whereRef('e.payment_id', '=', 'p.id')
  .where('e.method', '=', lit('card'));

@Injectable()
export class CardsRepository {
  constructor(private readonly db: Database) {}

  insertPending(invoice: LockedInvoice, payment: Payment, charge: PendingCharge): Promise<void> {
    return this.db.run(
      qb
        .insertInto('payments')
        .values({ ...toPaymentRow(invoice, payment, charge.payerName), card_token: charge.token }),
    );
  }

  pendingCharges(): Promise<PendingCharge[]> {
    return this.db.rows(
      PAYMENTS.select([
        'p.id as key',
        'p.business_id as businessId',
        'p.amount',
        'i.currency',
        'p.card_token as token',
        'p.created_at as createdAt',
        'p.test_card as testCard',
        'p.actor_name as payerName',
      ])
        .where('p.status', '=', lit('pending'))
        .orderBy('p.seq')
        .$narrowType<{ token: string }>(),
    );
  }

  finish(payment: Payment): Promise<void> {
    return this.db.run(
      qb
        .updateTable('payments')
        .set({
          status: payment.status,
          received_on: payment.receivedOn,
          processor_ref: payment.processorRef,
          failure_reason: payment.failureReason,
          card_token: null,
        })
        .where('id', '=', payment.id),
    );
  }

  /** Test payments that still count, or still may. */
  async unreversedTestPayments(): Promise<string[]> {
    const rows = await this.db.rows(
      qb
        .selectFrom('payments as p')
        .select('p.id')
        .where('p.test_card', '=', lit(true))
        .where((eb) => eb('p.status', '=', lit('pending')).or(STILL_CHARGED, '>', 0))
        .orderBy('p.seq'),
    );
    return rows.map(({ id }) => id);
  }

  async stillCharged(paymentId: string): Promise<Money> {
    const { amount } = await this.db.one(
      qb
        .selectFrom('payments as p')
        .select(STILL_CHARGED.as('amount'))
        .where('p.id', '=', paymentId),
    );
    return amount ?? 0;
  }

  async insertRefunds(invoiceId: string, positions: number[]): Promise<void> {
    const refunds = positions.map((position): NewRow<'card_refunds'> => ({
      invoice_id: invoiceId,
      position,
      status: 'pending',
    }));
    await this.db.run(insertMany('card_refunds', refunds));
  }

  /** Of one invoice, or of all. */
  pendingRefunds(invoiceId: string | null): Promise<PendingRefund[]> {
    return this.db.rows(
      PAYMENTS.innerJoin('invoice_entries as e', 'e.payment_id', 'p.id')
        .innerJoin('card_refunds as r', (join) =>
          join.onRef('r.invoice_id', '=', 'e.invoice_id').onRef('r.position', '=', 'e.position'),
        )
        .select([
          'r.id as key',
          'p.processor_ref as processorRef',
          'p.test_card as testCard',
          'e.amount',
          'i.currency',
          'i.id as invoiceId',
        ])
        .where('r.status', '=', lit('pending'))
        .where((eb) => allOf(invoiceId && eb('r.invoice_id', '=', invoiceId)))
        .orderBy('e.seq')
        .$narrowType<{ processorRef: string }>(),
    );
  }

  /** False when someone else has finished it. */
  finishRefund(id: string, status: 'succeeded' | 'failed'): Promise<boolean> {
    return this.db.any(
      qb
        .updateTable('card_refunds')
        .set({ status })
        .where('id', '=', id)
        .where('status', '=', lit('pending'))
        .returning('id'),
    );
  }
}
