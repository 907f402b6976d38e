import type { AccessTarget } from '../common/access/access';
import { sql } from '../database/sql';

export const RENTAL: AccessTarget = {
  noun: 'rental',
  locate: (id) => sql`
    SELECT owner_business_id AS business_id, renter_user_id AS party_user_id
    FROM rentals WHERE id = ${id}`,
};

export const BLOCK: AccessTarget = {
  noun: 'block',
  locate: (id) => sql`
    SELECT m.business_id, NULL::uuid AS party_user_id
    FROM bookings k JOIN machines m ON m.id = k.machine_id WHERE k.id = ${id} AND k.rental_id IS NULL`,
};
