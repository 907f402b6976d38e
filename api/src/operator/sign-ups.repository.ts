import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { lit, qb } from '../database/sql';

@Injectable()
export class SignUpsRepository {
  constructor(private readonly db: Database) {}

  async areOpen(): Promise<boolean> {
    return (await this.db.one(qb.selectFrom('installation').select('sign_ups_open as open'))).open;
  }

  setOpen(open: boolean): Promise<void> {
    return this.db.run(qb.updateTable('installation').set({ sign_ups_open: open }));
  }

  isInvited(email: string, now: Date): Promise<boolean> {
    return this.db.any(
      qb
        .selectFrom('memberships as m')
        .innerJoin('businesses as b', 'b.id', 'm.business_id')
        .select('m.id')
        .where('m.status', '=', lit('invited'))
        .where('m.invite_email', '=', email)
        .where('m.invite_expires_at', '>', now.toISOString())
        .where('b.suspended_for', 'is', null),
    );
  }
}
