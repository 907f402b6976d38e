import type { BusinessDetails, CreateBusinessRequest, UpdateBusinessRequest } from '@rigyard/core';
import { api, write, type WriteRequest } from './client';

export const createBusiness = (request: CreateBusinessRequest): WriteRequest<BusinessDetails> =>
  write.post('/businesses', request);

export const getBusiness = (id: string): Promise<BusinessDetails> => api.get(`/businesses/${id}`);

export const updateBusiness = (
  id: string,
  request: UpdateBusinessRequest,
): WriteRequest<BusinessDetails> => write.patch(`/businesses/${id}`, request);

export const leaveBusiness = (id: string): WriteRequest => write.post(`/businesses/${id}/leave`);

export const closeBusiness = (id: string): WriteRequest => write.post(`/businesses/${id}/close`);
