import {
  LIMITS,
  type AddDocumentRequest,
  type CreateServicePlanRequest,
  type MachineDocument,
  type Page,
  type ServicePlan,
  type UpdateDocumentRequest,
  type UpdateServicePlanRequest,
  type WorkOrder,
} from '@rigyard/core';
import { uploadForm, type UploadFile } from '@/lib/server/upload-form';
import { api, write, type WriteRequest } from './client';

// A business's plans, and a machine's documents, each fit on one page.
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

export const listDocuments = (machineId: string): Promise<Page<MachineDocument>> =>
  api.get(`/machines/${machineId}/documents`, WHOLE);

export const fetchDocumentFile = (id: string): Promise<ArrayBuffer> =>
  api.bytes(`/documents/${id}/file`);

export interface NewDocument extends AddDocumentRequest {
  file: UploadFile;
}

export async function addDocument(
  machineId: string,
  { file, ...fields }: NewDocument,
): Promise<WriteRequest<MachineDocument>> {
  const form = await uploadForm(file);
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value ?? ''));
  return write.post(`/machines/${machineId}/documents`, form);
}

export const updateDocument = (
  id: string,
  request: UpdateDocumentRequest,
): WriteRequest<MachineDocument> => write.patch(`/documents/${id}`, request);

export const deleteDocument = (id: string): WriteRequest => write.delete(`/documents/${id}`);
