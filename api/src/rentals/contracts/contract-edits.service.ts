import { Injectable } from '@nestjs/common';
import {
  hireDateProblems,
  LIMITS,
  OVER_AMOUNT_LIMIT,
  unbilledCharges,
  type ChargeRequest,
  type Contract,
  type CustomerRecord,
  type DayRange,
  type UpdateContractRequest,
} from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { invalid, refusalAt, wrongState } from '../../common/api-error';
import { BusinessLocks } from '../../common/business-locks';
import { CustomerRecords } from '../../customers/customer-records.service';
import { json } from '../../database/sql';
import { namingMachine } from '../../machines/naming-machine';
import { HireFiguresService } from '../bills/hire-figures.service';
import { BookingsService } from '../bookings.service';
import { wasEverApproved } from '../rental.mapper';
import { RentalsRepository } from '../rentals.repository';
import { AddedMachinesService } from './added-machines.service';
import { chargesAfter } from './charges';
import { ContractLocks, type LockedMachines } from './contract-locks.service';
import { ContractsRepository } from './contracts.repository';
import { ContractsService } from './contracts.service';

@Injectable()
export class ContractEditsService {
  constructor(
    private readonly repository: ContractsRepository,
    private readonly rentals: RentalsRepository,
    private readonly contracts: ContractsService,
    private readonly locks: ContractLocks,
    private readonly added: AddedMachinesService,
    private readonly calendar: BookingsService,
    private readonly hireFigures: HireFiguresService,
    private readonly customers: CustomerRecords,
    private readonly businessLocks: BusinessLocks,
  ) {}

  async update(
    actor: BusinessActor,
    id: string,
    request: UpdateContractRequest,
  ): Promise<Contract> {
    const { customerId, charges, machines, startDate, endDate } = request;
    const businessId = actor.business.id;
    const business = await (customerId
      ? this.businessLocks.alone(businessId)
      : this.businessLocks.shared(businessId));
    const present = await this.locks.lockCustomerOf(id);
    const chosen =
      customerId && customerId !== present.id
        ? await this.customers.lockChosen(businessId, customerId)
        : present;
    const machineIds = machines?.map(({ machineId }) => machineId);
    const locked = await this.locks.lockMachinesOf(businessId, id, machineIds);
    const before = await this.contracts.lockAsShown(actor, id);

    if (chosen.id !== present.id) await this.giveTo(before, chosen, business.taxRatePct);
    if (charges) await this.saveCharges(before, charges);
    const dates = {
      ...(startDate && startDate !== before.startDate && { startDate }),
      ...(endDate && endDate !== before.endDate && { endDate }),
    };
    if (dates.startDate || dates.endDate) await this.move(before, dates, locked);
    if (machines)
      await this.added.book(actor, await this.contracts.get(actor, id), machines, locked);
    const { reference = before.reference, site = before.site, note = before.note } = request;
    await this.repository.update(id, { reference, site, note });
    await this.hireFigures.refresh(id);
    return this.withinLimit(actor, before, machines ? 'machines' : charges ? 'charges' : 'endDate');
  }

  /** For a contract whose locks are held. The caller goes on to `closeIfFinished`. */
  async addCharges(actor: BusinessActor, id: string, added: ChargeRequest[]): Promise<void> {
    const before = await this.contracts.get(actor, id);
    await this.saveCharges(before, [
      ...before.charges,
      ...added.map(({ id: _id, ...charge }) => charge),
    ]);
    await this.withinLimit(actor, before, 'charges');
  }

  /** Takes it off Today. The money stays held. */
  async dismissDeposit(actor: BusinessActor, id: string): Promise<Contract> {
    const { depositToReturn } = await this.contracts.lockAsShown(actor, id);
    if (!depositToReturn) throw wrongState('This contract has no deposit waiting to go back.');
    await this.repository.update(id, { deposit_dismissed: true });
    return this.contracts.get(actor, id);
  }

  private async withinLimit(
    actor: BusinessActor,
    before: Contract,
    field: string,
  ): Promise<Contract> {
    const after = await this.contracts.get(actor, before.id);
    if (after.total > Math.max(LIMITS.amount, before.total))
      throw invalid({ [field]: OVER_AMOUNT_LIMIT });
    return after;
  }

  private async giveTo(
    contract: Contract,
    customer: CustomerRecord,
    usualTaxRate: number,
  ): Promise<void> {
    if (contract.origin === 'marketplace')
      throw refusalAt('wrong_state', 'customerId', 'A marketplace rental stays with its renter.');
    if (contract.invoices.length > 0 || (await this.repository.hasEverHeldMoney(contract.id))) {
      throw refusalAt(
        'wrong_state',
        'customerId',
        'This contract has an invoice or a deposit, so its customer cannot change.',
      );
    }
    await this.repository.giveTo(contract.id, customer.id, customer.taxRatePct ?? usualTaxRate);
  }

  private async saveCharges(contract: Contract, given: ChargeRequest[]): Promise<void> {
    if (given.length > 0 && !contract.rentals.some(wasEverApproved)) {
      throw refusalAt(
        'wrong_state',
        'charges',
        'Charges can be added once the rental is approved.',
      );
    }
    const charges = contract.charges.map(({ billed: _billed, ...charge }) => charge);
    const unbilled = unbilledCharges({ ...contract, charges });
    const billed = charges.filter((charge) => !unbilled.includes(charge));
    await this.repository.update(contract.id, {
      charges: json(chargesAfter(given, billed, unbilled)),
    });
  }

  private async move(
    contract: Contract,
    changed: Partial<DayRange>,
    locked: LockedMachines,
  ): Promise<void> {
    const rentals = contract.rentals.filter(({ state }) => state !== 'cancelled');
    const field = changed.endDate ? 'endDate' : 'startDate';
    if (
      contract.origin === 'marketplace' ||
      contract.finished ||
      rentals.some(({ state }) => state !== 'approved')
    ) {
      throw refusalAt(
        'wrong_state',
        field,
        'Only a counter hire that has not gone out can be moved. Extend its rentals instead.',
      );
    }
    const claims = rentals.map(({ id, machineId, startDate, endDate }) => {
      const days = { startDate, endDate, ...changed };
      const problems = hireDateProblems(days);
      if (problems) throw invalid(problems);
      const machine = locked(machineId);
      return { machine, rentalId: id, days, naming: namingMachine(machine, () => field) };
    });
    await this.calendar.book(claims);
    await this.rentals.saveDates(claims.map(({ rentalId, days }) => ({ id: rentalId, ...days })));
  }
}
