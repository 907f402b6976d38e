import {
  describeMachineValue,
  formatDay,
  formatHours,
  formatMoney,
  MACHINE_FIELD_LABELS,
  MAINTENANCE_FIELD_LABELS,
  MAINTENANCE_TYPE_LABELS,
  type MachineFields,
  type MachineValue,
  type MaintenanceFields,
  type MaintenanceType,
} from '@rigyard/core';
import type { QueueItem } from '@/store/queue/items';

export const EDIT_TITLES: Record<QueueItem['kind'], string> = {
  createMachine: 'New machine',
  updateMachine: 'Machine edit',
  deleteMachine: 'Delete machine',
  createRecord: 'New maintenance record',
  updateRecord: 'Maintenance edit',
  deleteRecord: 'Delete maintenance record',
  addPhoto: 'New photo',
  removePhoto: 'Remove photo',
  orderPhotos: 'Photo order',
};

export const fieldLabel = (item: QueueItem, field: string): string =>
  'recordId' in item
    ? MAINTENANCE_FIELD_LABELS[field as keyof MaintenanceFields]
    : MACHINE_FIELD_LABELS[field as keyof MachineFields];

export function fieldValue(item: QueueItem, field: string, value: unknown): string {
  if (!('recordId' in item) || value === null) {
    return describeMachineValue(field as keyof MachineFields, value as MachineValue, item.currency);
  }
  if (typeof value === 'number') {
    return field === 'cost' ? formatMoney(value, item.currency) : formatHours(value);
  }
  if (field === 'type') return MAINTENANCE_TYPE_LABELS[value as MaintenanceType];
  return field === 'description' ? String(value) : formatDay(String(value));
}

const recordLine = ({ type, date, description }: MaintenanceFields): string =>
  `${MAINTENANCE_TYPE_LABELS[type]}, ${formatDay(date)}: ${description}`;

/** What an edit holds, a line each, less the fields that are shown elsewhere. */
export function editLines(item: QueueItem, except: readonly string[]): string[] {
  if (item.kind === 'createRecord') return [recordLine(item.fields)];
  const changes = Object.entries('base' in item ? item.fields : {})
    .filter(([field]) => !except.includes(field))
    .map(([field, value]) => `${fieldLabel(item, field)}: ${fieldValue(item, field, value)}`);
  return 'seen' in item ? [recordLine(item.seen), ...changes] : changes;
}
