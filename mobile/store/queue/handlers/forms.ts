import { addHours, isAmount, knownReadings, meterOf, scheduleOn } from '@rigyard/core';
import type { DatedHours, Machine } from '@rigyard/core';
import type { QueueItem } from '../items';

/** An amount goes with its currency, since the business may have changed to another meanwhile. */
export function formBody(item: Extract<QueueItem, { fields: object }>): object {
  const { fields, currency, confirmMeter, meterReplaced } = item;
  return {
    ...fields,
    ...('base' in item && { base: item.base }),
    ...(Object.keys(fields).some(isAmount) && { currency }),
    confirmMeter,
    meterReplaced,
  };
}

/** A backdated reading leaves the machine alone. */
export function withReading(machine: Machine, reading: DatedHours): Machine {
  const meter = meterOf([...knownReadings(machine), reading]);
  const { hourMeter, meterReadOn } = meter;
  const plans = machine.plans.map((plan) =>
    plan.nextDueHours === null
      ? plan
      : { ...plan, nextDueHours: addHours(plan.nextDueHours, -meter.hoursCarried) },
  );
  return {
    ...machine,
    hourMeter,
    meterReadOn,
    plans,
    schedule: scheduleOn(meter, machine.schedule),
  };
}
