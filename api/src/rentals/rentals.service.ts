import { Injectable } from '@nestjs/common';
import {
  isRentalInvoiced,
  type Invoice,
  type Page,
  type Rental,
  type RentalQuery,
  type RentalSide,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { ApiError, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { CustomerRecords } from '../customers/customer-records.service';
import { BillsService } from './bills/bills.service';
import { ContractsRepository } from './contracts/contracts.repository';
import { RENTAL_KEYS, RentalListRepository } from './rental-list.repository';
import { RentalProgressService, requireAllowed } from './rental-progress.service';
import { isOutsider, sidesOf, toRental, wasEverApproved } from './rental.mapper';
import { RentalsRepository } from './rentals.repository';

@Injectable()
export class RentalsService {
  constructor(
    private readonly rentals: RentalsRepository,
    private readonly lists: RentalListRepository,
    private readonly contracts: ContractsRepository,
    private readonly progress: RentalProgressService,
    private readonly bills: BillsService,
    private readonly customers: CustomerRecords,
    private readonly clock: Clock,
  ) {}

  async get(actor: BusinessActor, id: string): Promise<Rental> {
    const [row, sides] = [await this.progress.row(id), sidesOf(actor)];
    if (row.deletedByRenter && isOutsider(sides)) throw notFound('rental');
    return toRental(row, sides, this.clock.today(actor.business.timeZone));
  }

  async incoming(actor: BusinessActor, query: RentalQuery): Promise<Page<Rental>> {
    const { id, timeZone } = actor.business;
    return this.list(sidesOf(actor), id, timeZone, await this.forSurvivor(id, query));
  }

  /** A renter deals with yards in any time zone, so their views by day go by UTC. */
  outgoing(userId: string, query: RentalQuery): Promise<Page<Rental>> {
    return this.list(['renter'], userId, 'UTC', query);
  }

  /** A filter by a customer who was merged follows them. */
  async forSurvivor<Query extends { customerId?: string }>(
    businessId: string,
    query: Query,
  ): Promise<Query> {
    const customer = query.customerId && (await this.customers.find(businessId, query.customerId));
    return customer ? { ...query, customerId: customer.id } : query;
  }

  async setArchived(actor: BusinessActor, id: string, archived: boolean): Promise<Rental> {
    const { rental } = await this.progress.lock(actor.business.id, id);
    if (archived) requireAllowed(actor, 'archive', rental);
    const sides = sidesOf(actor);
    await this.rentals.update(id, {
      archivedByOwner: sides.includes('owner') ? archived : undefined,
      archivedByRenter: sides.includes('renter') ? archived : undefined,
    });
    return this.get(actor, id);
  }

  async delete(actor: BusinessActor, id: string): Promise<void> {
    const { rental } = await this.progress.lock(actor.business.id, id);
    if (isRentalInvoiced(rental.state)) {
      throw new ApiError(
        'in_use',
        'This rental has an invoice, so it cannot be deleted. Archive it instead.',
      );
    }
    requireAllowed(actor, 'delete', rental);
    if (rental.deletedByRenter) throw notFound('rental');
    const isKept =
      wasEverApproved(rental) || (await this.contracts.hasEverHeldMoney(rental.contractId));
    await (isKept
      ? this.rentals.update(id, { deletedByRenter: true })
      : this.contracts.delete(rental.contractId));
  }

  async generateInvoice(actor: BusinessActor, id: string): Promise<Invoice> {
    const rental = await this.progress.row(id);
    requireAllowed(actor, 'generateInvoice', rental);
    return this.bills.generate(actor.business, rental.contractId, id);
  }

  private list(
    sides: RentalSide[],
    partyId: string,
    timeZone: string,
    query: RentalQuery,
  ): Promise<Page<Rental>> {
    const today = this.clock.today(timeZone);
    const side = isOutsider(sides) ? 'renter' : 'owner';
    return RENTAL_KEYS.searchedPage(
      query,
      (slice) => this.lists.page(side, { ...query, partyId, today }, slice),
      (row) =>
        toRental(row, sides, row.timeZone === timeZone ? today : this.clock.today(row.timeZone)),
    );
  }
}
