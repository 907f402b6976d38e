import {
  isSameValue,
  MAINTENANCE_DEFAULTS,
  MAINTENANCE_FIELD_LABELS as LABELS,
  MAINTENANCE_TYPE_LABELS,
  MaintenanceFields,
  nextDueProblems,
  type Machine,
  type MaintenanceRecord,
  type MaintenanceType,
} from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import {
  useRequestForm,
  YardDateField,
  YardForm,
  YardMoneyField,
  YardSelectField,
  YardSubmit,
  YardTextField,
} from '@/components/form';
import { MeterField } from '@/components/machines/MeterField';
import { MeterQuestion } from '@/components/machines/MeterQuestion';
import { optionsOf } from '@/components/machines/options';
import {
  toast,
  YardButton,
  YardConfirmSheet,
  YardGrid,
  YardRow,
  YardScreen,
} from '@/components/ui';
import { createMaintenance, deleteMaintenance, updateMaintenance } from '@/hooks/maintenance';
import { useMeterQuestion } from '@/hooks/use-meter-question';
import { useToday } from '@/hooks/use-session';
import { goBack, router } from '@/lib/navigation';
import { describeOutcome } from '@/lib/server/outcome';
import { NextDueFields } from './NextDueFields';

function fieldsOf(record: MaintenanceRecord): MaintenanceFields {
  const { date, type, description, cost, hourMeter, nextDueDate, nextDueHours } = record;
  return { date, type, description, cost, hourMeter, nextDueDate, nextDueHours };
}

interface Props {
  machine: Machine;
  /** The record being edited. */
  record?: MaintenanceRecord;
  /** Of a new record. */
  type?: MaintenanceType;
}

export function MaintenanceForm({ machine, record, type = 'service' }: Props): ReactElement {
  const today = useToday();
  const meter = useMeterQuestion();
  // Edits are told from the record as the form opened on it, whatever arrives later.
  const [seen] = useState(record);
  const [isDeleting, setIsDeleting] = useState(false);
  const back = `/machines/${machine.id}/maintenance` as const;

  const form = useRequestForm({
    model: MaintenanceFields,
    values: seen ? fieldsOf(seen) : { ...MAINTENANCE_DEFAULTS, date: today, type, description: '' },
    // The meter may have been read since an earlier record was made, even on the same day.
    check: (fields) => nextDueProblems(fields, seen ? undefined : machine),
    async onSubmit(fields) {
      const outcome = await meter.send((answer) =>
        seen
          ? updateMaintenance(machine, seen, { ...fields, ...answer })
          : createMaintenance(machine, { ...fields, ...answer }),
      );
      goBack(back);
      if (outcome) toast(describeOutcome(outcome, 'Record saved'));
    },
  });

  async function remove(doomed: MaintenanceRecord): Promise<void> {
    form.reset();
    // The device's own edit may have reached the server since the form opened.
    const isAsShown = record && isSameValue(fieldsOf(record), fieldsOf(doomed));
    const outcome = await deleteMaintenance(machine, isAsShown ? record : doomed);
    goBack(back);
    toast(describeOutcome(outcome, 'Record deleted'));
  }

  return (
    <YardForm form={form} guard>
      <YardScreen
        narrow
        title={seen ? 'Edit record' : 'New record'}
        eyebrow={machine.name}
        back={back}
        footer={
          meter.question ? <MeterQuestion question={meter.question} /> : <YardSubmit label="Save" />
        }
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
        <YardMoneyField name="cost" label={LABELS.cost} currency={machine.currency} blank={0} />
        <MeterField machine={machine} />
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
