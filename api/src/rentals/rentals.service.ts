import { Injectable } from '@nestjs/common';
import {
  isRentalInvoiced,
  rentalLines,
  type Invoice,
  type Page,
  type Rental,
  type RentalQuery,
  type RentalSide,
} from '@rigyard/core';
import { InvoiceDraftsService } from '../billing/invoices/invoice-drafts.service';
import type { BusinessActor } from '../common/access/actor';
import { ApiError, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { pageOf, windowOf } from '../common/paging';
import { RentalProgressService, requireAllowed } from './rental-progress.service';
import { chargedDaysOf, sidesOf, toRental } from './rental.mapper';
import { RentalsRepository, type RentalRow } from './rentals.repository';

@Injectable()
export class RentalsService {
  constructor(
    private readonly rentals: RentalsRepository,
    private readonly progress: RentalProgressService,
    private readonly invoices: InvoiceDraftsService,
    private readonly clock: Clock,
  ) {}

  async row(id: string): Promise<RentalRow> {
    const row = await this.rentals.byId(id);
    if (!row) throw notFound('rental');
    return row;
  }

  async get(actor: BusinessActor, id: string): Promise<Rental> {
    return toRental(await this.row(id), sidesOf(actor), this.clock.today(actor.business.timeZone));
  }

  async list(side: RentalSide, partyId: string, query: RentalQuery): Promise<Page<Rental>> {
    const window = windowOf(query, 'whole');
    return pageOf(
      await this.rentals.page(side, partyId, query, window),
      window,
      ({ seq }): [number] => [seq],
      (row) => toRental(row, [side], this.clock.today(row.timeZone)),
    );
  }

  async setArchived(actor: BusinessActor, id: string, archived: boolean): Promise<Rental> {
    const rental = await this.progress.lock(id);
    if (archived) requireAllowed(actor, 'archive', rental);
    const sides = sidesOf(actor);
    await this.rentals.update(id, {
      archivedByOwner: sides.includes('owner') ? archived : undefined,
      archivedByRenter: sides.includes('renter') ? archived : undefined,
    });
    return this.get(actor, id);
  }

  async delete(actor: BusinessActor, id: string): Promise<void> {
    const rental = await this.progress.lock(id);
    if (isRentalInvoiced(rental.state)) {
      throw new ApiError(
        'in_use',
        'This rental has an invoice, so it cannot be deleted. Archive it instead.',
      );
    }
    requireAllowed(actor, 'delete', rental);
    await this.rentals.delete(id);
  }

  /** Takes no lock: a returned rental's terms are final, and a payment locks its invoice first. */
  async generateInvoice(actor: BusinessActor, id: string): Promise<Invoice> {
    const rental = await this.row(id);
    requireAllowed(actor, 'generateInvoice', rental);
    return this.draftInvoice(rental);
  }

  draftInvoice(rental: RentalRow): Promise<Invoice> {
    return this.invoices.generate({
      businessId: rental.ownerBusinessId,
      sourceType: 'rental',
      sourceId: rental.id,
      currency: rental.currency,
      taxRatePct: rental.taxRatePct,
      lines: rentalLines(rental, rental.machineName, chargedDaysOf(rental)),
      customerId: rental.renterUserId,
    });
  }
}
