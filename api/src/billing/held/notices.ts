import { Notice, type NoticeContent } from '../../common/notice';
import type { Stamp } from '../history/invoice-history.service';
import type { LockedHeld } from './held-records.service';

/** One notice for an action, however many invoices it touched. */
export const noticeToHolder = (
  { businessId, userId }: LockedHeld,
  { actorUserId }: Stamp,
  words: Pick<NoticeContent, 'title' | 'body' | 'link'>,
): Notice =>
  new Notice({
    ...words,
    kind: 'payment',
    businessId,
    to: { customer: userId },
    byUserId: actorUserId ?? undefined,
  });
