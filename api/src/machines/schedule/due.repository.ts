import { Injectable } from '@nestjs/common';
import {
  addDays,
  DUE_SCALE,
  DUE_SOON_DAYS,
  DUE_SOON_HOURS,
  EXPIRES_SOON_DAYS,
  toTenths,
  type Day,
  type DueCounts,
  type DueFilter,
} from '@rigyard/core';
import { compileOnce, type Params } from '../../database/compile-once';
import { Database } from '../../database/database';
import {
  aliased,
  allOf,
  calc,
  countAll,
  isTrue,
  lookUp,
  qb,
  sql,
  type Condition,
  type RowOf,
  type Value,
} from '../../database/sql';
import { FIRST_PHOTO, SCHEDULE_COLUMNS } from '../machine.sql';

export type DueKey = [slack: number, machineId: string, topic: string];

/** A plan is due if it falls on or before that day, or has at most those tenths of an hour left. */
export interface DueLimits {
  lastDay: Day;
  mostTenths: number;
  /** The last day for a document, which is due sooner. */
  lastExpiry: Day;
}

export const dueLimits = (today: Day, filter: DueFilter): DueLimits =>
  filter === 'overdue'
    ? { lastDay: addDays(today, -1), mostTenths: -1, lastExpiry: addDays(today, -1) }
    : {
        lastDay: addDays(today, DUE_SOON_DAYS),
        mostTenths: toTenths(DUE_SOON_HOURS),
        lastExpiry: addDays(today, EXPIRES_SOON_DAYS),
      };

const eb = aliased<{ p: 'maintenance_plans' }>();

export const isDue = ({
  lastDay,
  mostTenths,
  lastExpiry,
}: DueLimits | Params<DueLimits>): Condition =>
  eb('p.next_due_date', '<=', lastDay)
    .or('p.tenths_left', '<=', mostTenths)
    .or(allOf(eb.ref('p.is_document'), eb('p.next_due_date', '<=', lastExpiry)));

const duePlans = (businessId: Value<string>, limits: DueLimits | Params<DueLimits>) =>
  qb
    .selectFrom('maintenance_plans as p')
    .where('p.business_id', '=', businessId)
    .where(isDue(limits));

interface PageValues extends DueLimits {
  businessId: string;
  today: Day;
  slack?: number;
  machineId?: string;
  topic?: string;
  take: number;
}

const PAGE = compileOnce((p: Params<PageValues>) => {
  const daysLeft = sql<number>`(${eb.ref('p.next_due_date')} - ${p.today}::date)`;
  const slack = calc`least(${daysLeft} * ${DUE_SCALE.perDay}::bigint,
    ${eb.ref('p.tenths_left')} * ${DUE_SCALE.perTenth}::bigint)`.$notNull();
  const key = eb.refTuple(slack, 'p.machine_id', 'p.topic');
  const page = duePlans(p.businessId, p)
    .select(['p.machine_id', 'p.topic', slack.as('slack')])
    .where(allOf(p.slack && sql`${key} > (${p.slack}, ${p.machineId}, ${p.topic})`))
    .orderBy('slack')
    .orderBy('p.machine_id')
    .orderBy('p.topic')
    .limit(p.take);
  return qb
    .selectFrom(page.as('p'))
    .crossJoinLateral(lookUp('machines', 'id', eb.ref('p.machine_id')).as('m'))
    .select([
      'p.machine_id as machineId',
      'p.topic',
      'p.slack',
      'm.name as machineName',
      FIRST_PHOTO.as('photo'),
      'm.unit_number as unitNumber',
      'm.category',
      ...SCHEDULE_COLUMNS,
    ])
    .orderBy('p.slack')
    .orderBy('p.machine_id')
    .orderBy('p.topic');
});

export type DueRow = RowOf<typeof PAGE>;

@Injectable()
export class DueRepository {
  constructor(private readonly db: Database) {}

  page(businessId: string, today: Day, after: DueKey | undefined, take: number): Promise<DueRow[]> {
    const [slack, machineId, topic] = after ?? [];
    return this.db.rows(
      PAGE({ businessId, today, slack, machineId, topic, take, ...dueLimits(today, 'any') }),
    );
  }

  counts(businessId: string, today: Day): Promise<DueCounts> {
    const isOverdue = isTrue(isDue(dueLimits(today, 'overdue')));
    return this.db.one(
      duePlans(businessId, dueLimits(today, 'any')).select([
        countAll(isOverdue).as('overdue'),
        countAll(eb.not(isOverdue)).as('dueSoon'),
      ]),
    );
  }
}
