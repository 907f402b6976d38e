import { meterOf, plannedEntries, scheduleOf, scheduleOn, toTenths } from '@rigyard/core';
import type { MeterAndSchedule, ScheduleFacts } from './schedule.repository';

export function meterAndScheduleOf({ status, readings, records }: ScheduleFacts): MeterAndSchedule {
  const meter = meterOf(readings);
  const tenths = toTenths(meter.hourMeter);
  const schedule = scheduleOf(scheduleOn(meter, records));
  const plans = plannedEntries({ schedule, status }).map(({ type, nextDueDate, nextDueHours }) => ({
    type,
    nextDueDate,
    tenthsLeft: nextDueHours === null ? null : toTenths(nextDueHours) - tenths,
  }));
  return { tenths, readOn: meter.meterReadOn, schedule, plans };
}
