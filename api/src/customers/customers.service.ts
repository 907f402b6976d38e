import { Injectable } from '@nestjs/common';
import {
  whyNotMerge,
  type CreateCustomerRequest,
  type Customer,
  type CustomerRecord,
  type MergeCustomerRequest,
  type UpdateCustomerRequest,
} from '@rigyard/core';
import type { BusinessContext } from '../common/access/actor';
import { ApiError, invalid, refusalAt } from '../common/api-error';
import { BusinessLocks } from '../common/business-locks';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { Slices } from '../common/turns/slices';
import { requireAsShown } from '../common/writes/shown';
import { CustomerListService } from './customer-list.service';
import { CustomerRecords } from './customer-records.service';
import { CustomersMerging } from './customer.events';
import { CustomersRepository } from './customers.repository';
import { RefilingRepository } from './refiling.repository';

/** The survivor keeps its name and terms, and takes whatever else it lacks. */
const combined = (merged: CustomerRecord, survivor: CustomerRecord) => ({
  userId: survivor.userId ?? merged.userId,
  contactName: survivor.contactName || merged.contactName,
  email: survivor.email || merged.email,
  phone: survivor.phone || merged.phone,
  address: survivor.address || merged.address,
  taxNumber: survivor.taxNumber || merged.taxNumber,
  notes: [...new Set([survivor.notes, merged.notes])].filter(Boolean).join('\n\n'),
  invoiceCount: survivor.invoiceCount + merged.invoiceCount,
  archived: survivor.archived && merged.archived,
});

@Injectable()
export class CustomersService {
  constructor(
    private readonly repository: CustomersRepository,
    private readonly refiling: RefilingRepository,
    private readonly records: CustomerRecords,
    private readonly list: CustomerListService,
    private readonly events: Events,
    private readonly slices: Slices,
    private readonly clock: Clock,
    private readonly businessLocks: BusinessLocks,
  ) {}

  async create(business: BusinessContext, request: CreateCustomerRequest): Promise<Customer> {
    const record = { ...request, businessId: business.id, createdAt: this.clock.now() };
    return this.list.get(business, await this.repository.create(record));
  }

  async update(
    business: BusinessContext,
    id: string,
    request: UpdateCustomerRequest,
  ): Promise<Customer> {
    const customer = await this.begin(business, id);
    await this.repository.update(customer.id, { ...request });
    return this.list.get(business, id);
  }

  /** One that anything refers to is archived instead. */
  async remove(business: BusinessContext, id: string): Promise<void> {
    const customer = await this.begin(business, id);
    if (await this.repository.isReferredTo(customer.id)) {
      await this.repository.update(customer.id, { archived: true });
    } else {
      await this.repository.delete(customer.id);
    }
  }

  async merge(
    business: BusinessContext,
    id: string,
    { intoId }: MergeCustomerRequest,
  ): Promise<Customer> {
    await this.businessLocks.alone(business.id);
    const merged = await this.begin(business, id);
    const survivor = await this.records.lockIfAny(business.id, intoId);
    if (!survivor) throw invalid({ intoId: 'Choose a customer of this business.' });
    const refusal = whyNotMerge(merged, survivor);
    if (refusal)
      throw refusalAt(merged.id === survivor.id ? 'invalid' : 'wrong_state', 'intoId', refusal);
    const kept = combined(merged, survivor);
    await requireAsShown(
      () => ({ account: kept.userId }),
      () => 'One of these customers has been linked to an account.',
    );
    await this.refiling.moveInvoices(merged.id, survivor.id, kept.userId);
    await this.refiling.moveContracts(merged.id, survivor.id);
    return this.slices.finish(() => this.finishMerge(business, merged, survivor));
  }

  private async finishMerge(
    business: BusinessContext,
    merged: CustomerRecord,
    survivor: CustomerRecord,
  ): Promise<Customer> {
    // Deleting an account does not wait in the business's line.
    for (const { id, userId } of [merged, survivor]) {
      if ((await this.records.lock(business.id, id)).userId !== userId)
        throw new ApiError(
          'edit_conflict',
          'The account of one of these customers has just been deleted. Try again.',
        );
    }
    const kept = combined(merged, survivor);
    await this.events.publish(new CustomersMerging(business.id, merged.id, survivor.id));
    await this.repository.mergeInto(merged, survivor.id);
    await this.repository.update(survivor.id, kept);
    await this.repository.mergeSums(merged.id, survivor.id);
    return this.list.get(business, survivor.id);
  }

  private async begin(business: BusinessContext, id: string): Promise<CustomerRecord> {
    const customer = await this.records.lock(business.id, id);
    await requireAsShown(
      () => this.list.get(business, id),
      ({ name }) => `Someone has changed ${name}.`,
    );
    return customer;
  }
}
