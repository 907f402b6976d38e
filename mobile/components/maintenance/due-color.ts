import type { DueItem } from '@rigyard/core';
import type { Color } from '@/constants/theme';

export function dueColor({ overdue, dueSoon }: DueItem): Color {
  if (overdue) return 'red';
  return dueSoon ? 'amber' : 'ink';
}
