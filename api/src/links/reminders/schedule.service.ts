import { Injectable, Logger } from '@nestjs/common';
import {
  addDays,
  dayIn,
  hourIn,
  REMINDER_HOUR,
  type CustomerReminders,
  type Day,
  type ReminderSchedule,
  type UnpaidInvoice,
} from '@rigyard/core';
import { Clock } from '../../common/clock';
import { Events } from '../../common/events';
import { Jobs } from '../../common/jobs';
import { readInBatches } from '../../common/turns/batches';
import { Slices } from '../../common/turns/slices';
import { CustomerRecords } from '../../customers/customer-records.service';
import { CustomersMerging } from '../../customers/customer.events';
import { Mailer } from '../../messages/mailer';
import { DebtsRepository, type Debtor } from '../mail/debts.repository';
import { PostService, type Poster } from '../mail/post.service';
import { RemindersRepository, type Schedule } from './reminders.repository';
import { hasMoreToPay, reminderTo } from './reminders.service';

const LOOK_EVERY_MS = 10 * 60_000;

/** Automatic reminders: once a day for each business that has chosen days for them. */
@Injectable()
export class ReminderScheduleService {
  private readonly logger = new Logger(ReminderScheduleService.name);

  constructor(
    private readonly reminders: RemindersRepository,
    private readonly debts: DebtsRepository,
    private readonly post: PostService,
    private readonly customers: CustomerRecords,
    private readonly mailer: Mailer,
    private readonly slices: Slices,
    private readonly clock: Clock,
    jobs: Jobs,
    events: Events,
  ) {
    if (mailer.delivery !== 'none') jobs.every('reminders', LOOK_EVERY_MS, () => this.runDue());
    events.on(CustomersMerging, async ({ mergedId, survivorId }) => {
      if ((await reminders.exemptAmong([mergedId])).size > 0)
        await reminders.setExempt(survivorId, true);
      await mailer.alsoAbout(mergedId, survivorId);
    });
  }

  async get(businessId: string): Promise<ReminderSchedule> {
    return { days: await this.reminders.days(businessId) };
  }

  async set(poster: Poster, { days }: ReminderSchedule): Promise<ReminderSchedule> {
    if (days.length > 0) await this.mailer.requireSender(poster);
    await this.reminders.setDays(poster.businessId, days, poster.calledAt);
    return { days };
  }

  async ofCustomer(businessId: string, customerId: string): Promise<CustomerReminders> {
    const { id } = await this.customers.get(businessId, customerId);
    return { automatic: (await this.reminders.exemptAmong([id])).size === 0 };
  }

  async setOfCustomer(
    businessId: string,
    customerId: string,
    { automatic }: CustomerReminders,
  ): Promise<CustomerReminders> {
    const { id } = await this.customers.lock(businessId, customerId);
    await this.reminders.setExempt(id, !automatic);
    return { automatic };
  }

  async runDue(): Promise<void> {
    const now = this.clock.now();
    for (const schedule of await this.reminders.running()) {
      const { businessId, timeZone, lastRunOn } = schedule;
      const today = dayIn(timeZone, now);
      if (lastRunOn === today || hourIn(timeZone, now) < REMINDER_HOUR) continue;
      // A business that is over its limit for mail must not hold up the others.
      await this.slices
        .inTurnOf(businessId, () => this.run(schedule, today))
        .catch((error: unknown) =>
          this.logger.warn(`Reminders of ${businessId} wait: ${String(error)}`),
        );
    }
  }

  /** The day is claimed in the write that queues its mail, so it happens once or not at all. */
  private async run(schedule: Schedule, today: Day): Promise<void> {
    const { businessId, calledAt } = schedule;
    let isClaimed = false;
    await this.slices.save(
      { touched: { reminder_schedules: 'business_id' } },
      [businessId],
      async () => {
        isClaimed = await this.reminders.claim(businessId, today);
      },
    );
    if (!isClaimed) return;
    const debtors = await this.debts.debtors(businessId, { dueBefore: today });
    const due = await readInBatches(debtors, (batch) => this.dueAmong(batch, schedule, today));
    await this.post.sendToEach({ businessId, userId: null, calledAt }, due, reminderTo);
  }

  private async dueAmong(
    debtors: Debtor[],
    { timeZone, days }: Schedule,
    today: Day,
  ): Promise<Debtor[]> {
    const exempt = await this.reminders.exemptAmong(debtors.map(({ id }) => id));
    const latest = await this.mailer.latestAbout(
      'reminder',
      debtors.flatMap(({ invoices }) => invoices.map(({ id }) => id)),
    );
    // Any chosen day since its last reminder counts, so a day on which the server was off is made up.
    const isDue = ({ id, dueDate }: UnpaidInvoice): boolean => {
      const last = latest.get(id);
      const since = last ? dayIn(timeZone, last.createdAt) : dueDate;
      return days.map((late) => addDays(dueDate, late)).some((day) => day > since && day <= today);
    };
    return debtors.filter(
      (each) => !exempt.has(each.id) && hasMoreToPay(each) && each.invoices.some(isDue),
    );
  }
}
