import { countOf, REMINDER_HOUR, ReminderScheduleRequest } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFieldValue, useRequestForm, YardForm, YardSubmit } from '@/components/form';
import { YardCheckRow, YardSheet, YardText } from '@/components/ui';
import { useSetReminderSchedule } from '@/hooks/links';
import { OnceVerified } from './MailSheet';

const USUAL_DAYS = [1, 3, 7, 14, 30, 60];

interface Props {
  businessId: string;
  days: number[];
  onClose: () => void;
}

export function ScheduleSheet({ businessId, days, onClose }: Props): ReactElement {
  const save = useSetReminderSchedule(businessId);
  const form = useRequestForm({
    model: ReminderScheduleRequest,
    values: { days },
    onSubmit: (schedule) => save.run(schedule).then(onClose),
  });
  const chosen = useFieldValue(form, 'days') ?? [];
  const offered = [...new Set([...USUAL_DAYS, ...days])].sort((a, b) => a - b);
  const toggle = (day: number): void =>
    form.setValue(
      'days',
      offered.filter((each) => chosen.includes(each) !== (each === day)),
    );
  const submit = <YardSubmit label="Save" />;
  return (
    <YardSheet open title="Automatic reminders" onClose={onClose}>
      <YardForm form={form}>
        <YardText color="muted">
          {`From ${REMINDER_HOUR}:00 on these days, a customer gets one mail for all that is overdue. ` +
            'Anyone already past one gets a first reminder within a day. Tick none to turn them off.'}
        </YardText>
        <View>
          {offered.map((day) => (
            <YardCheckRow
              key={day}
              label={`${countOf(day, 'day')} overdue`}
              checked={chosen.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </View>
        {chosen.length > 0 ? <OnceVerified>{submit}</OnceVerified> : submit}
      </YardForm>
    </YardSheet>
  );
}
