import { Injectable } from '@nestjs/common';
import { fold, type CustomerRecord } from '@rigyard/core';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import type { Prisma } from '../database/generated/client';
import { qb, sql } from '../database/sql';
import { customerOf, CUSTOMERS } from './customer.sql';

const FIND = compileOnce((p: Params<{ businessId: string; idOrKey: string }>, locks: boolean) => {
  const found = CUSTOMERS.where('c.id', '=', customerOf(p.businessId, p.idOrKey));
  return locks ? found.forNoKeyUpdate() : found;
});

@Injectable()
export class CustomersRepository {
  constructor(private readonly db: Database) {}

  find(businessId: string, idOrKey: string): Promise<CustomerRecord | undefined> {
    return this.db.row(FIND({ businessId, idOrKey }, false));
  }

  /** A merge may take the record away while this waits for it, and then its survivor is locked. */
  async lock(businessId: string, idOrKey: string): Promise<CustomerRecord | undefined> {
    const locked = await this.db.row(FIND({ businessId, idOrKey }, true));
    return locked ?? ((await this.find(businessId, idOrKey)) && this.lock(businessId, idOrKey));
  }

  /** Puts in turn those who might each make a customer of this name. */
  async lockName(businessId: string, name: string): Promise<void> {
    await this.db.unchecked(
      sql`SELECT pg_advisory_xact_lock(hashtextextended(${businessId + fold(name)}, 0))`,
    );
  }

  unlinkedNamedLike(businessId: string, name: string): Promise<CustomerRecord[]> {
    return this.db.rows(
      CUSTOMERS.where('c.business_id', '=', businessId)
        .where('c.folded_name', '=', sql<string>`fold(${name})`)
        .where('c.user_id', 'is', null)
        .where('c.listed', '=', true),
    );
  }

  async create(data: Prisma.CustomerCreateManyInput): Promise<string> {
    return (await this.db.prisma.customer.create({ data, select: { id: true } })).id;
  }

  /** Does nothing if the account has a record. */
  createForAccount(businessId: string, userId: string, at: Date): Promise<void> {
    return this.db.run(
      qb
        .insertInto('customers')
        .values({
          business_id: businessId,
          user_id: userId,
          key: userId,
          name: qb.selectFrom('users').select('display_name').where('id', '=', userId),
          listed: false,
          created_at: at,
        })
        .onConflict((conflict) => conflict.doNothing()),
    );
  }

  async update(id: string, data: Prisma.CustomerUpdateManyMutationInput): Promise<void> {
    await this.db.prisma.customer.updateMany({ where: { id }, data });
  }

  /** Under the name that the account has by now. */
  list(id: string): Promise<void> {
    return this.db.run(
      qb
        .updateTable('customers as c')
        .from('users as u')
        .set(({ ref }) => ({ listed: true, name: ref('u.display_name') }))
        .whereRef('u.id', '=', 'c.user_id')
        .where('c.id', '=', id)
        .where('c.listed', '=', false),
    );
  }

  /** A business that never dealt with the account does not keep its name. */
  async unlink(userId: string, anonymousName: string): Promise<void> {
    const { customer } = this.db.prisma;
    await customer.updateMany({ where: { userId, listed: false }, data: { name: anonymousName } });
    await customer.updateMany({ where: { userId }, data: { userId: null } });
  }

  async isReferredTo(id: string): Promise<boolean> {
    const { found } = await this.db.one(
      qb.selectNoFrom(sql<boolean>`customer_is_referred_to(${id})`.as('found')),
    );
    return found;
  }

  delete(id: string): Promise<void> {
    return this.db.run(qb.deleteFrom('customers').where('id', '=', id));
  }

  /** Moves all that refers to a customer, and leaves only an alias of it. */
  async mergeInto(merged: CustomerRecord, survivorId: string): Promise<void> {
    const { id, businessId, key } = merged;
    const { customerAlias } = this.db.prisma;
    await this.db.unchecked(sql`SELECT refile_customer(${id}, ${survivorId})`);
    await customerAlias.updateMany({ where: { survivorId: id }, data: { survivorId } });
    await customerAlias.createMany({ data: { id, businessId, key, survivorId } });
    await this.delete(id);
  }

  /** A payment takes this lock while it holds all its others, so take none after it. */
  async mergeSums(mergedId: string, survivorId: string): Promise<void> {
    await this.db.unchecked(sql`SELECT merge_customer_sums(${mergedId}, ${survivorId})`);
  }
}
