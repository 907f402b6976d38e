import type {
  CompleteWorkOrderRequest,
  CreateWorkOrderRequest,
  Invoice,
  Page,
  RecentWork,
  TakeOutOfServiceRequest,
  UpdateWorkOrderRequest,
  WorkOrder,
  WorkOrderQuery,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';

export type WorkOrderStep = 'start' | 'cancel' | 'archive' | 'restore';

export const fetchWorkOrders = (
  businessId: string,
  query: WorkOrderQuery,
): Promise<Page<WorkOrder>> => api.get(`/businesses/${businessId}/work-orders`, query);

export const fetchWorkOrder = (id: string): Promise<WorkOrder> => api.get(`/work-orders/${id}`);

export const fetchRecentWork = (id: string): Promise<RecentWork> =>
  api.get(`/work-orders/${id}/recent-work`);

export const createWorkOrder = (
  businessId: string,
  request: CreateWorkOrderRequest,
): WriteRequest<WorkOrder> => write.post(`/businesses/${businessId}/work-orders`, request);

export const takeOutOfService = (
  machineId: string,
  request: TakeOutOfServiceRequest,
): WriteRequest<WorkOrder> => write.post(`/machines/${machineId}/take-out-of-service`, request);

export const updateWorkOrder = (
  id: string,
  request: UpdateWorkOrderRequest,
): WriteRequest<WorkOrder> => write.patch(`/work-orders/${id}`, request);

export const deleteWorkOrder = (id: string): WriteRequest => write.delete(`/work-orders/${id}`);

export const stepWorkOrder = (id: string, step: WorkOrderStep): WriteRequest<WorkOrder> =>
  write.post(`/work-orders/${id}/${step}`);

export const completeWorkOrder = (
  id: string,
  request: CompleteWorkOrderRequest,
): WriteRequest<WorkOrder> => write.post(`/work-orders/${id}/complete`, request);

export const invoiceWorkOrder = (id: string): WriteRequest<Invoice> =>
  write.post(`/work-orders/${id}/generate-invoice`);
