import type { SelectQueryBuilder } from 'kysely';
import { lit, qb, type Tables, type Value } from '../database/sql';

/** It has a row while the person is on the business's team. */
export const activeMembership = (
  businessId: Value<string>,
  userId: Value<string | null>,
): SelectQueryBuilder<Tables, 'memberships', { id: string }> =>
  qb
    .selectFrom('memberships')
    .select('memberships.id')
    .where('memberships.business_id', '=', businessId)
    .where('memberships.user_id', '=', userId)
    .where('memberships.status', '=', lit('active'));
