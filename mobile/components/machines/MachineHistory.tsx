import { describeMachineChange, formatInstant } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { NotLoaded, YardCard, YardLink, YardSection, YardTimeline } from '@/components/ui';
import { useMachineHistory } from '@/hooks/machine-details';
import type { ShownMachine } from '@/hooks/machines';
import { useBusiness } from '@/hooks/use-session';

const FIRST_SHOWN = 4;

export function MachineHistory({ machine }: { machine: ShownMachine }): ReactElement {
  const history = useMachineHistory(machine);
  const timeZone = useBusiness().business?.timeZone ?? 'UTC';
  const [isOpen, setIsOpen] = useState(false);
  const shown = isOpen ? history.items : history.items.slice(0, FIRST_SHOWN);
  const steps = shown.map((change) => ({
    title: describeMachineChange(change),
    detail: `${change.actorName} · ${formatInstant(change.createdAt, timeZone)}`,
  }));
  return (
    <YardSection title="History">
      <YardCard>
        {history.first ? <YardTimeline steps={steps} /> : <NotLoaded state={history} />}
        {(shown.length < history.items.length || history.hasMore) && (
          <YardLink
            label="Show earlier changes"
            className="-mb-3"
            onPress={isOpen ? history.loadMore : () => setIsOpen(true)}
          />
        )}
      </YardCard>
    </YardSection>
  );
}
