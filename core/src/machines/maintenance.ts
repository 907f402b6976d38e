import type { Day, Instant } from '../common/days';
import {
  IsCurrency,
  IsDay,
  IsFlag,
  IsId,
  IsIds,
  IsMoney,
  IsNested,
  IsOneOf,
  IsText,
  PartialOf,
} from '../models';
import type { Money } from '../numbers/money';
import { IsHourMeter } from './meter';

export const MAINTENANCE_TYPES = ['service', 'repair', 'inspection'] as const;
export type MaintenanceType = (typeof MAINTENANCE_TYPES)[number];

export const MAINTENANCE_TYPE_LABELS: Record<MaintenanceType, string> = {
  service: 'Service',
  repair: 'Repair',
  inspection: 'Inspection',
};

/** Service plans in one business. */
export const MAX_PLANS = 100;

export interface MaintenanceRecord {
  id: string;
  machineId: string;
  date: Day;
  type: MaintenanceType;
  description: string;
  cost: Money;
  hourMeter: number | null;
  nextDueDate: Day | null;
  nextDueHours: number | null;
  /** The service plans that this work settles. */
  planIds: string[];
  /** Whether it settles the earlier reminder of its type. Null leaves that to `scheduleOf`. */
  settlesReminder: boolean | null;
  photos: string[];
  /** Set when completing a work order wrote this record. The number outlives the order. */
  workOrderId: string | null;
  workOrderNumber: string | null;
  updatedAt: Instant;
}

/** What the Maintenance Form holds. */
export class MaintenanceFields {
  @IsDay()
  date!: Day;

  @IsOneOf(MAINTENANCE_TYPES, { whenMissing: 'Choose a type.' })
  type!: MaintenanceType;

  @IsText({ max: 2000, whenMissing: 'Say what was done.' })
  description!: string;

  @IsMoney({ optional: true })
  cost?: Money;

  @IsHourMeter({ optional: true, nullable: true })
  hourMeter?: number | null;

  @IsDay({ optional: true, nullable: true })
  nextDueDate?: Day | null;

  @IsHourMeter({ optional: true, nullable: true })
  nextDueHours?: number | null;

  @IsIds({ max: MAX_PLANS, noun: 'plan', optional: true })
  planIds?: string[];

  @IsFlag({ optional: true, nullable: true })
  settlesReminder?: boolean | null;
}

export class CreateMaintenanceRequest extends MaintenanceFields {
  @IsId({ optional: true })
  id?: string;

  @IsFlag({ optional: true })
  confirmMeter?: boolean;

  @IsFlag({ optional: true })
  meterReplaced?: boolean;

  /** Of the amounts sent. If the business now has another, they keep their face value. */
  @IsCurrency({ optional: true })
  currency?: string;
}

export class MaintenanceChanges extends PartialOf(MaintenanceFields) {}

export class UpdateMaintenanceRequest extends PartialOf(CreateMaintenanceRequest, ['id']) {
  /** The values that the client last saw of the fields that it changes. */
  @IsNested(MaintenanceChanges, { optional: true })
  base?: MaintenanceChanges;
}

export const MAINTENANCE_FIELD_LABELS: Record<keyof MaintenanceFields, string> = {
  date: 'Date',
  type: 'Type',
  description: 'Description',
  cost: 'Cost',
  hourMeter: 'Hour meter',
  nextDueDate: 'Next due date',
  nextDueHours: 'Next due hours',
  planIds: 'Service plans',
  settlesReminder: 'Earlier reminder settled',
};

/** What a new record has in the fields that were left out. */
export const MAINTENANCE_DEFAULTS: Required<
  Omit<MaintenanceFields, 'date' | 'type' | 'description'>
> = {
  cost: 0,
  hourMeter: null,
  nextDueDate: null,
  nextDueHours: null,
  planIds: [],
  settlesReminder: null,
};
