import { Injectable } from '@nestjs/common';
import {
  countOf,
  monthStart,
  type EditRatingRequest,
  type RateRequest,
  type Rating,
} from '@rigyard/core';
import type { Actor, BusinessActor } from '../common/access/actor';
import { ApiError, notFound, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { Notice } from '../common/notice';
import { requireAsShown } from '../common/writes/shown';
import { toRating } from './rating.mapper';
import { RatingsRepository, type RatingRow } from './ratings.repository';
import { TalliesRepository } from './tallies.repository';

function present(row: RatingRow | undefined): Rating {
  if (!row) throw notFound('rating');
  return toRating(row);
}

/** Giving, changing and answering one rating. */
@Injectable()
export class RatingsService {
  constructor(
    private readonly ratings: RatingsRepository,
    private readonly tallies: TalliesRepository,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async get(id: string): Promise<Rating> {
    return present(await this.ratings.find(id));
  }

  async rate(
    actor: BusinessActor,
    rentalId: string,
    { stars, comment = '' }: RateRequest,
  ): Promise<Rating> {
    // Completed is a final state, so the rental needs no lock.
    if ((await this.ratings.rentalState(rentalId)) !== 'completed') {
      throw wrongState('A rental can be rated once it has been returned and its invoice paid.');
    }
    const month = monthStart(this.clock.today(actor.business.timeZone));
    const id = await this.ratings.insert({
      rentalId,
      stars,
      comment,
      month,
      createdAt: this.clock.now(),
    });
    if (!id) throw new ApiError('already_rated', 'You have already rated this rental.');

    const rating = await this.get(id);
    await this.tallies.add(rating, 1);
    await this.tellBusiness(rating, 'New rating');
    return rating;
  }

  async edit(id: string, request: EditRatingRequest): Promise<Rating> {
    const before = await this.lock(id);
    const { stars = before.stars, comment = before.comment } = request;
    if (stars === before.stars && comment === before.comment) return before;
    await this.ratings.update(id, { stars, comment, editedAt: this.clock.now() });
    const rating = await this.recount(before);
    // A reply should not stand under other stars or words without the business knowing.
    await this.tellBusiness(rating, 'Rating changed');
    return rating;
  }

  async withdraw(id: string): Promise<void> {
    const before = await this.lock(id);
    await this.ratings.update(id, { comment: '', withdrawnAt: this.clock.now() });
    await this.tallies.add(before, -1);
    await this.tellBusiness(before, 'Rating withdrawn', 'had given');
  }

  async reply(actor: Actor, id: string, reply: string): Promise<Rating> {
    const before = await this.lock(id);
    if (reply === before.reply) return before;
    const isFirst = before.reply === null;
    const now = this.clock.now();
    await this.ratings.update(
      id,
      isFirst ? { reply, repliedAt: now } : { reply, replyEditedAt: now },
    );
    await this.events.publish(
      new Notice({
        kind: 'rating',
        businessId: before.businessId,
        to: { customer: before.raterUserId },
        byUserId: actor.userId,
        title: isFirst ? 'Reply to your rating' : 'Reply changed',
        body: `${before.businessName} replied to your rating of ${before.machineName}.`,
        link: `/rentals/${before.rentalId}/rate`,
      }),
    );
    return this.recount(before);
  }

  private async lock(id: string): Promise<Rating> {
    const rating = present(await this.ratings.lock(id));
    await requireAsShown(
      () => rating,
      ({ stars }) => `This rating has changed. It now has ${countOf(stars, 'star')}.`,
    );
    return rating;
  }

  private tellBusiness(rating: Rating, title: string, gave = 'gave'): Promise<void> {
    return this.events.publish(
      new Notice({
        kind: 'rating',
        businessId: rating.businessId,
        to: { office: true },
        byUserId: rating.raterUserId,
        title,
        body: `${rating.raterName} ${gave} ${rating.machineName} ${countOf(rating.stars, 'star')}.`,
        link: '/ratings',
      }),
    );
  }

  private async recount(before: Rating): Promise<Rating> {
    const after = await this.get(before.id);
    await this.tallies.add(before, -1);
    await this.tallies.add(after, 1);
    return after;
  }
}
