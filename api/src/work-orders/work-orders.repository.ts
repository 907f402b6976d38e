import { Injectable } from '@nestjs/common';
import type { Day, WorkLine, WorkOrder, WorkOrderQuery } from '@rigyard/core';
import type { PageWindow } from '../common/paging';
import { Database } from '../database/database';
import type { Prisma } from '../database/generated/client';
import { allOf, sql } from '../database/sql';

export interface WorkOrderRow extends Required<
  Omit<WorkOrder, 'machine' | 'overdue' | 'subtotal'>
> {
  seq: number;
  machineName: string;
  serial: string;
  meterTenths: number;
  meterReadOn: Day | null;
}

const COLUMNS = sql`
  w.id, w.seq, w.business_id AS "businessId", w.machine_id AS "machineId", m.name AS "machineName",
  m.serial, m.meter_tenths AS "meterTenths", m.meter_read_on AS "meterReadOn",
  w.number, w.title, w.description,
  w.assignee_user_id AS "assigneeUserId", u.display_name AS "assigneeName", w.due_date AS "dueDate",
  w.state, w.lines, w.archived, w.created_at AS "createdAt", b.currency,
  (SELECT id FROM invoices WHERE source_id = w.id AND state <> 'void') AS "invoiceId",
  (SELECT id FROM invoices WHERE source_id = w.id LIMIT 1) IS NOT NULL AS invoiced`;

const JOINS = sql`
  JOIN businesses b ON b.id = w.business_id
  JOIN machines m ON m.id = w.machine_id
  LEFT JOIN users u ON u.id = w.assignee_user_id`;

const UNFINISHED = sql`w.state IN ('open', 'in_progress')`;

@Injectable()
export class WorkOrdersRepository {
  constructor(private readonly db: Database) {}

  byId(id: string): Promise<WorkOrderRow | undefined> {
    return this.db.row(sql`SELECT ${COLUMNS} FROM work_orders w ${JOINS} WHERE w.id = ${id}`);
  }

  lock(id: string): Promise<WorkOrderRow | undefined> {
    return this.db.row(sql`
      SELECT ${COLUMNS} FROM work_orders w ${JOINS} WHERE w.id = ${id} FOR NO KEY UPDATE OF w`);
  }

  page(
    businessId: string,
    { state, view, assigneeUserId, machineId }: WorkOrderQuery,
    { after, take }: PageWindow<[number]>,
  ): Promise<WorkOrderRow[]> {
    const filter = allOf(
      sql`w.business_id = ${businessId}`,
      view === 'unfinished' ? UNFINISHED : sql`w.archived = ${view === 'archived'}`,
      state && sql`w.state = ${state}`,
      assigneeUserId && sql`w.assignee_user_id = ${assigneeUserId}`,
      machineId && sql`w.machine_id = ${machineId}`,
      after && sql`w.seq < ${after[0]}`,
    );
    return this.db.rows(sql`
      SELECT ${COLUMNS}
      FROM (SELECT * FROM work_orders w WHERE ${filter} ORDER BY w.seq DESC LIMIT ${take}) w ${JOINS}
      ORDER BY w.seq DESC`);
  }

  linesOf(businessId: string): Promise<{ id: string; lines: WorkLine[] }[]> {
    return this.db.rows(sql`
      SELECT id, lines FROM work_orders WHERE business_id = ${businessId} AND lines <> '[]'
      ORDER BY seq FOR NO KEY UPDATE`);
  }

  /** Holds the business's row, so that its currency cannot change under an order's prices. */
  lockBilling(businessId: string): Promise<{ currency: string; taxRatePct: number }> {
    return this.db.one(sql`
      SELECT currency, tax_rate_pct AS "taxRatePct" FROM businesses WHERE id = ${businessId} FOR SHARE`);
  }

  /** Holds the membership, so that a removal at the same moment finds the order to unassign. */
  async holdMember(businessId: string, userId: string): Promise<boolean> {
    return !!(await this.db.row(sql`
      SELECT id FROM memberships
      WHERE business_id = ${businessId} AND user_id = ${userId} AND status = 'active' FOR SHARE`));
  }

  async hasMachine(businessId: string, machineId: string): Promise<boolean> {
    return !!(await this.db.row(sql`
      SELECT id FROM machines WHERE id = ${machineId} AND business_id = ${businessId}`));
  }

  async create(data: Prisma.WorkOrderCreateManyInput): Promise<string> {
    return (await this.db.prisma.workOrder.create({ data, select: { id: true } })).id;
  }

  async update(id: string, data: Prisma.WorkOrderUpdateManyMutationInput): Promise<void> {
    await this.db.prisma.workOrder.updateMany({ where: { id }, data });
  }

  async unassign(businessId: string, userId: string): Promise<void> {
    await this.db.rows(sql`
      UPDATE work_orders w SET assignee_user_id = NULL
      WHERE business_id = ${businessId} AND assignee_user_id = ${userId} AND ${UNFINISHED}`);
  }

  async delete(id: string): Promise<void> {
    await this.db.prisma.workOrder.deleteMany({ where: { id } });
  }
}
