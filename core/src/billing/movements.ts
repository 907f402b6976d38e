import type { Money } from '../numbers/money';

/** 1 adds, −1 takes away, and 0 leaves alone. */
type Sign = 1 | 0 | -1;

/**
 * `money` is Cash, Bank, Card clearing or Customer money held, by the record's method. `sales` is
 * split from its tax.
 */
export type MovementAccount = 'receivable' | 'sales' | 'money' | 'held' | 'bad_debts' | 'opening';

type Accounts = { debit: MovementAccount; credit: MovementAccount } | null;

/** Each sum that is kept of movements, and the part of a movement that it adds up. */
export const MOVEMENT_SUMS = {
  invoiced: 'amount',
  credited: 'amount',
  /** A part of `credited`. */
  writtenOff: 'amount',
  collected: 'amount',
  tax: 'tax',
  deposits: 'deposit',
} as const;

export type MovementSum = keyof typeof MOVEMENT_SUMS;

interface MovementRule {
  /** A sum that is left out does not move. */
  signs: Partial<Record<MovementSum, Sign>>;
  /** Where a journal posts the amount. Null for a kind that has none. */
  accounts: Accounts;
}

const RULES = {
  sent: {
    signs: { invoiced: 1, tax: 1, deposits: 1 },
    accounts: { debit: 'receivable', credit: 'sales' },
  },
  payment: { signs: { collected: 1 }, accounts: { debit: 'money', credit: 'receivable' } },
  reversal: { signs: { collected: -1 }, accounts: { debit: 'receivable', credit: 'money' } },
  credit: {
    signs: { credited: 1, tax: -1, deposits: -1 },
    accounts: { debit: 'sales', credit: 'receivable' },
  },
  refund: { signs: { collected: -1 }, accounts: { debit: 'receivable', credit: 'money' } },
  deposit_kept: { signs: { deposits: -1 }, accounts: null },
  void: {
    signs: { invoiced: -1, tax: -1, deposits: -1 },
    accounts: { debit: 'sales', credit: 'receivable' },
  },
  write_off: {
    signs: { credited: 1, writtenOff: 1 },
    accounts: { debit: 'bad_debts', credit: 'receivable' },
  },
  write_off_undone: {
    signs: { credited: -1, writtenOff: -1 },
    accounts: { debit: 'receivable', credit: 'bad_debts' },
  },
} satisfies Record<string, MovementRule>;

export type EntryKind = keyof typeof RULES;

/** What each kind of entry does to the money. Every figure, on either side, follows from this. */
export const MOVEMENTS: Record<EntryKind, MovementRule> = RULES;

export const ENTRY_KINDS = Object.keys(MOVEMENTS) as EntryKind[];

interface HeldRule {
  /** Of the record's amount, which is what it adds to the money held. */
  sign: 1 | -1;
  /** Null where the invoice's entry, whose method is `held`, posts the amount. */
  accounts: Accounts;
}

const HELD_RULES = {
  received: { sign: 1, accounts: { debit: 'money', credit: 'held' } },
  receipt_reversed: { sign: -1, accounts: { debit: 'held', credit: 'money' } },
  applied: { sign: -1, accounts: null },
  payment_reversed: { sign: 1, accounts: null },
  refunded: { sign: 1, accounts: null },
  returned: { sign: -1, accounts: { debit: 'held', credit: 'money' } },
  imported: { sign: 1, accounts: { debit: 'opening', credit: 'held' } },
} satisfies Record<string, HeldRule>;

export type HeldKind = keyof typeof HELD_RULES;

/** The same for the records of money that is held for a customer. */
export const HELD_MOVEMENTS: Record<HeldKind, HeldRule> = HELD_RULES;

export const HELD_KINDS = Object.keys(HELD_MOVEMENTS) as HeldKind[];

/** One step in an invoice's life. Its kind gives the direction, so no figure is negative. */
export interface Movement {
  kind: EntryKind;
  /** With tax. */
  amount: Money;
  /** The tax within `amount`, for `sent`, `void` and `credit`. */
  tax: Money;
  /** The deposit, before tax, that `sent` opens and that a settlement or `void` closes. */
  deposit: Money;
}

export const signIn = (sum: MovementSum, kind: EntryKind): Sign => MOVEMENTS[kind].signs[sum] ?? 0;

/** What a movement adds to a sum. */
export const addedTo = (sum: MovementSum, movement: Movement): Money =>
  signIn(sum, movement.kind) * movement[MOVEMENT_SUMS[sum]] || 0;

/** What a movement adds to what the customer owes. */
export const owedBy = ({ kind, amount }: Pick<Movement, 'kind' | 'amount'>): Money =>
  (signIn('invoiced', kind) - signIn('credited', kind) - signIn('collected', kind)) * amount || 0;
