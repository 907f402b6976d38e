import {
  describeMachineValue,
  formatDay,
  formatHours,
  formatMoney,
  isAmount,
  MACHINE_FIELD_LABELS,
  MAINTENANCE_FIELD_LABELS,
  MAINTENANCE_TYPE_LABELS,
  type MachineFields,
  type MachineValue,
  type MaintenanceFields,
  type MaintenanceType,
} from '@rigyard/core';
import { findInFleets } from '@/store/fleet-copy';
import type { QueueItem } from '@/store/queue/items';

export const fieldLabel = (item: QueueItem, field: string): string =>
  'recordId' in item
    ? MAINTENANCE_FIELD_LABELS[field as keyof MaintenanceFields]
    : MACHINE_FIELD_LABELS[field as keyof MachineFields];

function planNames(machineId: string, planIds: unknown[]): string {
  const plans = findInFleets(machineId)?.plans ?? [];
  return planIds
    .map((id) => plans.find((plan) => plan.id === id)?.name ?? 'An earlier plan')
    .join(', ');
}

export function fieldValue(item: QueueItem, field: string, value: unknown): string {
  if (!('recordId' in item) || value === null || typeof value === 'boolean') {
    return describeMachineValue(field as keyof MachineFields, value as MachineValue, item.currency);
  }
  if (typeof value === 'number') {
    return isAmount(field) ? formatMoney(value, item.currency) : formatHours(value);
  }
  if (Array.isArray(value)) return planNames(item.machineId, value) || 'None';
  if (field === 'type') return MAINTENANCE_TYPE_LABELS[value as MaintenanceType];
  return field === 'description' ? String(value) : formatDay(String(value));
}

const recordLine = ({ type, date, description }: MaintenanceFields): string =>
  `${MAINTENANCE_TYPE_LABELS[type]}, ${formatDay(date)}: ${description}`;

const isBlank = (field: string, value: unknown): boolean =>
  value === 0 ? isAmount(field) : !value || String(value) === '';

/** What an edit holds, a line each, less the fields that are shown elsewhere. */
export function editLines(item: QueueItem, except: readonly string[]): string[] {
  const changes = Object.entries('fields' in item ? item.fields : {})
    .filter(
      ([field, value]) => !except.includes(field) && ('base' in item || !isBlank(field, value)),
    )
    .map(([field, value]) => `${fieldLabel(item, field)}: ${fieldValue(item, field, value)}`);
  return 'seen' in item ? [recordLine(item.seen), ...changes] : changes;
}
