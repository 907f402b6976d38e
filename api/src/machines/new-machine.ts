import { randomUUID } from 'node:crypto';
import {
  futureDayProblem,
  listingProblems,
  MACHINE_DEFAULTS,
  type CreateMachineRequest,
  type Day,
  type FieldProblems,
  type Machine,
} from '@rigyard/core';
import type { BusinessContext } from '../common/access/actor';

export interface Arrival {
  business: BusinessContext;
  today: Day;
  now: Date;
}

/** What the request model cannot judge field by field. */
export function machineProblems(
  machine: Pick<CreateMachineRequest, 'listed' | 'dailyRate' | 'readOn'>,
  today: Day,
): FieldProblems | undefined {
  const readOn = machine.readOn && futureDayProblem(machine.readOn, today);
  return readOn ? { readOn } : listingProblems(machine);
}

export function newMachine(
  request: CreateMachineRequest,
  { business, today, now }: Arrival,
): Machine {
  const {
    id = randomUUID(),
    readOn = today,
    confirmMeter: _firstIsNeverDoubted,
    meterReplaced: _firstIsNeverNew,
    ...fields
  } = request;
  return {
    id,
    businessId: business.id,
    ...MACHINE_DEFAULTS,
    ...fields,
    meterReadOn: fields.hourMeter === undefined ? null : readOn,
    photos: [],
    currency: business.currency,
    status: 'available',
    statusReason: null,
    schedule: [],
    plans: [],
    expiries: [],
    hoursPerDay: null,
    ratingAvg: 0,
    ratingCount: 0,
    updatedAt: now.toISOString(),
  };
}
