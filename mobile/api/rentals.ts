import type {
  ApproveRentalRequest,
  Block,
  BookingCalendar,
  CreateBlockRequest,
  CreateRentalRequest,
  Invoice,
  OfferedCredits,
  Page,
  Rental,
  RentalQuery,
  RentalReasonRequest,
  SwapRequest,
  TakeCreditOfferRequest,
  UpdateRentalRequest,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';

/** Each step that a rental can be asked to take, with its body. */
export interface RentalSteps {
  approve: ApproveRentalRequest;
  decline: RentalReasonRequest;
  cancel: RentalReasonRequest;
  swap: SwapRequest;
  'credit-offer/take': TakeCreditOfferRequest;
  'credit-offer/dismiss': void;
  archive: void;
  restore: void;
}

/** With no business, the caller's own rentals. */
export const fetchRentals = (
  businessId: string | undefined,
  query: RentalQuery,
): Promise<Page<Rental>> =>
  api.get(businessId ? `/businesses/${businessId}/rentals` : '/rentals', query);

export const fetchRental = (id: string): Promise<Rental> => api.get(`/rentals/${id}`);

export const fetchCreditOffer = (id: string): Promise<OfferedCredits> =>
  api.get(`/rentals/${id}/credit-offer`);

export const createRental = (request: CreateRentalRequest): WriteRequest<Rental> =>
  write.post('/rentals', request);

export const updateRental = (id: string, request: UpdateRentalRequest): WriteRequest<Rental> =>
  write.patch(`/rentals/${id}`, request);

export const deleteRental = (id: string): WriteRequest => write.delete(`/rentals/${id}`);

export const stepRental = <Step extends keyof RentalSteps>(
  id: string,
  step: Step,
  request: RentalSteps[Step],
): WriteRequest<Rental> => write.post(`/rentals/${id}/${step}`, request ?? undefined);

export const invoiceRental = (id: string): WriteRequest<Invoice> =>
  write.post(`/rentals/${id}/generate-invoice`);

export const fetchBookings = (machineId: string): Promise<BookingCalendar> =>
  api.get(`/machines/${machineId}/bookings`);

export const createBlock = (machineId: string, request: CreateBlockRequest): WriteRequest<Block> =>
  write.post(`/machines/${machineId}/blocks`, request);

export const deleteBlock = (id: string): WriteRequest => write.delete(`/blocks/${id}`);
