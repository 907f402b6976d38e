import {
  can,
  dayIn,
  diffEdit,
  isOpenInvoice,
  type ByCurrency,
  type CreateInvoiceRequest,
  type Day,
  type Invoice,
  type InvoiceListQuery,
  type InvoiceSummary,
  type InvoiceTotals,
  type LinkableCustomer,
  type SettleDepositRequest,
  type UpdateInvoiceRequest,
  type VoidInvoiceRequest,
} from '@rigyard/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { getCheckedInvoice, type CheckedInvoice } from '@/api/checked-invoice';
import * as invoices from '@/api/invoices';
import { alreadyDone } from '@/lib/money/already-done';
import { acceptLoss } from '@/lib/money/seen-seals';
import { useEachMinute } from './use-each-minute';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { useBusiness, useRoleIn, useUser } from './use-session';
import { useWrite, type Write } from './use-write';

export { lastSeenIn } from '@/api/checked-invoice';
export type { CheckedInvoice };

/** The business's books, or the person's own as a customer. */
export type MoneySide = 'business' | 'mine';

export interface LedgerScope {
  /** The business whose money this person manages. Null for someone who only rents. */
  businessId: string | null;
  /** False for a mechanic or operator, who opens a private bill from its rental. */
  isPermitted: boolean;
}

export function useLedgerScope(): LedgerScope {
  const { business, can: may } = useBusiness();
  const managed = business && may('money.manage') ? business.id : null;
  return { businessId: managed, isPermitted: !business || managed !== null };
}

/** A null business gives the person's own bills. */
export const useInvoices = (
  businessId: string | null,
  query: InvoiceListQuery,
): PagedList<InvoiceSummary> =>
  usePagedList(['invoices', businessId, query], (cursor) =>
    invoices.listInvoices(businessId, { ...query, cursor }),
  );

export const useInvoiceTotals = (
  businessId: string | null,
  query: InvoiceListQuery,
): Loaded<ByCurrency<InvoiceTotals>> =>
  useRecord(
    ['invoice-totals', businessId, query],
    () => invoices.getInvoiceTotals(businessId, query),
    { keepPrevious: true },
  );

export const useLinkableCustomers = (businessId: string, q: string): PagedList<LinkableCustomer> =>
  usePagedList(['linkable-customers', businessId, { q }], (cursor) =>
    invoices.listLinkableCustomers(businessId, { q, cursor }),
  );

const CHANGING_POLL_MS = 1500;
// Both sides may be at the counter, each with the invoice open, while one of them pays or refunds.
const UNSETTLED_POLL_MS = 10_000;

function pollMsOf({ invoice, entries, check }: CheckedInvoice): number | false {
  const isChanging =
    invoice.pending > 0 ||
    check.status === 'invoice_behind' ||
    entries.some(({ cardRefund }) => cardRefund === 'pending');
  if (isChanging) return CHANGING_POLL_MS;
  return (isOpenInvoice(invoice.state) || invoice.depositToSettle > 0) && UNSETTLED_POLL_MS;
}

export function useInvoice(id: string): Loaded<CheckedInvoice> {
  const userId = useUser()?.id ?? '';
  return useRecord(['invoice', id], () => getCheckedInvoice(userId, id), {
    pollMs: (shown) => !!shown && pollMsOf(shown),
  });
}

/** Takes the invoice as it is shown, or nothing when it is gone. */
export function useAcceptLoss(id: string): Write<Invoice | undefined> {
  const userId = useUser()?.id ?? '';
  return useWrite((shown) => acceptLoss(userId, id, shown));
}

export interface InvoiceRoles {
  manages: boolean;
  isCustomer: boolean;
}

/** By the invoice's own business, which need not be the one chosen in the drawer. */
export function useInvoiceRoles(invoice: InvoiceSummary): InvoiceRoles {
  return {
    manages: can(useRoleIn(invoice.businessId), 'money.manage'),
    isCustomer: invoice.customerUserId === useUser()?.id,
  };
}

export const useInvoiceToday = ({ timeZone }: Invoice): Day =>
  useEachMinute((now) => dayIn(timeZone, now));

export const useCreateInvoice = (businessId: string): Write<CreateInvoiceRequest, Invoice> =>
  useWrite((draft) => invoices.createInvoice(businessId, draft));

/** Sends only what differs from the draft as it was opened, so a colleague's other edits stand. */
export const useUpdateInvoice = (opened: Invoice): Write<CreateInvoiceRequest, Invoice> =>
  useWrite((edited) => {
    const lines = replaceEqualDeep(
      opened.lines,
      edited.lines.map((line) => ({ ...line })),
    );
    return invoices.updateInvoice(opened.id, diffEdit(opened, { ...edited, lines }).changes);
  });

export const useSendInvoice = (id: string): Write<void, Invoice> =>
  useWrite(() => invoices.sendInvoice(id));

/** For a draft that has no customer yet. */
export const useAddressAndSend = (id: string): Write<UpdateInvoiceRequest, Invoice> =>
  useWrite(async (customer) => {
    await invoices.updateInvoice(id, customer);
    return invoices.sendInvoice(id);
  });

export const useVoidInvoice = (id: string): Write<VoidInvoiceRequest, Invoice> =>
  useWrite((request) => invoices.voidInvoice(id, request));

export const useReissueInvoice = (id: string): Write<void, Invoice> =>
  useWrite(() => invoices.reissueInvoice(id));

export type CreditKind = 'credit' | 'deposit';

/** `opened` is the invoice as it was when the form opened. */
export const useCreditInvoice = (opened: Invoice, kind: CreditKind): Write<SettleDepositRequest> =>
  useWrite(async ({ amount, reason = '' }) => {
    const send = kind === 'deposit' ? invoices.settleDeposit : invoices.creditInvoice;
    const { entryCount } = await send(opened.id, { amount, reason });
    if (entryCount <= opened.entryCount) throw alreadyDone('credit');
  });
