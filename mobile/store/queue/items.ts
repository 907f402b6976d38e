import type {
  Day,
  HandoverKey,
  Instant,
  MachineChanges,
  MachineFields,
  MaintenanceChanges,
  MaintenanceFields,
  MaintenanceRecord,
  MeterAnswer,
} from '@rigyard/core';
import type { FailureBody } from '../../lib/server/failure';

/** Of the stored format. A new one needs a migration in `stored-items.ts`. */
export const QUEUE_VERSION = 2;

interface Deletion {
  /** The `updatedAt` that was seen. What is not on the server yet has none. */
  unchangedSince?: Instant;
}

interface MachineReading extends MeterAnswer {
  /** The day the meter was read, which may be long before the change is sent. */
  readOn?: Day;
}

export interface PhotoOwner {
  /** Without it, the photo is the machine's own. */
  recordId?: string;
}

/** Each kind has its entry in `handlers`. */
export type Edit =
  | ({ kind: 'createMachine'; fields: MachineFields } & MachineReading)
  | ({ kind: 'updateMachine'; fields: MachineChanges; base: MachineChanges } & MachineReading)
  | ({ kind: 'deleteMachine' } & Deletion)
  | ({ kind: 'createRecord'; recordId: string; fields: MaintenanceFields } & MeterAnswer)
  | ({
      kind: 'updateRecord';
      recordId: string;
      fields: MaintenanceChanges;
      base: MaintenanceChanges;
      seen: MaintenanceRecord;
    } & MeterAnswer)
  | ({ kind: 'deleteRecord'; recordId: string; seen: MaintenanceRecord } & Deletion)
  | ({ kind: 'addHandoverPhoto'; photo: PhotoRef } & HandoverKey)
  | ({ kind: 'addPhoto'; photo: PhotoRef } & PhotoOwner)
  | ({ kind: 'removePhoto'; photo: PhotoRef } & PhotoOwner)
  | ({ kind: 'orderPhotos'; photos: PhotoRef[] } & PhotoOwner);

/** A photo's address on the server or, until it has one, its name on the device. */
export type PhotoRef = string;

const ON_DEVICE = 'queued-';

export const devicePhoto = (id: string): PhotoRef => `${ON_DEVICE}${id}.jpg`;

export const isOnDevice = (photo: PhotoRef): boolean => photo.startsWith(ON_DEVICE);

/** What an edit is made to, with enough of it to be shown when nothing else is cached. */
export interface Subject {
  businessId: string;
  machineId: string;
  machineName: string;
  currency: string;
}

export type Draft = Subject & Edit;

export type QueueItem = Draft & {
  version: typeof QUEUE_VERSION;
  id: string;
  /** The Idempotency-Key. It changes only when a refused edit is rewritten. */
  key: string;
  /** Items are sent from the lowest up. */
  place: number;
  queuedAt: Instant;
  refusal?: FailureBody;
};

export type ItemOf<Kind extends Edit['kind']> = Extract<QueueItem, { kind: Kind }>;

export const recordIdOf = (edit: Edit): string | undefined =>
  'recordId' in edit ? edit.recordId : undefined;

export const isClash = ({ refusal }: QueueItem): boolean => refusal?.code === 'edit_conflict';
