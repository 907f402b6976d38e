import { countOf, describeModel, filterMachines, joined, machineTitle } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { useField } from '@/components/form';
import {
  FieldNote,
  YardButton,
  YardCard,
  YardCheckRow,
  YardDivider,
  YardLoading,
  YardSearch,
  YardSection,
  YardText,
} from '@/components/ui';
import { useKnownFleet, useMachines } from '@/hooks/machines';
import { useToday } from '@/hooks/use-session';
import { COUNTS_FROM } from './JoinPlan';

const SHOWN_AT_ONCE = 30;

/** Owns a form's `machineIds`. */
export function PlanMachinesField(): ReactElement {
  const { value, onChange, error } = useField('machineIds');
  const [q, setQ] = useState('');
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  // Asking for the list makes the device read the whole fleet.
  const { isLoading } = useMachines({});
  const fleet = useKnownFleet().machines.filter(({ isLocal }) => !isLocal);
  const found = filterMachines(fleet, { q, sort: 'name' }, useToday());
  const chosen = new Set(value as string[]);
  const ticked = found.filter(({ id }) => chosen.has(id)).length;

  function tick(machines: { id: string }[], isOn: boolean): void {
    const ids = new Set(machines.map(({ id }) => id));
    const others = [...chosen].filter((id) => !ids.has(id));
    onChange(isOn ? [...others, ...ids].sort() : others);
  }

  return (
    <YardSection title={`${countOf(chosen.size, 'machine')} on it`}>
      <YardText variant="caption">{COUNTS_FROM}</YardText>
      <YardSearch label="Search machines" value={q} onChange={setQ} />
      <FieldNote error={error} />
      {isLoading && <YardLoading />}
      {!isLoading && found.length === 0 && <YardText color="muted">No machines match.</YardText>}
      {found.length > 0 && (
        <YardCard className="gap-1">
          <YardCheckRow
            label={q ? `All ${found.length} that match` : 'The whole fleet'}
            checked={ticked === found.length || (ticked > 0 && 'mixed')}
            onPress={() => tick(found, ticked < found.length)}
          />
          <YardDivider />
          {found.slice(0, shown).map((machine) => (
            <YardCheckRow
              key={machine.id}
              label={machineTitle(machine)}
              detail={joined(machine.typeName, describeModel(machine))}
              checked={chosen.has(machine.id)}
              onPress={() => tick([machine], !chosen.has(machine.id))}
            />
          ))}
          {found.length > shown && (
            <YardButton
              small
              variant="outline"
              label="Show more"
              onPress={() => setShown(shown + SHOWN_AT_ONCE)}
            />
          )}
        </YardCard>
      )}
    </YardSection>
  );
}
