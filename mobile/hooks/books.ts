import {
  diffEdit,
  type AccountNames,
  type AsOfQuery,
  type BookClosing,
  type Business,
  type ByCurrency,
  type CashBookQuery,
  type CashBookRow,
  type CashBookTotals,
  type CloseBooksRequest,
  type CustomerBalance,
  type Day,
  type PeriodQuery,
  type RenameAccountsRequest,
  type StillOpen,
  type TaxSummary,
} from '@rigyard/core';
import { useState } from 'react';
import * as books from '@/api/books';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { pick, useWrite, type Write } from './use-write';

export const useCashBook = (businessId: string, query: CashBookQuery): PagedList<CashBookRow> =>
  usePagedList(['cash-book', businessId, query], (cursor) =>
    books.listCashBook(businessId, { ...query, cursor }),
  );

export const useCashBookTotals = (
  businessId: string,
  query: CashBookQuery,
): Loaded<ByCurrency<CashBookTotals>> =>
  useRecord(['cash-book-totals', businessId, query], async () => ({
    byCurrency: [await books.getCashBookTotals(businessId, query)],
  }));

export const useBalances = (businessId: string, query: AsOfQuery): PagedList<CustomerBalance> =>
  usePagedList(['balances', businessId, query], (cursor) =>
    books.listBalances(businessId, { ...query, cursor }),
  );

export const useTaxSummary = (businessId: string, period: PeriodQuery): Loaded<TaxSummary> =>
  useRecord(['tax-summary', businessId, period], () => books.getTaxSummary(businessId, period));

export const useStillOpen = (businessId: string, through: Day): Loaded<StillOpen> =>
  useRecord(['still-open', businessId, { through }], () =>
    books.getStillOpen(businessId, { through }),
  );

export const useClosings = (businessId: string): PagedList<BookClosing> =>
  usePagedList(['closings', businessId], (cursor) => books.listClosings(businessId, { cursor }));

export const useCloseBooks = (
  business: Business,
  action: 'Closing' | 'Reopening',
): Write<CloseBooksRequest, Business> =>
  useWrite({
    what: `${action} the books`,
    request: (request) => books.closeBooks(business.id, request),
    shown: pick(business, 'closedThrough'),
    touches: ['me', 'business-details', 'closings'],
  });

export const useAccountNames = (businessId: string): Loaded<AccountNames> =>
  useRecord(['account-names', businessId], () => books.getAccountNames(businessId));

/** Sends only the names that were changed, so that a colleague's other changes stand. */
export function useRenameAccounts(
  businessId: string,
  names: AccountNames,
): Write<RenameAccountsRequest, AccountNames> {
  const [opened] = useState(names);
  return useWrite({
    what: 'Saving the account names',
    request: (edited) => books.renameAccounts(businessId, diffEdit(opened, edited).changes),
    shown: names,
    touches: ['account-names'],
  });
}
