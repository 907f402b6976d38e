import type { AccessTarget, Located } from '../common/access/access';
import { lit, onlyIf, qb } from '../database/sql';

/** Someone who has since joined the business no longer counts as the renter or the rater. */
const unlessMember = (record: Located): Located =>
  qb.selectFrom(record.as('x')).select((eb) => {
    const membership = eb
      .selectFrom('memberships as m')
      .select('m.id')
      .whereRef('m.business_id', '=', 'x.business_id')
      .whereRef('m.user_id', '=', 'x.party_user_id')
      .where('m.status', '=', lit('active'));
    return [
      'x.business_id',
      onlyIf(eb.not(eb.exists(membership)), eb.ref('x.party_user_id')).as('party_user_id'),
    ];
  });

export const RENTAL_TO_RATE: AccessTarget = {
  noun: 'rental',
  locate: (id) =>
    unlessMember(
      qb
        .selectFrom('rentals')
        .select(['owner_business_id as business_id', 'renter_user_id as party_user_id'])
        .where('id', '=', id),
    ),
};

export const RATING: AccessTarget = {
  noun: 'rating',
  locate: (id) =>
    unlessMember(
      qb
        .selectFrom('ratings')
        .select(['business_id', 'rater_user_id as party_user_id'])
        .where('id', '=', id)
        .where('withdrawn_at', 'is', null),
    ),
};
