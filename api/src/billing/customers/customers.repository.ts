import { Injectable } from '@nestjs/common';
import type { Customer, Day, LinkableCustomer } from '@rigyard/core';
import type { PageWindow } from '../../common/paging';
import { Database } from '../../database/database';
import { allOf, containing, sql, type Sql } from '../../database/sql';
import { IS_OPEN, OWED } from '../invoices/invoice.sql';

type ByName = PageWindow<[string, string]>;

const hasRentedFrom = (businessId: string): Sql => sql`u.id IN (
  SELECT renter_user_id FROM rentals WHERE owner_business_id = ${businessId}
    AND state IN ('approved', 'active', 'returned', 'completed'))`;

/** Rows with a `name` and a `key`, searched and paged in the order of the alphabet. */
const byName = (rows: Sql, key: Sql, q: string | undefined, { after, take }: ByName): Sql => sql`
  SELECT * FROM (${rows}) named
  WHERE ${allOf(
    q && sql`name ILIKE ${containing(q)}`,
    after && sql`(lower(name), ${key}) > (lower(${after[0]}), ${after[1]})`,
  )}
  ORDER BY lower(name), ${key} LIMIT ${take}`;

@Injectable()
export class CustomersRepository {
  constructor(private readonly db: Database) {}

  invoiced(
    businessId: string,
    today: Day,
    q: string | undefined,
    window: ByName,
  ): Promise<Customer[]> {
    const customers = sql`
      SELECT key, user_id AS "userId", invoice_count AS "invoiceCount", name FROM customers
      WHERE business_id = ${businessId}`;
    return this.db.rows(sql`
      SELECT * FROM (${byName(customers, sql`key`, q, window)}) c, LATERAL (
        SELECT coalesce(sum(${OWED}), 0) AS balance,
          coalesce(sum(${OWED}) FILTER (WHERE i.due_date < ${today}), 0) AS overdue
        FROM invoices i WHERE i.business_id = ${businessId} AND i.customer_key = c.key AND ${IS_OPEN}
      ) owed
      ORDER BY lower(name), key`);
  }

  linkable(businessId: string, q: string | undefined, window: ByName): Promise<LinkableCustomer[]> {
    const renters = sql`
      SELECT u.id AS "userId", u.display_name AS name FROM users u WHERE ${hasRentedFrom(businessId)}`;
    return this.db.rows(byName(renters, sql`"userId"::text`, q, window));
  }

  renter(businessId: string, userId: string): Promise<{ name: string } | undefined> {
    return this.db.row(sql`
      SELECT u.display_name AS name FROM users u
      WHERE u.id = ${userId} AND ${hasRentedFrom(businessId)}`);
  }

  async nameOf(userId: string): Promise<string> {
    const { name } = await this.db.one<{ name: string }>(sql`
      SELECT display_name AS name FROM users WHERE id = ${userId}`);
    return name;
  }
}
