import { describeModel, joined, machineTitle } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useField } from '@/components/form';
import {
  YardError,
  YardLoading,
  YardMoreButton,
  YardPickerBox,
  YardRow,
  YardSearch,
  YardSheet,
  YardText,
} from '@/components/ui';
import { useMachine, useMachines } from '@/hooks/machines';

function MachineChoices({ onChoose }: { onChoose: (id: string) => void }): ReactElement {
  const [q, setQ] = useState('');
  const list = useMachines({ q, sort: q ? undefined : 'name' });
  const machines = list.items.filter(({ isLocal }) => !isLocal);
  return (
    <>
      <YardSearch label="Search machines" value={q} onChange={setQ} />
      <YardError error={list.failure} />
      {list.isLoading && <YardLoading />}
      {!list.isLoading && !list.failure && machines.length === 0 && (
        <YardText color="muted">
          {q ? 'No machines match.' : 'Add a machine under Machines first.'}
        </YardText>
      )}
      {machines.map((machine) => (
        <YardRow
          plain
          key={machine.id}
          title={machineTitle(machine)}
          subtitle={joined(describeModel(machine), machine.serial)}
          onPress={() => onChoose(machine.id)}
        />
      ))}
      <YardMoreButton small list={list} />
    </>
  );
}

/** Owns a form's `machineId`. It searches, as a fleet may be too large for a list of choices. */
export function MachineField(): ReactElement {
  const { value, onChange, ref, error } = useField('machineId');
  const [open, setOpen] = useState(false);
  const machine = useMachine(value).data;
  return (
    <>
      <YardPickerBox
        ref={ref}
        label="Machine"
        text={machine && machineTitle(machine)}
        error={error}
        onPress={() => setOpen(true)}
      />
      <YardSheet open={open} title="Machine" onClose={() => setOpen(false)}>
        <MachineChoices
          onChoose={(id) => {
            onChange(id);
            setOpen(false);
          }}
        />
      </YardSheet>
    </>
  );
}
