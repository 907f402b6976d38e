import { Injectable } from '@nestjs/common';
import type { Day, OverdueCustomer } from '@rigyard/core';
import { creditHeld } from '../../billing/held/held.sql';
import { IS_OPEN, OWED } from '../../billing/invoices/invoice.sql';
import type { PageWindow } from '../../common/paging';
import { Database } from '../../database/database';
import { allOf, anyOf, countAll, lit, qb, sql, total, type RowOf } from '../../database/sql';

const RUNNING = qb
  .selectFrom('reminder_schedules as s')
  .innerJoin('businesses as b', 'b.id', 's.business_id')
  .select([
    'b.id as businessId',
    'b.time_zone as timeZone',
    's.days',
    's.called_at as calledAt',
    's.last_run_on as lastRunOn',
  ])
  .where(({ eb, fn }) => eb(fn('cardinality', ['s.days']), '>', lit(0)))
  .where('b.suspended_for', 'is', null)
  // A business that has closed has no team.
  .where(({ exists, selectFrom }) =>
    exists(
      selectFrom('memberships as m')
        .select('m.id')
        .whereRef('m.business_id', '=', 'b.id')
        .where('m.status', '=', lit('active')),
    ),
  );

export type Schedule = RowOf<typeof RUNNING>;

@Injectable()
export class RemindersRepository {
  constructor(private readonly db: Database) {}

  /** Largest first. */
  overdue(
    businessId: string,
    today: Day,
    { after, take }: PageWindow<[number, string]>,
  ): Promise<Omit<OverdueCustomer, 'lastReminder'>[]> {
    const page = qb
      .selectFrom('invoices as i')
      .select(({ fn }) => [
        'i.customer_id',
        total(OWED).as('overdue'),
        countAll().as('invoiceCount'),
        fn.min('i.due_date').$notNull().as('dueSince'),
      ])
      .where('i.business_id', '=', businessId)
      .where(IS_OPEN)
      .where('i.due_date', '<', today)
      .groupBy('i.customer_id')
      .having(({ ref }) =>
        allOf(after && sql`(${total(OWED)}, ${ref('i.customer_id')}) < (${after[0]}, ${after[1]})`),
      )
      .orderBy('overdue', 'desc')
      .orderBy('i.customer_id', 'desc')
      .limit(take);
    return this.db.rows(
      qb
        .selectFrom(page.as('o'))
        .innerJoin('customers as c', 'c.id', 'o.customer_id')
        .select(['c.id', 'c.name', 'c.email', 'o.overdue', 'o.invoiceCount', 'o.dueSince'])
        .select(({ ref }) => creditHeld(ref('c.id')).as('credit'))
        .orderBy('o.overdue', 'desc')
        .orderBy('c.id', 'desc'),
    );
  }

  async days(businessId: string): Promise<number[]> {
    const schedule = await this.db.prisma.reminderSchedule.findUnique({ where: { businessId } });
    return schedule?.days ?? [];
  }

  async setDays(businessId: string, days: number[], calledAt: string): Promise<void> {
    await this.db.prisma.reminderSchedule.upsert({
      where: { businessId },
      create: { businessId, days, calledAt },
      update: { days, calledAt },
    });
  }

  running(): Promise<Schedule[]> {
    return this.db.rows(RUNNING);
  }

  /** True for only one of the transactions that ask for a day. */
  claim(businessId: string, day: Day): Promise<boolean> {
    return this.db.any(
      qb
        .updateTable('reminder_schedules')
        .set({ last_run_on: day })
        .where('business_id', '=', businessId)
        .where((eb) => eb('last_run_on', 'is', null).or('last_run_on', '<', day))
        .returning('business_id'),
    );
  }

  async exemptAmong(customerIds: string[]): Promise<Set<string>> {
    const rows = await this.db.rows(
      qb
        .selectFrom('reminder_exemptions')
        .select('customer_id as id')
        .where('customer_id', '=', anyOf(customerIds)),
    );
    return new Set(rows.map(({ id }) => id));
  }

  async setExempt(customerId: string, isExempt: boolean): Promise<void> {
    const { reminderExemption } = this.db.prisma;
    if (isExempt)
      await reminderExemption.createMany({ data: { customerId }, skipDuplicates: true });
    else await reminderExemption.deleteMany({ where: { customerId } });
  }
}
