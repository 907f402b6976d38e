import { CONTRACT_VIEWS, type ContractView } from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CONTRACT_TABLES } from '@/components/contracts/contract-table';
import { DraftManyButton } from '@/components/contracts/DraftManyButton';
import { withPermission } from '@/components/navigation/withPermission';
import {
  optionsOf,
  YardFilterChips,
  YardIconButton,
  YardScreen,
  YardSearch,
  YardTable,
} from '@/components/ui';
import { useContracts } from '@/hooks/contracts';
import { useCustomer } from '@/hooks/customers';
import { useSelection } from '@/hooks/use-selection';
import { useBusiness } from '@/hooks/use-session';
import { router, useParams } from '@/lib/navigation';

type Shown = ContractView | 'all';

const LABELS: Record<Shown, string> = {
  running: 'Running',
  dueToBill: 'Due to bill',
  depositHeld: 'Deposit still held',
  all: 'All',
};

const WHEN_EMPTY: Record<Shown, string> = {
  running: 'Nothing is out or booked.',
  dueToBill: 'A contract shows here once a machine has been out for 28 days that are not billed.',
  depositHeld: 'No finished hire has a deposit waiting to go back.',
  all: 'Each hire at the counter, and each marketplace rental, has a contract.',
};

function ContractsScreen(): ReactElement {
  const { business, can } = useBusiness();
  const canManage = can('rentals.manage');
  const { q, customerId, ...params } = useParams<'/contracts'>();
  const asked = params.view ?? (q ? 'all' : 'running');
  const view = CONTRACT_VIEWS.find((known) => known === asked);
  const shown = view ?? 'all';
  const list = useContracts({ view, q: q || undefined, customerId });
  const customer = useCustomer(customerId).data;
  const selection = useSelection(list);
  const isBilling = canManage && view === 'dueToBill' && !list.isOutdated && list.items.length > 0;
  const hasTicks = selection.selected.length > 0;
  const newHire = (): void => router.push({ pathname: '/contracts/new', params: { customerId } });

  return (
    <YardScreen
      title="Contracts"
      eyebrow={customer?.name ?? business?.name}
      back="/rentals"
      scroll={false}
      actions={
        canManage && (
          <YardIconButton icon="add" label="New hire" primary={!isBilling} onPress={newHire} />
        )
      }
      footer={
        isBilling &&
        business && (
          <DraftManyButton
            business={business}
            contracts={hasTicks ? selection.selected : list.items}
            hasMore={!hasTicks && list.hasMore}
          />
        )
      }
    >
      <YardTable
        table={CONTRACT_TABLES[shown]}
        list={list}
        selection={isBilling ? selection : undefined}
        header={
          <View className="gap-3">
            <YardSearch
              label="Search contracts"
              value={q ?? ''}
              onChange={(typed) => router.setParams({ q: typed || undefined })}
            />
            <YardFilterChips
              label="Show"
              options={optionsOf(LABELS)}
              value={shown}
              onChange={(chosen) => router.setParams({ view: chosen })}
            />
          </View>
        }
        empty={{
          icon: 'document-text-outline',
          title: q ? 'No contracts match' : 'No contracts here',
          message: q
            ? 'Search looks in the customer, machines, number, order number and site.'
            : WHEN_EMPTY[shown],
        }}
      />
    </YardScreen>
  );
}

export default withPermission('rentals.view', ContractsScreen);
