import { Injectable } from '@nestjs/common';
import {
  counterQuote,
  counterRates,
  earlierOf,
  formatDayRange,
  formatMoney,
  LIMITS,
  newContractProblems,
  OVER_AMOUNT_LIMIT,
  sumOf,
  type Contract,
  type CreateContractRequest,
} from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { invalid } from '../../common/api-error';
import { BusinessLocks } from '../../common/business-locks';
import { Clock } from '../../common/clock';
import { Counters } from '../../common/counters';
import { Events } from '../../common/events';
import { Notice } from '../../common/notice';
import { requireAsShown } from '../../common/writes/shown';
import { CustomerRecords } from '../../customers/customer-records.service';
import { namingMachine } from '../../machines/naming-machine';
import { MachineMovesService } from '../machine-moves.service';
import { RentalProgressService } from '../rental-progress.service';
import { chargesAfter } from './charges';
import { ContractLocks } from './contract-locks.service';
import { ContractsRepository } from './contracts.repository';
import { ContractsService } from './contracts.service';

/** A hire that staff book: all of its machines, or none. */
@Injectable()
export class CounterBookingService {
  constructor(
    private readonly repository: ContractsRepository,
    private readonly contracts: ContractsService,
    private readonly locks: ContractLocks,
    private readonly progress: RentalProgressService,
    private readonly moves: MachineMovesService,
    private readonly customers: CustomerRecords,
    private readonly counters: Counters,
    private readonly events: Events,
    private readonly clock: Clock,
    private readonly businessLocks: BusinessLocks,
  ) {}

  async book(actor: BusinessActor, request: CreateContractRequest): Promise<Contract> {
    const problems = newContractProblems(request);
    if (problems) throw invalid(problems);
    const { startDate, endDate, reference, site, note } = request;
    const charges = chargesAfter(request.charges ?? []);
    const businessId = actor.business.id;

    const { currency, ...business } = await this.businessLocks.shared(businessId);
    const customer = await this.customers.lockChosen(businessId, request.customerId);
    const locked = await this.locks.lockMachines(
      businessId,
      request.machines.map(({ machineId }) => machineId),
    );
    const chosen = request.machines.map((given, index) => {
      const machine = locked(given.machineId, `machines.${index}.machineId`);
      return {
        machine,
        rates: counterRates(machine, given),
        handover: given.handover,
        at: `machines.${index}`,
      };
    });

    const taxRatePct = customer.taxRatePct ?? business.taxRatePct;
    const cards = chosen.map(({ rates }) => rates);
    const { total } = counterQuote(request, cards, charges, taxRatePct);
    if (total > LIMITS.amount) throw invalid({ endDate: OVER_AMOUNT_LIMIT });
    const deposit = sumOf(cards.map((card) => card.deposit));
    await requireAsShown(
      () => ({ total, deposit, currency }),
      () =>
        `This hire now costs ${formatMoney(total, currency)}, with a deposit of ${formatMoney(deposit, currency)}.`,
    );

    const { number } = await this.counters.next(businessId, 'RC');
    const shared = { origin: 'counter' as const, customerId: customer.id, currency, taxRatePct };
    const contractId = await this.repository.create({
      ...shared,
      businessId,
      number,
      charges,
      reference,
      site,
      note,
      createdAt: this.clock.now(),
    });
    const terms = { ...shared, contractId, startDate, endDate, renterUserId: customer.userId };
    const approvals = chosen.map(({ rates, ...each }) => ({
      ...each,
      rental: this.progress.approved(each.machine, { ...terms, ...rates }),
      naming: namingMachine(each.machine, () => `${each.at}.machineId`),
    }));
    await this.progress.addApproved(approvals);
    if (request.checkOut) {
      const leaving = approvals.map(({ rental, machine, handover, at }) => ({
        rental,
        machine,
        handover: { ...handover, on: handover?.on ?? earlierOf(startDate, machine.today) },
        naming: namingMachine(machine, (field) =>
          field && field !== 'on' ? `${at}.handover.${field}` : `${at}.machineId`,
        ),
      }));
      await this.moves.handOut(actor, contractId, leaving);
    }
    await this.events.publish(
      new Notice({
        kind: 'rental',
        businessId,
        to: { customer: customer.userId },
        byUserId: actor.userId,
        title: 'Hire booked',
        body: `${actor.business.name} booked ${number} for you, for ${formatDayRange(request)}.`,
        link: `/contracts/${contractId}`,
      }),
    );
    return this.contracts.get(actor, contractId);
  }
}
