import { Injectable } from '@nestjs/common';
import { customerKeyOf, nameIdentityOf, type CustomerRecord } from '@rigyard/core';
import { AccountDeleting, DELETED_ACCOUNT_NAME } from '../auth/account.events';
import { invalid, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { CustomersRepository } from './customers.repository';

/**
 * Customers for other features. An id may be a key or a merged customer's, so store the `id` of the
 * record that comes back. Lock a customer before adding anything that refers to it.
 */
@Injectable()
export class CustomerRecords {
  constructor(
    private readonly customers: CustomersRepository,
    private readonly clock: Clock,
    events: Events,
  ) {
    events.on(AccountDeleting, ({ userId }) => customers.unlink(userId, DELETED_ACCOUNT_NAME));
  }

  /** An account's id finds its record. */
  find(businessId: string, idOrKey: string): Promise<CustomerRecord | undefined> {
    return this.customers.find(businessId, idOrKey);
  }

  async get(businessId: string, idOrKey: string): Promise<CustomerRecord> {
    const customer = await this.find(businessId, idOrKey);
    if (!customer) throw notFound('customer');
    return customer;
  }

  lockIfAny(businessId: string, idOrKey: string): Promise<CustomerRecord | undefined> {
    return this.customers.lock(businessId, idOrKey);
  }

  async lock(businessId: string, idOrKey: string): Promise<CustomerRecord> {
    const customer = await this.lockIfAny(businessId, idOrKey);
    if (!customer) throw notFound('customer');
    return customer;
  }

  /** For the `customerId` of a new hire or invoice. */
  async lockChosen(businessId: string, customerId: string): Promise<CustomerRecord> {
    const customer = await this.lockIfAny(businessId, customerId);
    if (!customer?.listed) throw invalid({ customerId: 'Choose a customer of this business.' });
    if (customer.archived) {
      throw invalid({ customerId: `${customer.name} is archived. Restore them first.` });
    }
    return customer;
  }

  /** The account's record, which is made, unlisted, if there is none. */
  async lockOfAccount(businessId: string, userId: string): Promise<CustomerRecord> {
    const known = await this.lockIfAny(businessId, userId);
    if (known) return known;
    await this.customers.createForAccount(businessId, userId, this.clock.now());
    return this.lock(businessId, userId);
  }

  /** When one of a locked customer's rentals is approved. */
  async list({ id, listed, archived }: CustomerRecord): Promise<void> {
    if (!listed) await this.customers.list(id);
    if (archived) await this.customers.update(id, { archived: false });
  }

  /** The customer that a typed name means, who is made if there is none. */
  async lockNamed(businessId: string, name: string, address: string): Promise<CustomerRecord> {
    const key = customerKeyOf(null, name);
    await this.customers.lockName(businessId, name);
    const id =
      (await this.find(businessId, key))?.id ??
      (await this.onlyOneNamed(businessId, name)) ??
      (await this.customers.create({
        businessId,
        key,
        name,
        address,
        createdAt: this.clock.now(),
      }));
    const customer = await this.lock(businessId, id);
    await this.list(customer);
    return customer;
  }

  private async onlyOneNamed(businessId: string, name: string): Promise<string | undefined> {
    const alike = await this.customers.unlinkedNamedLike(businessId, name);
    const named = alike.filter((other) => nameIdentityOf(other.name) === nameIdentityOf(name));
    if (named.length <= 1) return named[0]?.id;
    throw invalid({
      customerName: `${named.length} customers are called ${name}. Choose which one this is for.`,
    });
  }
}
