import type { AccessTarget } from '../common/access/access';
import { sql, type Sql } from '../database/sql';

/** Someone who has since joined the business no longer counts as the renter or the rater. */
const unlessMember = (record: Sql): Sql => sql`
  SELECT x.business_id, CASE WHEN NOT EXISTS (
    SELECT FROM memberships
    WHERE business_id = x.business_id AND user_id = x.user_id AND status = 'active'
  ) THEN x.user_id END AS party_user_id
  FROM (${record}) x (business_id, user_id)`;

export const RENTAL_TO_RATE: AccessTarget = {
  noun: 'rental',
  locate: (id) =>
    unlessMember(sql`SELECT owner_business_id, renter_user_id FROM rentals WHERE id = ${id}`),
};

export const RATING: AccessTarget = {
  noun: 'rating',
  locate: (id) =>
    unlessMember(sql`
      SELECT business_id, rater_user_id FROM ratings WHERE id = ${id} AND withdrawn_at IS NULL`),
};
