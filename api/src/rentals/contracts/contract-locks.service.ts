import { Injectable } from '@nestjs/common';
import type { CustomerRecord } from '@rigyard/core';
import { ApiError, invalid, notFound } from '../../common/api-error';
import { CustomerRecords } from '../../customers/customer-records.service';
import { MachineStateService, type LockedMachine } from '../../machines/machine-state.service';
import { ContractsRepository } from './contracts.repository';

/** Gives a locked machine. One that is not the business's is refused, beside `field`. */
export type LockedMachines = (id: string | null, field?: string) => LockedMachine;

/** The locks that come before a contract's own: its customer, then its machines. */
@Injectable()
export class ContractLocks {
  constructor(
    private readonly contracts: ContractsRepository,
    private readonly customers: CustomerRecords,
    private readonly machines: MachineStateService,
  ) {}

  async lockCustomerOf(contractId: string): Promise<CustomerRecord> {
    const filed = await this.contracts.filingOf(contractId);
    if (!filed) throw notFound('contract');
    const customer = await this.customers.lock(filed.businessId, filed.customerId);
    const now = await this.contracts.filingOf(contractId);
    if (!now) throw notFound('contract');
    if (now.customerId === customer.id) return customer;
    throw new ApiError(
      'edit_conflict',
      'This contract has been given another customer. Check it, then try again.',
    );
  }

  /** Those that it has booked or is about to, with its customer locked. */
  async lockMachinesOf(
    businessId: string,
    contractId: string,
    added: string[] = [],
  ): Promise<LockedMachines> {
    const booked = await this.contracts.bookedMachines(contractId);
    return this.lockMachines(businessId, [...booked, ...added]);
  }

  /** Always in the order of their ids. */
  async lockMachines(
    businessId: string,
    ids: (string | null | undefined)[],
  ): Promise<LockedMachines> {
    const locked = await this.machines.lockAll(
      businessId,
      ids.flatMap((id) => id ?? []),
    );
    return (id, field) => {
      const machine = locked.get(id);
      if (machine) return machine;
      throw field
        ? invalid({ [field]: 'Choose a machine of this business.' })
        : notFound('machine');
    };
  }
}
