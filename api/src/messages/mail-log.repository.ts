import { Injectable } from '@nestjs/common';
import type { BusinessMailKind, MailRecord } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { Database } from '../database/database';
import { allOf, anyOf, countAll, qb, val } from '../database/sql';
import type { MailKind, Sender } from './mail';

export type MailRow = Omit<MailRecord, 'to'> & { recipient: string; seq: number };

/** The mail that a limit counts. */
export interface Counted {
  kinds: readonly MailKind[];
  /** Left out, everyone's. */
  sender?: Sender;
}

// Only a business's own mail is about records.
const RECORDS = qb
  .selectFrom('mails')
  .select(['id', 'seq', 'kind', 'recipient', 'status', 'problem', 'created_at as createdAt'])
  .$narrowType<{ kind: BusinessMailKind }>();

const counting = ({ kinds, sender }: Counted, since: Date) =>
  qb
    .selectFrom('mails')
    .select(countAll().as('count'))
    .where('kind', '=', anyOf(kinds))
    .where('created_at', '>', since.toISOString())
    .where((eb) =>
      allOf(
        sender && eb('business_id', '=', sender.businessId).or('by_user_id', '=', sender.userId),
      ),
    );

/** What has been mailed: for limits, and for its senders to see. */
@Injectable()
export class MailLogRepository {
  constructor(private readonly db: Database) {}

  async count(counted: Counted, since: Date): Promise<number> {
    return (await this.db.one(counting(counted, since))).count;
  }

  async countsTo(
    recipients: string[],
    counted: Counted,
    since: Date,
  ): Promise<Map<string, number>> {
    const rows = await this.db.rows(
      counting(counted, since)
        .select('recipient')
        .where('recipient', '=', anyOf(recipients))
        .groupBy('recipient'),
    );
    return new Map(rows.map(({ recipient, count }) => [recipient, count]));
  }

  page(recordId: string, { after, take }: PageWindow<[number]>): Promise<MailRow[]> {
    return this.db.rows(
      RECORDS.where('about', '&&', val<string[]>([recordId]))
        .where((eb) => allOf(after && eb('seq', '<', after[0])))
        .orderBy('seq', 'desc')
        .limit(take),
    );
  }

  latest(kind: BusinessMailKind, recordIds: string[]): Promise<(MailRow & { recordId: string })[]> {
    const each = RECORDS.select((eb) => eb.fn<string>('unnest', ['about']).as('recordId'))
      .where('kind', '=', kind)
      .where('about', '&&', val(recordIds));
    return this.db.rows(
      qb
        .selectFrom(each.as('each'))
        .selectAll()
        .distinctOn('recordId')
        .where('recordId', '=', anyOf(recordIds))
        .orderBy('recordId')
        .orderBy('seq', 'desc'),
    );
  }

  hasVerifiedEmail(userId: string): Promise<boolean> {
    return this.db.any(
      qb
        .selectFrom('users')
        .select('id')
        .where('id', '=', userId)
        .where('email_verified', '=', true),
    );
  }
}
