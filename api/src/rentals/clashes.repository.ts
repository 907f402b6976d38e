import { Injectable } from '@nestjs/common';
import type { Day, DayRange } from '@rigyard/core';
import { recordsOf } from '../database/bulk';
import { compileOnce, type Params, type Statement } from '../database/compile-once';
import { Database } from '../database/database';
import { aliased, isTrue, json, lit, qb, type JsonText, type Row } from '../database/sql';
import { bookingsFrom, type BookingRow } from './bookings.repository';
import { wasOutBetween } from './free.sql';

/** Days of a machine, and the rental that they would be for. */
export interface Wanted {
  machine: { id: string; today: Day };
  days: DayRange;
  rentalId?: string;
}

export interface OpenRequest extends DayRange {
  id: string;
  renterUserId: string | null;
}

interface Values {
  /** `seq` is each one's place in the list. */
  wanted: JsonText<
    Pick<Row<'bookings'>, 'seq' | 'machine_id' | 'rental_id' | 'start_date' | 'end_date'>[]
  >;
  today: Day;
}

const { ref } = aliased<{ w: 'bookings' }>();
const [MACHINE, FROM, TO] = [ref('w.machine_id'), ref('w.start_date'), ref('w.end_date')];

const eachWanted = ({ wanted }: Params<Values>) =>
  qb.selectFrom(recordsOf('bookings', wanted).as('w')).select('w.seq');

const FIRST_BOOKING = compileOnce((p: Params<Values>) => {
  const first = qb
    .selectFrom(bookingsFrom({ machineId: MACHINE, today: p.today, from: FROM }).as('booked'))
    .selectAll()
    .where('endDate', '>=', FROM)
    .where('startDate', '<=', TO)
    .where((eb) => eb.not(isTrue(eb('rentalId', '=', ref('w.rental_id')))))
    .orderBy('startDate')
    .limit(lit(1));
  return eachWanted(p).crossJoinLateral(first.as('found')).selectAll('found');
});

const FIRST_TIME_OUT = compileOnce((p: Params<Values>) => {
  const first = qb
    .selectFrom('rentals as o')
    .select(['o.checked_out_on as startDate', 'o.returned_on as endDate'])
    .where('o.machine_id', '=', MACHINE)
    .where(wasOutBetween(FROM, TO))
    .orderBy('o.returned_on')
    .limit(lit(1))
    .$narrowType<DayRange>();
  return eachWanted(p).crossJoinLateral(first.as('found')).selectAll('found');
});

const OPEN_REQUESTS = compileOnce((p: Params<Values>) => {
  const requests = qb
    .selectFrom('rentals as r')
    .select([
      'r.id',
      'r.renter_user_id as renterUserId',
      'r.start_date as startDate',
      'r.end_date as endDate',
    ])
    .where('r.machine_id', '=', MACHINE)
    .where('r.id', 'is distinct from', ref('w.rental_id'))
    .where('r.state', '=', lit('requested'))
    .where('r.start_date', '>=', p.today)
    .where('r.start_date', '<=', TO)
    .where('r.end_date', '>=', FROM)
    .where(({ not, exists, selectFrom }) => {
      const overlap = selectFrom('bookings as k')
        .select('k.id')
        .where('k.machine_id', '=', MACHINE)
        .whereRef('k.end_date', '>=', 'r.start_date')
        .whereRef('k.start_date', '<=', 'r.end_date');
      return not(exists(overlap));
    })
    .orderBy('r.start_date');
  return eachWanted(p).crossJoinLateral(requests.as('found')).selectAll('found');
});

/** What stands in the way of machines of one business. Each answer is a list for each that is wanted. */
@Injectable()
export class ClashesRepository {
  constructor(private readonly db: Database) {}

  firstBooking(wanted: Wanted[]): Promise<BookingRow[][]> {
    return this.find(wanted, FIRST_BOOKING);
  }

  /** When the machine was out, on some of the days, on a rental that has been returned. */
  firstTimeOut(wanted: Wanted[]): Promise<DayRange[][]> {
    return this.find(wanted, FIRST_TIME_OUT);
  }

  /** Others' requests for any of the days that could still be approved. */
  openRequests(wanted: Wanted[]): Promise<OpenRequest[][]> {
    return this.find(wanted, OPEN_REQUESTS);
  }

  private async find<Found extends { seq: number }>(
    wanted: Wanted[],
    query: (values: Values) => Statement<Found>,
  ): Promise<Found[][]> {
    const today = wanted[0]?.machine.today;
    if (!today) return [];
    const rows = wanted.map(({ machine, days, rentalId = null }, seq) => ({
      seq,
      machine_id: machine.id,
      rental_id: rentalId,
      start_date: days.startDate,
      end_date: days.endDate,
    }));
    const found = await this.db.rows(query({ wanted: json(rows), today }));
    return rows.map(({ seq }) => found.filter((each) => each.seq === seq));
  }
}
