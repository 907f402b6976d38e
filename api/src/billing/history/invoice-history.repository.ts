import { Injectable } from '@nestjs/common';
import type { HistoryEntry, SealedEntry } from '@rigyard/core';
import type { PageWindow } from '../../common/paging';
import { insertSelect, recordsOf } from '../../database/bulk';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import { anyOf, cast, json, qb, type JsonText, type Row } from '../../database/sql';
import type { LockedInvoice } from '../invoices/invoices.repository';
import { NEW_PAYMENT_COLUMNS, type NewPayment } from '../payments/payments.repository';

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

export const toEntryRow = (entry: SealedEntry): SealedRow => ({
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

const toFigures = (invoice: LockedInvoice) => ({
  id: invoice.id,
  state: invoice.state,
  paid: invoice.paid,
  credited: invoice.credited,
  written_off: invoice.writtenOff,
  credited_subtotal: invoice.creditedSubtotal,
  pending: invoice.pending,
  deposit_to_settle: invoice.depositToSettle,
  seal: invoice.seal,
  entry_count: invoice.entryCount,
});

interface AppendValues {
  /** Given for one invoice, whose statement then keeps its plan. */
  onlyId?: string;
  ids: string[];
  figures: JsonText<ReturnType<typeof toFigures>[]>;
  /** `seq` is only their order. */
  entries: JsonText<(SealedRow & { invoice_id: string; seq: number })[]>;
  payments: JsonText<NewPayment[]>;
}

const APPEND = compileOnce((p: Params<AppendValues>) => {
  const payments = insertSelect(qb.insertInto('payments'), (eb) =>
    eb.selectFrom(recordsOf('payments', p.payments).as('p')).select(NEW_PAYMENT_COLUMNS),
  );
  const invoice = qb
    .updateTable('invoices as i')
    .from(recordsOf('invoices', p.figures).as('f'))
    .set(({ ref }) => ({
      state: ref('f.state'),
      paid: ref('f.paid'),
      credited: ref('f.credited'),
      written_off: ref('f.written_off'),
      credited_subtotal: ref('f.credited_subtotal'),
      pending: ref('f.pending'),
      deposit_to_settle: ref('f.deposit_to_settle'),
      seal: ref('f.seal'),
      entry_count: ref('f.entry_count'),
    }))
    .whereRef('i.id', '=', 'f.id')
    .where('i.id', '=', p.onlyId ?? anyOf(p.ids))
    .returning(['i.id', 'i.business_id', 'i.account_user_id as customer_user_id', 'i.customer_id'])
    .$narrowType<{ customer_id: string }>();
  return insertSelect(
    qb
      .with('payment', () => payments)
      .with('invoice', () => invoice)
      .insertInto('invoice_entries'),
    (eb) =>
      eb
        .selectFrom(recordsOf('invoice_entries', p.entries).as('e'))
        .innerJoin('invoice', 'invoice.id', 'e.invoice_id')
        .select([
          'e.invoice_id',
          'invoice.business_id',
          'invoice.customer_user_id',
          'invoice.customer_id',
          ...SEALED_COLUMNS,
        ])
        .orderBy('e.seq'),
  );
});

/** An invoice as it stands after its new entries, and any payment that they bring. */
export interface Appended {
  invoice: LockedInvoice;
  entries: SealedEntry[];
  payment?: NewPayment;
}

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

  /** In one round trip, however many invoices. */
  append(appended: Appended[]): Promise<void> {
    const ids = appended.map(({ invoice }) => invoice.id);
    const rows = appended.flatMap(({ invoice, entries }) =>
      entries.map((entry) => ({ ...toEntryRow(entry), invoice_id: invoice.id })),
    );
    return this.db.run(
      APPEND({
        onlyId: ids.length === 1 ? ids[0] : undefined,
        ids,
        figures: json(appended.map(({ invoice }) => toFigures(invoice))),
        entries: json(rows.map((row, seq) => ({ ...row, seq }))),
        payments: json(appended.flatMap(({ payment }) => payment ?? [])),
      }),
    );
  }
}
