import { Injectable } from '@nestjs/common';
import type {
  CheckOutContractRequest,
  Contract,
  ExtendContractRequest,
  ReturnContractRequest,
} from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { invalid } from '../../common/api-error';
import { BillsService } from '../bills/bills.service';
import { MachineMovesService } from '../machine-moves.service';
import { RentalStepsService } from '../rental-steps.service';
import { ContractEditsService } from './contract-edits.service';
import { ContractLocks } from './contract-locks.service';
import { ContractsService } from './contracts.service';
import { namingMachine } from './naming-machine';

const SHARED_FIELDS = ['on', 'billThrough', 'endDate'];

/** One step for several of a contract's rentals: all of them, or none. */
@Injectable()
export class ContractStepsService {
  constructor(
    private readonly contracts: ContractsService,
    private readonly edits: ContractEditsService,
    private readonly locks: ContractLocks,
    private readonly moves: MachineMovesService,
    private readonly steps: RentalStepsService,
    private readonly bills: BillsService,
  ) {}

  async checkOut(
    actor: BusinessActor,
    id: string,
    { rentals, on }: CheckOutContractRequest,
  ): Promise<Contract> {
    await this.forEach(actor, id, rentals, ({ rentalId, ...handover }) =>
      this.moves.checkOut(actor, rentalId, { ...handover, on: handover.on ?? on }),
    );
    return this.contracts.get(actor, id);
  }

  async return(
    actor: BusinessActor,
    id: string,
    { rentals, charges = [], ...shared }: ReturnContractRequest,
  ): Promise<Contract> {
    const { today } = await this.forEach(actor, id, rentals, ({ rentalId, ...handover }) =>
      this.moves.returnUnbilled(actor, rentalId, { ...handover, ...shared }),
    );
    if (charges.length > 0) await this.edits.addCharges(actor, id, charges);
    await this.bills.closeIfFinished(id, today);
    return this.contracts.get(actor, id);
  }

  async extend(
    actor: BusinessActor,
    id: string,
    { rentals, endDate }: ExtendContractRequest,
  ): Promise<Contract> {
    await this.forEach(actor, id, rentals, ({ rentalId }) =>
      this.steps.extend(actor, rentalId, { endDate }),
    );
    return this.contracts.get(actor, id);
  }

  /** It gives the contract as it was before. */
  private async forEach<Chosen extends { rentalId: string }>(
    actor: BusinessActor,
    id: string,
    chosen: Chosen[],
    step: (each: Chosen) => Promise<unknown>,
  ): Promise<Contract> {
    if (chosen.length === 0) throw invalid({ rentals: 'Choose a machine.' });
    await this.locks.lockCustomerOf(id);
    await this.locks.lockMachinesOf(actor.business.id, id);
    const contract = await this.contracts.lockAsShown(actor, id);
    for (const [index, each] of chosen.entries()) {
      const placeOf = (field = 'rentalId'): string =>
        SHARED_FIELDS.includes(field) ? field : `rentals.${index}.${field}`;
      const rental = contract.rentals.find((own) => own.id === each.rentalId);
      if (!rental) throw invalid({ [placeOf()]: 'Choose a rental of this contract.' });
      await namingMachine({ id: rental.machineId, name: rental.machineName }, placeOf, () =>
        step(each),
      );
    }
    return contract;
  }
}
