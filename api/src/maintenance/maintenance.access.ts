import type { AccessTarget } from '../common/access/access';
import { sql } from '../database/sql';

export const MAINTENANCE_RECORD: AccessTarget = {
  noun: 'maintenance record',
  locate: (id) =>
    sql`SELECT business_id, NULL::uuid AS party_user_id FROM maintenance_records WHERE id = ${id}`,
};
