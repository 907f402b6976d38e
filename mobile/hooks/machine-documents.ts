import type { MachineDocument, UpdateDocumentRequest } from '@rigyard/core';
import {
  addDocument,
  deleteDocument,
  fetchDocumentFile,
  listDocuments,
  updateDocument,
  type NewDocument,
} from '@/api/machine-documents';
import { handOverFile } from '@/lib/files/hand-over';
import { VIEWS_OF } from '@/store/query-keys';
import { useFileTask, type FileTask } from './use-file-task';
import { usePagedList, type PagedList } from './use-paged-list';
import { pick, useWrite, type Write } from './use-write';

export const useDocuments = (machineId: string): PagedList<MachineDocument> =>
  usePagedList(['machine-documents', machineId], () => listDocuments(machineId));

export const useDocumentFile = ({ id, name, mediaType }: MachineDocument): FileTask =>
  useFileTask(async () => {
    const ending = mediaType === 'application/pdf' ? 'pdf' : 'jpeg';
    await handOverFile(await fetchDocumentFile(id), `${name}.${ending}`, mediaType);
  });

export const useAddDocument = (machineId: string): Write<NewDocument, MachineDocument> =>
  useWrite({
    what: 'Adding the document',
    request: (document) => addDocument(machineId, document),
    shown: null,
    touches: VIEWS_OF.machines,
  });

export const useUpdateDocument = (
  document: MachineDocument,
): Write<UpdateDocumentRequest, MachineDocument> =>
  useWrite({
    what: `Saving ${document.name}`,
    request: (request) => updateDocument(document.id, request),
    shown: document,
    touches: VIEWS_OF.machines,
  });

export const useDeleteDocument = (document: MachineDocument): Write =>
  useWrite({
    what: `Deleting ${document.name}`,
    request: () => deleteDocument(document.id),
    shown: pick(document, 'name', 'expiresOn'),
    touches: VIEWS_OF.machines,
  });
