import { Module } from '@nestjs/common';
import { Checks } from '../common/checks';
import { BillingModule } from '../billing/billing.module';
import { CustomersModule } from '../customers/customers.module';
import { MachinesModule } from '../machines/machines.module';
import { BookingsController } from './bookings.controller';
import { BookingsRepository } from './bookings.repository';
import { BookingsService } from './bookings.service';
import { ClashesRepository } from './clashes.repository';
import { BillsListener } from './bills/bills.listener';
import { BillsService } from './bills/bills.service';
import { BilledContractsRepository } from './bills/billed-contracts.repository';
import { CreditOffersService } from './bills/credit-offers.service';
import { HireFiguresService } from './bills/hire-figures.service';
import { AddedMachinesService } from './contracts/added-machines.service';
import { ContractEditsService } from './contracts/contract-edits.service';
import { ContractListRepository } from './contracts/contract-list.repository';
import { ContractLocks } from './contracts/contract-locks.service';
import { ContractStepsService } from './contracts/contract-steps.service';
import { ContractsController } from './contracts/contracts.controller';
import { ContractsRepository } from './contracts/contracts.repository';
import { ContractsService } from './contracts/contracts.service';
import { CounterBookingService } from './contracts/counter-booking.service';
import { MachineMovesService } from './machine-moves.service';
import { HireSearchRepository } from './hire-search.repository';
import { RentalListRepository } from './rental-list.repository';
import { OverdueNoticesService } from './today/overdue-notices.service';
import { OverdueRepository } from './today/overdue.repository';
import { TodayController } from './today/today.controller';
import { TodayRepository } from './today/today.repository';
import { TodayService } from './today/today.service';
import { RentalProgressService } from './rental-progress.service';
import { RentalRequestsService } from './rental-requests.service';
import { RentalStepsService } from './rental-steps.service';
import { RATED_CHECK } from './rentals.checks';
import { RentalsController } from './rentals.controller';
import { RentalsListener } from './rentals.listener';
import { RentalsRepository } from './rentals.repository';
import { RentalsService } from './rentals.service';

@Module({
  imports: [CustomersModule, MachinesModule, BillingModule],
  controllers: [RentalsController, BookingsController, ContractsController, TodayController],
  providers: [
    RentalsService,
    RentalRequestsService,
    RentalStepsService,
    RentalProgressService,
    RentalsListener,
    RentalsRepository,
    BookingsService,
    BookingsRepository,
    ClashesRepository,
    BillsListener,
    BillsService,
    BilledContractsRepository,
    CreditOffersService,
    HireFiguresService,
    AddedMachinesService,
    ContractEditsService,
    ContractListRepository,
    ContractLocks,
    ContractStepsService,
    ContractsRepository,
    ContractsService,
    CounterBookingService,
    MachineMovesService,
    RentalListRepository,
    HireSearchRepository,
    OverdueNoticesService,
    OverdueRepository,
    TodayRepository,
    TodayService,
  ],
  exports: [BookingsService],
})
export class RentalsModule {
  constructor(checks: Checks) {
    checks.add(RATED_CHECK);
  }
}
