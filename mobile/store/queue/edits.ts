import {
  dayIn,
  diffEdit,
  futureDayProblem,
  knownReadings,
  listingProblems,
  machineTitle,
  meterDoubt,
  neighboursOf,
  type DatedHours,
  type Day,
  type FieldProblems,
  type Machine,
  type MachineChanges,
  type MachineFields,
  type MaintenanceChanges,
  type MaintenanceFields,
  type MaintenanceRecord,
  type MeterAnswer,
} from '@rigyard/core';
import { ApiFailure } from '@/lib/server/failure';
import { newId } from '@/lib/device/new-id';
import type { Outcome } from '@/lib/server/outcome';
import { accountKey } from '../query-client';
import { businessOf, membershipOf, useSessionStore } from '../session';
import { isCreation } from './handlers';
import { setsTheMeter } from './handlers/records';
import type { Draft, Subject } from './items';
import { recordsWith } from './overlay';
import { savePhotos } from './photo-edits';
import { isSameRecord } from './rules';
import { cachedRecords, KEYS } from './settle';
import { openedQueue, useQueueStore } from './store';
import { DELETE_WAIT_MS, submit } from './submit';

// Each edit is checked here as the server will check it, while the person is still at the machine.

type Confirmable<Fields> = Fields & MeterAnswer;

const NOT_PERMITTED = new ApiFailure({ code: 'not_permitted', message: 'Not permitted' });

function todayAt(businessId: string): Day {
  const business = businessOf(businessId);
  if (!business) throw NOT_PERMITTED;
  return dayIn(business.timeZone, new Date());
}

const subjectOf = ({ id, businessId, name, unitNumber, currency }: Machine): Subject => ({
  businessId,
  machineId: id,
  machineName: machineTitle({ name, unitNumber }),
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
  const cached = cachedRecords(accountKey(openedQueue().userId, KEYS.records(machine.id)));
  const records = recordsWith(cached, items)
    .reverse()
    .flatMap(({ id, date, hourMeter, unsent }) =>
      hourMeter === null || unsent === 'deleting' ? [] : { id, readOn: date, hourMeter },
    );
  const place = records.findIndex(({ id }) => id === replaces?.id);
  const latest = replaces && setsTheMeter(replaces, machine) ? [] : knownReadings(machine);
  const others = [...records.filter((_, index) => index !== place), ...latest];
  const doubt = meterDoubt(reading, neighboursOf(reading, others, place < 0 ? undefined : place));
  if (doubt) throw new ApiFailure(doubt);
}

/** Adds a machine to the current business, and gives its id. */
export async function createMachine(
  { confirmMeter, meterReplaced: _firstIsNeverNew, ...values }: Confirmable<MachineFields>,
  photos: readonly string[] = [],
): Promise<string> {
  const business = membershipOf(useSessionStore.getState())?.business;
  if (!business) throw NOT_PERMITTED;
  const fields = given(values);
  refuseProblems(listingProblems(fields));
  const { id: businessId, currency } = business;
  const subject = { businessId, machineId: newId(), machineName: machineTitle(fields), currency };
  const readOn = todayAt(businessId);
  await savePhotos(subject, [], photos, () =>
    submit({ ...subject, kind: 'createMachine', fields, readOn, confirmMeter }),
  );
  return subject.machineId;
}

/** `seen` is the machine as the form opened on it. Only what differs from it is sent. */
export async function updateMachine(
  seen: Machine,
  { confirmMeter, meterReplaced, ...values }: Confirmable<MachineChanges>,
  photos: readonly string[] = seen.photos,
): Promise<void> {
  const { changes: fields, base: before } = diffEdit<MachineFields>(seen, values);
  const { hourMeter: _readingsNeverClash, ...base } = before;
  const edited = { ...seen, ...fields };
  refuseProblems(listingProblems(edited));
  const readOn = todayAt(seen.businessId);
  const { hourMeter } = fields;
  if (hourMeter !== undefined && !confirmMeter) refuseDoubtful(seen, { readOn, hourMeter });
  const subject = subjectOf(edited);
  await savePhotos(subject, seen.photos, photos, async () => {
    if (Object.keys(fields).length === 0) return;
    const edit = { fields, base, readOn, confirmMeter, meterReplaced };
    await submit({ ...subject, kind: 'updateMachine', ...edit });
  });
}

/** A reading is an observation, so it has no base to clash with, and counts even if unchanged. */
export async function readMeter(
  machine: Machine,
  hourMeter: number,
  answer?: MeterAnswer,
): Promise<Outcome> {
  const readOn = todayAt(machine.businessId);
  if (!answer?.confirmMeter) refuseDoubtful(machine, { readOn, hourMeter });
  const edit = { fields: { hourMeter }, base: {}, readOn, ...answer };
  return submit({ ...subjectOf(machine), kind: 'updateMachine', ...edit });
}

/** `photos` is the wanted list, in order: those to keep, and the addresses of newly picked files. */
export const setPhotos = (seen: Machine, photos: readonly string[]): Promise<void> =>
  savePhotos(subjectOf(seen), seen.photos, photos);

/** What the server refused to create is deleted by forgetting it. */
async function remove(
  deletion: Extract<Draft, { kind: 'deleteMachine' | 'deleteRecord' }>,
  { updatedAt }: Machine | MaintenanceRecord,
  waitMs?: number,
): Promise<Outcome> {
  const creation = useQueueStore
    .getState()
    .items.find((item) => isCreation(item) && isSameRecord(item, deletion));
  if (!creation) return submit({ ...deletion, unchangedSince: updatedAt }, waitMs);
  if (!creation.refusal) return submit(deletion, waitMs);
  await openedQueue().queue.discard(creation.id);
  return 'saved';
}

export const deleteMachine = (machine: Machine): Promise<Outcome> =>
  remove({ ...subjectOf(machine), kind: 'deleteMachine' }, machine, DELETE_WAIT_MS);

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

export async function createMaintenance(
  machine: Machine,
  values: Confirmable<MaintenanceFields>,
  photos: readonly string[] = [],
): Promise<Outcome | undefined> {
  checkRecord(machine, values);
  const { confirmMeter, meterReplaced, ...fields } = given(values);
  const subject = { ...subjectOf(machine), recordId: newId() };
  return savePhotos(subject, [], photos, () =>
    submit({ ...subject, kind: 'createRecord', fields, confirmMeter, meterReplaced }),
  );
}

/** Gives no outcome if no field was changed. */
export async function updateMaintenance(
  machine: Machine,
  seen: MaintenanceRecord,
  { confirmMeter, meterReplaced, ...values }: Confirmable<MaintenanceChanges>,
  photos: readonly string[] = seen.photos,
): Promise<Outcome | undefined> {
  const { changes: fields, base } = diffEdit<MaintenanceFields>(seen, values);
  const subject = { ...subjectOf(machine), recordId: seen.id };
  return savePhotos(subject, seen.photos, photos, async () => {
    if (Object.keys(fields).length === 0) return undefined;
    checkRecord(machine, { ...seen, ...fields, confirmMeter }, seen);
    return submit({
      ...subject,
      kind: 'updateRecord',
      seen,
      fields,
      base,
      confirmMeter,
      meterReplaced,
    });
  });
}

export const deleteMaintenance = (machine: Machine, seen: MaintenanceRecord): Promise<Outcome> =>
  remove({ ...subjectOf(machine), kind: 'deleteRecord', recordId: seen.id, seen }, seen);
