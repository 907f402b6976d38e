import { OnRecord, type AccessTarget } from '../common/access/access';
import type { Permission } from '@rigyard/core';
import { sql } from '../database/sql';

export const MACHINE: AccessTarget = {
  noun: 'machine',
  locate: (id) =>
    sql`SELECT business_id, NULL::uuid AS party_user_id FROM machines WHERE id = ${id}`,
};

/** For routes whose `:id` is a machine. */
export const OnMachine = (permission: Permission): MethodDecorator =>
  OnRecord(MACHINE, { permission });

export const READING: AccessTarget = {
  noun: 'reading',
  locate: (id) => sql`
    SELECT m.business_id, NULL::uuid AS party_user_id
    FROM meter_readings r JOIN machines m ON m.id = r.machine_id WHERE r.id = ${id}`,
};
