import { Injectable } from '@nestjs/common';
import {
  fold,
  type Customer,
  type CustomerListQuery,
  type CustomerSearchQuery,
  type LinkableCustomer,
  type Page,
  type SimilarCustomersQuery,
} from '@rigyard/core';
import type { BusinessContext } from '../common/access/actor';
import { notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import {
  CUSTOMER_KEYS,
  CustomerListRepository,
  type CustomerFilters,
} from './customer-list.repository';

type Yard = Pick<BusinessContext, 'id' | 'timeZone'>;

const MOST_SIMILAR = 3;
const SHORTEST_CLUE = 3;
/** The end of a number is the same with or without its country and area codes. */
const LOCAL_DIGITS = 7;
const LEGAL_FORM =
  /^the\s+|[\s,]+(ltd|limited|llc|inc|co|corp|company|plc|gmbh|pty|sarl|sa|bv)\.?$/gi;

/** Customers with their balances. */
@Injectable()
export class CustomerListService {
  constructor(
    private readonly customers: CustomerListRepository,
    private readonly clock: Clock,
  ) {}

  async get(business: Yard, id: string): Promise<Customer> {
    const row = await this.customers.one(business.id, id, this.clock.today(business.timeZone));
    if (!row) throw notFound('customer');
    return row;
  }

  page(business: Yard, query: CustomerListQuery): Promise<Page<Customer>> {
    const { archived = query.owing ? undefined : false } = query;
    return this.matching(business, { ...query, archived });
  }

  async linkable(business: Yard, query: CustomerSearchQuery): Promise<Page<LinkableCustomer>> {
    const { items, nextCursor } = await this.matching(business, { ...query, linked: true });
    return {
      items: items.flatMap(({ userId, name }) => (userId ? { userId, name } : [])),
      nextCursor,
    };
  }

  /** Likely duplicates of a customer who is about to be added, archived ones too. */
  async similar(business: Yard, query: SimilarCustomersQuery): Promise<Page<Customer>> {
    const { name = '', email = '', phone = '' } = query;
    const digits = phone.replace(/\D/g, '');
    const clues = [
      name,
      name.replace(LEGAL_FORM, ''),
      /@.+\./.test(email) ? email : '',
      digits.length >= LOCAL_DIGITS ? digits.slice(-LOCAL_DIGITS) : '',
    ].filter((clue) => fold(clue).length >= SHORTEST_CLUE);
    const { items } = await this.matching(business, { limit: MOST_SIMILAR, clues });
    return { items, nextCursor: null };
  }

  private matching({ id, timeZone }: Yard, filters: CustomerFilters): Promise<Page<Customer>> {
    return CUSTOMER_KEYS.searchedPage(
      filters,
      (slice) => this.customers.page(id, this.clock.today(timeZone), filters, slice),
      (customer) => customer,
    );
  }
}
