import { randomBytes } from 'node:crypto';
import request from 'supertest';
import { openAccount } from '../billing/accounts';
import { ok } from '../support/accounts';

export const linkTo = (owner, path: string) => ok(owner.post(`${path}/link`));

/** Signed out, and each time from another address, which keeps tests under the limit. */
export const visit = ({ url }, path: string) =>
  request(url)
    .get(path)
    .set('X-Forwarded-For', `127.${[...randomBytes(3)].join('.')}`);

export const urlIn = ({ raw }) => /http:\S+\/s\/[\da-f]{40}/.exec(raw)[0];

export async function mailedAccount(owner, name = 'Acme Paving') {
  const account = await openAccount(owner, name);
  const email = `${name.split(' ')[0].toLowerCase()}@example.com`;
  await ok(owner.patch(account.path, { email }));
  return { ...account, email };
}

/** The sent bill of a counter hire that has come back. */
export async function hireBill(owner, account) {
  const { id, rentals } = await account.contract();
  await ok(owner.post(`/rentals/${rentals[0].id}/check-out`));
  const { invoiceId } = await ok(owner.post(`/rentals/${rentals[0].id}/return`));
  return { ...(await ok(owner.post(`/invoices/${invoiceId}/send`))), contractId: id };
}
