import { Injectable } from '@nestjs/common';
import { addDays, formatDay, formatDayRange, HOUR_MS, type Day, type Rental } from '@rigyard/core';
import { Clock } from '../../common/clock';
import { Events } from '../../common/events';
import { Jobs } from '../../common/jobs';
import { Notice } from '../../common/notice';
import { Database } from '../../database/database';
import { toRental } from '../rental.mapper';
import { OverdueRepository } from './overdue.repository';

const noticeOf = (rental: Rental, missedDay: Day): Notice =>
  new Notice({
    kind: 'rental',
    businessId: rental.ownerBusinessId,
    to: { office: true, customer: rental.renterUserId },
    title: rental.overdue ? 'Rental overdue' : 'Rental at risk',
    body: rental.overdue
      ? `${rental.machineName}, out with ${rental.renterName}, was due back on ${formatDay(missedDay)}.`
      : `${rental.machineName} is booked for ${formatDayRange(rental)}, but is late back from another rental.`,
    link: `/rentals/${rental.id}`,
  });

/** Tells both sides of an overdue rental, and of the next one, once for each end date that is missed. */
@Injectable()
export class OverdueNoticesService {
  constructor(
    private readonly overdue: OverdueRepository,
    private readonly events: Events,
    private readonly db: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('overdue-rentals', HOUR_MS, () => this.announce());
  }

  private async announce(): Promise<void> {
    // Some time zones are a day ahead of UTC.
    for (const row of await this.overdue.untold(addDays(this.clock.today('UTC'), 1))) {
      const rental = toRental(row, [], this.clock.today(row.timeZone));
      if (!rental.overdue && !rental.atRisk) continue;
      const missedDay = row.machineDueBack ?? row.endDate;
      await this.db.transaction(async () => {
        if (await this.overdue.markTold(row, missedDay))
          await this.events.publish(noticeOf(rental, missedDay));
      });
    }
  }
}
