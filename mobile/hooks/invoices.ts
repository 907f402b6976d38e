import {
  can,
  chosenCustomerOf,
  dayIn,
  diffEdit,
  isOpenInvoice,
  type Business,
  type ByCurrency,
  type CreateInvoiceRequest,
  type Day,
  type Invoice,
  type InvoiceListQuery,
  type InvoiceSummary,
  type InvoiceTotals,
  type SendInvoiceRequest,
  type SettleDepositRequest,
  type UpdateInvoiceRequest,
  type VoidInvoiceRequest,
  type WriteOffRequest,
} from '@rigyard/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { getCheckedInvoice, type CheckedInvoice } from '@/api/checked-invoice';
import * as invoices from '@/api/invoices';
import { acceptLoss, type SeenSeal } from '@/lib/money/seen-seals';
import { refetchTouched } from '@/store/query-client';
import { VIEWS_OF, type Touched } from '@/store/query-keys';
import { useEachMinute } from './use-each-minute';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { useBusiness, useRoleIn, useUser } from './use-session';
import { pick, useWrite, type Write } from './use-write';

export { lastSeenIn } from '@/api/checked-invoice';
export type { CheckedInvoice };

/** The business's books, or the person's own as a customer. */
export type MoneySide = 'business' | 'mine';

export interface LedgerScope {
  /** The business whose money this person reads. Null for someone who only rents. */
  businessId: string | null;
  /** False for a mechanic or operator, who opens a private bill from its rental. */
  isPermitted: boolean;
}

export function useLedgerScope(): LedgerScope {
  const { business, can: may } = useBusiness();
  const businessId = business && may('money.view') ? business.id : null;
  return { businessId, isPermitted: !business || businessId !== null };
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
  useRecord(['invoice-totals', businessId, query], () =>
    invoices.getInvoiceTotals(businessId, query),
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

/** Takes the history as it is shown, or nothing when it is gone. It changes only this device. */
export function useAcceptLoss(id: string): (shown?: SeenSeal) => Promise<void> {
  const userId = useUser()?.id ?? '';
  return (shown) =>
    acceptLoss(userId, id, shown).then(() =>
      refetchTouched([
        ['invoice', id],
        ['held-history', id],
      ]),
    );
}

export interface InvoiceRoles {
  /** Sees it from the business's side, as a bookkeeper does too. */
  isSeller: boolean;
  manages: boolean;
  isCustomer: boolean;
}

/** By the invoice's own business, which need not be the one chosen in the drawer. */
export function useInvoiceRoles(invoice: InvoiceSummary): InvoiceRoles {
  const role = useRoleIn(invoice.businessId);
  return {
    isSeller: can(role, 'money.view'),
    manages: can(role, 'money.manage'),
    isCustomer: invoice.accountUserId === useUser()?.id,
  };
}

export const useInvoiceToday = ({ timeZone }: Invoice): Day =>
  useEachMinute((now) => dayIn(timeZone, now));

const SOURCES = ['rental', 'rentals', 'work-order'] as const;

/** What a payment or correction is worked out from. Every movement of money adds an entry. */
export const figuresOf = (invoice: Invoice): Partial<Invoice> =>
  pick(invoice, 'state', 'total', 'balance', 'pending', 'entryCount');

/** Without an invoice: for a write that may reach any of them. */
export const touchedByMoney = (invoice?: Pick<Invoice, 'id'>): Touched[] => [
  invoice ? ['invoice', invoice.id] : 'invoice',
  ...VIEWS_OF.invoices,
  ...VIEWS_OF.money,
  ...SOURCES,
];

export const useCreateInvoice = (business: Business | null): Write<CreateInvoiceRequest, Invoice> =>
  useWrite({
    what: 'Saving the new draft',
    request: (draft) => invoices.createInvoice(business?.id ?? '', draft),
    shown: business && pick(business, 'currency'),
    touches: VIEWS_OF.invoices,
  });

/** Sends only what differs from the draft as it was opened, so a colleague's other edits stand. */
export function useUpdateInvoice(draft: Invoice): Write<UpdateInvoiceRequest, Invoice> {
  const [opened, setOpened] = useState(draft);
  return useWrite({
    what: `Saving ${draft.number}`,
    request(edited) {
      const lines = replaceEqualDeep(
        opened.lines,
        edited.lines?.map((line) => ({ ...line })),
      );
      const before = { ...opened, customerId: chosenCustomerOf(opened) };
      const { changes } = diffEdit(before, { ...edited, lines });
      // With another customer the server fills in what is left out, which may not be what the form shows.
      const shown = pick({ ...opened, ...edited }, 'customerName', 'customerDetails', 'taxRatePct');
      return invoices.updateInvoice(
        draft.id,
        'customerId' in changes ? { ...changes, ...shown } : changes,
      );
    },
    shown: draft,
    touches: [['invoice', draft.id], ...VIEWS_OF.invoices],
    onSaved: (saved) => setOpened(saved),
  });
}

/** With `needsCustomer` the same sheet names the customer, which is then no surprise. */
export const useSendInvoice = (
  draft: Invoice,
  { needsCustomer }: { needsCustomer: boolean },
): Write<SendInvoiceRequest, Invoice> =>
  useWrite({
    what: `Sending ${draft.number}`,
    request: (request) => invoices.sendInvoice(draft.id, request),
    shown: {
      ...pick(draft, 'lines', 'dueDate', 'note'),
      ...(!needsCustomer &&
        pick(draft, 'total', 'customerName', 'customerDetails', 'accountUserId')),
    },
    touches: touchedByMoney(draft),
  });

export const useVoidInvoice = (invoice: Invoice): Write<VoidInvoiceRequest, Invoice> =>
  useWrite({
    what: `Voiding ${invoice.number}`,
    request: (request) => invoices.voidInvoice(invoice.id, request),
    shown: figuresOf(invoice),
    touches: touchedByMoney(invoice),
  });

export const useReissueInvoice = ({ id, number }: Invoice): Write<void, Invoice> =>
  useWrite({
    what: `Reissuing ${number}`,
    request: () => invoices.reissueInvoice(id),
    shown: null,
    touches: [['invoice', id], ...VIEWS_OF.invoices, ...SOURCES],
  });

export type CreditKind = 'credit' | 'deposit';

export const useCreditInvoice = (
  invoice: Invoice,
  kind: CreditKind,
): Write<SettleDepositRequest, Invoice> =>
  useWrite({
    what: `${kind === 'deposit' ? 'Settling the deposit' : 'Giving credit'} on ${invoice.number}`,
    request: ({ amount, reason = '', toCredit }) =>
      (kind === 'deposit' ? invoices.settleDeposit : invoices.creditInvoice)(invoice.id, {
        amount,
        reason,
        toCredit,
      }),
    shown: figuresOf(invoice),
    touches: touchedByMoney(invoice),
  });

export type WriteOffStep = 'writeOff' | 'undoWriteOff';

export const useWriteOff = (
  invoice: Invoice,
  step: WriteOffStep,
): Write<WriteOffRequest, Invoice> =>
  useWrite({
    what: `${step === 'writeOff' ? 'Writing off' : 'Undoing the write-off of'} ${invoice.number}`,
    request: (request) => invoices[step](invoice.id, request),
    shown: figuresOf(invoice),
    touches: touchedByMoney(invoice),
  });
