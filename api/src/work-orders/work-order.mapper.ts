import {
  can,
  fromTenths,
  totalsOf,
  UNFINISHED_WORK_STATES,
  upcomingOf,
  type Day,
  type Role,
  type WorkOrder,
} from '@rigyard/core';
import { toScheduled } from '../machines/machine.mapper';
import type { WorkOrderRow } from './work-orders.repository';

export const toWorkOrder = (row: WorkOrderRow, role: Role | null, today: Day): WorkOrder => ({
  id: row.id,
  businessId: row.businessId,
  machineId: row.machineId,
  machine: {
    name: row.machineName,
    unitNumber: row.unitNumber,
    serial: row.serial,
    hourMeter: fromTenths(row.meterTenths),
    meterReadOn: row.meterReadOn,
  },
  planned: UNFINISHED_WORK_STATES.includes(row.state) ? upcomingOf(toScheduled(row), today) : [],
  topic: row.topic,
  number: row.number,
  title: row.title,
  description: row.description,
  assigneeUserId: row.assigneeUserId,
  assigneeName: row.assigneeName,
  dueDate: row.dueDate,
  overdue:
    UNFINISHED_WORK_STATES.includes(row.state) && row.dueDate !== null && row.dueDate < today,
  state: row.state,
  lines: row.lines.map(({ kind, description, qty, unitPrice }) => ({
    kind,
    description,
    qty,
    unitPrice,
  })),
  subtotal: totalsOf(row.lines, 0).subtotal,
  currency: row.currency,
  ...(can(role, 'money.manage') && { invoiceId: row.invoiceId, invoiced: row.invoiced }),
  archived: row.archived,
  createdAt: row.createdAt,
});
