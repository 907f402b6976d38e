import {
  handoverPhotoPath,
  type HandoverNoteRequest,
  type HandoverRecord,
  type RentalHandovers,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';

export const fetchHandovers = (rentalId: string): Promise<RentalHandovers> =>
  api.get(`/rentals/${rentalId}/handovers`);

export const fetchHandoverPhoto = (
  rentalId: string,
  photoId: string,
  isSmall: boolean,
): Promise<ArrayBuffer> => api.bytes(`${handoverPhotoPath(rentalId, photoId)}?small=${isSmall}`);

export const addHandoverNote = (
  rentalId: string,
  request: HandoverNoteRequest,
): WriteRequest<HandoverRecord> => write.post(`/rentals/${rentalId}/handovers/notes`, request);
