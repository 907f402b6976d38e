import {
  plannedName,
  topicOf,
  type CreateServicePlanRequest,
  type DueItem,
  type ServicePlan,
  type UpdateServicePlanRequest,
  type WorkOrder,
} from '@rigyard/core';
import {
  createPlan,
  deletePlan,
  getPlan,
  joinPlan,
  listPlans,
  orderPlannedWork,
  updatePlan,
} from '@/api/service-plans';
import { refreshFleet } from '@/store/fleet-copy';
import { VIEWS_OF } from '@/store/query-keys';
import { usePagedList, type PagedList } from './use-paged-list';
import { useRecord, type Loaded } from './use-record';
import { useBusiness } from './use-session';
import { pick, useWrite, type Write } from './use-write';

export function usePlans(): PagedList<ServicePlan> {
  const businessId = useBusiness().business?.id ?? '';
  return usePagedList(['service-plans', businessId], () => listPlans(businessId));
}

export const usePlan = (id: string): Loaded<ServicePlan> =>
  useRecord(['service-plan', id], () => getPlan(id));

/** A plan changes machines that no screen shows, and the device's copy of them is used offline. */
const rereadFleet = ({ businessId }: ServicePlan): void => void refreshFleet(businessId, true);

export const useCreatePlan = (businessId: string): Write<CreateServicePlanRequest, ServicePlan> =>
  useWrite({
    what: 'Saving the new service plan',
    request: (request) => createPlan(businessId, request),
    shown: null,
    touches: VIEWS_OF.machines,
    onSaved: rereadFleet,
  });

export const useUpdatePlan = (plan: ServicePlan): Write<UpdateServicePlanRequest, ServicePlan> =>
  useWrite({
    what: `Saving ${plan.name}`,
    request: (request) => updatePlan(plan.id, request),
    shown: plan,
    touches: VIEWS_OF.machines,
    onSaved: rereadFleet,
  });

export const useDeletePlan = (plan: ServicePlan): Write =>
  useWrite({
    what: `Deleting ${plan.name}`,
    request: () => deletePlan(plan.id),
    shown: pick(plan, 'machineIds'),
    touches: VIEWS_OF.machines,
    onSaved: () => rereadFleet(plan),
  });

/** Takes the plan's id. */
export const useJoinPlan = (machineIds: string[]): Write<string, ServicePlan> =>
  useWrite({
    what: 'Adding the machines to the plan',
    request: (planId) => joinPlan(planId, machineIds),
    shown: null,
    touches: VIEWS_OF.machines,
    onSaved: rereadFleet,
  });

export const usePlannedWork = (machineId: string, item: DueItem): Write<void, WorkOrder> =>
  useWrite({
    what: `Making the work order for ${plannedName(item)}`,
    request: () => orderPlannedWork(machineId, topicOf(item)),
    shown: pick(item, 'nextDueDate', 'nextDueHours'),
    touches: VIEWS_OF.workOrders,
  });
