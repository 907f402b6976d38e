import { countOf, type MailRun } from '@rigyard/core';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MailManySheet, MailRunNotice } from '@/components/links/MailManySheet';
import { overdueTable } from '@/components/links/overdue-table';
import { ScheduleSheet } from '@/components/links/ScheduleSheet';
import { withPermission } from '@/components/navigation/withPermission';
import { YardButton, YardNotice, YardScreen, YardTable } from '@/components/ui';
import { useOffersMail, useOverdueCustomers, useReminderSchedule } from '@/hooks/links';
import { useSelection } from '@/hooks/use-selection';
import { useBusiness } from '@/hooks/use-session';

const describeSchedule = (days: number[]): string =>
  days.length > 0
    ? `Reminders go on day ${days.join(', ')} after the due date`
    : 'Automatic reminders are off';

function ChasingScreen(): ReactElement {
  const { business, can } = useBusiness();
  const { id = '', currency = '', timeZone = '' } = business ?? {};
  const list = useOverdueCustomers(id);
  const days = useReminderSchedule(id).data?.days;
  const table = useMemo(() => overdueTable({ currency, timeZone }), [currency, timeZone]);
  const selection = useSelection(list);
  const offersMail = useOffersMail();
  const [task, setTask] = useState<'remind' | 'statements' | 'schedule'>();
  const [run, setRun] = useState<MailRun>();
  const close = (): void => setTask(undefined);
  const chosen = selection.selected.map((customer) => customer.id);
  return (
    <YardScreen
      title="Chasing"
      eyebrow={business?.name}
      subtitle={days && describeSchedule(days)}
      back="/customers"
      scroll={false}
      footer={
        offersMail &&
        list.items.length > 0 && (
          <YardButton
            label={
              chosen.length > 0
                ? `Remind ${countOf(chosen.length, 'customer')}`
                : 'Tick whom to remind'
            }
            disabled={chosen.length === 0}
            onPress={() => setTask('remind')}
          />
        )
      }
    >
      <YardTable
        table={table}
        list={list}
        selection={offersMail ? selection : undefined}
        header={
          <>
            {offersMail && (
              <View className="flex-row flex-wrap gap-2">
                <YardButton
                  small
                  variant="outline"
                  label="Reminder days"
                  disabled={!days}
                  onPress={() => setTask('schedule')}
                />
                <YardButton
                  small
                  variant="outline"
                  label="Mail statements"
                  onPress={() => setTask('statements')}
                />
              </View>
            )}
            {!offersMail && can('money.manage') && (
              <YardNotice message="This server cannot send mail. Open a customer to share their statement’s link." />
            )}
            {run && <MailRunNotice {...run} />}
          </>
        }
        empty={{
          icon: 'mail-outline',
          title: 'Nobody is overdue',
          message:
            'Customers appear here, largest debt first, once an invoice is past its due date.',
        }}
      />
      {task === 'schedule' && days && <ScheduleSheet businessId={id} days={days} onClose={close} />}
      {(task === 'remind' || task === 'statements') && (
        <MailManySheet
          businessId={id}
          customerIds={task === 'remind' ? chosen : undefined}
          onDone={(done) => {
            setRun(done);
            selection.clear();
          }}
          onClose={close}
        />
      )}
    </YardScreen>
  );
}

export default withPermission('money.view', ChasingScreen);
