import {
  countOf,
  DUE_FILTERS,
  filterMachines,
  isDay,
  MACHINE_CATEGORIES,
  MACHINE_SORTS,
  MACHINE_STATUSES,
  type MachineFilter,
} from '@rigyard/core';
import { useMemo, useState, type ReactElement } from 'react';
import { FleetFiles } from '@/components/fleet-files/FleetFiles';
import { BulkActions } from '@/components/machines/BulkActions';
import { FleetTools } from '@/components/machines/FleetTools';
import { machineTable } from '@/components/machines/machine-table';
import { MachineFilters } from '@/components/machines/MachineFilters';
import { withPermission } from '@/components/navigation/withPermission';
import {
  YardButton,
  YardIconButton,
  YardScreen,
  YardTable,
  type EmptyProps,
} from '@/components/ui';
import { useKnownFleet, useMachines } from '@/hooks/machines';
import { useSelection } from '@/hooks/use-selection';
import { useBusiness, useToday } from '@/hooks/use-session';
import { useSorting } from '@/hooks/use-sorting';
import { router, useParams } from '@/lib/navigation';

const addMachine = (): void => router.push('/machines/new');
const changeFilter = (change: MachineFilter): void => router.setParams(change);

/** The filter is kept in the address, so that a link or a Dashboard tile can set it. */
function useFilter(): MachineFilter {
  const { q, status, category, due, freeFrom, freeTo } = useParams<'/machines'>();
  return {
    q: q || undefined,
    status: MACHINE_STATUSES.find((known) => known === status),
    category: MACHINE_CATEGORIES.find((known) => known === category),
    due: DUE_FILTERS.find((known) => known === due),
    ...(isDay(freeFrom) && isDay(freeTo) && { freeFrom, freeTo }),
  };
}

const NO_MATCH: EmptyProps = {
  icon: 'search-outline',
  title: 'No machines match',
  message: 'Search looks in the name, unit number, type, make, model and serial number.',
  action: {
    label: 'Clear filters',
    variant: 'outline',
    onPress: () =>
      changeFilter({
        q: undefined,
        status: undefined,
        category: undefined,
        due: undefined,
        freeFrom: undefined,
        freeTo: undefined,
      }),
  },
};

const onlyArchived = (count: number, isFiltered: boolean): EmptyProps => ({
  icon: 'archive-outline',
  title: isFiltered ? 'Only archived machines match' : 'All your machines are archived',
  message: 'An archived machine keeps its history, and can be restored.',
  action: {
    label: `Show ${countOf(count, 'archived machine')}`,
    variant: 'outline',
    onPress: () => changeFilter({ status: 'archived' }),
  },
});

const NO_FLEET: EmptyProps = {
  icon: 'cube-outline',
  title: 'No machines yet',
  message: 'They show here once the owner or a manager adds them.',
};

const START_FLEET: EmptyProps = {
  ...NO_FLEET,
  message: 'Add one with a name and a category, or bring in the whole fleet at once.',
  action: { label: 'Add your first machine', onPress: addMachine },
  children: (
    <YardButton
      variant="outline"
      label="Import a spreadsheet"
      onPress={() => router.push('/machines/import')}
    />
  ),
};

function MachinesScreen(): ReactElement {
  const { business, can } = useBusiness();
  const today = useToday();
  const sorting = useSorting(MACHINE_SORTS, useParams<'/machines'>());
  const filter = { ...useFilter(), ...sorting.query };
  const machines = useMachines(filter);
  const fleet = useKnownFleet();
  const table = useMemo(() => machineTable(today), [today]);
  const selection = useSelection(machines);
  const [isSelecting, setIsSelecting] = useState(false);

  const canManage = can('machines.manage');
  const isFiltered = Boolean(
    filter.q ?? filter.status ?? filter.category ?? filter.due ?? filter.freeFrom,
  );
  const hasNoFleet = !isFiltered && machines.items.length === 0 && fleet.machines.length === 0;
  const archived =
    machines.items.length === 0 && !filter.status && !filter.freeFrom
      ? filterMachines(fleet.machines, { ...filter, status: 'archived' }, today).length
      : 0;
  let empty = canManage ? START_FLEET : NO_FLEET;
  if (archived > 0) empty = onlyArchived(archived, isFiltered);
  else if (isFiltered) empty = NO_MATCH;

  const actions = (
    <>
      <YardIconButton
        icon="alarm-outline"
        label="Machines due for service"
        onPress={() => router.push('/machines/due')}
      />
      {!hasNoFleet && <FleetTools onSelect={() => setIsSelecting(true)} />}
      {canManage && (
        <>
          <FleetFiles />
          <YardIconButton
            icon="add"
            label="Add machine"
            primary={!hasNoFleet && !isSelecting}
            onPress={addMachine}
          />
        </>
      )}
    </>
  );

  const footer = isSelecting && (
    <BulkActions
      machines={selection.selected.filter(({ isLocal }) => !isLocal)}
      onDone={() => {
        selection.clear();
        setIsSelecting(false);
      }}
    />
  );

  return (
    <YardScreen
      title="Machines"
      eyebrow={business?.name}
      actions={actions}
      footer={footer}
      scroll={false}
    >
      <YardTable
        table={table}
        list={machines}
        selection={isSelecting ? selection : undefined}
        sorting={sorting}
        header={
          !hasNoFleet && (
            <MachineFilters filter={filter} sorting={sorting} onChange={changeFilter} />
          )
        }
        empty={empty}
      />
    </YardScreen>
  );
}

export default withPermission('machines.view', MachinesScreen);
