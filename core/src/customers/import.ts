import type { Day } from '../common/days';
import { ImportQuery, type ImportColumn, type RowNote } from '../common/imports';
import type { Money } from '../numbers/money';
import { IsFirstInvoiceNumber } from '../people/businesses';
import type { CustomerDetails } from './customers';

/** What a column can be read as. The parts of an address, and of a person's name, are joined. */
export const CUSTOMER_COLUMN_LABELS = {
  name: 'Name',
  contactName: 'Contact person',
  email: 'Email',
  phone: 'Phone',
  address: 'Address',
  taxNumber: 'Tax number',
  daysToPay: 'Days to pay',
  taxRatePct: 'Tax rate',
  notes: 'Notes',
  balance: 'Balance',
  balanceOn: 'Balance date',
  firstName: 'First name',
  lastName: 'Last name',
  mobile: 'Mobile',
  addressLine2: 'Address line 2',
  town: 'Town',
  region: 'Region',
  postcode: 'Postcode',
  country: 'Country',
};
export type CustomerColumn = keyof typeof CUSTOMER_COLUMN_LABELS;

export class CustomerImportQuery extends ImportQuery {
  /** Opening balances are invoices, so the first of them fixes where the numbers start. */
  @IsFirstInvoiceNumber()
  nextInvoiceNumber?: number;
}

export interface ImportedCustomer extends CustomerDetails {
  id: string;
  /** False for one whom the business has already, and who only gains an opening balance. */
  isNew: boolean;
  balance: Money;
  /** From a balance below zero. */
  credit: Money;
  balanceOn: Day;
}

export interface CustomerImportResult {
  saved: boolean;
  /** Those saved, or those that would be. */
  customers: ImportedCustomer[];
  /** With any of these, nothing is saved. */
  problems: RowNote[];
  /** Rows left out because the business already has that customer. */
  skipped: RowNote[];
  warnings: RowNote[];
  columns: ImportColumn<CustomerColumn>[];
  counts: Record<'customers' | 'problems' | 'skipped' | 'warnings', number>;
  /** The sums to check against the old books. */
  totals: { balance: Money; credit: Money };
  /** The business has no invoice yet, and this file would make its first. */
  asksFirstNumber: boolean;
}
