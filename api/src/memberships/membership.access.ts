import type { AccessTarget } from '../common/access/access';
import { sql } from '../database/sql';

export const MEMBERSHIP: AccessTarget = {
  noun: 'team member',
  locate: (id) => sql`
    SELECT business_id, CASE WHEN status = 'active' THEN user_id END AS party_user_id
    FROM memberships WHERE id = ${id}`,
};
