import { addDays } from '@rigyard/core';
import { addMachine } from '../machines/fixtures';
import { ok, type Account, type Owner } from '../support/accounts';

/** Listed at 150.00 a day with a deposit of 200.00, so three days at 10% tax come to 715.00. */
export const addListing = (owner: Owner, fields = {}) =>
  addMachine(owner, { dailyRate: 15000, deposit: 20000, listed: true, ...fields });

/** With no dates, three days from the business's today. */
export async function requestRental(renter: Account, machine: { id: string }, dates?: object) {
  const { today } = await ok(renter.get(`/listings/${machine.id}`));
  const days = dates ?? { startDate: today, endDate: addDays(today, 2) };
  return ok(renter.post('/rentals', { machineId: machine.id, ...days }));
}

const STEPS = { approved: 'approve', active: 'check-out', returned: 'return' };

/** A new rental, taken as far as `state`. A completed one is paid in cash. */
export async function rentalIn(
  state: 'requested' | keyof typeof STEPS | 'completed',
  owner: Owner,
  renter: Account,
  machine: { id: string },
  dates?: object,
) {
  let rental = await requestRental(renter, machine, dates);
  for (const step of Object.values(STEPS)) {
    if (rental.state === state) return rental;
    rental = await ok(owner.post(`/rentals/${rental.id}/${step}`));
  }
  if (rental.state === state) return rental;
  const invoice = `/invoices/${rental.invoiceId}`;
  const { total } = await ok(owner.post(`${invoice}/send`));
  await ok(owner.post(`${invoice}/payments`, { amount: total, method: 'cash' }));
  return ok(owner.get(`/rentals/${rental.id}`));
}
