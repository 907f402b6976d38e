import type {
  Day,
  Instant,
  MachineChanges,
  MachineFields,
  MaintenanceChanges,
  MaintenanceFields,
  MaintenanceRecord,
} from '@rigyard/core';
import type { FailureBody } from '../../lib/server/failure';

/** Of the stored format. An item of another version is left alone, for the app that wrote it. */
export const QUEUE_VERSION = 1;

interface Reading {
  confirmMeter?: boolean;
}

interface MachineReading extends Reading {
  /** The day the meter was read, which may be long before the change is sent. */
  readOn?: Day;
}

export type Edit =
  | ({ kind: 'createMachine'; fields: MachineFields } & MachineReading)
  | ({ kind: 'updateMachine'; fields: MachineChanges; base: MachineChanges } & MachineReading)
  | { kind: 'deleteMachine' }
  | ({ kind: 'createRecord'; recordId: string; fields: MaintenanceFields } & Reading)
  | ({
      kind: 'updateRecord';
      recordId: string;
      fields: MaintenanceChanges;
      base: MaintenanceChanges;
      seen: MaintenanceRecord;
    } & Reading)
  | { kind: 'deleteRecord'; recordId: string; seen: MaintenanceRecord }
  | { kind: 'addPhoto'; photo: PhotoRef }
  | { kind: 'removePhoto'; photo: PhotoRef }
  | { kind: 'orderPhotos'; photos: PhotoRef[] };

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

export const isDeletion = ({ kind }: Edit): boolean =>
  kind === 'deleteMachine' || kind === 'deleteRecord';

export const isCreation = ({ kind }: Edit): boolean =>
  kind === 'createMachine' || kind === 'createRecord';
