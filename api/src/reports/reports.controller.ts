import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import {
  AsOfQuery,
  BalancesQuery,
  InvoiceListQuery,
  LedgerQuery,
  OpenItemsQuery,
  PeriodQuery,
  StatementQuery,
  type Ageing,
  type CustomerBalance,
  type MoneyChart,
  type MoneySummary,
  type Page,
  type Statement,
  type StillOpen,
  type TaxSummary,
} from '@rigyard/core';
import { InBusiness } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { AgeingService } from './ageing/ageing.service';
import { ExportsService } from './exports.service';
import { StatementsService } from './statements.service';
import { SummaryService } from './summary.service';

@Controller('businesses/:businessId')
export class ReportsController {
  constructor(
    private readonly summaries: SummaryService,
    private readonly owed: AgeingService,
    private readonly statements: StatementsService,
    private readonly files: ExportsService,
  ) {}

  @Get('money-summary')
  @InBusiness('money.view')
  summary(@Caller() actor: BusinessActor, @Query() period: PeriodQuery): Promise<MoneySummary> {
    return this.summaries.summary(actor.business, period);
  }

  @Get('money-chart')
  @InBusiness('money.view')
  chart(@Caller() actor: BusinessActor): Promise<MoneyChart> {
    return this.summaries.chart(actor.business);
  }

  @Get('ageing')
  @InBusiness('money.view')
  ageing(@Caller() actor: BusinessActor, @Query() query: AsOfQuery): Promise<Ageing> {
    return this.owed.ageing(actor.business, query);
  }

  @Get('customer-balances')
  @InBusiness('money.view')
  balances(
    @Caller() actor: BusinessActor,
    @Query() query: BalancesQuery,
  ): Promise<Page<CustomerBalance>> {
    return this.owed.balances(actor.business, query);
  }

  @Get('customer-balances.csv')
  @InBusiness('money.view')
  balancesFile(@Caller() actor: BusinessActor, @Query() query: AsOfQuery): Promise<StreamableFile> {
    return this.owed.file(actor.business, query);
  }

  @Get('tax-summary')
  @InBusiness('money.view')
  tax(@Caller() actor: BusinessActor, @Query() period: PeriodQuery): Promise<TaxSummary> {
    return this.summaries.tax(actor.business, period);
  }

  @Get('still-open')
  @InBusiness('money.view')
  stillOpen(@Caller() actor: BusinessActor, @Query() query: OpenItemsQuery): Promise<StillOpen> {
    return this.summaries.stillOpen(actor.business.id, query.through);
  }

  @Get('statement')
  @InBusiness('money.view')
  statement(@Caller() actor: BusinessActor, @Query() query: StatementQuery): Promise<Statement> {
    return this.statements.statement(actor.business, query);
  }

  @Get('ledger.csv')
  @InBusiness('money.view')
  ledgerFile(@Caller() actor: BusinessActor, @Query() query: LedgerQuery): Promise<StreamableFile> {
    return this.files.ledger(actor.business.id, query);
  }

  @Get('invoices.csv')
  @InBusiness('money.view')
  invoicesFile(
    @Caller() actor: BusinessActor,
    @Query() query: InvoiceListQuery,
  ): Promise<StreamableFile> {
    return this.files.invoices(actor, query);
  }
}
