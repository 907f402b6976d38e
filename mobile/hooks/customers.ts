import {
  diffEdit,
  filterCustomers,
  type CreateCustomerRequest,
  type Customer,
  type CustomerListQuery,
  type SimilarCustomersQuery,
  type UpdateCustomerRequest,
} from '@rigyard/core';
import { useEffect, useState } from 'react';
import * as customers from '@/api/customers';
import { useIsOffline } from '@/store/connection';
import { customerCopy, refreshCustomerCopy } from '@/store/customer-copy';
import { VIEWS_OF, type Touched } from '@/store/query-keys';
import { usePagedList, type PagedList } from './use-paged-list';
import { useListRow, useRecord, type Loaded } from './use-record';
import { SHOWN } from './use-screen-query';
import { pick, useWrite, type Write } from './use-write';

/** With no signal, a list that was never opened is worked out from the device's copy. */
export function useCustomers(
  businessId: string,
  q: string,
  view: CustomerListQuery = {},
): PagedList<Customer> {
  const query = { ...view, q };
  const list = usePagedList(['customers', businessId, query], (cursor) =>
    customers.listCustomers(businessId, { ...query, cursor }),
  );
  const isOffline = useIsOffline();
  const copy = isOffline && (!list.first || list.isOutdated) && customerCopy(businessId);
  if (!copy) return list;
  const items = filterCustomers(copy, query);
  return {
    ...list,
    ...SHOWN,
    items,
    first: { items, nextCursor: null },
    isOutdated: false,
    hasMore: false,
  };
}

export function useKeepCustomersForOffline(businessId: string): void {
  useEffect(() => void refreshCustomerCopy(businessId), [businessId]);
}

export function useCustomer(id: string | null | undefined): Loaded<Customer> {
  const listRow = useListRow<Customer>();
  return useRecord(['customer', id], () => customers.getCustomer(id ?? ''), {
    enabled: !!id,
    seed: () => listRow(['customers'], id ?? ''),
  });
}

export function useSimilarCustomers(businessId: string, query: SimilarCustomersQuery): Customer[] {
  const enabled = Object.values(query).some(Boolean);
  const { data } = useRecord(
    ['similar-customers', businessId, query],
    () => customers.listSimilarCustomers(businessId, query),
    { enabled, keepPrevious: enabled },
  );
  return data?.items ?? [];
}

// By name alone, since a page that was opened by a merged id is cached under that id.
const RECORDS: Touched[] = ['customer', 'customers'];

export const useCreateCustomer = (businessId: string): Write<CreateCustomerRequest, Customer> =>
  useWrite({
    what: 'Adding the customer',
    request: (request) => customers.createCustomer(businessId, request),
    shown: null,
    touches: ['customers'],
  });

/** Sends only what differs from the customer as opened, so a colleague's other edits stand. */
export function useUpdateCustomer(customer: Customer): Write<UpdateCustomerRequest, Customer> {
  const [opened] = useState(customer);
  return useWrite({
    what: `Saving ${customer.name}`,
    request: (edited) =>
      customers.updateCustomer(customer.id, diffEdit(opened, { ...edited }).changes),
    shown: customer,
    touches: [...RECORDS, 'statement'],
  });
}

/** Restores one who is archived. */
export const useArchiveCustomer = ({ id, name, archived }: Customer): Write<void, Customer> =>
  useWrite({
    what: `${archived ? 'Restoring' : 'Archiving'} ${name}`,
    request: () => customers.updateCustomer(id, { archived: !archived }),
    shown: null,
    touches: RECORDS,
  });

export const useDeleteCustomer = (customer: Customer): Write =>
  useWrite({
    what: `Deleting ${customer.name}`,
    request: () => customers.deleteCustomer(customer.id),
    shown: pick(customer, 'id', 'invoiceCount'),
    touches: ['customers'],
  });

export const useMergeCustomer = (merged: Customer, survivor: Customer): Write<void, Customer> =>
  useWrite({
    what: `Merging ${merged.name} into ${survivor.name}`,
    request: () => customers.mergeCustomer(merged.id, survivor.id),
    shown: { ...pick(merged, 'id', 'balance'), account: survivor.userId ?? merged.userId },
    touches: [...VIEWS_OF.money, ...VIEWS_OF.invoices, ...VIEWS_OF.rentals],
  });
