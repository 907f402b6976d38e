import { PageQuery } from '../common/paging';
import { IsText, type FieldOptions } from '../models';
import type { Money } from '../numbers/money';

/** Someone who has been sent an invoice. */
export interface Customer {
  /** Opaque. One for each linked account, and one for each name without an account. */
  key: string;
  userId: string | null;
  name: string;
  invoiceCount: number;
  balance: Money;
  overdue: Money;
}

/** Someone who has rented from the business, and so may be linked to an invoice. */
export interface LinkableCustomer {
  userId: string;
  name: string;
}

export const customerKeyOf = (userId: string | null, name: string): string =>
  userId ?? `name:${name.toLowerCase().replace(/\s+/g, ' ')}`;

export const IsCustomerKey = (options: FieldOptions = {}): PropertyDecorator =>
  IsText({ whenMissing: 'Choose a customer.', ...options, max: 500 });

export class CustomerListQuery extends PageQuery {
  @IsText({ max: 200, optional: true })
  q?: string;
}
