import { LIMITS } from '@rigyard/core';
import type { ReactElement } from 'react';
import { withPermission } from '@/components/navigation/withPermission';
import { MachineFinder } from '@/components/scan/MachineFinder';
import { YardScreen } from '@/components/ui';
import { useKnownFleet } from '@/hooks/machines';
import { useBusiness } from '@/hooks/use-session';
import { useWorkOrders } from '@/hooks/work-orders';
import type { Href } from '@/lib/navigation';

const NOT_LOADED = 'The machines are not on this device yet. Try again once they have loaded.';

const nextStepAt = (machineId: string): Href => `/machines/${machineId}/next`;

function InFleet(): ReactElement {
  const { machines, isWhole } = useKnownFleet();
  return (
    <MachineFinder
      among={machines.map(({ id, unitNumber }) => ({
        machineId: id,
        unitNumber,
        href: nextStepAt(id),
      }))}
      elsewhere={nextStepAt}
      whenMissing={isWhole ? 'No machine has that unit number.' : NOT_LOADED}
    />
  );
}

/** For those who see a machine only through their work on it. */
function InOwnOrders(): ReactElement {
  const { items, first } = useWorkOrders({ view: 'unfinished', limit: LIMITS.pageRows });
  return (
    <MachineFinder
      among={items.map(({ id, machineId, machine: { unitNumber } }) => ({
        machineId,
        unitNumber,
        href: `/work-orders/${id}`,
      }))}
      whenMissing={first ? 'You have no unfinished work order on that machine.' : NOT_LOADED}
    />
  );
}

function ScanScreen(): ReactElement {
  const { business, can } = useBusiness();
  return (
    <YardScreen narrow title="Scan a label" eyebrow={business?.name} back="/">
      {can('machines.view') ? <InFleet /> : <InOwnOrders />}
    </YardScreen>
  );
}

export default withPermission('business.view', ScanScreen);
