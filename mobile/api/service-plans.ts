import {
  LIMITS,
  type CreateServicePlanRequest,
  type Page,
  type ServicePlan,
  type UpdateServicePlanRequest,
  type WorkOrder,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';

// A business's plans fit on one page.
const WHOLE = { limit: LIMITS.pageRows };

export const listPlans = (businessId: string): Promise<Page<ServicePlan>> =>
  api.get(`/businesses/${businessId}/service-plans`, WHOLE);

export const getPlan = (id: string): Promise<ServicePlan> => api.get(`/service-plans/${id}`);

export const createPlan = (
  businessId: string,
  request: CreateServicePlanRequest,
): WriteRequest<ServicePlan> => write.post(`/businesses/${businessId}/service-plans`, request);

export const updatePlan = (
  id: string,
  request: UpdateServicePlanRequest,
): WriteRequest<ServicePlan> => write.patch(`/service-plans/${id}`, request);

export const joinPlan = (id: string, machineIds: string[]): WriteRequest<ServicePlan> =>
  write.post(`/service-plans/${id}/machines`, { machineIds });

export const deletePlan = (id: string): WriteRequest => write.delete(`/service-plans/${id}`);

export const orderPlannedWork = (machineId: string, topic: string): WriteRequest<WorkOrder> =>
  write.post(`/machines/${machineId}/planned-work`, { topic });
