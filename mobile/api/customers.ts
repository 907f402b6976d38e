import type {
  CreateCustomerRequest,
  Customer,
  CustomerListQuery,
  Page,
  SimilarCustomersQuery,
  UpdateCustomerRequest,
} from '@rigyard/core';
import { api, write, type WriteRequest } from './client';

// The id may come from a link.
export const customerPath = (id: string): string => `/customers/${encodeURIComponent(id)}`;

export const listCustomers = (
  businessId: string,
  query: CustomerListQuery,
): Promise<Page<Customer>> => api.get(`/businesses/${businessId}/customers`, query);

export const listSimilarCustomers = (
  businessId: string,
  query: SimilarCustomersQuery,
): Promise<Page<Customer>> => api.get(`/businesses/${businessId}/similar-customers`, query);

export const getCustomer = (id: string): Promise<Customer> => api.get(customerPath(id));

export const createCustomer = (
  businessId: string,
  request: CreateCustomerRequest,
): WriteRequest<Customer> => write.post(`/businesses/${businessId}/customers`, request);

export const updateCustomer = (
  id: string,
  changes: UpdateCustomerRequest,
): WriteRequest<Customer> => write.patch(customerPath(id), changes);

export const deleteCustomer = (id: string): WriteRequest<void> => write.delete(customerPath(id));

export const mergeCustomer = (id: string, intoId: string): WriteRequest<Customer> =>
  write.post(`${customerPath(id)}/merge`, { intoId });
