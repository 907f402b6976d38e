import { Injectable } from '@nestjs/common';
import { countOf, hiddenWords, type EditRatingRequest, type Rating } from '@rigyard/core';
import type { Actor, BusinessActor } from '../common/access/actor';
import { notFound, wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { requireAsShown } from '../common/writes/shown';
import { noticeToRater, noticeToYard } from './notices';
import { toRating } from './rating.mapper';
import { RatingsRepository, type RatingChanges, type RatingRow } from './ratings.repository';
import { TalliesRepository } from './tallies.repository';

function present(row: RatingRow | undefined): RatingRow {
  if (!row) throw notFound('rating');
  return row;
}

/** Reading, changing and answering one rating. */
@Injectable()
export class RatingsService {
  constructor(
    private readonly ratings: RatingsRepository,
    private readonly tallies: TalliesRepository,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async row(id: string): Promise<RatingRow> {
    return present(await this.ratings.find(id));
  }

  /** A hidden rating is there for its author alone. */
  async get({ userId }: BusinessActor, id: string): Promise<Rating> {
    const row = await this.row(id);
    if (row.hiddenFor !== null && row.raterUserId !== userId) throw notFound('rating');
    return toRating(row);
  }

  async edit(id: string, request: EditRatingRequest): Promise<Rating> {
    const before = await this.lock(id);
    if (before.hiddenFor !== null) throw wrongState(hiddenWords('rating', before.hiddenFor));
    const { stars = before.stars, comment = before.comment } = request;
    if (stars === before.stars && comment === before.comment) return toRating(before);
    const after = await this.change(before, { stars, comment, editedAt: this.clock.now() });
    // A reply should not stand under other stars or words without the business knowing.
    await this.events.publish(noticeToYard(after, 'Rating changed'));
    return toRating(after);
  }

  async withdraw(id: string): Promise<void> {
    const before = await this.lock(id);
    await this.ratings.update(id, { comment: '', withdrawnAt: this.clock.now() });
    await this.tallies.add(before, -1);
    await this.events.publish(noticeToYard(before, 'Rating withdrawn', 'had given'));
  }

  async reply(actor: Actor, id: string, reply: string): Promise<Rating> {
    const before = await this.lock(id, { unlessHidden: true });
    if (before.replyHiddenFor !== null)
      throw wrongState(hiddenWords('reply', before.replyHiddenFor));
    if (reply === before.reply) return toRating(before);
    const isFirst = before.reply === null;
    const now = this.clock.now();
    await this.events.publish(
      noticeToRater(
        before,
        isFirst ? 'Reply to your rating' : 'Reply changed',
        (yours) => `${before.businessName} replied to ${yours}.`,
        actor.userId,
      ),
    );
    return toRating(
      await this.change(
        before,
        isFirst ? { reply, repliedAt: now } : { reply, replyEditedAt: now },
      ),
    );
  }

  /** Changes a rating that is locked, and the sums with it. */
  async change(before: RatingRow, changes: RatingChanges): Promise<RatingRow> {
    await this.ratings.update(before.id, changes);
    const after = await this.row(before.id);
    await this.tallies.add(before, -1);
    await this.tallies.add(after, 1);
    return after;
  }

  private async lock(id: string, { unlessHidden = false } = {}): Promise<RatingRow> {
    const row = present(await this.ratings.lock(id));
    if (unlessHidden && row.hiddenFor !== null) throw notFound('rating');
    await requireAsShown(
      () => toRating(row),
      ({ stars }) => `This rating has changed. It now has ${countOf(stars, 'star')}.`,
    );
    return row;
  }
}
