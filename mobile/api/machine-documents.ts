import {
  LIMITS,
  type AddDocumentRequest,
  type MachineDocument,
  type Page,
  type UpdateDocumentRequest,
} from '@rigyard/core';
import { uploadForm, type UploadFile } from '@/lib/server/upload-form';
import { api, write, type WriteRequest } from './client';

// A machine's documents fit on one page.
const WHOLE = { limit: LIMITS.pageRows };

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
