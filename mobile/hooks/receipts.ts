import type {
  Money,
  OpenInvoices,
  Receipt,
  ReceiptRequest,
  ReceiptSummary,
  ReversePaymentRequest,
} from '@rigyard/core';
import * as receipts from '@/api/receipts';
import { touchedByMoney } from './invoices';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { useWrite, type Write } from './use-write';

const RECEIPTS_A_PAGE = 5;

export const useReceipt = (id: string): Loaded<Receipt> =>
  useRecord(['receipt', id], () => receipts.getReceipt(id));

export const useReceipts = (customerId: string, contractId?: string): PagedList<ReceiptSummary> =>
  usePagedList(['receipts', customerId, { contractId }], (cursor) =>
    receipts.listReceipts(customerId, { contractId, cursor, limit: RECEIPTS_A_PAGE }),
  );

export const useOpenInvoices = (customerId: string | undefined): Loaded<OpenInvoices> =>
  useRecord(['open-invoices', customerId], () => receipts.getOpenInvoices(customerId ?? ''), {
    enabled: !!customerId,
  });

/** `shown` has what the customer owed, or what the deposit held, so that two people cannot both enter one sum. */
export const useReceiveMoney = (
  customerId: string,
  shown: { currency: string; payable?: Money; held?: Money } | null,
): Write<ReceiptRequest, Receipt> =>
  useWrite({
    what: 'Recording the receipt',
    request: (request) => receipts.receiveMoney(customerId, request),
    shown,
    touches: [...touchedByMoney(), 'business-details'],
  });

/** A receipt never changes, and is reversed once. */
export const useReverseReceipt = ({ id, number }: Receipt): Write<ReversePaymentRequest, Receipt> =>
  useWrite({
    what: `Reversing ${number}`,
    request: (request) => receipts.reverseReceipt(id, request),
    shown: null,
    touches: touchedByMoney(),
  });
