import { MACHINE_DEFAULTS, type Machine } from '@rigyard/core';
import type { MachineValues } from './MachineForm';

type Values = Partial<MachineValues>;

/** An empty meter is no reading, which is not the same as a reading of zero. */
export const BLANK_MACHINE: Values = {
  ...MACHINE_DEFAULTS,
  name: '',
  category: undefined,
  hourMeter: undefined,
  photos: [],
};

/** All that two machines of one kind share: not the serial, meter, photos or listing. */
export function valuesLike(machine: Machine): Values {
  const { name, category, make, model, year, locationText, pin, dailyRate, deposit } = machine;
  const shared = { category, make, model, year, locationText, pin, dailyRate, deposit };
  return { ...BLANK_MACHINE, ...shared, name: `${name} (copy)` };
}

export function valuesOf(machine: Machine): Values {
  const { name, serial, listed, photos, meterReadOn } = machine;
  const hourMeter = meterReadOn ? machine.hourMeter : undefined;
  return { ...valuesLike(machine), name, serial, listed, photos, hourMeter };
}
