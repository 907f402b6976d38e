import { Injectable } from '@nestjs/common';
import {
  averageOf,
  can,
  sumOf,
  type MachineRatingQuery,
  type Page,
  type RatedMachine,
  type RatedMachineQuery,
  type RatingPage,
  type RatingQuery,
  type RatingTrend,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { notFound } from '../common/api-error';
import { pageOf, windowOf } from '../common/paging';
import { toRating } from './rating.mapper';
import { RatingsRepository, type Subject } from './ratings.repository';
import { TalliesRepository } from './tallies.repository';

const TREND_MONTHS = 12;

@Injectable()
export class RatingListsService {
  constructor(
    private readonly ratings: RatingsRepository,
    private readonly tallies: TalliesRepository,
  ) {}

  /** Its id is on its label, so outsiders learn nothing of a machine that the marketplace does not name. */
  async ofMachine(
    { role }: BusinessActor,
    machineId: string,
    query: MachineRatingQuery,
  ): Promise<RatingPage> {
    if (!can(role, 'machines.view') && !(await this.tallies.isListedOrRated(machineId))) {
      throw notFound('machine');
    }
    return this.page({ kind: query.sameModel ? 'model' : 'machine', id: machineId }, query);
  }

  async page(subject: Subject, query: RatingQuery): Promise<RatingPage> {
    const window = windowOf(query, 'whole', 'whole');
    const [rows, tally] = await Promise.all([
      this.ratings.page(subject, query, window),
      this.tallies.of(subject),
    ]);
    const { name, count, starSum, byStars } = tally;
    if (name === null) throw notFound('machine');
    return {
      ...pageOf(rows, window, ({ stars, seq }): [number, number] => [stars, seq], toRating),
      name,
      summary: { average: averageOf(starSum, count), count, byStars },
    };
  }

  async trend(businessId: string): Promise<RatingTrend> {
    const months = await this.tallies.months(businessId);
    const total = (key: 'count' | 'starSum' | 'unanswered'): number =>
      sumOf(months.map((month) => month[key]));
    return {
      average: averageOf(total('starSum'), total('count')),
      count: total('count'),
      unanswered: total('unanswered'),
      counterUnanswered: await this.ratings.countUnanswered({ kind: 'counter', id: businessId }),
      months: months
        .slice(-TREND_MONTHS)
        .map(({ month, count, starSum }) => ({ month, count, average: averageOf(starSum, count) })),
    };
  }

  async machines(businessId: string, query: RatedMachineQuery): Promise<Page<RatedMachine>> {
    const window = windowOf(query, 'number', 'id');
    return pageOf(
      await this.tallies.machines(businessId, query, window),
      window,
      ({ score, id }): [number, string] => [score, id],
      ({ id, name, unitNumber, count, starSum }) => ({
        id,
        name,
        unitNumber,
        ratingAvg: averageOf(starSum, count),
        ratingCount: count,
      }),
    );
  }
}
