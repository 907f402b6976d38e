import {
  isSameValue,
  machineTitle,
  MAINTENANCE_DEFAULTS,
  MAINTENANCE_FIELD_LABELS as LABELS,
  MAINTENANCE_TYPE_LABELS,
  MaintenanceFields,
  nextDueProblems,
  setsNext,
  topicOf,
  upcomingOf,
  type Day,
  type DueItem,
  type Machine,
  type MaintenanceRecord,
  type MaintenanceType,
  type ScheduleEntry,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import {
  useFieldValue,
  useRequestForm,
  YardDateField,
  YardForm,
  YardMoneyField,
  YardSelectField,
  YardTextField,
} from '@/components/form';
import { MeterField } from '@/components/machines/MeterField';
import { MeterSubmit } from '@/components/machines/MeterQuestion';
import { PhotosField } from '@/components/photos/PhotosField';
import {
  optionsOf,
  toast,
  YardButton,
  YardConfirmSheet,
  YardGrid,
  YardRow,
  YardScreen,
  YardSection,
} from '@/components/ui';
import { createMaintenance, deleteMaintenance, updateMaintenance } from '@/hooks/maintenance';
import { useMeterQuestion } from '@/hooks/use-meter-question';
import { useToday } from '@/hooks/use-session';
import { pick } from '@/hooks/use-write';
import { goBack, router } from '@/lib/navigation';
import { describeOutcome } from '@/lib/server/outcome';
import { NextDueFields } from './NextDueFields';
import { SettlesField, ticksFor, unaskedProblems } from './SettlesField';

/** The photos are no part of the request. The form holds them so that it guards them too. */
type Values = MaintenanceFields & { photos?: string[] };

const valuesOf = (record: MaintenanceRecord): Values => ({
  ...pick(record, 'date', 'type', 'description', 'cost', 'hourMeter', 'photos'),
  ...pick(record, 'nextDueDate', 'nextDueHours', 'planIds', 'settlesReminder'),
});

/** Work can settle neither its own reminder, nor one that later work left. */
function plannedBefore(
  machine: Machine,
  date: Day,
  today: Day,
  own?: MaintenanceRecord,
): DueItem[] {
  const isOwn = (entry: ScheduleEntry): boolean =>
    own !== undefined && setsNext(own) && entry.type === own.type && entry.date === own.date;
  const schedule = machine.schedule.filter((entry) => entry.date <= date && !isOwn(entry));
  return upcomingOf({ ...machine, schedule }, today);
}

interface Props {
  machine: Machine;
  /** The record being edited. */
  record?: MaintenanceRecord;
  /** Of a new record. */
  type?: MaintenanceType;
  /** Of what is due, if a new record is for that. */
  topic?: string;
}

export function MaintenanceForm({ machine, record, topic, type = 'service' }: Props): ReactElement {
  const today = useToday();
  const meter = useMeterQuestion();
  // Edits are told from the record as the form opened on it, whatever arrives later.
  const [seen] = useState(record);
  const [isDeleting, setIsDeleting] = useState(false);
  const back = `/machines/${machine.id}/maintenance` as const;

  const [isAddingPhotos, setIsAddingPhotos] = useState(false);
  const wanted = upcomingOf(machine, today).find((item) => topicOf(item) === topic);
  const blank = { ...MAINTENANCE_DEFAULTS, date: today, type, photos: [] };

  const form = useRequestForm<Values>({
    model: MaintenanceFields,
    values: seen
      ? valuesOf(seen)
      : { ...blank, description: wanted?.name ?? '', ...ticksFor(wanted) },
    check: (fields) => ({
      // The meter may have been read since an earlier record was made, even on the same day.
      ...nextDueProblems(fields, seen ? undefined : machine),
      ...unaskedProblems(fields, plannedBefore(machine, fields.date, today, seen)),
    }),
    async onSubmit(fields): Promise<void> {
      const photos = form.getValues('photos');
      const outcome = await meter.send((answer) =>
        seen
          ? updateMaintenance(machine, seen, { ...fields, ...answer }, photos)
          : createMaintenance(machine, { ...fields, ...answer }, photos),
      );
      goBack(back);
      if (outcome) toast(describeOutcome(outcome, 'Record saved'));
    },
  });
  const date = useFieldValue(form, 'date') ?? today;

  async function remove(doomed: MaintenanceRecord): Promise<void> {
    form.reset();
    // The device's own edit may have reached the server since the form opened.
    const isAsShown = record && isSameValue(valuesOf(record), valuesOf(doomed));
    const outcome = await deleteMaintenance(machine, isAsShown ? record : doomed);
    goBack(back);
    toast(describeOutcome(outcome, 'Record deleted'));
  }

  return (
    <YardForm form={form} guard>
      <YardScreen
        narrow
        title={seen ? 'Edit record' : 'New record'}
        eyebrow={machineTitle(machine)}
        back={back}
        footer={<MeterSubmit meter={meter} label="Save" disabled={isAddingPhotos} />}
      >
        {!!seen?.workOrderId && (
          <YardRow
            icon="construct-outline"
            title={`From work order ${seen.workOrderNumber}`}
            onPress={() => router.push(`/work-orders/${seen.workOrderId}`)}
          />
        )}
        <YardGrid minWidth={160}>
          <YardSelectField
            name="type"
            label={LABELS.type}
            options={optionsOf(MAINTENANCE_TYPE_LABELS)}
          />
          <YardDateField name="date" label={LABELS.date} max={today} />
        </YardGrid>
        <YardTextField
          name="description"
          label={LABELS.description}
          placeholder="What was done"
          multiline
        />
        <SettlesField planned={plannedBefore(machine, date, today, seen)} record={seen} />
        <YardMoneyField name="cost" label={LABELS.cost} currency={machine.currency} blank={0} />
        <MeterField machine={machine} />
        <YardSection title="Photos">
          <PhotosField
            category={machine.category}
            hasCover={false}
            onBusyChange={setIsAddingPhotos}
          />
        </YardSection>
        <NextDueFields form={form} machine={machine} />
        {seen && (
          <>
            <YardButton
              small
              variant="danger"
              icon="trash-outline"
              label="Delete"
              className="mt-2"
              onPress={() => setIsDeleting(true)}
            />
            <YardConfirmSheet
              danger
              open={isDeleting}
              title="Delete this record?"
              message="Its cost and meter reading go with it, and what is due is worked out again."
              confirmLabel="Delete record"
              onConfirm={() => remove(seen)}
              onClose={() => setIsDeleting(false)}
            />
          </>
        )}
      </YardScreen>
    </YardForm>
  );
}
