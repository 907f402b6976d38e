import type { Instant } from '../common/days';
import { searchAmong } from '../common/search';
import { listOrderOf, SortedQuery, sortNames, type Sorts } from '../common/sorting';
import {
  IsFlag,
  IsId,
  IsOneOf,
  IsTaxRate,
  IsText,
  IsWhole,
  PartialOf,
  type FieldOptions,
} from '../models';
import type { Money } from '../numbers/money';
import { IsContactEmail, IsContactPhone } from '../people/fields';

/** What the business keeps about a customer. Text that was not given is blank. */
export interface CustomerDetails {
  name: string;
  contactName: string;
  email: string;
  phone: string;
  address: string;
  taxNumber: string;
  /** Null for the usual terms. */
  daysToPay: number | null;
  /** Null for the business's rate, and 0 for someone exempt. */
  taxRatePct: number | null;
  /** Never shown to the customer. */
  notes: string;
}

export interface CustomerRecord extends CustomerDetails {
  id: string;
  businessId: string;
  /** Opaque. Like `id`, it works as `customer` in filters and statements. */
  key: string;
  /** The account that sees this customer's invoices. */
  userId: string | null;
  /** False for an account that has only asked for a rental. It cannot be invoiced. */
  listed: boolean;
  archived: boolean;
  /** Invoices that were sent. */
  invoiceCount: number;
  createdAt: Instant;
}

export interface Customer extends CustomerRecord {
  /** The display name of the linked account. */
  accountName: string | null;
  balance: Money;
  overdue: Money;
  /** Money that is held for them, on account and on their contracts. */
  credit: Money;
  deposits: Money;
}

/** Someone who has rented from the business, and so may be linked to an invoice. */
export interface LinkableCustomer {
  userId: string;
  name: string;
}

/** What is printed under a customer's name. */
export const printedDetailsOf = ({
  address,
  taxNumber,
}: Pick<CustomerDetails, 'address' | 'taxNumber'>): string =>
  [address, taxNumber && `Tax number: ${taxNumber}`].filter(Boolean).join('\n');

export function whyNotMerge(
  merged: Pick<CustomerRecord, 'id' | 'userId' | 'listed'>,
  survivor: Pick<CustomerRecord, 'id' | 'userId' | 'listed'>,
): string | undefined {
  if (merged.id === survivor.id) return 'Choose another customer.';
  if (merged.userId && survivor.userId)
    return 'These are two different accounts, which cannot be merged.';
  if (merged.listed && survivor.listed) return undefined;
  return 'An account can be merged once you have approved one of its rentals.';
}

export const IsCustomerKey = (options: FieldOptions = {}): PropertyDecorator =>
  IsText({ whenMissing: 'Choose a customer.', ...options, max: 500 });

export class CreateCustomerRequest {
  @IsText({ max: 200, whenMissing: 'Enter a name.' })
  name!: string;

  @IsText({ max: 200, optional: true })
  contactName?: string;

  @IsContactEmail()
  email?: string;

  @IsContactPhone()
  phone?: string;

  @IsText({ max: 500, optional: true })
  address?: string;

  @IsText({ max: 60, optional: true })
  taxNumber?: string;

  @IsWhole({ min: 0, max: 365, optional: true, nullable: true })
  daysToPay?: number | null;

  @IsTaxRate({ optional: true, nullable: true })
  taxRatePct?: number | null;

  @IsText({ max: 4000, optional: true })
  notes?: string;
}

export class UpdateCustomerRequest extends PartialOf(CreateCustomerRequest) {
  @IsFlag({ optional: true })
  archived?: boolean;
}

export class MergeCustomerRequest {
  @IsId({ whenMissing: 'Choose the customer to keep.' })
  intoId!: string;
}

export type CustomerSort = 'name' | 'balance';

export const CUSTOMER_SORTS: Sorts<CustomerSort> = {
  name: { direction: 'asc', label: 'By name' },
  balance: { direction: 'desc', label: 'Largest balance first' },
};

export class CustomerSearchQuery extends SortedQuery {
  /** Part of a name, contact person, email address, phone or tax number. */
  @IsText({ max: 200, optional: true })
  q?: string;
}

export class CustomerListQuery extends CustomerSearchQuery {
  @IsFlag({ optional: true })
  archived?: boolean;

  /** Those with an open invoice, archived or not. */
  @IsFlag({ optional: true })
  owing?: boolean;

  @IsOneOf(sortNames(CUSTOMER_SORTS), { optional: true })
  sort?: CustomerSort;
}

/** What the server's list would say, for a device with no signal. `all` is in the order of names. */
export function filterCustomers(all: Customer[], query: CustomerListQuery): Customer[] {
  const { sort, direction } = listOrderOf(CUSTOMER_SORTS, query);
  const shown = all.filter(({ balance, archived }) =>
    query.owing ? balance > 0 : archived === !!query.archived,
  );
  if (sort === 'balance') shown.sort((a, b) => a.balance - b.balance);
  if (direction === 'desc') shown.reverse();
  return searchAmong(shown, query, (each) => [
    each.name,
    each.contactName,
    each.email,
    each.phone,
    each.taxNumber,
  ]);
}

/** What has been typed so far for a new customer. */
export class SimilarCustomersQuery {
  @IsText({ max: 200, optional: true })
  name?: string;

  @IsText({ max: 254, optional: true })
  email?: string;

  @IsText({ max: 60, optional: true })
  phone?: string;
}
