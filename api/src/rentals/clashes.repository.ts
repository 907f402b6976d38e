import { Injectable } from '@nestjs/common';
import type { Day, DayRange } from '@rigyard/core';
import { Database } from '../database/database';
import { lit, qb } from '../database/sql';

export interface OpenRequest extends DayRange {
  id: string;
  renterUserId: string;
}

@Injectable()
export class ClashesRepository {
  constructor(private readonly db: Database) {}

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
