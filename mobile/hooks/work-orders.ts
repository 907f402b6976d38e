import type {
  CompleteWorkOrderRequest,
  CreateWorkOrderRequest,
  Invoice,
  TakeOutOfServiceRequest,
  UpdateWorkOrderRequest,
  WorkOrder,
  WorkOrderQuery,
} from '@rigyard/core';
import {
  completeWorkOrder,
  createWorkOrder,
  deleteWorkOrder,
  fetchWorkOrder,
  fetchWorkOrders,
  invoiceWorkOrder,
  stepWorkOrder,
  takeOutOfService,
  updateWorkOrder,
  type WorkOrderStep,
} from '@/api/work-orders';
import { usePagedList, type PagedList } from './use-paged-list';
import { useListRow, useRecord, type Loaded } from './use-record';
import { useBusiness } from './use-session';
import { useWrite, type Write } from './use-write';

/** Those of the current business. A mechanic or operator gets only their own. */
export function useWorkOrders(query: WorkOrderQuery = {}): PagedList<WorkOrder> {
  const businessId = useBusiness().business?.id ?? '';
  return usePagedList(
    ['work-orders', businessId, query],
    (cursor) => fetchWorkOrders(businessId, { ...query, cursor }),
    { enabled: !!businessId },
  );
}

export function useWorkOrder(id: string): Loaded<WorkOrder> {
  const listRow = useListRow<WorkOrder>();
  return useRecord(['work-order', id], () => fetchWorkOrder(id), {
    seed: () => listRow(['work-orders'], id),
  });
}

export const useCreateWorkOrder = (businessId: string): Write<CreateWorkOrderRequest, WorkOrder> =>
  useWrite((request: CreateWorkOrderRequest) => createWorkOrder(businessId, request));

export const useTakeOutOfService = (machineId: string): Write<TakeOutOfServiceRequest, WorkOrder> =>
  useWrite((request: TakeOutOfServiceRequest) => takeOutOfService(machineId, request));

export const useUpdateWorkOrder = (id: string): Write<UpdateWorkOrderRequest, WorkOrder> =>
  useWrite((request: UpdateWorkOrderRequest) => updateWorkOrder(id, request));

export const useWorkOrderStep = (id: string, step: WorkOrderStep): Write<void, WorkOrder> =>
  useWrite(() => stepWorkOrder(id, step));

export const useCompleteWorkOrder = (id: string): Write<CompleteWorkOrderRequest, WorkOrder> =>
  useWrite((request: CompleteWorkOrderRequest) => completeWorkOrder(id, request));

export const useDeleteWorkOrder = (id: string): Write => useWrite(() => deleteWorkOrder(id));

export const useInvoiceWorkOrder = (id: string): Write<void, Invoice> =>
  useWrite(() => invoiceWorkOrder(id));
