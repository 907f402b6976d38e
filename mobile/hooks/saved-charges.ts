import type { Business, CreateSavedChargeRequest, SavedCharge } from '@rigyard/core';
import * as charges from '@/api/saved-charges';
import { usePagedList, type PagedList } from './use-paged-list';
import { useBusiness } from './use-session';
import { pick, useWrite, type Write } from './use-write';

export function useSavedCharges(): PagedList<SavedCharge> {
  const id = useBusiness().business?.id;
  return usePagedList(['saved-charges', id], () => charges.listSavedCharges(id ?? ''), {
    enabled: !!id,
  });
}

/** Without a charge, it adds one. */
export const useSaveCharge = (
  business: Business,
  charge?: SavedCharge,
): Write<CreateSavedChargeRequest, SavedCharge> =>
  useWrite({
    what: 'Saving the charge',
    request: (request) =>
      charge
        ? charges.updateSavedCharge(charge.id, request)
        : charges.createSavedCharge(business.id, request),
    shown: charge ?? pick(business, 'currency'),
    touches: ['saved-charges'],
  });

export const useDeleteSavedCharge = (): Write<string> =>
  useWrite({
    what: 'Deleting the charge',
    request: charges.deleteSavedCharge,
    shown: null,
    touches: ['saved-charges'],
  });
