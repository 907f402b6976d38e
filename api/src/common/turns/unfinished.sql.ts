import { lit, qb, sql } from '../../database/sql';

/** The rows of sliced writes that may yet be undone, for whoever does not wait in the business's line. */
export const UNFINISHED_IDS = qb
  .selectFrom('import_undo')
  .select(({ ref }) => sql<string>`unnest(${ref('ids')})`.as('id'))
  .where('stays_in_view', '=', lit(false));
