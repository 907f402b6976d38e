import type { CreateSavedChargeRequest, Page, SavedCharge } from '@rigyard/core';
import { api, write, type WriteRequest } from './client';

export const listSavedCharges = (businessId: string): Promise<Page<SavedCharge>> =>
  api.get(`/businesses/${businessId}/saved-charges`);

export const createSavedCharge = (
  businessId: string,
  request: CreateSavedChargeRequest,
): WriteRequest<SavedCharge> => write.post(`/businesses/${businessId}/saved-charges`, request);

export const updateSavedCharge = (
  id: string,
  request: CreateSavedChargeRequest,
): WriteRequest<SavedCharge> => write.patch(`/saved-charges/${id}`, request);

export const deleteSavedCharge = (id: string): WriteRequest => write.delete(`/saved-charges/${id}`);
