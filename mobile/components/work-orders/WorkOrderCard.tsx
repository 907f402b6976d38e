import {
  formatDay,
  WORK_ORDER_STATE_LABELS,
  type WorkOrder,
  type WorkOrderState,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardCard, YardChip, YardText } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { router } from '@/lib/navigation';

const TONES: Record<WorkOrderState, Tone> = {
  open: 'blue',
  in_progress: 'amber',
  completed: 'green',
  cancelled: 'grey',
};

export function WorkOrderChips({ order }: { order: WorkOrder }): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap gap-2">
      <YardChip tone={TONES[order.state]} label={WORK_ORDER_STATE_LABELS[order.state]} />
      {order.overdue && <YardChip tone="red" label="Overdue" />}
      {!!order.invoiceId && <YardChip tone="grey" label="Invoiced" />}
      {order.archived && <YardChip tone="grey" label="Archived" />}
    </View>
  );
}

export function WorkOrderCard({ order }: { order: WorkOrder }): ReactElement {
  const { id, number, title, machine, assigneeName, dueDate } = order;
  return (
    <YardCard className="grow gap-1" onPress={() => router.push(`/work-orders/${id}`)}>
      <YardText variant="label" numberOfLines={1}>{`${number} · ${machine.name}`}</YardText>
      <YardText variant="strong" numberOfLines={2}>
        {title}
      </YardText>
      <YardText variant="caption" numberOfLines={2} className="grow pb-2">
        {[assigneeName ?? 'Unassigned', dueDate && `Due ${formatDay(dueDate)}`]
          .filter(Boolean)
          .join(' · ')}
      </YardText>
      <WorkOrderChips order={order} />
    </YardCard>
  );
}
