import { can, type Permission, type Role } from '../common/permissions';

export const WORK_ORDER_STATES = ['open', 'in_progress', 'completed', 'cancelled'] as const;
export type WorkOrderState = (typeof WORK_ORDER_STATES)[number];

export const WORK_ORDER_STATE_LABELS: Record<WorkOrderState, string> = {
  open: 'Open',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const UNFINISHED_WORK_STATES: readonly WorkOrderState[] = ['open', 'in_progress'];

interface WorkOrderRule {
  from: readonly WorkOrderState[];
  needs: Permission;
  /** Ends the sentence "It cannot be …". */
  done: string;
}

const WORK = 'workOrders.workAssigned';
const MANAGE = 'workOrders.manage';

const RULES = {
  start: { from: ['open'], needs: WORK, done: 'started' },
  complete: { from: ['in_progress'], needs: WORK, done: 'completed' },
  cancel: { from: UNFINISHED_WORK_STATES, needs: WORK, done: 'cancelled' },
  editLines: { from: UNFINISHED_WORK_STATES, needs: WORK, done: 'changed' },
  edit: { from: UNFINISHED_WORK_STATES, needs: MANAGE, done: 'changed' },
  generateInvoice: { from: ['completed'], needs: 'money.manage', done: 'invoiced' },
  delete: { from: WORK_ORDER_STATES, needs: MANAGE, done: 'deleted' },
  archive: { from: ['completed', 'cancelled'], needs: MANAGE, done: 'archived' },
} as const satisfies Record<string, WorkOrderRule>;

export type WorkOrderAction = keyof typeof RULES;

const ruleOf = (action: WorkOrderAction): WorkOrderRule => RULES[action];

export const workOrderPermission = (action: WorkOrderAction): Permission => ruleOf(action).needs;

/** Why the state forbids this action, if it does. */
export function workOrderRefusal(
  action: WorkOrderAction,
  state: WorkOrderState,
): string | undefined {
  const { from, done } = ruleOf(action);
  if (from.includes(state)) return undefined;
  return `This work order is ${WORK_ORDER_STATE_LABELS[state].toLowerCase()}, so it cannot be ${done}.`;
}

/** For an order that this person can see, which for a mechanic means one assigned to them. */
export const workOrderAllows = (
  action: WorkOrderAction,
  state: WorkOrderState,
  role: Role | null | undefined,
): boolean => can(role, workOrderPermission(action)) && !workOrderRefusal(action, state);

export const NEEDS_A_LINE = 'Add at least one labour or part line before completing.';
