import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { sql, type Sql } from '../../database/sql';
import { idOfSecret } from '../secrets';
import type { Actor, BusinessActor, BusinessContext } from './actor';

type RecordAccess = Omit<BusinessActor, 'business'> & { business: BusinessContext | null };

const ACTOR = sql`s.id AS "sessionId", s.user_id AS "userId", u.display_name AS "displayName",
  s.seen_at AS "seenAt"`;

@Injectable()
export class AccessRepository {
  constructor(private readonly db: Database) {}

  actor(secret: string): Promise<Actor | undefined> {
    return this.db.row(sql`
      SELECT ${ACTOR} FROM sessions s JOIN users u ON u.id = s.user_id
      WHERE s.id = ${idOfSecret(secret)}`);
  }

  async markSeen(sessionId: string, now: Date): Promise<void> {
    await this.db.rows(sql`UPDATE sessions SET seen_at = ${now} WHERE id = ${sessionId}`);
  }

  /** Session, record, business and role in one query, since every request pays for it. */
  actorOn(secret: string, record: Sql): Promise<RecordAccess | undefined> {
    return this.db.row(sql`
      SELECT ${ACTOR}, m.role, coalesce(r.party_user_id = s.user_id, false) AS "isParty",
        CASE WHEN b.id IS NOT NULL THEN json_build_object('id', b.id, 'name', b.name,
          'currency', b.currency, 'taxRatePct', b.tax_rate_pct, 'timeZone', b.time_zone) END AS business
      FROM sessions s
      JOIN users u ON u.id = s.user_id
      LEFT JOIN (${record}) r ON true
      LEFT JOIN businesses b ON b.id = r.business_id
      LEFT JOIN memberships m ON m.business_id = b.id AND m.user_id = s.user_id AND m.status = 'active'
      WHERE s.id = ${idOfSecret(secret)}`);
  }
}
