import type {
  BillContractRequest,
  BillContractsRequest,
  CancelContractRequest,
  CheckOutContractRequest,
  Contract,
  ContractQuery,
  CreateContractRequest,
  DraftedBills,
  ExtendContractRequest,
  Invoice,
  Page,
  ReturnContractRequest,
  UpdateContractRequest,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';

/** Each step that some or all of a contract's rentals can take together, with its body. */
export interface ContractSteps {
  'check-out': CheckOutContractRequest;
  return: ReturnContractRequest;
  extend: ExtendContractRequest;
  cancel: CancelContractRequest;
}

export const fetchContracts = (businessId: string, query: ContractQuery): Promise<Page<Contract>> =>
  api.get(`/businesses/${businessId}/contracts`, query);

export const fetchContract = (id: string): Promise<Contract> => api.get(`/contracts/${id}`);

export const createContract = (
  businessId: string,
  request: CreateContractRequest,
): WriteRequest<Contract> => write.post(`/businesses/${businessId}/contracts`, request);

export const updateContract = (
  id: string,
  request: UpdateContractRequest,
): WriteRequest<Contract> => write.patch(`/contracts/${id}`, request);

export const stepContract = <Step extends keyof ContractSteps>(
  id: string,
  step: Step,
  request: ContractSteps[Step],
): WriteRequest<Contract> => write.post(`/contracts/${id}/${step}`, request);

export const billContract = (id: string, request: BillContractRequest): WriteRequest<Invoice> =>
  write.post(`/contracts/${id}/bill`, request);

export const billContracts = (
  businessId: string,
  request: BillContractsRequest,
): WriteRequest<DraftedBills> => write.post(`/businesses/${businessId}/contracts/bill`, request);

export const dismissDeposit = (id: string): WriteRequest<Contract> =>
  write.post(`/contracts/${id}/dismiss-deposit`);
