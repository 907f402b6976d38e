import { Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module';
import { Checks } from '../common/checks';
import { AgeingRepository } from './ageing/ageing.repository';
import { AgeingService } from './ageing/ageing.service';
import { BooksController } from './books.controller';
import { ExportsService } from './exports.service';
import { AccountNamesRepository } from './journal/account-names.repository';
import { CashBookService } from './journal/cash-book.service';
import { JournalService } from './journal/journal.service';
import { MovementsRepository } from './journal/movements.repository';
import { SalesRepository } from './journal/sales.repository';
import { LedgerController } from './ledger.controller';
import { LedgerRepository } from './ledger.repository';
import { LedgerService } from './ledger.service';
import { MoneyOverviewService } from './money-overview.service';
import { MovementSumsRepository } from './movement-sums.repository';
import { REPORT_CHECKS } from './reports.checks';
import { ReportsController } from './reports.controller';
import { StatementsRepository } from './statements.repository';
import { StatementsService } from './statements.service';
import { StillOpenRepository } from './still-open.repository';
import { SummaryRepository } from './summary.repository';
import { SummaryService } from './summary.service';

@Module({
  imports: [BillingModule],
  controllers: [BooksController, LedgerController, ReportsController],
  providers: [
    AccountNamesRepository,
    AgeingRepository,
    AgeingService,
    CashBookService,
    ExportsService,
    JournalService,
    LedgerRepository,
    LedgerService,
    MoneyOverviewService,
    MovementsRepository,
    MovementSumsRepository,
    SalesRepository,
    StatementsRepository,
    StatementsService,
    StillOpenRepository,
    SummaryRepository,
    SummaryService,
  ],
  exports: [MoneyOverviewService, StatementsService],
})
export class ReportsModule {
  constructor(checks: Checks) {
    checks.add(...REPORT_CHECKS);
  }
}
