import type { Day, Instant } from '../common/days';
import { LIMITS } from '../common/limits';
import { NEWEST_FIRST, SortedQuery, sortNames, type Sorts } from '../common/sorting';
import {
  IsHourMeter,
  MAINTENANCE_TYPES,
  MAX_PLANS,
  type DueItem,
  type MaintenanceType,
  type MaintenanceRecord,
} from '../machines';
import {
  IsDay,
  IsFlag,
  IsId,
  IsIds,
  IsListOf,
  IsMoney,
  IsOneOf,
  IsQuantity,
  IsText,
  PartialOf,
} from '../models';
import type { Money } from '../numbers';
import { MeterRequest } from '../rentals';
import { WORK_ORDER_STATES, type WorkOrderState } from './states';

export const WORK_LINE_KINDS = ['labour', 'part'] as const;
export type WorkLineKind = (typeof WORK_LINE_KINDS)[number];

export const WORK_LINE_KIND_LABELS: Record<WorkLineKind, string> = {
  labour: 'Labour',
  part: 'Part',
};

export class WorkLine {
  @IsOneOf(WORK_LINE_KINDS)
  kind!: WorkLineKind;

  @IsText({ max: 500, whenMissing: 'Describe the work or the part.' })
  description!: string;

  @IsQuantity({ whenMissing: 'Enter the hours or the quantity.' })
  qty!: number;

  @IsMoney({ whenMissing: 'Enter a price, or 0.' })
  unitPrice!: Money;
}

export const sameWorkLines = (lines: readonly WorkLine[], others: readonly WorkLine[]): boolean =>
  lines.length === others.length &&
  lines.every((line, index) =>
    (['kind', 'description', 'qty', 'unitPrice'] as const).every(
      (field) => line[field] === others[index]?.[field],
    ),
  );

export interface WorkOrder {
  id: string;
  businessId: string;
  machineId: string;
  machine: {
    name: string;
    unitNumber: string;
    serial: string;
    hourMeter: number;
    meterReadOn: Day | null;
  };
  /** What is planned on the machine, for Complete to ask about. Empty once the order is over. */
  planned: DueItem[];
  /** Of what was due, if the order was made for that. */
  topic: string | null;
  number: string;
  title: string;
  description: string;
  assigneeUserId: string | null;
  assigneeName: string | null;
  dueDate: Day | null;
  /** Unfinished, and past its due date. */
  overdue: boolean;
  state: WorkOrderState;
  lines: WorkLine[];
  subtotal: Money;
  currency: string;
  /** The invoice that is not void. Mechanics and operators get neither this nor `invoiced`. */
  invoiceId?: string | null;
  /** An invoice, even a void one, refers to this order, so it can only be archived. */
  invoiced?: boolean;
  archived: boolean;
  createdAt: Instant;
}

/** The latest maintenance of an order's machine, without its cost. Empty once the order is over. */
export interface RecentWork {
  records: Pick<MaintenanceRecord, 'id' | 'date' | 'type' | 'description' | 'hourMeter'>[];
}

export class TakeOutOfServiceRequest {
  @IsText({ max: 200, whenMissing: 'Say what needs doing.' })
  title!: string;

  @IsText({ max: 4000, optional: true })
  description?: string;

  @IsId({ optional: true, nullable: true })
  assigneeUserId?: string | null;

  @IsDay({ optional: true, nullable: true })
  dueDate?: Day | null;
}

export class CreateWorkOrderRequest extends TakeOutOfServiceRequest {
  @IsId({ whenMissing: 'Choose a machine.' })
  machineId!: string;

  @IsListOf(WorkLine, { max: LIMITS.lines, noun: 'line', optional: true })
  lines?: WorkLine[];
}

export class UpdateWorkOrderRequest extends PartialOf(CreateWorkOrderRequest) {
  /** The lines that the editor was shown. The change is refused if they have changed since. */
  @IsListOf(WorkLine, { max: LIMITS.lines, noun: 'line', optional: true })
  expectedLines?: WorkLine[];
}

export class CompleteWorkOrderRequest extends MeterRequest {
  @IsOneOf(MAINTENANCE_TYPES, { optional: true })
  type?: MaintenanceType;

  @IsDay({ optional: true, nullable: true })
  nextDueDate?: Day | null;

  @IsHourMeter({ optional: true, nullable: true })
  nextDueHours?: number | null;

  @IsIds({ max: MAX_PLANS, noun: 'plan', optional: true })
  planIds?: string[];

  @IsFlag({ optional: true, nullable: true })
  settlesReminder?: boolean | null;
}

/** `unfinished`: open or in progress. */
export const WORK_ORDER_VIEWS = ['unfinished', 'archived'] as const;
export type WorkOrderView = (typeof WORK_ORDER_VIEWS)[number];

export type WorkOrderSort = 'newest' | 'title' | 'due' | 'state';

export const WORK_ORDER_SORTS: Sorts<WorkOrderSort> = {
  newest: NEWEST_FIRST,
  title: { direction: 'asc', label: 'Title, A to Z', reversed: 'Title, Z to A' },
  due: { direction: 'asc', label: 'Due first', reversed: 'Due last' },
  state: { direction: 'desc', label: 'By status' },
};

export class WorkOrderQuery extends SortedQuery {
  @IsOneOf(sortNames(WORK_ORDER_SORTS), { optional: true })
  sort?: WorkOrderSort;

  @IsOneOf(WORK_ORDER_STATES, { optional: true })
  state?: WorkOrderState;

  @IsOneOf(WORK_ORDER_VIEWS, { optional: true })
  view?: WorkOrderView;

  @IsId({ optional: true })
  assigneeUserId?: string;

  @IsId({ optional: true })
  machineId?: string;
}
