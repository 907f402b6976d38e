import type { BusinessDetails, CreateBusinessRequest, UpdateBusinessRequest } from '@rigyard/core';
import type { UploadFile } from '@/lib/server/upload-form';
import { api, write, type WriteRequest } from './client';

export const createBusiness = (request: CreateBusinessRequest): WriteRequest<BusinessDetails> =>
  write.post('/businesses', request);

export const getBusiness = (id: string): Promise<BusinessDetails> => api.get(`/businesses/${id}`);

export const updateBusiness = (
  id: string,
  request: UpdateBusinessRequest,
): WriteRequest<BusinessDetails> => write.patch(`/businesses/${id}`, request);

export const setLogo = (id: string, file: UploadFile): Promise<WriteRequest<BusinessDetails>> =>
  write.upload(`/businesses/${id}/logo`, file);

export const removeLogo = (id: string): WriteRequest<BusinessDetails> =>
  write.delete(`/businesses/${id}/logo`);

export const leaveBusiness = (id: string): WriteRequest => write.post(`/businesses/${id}/leave`);

export const closeBusiness = (id: string): WriteRequest => write.post(`/businesses/${id}/close`);
