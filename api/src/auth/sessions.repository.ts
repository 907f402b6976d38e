import { Injectable } from '@nestjs/common';
import { insertSelect } from '../database/bulk';
import { Database } from '../database/database';
import { allOf, qb, val } from '../database/sql';
import type { User } from '../database/generated/client';

@Injectable()
export class SessionsRepository {
  constructor(private readonly db: Database) {}

  /** False if the account was deleted, or its password changed, since `user` was read. */
  add(id: string, user: User, now: Date): Promise<boolean> {
    const insert = insertSelect(qb.insertInto('sessions'), (eb) =>
      eb
        .selectFrom('users')
        .select([
          val(id).as('id'),
          'id as user_id',
          val(now).as('created_at'),
          val(now).as('seen_at'),
        ])
        .where('id', '=', user.id)
        .where('password_hash', 'is not distinct from', user.passwordHash)
        .where('deleted_at', 'is', null)
        .forShare(),
    );
    return this.db.any(insert.returning('id'));
  }

  async hasStartedSince(id: string, instant: Date): Promise<boolean> {
    return (await this.db.prisma.session.count({ where: { id, createdAt: { gt: instant } } })) > 0;
  }

  async remove(id: string): Promise<void> {
    await this.db.prisma.session.deleteMany({ where: { id } });
  }

  async removeAllOf(userId: string, exceptId?: string): Promise<void> {
    await this.db.run(
      qb
        .deleteFrom('sessions')
        .where('user_id', '=', userId)
        .where((eb) => allOf(exceptId && eb('id', '<>', exceptId))),
    );
  }

  async removeUnseenSince(instant: Date): Promise<void> {
    await this.db.prisma.session.deleteMany({ where: { seenAt: { lt: instant } } });
  }
}
