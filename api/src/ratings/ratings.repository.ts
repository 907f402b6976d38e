import { Injectable } from '@nestjs/common';
import type { Day, Rating, RatingQuery, RatingSort, RentalState } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { Database } from '../database/database';
import type { Prisma } from '../database/generated/client';
import { allOf, sql, type Sql } from '../database/sql';

export type RatingRow = Omit<Rating, 'raterName'> & {
  seq: number;
  /** Null once the account has been deleted. */
  raterDisplayName: string | null;
};

export type Subject = { machineId: string } | { businessId: string };

interface NewRating {
  rentalId: string;
  stars: number;
  comment: string;
  month: Day;
  createdAt: Date;
}

const withNames = (ratings: Sql): Sql => sql`
  SELECT g.id, g.seq, g.rental_id AS "rentalId", g.rater_user_id AS "raterUserId",
    g.machine_id AS "machineId", g.business_id AS "businessId", g.stars, g.comment, g.month, g.reply,
    g.edited_at IS NOT NULL AS edited, g.reply_edited_at IS NOT NULL AS "replyEdited",
    g.created_at AS "createdAt",
    (SELECT display_name FROM users WHERE id = g.rater_user_id AND deleted_at IS NULL) AS "raterDisplayName",
    (SELECT name FROM machines WHERE id = g.machine_id) AS "machineName",
    (SELECT name FROM businesses WHERE id = g.business_id) AS "businessName",
    (SELECT days FROM rentals WHERE id = g.rental_id) AS "rentalDays"
  FROM ratings g WHERE g.withdrawn_at IS NULL AND ${ratings}`;

/** Each order, and the rows that follow a given one in it. Equal stars come newest first. */
const ORDERS: Record<RatingSort, { by: Sql; after: (stars: number, seq: number) => Sql }> = {
  newest: { by: sql`g.seq DESC`, after: (_, seq) => sql`g.seq < ${seq}` },
  highest: {
    by: sql`g.stars DESC, g.seq DESC`,
    after: (stars, seq) => sql`(g.stars, g.seq) < (${stars}::bigint, ${seq})`,
  },
  lowest: {
    by: sql`-g.stars DESC, g.seq DESC`,
    after: (stars, seq) => sql`(-g.stars, g.seq) < (${-stars}::bigint, ${seq})`,
  },
};

@Injectable()
export class RatingsRepository {
  constructor(private readonly db: Database) {}

  find(id: string): Promise<RatingRow | undefined> {
    return this.db.row(withNames(sql`g.id = ${id}`));
  }

  lock(id: string): Promise<RatingRow | undefined> {
    return this.db.row(withNames(sql`g.id = ${id} FOR NO KEY UPDATE OF g`));
  }

  page(
    subject: Subject,
    { sort = 'newest', stars, unanswered }: RatingQuery,
    { after, take }: PageWindow<[number, number]>,
  ): Promise<RatingRow[]> {
    const order = ORDERS[stars ? 'newest' : sort];
    const wanted = allOf(
      'machineId' in subject
        ? sql`g.machine_id = ${subject.machineId}`
        : sql`g.business_id = ${subject.businessId}`,
      !!stars && sql`g.stars = ${stars}`,
      unanswered && sql`g.reply IS NULL`,
      after && order.after(...after),
    );
    return this.db.rows(withNames(sql`${wanted} ORDER BY ${order.by} LIMIT ${take}`));
  }

  async rentalState(rentalId: string): Promise<RentalState | undefined> {
    const query = sql`SELECT state FROM rentals WHERE id = ${rentalId}`;
    return (await this.db.row<{ state: RentalState }>(query))?.state;
  }

  /** Undefined if the rental has been rated before. */
  async insert({
    rentalId,
    stars,
    comment,
    month,
    createdAt,
  }: NewRating): Promise<string | undefined> {
    const row = await this.db.row<{ id: string }>(sql`
      INSERT INTO ratings (rental_id, rater_user_id, machine_id, business_id, stars, comment, month, created_at)
      SELECT id, renter_user_id, machine_id, owner_business_id,
        ${stars}::integer, ${comment}::text, ${month}::date, ${createdAt}::timestamptz
      FROM rentals WHERE id = ${rentalId}
      ON CONFLICT (rental_id) DO NOTHING RETURNING id`);
    return row?.id;
  }

  async update(id: string, data: Prisma.RatingUpdateInput): Promise<void> {
    await this.db.prisma.rating.update({ where: { id }, data, select: { id: true } });
  }
}
