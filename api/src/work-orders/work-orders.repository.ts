import { Injectable } from '@nestjs/common';
import {
  UNFINISHED_WORK_STATES,
  WORK_ORDER_SORTS,
  type WorkOrderQuery,
  type WorkOrderSort,
} from '@rigyard/core';
import {
  alphabetical,
  Keyset,
  undatedLast,
  type KeyPart,
  type KeysetValues,
  type Order,
  type Slice,
} from '../common/keyset';
import { compileOnce, type Params } from '../database/compile-once';
import { Database } from '../database/database';
import {
  aliased,
  allOf,
  isTrue,
  lit,
  oneOf,
  qb,
  type Row,
  type RowOf,
  type Subquery,
} from '../database/sql';
import type { Prisma } from '../database/generated/client';
import { SCHEDULE_COLUMNS } from '../machines/machine.sql';
import { activeMembership } from '../memberships/membership.sql';

const eb = aliased<{ w: 'work_orders' }>();

const ORDERS = qb.selectFrom('work_orders as w').selectAll();

const UNFINISHED = eb('w.state', 'in', oneOf(UNFINISHED_WORK_STATES));

const ITS_INVOICES = eb
  .selectFrom('invoices as i')
  .select('i.id')
  .whereRef('i.source_id', '=', 'w.id');

const detailsOf = (orders: Subquery<Row<'work_orders'>>) =>
  qb
    .selectFrom(orders.as('w'))
    .innerJoin('businesses as b', 'b.id', 'w.business_id')
    .innerJoin('machines as m', 'm.id', 'w.machine_id')
    .leftJoin('users as u', 'u.id', 'w.assignee_user_id')
    .select([
      'w.id',
      'w.seq',
      'w.business_id as businessId',
      'w.machine_id as machineId',
      'm.name as machineName',
      'm.serial',
      'm.unit_number as unitNumber',
      ...SCHEDULE_COLUMNS,
      'w.topic',
      'w.number',
      'w.title',
      'w.description',
      'w.assignee_user_id as assigneeUserId',
      'u.display_name as assigneeName',
      'w.due_date as dueDate',
      'w.state',
      'w.lines',
      'w.archived',
      'w.created_at as createdAt',
      'b.currency',
      ITS_INVOICES.where('i.state', '<>', lit('void')).as('invoiceId'),
      isTrue(eb(ITS_INVOICES.limit(lit(1)), 'is not', null)).as('invoiced'),
    ]);

const DETAILS = detailsOf(ORDERS);

export type WorkOrderRow = RowOf<typeof DETAILS>;

const BY_ID = compileOnce((p: Params<{ id: string }>) => DETAILS.where('w.id', '=', p.id));

const SEQ: KeyPart = [eb.ref('w.seq'), 'whole'];

export const WORK_ORDER_KEYS = new Keyset(WORK_ORDER_SORTS, {
  newest: [SEQ],
  title: [alphabetical(eb.ref('w.title')), SEQ],
  due: [undatedLast(eb.ref('w.due_date')), SEQ],
  state: [[eb.ref('w.state'), 'text'], SEQ],
});

interface PageValues
  extends KeysetValues, Pick<WorkOrderQuery, 'state' | 'assigneeUserId' | 'machineId'> {
  businessId: string;
}

const PAGE = compileOnce(
  (p: Params<PageValues>, order: Order<WorkOrderSort>, view: WorkOrderQuery['view']) => {
    const wanted = allOf(
      eb('w.business_id', '=', p.businessId),
      view === 'unfinished' ? UNFINISHED : eb('w.archived', '=', view === 'archived'),
      p.state && eb('w.state', '=', p.state),
      p.assigneeUserId && eb('w.assignee_user_id', '=', p.assigneeUserId),
      p.machineId && eb('w.machine_id', '=', p.machineId),
    );
    return detailsOf(WORK_ORDER_KEYS.cut(ORDERS.where(wanted), order, p))
      .select(WORK_ORDER_KEYS.key(order))
      .orderBy(WORK_ORDER_KEYS.by(order));
  },
);

@Injectable()
export class WorkOrdersRepository {
  constructor(private readonly db: Database) {}

  byId(id: string): Promise<WorkOrderRow | undefined> {
    return this.db.row(BY_ID({ id }));
  }

  lock(id: string): Promise<WorkOrderRow | undefined> {
    return this.db.row(DETAILS.where('w.id', '=', id).forNoKeyUpdate('w'));
  }

  unfinishedFor(machineId: string, topic: string): Promise<WorkOrderRow | undefined> {
    return this.db.row(
      DETAILS.where('w.machine_id', '=', machineId).where('w.topic', '=', topic).where(UNFINISHED),
    );
  }

  page(
    businessId: string,
    { state, view, assigneeUserId, machineId }: WorkOrderQuery,
    { order, after, take }: Slice<WorkOrderSort>,
  ): Promise<RowOf<typeof PAGE>[]> {
    const values = { businessId, state, assigneeUserId, machineId, after, take };
    return this.db.rows(PAGE(values, order, view));
  }

  inProgressOn(machineId: string): Promise<WorkOrderRow | undefined> {
    return this.db.row(
      DETAILS.where('w.machine_id', '=', machineId)
        .where('w.state', '=', lit('in_progress'))
        .limit(1),
    );
  }

  /** Holds the membership, so that a removal at the same moment finds the order to unassign. */
  holdMember(businessId: string, userId: string): Promise<boolean> {
    return this.db.any(activeMembership(businessId, userId).forShare());
  }

  hasMachine(businessId: string, machineId: string): Promise<boolean> {
    return this.db.any(
      qb
        .selectFrom('machines')
        .select('id')
        .where('id', '=', machineId)
        .where('business_id', '=', businessId),
    );
  }

  async create(data: Prisma.WorkOrderCreateManyInput): Promise<string> {
    return (await this.db.prisma.workOrder.create({ data, select: { id: true } })).id;
  }

  async update(id: string, data: Prisma.WorkOrderUpdateManyMutationInput): Promise<void> {
    await this.db.prisma.workOrder.updateMany({ where: { id }, data });
  }

  async unassign(businessId: string, userId: string): Promise<void> {
    await this.db.run(
      qb
        .updateTable('work_orders as w')
        .set({ assignee_user_id: null })
        .where('w.business_id', '=', businessId)
        .where('w.assignee_user_id', '=', userId)
        .where(UNFINISHED),
    );
  }

  async delete(id: string): Promise<void> {
    await this.db.prisma.workOrder.deleteMany({ where: { id } });
  }
}
