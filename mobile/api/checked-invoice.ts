import {
  checkHistory,
  ENTRY_KINDS,
  type HistoryEntry,
  type Invoice,
  type InvoiceWithHistory,
} from '@rigyard/core';
import { ApiFailure, toFailure } from '@/lib/server/failure';
import { readSeen, seenSealOf, writeSeen, type Seen } from '@/lib/money/seen-seals';
import { getInvoice, getWholeHistory } from './invoices';

/** Loaded and cached as one, so that an invoice is never judged by a history of another moment. */
export interface CheckedInvoice extends InvoiceWithHistory {
  /** What this device remembered when it made the check. */
  seen?: Seen;
}

async function loadWithHistory(id: string): Promise<[Invoice, HistoryEntry[]]> {
  const [invoice, entries] = await Promise.all([getInvoice(id), getWholeHistory(id)]);
  if (entries.length === invoice.entryCount) return [invoice, entries];
  // An entry may have been added between the two answers. In this order none can seem missing.
  return [await getInvoice(id), await getWholeHistory(id)];
}

/** Checks the history on this device, against the last seal that this account verified here. */
export async function getCheckedInvoice(userId: string, id: string): Promise<CheckedInvoice> {
  const seen = await readSeen(userId, id);
  const { last } = seen;
  const [invoice, entries] = await loadWithHistory(id).catch((error: unknown) => {
    const { code, message } = toFailure(error);
    if (!last || code !== 'not_found') throw error;
    throw new ApiFailure({ code, message, details: { lastSeen: last } });
  });
  const check = checkHistory(invoice, entries, last?.seal);
  if (check.status === 'verified' && check.seal !== last?.seal) {
    await writeSeen(userId, id, { ...seen, last: seenSealOf(invoice) });
  }
  const isBehind = check.status === 'invoice_behind';
  const known = isBehind ? entries.slice(0, invoice.entryCount) : entries;
  const shown = known.filter(({ kind }) => ENTRY_KINDS.includes(kind));
  return { invoice, entries: shown, check, seen };
}

/** For an invoice that this device verified, and that the server now says does not exist. */
export const lastSeenIn = (failure: ApiFailure | null): Seen['last'] =>
  failure?.details?.lastSeen as Seen['last'];
