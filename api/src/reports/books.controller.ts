import { Body, Controller, Get, Patch, Query, type StreamableFile } from '@nestjs/common';
import {
  CashBookQuery,
  PeriodQuery,
  RenameAccountsRequest,
  XeroQuery,
  type AccountNames,
  type CashBookRow,
  type CashBookTotals,
  type Page,
} from '@rigyard/core';
import { InBusiness } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { CashBookService } from './journal/cash-book.service';
import { JournalService } from './journal/journal.service';

@Controller('businesses/:businessId')
export class BooksController {
  constructor(
    private readonly cash: CashBookService,
    private readonly journal: JournalService,
  ) {}

  @Get('cash-book')
  @InBusiness('money.view')
  cashBook(
    @Caller() actor: BusinessActor,
    @Query() query: CashBookQuery,
  ): Promise<Page<CashBookRow>> {
    return this.cash.page(actor.business, query);
  }

  @Get('cash-book-totals')
  @InBusiness('money.view')
  cashTotals(
    @Caller() actor: BusinessActor,
    @Query() query: CashBookQuery,
  ): Promise<CashBookTotals> {
    return this.cash.totals(actor.business, query);
  }

  @Get('cash-book.csv')
  @InBusiness('money.view')
  cashFile(@Caller() actor: BusinessActor, @Query() query: CashBookQuery): Promise<StreamableFile> {
    return this.cash.file(actor.business, query);
  }

  @Get('journal.csv')
  @InBusiness('money.view')
  journalFile(
    @Caller() actor: BusinessActor,
    @Query() period: PeriodQuery,
  ): Promise<StreamableFile> {
    return this.journal.journal(actor.business, period);
  }

  @Get('xero-invoices.csv')
  @InBusiness('money.view')
  xeroFile(@Caller() actor: BusinessActor, @Query() query: XeroQuery): Promise<StreamableFile> {
    return this.journal.xeroInvoices(actor.business.id, query);
  }

  @Get('account-names')
  @InBusiness('money.view')
  accountNames(@Caller() actor: BusinessActor): Promise<AccountNames> {
    return this.journal.accountNames(actor.business.id);
  }

  @Patch('account-names')
  @InBusiness('money.manage')
  rename(
    @Caller() actor: BusinessActor,
    @Body() request: RenameAccountsRequest,
  ): Promise<AccountNames> {
    return this.journal.rename(actor.business.id, request);
  }
}
