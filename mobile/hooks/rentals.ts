import type {
  Block,
  BookingCalendar,
  CreateBlockRequest,
  CreateRentalRequest,
  Invoice,
  Listing,
  Money,
  OfferedCredits,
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
  fetchCreditOffer,
  fetchRental,
  fetchRentals,
  invoiceRental,
  stepRental,
  updateRental,
  type RentalSteps,
} from '@/api/rentals';
import { VIEWS_OF, type Touched } from '@/store/query-keys';
import { usePagedList, type PagedList } from './use-paged-list';
import { useListRow, useRecord, type Loaded } from './use-record';
import { useBusiness } from './use-session';
import { pick, useWrite, type Write } from './use-write';

/** The owner's side is that of the current business. */
export function useRentals(
  side: RentalSide,
  query: RentalQuery = {},
  enabled = true,
): PagedList<Rental> {
  const { business, can } = useBusiness();
  const businessId = side === 'owner' ? business?.id : undefined;
  return usePagedList(
    ['rentals', side, businessId, query.machineId, query],
    (cursor) => fetchRentals(businessId, { ...query, cursor }),
    { enabled: enabled && (side === 'renter' || can('rentals.view')) },
  );
}

export function useRental(id: string): Loaded<Rental> {
  const listRow = useListRow<Rental>();
  return useRecord(['rental', id], () => fetchRental(id), { seed: () => listRow(['rentals'], id) });
}

/** Filed under the figures that taking it is held to, so that an older preview is never confirmed. */
export const useCreditOffer = ({ id, creditOffer, owed }: Rental): Loaded<OfferedCredits> =>
  useRecord(['credit-offer', id, { creditOffer, owed }], () => fetchCreditOffer(id));

interface StepDeclaration {
  doing: string;
  shown: (keyof Rental)[] | null;
  touches: readonly Touched[];
}

const TERMS: (keyof Rental)[] = ['state', 'startDate', 'endDate', 'total'];

const STEPS: Record<keyof RentalSteps, StepDeclaration> = {
  approve: { doing: 'Approving', shown: [...TERMS, 'note'], touches: VIEWS_OF.bookings },
  decline: { doing: 'Declining', shown: TERMS, touches: [] },
  cancel: {
    doing: 'Cancelling',
    shown: TERMS,
    touches: [...VIEWS_OF.bookings, ...VIEWS_OF.invoices],
  },
  swap: { doing: 'Swapping', shown: TERMS, touches: [...VIEWS_OF.machines, ...VIEWS_OF.bookings] },
  'credit-offer/take': {
    doing: 'Crediting',
    shown: ['creditOffer', 'owed'],
    touches: ['invoice', ...VIEWS_OF.invoices, ...VIEWS_OF.money],
  },
  'credit-offer/dismiss': {
    doing: 'Dismissing the credit on',
    shown: ['creditOffer'],
    touches: [],
  },
  archive: { doing: 'Archiving', shown: null, touches: [] },
  restore: { doing: 'Restoring', shown: null, touches: [] },
};

export const useRequestRental = (
  listing: Listing | undefined,
): Write<CreateRentalRequest, Rental> =>
  useWrite({
    what: `Requesting ${listing?.name}`,
    request: createRental,
    shown: listing
      ? pick(listing, 'dailyRate', 'weeklyRate', 'monthlyRate', 'deposit', 'taxRatePct', 'currency')
      : null,
    touches: VIEWS_OF.rentals,
  });

export const useUpdateRental = (
  id: string,
  rental: Rental | undefined,
): Write<UpdateRentalRequest, Rental> =>
  useWrite({
    what: `Changing the request for ${rental?.machineName}`,
    request: (request) => updateRental(id, request),
    shown: rental ?? null,
    touches: [['rental', id], ...VIEWS_OF.rentals],
  });

export const useRentalStep = <Step extends keyof RentalSteps>(
  rental: Rental,
  step: Step,
  preview?: { billTotal: Money },
): Write<RentalSteps[Step], Rental> =>
  useWrite({
    what: `${STEPS[step].doing} the rental of ${rental.machineName}`,
    request: (request) => stepRental(rental.id, step, request),
    shown: STEPS[step].shown && pick(rental, ...STEPS[step].shown),
    preview,
    touches: ['rental', ...VIEWS_OF.rentals, ...STEPS[step].touches],
  });

export const useDeleteRental = ({ id, machineName }: Rental): Write =>
  useWrite({
    what: `Deleting the rental of ${machineName}`,
    request: () => deleteRental(id),
    shown: null,
    touches: [['rental', id], ...VIEWS_OF.rentals],
  });

export const useInvoiceRental = ({ id, machineName }: Rental): Write<void, Invoice> =>
  useWrite({
    what: `Drafting the invoice for ${machineName}`,
    request: () => invoiceRental(id),
    shown: null,
    touches: [['rental', id], 'rentals', ...VIEWS_OF.invoices],
  });

export const useBookings = (machineId: string): Loaded<BookingCalendar> =>
  useRecord(['bookings', machineId], () => fetchBookings(machineId));

export const useBlockDates = (machineId: string): Write<CreateBlockRequest, Block> =>
  useWrite({
    what: 'Blocking the dates',
    request: (request) => createBlock(machineId, request),
    shown: null,
    touches: [...VIEWS_OF.bookings, 'rentals'],
  });

export const useUnblockDates = (): Write<string> =>
  useWrite({
    what: 'Unblocking the dates',
    request: deleteBlock,
    shown: null,
    touches: [...VIEWS_OF.bookings, 'rentals'],
  });
