import { Module } from '@nestjs/common';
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
import { PaymentsController } from './payments/payments.controller';
import { PaymentsRepository } from './payments/payments.repository';
import { PaymentsService } from './payments/payments.service';
import { VerifyService } from './verify/verify.service';

@Module({
  imports: [CustomersModule],
  controllers: [InvoiceListController, InvoicesController, PaymentsController],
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
    PaymentsRepository,
    PaymentsService,
    TrialGateway,
    VerifyService,
  ],
  exports: [
    CardGateways,
    CreditsService,
    InvoiceDraftsService,
    InvoiceListService,
    InvoicesService,
  ],
})
export class BillingModule {}
