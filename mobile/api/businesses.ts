import type { BusinessDetails, CreateBusinessRequest, UpdateBusinessRequest } from '@rigyard/core';
import { api } from './client';

export const createBusiness = (request: CreateBusinessRequest): Promise<BusinessDetails> =>
  api.post('/businesses', request);

export const getBusiness = (id: string): Promise<BusinessDetails> => api.get(`/businesses/${id}`);

export const updateBusiness = (
  id: string,
  request: UpdateBusinessRequest,
): Promise<BusinessDetails> => api.patch(`/businesses/${id}`, request);

export const leaveBusiness = (id: string): Promise<void> => api.post(`/businesses/${id}/leave`);

export const closeBusiness = (id: string): Promise<void> => api.post(`/businesses/${id}/close`);
