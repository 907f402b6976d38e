import {
  hoursPerDayOf,
  meterOf,
  plannedOf,
  plansOf,
  scheduleOf,
  scheduleOn,
  topicOf,
  toTenths,
} from '@rigyard/core';
import type { MeterAndSchedule, ScheduleFacts } from './schedule.repository';

export function meterAndScheduleOf(facts: ScheduleFacts): MeterAndSchedule {
  const { id, businessId, status, records } = facts;
  const meter = meterOf(facts.readings);
  const machine = {
    status,
    hourMeter: meter.hourMeter,
    meterReadOn: meter.meterReadOn,
    hoursPerDay: hoursPerDayOf(meter),
    schedule: scheduleOf(scheduleOn(meter, records)),
    plans: plansOf(facts.joined, records, meter),
    expiries: facts.documents,
  };
  const due = plannedOf(machine).map((item) => ({
    machine_id: id,
    business_id: businessId,
    topic: topicOf(item),
    is_document: item.documentId !== undefined,
    next_due_date: item.nextDueDate,
    tenths_left:
      item.nextDueHours === null ? null : toTenths(item.nextDueHours) - toTenths(meter.hourMeter),
  }));
  return { id, machine, due };
}
