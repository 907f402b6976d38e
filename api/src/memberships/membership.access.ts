import type { AccessTarget } from '../common/access/access';
import { lit, onlyIf, qb } from '../database/sql';

export const MEMBERSHIP: AccessTarget = {
  noun: 'team member',
  locate: (id) =>
    qb
      .selectFrom('memberships')
      .select((eb) => [
        'business_id',
        onlyIf(eb('status', '=', lit('active')), eb.ref('user_id')).as('party_user_id'),
      ])
      .where('id', '=', id),
};
