import type {
  Ageing,
  AsOfQuery,
  ByCurrency,
  LedgerEntry,
  LedgerQuery,
  LedgerTotals,
  MoneyChart,
  MoneySummary,
  Page,
  PeriodQuery,
  Statement,
  StatementQuery,
} from '@rigyard/core';
import { api } from './client';
import { ledgerPathOf } from './invoices';

export const listLedger = (
  businessId: string | null,
  query: LedgerQuery,
): Promise<Page<LedgerEntry>> => api.get(`${ledgerPathOf(businessId)}/ledger`, query);

export const getLedgerTotals = (
  businessId: string | null,
  query: LedgerQuery,
): Promise<ByCurrency<LedgerTotals>> => api.get(`${ledgerPathOf(businessId)}/ledger-totals`, query);

export const getMoneySummary = (businessId: string, period: PeriodQuery): Promise<MoneySummary> =>
  api.get(`${ledgerPathOf(businessId)}/money-summary`, period);

export const getMoneyChart = (businessId: string): Promise<MoneyChart> =>
  api.get(`${ledgerPathOf(businessId)}/money-chart`);

export const getAgeing = (businessId: string, query: AsOfQuery): Promise<Ageing> =>
  api.get(`${ledgerPathOf(businessId)}/ageing`, query);

export const getStatement = (businessId: string, query: StatementQuery): Promise<Statement> =>
  api.get(`${ledgerPathOf(businessId)}/statement`, query);
