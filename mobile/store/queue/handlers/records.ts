import {
  knownReadings,
  MAINTENANCE_DEFAULTS,
  meterOf,
  plansAfter,
  scheduleOf,
} from '@rigyard/core';
import type { Machine, MaintenanceRecord, MeterAnswer } from '@rigyard/core';
import type { ItemOf } from '../items';
import { formBody, withReading } from './forms';
import type { Handlers } from './handler';

export const setsTheMeter = (record: MaintenanceRecord, machine: Machine): boolean =>
  record.date === machine.meterReadOn && record.hourMeter === machine.hourMeter;

const newRecord = (item: ItemOf<'createRecord'>): MaintenanceRecord => ({
  ...MAINTENANCE_DEFAULTS,
  ...item.fields,
  id: item.recordId,
  machineId: item.machineId,
  photos: [],
  workOrderId: null,
  workOrderNumber: null,
  updatedAt: item.queuedAt,
});

/** What went before the record is known only to the server, which has the last word. */
const withoutRecord = (machine: Machine, { type, date }: MaintenanceRecord): Machine => ({
  ...machine,
  schedule: machine.schedule.filter((entry) => entry.type !== type || entry.date !== date),
});

function withRecord(
  machine: Machine,
  record: MaintenanceRecord,
  { seen, meterReplaced }: MeterAnswer & { seen?: MaintenanceRecord },
): Machine {
  const { date: readOn, hourMeter } = record;
  const isReading = hourMeter !== null && (hourMeter !== seen?.hourMeter || readOn !== seen.date);
  const before = seen && setsTheMeter(seen, machine) ? { ...machine, meterReadOn: null } : machine;
  const read = isReading ? withReading(before, { readOn, hourMeter, meterReplaced }) : machine;
  return {
    ...read,
    schedule: scheduleOf([...read.schedule, record]),
    plans: plansAfter(read.plans, record, meterOf(knownReadings(read))),
  };
}

export const RECORD_HANDLERS: Handlers<'createRecord' | 'updateRecord' | 'deleteRecord'> = {
  createRecord: {
    title: 'New maintenance record',
    effect: 'creates',
    shape: { recordId: 'string', fields: 'object' },
    request: (item) => ({
      method: 'POST',
      path: `/machines/${item.machineId}/maintenance`,
      body: { ...formBody(item), id: item.recordId },
    }),
    machineAfter: (machine, item) => machine && withRecord(machine, newRecord(item), item),
    recordAfter: (record, item) => record ?? newRecord(item),
  },

  updateRecord: {
    title: 'Maintenance edit',
    effect: 'changes',
    shape: { recordId: 'string', fields: 'object', base: 'object', seen: 'object' },
    request: (item) => ({
      method: 'PATCH',
      path: `/maintenance/${item.recordId}`,
      body: formBody(item),
    }),
    machineAfter: (machine, item) =>
      machine &&
      withRecord(withoutRecord(machine, item.seen), { ...item.seen, ...item.fields }, item),
    recordAfter: (record, { seen, fields }) => ({ ...(record ?? seen), ...fields }),
  },

  deleteRecord: {
    title: 'Delete maintenance record',
    effect: 'deletes',
    shape: { recordId: 'string', seen: 'object' },
    request: ({ recordId, unchangedSince }) => ({
      method: 'DELETE',
      path: `/maintenance/${recordId}`,
      params: { unchangedSince },
    }),
    machineAfter: (machine, { seen }) => machine && withoutRecord(machine, seen),
  },
};
