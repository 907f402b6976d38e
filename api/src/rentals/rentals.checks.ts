import { foundBy, rewrite, type Check } from '../common/checks';
import { aliased, isTrue, qb, sql } from '../database/sql';
import { RATING_OF_RENTAL } from '../ratings/rating.sql';

const eb = aliased<{ r: 'rentals' }>();

const HAS_RATING = isTrue(eb.exists(RATING_OF_RENTAL));
const IS_WRONG = eb('r.rated', '<>', HAS_RATING);
const PROBLEM = sql<string>`${eb.ref('r.machine_name')} || ': The rental from ' || ${eb.ref('r.start_date')}
  || ' is wrong about whether it was rated.'`;

export const RATED_CHECK: Check = {
  find: foundBy(
    qb
      .selectFrom('rentals as r')
      .select(['r.owner_business_id as business_id', PROBLEM.as('problem')])
      .where(IS_WRONG),
  ),
  rebuild: rewrite(
    'rentals',
    qb.updateTable('rentals as r').set('rated', HAS_RATING).where(IS_WRONG),
  ),
};
