import { Injectable } from '@nestjs/common';
import type {
  CancelContractRequest,
  CheckOutContractRequest,
  Contract,
  Day,
  ExtendContractRequest,
  RentalAction,
  ReturnContractRequest,
} from '@rigyard/core';
import type { BusinessActor } from '../../common/access/actor';
import { invalid } from '../../common/api-error';
import { judgeEach, namingMachine } from '../../machines/naming-machine';
import { BillsService } from '../bills/bills.service';
import { MachineMovesService } from '../machine-moves.service';
import { RentalProgressService, type Admitted } from '../rental-progress.service';
import { RentalStepsService } from '../rental-steps.service';
import { ContractEditsService } from './contract-edits.service';
import { ContractLocks } from './contract-locks.service';
import { ContractsService } from './contracts.service';

const SHARED_FIELDS = ['on', 'billThrough', 'endDate'];

/** One step for several of a contract's rentals: all of them, or none. */
@Injectable()
export class ContractStepsService {
  constructor(
    private readonly contracts: ContractsService,
    private readonly edits: ContractEditsService,
    private readonly locks: ContractLocks,
    private readonly progress: RentalProgressService,
    private readonly moves: MachineMovesService,
    private readonly steps: RentalStepsService,
    private readonly bills: BillsService,
  ) {}

  async checkOut(
    actor: BusinessActor,
    id: string,
    { rentals, on }: CheckOutContractRequest,
  ): Promise<Contract> {
    const { admitted } = await this.begin(actor, id, 'checkOut', rentals);
    const leaving = admitted.map(({ given, ...each }) => ({
      ...each,
      handover: { ...given, on: given.on ?? on },
    }));
    await this.moves.handOut(actor, id, leaving);
    return this.contracts.get(actor, id);
  }

  async return(
    actor: BusinessActor,
    id: string,
    { rentals, charges = [], ...shared }: ReturnContractRequest,
  ): Promise<Contract> {
    const { admitted, today } = await this.begin(actor, id, 'return', rentals);
    const returning = admitted.map(({ given, ...each }) => ({
      ...each,
      handover: { ...given, ...shared },
    }));
    await this.moves.returnUnbilled(actor, id, returning);
    if (charges.length > 0) await this.edits.addCharges(actor, id, charges);
    await this.bills.closeIfFinished(id, today);
    return this.contracts.get(actor, id);
  }

  async extend(
    actor: BusinessActor,
    id: string,
    { rentals, endDate }: ExtendContractRequest,
  ): Promise<Contract> {
    const { admitted } = await this.begin(actor, id, 'extend', rentals);
    await this.steps.extendAll(actor, id, admitted, endDate);
    return this.contracts.get(actor, id);
  }

  async cancel(
    actor: BusinessActor,
    id: string,
    { rentals, reason }: CancelContractRequest,
  ): Promise<Contract> {
    const { admitted, today } = await this.begin(actor, id, 'cancel', rentals);
    await this.progress.callOffAll(id, today, admitted, 'cancelled', reason);
    return this.contracts.get(actor, id);
  }

  private async begin<Chosen extends { rentalId: string }>(
    actor: BusinessActor,
    id: string,
    action: RentalAction,
    chosen: Chosen[],
  ): Promise<{ admitted: (Admitted & { given: Chosen })[]; today: Day }> {
    if (chosen.length === 0) throw invalid({ rentals: 'Choose a machine.' });
    await this.locks.lockCustomerOf(id);
    const locked = await this.locks.lockMachinesOf(actor.business.id, id);
    const { today } = await this.contracts.lockAsShown(actor, id);
    const rentals = await this.progress.rowsOf(id);
    const parts = chosen.map((given, index) => {
      const placeOf = (field = 'rentalId'): string =>
        SHARED_FIELDS.includes(field) ? field : `rentals.${index}.${field}`;
      const rental = rentals.find((own) => own.id === given.rentalId);
      if (!rental) throw invalid({ [placeOf()]: 'Choose a rental of this contract.' });
      if (chosen.findIndex(({ rentalId }) => rentalId === rental.id) < index)
        throw invalid({ [placeOf()]: `${rental.machineName} is named twice.` });
      const { machineId, machineName: name, unitNumber } = rental;
      const naming = namingMachine({ id: machineId, name, unitNumber }, placeOf);
      return { given, rental, naming };
    });
    const admitted = await judgeEach(parts, async (part) => ({
      ...part,
      ...(await this.progress.admit(actor, part.rental, action, locked)),
    }));
    return { admitted, today };
  }
}
