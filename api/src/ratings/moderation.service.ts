import { Injectable } from '@nestjs/common';
import {
  countOf,
  hiddenWords,
  isId,
  publicName,
  type RatingPart,
  type ReportRatingRequest,
} from '@rigyard/core';
import type { BusinessActor } from '../common/access/actor';
import { wrongState } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import type { Notice } from '../common/notice';
import { OperatorError } from '../common/operator-error';
import type { ActResult } from '../operator/acts.service';
import { noticeOfReply, noticeToRater, noticeToYard } from './notices';
import { RatingsRepository, type RatingRow } from './ratings.repository';
import { RatingsService } from './ratings.service';
import { RatingReportsRepository, type OpenReport } from './reports.repository';

const HIDDEN_FOR = { rating: 'hiddenFor', reply: 'replyHiddenFor' } as const;

function noticesOf(rating: RatingRow, part: RatingPart, reason: string | null): Notice[] {
  const done = reason === null ? 'restored' : 'hidden';
  const title = `Your ${part} was ${done}`;
  const body = reason === null ? 'Everyone can read it again.' : hiddenWords(part, reason);
  return part === 'reply'
    ? [noticeOfReply(rating, title, body)]
    : [
        noticeToRater(rating, title, () => body),
        noticeToYard(rating, `Rating ${done}`, 'had given'),
      ];
}

/** Anyone reports a rating or a reply. Only the operator hides one, so that has no route. */
@Injectable()
export class ModerationService {
  constructor(
    private readonly reports: RatingReportsRepository,
    private readonly repository: RatingsRepository,
    private readonly ratings: RatingsService,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  async report(actor: BusinessActor, id: string, request: ReportRatingRequest): Promise<void> {
    const { part = 'rating', reason } = request;
    const { reply } = await this.ratings.get(actor, id);
    if (part === 'reply' && reply === null) throw wrongState('This rating has no reply.');
    await this.reports.add({
      rating_id: id,
      part,
      user_id: actor.userId,
      reason,
      created_at: this.clock.now().toISOString(),
    });
  }

  openReports(): Promise<OpenReport[]> {
    return this.reports.open();
  }

  /** A reason of null restores. */
  async setHidden(typed: string, part: RatingPart, reason: string | null): Promise<ActResult> {
    if (reason?.trim() === '') throw new OperatorError('Give a --reason. Its author is told it.');
    const before = await this.lock(typed);
    const label = `the ${part === 'reply' ? 'reply to the ' : ''}rating of ${before.businessName} by ${publicName(before.raterDisplayName)} (${before.id})`;
    if (part === 'reply' && before.reply === null) throw new OperatorError('It has no reply.');
    if (before[HIDDEN_FOR[part]] === reason) {
      throw new OperatorError(`Nothing changed: ${label} is ${reason ? 'already' : 'not'} hidden.`);
    }
    await this.ratings.change(before, { [HIDDEN_FOR[part]]: reason });
    await this.reports.close(before.id, part);
    for (const notice of noticesOf(before, part, reason)) await this.events.publish(notice);
    return { subjectId: before.id, message: `${reason ? 'Hid' : 'Restored'} ${label}.` };
  }

  async dismiss(typed: string): Promise<ActResult> {
    const { id } = await this.lock(typed);
    const closed = countOf(await this.reports.close(id), 'report');
    return { subjectId: id, message: `Dismissed ${closed}.` };
  }

  private async lock(typed: string): Promise<RatingRow> {
    const rating = isId(typed) && (await this.repository.lock(typed));
    if (!rating) throw new OperatorError(`There is no rating "${typed}".`);
    return rating;
  }
}
