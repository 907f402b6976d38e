import {
  averageOf,
  fromTenths,
  machineSearchText,
  machineSortName,
  serialKey,
  unitKey,
  type Machine,
  type Pin,
  type Scheduled,
} from '@rigyard/core';
import type { Row, RowOf } from '../database/sql';
import type { MACHINES } from './machine.sql';

export type MachineRow = RowOf<typeof MACHINES>;

type FormColumns = Omit<
  Row<'machines'>,
  | 'id'
  | 'seq'
  | 'business_id'
  | 'photos'
  | 'meter_tenths'
  | 'meter_read_on'
  | 'schedule'
  | 'plans'
  | 'expiries'
  | 'hours_per_day'
  | 'status'
  | 'status_reason'
  | 'taken_down_for'
  | 'created_at'
>;

export const toScheduled = (
  row: Omit<Scheduled, 'hourMeter'> & { meterTenths: number },
): Scheduled => ({
  status: row.status,
  hourMeter: fromTenths(row.meterTenths),
  meterReadOn: row.meterReadOn,
  hoursPerDay: row.hoursPerDay,
  schedule: row.schedule,
  plans: row.plans,
  expiries: row.expiries,
});

export const pinOf = ({ latitude, longitude }: Pick<MachineRow, keyof Pin>): Pin | null =>
  latitude === null || longitude === null ? null : { latitude, longitude };

export const toMachine = (row: MachineRow, currency: string): Machine => ({
  id: row.id,
  businessId: row.businessId,
  name: row.name,
  category: row.category,
  unitNumber: row.unitNumber,
  typeName: row.typeName,
  description: row.description,
  notes: row.notes,
  purchasedOn: row.purchasedOn,
  purchasePrice: row.purchasePrice,
  make: row.make,
  model: row.model,
  year: row.year,
  serial: row.serial,
  photos: row.photos,
  locationText: row.locationText,
  pin: pinOf(row),
  currency,
  dailyRate: row.dailyRate,
  weeklyRate: row.weeklyRate,
  monthlyRate: row.monthlyRate,
  deposit: row.deposit,
  listed: row.listed,
  takenDownFor: row.takenDownFor ?? undefined,
  statusReason: row.statusReason,
  ratingAvg: averageOf(row.starSum ?? 0, row.ratingCount ?? 0),
  ratingCount: row.ratingCount ?? 0,
  updatedAt: row.updatedAt,
  ...toScheduled(row),
});

/** The columns that the Machine Form decides, with the keys that searching and sorting use. */
export const toFormColumns = (machine: Machine): FormColumns => ({
  name: machine.name,
  category: machine.category,
  unit_number: machine.unitNumber,
  type_name: machine.typeName,
  description: machine.description,
  notes: machine.notes,
  purchased_on: machine.purchasedOn ?? null,
  purchase_price: machine.purchasePrice ?? null,
  make: machine.make,
  model: machine.model,
  year: machine.year,
  serial: machine.serial,
  location_text: machine.locationText,
  latitude: machine.pin?.latitude ?? null,
  longitude: machine.pin?.longitude ?? null,
  daily_rate: machine.dailyRate,
  weekly_rate: machine.weeklyRate,
  monthly_rate: machine.monthlyRate,
  deposit: machine.deposit,
  listed: machine.listed,
  search_text: machineSearchText(machine),
  sort_name: machineSortName(machine),
  serial_key: serialKey(machine.serial),
  unit_key: unitKey(machine.unitNumber),
  updated_at: machine.updatedAt,
});
