import {
  WORK_ORDER_SORTS,
  WORK_ORDER_STATE_LABELS,
  WORK_ORDER_STATES,
  WORK_ORDER_VIEWS,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { allArchived } from '@/components/filters/all-archived';
import { ChoiceFilter, FilterRow } from '@/components/filters/Filter';
import { OrderFilter } from '@/components/filters/OrderFilter';
import { withPermission } from '@/components/navigation/withPermission';
import { YardIconButton, YardScreen, YardTable, type EmptyProps } from '@/components/ui';
import { AssigneeFilter } from '@/components/work-orders/AssigneeFilter';
import { WORK_ORDER_TABLE } from '@/components/work-orders/work-order-table';
import { useBusiness } from '@/hooks/use-session';
import { useSorting } from '@/hooks/use-sorting';
import { useWorkOrders } from '@/hooks/work-orders';
import { router, useParams } from '@/lib/navigation';

const STATES = [
  { value: 'unfinished', label: 'Unfinished' },
  ...WORK_ORDER_STATES.map((value) => ({ value, label: WORK_ORDER_STATE_LABELS[value] })),
  { value: 'archived', label: 'Archived' },
];

const create = (): void => router.push('/work-orders/new');

const NO_MATCH: EmptyProps = {
  title: 'No work orders match',
  message: 'Try another status or assignee.',
  action: {
    label: 'Clear filters',
    variant: 'outline',
    onPress: () => router.setParams({ state: undefined, assignee: undefined }),
  },
};

const NONE_YET: EmptyProps = {
  title: 'No work orders yet',
  message: 'A work order tracks a job on a machine, with its labour and parts.',
  action: { label: 'Create Work Order', variant: 'outline', onPress: create },
};

const ALL_ARCHIVED = allArchived('work orders', () => router.setParams({ state: 'archived' }));

const NONE_ASSIGNED: EmptyProps = {
  title: 'Nothing is assigned to you',
  message: 'Work orders show here once a manager gives them to you.',
};

function WorkOrdersScreen(): ReactElement {
  const { business, can } = useBusiness();
  const canManage = can('workOrders.manage');
  const { state, assignee, ...order } = useParams<'/work-orders'>();
  const sorting = useSorting(WORK_ORDER_SORTS, order);
  const list = useWorkOrders({
    state: WORK_ORDER_STATES.find((known) => known === state),
    view: WORK_ORDER_VIEWS.find((known) => known === state),
    assigneeUserId: canManage ? assignee : undefined,
    ...sorting.query,
  });
  const archived = useWorkOrders({ view: 'archived' }, list.first?.items.length === 0);
  const none = canManage ? NONE_YET : NONE_ASSIGNED;
  const unfiltered = archived.items.length > 0 ? ALL_ARCHIVED : none;

  return (
    <YardScreen
      title="Work Orders"
      eyebrow={canManage ? business?.name : 'Assigned to you'}
      scroll={false}
      actions={
        canManage && <YardIconButton primary icon="add" label="New work order" onPress={create} />
      }
    >
      <YardTable
        table={WORK_ORDER_TABLE}
        list={list}
        sorting={sorting}
        header={
          <FilterRow>
            <ChoiceFilter
              title="Status"
              allLabel="All but archived"
              options={STATES}
              value={state}
              onChange={(chosen) => router.setParams({ state: chosen })}
            />
            {canManage && (
              <AssigneeFilter
                value={assignee}
                onChange={(chosen) => router.setParams({ assignee: chosen })}
              />
            )}
            <OrderFilter sorting={sorting} />
          </FilterRow>
        }
        empty={{ icon: 'clipboard-outline', ...(state || assignee ? NO_MATCH : unfiltered) }}
      />
    </YardScreen>
  );
}

export default withPermission('workOrders.viewAssigned', WorkOrdersScreen);
