import type { Day, Instant } from '../common/days';
import type { FieldProblems } from '../common/errors';
import { can, type Role } from '../common/permissions';
import {
  IsCurrency,
  IsDay,
  IsFlag,
  IsId,
  IsMoney,
  IsNested,
  IsOneOf,
  IsText,
  IsWhole,
  PartialOf,
} from '../models';
import type { Money } from '../numbers/money';
import type { Expiry } from './documents';
import { IsHourMeter } from './meter';
import { Pin } from './places';
import type { MachinePlan } from './plans';
import type { ScheduleEntry } from './schedule';
import type { MachineStatus, StatusReason } from './status';

export const MACHINE_CATEGORIES = [
  'excavator',
  'loader',
  'crane',
  'truck',
  'generator',
  'compressor',
  'other',
] as const;
export type MachineCategory = (typeof MACHINE_CATEGORIES)[number];

export const MACHINE_CATEGORY_LABELS: Record<MachineCategory, string> = {
  excavator: 'Excavator',
  loader: 'Loader',
  crane: 'Crane',
  truck: 'Truck',
  generator: 'Generator',
  compressor: 'Compressor',
  other: 'Other',
};

/** A list row and the detail are the same record, so a cached list is enough to work offline. */
export interface Machine {
  id: string;
  businessId: string;
  name: string;
  /** The yard's own number for it, unique in the business. Empty when it has none. */
  unitNumber: string;
  category: MachineCategory;
  /** The yard's own word for its kind, such as "Skid steer". */
  typeName: string;
  /** Renters see it. */
  description: string;
  /** Only the team sees them. */
  notes: string;
  /** These two are left out for those who do not see money. */
  purchasedOn?: Day | null;
  purchasePrice?: Money | null;
  make: string;
  model: string;
  year: number | null;
  serial: string;
  /** 0 until the meter is first read. */
  hourMeter: number;
  /** The day of the latest reading, or null when there is none. */
  meterReadOn: Day | null;
  /** Addresses on the server, the cover first. */
  photos: string[];
  locationText: string;
  pin: Pin | null;
  currency: string;
  dailyRate: Money;
  weeklyRate: Money | null;
  /** For 4 weeks. */
  monthlyRate: Money | null;
  deposit: Money;
  listed: boolean;
  /** Present while the operator keeps it off the marketplace: their reason, which may be empty. */
  takenDownFor?: string;
  status: MachineStatus;
  statusReason: StatusReason | null;
  /** The latest record of each type. `dueOf` turns it, the plans and the expiries into what is due. */
  schedule: ScheduleEntry[];
  plans: MachinePlan[];
  expiries: Expiry[];
  /** Its recent use, where the readings tell. */
  hoursPerDay: number | null;
  ratingAvg: number;
  ratingCount: number;
  updatedAt: Instant;
}

/** What the Machine Form holds. */
export class MachineFields {
  @IsText({ max: 120, whenMissing: 'Enter a name for the machine.' })
  name!: string;

  @IsOneOf(MACHINE_CATEGORIES, { whenMissing: 'Choose a category.' })
  category!: MachineCategory;

  @IsText({ max: 40, optional: true })
  unitNumber?: string;

  @IsText({ max: 120, optional: true })
  typeName?: string;

  @IsText({ max: 120, optional: true })
  make?: string;

  @IsText({ max: 120, optional: true })
  model?: string;

  @IsWhole({ min: 1900, max: 2100, optional: true, nullable: true })
  year?: number | null;

  @IsText({ max: 120, optional: true })
  serial?: string;

  @IsHourMeter({ optional: true })
  hourMeter?: number;

  @IsText({ max: 200, optional: true })
  locationText?: string;

  @IsNested(Pin, { optional: true, nullable: true })
  pin?: Pin | null;

  @IsMoney({ optional: true })
  dailyRate?: Money;

  @IsMoney({ optional: true, nullable: true })
  weeklyRate?: Money | null;

  @IsMoney({ optional: true, nullable: true })
  monthlyRate?: Money | null;

  @IsMoney({ optional: true })
  deposit?: Money;

  @IsFlag({ optional: true })
  listed?: boolean;

  @IsText({ max: 4000, optional: true })
  description?: string;

  @IsText({ max: 4000, optional: true })
  notes?: string;

  @IsDay({ optional: true, nullable: true })
  purchasedOn?: Day | null;

  @IsMoney({ optional: true, nullable: true })
  purchasePrice?: Money | null;
}

export class CreateMachineRequest extends MachineFields {
  @IsId({ optional: true })
  id?: string;

  @IsDay({ optional: true })
  readOn?: Day;

  @IsFlag({ optional: true })
  confirmMeter?: boolean;

  @IsFlag({ optional: true })
  meterReplaced?: boolean;

  /** Of the amounts sent. If the business now has another, they keep their face value. */
  @IsCurrency({ optional: true })
  currency?: string;
}

export class MachineChanges extends PartialOf(MachineFields) {}

export class UpdateMachineRequest extends PartialOf(CreateMachineRequest, ['id']) {
  /** The values that the client last saw of the fields that it changes. */
  @IsNested(MachineChanges, { optional: true })
  base?: MachineChanges;
}

export class ArchiveMachineRequest {
  @IsFlag({ optional: true })
  cancelApproved?: boolean;
}

export const MACHINE_FIELD_LABELS: Record<keyof MachineFields, string> = {
  name: 'Name',
  category: 'Category',
  unitNumber: 'Unit number',
  typeName: 'Type',
  make: 'Make',
  model: 'Model',
  year: 'Year',
  serial: 'Serial number',
  hourMeter: 'Hour meter',
  locationText: 'Location',
  pin: 'Map pin',
  dailyRate: 'Daily rate',
  weeklyRate: 'Weekly rate',
  monthlyRate: '4-week rate',
  deposit: 'Deposit',
  listed: 'Listed',
  description: 'Description',
  notes: 'Private notes',
  purchasedOn: 'Purchase date',
  purchasePrice: 'Purchase price',
};

/** What a new machine has in the fields that were left out. */
export const MACHINE_DEFAULTS: Required<Omit<MachineFields, 'name' | 'category'>> = {
  unitNumber: '',
  typeName: '',
  make: '',
  model: '',
  year: null,
  serial: '',
  hourMeter: 0,
  locationText: '',
  pin: null,
  dailyRate: 0,
  weeklyRate: null,
  monthlyRate: null,
  deposit: 0,
  listed: false,
  description: '',
  notes: '',
  purchasedOn: null,
  purchasePrice: null,
};

/** What a role is never given, on the machine or in its history. */
export const fieldsHiddenFrom = (role: Role | null): ('purchasedOn' | 'purchasePrice')[] =>
  can(role, 'money.manage') ? [] : ['purchasedOn', 'purchasePrice'];

export function machineSeenBy(role: Role | null, machine: Machine): Machine {
  const seen = { ...machine };
  for (const field of fieldsHiddenFrom(role)) delete seen[field];
  return seen;
}

export const listingProblems = ({
  listed,
  dailyRate,
}: Pick<MachineFields, 'listed' | 'dailyRate'>): FieldProblems | undefined =>
  listed && !dailyRate
    ? { dailyRate: 'A listed machine needs a daily rate above zero.' }
    : undefined;

/** "2021 Kubota KX040-4", or as much of it as is known. */
export const describeModel = ({
  year,
  make,
  model,
}: Pick<MachineFields, 'year' | 'make' | 'model'>): string =>
  [year, make, model].filter(Boolean).join(' ');
