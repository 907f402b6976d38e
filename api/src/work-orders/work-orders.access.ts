import type { AccessTarget } from '../common/access/access';
import { qb } from '../database/sql';

export const WORK_ORDER: AccessTarget = {
  noun: 'work order',
  locate: (id) =>
    qb
      .selectFrom('work_orders')
      .select(['business_id', 'assignee_user_id as party_user_id'])
      .where('id', '=', id),
};
