import {
  countOf,
  type BillContractRequest,
  type Contract,
  type ContractQuery,
  type CreateContractRequest,
  type DraftedBills,
  type Invoice,
  type Money,
  type UpdateContractRequest,
} from '@rigyard/core';
import * as contracts from '@/api/contracts';
import { VIEWS_OF, type Touched } from '@/store/query-keys';
import { usePagedList, type PagedList } from './use-paged-list';
import { useListRow, useRecord, type Loaded } from './use-record';
import { useBusiness } from './use-session';
import { pick, useWrite, type Write } from './use-write';

export function useContracts(query: ContractQuery, enabled = true): PagedList<Contract> {
  const { business, can } = useBusiness();
  return usePagedList(
    ['contracts', business?.id, query],
    (cursor) => contracts.fetchContracts(business?.id ?? '', { ...query, cursor }),
    { enabled: enabled && can('rentals.view') },
  );
}

export function useContract(id: string, enabled = true): Loaded<Contract> {
  const listRow = useListRow<Contract>();
  return useRecord(['contract', id], () => contracts.fetchContract(id), {
    enabled,
    seed: () => listRow(['contracts'], id),
  });
}

const BILLED: Touched[] = ['rental', ...VIEWS_OF.rentals, ...VIEWS_OF.invoices];
const MOVED: Touched[] = [...BILLED, ...VIEWS_OF.machines, ...VIEWS_OF.bookings];

export const useBookHire = (
  businessId: string,
  quote: Pick<Contract, 'total' | 'deposit' | 'currency'>,
): Write<CreateContractRequest, Contract> =>
  useWrite({
    what: 'Booking the hire',
    request: (request) => contracts.createContract(businessId, request),
    shown: pick(quote, 'currency'),
    preview: pick(quote, 'total', 'deposit'),
    touches: MOVED,
  });

export const useUpdateContract = (contract: Contract): Write<UpdateContractRequest, Contract> =>
  useWrite({
    what: `Saving ${contract.number}`,
    request: (request) => contracts.updateContract(contract.id, request),
    shown: contract,
    touches: MOVED,
  });

const DOING: Record<keyof contracts.ContractSteps, string> = {
  'check-out': 'The check-out on',
  return: 'The return on',
  extend: 'Extending',
  cancel: 'The cancellation on',
};

export const useContractStep = <Step extends keyof contracts.ContractSteps>(
  contract: Contract,
  step: Step,
  preview?: { billTotal: Money },
): Write<contracts.ContractSteps[Step], Contract> =>
  useWrite({
    what: `${DOING[step]} ${contract.number}`,
    request: (request) => contracts.stepContract(contract.id, step, request),
    shown: pick(contract, 'today', 'startDate', 'endDate', 'total'),
    preview,
    touches: MOVED,
  });

export const useBillContract = (
  { id, number }: Contract,
  billTotal: Money,
): Write<BillContractRequest, Invoice> =>
  useWrite({
    what: `Billing ${number}`,
    request: (request) => contracts.billContract(id, request),
    shown: null,
    preview: { billTotal },
    touches: BILLED,
  });

export const useBillContracts = (
  businessId: string,
  chosen: Contract[],
  billTotal: Money,
): Write<void, DraftedBills> =>
  useWrite({
    what: `Billing ${countOf(chosen.length, 'contract')}`,
    request: () =>
      contracts.billContracts(businessId, {
        contracts: chosen.map(({ id }) => ({ contractId: id })),
      }),
    shown: { billTotal },
    touches: BILLED,
  });

export const useDismissDeposit = (contract: Contract): Write<void, Contract> =>
  useWrite({
    what: `Dismissing the deposit of ${contract.number}`,
    request: () => contracts.dismissDeposit(contract.id),
    shown: pick(contract, 'held'),
    touches: VIEWS_OF.rentals,
  });
