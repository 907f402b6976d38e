import { empty, join, type Sql } from '@prisma/client/runtime/client';
import type { Day } from '@rigyard/core';

export { empty, join, raw, sqltag as sql, type Sql } from '@prisma/client/runtime/client';

type Condition = Sql | false | null | undefined | '';

/** Joins the conditions that are present with AND. */
export function allOf(...conditions: Condition[]): Sql {
  const present = conditions.filter((condition) => !!condition);
  return present.length > 0 ? join(present, ') AND (', '((', '))') : join([empty], '', 'true');
}

/** A LIKE pattern that finds this text anywhere, taking its `%` and `_` as they are. */
export const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** Prisma's models carry a DATE as midnight UTC. */
export const dayToDate = (day: Day): Date => new Date(`${day}T00:00:00Z`);
