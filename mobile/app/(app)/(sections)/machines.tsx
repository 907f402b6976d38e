import {
  DUE_FILTERS,
  MACHINE_CATEGORIES,
  MACHINE_SORTS,
  MACHINE_STATUSES,
  type MachineFilter,
} from '@rigyard/core';
import { type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { FleetFiles } from '@/components/fleet-files/FleetFiles';
import { MachineCard } from '@/components/machines/MachineCard';
import { MachineFilters } from '@/components/machines/MachineFilters';
import { withPermission } from '@/components/navigation/withPermission';
import {
  YardButton,
  YardIconButton,
  YardInset,
  YardList,
  YardScreen,
  YardSearch,
  type EmptyProps,
} from '@/components/ui';
import { LAYOUT } from '@/constants/theme';
import { useKnownFleet, useMachines } from '@/hooks/machines';
import { useBusiness, useToday } from '@/hooks/use-session';
import { router, useParams } from '@/lib/navigation';

const CARD_WIDTH = 300;

const addMachine = (): void => router.push('/machines/new');
const changeFilter = (change: MachineFilter): void => router.setParams(change);

/** The filter is kept in the address, so that a link or a Dashboard tile can set it. */
function useFilter(): MachineFilter {
  const { q, status, category, due, sort } = useParams<'/machines'>();
  return {
    q: q || undefined,
    status: MACHINE_STATUSES.find((known) => known === status),
    category: MACHINE_CATEGORIES.find((known) => known === category),
    due: DUE_FILTERS.find((known) => known === due),
    sort: MACHINE_SORTS.find((known) => known === sort),
  };
}

const NO_MATCH: EmptyProps = {
  icon: 'search-outline',
  title: 'No machines match',
  message: 'Search looks in the name, make, model and serial number.',
  action: {
    label: 'Clear filters',
    variant: 'outline',
    onPress: () =>
      changeFilter({ q: undefined, status: undefined, category: undefined, due: undefined }),
  },
};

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
  const filter = useFilter();
  const machines = useMachines(filter);
  const fleet = useKnownFleet();
  const isInGrid = useWindowDimensions().width >= 2 * (CARD_WIDTH + LAYOUT.margin);

  const canManage = can('machines.manage');
  const isFiltered = Boolean(filter.q ?? filter.status ?? filter.category ?? filter.due);
  const hasNoFleet = !isFiltered && machines.items.length === 0 && fleet.machines.length === 0;
  const noFleet = canManage ? START_FLEET : NO_FLEET;
  const actions = (
    <>
      <YardIconButton
        icon="alarm-outline"
        label="Machines due for service"
        onPress={() => router.push('/machines/due')}
      />
      {canManage && (
        <>
          <FleetFiles />
          <YardIconButton
            icon="add"
            label="Add machine"
            primary={isFiltered || machines.items.length > 0}
            onPress={addMachine}
          />
        </>
      )}
    </>
  );

  return (
    <YardScreen title="Machines" eyebrow={business?.name} actions={actions} scroll={false}>
      <YardInset>
        <YardSearch
          label="Search machines"
          value={filter.q ?? ''}
          onChange={(q) => changeFilter({ q: q || undefined })}
          pauseMs={120}
        />
      </YardInset>
      <YardList
        list={machines}
        minColumnWidth={CARD_WIDTH}
        header={!hasNoFleet && <MachineFilters filter={filter} onChange={changeFilter} />}
        renderItem={(machine) => (
          <MachineCard machine={machine} today={today} isInGrid={isInGrid} />
        )}
        empty={isFiltered ? NO_MATCH : noFleet}
      />
    </YardScreen>
  );
}

export default withPermission('machines.view', MachinesScreen);
