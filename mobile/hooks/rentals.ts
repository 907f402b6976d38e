import type {
  Block,
  BookingCalendar,
  CreateBlockRequest,
  CreateRentalRequest,
  Invoice,
  Rental,
  RentalQuery,
  RentalSide,
  UpdateRentalRequest,
} from '@rigyard/core';
import {
  createBlock,
  createRental,
  deleteBlock,
  deleteRental,
  fetchBookings,
  fetchRental,
  fetchRentals,
  invoiceRental,
  stepRental,
  updateRental,
  type RentalSteps,
} from '@/api/rentals';
import { usePagedList, type PagedList } from './use-paged-list';
import { useListRow, useRecord, type Loaded } from './use-record';
import { useBusiness } from './use-session';
import { useWrite, type Write } from './use-write';

/** The owner's side is that of the current business. */
export function useRentals(side: RentalSide, query: RentalQuery = {}): PagedList<Rental> {
  const { business, can } = useBusiness();
  const businessId = side === 'owner' ? business?.id : undefined;
  return usePagedList(
    ['rentals', side, businessId, query.machineId, query],
    (cursor) => fetchRentals(businessId, { ...query, cursor }),
    { enabled: side === 'renter' || can('rentals.manage') },
  );
}

export function useRental(id: string): Loaded<Rental> {
  const listRow = useListRow<Rental>();
  return useRecord(['rental', id], () => fetchRental(id), { seed: () => listRow(['rentals'], id) });
}

export const useRequestRental = (): Write<CreateRentalRequest, Rental> => useWrite(createRental);

export const useUpdateRental = (id: string): Write<UpdateRentalRequest, Rental> =>
  useWrite((request: UpdateRentalRequest) => updateRental(id, request));

export const useRentalStep = <Step extends keyof RentalSteps>(
  id: string,
  step: Step,
): Write<RentalSteps[Step], Rental> =>
  useWrite((request: RentalSteps[Step]) => stepRental(id, step, request));

export const useDeleteRental = (id: string): Write => useWrite(() => deleteRental(id));

export const useInvoiceRental = (id: string): Write<void, Invoice> =>
  useWrite(() => invoiceRental(id));

export const useBookings = (machineId: string): Loaded<BookingCalendar> =>
  useRecord(['bookings', machineId], () => fetchBookings(machineId));

export const useBlockDates = (machineId: string): Write<CreateBlockRequest, Block> =>
  useWrite((request: CreateBlockRequest) => createBlock(machineId, request));

export const useUnblockDates = (): Write<string> => useWrite(deleteBlock);
