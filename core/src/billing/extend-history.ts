import type { Invoice } from './invoices';
import type { Payment } from './payments';
import { sealOfEntry, type EntryContent, type SealedEntry } from './seal';
import { balanceOf, figuresAfter, type InvoiceFigures } from './invoice-figures';
import type { Movement } from './movements';

/** Who, when, and the business's day that it counts on. */
export type EntryStamp = Pick<EntryContent, 'actorName' | 'createdAt' | 'date'>;

export interface NewEntry extends Movement {
  /** The payment that it brings in, reverses or refunds. */
  payment?: Pick<Payment, 'id' | 'method' | 'testCard' | 'reference'>;
  receiptId?: string | null;
  mistake?: boolean;
  creditNumber?: string | null;
  reason?: string;
}

/** For the first entry, `seal` is that of the frozen invoice. */
type ChainEnd = InvoiceFigures & Pick<Invoice, 'seal' | 'entryCount'>;

/** Seals entries onto the end of a history, and gives the invoice as it then stands. */
export function extendHistory<Shape extends ChainEnd>(
  before: Shape,
  stamp: EntryStamp,
  added: readonly NewEntry[],
): { invoice: Shape; entries: SealedEntry[] } {
  const invoice = { ...before };
  const entries = added.map((entry): SealedEntry => {
    Object.assign(invoice, figuresAfter(invoice, entry));
    invoice.entryCount += 1;
    const content: EntryContent = {
      position: invoice.entryCount,
      kind: entry.kind,
      date: stamp.date,
      amount: entry.amount,
      tax: entry.tax,
      deposit: entry.deposit,
      balance: balanceOf(invoice),
      paymentId: entry.payment?.id ?? null,
      method: entry.payment?.method ?? null,
      testCard: entry.payment?.testCard ?? false,
      reference: entry.payment?.reference ?? '',
      receiptId: entry.receiptId ?? null,
      mistake: entry.mistake ?? false,
      creditNumber: entry.creditNumber ?? null,
      reason: entry.reason ?? '',
      actorName: stamp.actorName,
      createdAt: stamp.createdAt,
    };
    const seal = sealOfEntry(invoice.seal ?? '', content);
    invoice.seal = seal;
    return { ...content, seal };
  });
  return { invoice, entries };
}
