import { Injectable } from '@nestjs/common';
import {
  fold,
  type Customer,
  type CustomerListQuery,
  type CustomerSearchQuery,
  type LinkableCustomer,
  type Page,
  type PageQuery,
  type SimilarCustomersQuery,
} from '@rigyard/core';
import type { BusinessContext } from '../common/access/actor';
import { notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { pageOf, windowOf } from '../common/paging';
import {
  CustomerListRepository,
  type CustomerFilters,
  type CustomerRow,
} from './customer-list.repository';

type Yard = Pick<BusinessContext, 'id' | 'timeZone'>;

const MOST_SIMILAR = 3;
const SHORTEST_CLUE = 3;
/** The end of a number is the same with or without its country and area codes. */
const LOCAL_DIGITS = 7;
const LEGAL_FORM =
  /^the\s+|[\s,]+(ltd|limited|llc|inc|co|corp|company|plc|gmbh|pty|sarl|sa|bv)\.?$/gi;

const toCustomer = ({ foldedName: _sortKey, ...customer }: CustomerRow): Customer => customer;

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
    return toCustomer(row);
  }

  page(business: Yard, query: CustomerListQuery): Promise<Page<Customer>> {
    const { q, owing, archived = owing ? undefined : false } = query;
    return this.matching(business, query, { archived, owing, words: q ? [q] : undefined });
  }

  async linkable(business: Yard, query: CustomerSearchQuery): Promise<Page<LinkableCustomer>> {
    const words = query.q ? [query.q] : undefined;
    const { items, nextCursor } = await this.matching(business, query, { linked: true, words });
    return {
      items: items.flatMap(({ userId, name }) => (userId ? { userId, name } : [])),
      nextCursor,
    };
  }

  /** Likely duplicates of a customer who is about to be added, archived ones too. */
  async similar(business: Yard, query: SimilarCustomersQuery): Promise<Page<Customer>> {
    const { name = '', email = '', phone = '' } = query;
    const digits = phone.replace(/\D/g, '');
    const words = [
      name,
      name.replace(LEGAL_FORM, ''),
      /@.+\./.test(email) ? email : '',
      digits.length >= LOCAL_DIGITS ? digits.slice(-LOCAL_DIGITS) : '',
    ].filter((clue) => fold(clue).length >= SHORTEST_CLUE);
    const { items } = await this.matching(business, { limit: MOST_SIMILAR }, { words });
    return { items, nextCursor: null };
  }

  private async matching(
    { id, timeZone }: Yard,
    query: PageQuery,
    filters: CustomerFilters,
  ): Promise<Page<Customer>> {
    const window = windowOf(query, 'text', 'id');
    const rows = await this.customers.page(id, this.clock.today(timeZone), filters, window);
    return pageOf(rows, window, (row): [string, string] => [row.foldedName, row.id], toCustomer);
  }
}
