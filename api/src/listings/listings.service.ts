import { Injectable } from '@nestjs/common';
import {
  isId,
  listingQueryProblems,
  readNear,
  searchedDates,
  type Day,
  type Listing,
  type ListingDetail,
  type ListingQuery,
  type MarketCurrencies,
  type Page,
} from '@rigyard/core';
import type { Actor } from '../common/access/actor';
import { invalid, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { pageOf, windowOf } from '../common/paging';
import { BookingsService } from '../rentals/bookings.service';
import { chordOf, pointOf } from './globe';
import { toListing, toListingDetail, type Viewer } from './listing.mapper';
import { ListingsRepository } from './listings.repository';
import { MarketRepository, type MarketKey, type MarketSearch } from './market.repository';

/**
 * A short word must start one of the listing's, so that "cat" does not find "location". Scripts that
 * are written without spaces have no such starts. A plural finds its singular.
 */
function patternOf(word: string): string {
  const stem = word.replace(/(?<=[a-z]{3})s$/, '');
  return stem.length >= 5 || /[\u0e00-\uffff]/.test(stem) ? `%${stem}%` : `% ${stem}%`;
}

@Injectable()
export class ListingsService {
  constructor(
    private readonly listings: ListingsRepository,
    private readonly market: MarketRepository,
    private readonly bookings: BookingsService,
    private readonly clock: Clock,
  ) {}

  async list({ userId }: Actor, query: ListingQuery): Promise<Page<Listing>> {
    const problems = listingQueryProblems(query);
    if (problems) throw invalid(problems);
    const window = windowOf(query, 'number', 'whole');
    const search = await this.searchOf(query);
    if (query.q && search.patterns.length === 0) return { items: [], nextCursor: null };

    const matches = await this.market.find(search, window.after, window.take);
    const page = pageOf(
      matches,
      window,
      ({ rank, seq }): MarketKey => [rank, seq],
      (match) => match,
    );
    const rows = await this.listings.byIds(page.items.map(({ id }) => id));
    const viewer = { ...(await this.viewer(userId)), near: readNear(query.near) };
    const items = page.items.flatMap(({ id, available }) =>
      rows.filter((row) => row.id === id).map((row) => ({ ...toListing(row, viewer), available })),
    );
    return { ...page, items };
  }

  async currencies(): Promise<MarketCurrencies> {
    return { currencies: await this.market.currencies() };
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

  private async searchOf(query: ListingQuery): Promise<MarketSearch> {
    const { q, sort, withinKm } = query;
    const near = readNear(query.near);
    const centre = near && pointOf(near);
    const dates = searchedDates(query);
    return {
      ...query,
      order: sort ?? (centre ? { nearest: centre } : 'newest'),
      patterns: q ? (await this.market.wordsOf(q)).map(patternOf) : [],
      within: centre && withinKm ? { centre, chord: chordOf(withinKm) } : undefined,
      days: dates && { from: dates.startDate, to: dates.endDate, todays: await this.todays() },
    };
  }

  private async todays(): Promise<Record<string, Day>> {
    const zones = await this.market.timeZones();
    return Object.fromEntries(zones.map((zone) => [zone, this.clock.today(zone)]));
  }
}
