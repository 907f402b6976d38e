import type {
  Business,
  CompleteWorkOrderRequest,
  CreateWorkOrderRequest,
  Invoice,
  RecentWork,
  TakeOutOfServiceRequest,
  UpdateWorkOrderRequest,
  WorkOrder,
  WorkOrderQuery,
} from '@rigyard/core';
import {
  completeWorkOrder,
  createWorkOrder,
  deleteWorkOrder,
  fetchRecentWork,
  fetchWorkOrder,
  fetchWorkOrders,
  invoiceWorkOrder,
  stepWorkOrder,
  takeOutOfService,
  updateWorkOrder,
  type WorkOrderStep,
} from '@/api/work-orders';
import { VIEWS_OF, type Touched } from '@/store/query-keys';
import { usePagedList, type PagedList } from './use-paged-list';
import { useListRow, useRecord, type Loaded } from './use-record';
import { useBusiness } from './use-session';
import { pick, useWrite, type Write } from './use-write';

/** Those of the current business. A mechanic or operator gets only their own. */
export function useWorkOrders(query: WorkOrderQuery = {}, enabled = true): PagedList<WorkOrder> {
  const businessId = useBusiness().business?.id ?? '';
  return usePagedList(
    ['work-orders', businessId, query],
    (cursor) => fetchWorkOrders(businessId, { ...query, cursor }),
    { enabled: enabled && !!businessId },
  );
}

export function useWorkOrder(id: string): Loaded<WorkOrder> {
  const listRow = useListRow<WorkOrder>();
  return useRecord(['work-order', id], () => fetchWorkOrder(id), {
    seed: () => listRow(['work-orders'], id),
  });
}

export const useRecentWork = (orderId: string): Loaded<RecentWork> =>
  useRecord(['recent-work', orderId], () => fetchRecentWork(orderId));

const DOING: Record<WorkOrderStep, string> = {
  start: 'Starting',
  cancel: 'Cancelling',
  archive: 'Archiving',
  restore: 'Restoring',
};

const workOf = (order: WorkOrder): Partial<WorkOrder> => pick(order, 'state', 'lines', 'currency');

const touchedBy = ({ id }: WorkOrder): Touched[] => [
  ['work-order', id],
  ...VIEWS_OF.workOrders,
  ...VIEWS_OF.machines,
];

export const useCreateWorkOrder = (
  business: Business | null,
): Write<CreateWorkOrderRequest, WorkOrder> =>
  useWrite({
    what: 'Saving the new work order',
    request: (request) => createWorkOrder(business?.id ?? '', request),
    shown: business && pick(business, 'currency'),
    touches: VIEWS_OF.workOrders,
  });

export const useTakeOutOfService = (machineId: string): Write<TakeOutOfServiceRequest, WorkOrder> =>
  useWrite({
    what: 'Taking the machine out of service',
    request: (request) => takeOutOfService(machineId, request),
    shown: null,
    touches: [...VIEWS_OF.workOrders, ...VIEWS_OF.machines],
  });

export const useUpdateWorkOrder = (order: WorkOrder): Write<UpdateWorkOrderRequest, WorkOrder> =>
  useWrite({
    what: `Saving ${order.number}`,
    request: (request) => updateWorkOrder(order.id, request),
    shown: order,
    touches: touchedBy(order),
  });

export const useWorkOrderStep = (order: WorkOrder, step: WorkOrderStep): Write<void, WorkOrder> =>
  useWrite({
    what: `${DOING[step]} ${order.number}`,
    request: () => stepWorkOrder(order.id, step),
    shown: step === 'cancel' ? workOf(order) : null,
    touches: touchedBy(order),
  });

export const useCompleteWorkOrder = (
  order: WorkOrder,
): Write<CompleteWorkOrderRequest, WorkOrder> =>
  useWrite({
    what: `Completing ${order.number}`,
    request: (request) => completeWorkOrder(order.id, request),
    shown: workOf(order),
    touches: touchedBy(order),
  });

export const useDeleteWorkOrder = (order: WorkOrder): Write =>
  useWrite({
    what: `Deleting ${order.number}`,
    request: () => deleteWorkOrder(order.id),
    shown: workOf(order),
    touches: touchedBy(order),
  });

export const useInvoiceWorkOrder = ({ id, number }: WorkOrder): Write<void, Invoice> =>
  useWrite({
    what: `Drafting the invoice for ${number}`,
    request: () => invoiceWorkOrder(id),
    shown: null,
    touches: [['work-order', id], ...VIEWS_OF.invoices],
  });
