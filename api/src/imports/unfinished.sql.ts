import { qb, sql } from '../database/sql';

/** The rows of imports that may yet be undone, for lists that people outside the business see. */
export const IDS_BEING_IMPORTED = qb
  .selectFrom('import_undo')
  .select(({ ref }) => sql<string>`unnest(${ref('ids')})`.as('id'));
