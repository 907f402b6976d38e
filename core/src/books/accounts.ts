import { IsText } from '../models';

export const DEFAULT_ACCOUNT_NAMES = {
  receivable: 'Accounts receivable',
  salesHire: 'Sales hire',
  salesLabour: 'Sales labour',
  salesParts: 'Sales parts',
  salesOther: 'Sales other',
  tax: 'Tax payable',
  cash: 'Cash',
  bank: 'Bank',
  cardClearing: 'Card clearing',
  held: 'Customer money held',
  badDebts: 'Bad debts',
  opening: 'Opening balances',
};

export type JournalAccount = keyof typeof DEFAULT_ACCOUNT_NAMES;
export type AccountNames = Record<JournalAccount, string>;

export const JOURNAL_ACCOUNTS = Object.keys(DEFAULT_ACCOUNT_NAMES) as JournalAccount[];

const IsAccountName = (): PropertyDecorator => IsText({ max: 100, optional: true });

/** A blank name goes back to the usual one. Two accounts may share a name. */
export class RenameAccountsRequest implements Partial<AccountNames> {
  @IsAccountName() receivable?: string;
  @IsAccountName() salesHire?: string;
  @IsAccountName() salesLabour?: string;
  @IsAccountName() salesParts?: string;
  @IsAccountName() salesOther?: string;
  @IsAccountName() tax?: string;
  @IsAccountName() cash?: string;
  @IsAccountName() bank?: string;
  @IsAccountName() cardClearing?: string;
  @IsAccountName() held?: string;
  @IsAccountName() badDebts?: string;
  @IsAccountName() opening?: string;
}
