import type { AccessTarget, Located } from '../common/access/access';
import { onlyIf, qb } from '../database/sql';
import { activeMembership } from '../memberships/membership.sql';
import { RENTAL } from '../rentals/rentals.access';

/** Someone who has since joined the business no longer counts as the renter or the rater. */
const unlessMember = (record: Located): Located =>
  qb.selectFrom(record.as('x')).select((eb) => {
    const membership = activeMembership(eb.ref('x.business_id'), eb.ref('x.party_user_id'));
    return [
      'x.business_id',
      onlyIf(eb.not(eb.exists(membership)), eb.ref('x.party_user_id')).as('party_user_id'),
    ];
  });

export const RENTAL_TO_RATE: AccessTarget = {
  ...RENTAL,
  locate: (id) => unlessMember(RENTAL.locate(id)),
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
