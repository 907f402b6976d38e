import type {
  Ageing,
  AsOfQuery,
  ByCurrency,
  LedgerEntry,
  LedgerQuery,
  LedgerTotals,
  MoneyChart,
  MoneySummary,
  PeriodQuery,
  Statement,
  StatementQuery,
} from '@rigyard/core';
import * as ledger from '@/api/ledger';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';

/** A null business gives what the person has paid. Card attempts are listed too. */
export const useLedger = (businessId: string | null, query: LedgerQuery): PagedList<LedgerEntry> =>
  usePagedList(['ledger', businessId, query], (cursor) =>
    ledger.listLedger(businessId, { ...query, attempts: true, cursor }),
  );

export const useLedgerTotals = (
  businessId: string | null,
  query: LedgerQuery,
): Loaded<ByCurrency<LedgerTotals>> =>
  useRecord(['ledger-totals', businessId, query], () => ledger.getLedgerTotals(businessId, query));

export const useMoneySummary = (businessId: string, period: PeriodQuery): Loaded<MoneySummary> =>
  useRecord(['money-summary', businessId, period], () =>
    ledger.getMoneySummary(businessId, period),
  );

export const useStatement = (businessId: string, query: StatementQuery): Loaded<Statement> =>
  useRecord(['statement', businessId, query], () => ledger.getStatement(businessId, query));

export const useMoneyChart = (businessId: string): Loaded<MoneyChart> =>
  useRecord(['money-chart', businessId], () => ledger.getMoneyChart(businessId));

export const useAgeing = (businessId: string, query: AsOfQuery): Loaded<Ageing> =>
  useRecord(['ageing', businessId, query], () => ledger.getAgeing(businessId, query));
