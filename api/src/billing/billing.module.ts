import { Module } from '@nestjs/common';
import { CardGateways } from './cards/card-gateways';
import { CardPaymentsService } from './cards/card-payments.service';
import { CardRefundsService } from './cards/card-refunds.service';
import { CardsRepository } from './cards/cards.repository';
import { TrialGateway } from './cards/trial-gateway';
import { CreditsService } from './credits.service';
import { CustomersRepository } from './customers.repository';
import { CustomersService } from './customers.service';
import { EndTrialService } from './end-trial.service';
import { HistoryRepository } from './history.repository';
import { HistoryService } from './history.service';
import { InvoiceDraftsService } from './invoice-drafts.service';
import { InvoiceListController } from './invoice-list.controller';
import { InvoiceListRepository } from './invoice-list.repository';
import { InvoiceListService } from './invoice-list.service';
import { InvoicesController } from './invoices.controller';
import { InvoicesRepository } from './invoices.repository';
import { InvoicesService } from './invoices.service';
import { PaymentsController } from './payments.controller';
import { PaymentsRepository } from './payments.repository';
import { PaymentsService } from './payments.service';
import { VerifyRepository } from './verify.repository';
import { VerifyService } from './verify.service';

@Module({
  controllers: [InvoiceListController, InvoicesController, PaymentsController],
  providers: [
    CardGateways,
    CardPaymentsService,
    CardRefundsService,
    CardsRepository,
    CreditsService,
    CustomersRepository,
    CustomersService,
    EndTrialService,
    HistoryRepository,
    HistoryService,
    InvoiceDraftsService,
    InvoiceListRepository,
    InvoiceListService,
    InvoicesRepository,
    InvoicesService,
    PaymentsRepository,
    PaymentsService,
    TrialGateway,
    VerifyRepository,
    VerifyService,
  ],
  exports: [CardGateways, InvoiceDraftsService, InvoiceListService],
})
export class BillingModule {}
