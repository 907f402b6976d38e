import type { AccessTarget } from '../common/access/access';
import { sql } from '../database/sql';

export const WORK_ORDER: AccessTarget = {
  noun: 'work order',
  locate: (id) => sql`
    SELECT business_id, assignee_user_id AS party_user_id FROM work_orders WHERE id = ${id}`,
};
