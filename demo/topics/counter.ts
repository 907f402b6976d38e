import type { Contract, Customer, Invoice, Machine } from '@rigyard/core';
import type { Demo, Topic } from '../demo';
import { signedOut, takenBack } from './handovers';
import { sendAndCollect } from './money';

const REGULARS = [
  { name: 'Raccoon River Paving', phone: '+1 515 555 0142', daysToPay: 30 },
  { name: 'Skunk Creek Drainage', phone: '+1 515 555 0177' },
  { name: 'County Roads Department', daysToPay: 45, taxRatePct: 0 },
];
const SITES = ['Water plant, north gate', 'Lot 14, Prairie View', 'Bridge on 260th Street'];
const LENGTHS = [2, 4, 9, 21, 42, 63];

/** Taken as the machines go out, and handed back a week after they return. */
function holdDeposit(demo: Demo, { id, customerId, deposit }: Contract, days: number): void {
  const { manager } = demo.staff;
  const money = { contractId: id, amount: deposit, method: 'card_terminal' };
  demo.after(2, () => manager.post(`/customers/${customerId}/receipts`, money));
  demo.after(days + 8, () => manager.post(`/customers/${customerId}/held/return`, money));
}

async function hire(demo: Demo, customers: Customer[], machines: Machine[]): Promise<void> {
  const { manager } = demo.staff;
  const days = demo.pick(LENGTHS);
  const contract = await manager.post<Contract>(`${demo.yard}/contracts`, {
    customerId: demo.pick(customers).id,
    startDate: demo.day(2),
    endDate: demo.day(days + 1),
    machines: machines.map(({ id }) => ({ machineId: id })),
    charges: demo.oneIn(2)
      ? [{ description: 'Delivery and collection', qty: 2, unitPrice: 9500 }]
      : [],
    reference: `PO ${demo.between(4000, 4999)}`,
    site: demo.pick(SITES),
  });
  const path = `/contracts/${contract.id}`;
  const rentals = contract.rentals.map(({ id }) => ({ rentalId: id }));
  if (contract.deposit > 0) holdDeposit(demo, contract, days);
  demo.after(2, () => manager.post(`${path}/check-out`, signedOut(rentals)));
  // The office gets to each four weeks' bill three days late.
  for (let billed = 28; billed + 3 < days; billed += 28) {
    demo.after(billed + 4, async () => {
      const { id } = await manager.post<Invoice>(`${path}/bill`, { through: demo.day(-3) });
      sendAndCollect(demo, `/invoices/${id}`);
    });
  }
  demo.after(days + 1, async () => {
    const { invoices } = await manager.post<Contract>(`${path}/return`, takenBack(rentals, days));
    sendAndCollect(demo, `/invoices/${invoices.at(-1)?.id}`);
    demo.after(demo.between(1, 6), () => hire(demo, customers, machines));
  });
}

/** Regulars ring up for the machines that are not on the marketplace, two at a time. */
export const counter: Topic = async (demo) => {
  const customers: Customer[] = [];
  for (const details of REGULARS)
    customers.push(await demo.staff.manager.post(`${demo.yard}/customers`, details));
  const unlisted = demo.machines.filter(({ listed }) => !listed);
  while (unlisted.length > 0) await hire(demo, customers, unlisted.splice(0, 2));
};
