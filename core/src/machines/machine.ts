import type { Day, Instant } from '../common/days';
import type { FieldProblems } from '../common/errors';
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
import type { ScheduleEntry } from './due';
import { IsHourMeter } from './meter';
import { Pin } from './places';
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
  category: MachineCategory;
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
  deposit: Money;
  listed: boolean;
  /** Present while the operator keeps it off the marketplace: their reason, which may be empty. */
  takenDownFor?: string;
  status: MachineStatus;
  statusReason: StatusReason | null;
  /** The latest record of each type. `dueOf` turns it into what is due. */
  schedule: ScheduleEntry[];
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

  @IsMoney({ optional: true })
  deposit?: Money;

  @IsFlag({ optional: true })
  listed?: boolean;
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
  make: 'Make',
  model: 'Model',
  year: 'Year',
  serial: 'Serial number',
  hourMeter: 'Hour meter',
  locationText: 'Location',
  pin: 'Map pin',
  dailyRate: 'Daily rate',
  deposit: 'Deposit',
  listed: 'Listed',
};

/** What a new machine has in the fields that were left out. */
export const MACHINE_DEFAULTS: Required<Omit<MachineFields, 'name' | 'category'>> = {
  make: '',
  model: '',
  year: null,
  serial: '',
  hourMeter: 0,
  locationText: '',
  pin: null,
  dailyRate: 0,
  deposit: 0,
  listed: false,
};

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
