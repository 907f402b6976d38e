import { NO_PARTY, type AccessTarget } from '../common/access/access';
import { qb } from '../database/sql';

export const SAVED_CHARGE: AccessTarget = {
  noun: 'saved charge',
  locate: (id) =>
    qb.selectFrom('saved_charges').select(['business_id', NO_PARTY]).where('id', '=', id),
};
