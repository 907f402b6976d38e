import { Injectable } from '@nestjs/common';
import {
  chosenMachineProblems,
  CONTRACT_LIMITS,
  counterRates,
  daysToJoin,
  hiresOf,
  isRentalBooked,
  type Contract,
  type HireMachineRequest,
} from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { invalid, refusalAt } from '../../common/api-error';
import { namingMachine } from '../../machines/naming-machine';
import { RentalProgressService } from '../rental-progress.service';
import type { LockedMachines } from './contract-locks.service';

const TERMS = ['dailyRate', 'weeklyRate', 'monthlyRate', 'deposit'] as const;

/** One that is booked already may be sent back, but not on other terms. */
function isBooked({ rentals }: Contract, given: HireMachineRequest, at: string): boolean {
  const rental = rentals.find(
    ({ machineId, state }) => machineId === given.machineId && isRentalBooked(state),
  );
  if (!rental) return false;
  const changed = TERMS.find((term) => given[term] !== undefined && given[term] !== rental[term]);
  if (!changed) return true;
  const message = `${rental.machineName} keeps the rates and deposit that it was booked with.`;
  throw refusalAt('wrong_state', `${at}.${changed}`, message);
}

/** More machines for a counter hire that is running. */
@Injectable()
export class AddedMachinesService {
  constructor(private readonly progress: RentalProgressService) {}

  /** With the contract's locks held. */
  async book(
    { userId }: BusinessActor,
    contract: Contract,
    machines: HireMachineRequest[],
    locked: LockedMachines,
  ): Promise<void> {
    const problems = chosenMachineProblems({ machines });
    if (problems) throw invalid(problems);
    const added = machines
      .map((given, index) => ({ given, at: `machines.${index}` }))
      .filter(({ given, at }) => !isBooked(contract, given, at));
    if (added.length === 0) return;
    const days = daysToJoin(contract, contract.today);
    if (!days) {
      const message = 'Only a running counter hire takes more machines. Start a new hire.';
      throw refusalAt('wrong_state', 'machines', message);
    }
    if (hiresOf(contract).length + added.length > CONTRACT_LIMITS.machines)
      throw invalid({ machines: `A contract has at most ${CONTRACT_LIMITS.machines} machines.` });

    const renterUserId = contract.rentals[0]?.renterUserId ?? null;
    const shared = { ...contract, ...days, contractId: contract.id, renterUserId };
    const approvals = added.map(({ given, at }) => {
      const machine = locked(given.machineId, `${at}.machineId`);
      const rental = this.progress.approved(machine, {
        ...shared,
        ...counterRates(machine, given),
      });
      return { rental, machine, naming: namingMachine(machine, () => `${at}.machineId`) };
    });
    await this.progress.addApproved(approvals);
    for (const row of await this.progress.rowsOf(contract.id)) {
      if (approvals.some(({ rental }) => rental.id === row.id))
        await this.progress.tellOtherSide(row, { side: 'owner', userId }, 'booked');
    }
  }
}
