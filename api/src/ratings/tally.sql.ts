import { aliased, lit } from '../database/sql';

const { fn } = aliased<{ t: 'rating_tallies' }>();

/** For a left join of `rating_tallies as t`. */
export const TALLY_COLUMNS = [
  fn.coalesce('t.count', lit(0)).as('ratingCount'),
  fn.coalesce('t.star_sum', lit(0)).as('starSum'),
] as const;

export const RATING_SCORE = fn<number>('rating_score', ['t.star_sum', 't.count']);
