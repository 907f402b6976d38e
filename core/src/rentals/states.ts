export const RENTAL_STATES = [
  'requested',
  'approved',
  'declined',
  'active',
  'returned',
  'completed',
  'cancelled',
] as const;
export type RentalState = (typeof RENTAL_STATES)[number];

export const RENTAL_STATE_LABELS: Record<RentalState, string> = {
  requested: 'Requested',
  approved: 'Approved',
  declined: 'Declined',
  active: 'Active',
  returned: 'Returned',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

/** The way that a rental goes when nobody calls it off. */
export const RENTAL_COURSE: readonly RentalState[] = [
  'requested',
  'approved',
  'active',
  'returned',
  'completed',
];

/** `owner` is anyone who manages the rentals of the machine's business. */
export type RentalSide = 'owner' | 'renter';

interface RentalRule extends Partial<Record<RentalSide, readonly RentalState[]>> {
  /** Ends the sentence "It cannot be …". */
  done: string;
}

const INVOICED = ['returned', 'completed'] as const;
const CALLED_OFF = ['declined', 'cancelled'] as const;
const OVER = [...INVOICED, ...CALLED_OFF];

/** For each action, the states in which each side may take it. */
const RULES = {
  approve: { owner: ['requested'], done: 'approved' },
  decline: { owner: ['requested'], done: 'declined' },
  cancel: { owner: ['approved'], renter: ['requested', 'approved'], done: 'cancelled' },
  checkOut: { owner: ['approved'], done: 'checked out' },
  return: { owner: ['active'], done: 'returned' },
  extend: { owner: ['approved', 'active'], done: 'extended' },
  swap: { owner: ['active'], done: 'swapped' },
  generateInvoice: { owner: INVOICED, done: 'invoiced' },
  edit: { renter: ['requested'], done: 'changed' },
  delete: { renter: CALLED_OFF, done: 'deleted' },
  archive: { owner: OVER, renter: OVER, done: 'archived' },
} as const satisfies Record<string, RentalRule>;

export type RentalAction = keyof typeof RULES;

const ruleOf = (action: RentalAction): RentalRule => RULES[action];

export const isRentalInvoiced = (state: RentalState): boolean =>
  INVOICED.some((invoiced) => invoiced === state);

export const isRentalCalledOff = (state: RentalState): boolean =>
  CALLED_OFF.some((calledOff) => calledOff === state);

/** It holds its machine's days. */
export const isRentalBooked = (state: RentalState): boolean =>
  state === 'approved' || state === 'active';

/** The side that may take this action now. Someone who joined the business later has both. */
export const sideThatMay = (
  action: RentalAction,
  { state, sides }: { state: RentalState; sides: readonly RentalSide[] },
): RentalSide | undefined => sides.find((side) => ruleOf(action)[side]?.includes(state));

export const rentalRefusal = (action: RentalAction, state: RentalState): string =>
  action === 'cancel' && state === 'requested'
    ? 'Only the renter can cancel a request. Decline it instead.'
    : `This rental is ${state}, so it cannot be ${ruleOf(action).done}.`;
