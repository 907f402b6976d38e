import { Injectable } from '@nestjs/common';
import {
  isId,
  type Listing,
  type ListingDetail,
  type ListingQuery,
  type Page,
} from '@rigyard/core';
import type { Actor } from '../common/access/actor';
import { notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { pageOf, windowOf } from '../common/paging';
import { BookingsService } from '../rentals/bookings.service';
import { toListing, toListingDetail, type Viewer } from './listing.mapper';
import { ListingsRepository } from './listings.repository';

/** Below any real score, which lies between 1 and 5. */
const UNRATED = 0;

@Injectable()
export class ListingsService {
  constructor(
    private readonly listings: ListingsRepository,
    private readonly bookings: BookingsService,
    private readonly clock: Clock,
  ) {}

  async list({ userId }: Actor, query: ListingQuery): Promise<Page<Listing>> {
    const viewer = await this.viewer(userId);
    if (query.sort === 'rating') return this.byRating(query, viewer);
    const window = windowOf(query, 'whole');
    const rows = await this.listings.newest(query, window.after?.[0], window.take);
    return pageOf(
      rows,
      window,
      ({ seq }): [number] => [seq],
      (row) => toListing(row, viewer),
    );
  }

  async get({ userId }: Actor, machineId: string): Promise<ListingDetail> {
    const row = isId(machineId) && (await this.listings.detail(machineId, userId));
    if (!row) throw notFound('listing');
    const today = this.clock.today(row.timeZone);
    return toListingDetail(
      row,
      await this.bookings.bookedDates(row.id, today),
      today,
      await this.viewer(userId),
    );
  }

  private async viewer(userId: string): Promise<Viewer> {
    return { now: this.clock.now(), ownTaxRates: await this.listings.ownTaxRates(userId) };
  }

  /** The rated machines and then the unrated ones, each read in the order of an index of its own. */
  private async byRating(query: ListingQuery, viewer: Viewer): Promise<Page<Listing>> {
    const window = windowOf(query, 'number', 'id', 'whole');
    const { take } = window;
    const after = window.after && {
      score: window.after[0],
      id: window.after[1],
      seq: window.after[2],
    };
    const pastRated = after?.score === UNRATED;

    const rows = pastRated ? [] : await this.listings.bestRated(query, after, take);
    if (rows.length < take) {
      const unrated = await this.listings.unrated(
        query,
        pastRated ? after.seq : undefined,
        take - rows.length,
      );
      rows.push(...unrated.map((row) => ({ ...row, score: UNRATED })));
    }
    return pageOf(
      rows,
      window,
      ({ score, id, seq }): [number, string, number] => [score, id, seq],
      (row) => toListing(row, viewer),
    );
  }
}
