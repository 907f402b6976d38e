import { MACHINE_DEFAULTS, type Machine } from '@rigyard/core';
import { pick } from '@/hooks/use-write';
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

/** All that two machines of one kind share. */
const valuesOfKind = (machine: Machine): Values => ({
  ...pick(machine, 'category', 'typeName', 'make', 'model', 'year', 'description'),
  ...pick(machine, 'locationText', 'pin', 'dailyRate', 'weeklyRate', 'monthlyRate', 'deposit'),
});

/** Where unit numbers tell machines apart, they can share a name. */
export const valuesLike = (machine: Machine): Values => ({
  ...BLANK_MACHINE,
  ...valuesOfKind(machine),
  name: machine.unitNumber ? machine.name : `${machine.name} (copy)`,
});

export const valuesOf = (machine: Machine): Values => ({
  ...valuesOfKind(machine),
  ...pick(machine, 'name', 'unitNumber', 'serial', 'listed', 'photos', 'notes'),
  ...pick(machine, 'purchasedOn', 'purchasePrice'),
  hourMeter: machine.meterReadOn ? machine.hourMeter : undefined,
});
