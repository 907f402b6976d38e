import { Injectable } from '@nestjs/common';
import { isId } from '@rigyard/core';
import { Database } from '../database/database';
import { lit, qb } from '../database/sql';

export interface Named {
  id: string;
  name: string;
}

/** Each write takes the operator's reason, or null to restore, and gives the rows that it matched. */
@Injectable()
export class SuspensionsRepository {
  constructor(private readonly db: Database) {}

  setOnAccount(typed: string, reason: string | null): Promise<Named[]> {
    const address = typed.includes('@') ? 'email' : 'phone';
    const spelling = address === 'email' ? typed.toLowerCase() : typed.replace(/[\s()-]/g, '');
    return this.db.rows(
      qb
        .updateTable('users')
        .set({ suspended_for: reason })
        .where((eb) => (isId(typed) ? eb('id', '=', typed) : eb(address, '=', spelling)))
        .returning(['id', 'display_name as name']),
    );
  }

  setOnBusiness(typed: string, reason: string | null): Promise<Named[]> {
    return this.db.rows(
      qb
        .updateTable('businesses')
        .set({ suspended_for: reason })
        .where(isId(typed) ? 'id' : 'name', '=', typed)
        .returning(['id', 'name']),
    );
  }

  setOnMachine(id: string, reason: string | null, now: Date): Promise<Named[]> {
    return this.db.rows(
      qb
        .updateTable('machines')
        .set({ taken_down_for: reason, updated_at: now })
        .where('id', '=', id)
        .returning(['id', 'name']),
    );
  }

  tradingBusinessesOwnedBy(userId: string): Promise<Named[]> {
    return this.db.rows(
      qb
        .selectFrom('memberships as m')
        .innerJoin('businesses as b', 'b.id', 'm.business_id')
        .select(['b.id', 'b.name'])
        .where('m.user_id', '=', userId)
        .where('m.status', '=', lit('active'))
        .where('m.role', '=', lit('owner'))
        .where('b.suspended_for', 'is', null),
    );
  }
}
