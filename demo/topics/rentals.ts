import type { Machine, Rental } from '@rigyard/core';
import type { Demo, Person, Topic } from '../demo';
import { sendAndCollect, settleDeposit } from './money';
import { rate } from './ratings';
import { lookOver } from './workshop';

const LENGTHS = [2, 2, 3, 3, 5, 5, 7, 7, 10, 14, 21, 28];
const NOTES = [
  '',
  '',
  'We will collect at 7.',
  'Please deliver to the site gate.',
  'For a footing job.',
];

async function takeBack(demo: Demo, rental: Rental, renter: Person): Promise<void> {
  const { manager } = demo.staff;
  const machine = await manager.get<Machine>(`/machines/${rental.machineId}`);
  const { invoiceId } = await manager.post<Rental>(`/rentals/${rental.id}/return`, {
    hourMeter: machine.hourMeter + rental.days * demo.between(3, 7),
    chargeExtraDays: true,
  });
  sendAndCollect(demo, `/invoices/${invoiceId}`, renter, async (invoice) => {
    demo.after(demo.between(1, 3), () => settleDeposit(demo, invoice));
    if (!demo.oneIn(3)) await rate(demo, rental, renter);
  });
  await lookOver(demo, machine, () => awaitRequest(demo, machine));
}

async function answer(demo: Demo, rental: Rental, renter: Person, machine: Machine): Promise<void> {
  const { manager } = demo.staff;
  const path = `/rentals/${rental.id}`;
  if (demo.oneIn(15)) {
    await manager.post(`${path}/decline`, { reason: 'We have no transport that week.' });
    return awaitRequest(demo, machine);
  }
  await manager.post(`${path}/approve`);
  demo.after(3, async () => {
    if (demo.oneIn(20)) {
      await renter.post(`${path}/cancel`, { reason: 'Rained off.' });
      return awaitRequest(demo, machine);
    }
    await manager.post(`${path}/check-out`);
    const daysLate = demo.oneIn(8) ? demo.between(1, 4) : 0;
    demo.after(rental.days - 1 + daysLate, () => takeBack(demo, rental, renter));
  });
}

/** The request comes five days ahead, and is answered in two. */
function awaitRequest(demo: Demo, machine: Machine): void {
  demo.after(demo.between(0, 50), async () => {
    const renter = demo.pick(demo.renters);
    const rental = await renter.post<Rental>('/rentals', {
      machineId: machine.id,
      startDate: demo.day(5),
      endDate: demo.day(4 + demo.pick(LENGTHS)),
      note: demo.pick(NOTES),
    });
    demo.after(2, () => answer(demo, rental, renter, machine));
  });
}

/** The marketplace books only listed machines, so other topics may book the rest freely. */
export const rentals: Topic = (demo) => {
  for (const machine of demo.machines) if (machine.listed) awaitRequest(demo, machine);
};
