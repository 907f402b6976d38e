import { checkHistory, type HistoryCheck, type HistoryEntry, type Invoice } from '@rigyard/core';
import { ApiFailure, toFailure } from '@/lib/failure';
import { readStored, writeDurably } from '@/lib/stored';
import { getInvoice, getWholeHistory } from './invoices';

/** Loaded and cached as one, so that an invoice is never judged by a history of another moment. */
export interface CheckedInvoice {
  invoice: Invoice;
  entries: HistoryEntry[];
  check: HistoryCheck;
}

async function loadWithHistory(id: string): Promise<[Invoice, HistoryEntry[]]> {
  const [invoice, entries] = await Promise.all([getInvoice(id), getWholeHistory(id)]);
  if (entries.length === invoice.entryCount) return [invoice, entries];
  // An entry may have been added between the two answers. In this order none can seem missing.
  return [await getInvoice(id), await getWholeHistory(id)];
}

/** Checks the history on this device, against the last seal that this account verified here. */
export async function getCheckedInvoice(userId: string, id: string): Promise<CheckedInvoice> {
  // Apart from the cache, which is dropped to make room and on signing out.
  const slot = `rigyard/seals/${userId}/${id.toLowerCase()}`;
  const remembered = await readStored<string>(slot);
  const [invoice, entries] = await loadWithHistory(id).catch((error: unknown) => {
    const failure = toFailure(error);
    if (!remembered || failure.code !== 'not_found') throw error;
    throw new ApiFailure({ code: failure.code, message: failure.message, details: { remembered } });
  });
  const check = checkHistory(invoice, entries, remembered);
  if (check.status === 'verified' && check.seal !== remembered)
    await writeDurably(slot, check.seal);
  const isBehind = check.status === 'invoice_behind';
  return { invoice, entries: isBehind ? entries.slice(0, invoice.entryCount) : entries, check };
}
