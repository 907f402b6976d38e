import { Injectable } from '@nestjs/common';
import type { HistoryEntry, Payment, SealedEntry } from '@rigyard/core';
import type { PageWindow } from '../../common/paging';
import { insertSelect, recordsOf } from '../../database/bulk';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import { anyOf, cast, json, qb, type JsonText, type Row } from '../../database/sql';
import type { LockedInvoice } from '../invoices/invoices.repository';
import {
  NEW_PAYMENT_COLUMNS,
  toPaymentRow,
  type NewPayment,
} from '../payments/payments.repository';

const ENTRIES = qb
  .selectFrom('invoice_entries as e')
  .select([
    'e.position',
    'e.kind',
    'e.date',
    'e.amount',
    'e.tax',
    'e.deposit',
    'e.balance',
    'e.payment_id as paymentId',
    'e.method',
    'e.test_card as testCard',
    'e.reference',
    'e.receipt_id as receiptId',
    'e.mistake',
    'e.credit_number as creditNumber',
    'e.reason',
    'e.actor_name as actorName',
    'e.created_at as createdAt',
    'e.seal',
  ]);

const PAGE = compileOnce((p: Params<{ invoiceId: string; after: number; take: number }>) =>
  ENTRIES.leftJoin('card_refunds as r', (join) =>
    join.onRef('r.invoice_id', '=', 'e.invoice_id').onRef('r.position', '=', 'e.position'),
  )
    .select('r.status as cardRefund')
    .where('e.invoice_id', '=', p.invoiceId)
    .where('e.position', '>', cast(p.after, 'bigint'))
    .orderBy('e.position')
    .limit(p.take),
);

const SEALED_COLUMNS = [
  'position',
  'kind',
  'date',
  'amount',
  'tax',
  'deposit',
  'balance',
  'payment_id',
  'method',
  'test_card',
  'reference',
  'receipt_id',
  'mistake',
  'credit_number',
  'reason',
  'actor_name',
  'created_at',
  'seal',
] as const;

type SealedRow = Pick<Row<'invoice_entries'>, (typeof SEALED_COLUMNS)[number]>;

const toEntryRow = (entry: SealedEntry): SealedRow => ({
  position: entry.position,
  kind: entry.kind,
  date: entry.date,
  amount: entry.amount,
  tax: entry.tax,
  deposit: entry.deposit,
  balance: entry.balance,
  payment_id: entry.paymentId,
  method: entry.method,
  test_card: entry.testCard,
  reference: entry.reference,
  receipt_id: entry.receiptId,
  mistake: entry.mistake,
  credit_number: entry.creditNumber,
  reason: entry.reason,
  actor_name: entry.actorName,
  created_at: entry.createdAt,
  seal: entry.seal,
});

const toAppended = (invoice: LockedInvoice, entries: SealedEntry[]) => ({
  invoiceId: invoice.id,
  state: invoice.state,
  paid: invoice.paid,
  credited: invoice.credited,
  creditedSubtotal: invoice.creditedSubtotal,
  pending: invoice.pending,
  depositToSettle: invoice.depositToSettle,
  seal: invoice.seal,
  entryCount: invoice.entryCount,
  entries: json(entries.map(toEntryRow)),
});

const APPEND = compileOnce(
  (p: Params<ReturnType<typeof toAppended> & { payments: JsonText<NewPayment[]> }>) => {
    const payments = insertSelect(qb.insertInto('payments'), (eb) =>
      eb.selectFrom(recordsOf('payments', p.payments).as('p')).select(NEW_PAYMENT_COLUMNS),
    );
    const invoice = qb
      .updateTable('invoices')
      .set({
        state: p.state,
        paid: p.paid,
        credited: p.credited,
        credited_subtotal: p.creditedSubtotal,
        pending: p.pending,
        deposit_to_settle: p.depositToSettle,
        seal: p.seal,
        entry_count: p.entryCount,
      })
      .where('id', '=', p.invoiceId)
      .returning([
        'id as invoice_id',
        'business_id',
        'account_user_id as customer_user_id',
        'customer_id',
      ])
      .$narrowType<{ customer_id: string }>();
    return insertSelect(
      qb
        .with('payment', () => payments)
        .with('invoice', () => invoice)
        .insertInto('invoice_entries'),
      (eb) =>
        eb
          .selectFrom(['invoice', recordsOf('invoice_entries', p.entries).as('e')])
          .select([
            'invoice.invoice_id',
            'invoice.business_id',
            'invoice.customer_user_id',
            'invoice.customer_id',
            ...SEALED_COLUMNS,
          ]),
    );
  },
);

@Injectable()
export class InvoiceHistoryRepository {
  constructor(private readonly db: Database) {}

  page(invoiceId: string, { after, take }: PageWindow<[number]>): Promise<HistoryEntry[]> {
    return this.db.rows(PAGE({ invoiceId, after: after?.[0] ?? 0, take }));
  }

  ofInvoices(ids: string[]): Promise<(SealedEntry & { invoiceId: string })[]> {
    return this.db.rows(
      ENTRIES.select('e.invoice_id as invoiceId')
        .where('e.invoice_id', '=', anyOf(ids))
        .orderBy('e.invoice_id')
        .orderBy('e.position'),
    );
  }

  /** The entries, the invoice's figures after them and any payment they bring, in one round trip. */
  append(
    invoice: LockedInvoice,
    entries: SealedEntry[],
    received?: { payment: Payment; actorName: string },
  ): Promise<void> {
    const payments = received ? [toPaymentRow(invoice, received.payment, received.actorName)] : [];
    return this.db.run(APPEND({ ...toAppended(invoice, entries), payments: json(payments) }));
  }
}
