import { Injectable } from '@nestjs/common';
import type { Day, DayRange } from '@rigyard/core';
import { Database } from '../database/database';
import { lit, qb } from '../database/sql';
import { wasOutBetween } from './free.sql';

export interface OpenRequest extends DayRange {
  id: string;
  renterUserId: string | null;
}

@Injectable()
export class ClashesRepository {
  constructor(private readonly db: Database) {}

  /** When the machine was out, on some of these days, on a rental that has been returned. */
  timeOut(machineId: string, { startDate, endDate }: DayRange): Promise<DayRange | undefined> {
    return this.db.row(
      qb
        .selectFrom('rentals as o')
        .select(['o.checked_out_on as startDate', 'o.returned_on as endDate'])
        .where('o.machine_id', '=', machineId)
        .where(wasOutBetween(startDate, endDate))
        .orderBy('o.returned_on')
        .limit(lit(1))
        .$narrowType<DayRange>(),
    );
  }

  /** Requests for any of these days that could still be approved. */
  openRequests(machineId: string, today: Day, dates: DayRange): Promise<OpenRequest[]> {
    return this.db.rows(
      qb
        .selectFrom('rentals as r')
        .select([
          'r.id',
          'r.renter_user_id as renterUserId',
          'r.start_date as startDate',
          'r.end_date as endDate',
        ])
        .where('r.machine_id', '=', machineId)
        .where('r.state', '=', lit('requested'))
        .where('r.start_date', '>=', today)
        .where('r.start_date', '<=', dates.endDate)
        .where('r.end_date', '>=', dates.startDate)
        .where(({ not, exists, selectFrom }) => {
          const overlap = selectFrom('bookings as k')
            .select('k.id')
            .where('k.machine_id', '=', machineId)
            .whereRef('k.end_date', '>=', 'r.start_date')
            .whereRef('k.start_date', '<=', 'r.end_date');
          return not(exists(overlap));
        }),
    );
  }
}
