import { formatDay, formatHours, type DueItem } from '@rigyard/core';
import type { Color } from '@/constants/theme';

export function dueColor({ overdue, dueSoon }: DueItem): Color {
  if (overdue) return 'red';
  return dueSoon ? 'amber' : 'ink';
}

/** "1 Jun 2027 or 1,500 h". Empty when neither is set. */
export function describeNextDue({
  nextDueDate,
  nextDueHours,
}: Pick<DueItem, 'nextDueDate' | 'nextDueHours'>): string {
  const date = nextDueDate === null ? [] : [formatDay(nextDueDate)];
  const hours = nextDueHours === null ? [] : [formatHours(nextDueHours)];
  return [...date, ...hours].join(' or ');
}
