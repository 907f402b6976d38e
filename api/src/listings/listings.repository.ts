import { Injectable } from '@nestjs/common';
import type { Listing, ListingQuery } from '@rigyard/core';
import { Database } from '../database/database';
import { allOf, sql, type Sql } from '../database/sql';

export interface ListingRow extends Omit<Listing, 'thumbnail' | 'ratingAvg'> {
  seq: number;
  starSum: number;
}

export interface RatedListingRow extends ListingRow {
  score: number;
}

export interface ListingDetailRow extends ListingRow {
  latitude: number | null;
  longitude: number | null;
  timeZone: string;
  businessStarSum: number;
  businessRatingCount: number;
  isOwn: boolean;
}

const COLUMNS = sql`
  m.id, m.seq, m.business_id AS "businessId", b.name AS "businessName", m.name, m.category, m.make,
  m.model, m.year, m.photos, m.location_text AS "locationText", m.daily_rate AS "dailyRate",
  m.deposit, b.currency, b.tax_rate_pct AS "taxRatePct",
  coalesce(t.count, 0) AS "ratingCount", coalesce(t.star_sum, 0) AS "starSum"`;

const LISTINGS = sql`
  machines m JOIN businesses b ON b.id = m.business_id
  LEFT JOIN rating_tallies t ON t.subject_id = m.id`;

const ON_MARKET = sql`m.listed AND m.status <> 'archived'`;

const SCORE = sql`rating_score(t.star_sum, t.count)`;

const matching = ({ category, maxDailyRate, currency, businessId }: ListingQuery): Sql =>
  allOf(
    ON_MARKET,
    category && sql`m.category = ${category}`,
    maxDailyRate !== undefined && sql`m.daily_rate <= ${maxDailyRate}`,
    currency && sql`b.currency = ${currency}`,
    businessId && sql`m.business_id = ${businessId}`,
  );

@Injectable()
export class ListingsRepository {
  constructor(private readonly db: Database) {}

  newest(query: ListingQuery, beforeSeq: number | undefined, take: number): Promise<ListingRow[]> {
    return this.newestWhere(matching(query), beforeSeq, take);
  }

  unrated(query: ListingQuery, beforeSeq: number | undefined, take: number): Promise<ListingRow[]> {
    // Asked machine by machine, so that the planner keeps to the index order and stops at the limit.
    const noRatings = sql`(SELECT count > 0 FROM rating_tallies WHERE subject_id = m.id) IS NOT TRUE`;
    return this.newestWhere(allOf(matching(query), noRatings), beforeSeq, take);
  }

  bestRated(
    query: ListingQuery,
    after: { score: number; id: string } | undefined,
    take: number,
  ): Promise<RatedListingRow[]> {
    const filter = allOf(
      matching(query),
      sql`t.count > 0`,
      after &&
        sql`(${SCORE}, t.subject_id) < (${after.score}::double precision, ${after.id}::uuid)`,
    );
    return this.db.rows(sql`
      SELECT ${COLUMNS}, ${SCORE} AS score FROM ${LISTINGS} WHERE ${filter}
      ORDER BY ${SCORE} DESC, t.subject_id DESC LIMIT ${take}`);
  }

  detail(machineId: string, viewerId: string): Promise<ListingDetailRow | undefined> {
    return this.db.row(sql`
      SELECT ${COLUMNS}, m.latitude, m.longitude, b.time_zone AS "timeZone",
        coalesce(bt.count, 0) AS "businessRatingCount", coalesce(bt.star_sum, 0) AS "businessStarSum",
        EXISTS (
          SELECT FROM memberships WHERE user_id = ${viewerId} AND business_id = b.id AND status = 'active'
        ) AS "isOwn"
      FROM ${LISTINGS} LEFT JOIN rating_tallies bt ON bt.subject_id = b.id
      WHERE m.id = ${machineId} AND ${ON_MARKET}`);
  }

  private newestWhere(
    filter: Sql,
    beforeSeq: number | undefined,
    take: number,
  ): Promise<ListingRow[]> {
    return this.db.rows(sql`
      SELECT ${COLUMNS} FROM ${LISTINGS}
      WHERE ${allOf(filter, beforeSeq !== undefined && sql`m.seq < ${beforeSeq}`)}
      ORDER BY m.seq DESC LIMIT ${take}`);
  }
}
