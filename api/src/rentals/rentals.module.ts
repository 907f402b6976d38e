import { Module } from '@nestjs/common';
import { Checks } from '../common/checks';
import { BillingModule } from '../billing/billing.module';
import { CustomersModule } from '../customers/customers.module';
import { MachinesModule } from '../machines/machines.module';
import { BookingsController } from './bookings.controller';
import { BookingsRepository } from './bookings.repository';
import { BookingsService } from './bookings.service';
import { ClashesRepository } from './clashes.repository';
import { RentalProgressService } from './rental-progress.service';
import { RentalRequestsService } from './rental-requests.service';
import { RentalStepsService } from './rental-steps.service';
import { RENTAL_CHECKS } from './rentals.checks';
import { RentalsController } from './rentals.controller';
import { RentalsListener } from './rentals.listener';
import { RentalsRepository } from './rentals.repository';
import { RentalsService } from './rentals.service';

@Module({
  imports: [CustomersModule, MachinesModule, BillingModule],
  controllers: [RentalsController, BookingsController],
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
  ],
  exports: [BookingsService],
})
export class RentalsModule {
  constructor(checks: Checks) {
    checks.add(...RENTAL_CHECKS);
  }
}
