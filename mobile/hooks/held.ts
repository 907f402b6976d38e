import {
  heldIn,
  sumPayable,
  type ApplyHeldRequest,
  type HeldMoney,
  type HeldTotals,
  type Invoice,
  type OpenInvoice,
  type Payment,
  type SettleHeldRequest,
} from '@rigyard/core';
import { getCheckedHeld, type CheckedHeld } from '@/api/checked-held';
import { applyHeld, getHeld, getHeldTotals, listHeld, settleHeld } from '@/api/held';
import { figuresOf, touchedByMoney } from './invoices';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { useUser } from './use-session';
import { useWrite, type Write } from './use-write';

export type { CheckedHeld };

const BEHIND_POLL_MS = 1500;

export const useHeld = (customerId: string | null | undefined): Loaded<HeldMoney> =>
  useRecord(['held', customerId], () => getHeld(customerId ?? ''), { enabled: !!customerId });

export function useHeldHistory(customerId: string): Loaded<CheckedHeld> {
  const userId = useUser()?.id ?? '';
  return useRecord(['held-history', customerId], () => getCheckedHeld(userId, customerId), {
    pollMs: (shown) => shown?.check.status === 'invoice_behind' && BEHIND_POLL_MS,
  });
}

/** A null business gives what is held for the person themselves. */
export const useHeldList = (businessId: string | null): PagedList<HeldMoney> =>
  usePagedList(['held-list', businessId], (cursor) => listHeld(businessId, { cursor }));

export const useHeldTotals = (businessId: string): Loaded<HeldTotals> =>
  useRecord(['held-totals', businessId], () => getHeldTotals(businessId));

export const useApplyHeld = (
  { customerId }: HeldMoney,
  invoice: Invoice,
): Write<ApplyHeldRequest, Payment> =>
  useWrite({
    what: `Applying money on account to ${invoice.number}`,
    request: (request) => applyHeld(customerId, request),
    shown: figuresOf(invoice),
    touches: touchedByMoney(invoice),
  });

export const useSettleHeld = (
  held: HeldMoney,
  contractId: string | undefined,
  invoices: OpenInvoice[],
): Write<SettleHeldRequest, HeldMoney> =>
  useWrite({
    what: `Settling the ${contractId ? 'deposit' : 'credit'} of ${held.customerName}`,
    request: (request) => settleHeld(held.customerId, { ...request, contractId }),
    shown: null,
    // The sheet opens on cached figures, and its shares follow the fresh ones as they arrive.
    preview: { held: heldIn(held, contractId), payable: sumPayable(invoices) },
    touches: touchedByMoney(),
  });
