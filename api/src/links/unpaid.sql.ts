import type { Day } from '@rigyard/core';
import { IS_OPEN, OWED } from '../billing/invoices/invoice.sql';
import { qb } from '../database/sql';

/** Earliest due first. */
export const UNPAID = qb
  .selectFrom('invoices as i')
  .select(['i.id', 'i.number', 'i.due_date as dueDate', OWED.as('balance')])
  .where(IS_OPEN)
  .orderBy('i.due_date')
  .orderBy('i.seq')
  .$narrowType<{ dueDate: Day }>();
