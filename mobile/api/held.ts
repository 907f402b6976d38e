import type {
  ApplyHeldRequest,
  HeldMoney,
  HeldTotals,
  Page,
  PageQuery,
  Payment,
  SettleHeldRequest,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';
import { customerPath } from './customers';

export const heldPath = (customerId: string): string => `${customerPath(customerId)}/held`;

export const getHeld = (customerId: string): Promise<HeldMoney> =>
  api.get(`${heldPath(customerId)}/balance`);

/** A null business gives what is held for the person themselves. */
export const listHeld = (businessId: string | null, query: PageQuery): Promise<Page<HeldMoney>> =>
  api.get(businessId ? `/businesses/${businessId}/held` : '/me/held', query);

export const getHeldTotals = (businessId: string): Promise<HeldTotals> =>
  api.get(`/businesses/${businessId}/held/totals`);

export const applyHeld = (customerId: string, request: ApplyHeldRequest): WriteRequest<Payment> =>
  write.post(`${heldPath(customerId)}/apply`, request);

export const settleHeld = (
  customerId: string,
  request: SettleHeldRequest,
): WriteRequest<HeldMoney> => write.post(`${heldPath(customerId)}/settle`, request);
