import { Injectable, type StreamableFile } from '@nestjs/common';
import {
  bookLabel,
  PAYMENT_METHOD_LABELS,
  sideOf,
  sumOf,
  TEST_CARD_NOTE,
  type CashBookQuery,
  type CashBookRow,
  type CashBookTotals,
  type Page,
} from '@rigyard/core';
import type { BusinessContext } from '../../common/access/actor';
import { figure, listAsCsv, type Columns } from '../../common/list-as-csv';
import { checkPeriod } from '../../common/period';
import { MovementSumsRepository } from '../movement-sums.repository';
import { bookPage } from './book-page';
import { MovementsRepository } from './movements.repository';

const COLUMNS: Columns<CashBookRow> = {
  Date: (row) => row.date,
  Kind: bookLabel,
  Amount: (row) => figure(row.amount, row.currency),
  Currency: (row) => row.currency,
  Method: (row) => PAYMENT_METHOD_LABELS[row.method],
  Customer: (row) => row.customerName,
  Entry: (row) => row.id,
  Reference: (row) => row.reference,
  Reason: (row) => row.reason,
  Note: (row) => (row.testCard ? TEST_CARD_NOTE : ''),
};

@Injectable()
export class CashBookService {
  constructor(
    private readonly movements: MovementsRepository,
    private readonly sums: MovementSumsRepository,
  ) {}

  page({ id, currency }: BusinessContext, query: CashBookQuery): Promise<Page<CashBookRow>> {
    return bookPage(
      query,
      (window) => this.movements.ofCash(id, query, window),
      ({ seq, tax, onInvoices, ...row }) => [
        { ...row, currency, amount: sideOf('money', row.kind) * row.amount },
      ],
    );
  }

  async totals({ id, currency }: BusinessContext, query: CashBookQuery): Promise<CashBookTotals> {
    checkPeriod(query);
    const byMethod = (await this.sums.cashByMethod(id, query)).filter(
      ({ method, amount }) => amount !== 0 && method === (query.method ?? method),
    );
    return { currency, received: sumOf(byMethod.map(({ amount }) => amount)), byMethod };
  }

  file(business: BusinessContext, query: CashBookQuery): Promise<StreamableFile> {
    return listAsCsv('cash-book.csv', COLUMNS, (paging) =>
      this.page(business, { ...query, ...paging }),
    );
  }
}
