import type {
  Business,
  BusinessDetails,
  CreateBusinessRequest,
  UpdateBusinessRequest,
} from '@rigyard/core';
import * as businesses from '@/api/businesses';
import { VIEWS_OF } from '@/store/query-keys';
import { useRecord } from './use-record';
import { chooseBusiness } from './use-session';
import { useWrite, type Write } from './use-write';

export const useBusinessDetails = (id: string): BusinessDetails | undefined =>
  useRecord(['business-details', id], () => businesses.getBusiness(id)).data;

export const useCreateBusiness = (): Write<CreateBusinessRequest, BusinessDetails> =>
  useWrite({
    what: 'Setting up the business',
    request: businesses.createBusiness,
    shown: null,
    touches: ['me'],
    onSaved: ({ id }) => chooseBusiness(id),
  });

export const useUpdateBusiness = (
  business: Business,
): Write<UpdateBusinessRequest, BusinessDetails> =>
  useWrite({
    what: `Saving the details of ${business.name}`,
    request: (request) => businesses.updateBusiness(business.id, request),
    shown: business,
    touches: ['me', 'business-details', 'saved-charges', 'yard-profile', ...VIEWS_OF.machines],
  });

export const useSetLogo = (businessId: string): Write<string, BusinessDetails> =>
  useWrite({
    what: 'Saving the logo',
    request: (uri) => businesses.setLogo(businessId, { uri, name: 'logo.jpg', type: 'image/jpeg' }),
    shown: null,
    touches: ['me', 'yard-profile'],
  });

export const useRemoveLogo = (businessId: string): Write<void, BusinessDetails> =>
  useWrite({
    what: 'Removing the logo',
    request: () => businesses.removeLogo(businessId),
    shown: null,
    touches: ['me', 'yard-profile'],
  });

export const useLeaveBusiness = (): Write<string> =>
  useWrite({
    what: 'Leaving the team',
    request: businesses.leaveBusiness,
    shown: null,
    touches: ['me'],
  });

export const useCloseBusiness = (): Write<string> =>
  useWrite({
    what: 'Closing the business',
    request: businesses.closeBusiness,
    shown: null,
    touches: ['me'],
  });
