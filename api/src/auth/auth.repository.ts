import { Injectable } from '@nestjs/common';
import { OPEN_INVOICE_STATES } from '@rigyard/core';
import { Database } from '../database/database';
import { lit, oneOf, qb } from '../database/sql';
import type { Prisma, User } from '../database/generated/client';

@Injectable()
export class AuthRepository {
  constructor(private readonly db: Database) {}

  /** Undefined if the email address or phone number is taken. */
  async create(data: Prisma.UserCreateManyInput): Promise<User | undefined> {
    return (await this.db.prisma.user.createManyAndReturn({ data, skipDuplicates: true }))[0];
  }

  byId(id: string): Promise<User> {
    return this.db.prisma.user.findUniqueOrThrow({ where: { id } });
  }

  async lock(id: string): Promise<User> {
    await this.db.run(qb.selectFrom('users').select('id').where('id', '=', id).forNoKeyUpdate());
    return this.byId(id);
  }

  byAddress(where: { email: string } | { phone: string }): Promise<User | null> {
    return this.db.prisma.user.findUnique({ where });
  }

  /** Undefined if the account has just been deleted. */
  async update(id: string, data: Prisma.UserUpdateManyMutationInput): Promise<User | undefined> {
    const where = { id, deletedAt: null };
    return (await this.db.prisma.user.updateManyAndReturn({ where, data }))[0];
  }

  /** A returned rental's invoice counts before it is sent, or the renter could vanish in between. */
  hasUnpaidBill(userId: string): Promise<boolean> {
    return this.db.any(
      qb
        .selectFrom('invoices')
        .select('id')
        .where('account_user_id', '=', userId)
        .where((eb) =>
          eb.or([
            eb('state', 'in', oneOf(OPEN_INVOICE_STATES)),
            eb.and({ state: 'draft', source_type: 'rental' }),
          ]),
        )
        .limit(lit(1)),
    );
  }

  /** The answers kept for its repeated requests quote the account's name and addresses. */
  async forgetRequestsOf(userId: string): Promise<void> {
    await this.db.run(qb.deleteFrom('idempotency_keys').where('user_id', '=', userId));
  }
}
