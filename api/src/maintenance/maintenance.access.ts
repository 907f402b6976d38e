import { NO_PARTY, type AccessTarget } from '../common/access/access';
import { qb } from '../database/sql';

export const MAINTENANCE_RECORD: AccessTarget = {
  noun: 'maintenance record',
  locate: (id) =>
    qb.selectFrom('maintenance_records').select(['business_id', NO_PARTY]).where('id', '=', id),
};
