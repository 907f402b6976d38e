import type { User } from '@rigyard/core';
import type { User as UserRow } from '../database/generated/client';

export const toUser = (row: UserRow): User => ({
  id: row.id,
  email: row.email,
  emailVerified: row.emailVerified,
  displayName: row.displayName,
  phone: row.phone,
  createdAt: row.createdAt.toISOString(),
});
