import { Injectable } from '@nestjs/common';
import {
  addDays,
  describeDue,
  dueOf,
  HOUR_MS,
  machineTitle,
  topicOf,
  type Day,
  type DueItem,
} from '@rigyard/core';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { Jobs } from '../common/jobs';
import { Notice, type NoticeContent } from '../common/notice';
import { readInBatches } from '../common/turns/batches';
import { Slices } from '../common/turns/slices';
import { toScheduled } from '../machines/machine.mapper';
import { DueNoticesRepository, type PlanRow } from './due-notices.repository';

interface Due {
  plan: PlanRow;
  item: DueItem;
}

const MOST_NAMED = 5;
const MARKS = { touched: { maintenance_notices: 'machine_id' }, staysInView: true } as const;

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
    private readonly slices: Slices,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    // Hourly, since each business's day starts at its own midnight.
    jobs.every('maintenance-due', HOUR_MS, () => this.announce());
  }

  private async announce(): Promise<void> {
    // Some time zones are a day ahead of UTC.
    const horizon = addDays(this.clock.today('UTC'), 1);
    for (const { businessId, machineIds } of await this.plans.machinesDue(horizon)) {
      // In its turn, so that nothing is told of a plan that is then undone.
      await this.slices.inTurnOf(businessId, async () => {
        const due = await readInBatches(machineIds, (batch) => this.newlyDue(batch, horizon));
        if (due.length > 0) await this.tell(businessId, due);
      });
    }
  }

  private async newlyDue(machineIds: string[], horizon: Day): Promise<Due[]> {
    return (await this.plans.unannounced(machineIds, horizon)).flatMap((plan) => {
      const item = dueOf(toScheduled(plan), this.clock.today(plan.timeZone)).find(
        (due) => topicOf(due) === plan.topic,
      );
      return item ? { plan, item } : [];
    });
  }

  private async tell(businessId: string, due: Due[]): Promise<void> {
    const plans = due.map(({ plan }) => ({ ...plan, id: plan.machineId }));
    await this.slices.save(MARKS, plans, (slice) => this.plans.markAnnounced(slice));
    const words = wordsFor(due.sort((a, b) => a.item.slack - b.item.slack));
    await this.slices.finish(() =>
      this.events.publish(
        new Notice({ kind: 'maintenance', businessId, to: { office: true }, ...words }),
      ),
    );
  }
}
