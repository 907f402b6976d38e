import { Injectable } from '@nestjs/common';
import {
  handoverPhotoPath,
  photoEntries,
  type HandoverEntry,
  type HandoverKey,
  type HandoverRecord,
  type RentalHandovers,
} from '@rigyard/core';
import { insertMany } from '../database/bulk';
import { Database } from '../database/database';
import { allOf, anyOf, qb, type RowOf } from '../database/sql';

const RENTALS = qb
  .selectFrom('rentals as r')
  .select([
    'r.id',
    'r.owner_business_id as businessId',
    'r.machine_name as machineName',
    'r.start_date as startDate',
    'r.state',
    'r.checked_out_on as checkedOutOn',
    'r.deleted_by_renter as deletedByRenter',
  ]);

export type HandedRental = RowOf<typeof RENTALS>;

type RecordOf = (key: HandoverKey) => HandoverRecord;

export const bothRecords = (
  recordOf: RecordOf,
  rentalId: string,
  timeZone: string,
): RentalHandovers => ({
  timeZone,
  out: recordOf({ rentalId, direction: 'out' }),
  back: recordOf({ rentalId, direction: 'back' }),
});

const BILLED = qb
  .selectFrom('contract_bills as b')
  .innerJoin('invoices as i', 'i.id', 'b.invoice_id')
  .innerJoin('contracts as k', 'k.id', 'b.contract_id')
  .innerJoin('businesses as y', 'y.id', 'k.business_id')
  .innerJoin('rentals as r', 'r.contract_id', 'k.id')
  .select([
    'r.id',
    'r.machine_name as machineName',
    'k.number as contractNumber',
    'k.reference',
    'k.site',
    'i.customer_name as renterName',
    'y.name as businessName',
    'y.time_zone as timeZone',
  ])
  .whereRef('k.customer_id', '=', 'i.customer_id')
  .orderBy('r.seq');

@Injectable()
export class HandoversRepository {
  constructor(private readonly db: Database) {}

  rental(id: string): Promise<HandedRental | undefined> {
    return this.db.row(RENTALS.where('r.id', '=', id));
  }

  /** The rental's lock covers its handovers. */
  lock(...ids: string[]): Promise<void> {
    return this.db.run(
      qb.selectFrom('rentals').select('id').where('id', '=', anyOf(ids)).forNoKeyUpdate(),
    );
  }

  rentalsAfter(id: string | undefined, take: number): Promise<HandedRental[]> {
    return this.db.rows(
      RENTALS.where((eb) => allOf(id && eb('r.id', '>', id)))
        .orderBy('r.id')
        .limit(take),
    );
  }

  /** All the rentals of the invoice's contract. */
  billedBy(invoiceId: string): Promise<RowOf<typeof BILLED>[]> {
    return this.db.rows(BILLED.where('b.invoice_id', '=', invoiceId));
  }

  async termsOf(businessId: string): Promise<string> {
    const business = qb.selectFrom('businesses').select('terms').where('id', '=', businessId);
    return (await this.db.one(business)).terms;
  }

  /** Reads these rentals' records at one moment. One with nothing noted has no entries. */
  async recordsOf(rentalIds: string[]): Promise<RecordOf> {
    const rows = await this.db.rows(
      qb
        .selectFrom('handover_entries')
        .select([
          'rental_id as rentalId',
          'direction',
          'position',
          'facts',
          'note',
          'photo_id as photoId',
          'photo_sha256 as photoSha256',
          'actor_name as actorName',
          'created_at as createdAt',
          'seal',
        ])
        .where('rental_id', '=', anyOf(rentalIds))
        .orderBy('position'),
    );
    return (key) => {
      const entries = rows
        .filter(
          ({ rentalId, direction }) => rentalId === key.rentalId && direction === key.direction,
        )
        .map(({ rentalId: _rental, direction: _direction, ...entry }) => entry);
      const photos = photoEntries(entries).map(
        ({ photoId }) => `/api/v1${handoverPhotoPath(key.rentalId, photoId)}`,
      );
      return { ...key, entries, photos };
    };
  }

  async record(key: HandoverKey): Promise<HandoverRecord> {
    return (await this.recordsOf([key.rentalId]))(key);
  }

  insert(entries: (HandoverKey & HandoverEntry)[]): Promise<void> {
    const rows = entries.map((entry) => ({
      rental_id: entry.rentalId,
      direction: entry.direction,
      position: entry.position,
      facts: entry.facts,
      note: entry.note,
      photo_id: entry.photoId,
      photo_sha256: entry.photoSha256,
      actor_name: entry.actorName,
      created_at: entry.createdAt,
      seal: entry.seal,
    }));
    return this.db.run(insertMany('handover_entries', rows));
  }
}
