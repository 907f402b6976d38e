import { WORK_ORDER_STATE_LABELS, WORK_ORDER_STATES, WORK_ORDER_VIEWS } from '@rigyard/core';
import type { ReactElement } from 'react';
import { withPermission } from '@/components/navigation/withPermission';
import {
  YardFilterChips,
  YardIconButton,
  YardList,
  YardScreen,
  type EmptyProps,
} from '@/components/ui';
import { AssigneeFilter } from '@/components/work-orders/AssigneeFilter';
import { WorkOrderCard } from '@/components/work-orders/WorkOrderCard';
import { useBusiness } from '@/hooks/use-session';
import { useWorkOrders } from '@/hooks/work-orders';
import { router, useParams } from '@/lib/navigation';

const STATES = [
  { value: undefined, label: 'All' },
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

const NONE_ASSIGNED: EmptyProps = {
  title: 'Nothing is assigned to you',
  message: 'Work orders show here once a manager gives them to you.',
};

function WorkOrdersScreen(): ReactElement {
  const { business, can } = useBusiness();
  const canManage = can('workOrders.manage');
  const { state, assignee } = useParams<'/work-orders'>();
  const list = useWorkOrders({
    state: WORK_ORDER_STATES.find((known) => known === state),
    view: WORK_ORDER_VIEWS.find((known) => known === state),
    assigneeUserId: canManage ? assignee : undefined,
  });
  const unfiltered = canManage ? NONE_YET : NONE_ASSIGNED;

  return (
    <YardScreen
      title="Work Orders"
      eyebrow={canManage ? business?.name : 'Assigned to you'}
      scroll={false}
      actions={
        canManage && <YardIconButton primary icon="add" label="New work order" onPress={create} />
      }
    >
      <YardList
        list={list}
        minColumnWidth={380}
        header={
          <>
            <YardFilterChips
              label="Status"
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
          </>
        }
        renderItem={(order) => <WorkOrderCard order={order} />}
        empty={{ icon: 'clipboard-outline', ...(state || assignee ? NO_MATCH : unfiltered) }}
      />
    </YardScreen>
  );
}

export default withPermission('workOrders.viewAssigned', WorkOrdersScreen);
