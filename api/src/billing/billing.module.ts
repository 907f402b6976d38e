import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module';
import { CustomersModule } from '../customers/customers.module';
import { CardGateways } from './cards/card-gateways';
import { CardPaymentsService } from './cards/card-payments.service';
import { CardRefundsService } from './cards/card-refunds.service';
import { CardsRepository } from './cards/cards.repository';
import { TrialGateway } from './cards/trial-gateway';
import { CreditsService } from './payments/credits.service';
import { InvoiceCustomersService } from './invoices/invoice-customers.service';
import { EndTrialService } from './cards/end-trial.service';
import { InvoiceHistoryRepository } from './history/invoice-history.repository';
import { InvoiceHistoryService } from './history/invoice-history.service';
import { InvoiceDraftsService } from './invoices/invoice-drafts.service';
import { InvoiceListController } from './invoices/invoice-list.controller';
import { InvoiceListRepository } from './invoices/invoice-list.repository';
import { InvoiceListService } from './invoices/invoice-list.service';
import { InvoicesController } from './invoices/invoices.controller';
import { InvoicesRepository } from './invoices/invoices.repository';
import { InvoicesService } from './invoices/invoices.service';
import { OpeningBalancesRepository } from './opening/opening-balances.repository';
import { OpeningBalancesService } from './opening/opening-balances.service';
import { PaymentsController } from './payments/payments.controller';
import { PaymentsRepository } from './payments/payments.repository';
import { PaymentsService } from './payments/payments.service';
import { ClosingsController } from './closing/closings.controller';
import { ClosingsRepository } from './closing/closings.repository';
import { ClosingsService } from './closing/closings.service';
import { HeldController } from './held/held.controller';
import { HeldListsService } from './held/held-lists.service';
import { HeldRecordsService } from './held/held-records.service';
import { HeldRepository } from './held/held.repository';
import { HeldService } from './held/held.service';
import { OpenInvoicesRepository } from './receipts/open-invoices.repository';
import { ReceiptReversalsService } from './receipts/receipt-reversals.service';
import { ReceiptsController } from './receipts/receipts.controller';
import { ReceiptsRepository } from './receipts/receipts.repository';
import { ReceiptsService } from './receipts/receipts.service';
import { SharesService } from './receipts/shares.service';
import { SealChecksService } from './verify/seal-checks.service';
import { WriteOffsService } from './payments/write-offs.service';
import { VerifyService } from './verify/verify.service';

@Module({
  imports: [BusinessesModule, CustomersModule],
  controllers: [
    InvoiceListController,
    InvoicesController,
    PaymentsController,
    ClosingsController,
    HeldController,
    ReceiptsController,
  ],
  providers: [
    CardGateways,
    CardPaymentsService,
    CardRefundsService,
    CardsRepository,
    CreditsService,
    EndTrialService,
    InvoiceCustomersService,
    InvoiceHistoryRepository,
    InvoiceHistoryService,
    InvoiceDraftsService,
    InvoiceListRepository,
    InvoiceListService,
    InvoicesRepository,
    InvoicesService,
    OpeningBalancesRepository,
    OpeningBalancesService,
    PaymentsRepository,
    PaymentsService,
    ClosingsRepository,
    ClosingsService,
    HeldListsService,
    HeldRecordsService,
    HeldRepository,
    HeldService,
    OpenInvoicesRepository,
    ReceiptReversalsService,
    ReceiptsRepository,
    ReceiptsService,
    SharesService,
    SealChecksService,
    WriteOffsService,
    TrialGateway,
    VerifyService,
  ],
  exports: [
    CardGateways,
    CreditsService,
    HeldRecordsService,
    InvoiceDraftsService,
    InvoiceHistoryService,
    InvoiceListService,
    InvoicesService,
    OpeningBalancesService,
    ReceiptsService,
  ],
})
export class BillingModule {}
