import {
  can,
  formatDay,
  formatHours,
  joined,
  machineTitle,
  UNFINISHED_WORK_STATES,
  workOrderAllows,
  type Role,
  type WorkOrder,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { DocumentList } from '@/components/machine-documents/DocumentList';
import {
  YardButton,
  YardCard,
  YardColumns,
  YardDivider,
  YardRow,
  YardSection,
  YardText,
  YardValueRow,
} from '@/components/ui';
import { router } from '@/lib/navigation';
import { RecentWorkCard } from './RecentWorkCard';
import { WorkLinesCard } from './WorkLinesCard';
import { WorkOrderChips } from './work-order-table';
import { WorkOrderOptions } from './WorkOrderOptions';

export function WorkOrderOverview({
  order,
  role,
}: {
  order: WorkOrder;
  role: Role | undefined;
}): ReactElement {
  const { id, machine, machineId, description, dueDate, lines } = order;
  return (
    <>
      <WorkOrderChips order={order} />
      <YardColumns
        main={
          <>
            <YardCard>
              <YardRow
                plain
                icon="construct-outline"
                title={machineTitle(machine)}
                subtitle={joined(
                  machine.serial && `Serial ${machine.serial}`,
                  machine.hourMeter > 0 && formatHours(machine.hourMeter),
                )}
                onPress={
                  can(role, 'machines.view')
                    ? () => router.push(`/machines/${machineId}`)
                    : undefined
                }
              />
              <YardDivider />
              <YardValueRow label="Assignee" value={order.assigneeName ?? 'Unassigned'} />
              {!!dueDate && (
                <YardValueRow
                  label="Due"
                  value={formatDay(dueDate)}
                  color={order.overdue ? 'red' : undefined}
                />
              )}
              {!!description && (
                <>
                  <YardDivider />
                  <YardText>{description}</YardText>
                </>
              )}
            </YardCard>
            {UNFINISHED_WORK_STATES.includes(order.state) && (
              <>
                <RecentWorkCard orderId={id} />
                <DocumentList machineId={machineId} />
              </>
            )}
          </>
        }
        side={
          <>
            <YardSection title="Labour and parts">
              <WorkLinesCard order={order} />
              {workOrderAllows('editLines', order.state, role) && (
                <YardButton
                  variant="outline"
                  label={lines.length === 0 ? 'Add lines' : 'Edit lines'}
                  onPress={() => router.push(`/work-orders/${id}/edit?only=lines`)}
                />
              )}
            </YardSection>
            <WorkOrderOptions order={order} role={role} />
          </>
        }
      />
    </>
  );
}
