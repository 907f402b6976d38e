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

/** 100.00 a day, 300.00 a week and 800.00 for 4 weeks. */
export const CARD = { dailyRate: 10000, weeklyRate: 30000, monthlyRate: 80000 };

/** Day 1 is the day on which each test starts. */
export const day = (number: number) => addDays('2027-03-10', number - 1);

/** A yard's counter, with one customer. Calls that a test may expect to be refused give the request. */
export async function counterOf(server, owner: Owner, details = {}) {
  const customer = await ok(
    owner.post(`${owner.yard}/customers`, { name: 'Acme Paving', ...details }),
  );
  const ask = (machines, last, fields = {}) =>
    owner.post(`${owner.yard}/contracts`, {
      customerId: customer.id,
      startDate: day(1),
      endDate: day(last),
      machines: machines.map(({ id }) => ({ machineId: id })),
      ...fields,
    });
  const machine = (fields = {}) => addMachine(owner, { ...CARD, ...fields });
  const onDay = (number) => server.setClock(`${day(number)}T12:00:00Z`);
  const act = ({ id }, step, body?) => owner.post(`/rentals/${id}/${step}`, body);
  const send = ({ id }) => ok(owner.post(`/invoices/${id}/send`));
  return {
    customer,
    ask,
    machine,
    onDay,
    act,
    send,
    /** New machines on the card, out from day 1. */
    async out(last, count = 1, fields = {}) {
      const machines = await Promise.all(Array.from({ length: count }, () => machine()));
      return ok(ask(machines, last, { checkOut: true, ...fields }));
    },
    bill: ({ id }, through) => owner.post(`/contracts/${id}/bill`, { through: day(through) }),
    back(rental, number, body?) {
      onDay(number);
      return ok(act(rental, 'return', body));
    },
    async pay(draft) {
      const { id, total } = await send(draft);
      return ok(owner.post(`/invoices/${id}/payments`, { amount: total, method: 'cash' }));
    },
    rental: ({ id }) => ok(owner.get(`/rentals/${id}`)),
    contract: ({ id }) => ok(owner.get(`/contracts/${id}`)),
    earned: async ({ machineId }) =>
      (await ok(owner.get(`/machines/${machineId}/figures`))).last12Months.hireBilled,
  };
}

export const sendHandoverPhoto = (who: Account, rental: { id: string }, direction, photo: Buffer) =>
  who
    .post(`/rentals/${rental.id}/handovers/photos?direction=${direction}`)
    .attach('file', photo, 'photo.png');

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
