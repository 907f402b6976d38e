import {
  dayIn,
  diffEdit,
  futureDayProblem,
  knownReadings,
  listingProblems,
  meterDoubt,
  type DatedHours,
  type Day,
  type FieldProblems,
  type Machine,
  type MachineChanges,
  type MachineFields,
  type MaintenanceChanges,
  type MaintenanceFields,
  type MaintenanceRecord,
} from '@rigyard/core';
import { ApiFailure } from '@/lib/server/failure';
import { newId } from '@/lib/device/new-id';
import { accountKey } from '../query-client';
import { businessOf, membershipOf, useSessionStore } from '../session';
import type { Edit, Subject } from './items';
import { recordsWith, setsTheMeter } from './overlay';
import { savePhotos } from './photo-edits';
import { cachedRecords, KEYS } from './settle';
import { openedQueue, useQueueStore } from './store';
import { DELETE_WAIT_MS, submit } from './submit';

// Each edit is checked here as the server will check it, while the person is still at the machine.

type Confirmable<Fields> = Fields & { confirmMeter?: boolean };

const NOT_PERMITTED = new ApiFailure({ code: 'not_permitted', message: 'Not permitted' });

function todayAt(businessId: string): Day {
  const business = businessOf(businessId);
  if (!business) throw NOT_PERMITTED;
  return dayIn(business.timeZone, new Date());
}

const subjectOf = ({ id, businessId, name, currency }: Machine): Subject => ({
  businessId,
  machineId: id,
  machineName: name,
  currency,
});

const given = <Fields extends object>(fields: Fields): Fields =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;

function refuseProblems(fields: FieldProblems | undefined): void {
  if (fields)
    throw new ApiFailure({ code: 'invalid', message: Object.values(fields).join(' '), fields });
}

/** Judges a reading by those that the device knows of, less the record that it replaces. */
function refuseDoubtful(machine: Machine, reading: DatedHours, replaces?: MaintenanceRecord): void {
  const items = useQueueStore.getState().items.filter(({ machineId }) => machineId === machine.id);
  const records = cachedRecords(accountKey(openedQueue().userId, KEYS.records(machine.id)));
  const earlier = recordsWith(records, items)
    .reverse()
    .flatMap(({ id, date, hourMeter, unsent }) =>
      hourMeter === null || id === replaces?.id || unsent === 'deleting'
        ? []
        : { readOn: date, hourMeter },
    );
  const latest = replaces && setsTheMeter(replaces, machine) ? [] : knownReadings(machine);
  const message = meterDoubt(reading, [...earlier, ...latest]);
  if (message) throw new ApiFailure({ code: 'meter_doubtful', message });
}

/** Adds a machine to the current business, and gives its id. */
export async function createMachine(
  { confirmMeter, ...values }: Confirmable<MachineFields>,
  photos: readonly string[] = [],
): Promise<string> {
  const business = membershipOf(useSessionStore.getState())?.business;
  if (!business) throw NOT_PERMITTED;
  const fields = given(values);
  refuseProblems(listingProblems(fields));
  const { id: businessId, currency } = business;
  const subject = { businessId, machineId: newId(), machineName: fields.name, currency };
  const readOn = todayAt(businessId);
  await savePhotos(subject, [], photos, () =>
    submit({ ...subject, kind: 'createMachine', fields, readOn, confirmMeter }),
  );
  return subject.machineId;
}

/** `seen` is the machine as the form opened on it. Only what differs from it is sent. */
export async function updateMachine(
  seen: Machine,
  { confirmMeter, ...values }: Confirmable<MachineChanges>,
  photos: readonly string[] = seen.photos,
): Promise<void> {
  const { changes: fields, base } = diffEdit<MachineFields>(seen, values);
  const edited = { ...seen, ...fields };
  refuseProblems(listingProblems(edited));
  const readOn = todayAt(seen.businessId);
  const { hourMeter } = fields;
  if (hourMeter !== undefined && !confirmMeter) refuseDoubtful(seen, { readOn, hourMeter });
  const subject = subjectOf(edited);
  await savePhotos(subject, seen.photos, photos, async () => {
    if (Object.keys(fields).length === 0) return;
    await submit({ ...subject, kind: 'updateMachine', fields, base, readOn, confirmMeter });
  });
}

/** A reading is an observation, so it has no base to clash with, and counts even if unchanged. */
export async function readMeter(
  machine: Machine,
  hourMeter: number,
  confirmMeter?: boolean,
): Promise<void> {
  const readOn = todayAt(machine.businessId);
  if (!confirmMeter) refuseDoubtful(machine, { readOn, hourMeter });
  const edit = { fields: { hourMeter }, base: {}, readOn, confirmMeter };
  await submit({ ...subjectOf(machine), kind: 'updateMachine', ...edit });
}

/** `photos` is the wanted list, in order: those to keep, and the addresses of newly picked files. */
export const setPhotos = (seen: Machine, photos: readonly string[]): Promise<void> =>
  savePhotos(subjectOf(seen), seen.photos, photos);

/** What the server refused to create is deleted by forgetting it. */
async function remove(machine: Machine, edit: Edit, recordId?: string): Promise<void> {
  const unborn = useQueueStore
    .getState()
    .items.filter(({ refusal, machineId }) => refusal && machineId === machine.id)
    .find((item) =>
      item.kind === 'createRecord'
        ? item.recordId === recordId
        : item.kind === 'createMachine' && !recordId,
    );
  if (unborn) await openedQueue().queue.discard(unborn.id);
  else await submit({ ...subjectOf(machine), ...edit }, recordId ? undefined : DELETE_WAIT_MS);
}

export const deleteMachine = (machine: Machine): Promise<void> =>
  remove(machine, { kind: 'deleteMachine' });

function checkRecord(
  machine: Machine,
  { date, hourMeter, confirmMeter }: Confirmable<MaintenanceFields>,
  replaces?: MaintenanceRecord,
): void {
  const problem = futureDayProblem(date, todayAt(machine.businessId));
  refuseProblems(problem ? { date: problem } : undefined);
  const isNewReading = hourMeter !== replaces?.hourMeter || date !== replaces?.date;
  if (hourMeter != null && isNewReading && !confirmMeter) {
    refuseDoubtful(machine, { readOn: date, hourMeter }, replaces);
  }
}

/** Gives the new record's id. */
export async function createMaintenance(
  machine: Machine,
  values: Confirmable<MaintenanceFields>,
): Promise<string> {
  checkRecord(machine, values);
  const { confirmMeter, ...fields } = given(values);
  const recordId = newId();
  await submit({ ...subjectOf(machine), kind: 'createRecord', recordId, fields, confirmMeter });
  return recordId;
}

export async function updateMaintenance(
  machine: Machine,
  seen: MaintenanceRecord,
  { confirmMeter, ...values }: Confirmable<MaintenanceChanges>,
): Promise<void> {
  const { changes: fields, base } = diffEdit<MaintenanceFields>(seen, values);
  if (Object.keys(fields).length === 0) return;
  checkRecord(machine, { ...seen, ...fields, confirmMeter }, seen);
  const edit = { recordId: seen.id, seen, fields, base, confirmMeter };
  await submit({ ...subjectOf(machine), kind: 'updateRecord', ...edit });
}

export const deleteMaintenance = (machine: Machine, seen: MaintenanceRecord): Promise<void> =>
  remove(machine, { kind: 'deleteRecord', recordId: seen.id, seen }, seen.id);
