import { machineTitle, type WorkOrder } from '@rigyard/core';
import { Notice, type Audience } from '../common/notice';

const BRIEF = ['title', 'description', 'dueDate'] as const;

type Earlier = Pick<WorkOrder, 'assigneeUserId' | (typeof BRIEF)[number]>;

const about = (order: WorkOrder, byUserId: string, to: Audience, news: string): Notice =>
  new Notice({
    kind: 'workOrder',
    businessId: order.businessId,
    to,
    byUserId,
    title: `${order.number} ${news}`,
    body: `${machineTitle(order.machine)}: ${order.title}`,
    link: `/work-orders/${order.id}`,
  });

/** Without `before`, the order is new. */
export function noticesOfEdit(order: WorkOrder, byUserId: string, before?: Earlier): Notice[] {
  const tell = (member: string | null | undefined, news: string): Notice[] =>
    member ? [about(order, byUserId, { member }, news)] : [];
  if (order.assigneeUserId === before?.assigneeUserId) {
    const hasChanged = BRIEF.some((field) => order[field] !== before[field]);
    return hasChanged ? tell(order.assigneeUserId, 'has changed') : [];
  }
  // A mechanic can no longer open an order that was taken from them.
  const taken = tell(before?.assigneeUserId, 'is no longer yours').map(
    ({ content }) => new Notice({ ...content, link: '/work-orders' }),
  );
  return [...taken, ...tell(order.assigneeUserId, 'is assigned to you')];
}

export const noticeOfEnd = (order: WorkOrder, byUserId: string): Notice =>
  about(order, byUserId, { office: true, member: order.assigneeUserId }, `is ${order.state}`);
