import { Injectable } from '@nestjs/common';
import {
  searchWords,
  type Day,
  type MachineFilter,
  type MachineHints,
  type MachineSort,
  type MachineStatus,
} from '@rigyard/core';
import { Database } from '../../database/database';
import { allOf, containing, raw, sql, type Sql } from '../../database/sql';
import { isDue } from '../schedule/due.repository';
import type { MachineRow } from '../machine.mapper';
import { MACHINE_COLUMNS, WITH_TALLY } from '../machines.repository';

/** The value that the list is sorted by, then `seq`. */
export type ListKey = [string | number, number];

interface Order {
  by: Sql;
  after: (key: ListKey) => Sql;
}

const highestFirst = (column: string): Order => ({
  by: raw(`${column} DESC, m.seq DESC`),
  after: ([value, seq]) => sql`(${raw(column)}, m.seq) < (${value}::bigint, ${seq})`,
});

const ORDERS: Record<MachineSort | 'oldest', Order> = {
  newest: { by: sql`m.seq DESC`, after: ([, seq]) => sql`m.seq < ${seq}` },
  oldest: { by: sql`m.seq`, after: ([, seq]) => sql`m.seq > ${seq}` },
  name: {
    by: sql`m.sort_name, m.seq DESC`,
    after: ([name, seq]) =>
      sql`m.sort_name >= ${name} AND (m.sort_name > ${name} OR m.seq < ${seq})`,
  },
  hours: highestFirst('m.meter_tenths'),
  rate: highestFirst('m.daily_rate'),
};

export interface ListRequest extends Omit<MachineFilter, 'sort'> {
  businessId: string;
  /** Asked for only by the due filter. */
  today: () => Day;
  sort: keyof typeof ORDERS;
  after: ListKey | undefined;
  take: number;
}

function matching(q: string | undefined): Sql | undefined {
  const [longest, ...rest] = searchWords(q)
    .sort((a, b) => b.length - a.length)
    .map(containing);
  if (!longest) return undefined;
  // The trigram index serves a plain LIKE, but not LIKE ALL.
  return allOf(
    sql`m.search_text LIKE ${longest}`,
    rest.length > 0 && sql`m.search_text LIKE ALL(${rest})`,
  );
}

const SUGGESTIONS = 50;

@Injectable()
export class MachineListRepository {
  constructor(private readonly db: Database) {}

  page({
    businessId,
    q,
    status,
    category,
    due,
    today,
    sort,
    after,
    take,
  }: ListRequest): Promise<MachineRow[]> {
    const order = ORDERS[sort];
    const conditions = allOf(
      sql`m.business_id = ${businessId}`,
      status !== 'all' && (status ? sql`m.status = ${status}` : sql`m.status <> 'archived'`),
      category && sql`m.category = ${category}`,
      matching(q),
      due &&
        sql`m.id IN (SELECT machine_id FROM maintenance_plans WHERE ${isDue(businessId, today(), due)})`,
      after && order.after(after),
    );
    // The tally is joined after the limit, so that only the page's rows pay for it.
    return this.db.rows(sql`
      SELECT ${MACHINE_COLUMNS}
      FROM (SELECT * FROM machines m WHERE ${conditions} ORDER BY ${order.by} LIMIT ${take}) m ${WITH_TALLY}
      ORDER BY ${order.by}`);
  }

  statusCounts(businessId: string): Promise<{ status: MachineStatus; count: number }[]> {
    return this.db.rows(
      sql`SELECT status, count(*) FROM machines WHERE business_id = ${businessId} GROUP BY 1`,
    );
  }

  hints(businessId: string, serialKey: string, exceptId: string | null): Promise<MachineHints> {
    const fleet = sql`machines WHERE business_id = ${businessId}`;
    return this.db.one(sql`
      SELECT
        ARRAY(SELECT make FROM ${fleet} AND make <> '' GROUP BY 1 ORDER BY count(*) DESC, 1
              LIMIT ${SUGGESTIONS}) AS makes,
        ARRAY(SELECT json_build_object('locationText', location_text, 'pin', CASE WHEN latitude IS NOT NULL
                THEN json_build_object('latitude', latitude, 'longitude', longitude) END)
              FROM ${fleet} AND location_text <> '' GROUP BY location_text, latitude, longitude
              ORDER BY count(*) DESC, location_text LIMIT ${SUGGESTIONS}) AS locations,
        ARRAY(SELECT json_build_object('id', id, 'name', name) FROM ${fleet}
              AND serial_key = ${serialKey} AND serial_key <> '' AND id IS DISTINCT FROM ${exceptId}
              ORDER BY seq LIMIT 5) AS "sameSerial"`);
  }
}
