import {
  averageOf,
  fromTenths,
  machineSearchText,
  nameSortKey,
  serialKey,
  type Machine,
} from '@rigyard/core';

export interface MachineRow extends Omit<
  Machine,
  'hourMeter' | 'pin' | 'currency' | 'ratingAvg' | 'ratingCount'
> {
  seq: number;
  meterTenths: number;
  latitude: number | null;
  longitude: number | null;
  ratingCount: number | null;
  starSum: number | null;
}

export const toMachine = (row: MachineRow, currency: string): Machine => ({
  id: row.id,
  businessId: row.businessId,
  name: row.name,
  category: row.category,
  make: row.make,
  model: row.model,
  year: row.year,
  serial: row.serial,
  hourMeter: fromTenths(row.meterTenths),
  meterReadOn: row.meterReadOn,
  photos: row.photos,
  locationText: row.locationText,
  pin:
    row.latitude === null || row.longitude === null
      ? null
      : { latitude: row.latitude, longitude: row.longitude },
  currency,
  dailyRate: row.dailyRate,
  deposit: row.deposit,
  listed: row.listed,
  status: row.status,
  statusReason: row.statusReason,
  schedule: row.schedule,
  ratingAvg: averageOf(row.starSum ?? 0, row.ratingCount ?? 0),
  ratingCount: row.ratingCount ?? 0,
  updatedAt: row.updatedAt,
});

/** The columns that the Machine Form decides, with the keys that searching and sorting use. */
export const toFormColumns = (machine: Machine): Record<string, unknown> => ({
  name: machine.name,
  category: machine.category,
  make: machine.make,
  model: machine.model,
  year: machine.year,
  serial: machine.serial,
  location_text: machine.locationText,
  latitude: machine.pin?.latitude,
  longitude: machine.pin?.longitude,
  daily_rate: machine.dailyRate,
  deposit: machine.deposit,
  listed: machine.listed,
  search_text: machineSearchText(machine),
  sort_name: nameSortKey(machine.name),
  serial_key: serialKey(machine.serial),
  updated_at: machine.updatedAt,
});
