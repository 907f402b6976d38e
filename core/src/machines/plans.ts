import { addMonths, type Day } from '../common/days';
import type { FieldProblems } from '../common/errors';
import { countOf } from '../common/text';
import { IsFlag, IsIds, IsOneOf, IsText, IsWhole, PartialOf } from '../models';
import { MAINTENANCE_TYPES, type MaintenanceRecord, type MaintenanceType } from './maintenance';
import { addHours, formatHours, IsHourMeter, type Meter } from './meter';

export const MAX_PLAN_MACHINES = 5000;

export class PlanMachinesRequest {
  @IsIds({ max: MAX_PLAN_MACHINES, noun: 'machine' })
  machineIds!: string[];
}

export class CreateServicePlanRequest extends PlanMachinesRequest {
  @IsText({ max: 120, whenMissing: 'Enter a name for the plan.' })
  name!: string;

  @IsOneOf(MAINTENANCE_TYPES, { whenMissing: 'Choose a type.' })
  type!: MaintenanceType;

  @IsWhole({ min: 1, max: 240, optional: true, nullable: true })
  everyMonths?: number | null;

  @IsHourMeter({ optional: true, nullable: true })
  everyHours?: number | null;

  @IsFlag({ optional: true })
  required?: boolean;
}

export class UpdateServicePlanRequest extends PartialOf(CreateServicePlanRequest) {}

export interface PlanTerms {
  id: string;
  name: string;
  type: MaintenanceType;
  everyMonths: number | null;
  everyHours: number | null;
  /** While it is overdue, check-out needs a reason. */
  required: boolean;
}

export interface ServicePlan extends PlanTerms {
  businessId: string;
  machineIds: string[];
}

/** A plan, as it stands for one machine. */
export interface MachinePlan extends PlanTerms {
  lastDoneOn: Day | null;
  nextDueDate: Day | null;
  nextDueHours: number | null;
}

export interface JoinedPlan extends PlanTerms {
  joinedOn: Day;
  /** Null if the meter had never been read. */
  joinedHours: number | null;
}

type Interval = Pick<UpdateServicePlanRequest, 'everyMonths' | 'everyHours'>;
type Work = Pick<MaintenanceRecord, 'id' | 'date' | 'hourMeter' | 'planIds'>;

export function intervalProblems({ everyMonths, everyHours }: Interval): FieldProblems | undefined {
  if (everyHours === 0) return { everyHours: 'Enter more than 0 hours, or leave it empty.' };
  return everyMonths || everyHours
    ? undefined
    : { everyMonths: 'Say how often: in months, in hours, or both.' };
}

/** "Every 6 months or 250 h". */
export function describeInterval({ everyMonths, everyHours }: Interval): string {
  const months = everyMonths === 1 ? 'month' : everyMonths && countOf(everyMonths, 'month');
  return `Every ${[months, everyHours && formatHours(everyHours)].filter(Boolean).join(' or ')}`;
}

const nextAfter = (
  { everyMonths, everyHours }: PlanTerms,
  day: Day,
  hours: number,
): Pick<MachinePlan, 'nextDueDate' | 'nextDueHours'> => ({
  nextDueDate: everyMonths === null ? null : addMonths(day, everyMonths),
  nextDueHours: everyHours === null ? null : addHours(hours, everyHours),
});

function hoursAtJoining(meter: Meter, date: Day, shown: number | null): number {
  if (shown === null) return meter.firstHours;
  // A meter only rises, so a lower reading since shows that it was misread then.
  const since = meter.days.filter(({ readOn }) => readOn >= date).map(({ hourMeter }) => hourMeter);
  return Math.min(meter.onPresentMeter(shown, { date }), meter.hourMeter, ...since);
}

function hoursAtWork(meter: Meter, work: Work): number {
  if (work.hourMeter !== null) return meter.onPresentMeter(work.hourMeter, work);
  const known = meter.days.filter(({ readOn }) => readOn <= work.date).at(-1);
  return known?.hourMeter ?? meter.firstHours;
}

/** The plans once that work is done. Work from before a plan was last done changes nothing. */
export const plansAfter = (plans: MachinePlan[], work: Work, meter: Meter): MachinePlan[] =>
  plans.map((plan) =>
    work.planIds.includes(plan.id) && work.date >= (plan.lastDoneOn ?? work.date)
      ? { ...plan, lastDoneOn: work.date, ...nextAfter(plan, work.date, hoursAtWork(meter, work)) }
      : plan,
  );

/** When each plan next falls due, from a machine's records in the order they were entered. */
export const plansOf = (joined: JoinedPlan[], records: Work[], meter: Meter): MachinePlan[] =>
  records.reduce<MachinePlan[]>(
    (plans, work) => plansAfter(plans, work, meter),
    joined.map(({ joinedOn, joinedHours, ...plan }) => ({
      ...plan,
      lastDoneOn: null,
      ...nextAfter(plan, joinedOn, hoursAtJoining(meter, joinedOn, joinedHours)),
    })),
  );
