import {
  aliased,
  allOf,
  arrayOf,
  lit,
  qb,
  sql,
  type Expression,
  type Value,
} from '../database/sql';

const eb = aliased<{ g: 'ratings' }>();

/** The rating `g` is public, and in the averages. */
export const STANDS = allOf(eb('g.withdrawn_at', 'is', null), eb('g.hidden_for', 'is', null));

/** Spelled as the indexes have it. */
export const fromCounter = (isCounter: boolean): Expression<boolean> =>
  eb(eb.parens(eb('g.contract_id', 'is not', null)), 'is', isCounter).$castTo<boolean>();

const ofRental = aliased<{ r: 'rentals' }>();

/** The rating of the rental `r`: its own, or its counter contract's. */
export const RATING_OF_RENTAL = ofRental
  .selectFrom('ratings as given')
  .select(['given.id', 'given.withdrawn_at'])
  .where((row) =>
    row('given.rental_id', '=', row.ref('r.id')).or(
      'given.contract_id',
      '=',
      row.ref('r.contract_id'),
    ),
  )
  .limit(lit(1));

const others = ofRental
  .selectFrom('rentals as other')
  .whereRef('other.contract_id', '=', 'r.contract_id')
  .where('other.state', '<>', lit('cancelled'));

/** The rental under which the contract of `r` is rated. Null until all that went ahead are completed. */
export const RENTAL_THAT_IS_RATED = others
  .select('other.id')
  .where(({ not, exists }) =>
    not(exists(others.select('other.id').where('other.state', '<>', lit('completed')))),
  )
  .orderBy('other.seq')
  .limit(lit(1));

/** For `=`: this machine, or its yard's others of the same make and model. */
export const anyMachineLike = (machineId: Value<string>): Expression<string> => {
  const ids = qb
    .selectFrom('machines as one')
    .innerJoin('machines as like', 'like.business_id', 'one.business_id')
    .select('like.id')
    .where('one.id', '=', machineId)
    .where('like.model', '<>', lit(''))
    .where(({ eb: is, fn }) =>
      is(fn('fold', ['like.model']), '=', fn('fold', ['one.model'])).and(
        fn('fold', ['like.make']),
        '=',
        fn('fold', ['one.make']),
      ),
    )
    .union(qb.selectFrom('machines').select('id').where('id', '=', machineId));
  return sql`ANY(${arrayOf(ids)})`;
};
