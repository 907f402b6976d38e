import {
  formatDay,
  formatMoney,
  machineTitle,
  WORK_ORDER_STATE_LABELS,
  type WorkOrder,
  type WorkOrderSort,
  type WorkOrderState,
} from '@rigyard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { YardChip, YardTableRow, type Table } from '@/components/ui';
import type { Tone } from '@/constants/theme';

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

const totalOf = ({ lines, subtotal, currency }: WorkOrder): string | false =>
  lines.length > 0 && formatMoney(subtotal, currency);

export const WORK_ORDER_TABLE: Table<WorkOrder, WorkOrderSort> = {
  label: 'Work orders',
  hrefOf: ({ id }) => `/work-orders/${id}`,
  columns: [
    {
      title: 'Job',
      place: 'title',
      sort: 'title',
      share: 2,
      text: ({ title }) => title,
      under: ({ machine }) => machineTitle(machine),
    },
    {
      title: 'Number',
      place: 'detail',
      sort: 'newest',
      text: ({ number }) => number,
      inRow: ({ number, machine }) => `${number} · ${machineTitle(machine)}`,
    },
    {
      title: 'Assignee',
      place: 'detail',
      share: 1.2,
      text: ({ assigneeName }) => assigneeName ?? 'Unassigned',
    },
    {
      title: 'Due',
      place: 'figure',
      numeric: false,
      sort: 'due',
      text: ({ dueDate }) => dueDate && formatDay(dueDate),
      inRow: ({ dueDate }) => dueDate && `Due ${formatDay(dueDate)}`,
      color: ({ overdue }) => (overdue ? 'red' : 'muted'),
    },
    {
      title: 'Status',
      place: 'status',
      sort: 'state',
      share: 1.6,
      chips: (order) => <WorkOrderChips order={order} />,
    },
    { title: 'Subtotal', numeric: true, optional: true, text: totalOf },
  ],
};

export function WorkOrderCard({ order }: { order: WorkOrder }): ReactElement {
  return <YardTableRow table={WORK_ORDER_TABLE} item={order} />;
}
