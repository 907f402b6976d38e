import { NO_PARTY, OnRecord, type AccessTarget } from '../common/access/access';
import type { Permission } from '@rigyard/core';
import { qb } from '../database/sql';

export const MACHINE: AccessTarget = {
  noun: 'machine',
  locate: (id) => qb.selectFrom('machines').select(['business_id', NO_PARTY]).where('id', '=', id),
};

/** For routes whose `:id` is a machine. */
export const OnMachine = (permission: Permission): MethodDecorator =>
  OnRecord(MACHINE, { permission });

export const READING: AccessTarget = {
  noun: 'reading',
  locate: (id) =>
    qb
      .selectFrom('meter_readings as r')
      .innerJoin('machines as m', 'm.id', 'r.machine_id')
      .select(['m.business_id', NO_PARTY])
      .where('r.id', '=', id),
};

export const SERVICE_PLAN: AccessTarget = {
  noun: 'service plan',
  locate: (id) =>
    qb.selectFrom('service_plans').select(['business_id', NO_PARTY]).where('id', '=', id),
};

export const DOCUMENT: AccessTarget = {
  noun: 'document',
  locate: (id) =>
    qb.selectFrom('machine_documents').select(['business_id', NO_PARTY]).where('id', '=', id),
};
