import type { Machine, MaintenanceRecord } from '@rigyard/core';
import type { Request } from '../../../api/transport';
import type { Edit, ItemOf, PhotoRef, QueueItem } from '../items';

/** All that the queue knows of one kind of change. */
export interface Handler<Item extends QueueItem = QueueItem> {
  /** Heads it in the list of unsent changes. */
  title: string;
  /** To its machine or, if it has a `recordId`, to that record. `removes` takes away a part. */
  effect: 'creates' | 'changes' | 'removes' | 'deletes';
  /** The `typeof` of each part that a stored item must have. */
  shape: Record<string, 'string' | 'object'>;
  request(item: Item): Request;
  /** The photo on the device that is sent as the request's file. */
  upload?(item: Item): PhotoRef;
  /** The machine, and the record, as they will be once the item is sent. */
  machineAfter?(machine: Machine | undefined, item: Item): Machine | undefined;
  recordAfter?(record: MaintenanceRecord | undefined, item: Item): MaintenanceRecord | undefined;
}

export type Handlers<Kind extends Edit['kind']> = { [Each in Kind]: Handler<ItemOf<Each>> };
