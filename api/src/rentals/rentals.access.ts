import { NO_PARTY, type AccessTarget } from '../common/access/access';
import { qb } from '../database/sql';

export const RENTAL: AccessTarget = {
  noun: 'rental',
  locate: (id) =>
    qb
      .selectFrom('rentals')
      .select(['owner_business_id as business_id', 'renter_user_id as party_user_id'])
      .where('id', '=', id),
};

export const CONTRACT: AccessTarget = {
  noun: 'contract',
  locate: (id) =>
    qb
      .selectFrom('contracts as c')
      .innerJoin('customers as u', 'u.id', 'c.customer_id')
      .select(['c.business_id', 'u.user_id as party_user_id'])
      .where('c.id', '=', id),
};

export const BLOCK: AccessTarget = {
  noun: 'block',
  locate: (id) =>
    qb
      .selectFrom('bookings as k')
      .innerJoin('machines as m', 'm.id', 'k.machine_id')
      .select(['m.business_id', NO_PARTY])
      .where('k.id', '=', id)
      .where('k.rental_id', 'is', null),
};
