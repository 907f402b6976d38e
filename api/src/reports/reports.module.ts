import { Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module';
import { ExportsService } from './exports.service';
import { LedgerController } from './ledger.controller';
import { LedgerRepository } from './ledger.repository';
import { LedgerService } from './ledger.service';
import { MoneyOverviewService } from './money-overview.service';
import { ReportsController } from './reports.controller';
import { StatementsRepository } from './statements.repository';
import { StatementsService } from './statements.service';
import { SummaryRepository } from './summary.repository';
import { SummaryService } from './summary.service';

@Module({
  imports: [BillingModule],
  controllers: [LedgerController, ReportsController],
  providers: [
    ExportsService,
    LedgerRepository,
    LedgerService,
    MoneyOverviewService,
    StatementsRepository,
    StatementsService,
    SummaryRepository,
    SummaryService,
  ],
  exports: [MoneyOverviewService],
})
export class ReportsModule {}
