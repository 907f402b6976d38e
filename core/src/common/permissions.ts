export const ROLES = ['owner', 'manager', 'bookkeeper', 'mechanic', 'operator'] as const;
export type Role = (typeof ROLES)[number];

const OFFICE = ['owner', 'manager'] as const;
const READERS = [...OFFICE, 'bookkeeper'] as const;

/** The role table. The server enforces it, and the app draws its drawer and buttons from it. */
const ROLES_BY_PERMISSION = {
  'business.view': ROLES,
  'business.manage': OFFICE,
  'business.close': ['owner'],
  'team.manage': OFFICE,
  'machines.view': [...OFFICE, 'operator'],
  'machines.manage': OFFICE,
  'customers.view': READERS,
  'customers.manage': OFFICE,
  'rentals.view': READERS,
  'rentals.manage': OFFICE,
  'workOrders.manage': OFFICE,
  'workOrders.viewAssigned': ROLES,
  'workOrders.workAssigned': [...OFFICE, 'mechanic'],
  'money.view': READERS,
  'money.manage': OFFICE,
  'books.reopen': ['owner'],
  'ratings.reply': OFFICE,
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export const rolesThatCan = (permission: Permission): readonly Role[] =>
  ROLES_BY_PERMISSION[permission];

export const can = (role: Role | null | undefined, permission: Permission): boolean =>
  role != null && rolesThatCan(permission).includes(role);
