import type { Machine, MaintenanceRecord } from '@rigyard/core';
import type { Request } from '../../../api/transport';
import type { Edit, PhotoRef, QueueItem } from '../items';
import type { Handler, Handlers } from './handler';
import { HANDOVER_HANDLERS } from './handovers';
import { MACHINE_HANDLERS } from './machines';
import { PHOTO_HANDLERS } from './photos';
import { RECORD_HANDLERS } from './records';

export const HANDLERS: Handlers<Edit['kind']> = {
  ...MACHINE_HANDLERS,
  ...RECORD_HANDLERS,
  ...PHOTO_HANDLERS,
  ...HANDOVER_HANDLERS,
};

export const handlerOf = ({ kind }: Edit): Handler => HANDLERS[kind];

export const isCreation = (edit: Edit): boolean => handlerOf(edit).effect === 'creates';

export const isDeletion = (edit: Edit): boolean => handlerOf(edit).effect === 'deletes';

/** The caller adds the token, and the file of an upload. */
export const requestFor = (item: QueueItem): Request => ({
  ...handlerOf(item).request(item),
  key: item.key,
});

export const uploadOf = (item: QueueItem): PhotoRef | undefined => handlerOf(item).upload?.(item);

export const machineAfter = (machine: Machine | undefined, item: QueueItem): Machine | undefined =>
  isDeletion(item) && item.refusal
    ? machine
    : (handlerOf(item).machineAfter?.(machine, item) ?? machine);

/** A record that is being deleted stays until it is. */
export const recordAfter = (
  record: MaintenanceRecord | undefined,
  item: QueueItem,
): MaintenanceRecord | undefined => handlerOf(item).recordAfter?.(record, item) ?? record;
