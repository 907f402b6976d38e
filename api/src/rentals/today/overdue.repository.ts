import { Injectable } from '@nestjs/common';
import type { Day } from '@rigyard/core';
import { Database } from '../../database/database';
import { lit, qb } from '../../database/sql';
import { RENTAL_DETAILS, type RentalRow } from '../rental.sql';

@Injectable()
export class OverdueRepository {
  constructor(private readonly db: Database) {}

  /** The bookings of machines that were due back before that day, where nobody has been told so. */
  untold(before: Day): Promise<RentalRow[]> {
    const ids = qb
      .selectFrom('rentals as late')
      .innerJoin('bookings as k', 'k.machine_id', 'late.machine_id')
      .innerJoin('rentals as booked', 'booked.id', 'k.rental_id')
      .select('booked.id')
      .where('late.state', '=', lit('active'))
      .where('late.end_date', '<', before)
      .whereRef('booked.warned_of', 'is distinct from', 'late.end_date');
    return this.db.rows(RENTAL_DETAILS.where('r.id', 'in', ids).orderBy('r.seq'));
  }

  /** False if the rental has changed since it was read. */
  markTold({ id, state, endDate }: RentalRow, missedDay: Day): Promise<boolean> {
    return this.db.any(
      qb
        .updateTable('rentals')
        .set({ warned_of: missedDay })
        .where((eb) => eb.and({ id, state, end_date: endDate }))
        .returning('id'),
    );
  }
}
