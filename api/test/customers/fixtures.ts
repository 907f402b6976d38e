import { ok, type Owner } from '../support/accounts';

export const addCustomer = (owner: Owner, fields = {}) =>
  ok(owner.post(`${owner.yard}/customers`, { name: 'Acme', ...fields }));

export const merge = (owner: Owner, merged: { id: string }, survivor: { id: string }) =>
  owner.post(`/customers/${merged.id}/merge`, { intoId: survivor.id });
