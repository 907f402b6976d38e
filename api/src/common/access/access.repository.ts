import { Injectable } from '@nestjs/common';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import { aliased, isTrue, jsonBuildObject, lit, onlyIf, qb } from '../../database/sql';
import { idOfSecret } from '../secrets';
import type { AccessTarget } from './access';
import type { Actor, BusinessActor, BusinessContext } from './actor';

export type RecordAccess = Omit<BusinessActor, 'business'> & { business: BusinessContext | null };

const ACTORS = qb
  .selectFrom('sessions as s')
  .innerJoin('users as u', 'u.id', 's.user_id')
  .select([
    's.id as sessionId',
    's.user_id as userId',
    'u.display_name as displayName',
    's.seen_at as seenAt',
    'u.suspended_for as suspendedFor',
  ]);

const ACTOR = compileOnce((p: Params<{ sessionId: string }>) =>
  ACTORS.where('s.id', '=', p.sessionId),
);

const { ref } = aliased<{ b: 'businesses' }>();

const BUSINESS = jsonBuildObject({
  id: ref('b.id'),
  name: ref('b.name'),
  currency: ref('b.currency'),
  taxRatePct: ref('b.tax_rate_pct'),
  timeZone: ref('b.time_zone'),
  suspendedFor: ref('b.suspended_for'),
});

/** Session, record, business and role in one query, since every request pays for it. */
const actorOn = (target: AccessTarget) =>
  compileOnce((p: Params<{ sessionId: string; id: string }>) =>
    ACTORS.leftJoin(target.locate(p.id).as('r'), (join) => join.onTrue())
      .leftJoin('businesses as b', 'b.id', 'r.business_id')
      .leftJoin('memberships as m', (join) =>
        join
          .onRef('m.business_id', '=', 'b.id')
          .onRef('m.user_id', '=', 's.user_id')
          .on('m.status', '=', lit('active')),
      )
      .select((eb) => [
        'm.role',
        isTrue(eb('r.party_user_id', '=', eb.ref('s.user_id'))).as('isParty'),
        onlyIf(eb('b.id', 'is not', null), BUSINESS).as('business'),
      ])
      .where('s.id', '=', p.sessionId),
  );

@Injectable()
export class AccessRepository {
  private readonly byTarget = new Map<AccessTarget, ReturnType<typeof actorOn>>();

  constructor(private readonly db: Database) {}

  actor(secret: string): Promise<Actor | undefined> {
    return this.db.row(ACTOR({ sessionId: idOfSecret(secret) }));
  }

  isDeleted(userId: string): Promise<boolean> {
    return this.db.any(
      qb
        .selectFrom('users')
        .select('id')
        .where('id', '=', userId)
        .where('deleted_at', 'is not', null),
    );
  }

  markSeen(sessionId: string, now: Date): Promise<void> {
    return this.db.run(
      qb.updateTable('sessions').set({ seen_at: now }).where('id', '=', sessionId),
    );
  }

  actorOn(secret: string, target: AccessTarget, id: string): Promise<RecordAccess | undefined> {
    const query = this.byTarget.get(target) ?? actorOn(target);
    this.byTarget.set(target, query);
    return this.db.row(query({ sessionId: idOfSecret(secret), id }));
  }
}
