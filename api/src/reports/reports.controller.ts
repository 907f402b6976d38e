import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import {
  InvoiceListQuery,
  LedgerQuery,
  PeriodQuery,
  StatementQuery,
  type Ageing,
  type MoneyChart,
  type MoneySummary,
  type Statement,
} from '@rigyard/core';
import { InBusiness } from '../common/access/access';
import { Caller, type BusinessActor } from '../common/access/actor';
import { ExportsService } from './exports.service';
import { StatementsService } from './statements.service';
import { SummaryService } from './summary.service';

@Controller('businesses/:businessId')
export class ReportsController {
  constructor(
    private readonly summaries: SummaryService,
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
  ageing(@Caller() actor: BusinessActor): Promise<Ageing> {
    return this.summaries.ageing(actor.business);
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
