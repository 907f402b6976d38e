import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  bookLabel,
  DEFAULT_ACCOUNT_NAMES,
  joined,
  JOURNAL_ACCOUNTS,
  PAYMENT_METHOD_LABELS,
  postingsOf,
  TEST_CARD_NOTE,
  xeroDate,
  xeroLines,
  type AccountNames,
  type PeriodQuery,
  type Posting,
  type RenameAccountsRequest,
  type XeroLine,
  type XeroQuery,
} from '@rigyard/core';
import type { BusinessContext } from '../../common/access/actor';
import { figure, listAsCsv, type Columns } from '../../common/list-as-csv';
import { requireAsShown } from '../../common/writes/shown';
import { AccountNamesRepository } from './account-names.repository';
import { bookPage } from './book-page';
import { MovementsRepository } from './movements.repository';
import type { MovementRow } from './movements.sql';
import { SalesRepository, type SaleRow } from './sales.repository';

const journalColumns = (
  names: AccountNames,
  currency: string,
): Columns<Posting & { entry: MovementRow }> => ({
  Date: ({ entry }) => entry.date,
  Entry: ({ entry }) => entry.id,
  Account: ({ account }) => names[account],
  Debit: ({ amount }) => (amount > 0 ? figure(amount, currency) : ''),
  Credit: ({ amount }) => (amount < 0 ? figure(-amount, currency) : ''),
  Currency: () => currency,
  Description: ({ entry }) =>
    joined(
      bookLabel(entry),
      entry.method && PAYMENT_METHOD_LABELS[entry.method],
      entry.testCard && TEST_CARD_NOTE,
    ),
  Customer: ({ entry }) => entry.customerName,
  Reference: ({ entry }) => entry.reference,
  Reason: ({ entry }) => entry.reason,
});

const xeroColumns = (query: XeroQuery): Columns<{ sale: SaleRow; line: XeroLine }> => ({
  ContactName: ({ sale }) => sale.name,
  EmailAddress: ({ sale }) => sale.email,
  InvoiceNumber: ({ sale }) => sale.number,
  InvoiceDate: ({ sale }) => xeroDate(sale.date, query),
  DueDate: ({ sale }) => xeroDate(sale.dueDate, query),
  Description: ({ line }) => line.description,
  Quantity: ({ line }) => line.qty,
  UnitAmount: ({ sale, line }) => figure(line.unitPrice, sale.currency),
  AccountCode: ({ line }) => line.accountCode,
  TaxType: ({ line }) => line.taxType,
  TaxAmount: ({ sale, line }) => figure(line.tax, sale.currency),
  Currency: ({ sale }) => sale.currency,
});

/** What an accountant's own software reads. */
@Injectable()
export class JournalService {
  constructor(
    private readonly movements: MovementsRepository,
    private readonly names: AccountNamesRepository,
    private readonly sales: SalesRepository,
  ) {}

  accountNames(businessId: string): Promise<AccountNames> {
    return this.names.of(businessId);
  }

  async rename(businessId: string, request: RenameAccountsRequest): Promise<AccountNames> {
    const edited = JOURNAL_ACCOUNTS.filter((account) => request[account] !== undefined);
    await requireAsShown(
      () => this.names.lock(businessId),
      (now) =>
        edited
          .map((account) => `${DEFAULT_ACCOUNT_NAMES[account]} is now “${now[account]}”.`)
          .join(' '),
    );
    await this.names.rename(businessId, request);
    return this.names.of(businessId);
  }

  async journal({ id, currency }: BusinessContext, period: PeriodQuery): Promise<StreamableFile> {
    return listAsCsv('journal.csv', journalColumns(await this.names.of(id), currency), (paging) =>
      bookPage(
        { ...period, ...paging },
        (window) => this.movements.all(id, period, window),
        (entry) => postingsOf(entry).map((posting) => ({ ...posting, entry })),
      ),
    );
  }

  xeroInvoices(businessId: string, query: XeroQuery): Promise<StreamableFile> {
    return listAsCsv('xero-invoices.csv', xeroColumns(query), (paging) =>
      bookPage(
        { ...query, ...paging },
        (window) => this.sales.page(businessId, query, window),
        (sale) => xeroLines(sale, query).map((line) => ({ sale, line })),
      ),
    );
  }
}
