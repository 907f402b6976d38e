import type {
  AccountNames,
  BalancesQuery,
  BookClosing,
  Business,
  CashBookQuery,
  CashBookRow,
  CashBookTotals,
  CloseBooksRequest,
  CustomerBalance,
  OpenItemsQuery,
  Page,
  PageQuery,
  PeriodQuery,
  RenameAccountsRequest,
  StillOpen,
  TaxSummary,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';

export const listCashBook = (
  businessId: string,
  query: CashBookQuery,
): Promise<Page<CashBookRow>> => api.get(`/businesses/${businessId}/cash-book`, query);

export const getCashBookTotals = (
  businessId: string,
  query: CashBookQuery,
): Promise<CashBookTotals> => api.get(`/businesses/${businessId}/cash-book-totals`, query);

export const listBalances = (
  businessId: string,
  query: BalancesQuery,
): Promise<Page<CustomerBalance>> => api.get(`/businesses/${businessId}/customer-balances`, query);

export const getTaxSummary = (businessId: string, period: PeriodQuery): Promise<TaxSummary> =>
  api.get(`/businesses/${businessId}/tax-summary`, period);

export const getStillOpen = (businessId: string, query: OpenItemsQuery): Promise<StillOpen> =>
  api.get(`/businesses/${businessId}/still-open`, query);

export const listClosings = (businessId: string, query: PageQuery): Promise<Page<BookClosing>> =>
  api.get(`/businesses/${businessId}/closings`, query);

export const closeBooks = (
  businessId: string,
  request: CloseBooksRequest,
): WriteRequest<Business> => write.post(`/businesses/${businessId}/close-books`, request);

export const getAccountNames = (businessId: string): Promise<AccountNames> =>
  api.get(`/businesses/${businessId}/account-names`);

export const renameAccounts = (
  businessId: string,
  request: RenameAccountsRequest,
): WriteRequest<AccountNames> => write.patch(`/businesses/${businessId}/account-names`, request);
