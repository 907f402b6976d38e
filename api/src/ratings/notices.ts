import { countOf, publicName } from '@rigyard/core';
import { Notice } from '../common/notice';
import type { RatingRow } from './ratings.repository';

const whatWasRated = ({ counter, machineName }: RatingRow): string =>
  counter ? 'a counter hire' : machineName;

export const noticeToYard = (rating: RatingRow, title: string, gave = 'gave'): Notice =>
  new Notice({
    kind: 'rating',
    businessId: rating.businessId,
    to: { office: true },
    byUserId: rating.raterUserId,
    title,
    body: `${publicName(rating.raterDisplayName)} ${gave} ${whatWasRated(rating)} ${countOf(rating.stars, 'star')}.`,
    link: rating.counter ? '/ratings?from=counter' : '/ratings',
  });

/** `body` is given the words "your rating of …". */
export const noticeToRater = (
  rating: RatingRow,
  title: string,
  body: (yours: string) => string,
  byUserId?: string,
): Notice =>
  new Notice({
    kind: 'rating',
    businessId: rating.businessId,
    to: { customer: rating.raterUserId },
    byUserId,
    title,
    body: body(`your rating of ${whatWasRated(rating)}`),
    // Whoever rated through a link cannot open the rental.
    link: rating.counter ? `/ratings/${rating.id}` : `/rentals/${rating.rentalId}/rate`,
  });

export const noticeOfReply = (rating: RatingRow, title: string, body: string): Notice =>
  new Notice({ ...noticeToYard(rating, title).content, body });
