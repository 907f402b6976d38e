import { countOf, type Machine } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { WriteSheet } from '@/components/actions/WriteSheet';
import { JoinPlan } from '@/components/service-plans/JoinPlan';
import {
  optionsOf,
  toast,
  YardButton,
  YardChoiceSheet,
  YardError,
  YardGrid,
  YardSheet,
} from '@/components/ui';
import { useLabels } from '@/hooks/fleet-files';
import { useChangeMachines } from '@/hooks/machine-details';
import { BulkRatesForm } from './BulkRatesForm';

const TASKS = {
  rates: 'Change rates',
  list: 'List on the marketplace',
  unlist: 'Take off the marketplace',
  plan: 'Join a service plan',
  labels: 'Print QR labels',
};

interface Props {
  machines: Machine[];
  onDone: () => void;
}

/** What can be done to the machines that are ticked in the list. */
export function BulkActions({ machines, onDone }: Props): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const [task, setTask] = useState<keyof typeof TASKS>();
  const machineIds = machines.map(({ id }) => id);
  const labels = useLabels(machineIds);
  const change = useChangeMachines();
  const count = countOf(machines.length, 'machine');
  const listed = task === 'list';
  const close = (): void => setTask(undefined);
  return (
    <>
      <YardError error={labels.error} />
      <YardGrid>
        <YardButton variant="outline" label="Done" onPress={onDone} />
        <YardButton
          label={`Actions (${machines.length})`}
          disabled={machines.length === 0}
          busy={labels.isBusy}
          onPress={() => setIsChoosing(true)}
        />
      </YardGrid>
      <YardChoiceSheet
        open={isChoosing}
        title={count}
        options={optionsOf(TASKS)}
        onChoose={(chosen) => (chosen === 'labels' ? labels.start() : setTask(chosen))}
        onClose={() => setIsChoosing(false)}
      />
      <YardSheet open={task === 'rates'} title={`Rates of ${count}`} onClose={close}>
        <BulkRatesForm machines={machines} onDone={close} />
      </YardSheet>
      <YardSheet open={task === 'plan'} title={TASKS.plan} onClose={close}>
        <JoinPlan machineIds={machineIds} onDone={close} />
      </YardSheet>
      <WriteSheet
        open={listed || task === 'unlist'}
        title={`${listed ? 'List' : 'Unlist'} ${count}?`}
        message={
          listed
            ? 'Renters can then find and request them.'
            : 'Renters no longer find them. Their bookings stay.'
        }
        confirmLabel={`${listed ? 'List' : 'Unlist'} ${count}`}
        write={change}
        input={{ machineIds, listed }}
        onDone={() => toast(`${count} ${listed ? 'listed' : 'unlisted'}`)}
        onClose={close}
      />
    </>
  );
}
