import { Injectable } from '@nestjs/common';
import {
  addDays,
  dayIn,
  describeDue,
  dueOf,
  HOUR_MS,
  machineTitle,
  topicOf,
  type DueItem,
} from '@rigyard/core';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { Jobs } from '../common/jobs';
import { Notice, type NoticeContent } from '../common/notice';
import { Database } from '../database/database';
import { toScheduled } from '../machines/machine.mapper';
import { DueNoticesRepository, type PlanRow } from './due-notices.repository';

interface Due {
  plan: PlanRow;
  item: DueItem;
}

const MOST_NAMED = 5;

function wordsFor(due: Due[]): Pick<NoticeContent, 'title' | 'body' | 'link'> {
  const lines = due
    .slice(0, MOST_NAMED)
    .map(({ plan, item }) => `${machineTitle(plan)}: ${describeDue(item)}`);
  if (due.length > MOST_NAMED) lines.push(`And ${due.length - MOST_NAMED} more`);
  const only = due.length === 1 ? due[0] : undefined;
  return {
    title: only ? 'Maintenance is due' : `${due.length} maintenance jobs are due`,
    body: lines.join('.\n') + '.',
    link: only ? `/machines/${only.plan.machineId}/maintenance` : '/machines/due',
  };
}

/** Tells each business, in one notification, what has newly come due. Each item is told once. */
@Injectable()
export class DueNoticesService {
  constructor(
    private readonly plans: DueNoticesRepository,
    private readonly events: Events,
    private readonly db: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    // Hourly, since each business's day starts at its own midnight.
    jobs.every('maintenance-due', HOUR_MS, () => this.announce());
  }

  private async announce(): Promise<void> {
    for (const [businessId, due] of await this.newlyDue()) {
      due.sort((a, b) => a.item.slack - b.item.slack);
      await this.db.transaction(async () => {
        await this.plans.markAnnounced(due.map(({ plan }) => plan));
        await this.events.publish(
          new Notice({ kind: 'maintenance', businessId, to: { office: true }, ...wordsFor(due) }),
        );
      });
    }
  }

  private async newlyDue(): Promise<Map<string, Due[]>> {
    const now = this.clock.now();
    // Some time zones are a day ahead of UTC.
    const horizon = addDays(dayIn('UTC', now), 1);
    const byBusiness = new Map<string, Due[]>();
    for (const plan of await this.plans.unannounced(horizon)) {
      const { topic, timeZone, businessId } = plan;
      const item = dueOf(toScheduled(plan), dayIn(timeZone, now)).find(
        (due) => topicOf(due) === topic,
      );
      if (!item) continue;
      const due = byBusiness.get(businessId) ?? [];
      due.push({ plan, item });
      byBusiness.set(businessId, due);
    }
    return byBusiness;
  }
}
