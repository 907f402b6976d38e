import type { BusinessDetails, CreateBusinessRequest, UpdateBusinessRequest } from '@rigyard/core';
import * as businesses from '@/api/businesses';
import { useRecord } from './use-record';
import { chooseBusiness } from './use-session';
import { useWrite, type Write } from './use-write';

export const useIsCurrencyLocked = (id: string): boolean =>
  useRecord(['business-details', id], () => businesses.getBusiness(id)).data?.currencyLocked ??
  false;

export const useCreateBusiness = (): Write<CreateBusinessRequest> =>
  useWrite(async (request) => chooseBusiness((await businesses.createBusiness(request)).id));

export const useUpdateBusiness = (id: string): Write<UpdateBusinessRequest, BusinessDetails> =>
  useWrite((request) => businesses.updateBusiness(id, request));

export const useLeaveBusiness = (): Write<string> => useWrite(businesses.leaveBusiness);

export const useCloseBusiness = (): Write<string> => useWrite(businesses.closeBusiness);
