import { photoName } from '@rigyard/core';
import sharp from 'sharp';
import { addMachine, addMaintenance, addPlan, sendDocument } from '../machines/fixtures';
import { sendHandoverPhoto } from '../rentals/fixtures';
import { clientOf, ok, signUp, signUpMember, signUpOwner } from '../support';

/** Figures that only invoices and payments hold: no rate, deposit or line of work equals one. */
export const MONEY_FIGURES = {
  hireEarned: 45039,
  rentalSubtotal: 65046,
  rentalTax: 6505,
  rentalTotal: 71551,
  firstPayment: 30011,
  secondPayment: 41540,
  workTotal: 8829,
  credit: 59517,
};

async function rentedAndRated(owner, customer, machineId) {
  const dates = { startDate: '2027-03-10', endDate: '2027-03-12' };
  const { id: rental, contractId: contract } = await ok(
    customer.post('/rentals', { machineId, ...dates }),
  );
  await ok(owner.post(`/rentals/${rental}/approve`));
  await ok(owner.post(`/rentals/${rental}/check-out`));
  const invoice = (await ok(owner.post(`/rentals/${rental}/return`))).invoiceId;
  await ok(owner.post(`/invoices/${invoice}/send`));
  const cash = { amount: MONEY_FIGURES.firstPayment, method: 'cash' };
  const payment = (await ok(owner.post(`/invoices/${invoice}/payments`, cash))).id;
  const card = { amount: MONEY_FIGURES.secondPayment, cardToken: 'test_ok' };
  await ok(customer.post(`/invoices/${invoice}/card-payments`, card));
  const rating = (await ok(customer.post(`/rentals/${rental}/rating`, { stars: 4 }))).id;
  return { rental, contract, invoice, payment, rating };
}

/** A business with one of each kind of record, and one of each kind of caller. */
export async function buildYard(server) {
  const owner = await signUpOwner(server);
  const { yard } = owner;
  const callers = {
    owner,
    manager: await signUpMember(server, owner, 'manager'),
    bookkeeper: await signUpMember(server, owner, 'bookkeeper'),
    mechanic: await signUpMember(server, owner, 'mechanic'),
    // A manager until the money has come in, and so was told of it.
    operator: await signUpMember(server, owner, 'manager'),
    unassigned: await signUpMember(server, owner, 'mechanic'),
    removed: await signUpMember(server, owner, 'manager'),
    customer: await signUp(server),
    rival: await signUpOwner(server),
    nobody: clientOf(server),
  };
  const { mechanic, operator, removed, customer } = callers;
  const post = async (path, body?) => (await ok(owner.post(path, body))).id;
  const first = async (path) => (await ok(owner.get(path))).items[0];

  const machine = await addMachine(owner, {
    dailyRate: 15013,
    deposit: 20007,
    listed: true,
    hourMeter: 10,
  });
  const machineId = machine.id;
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const { photos } = await ok(
    owner.post(`/machines/${machineId}/photos`).attach('file', image, 'a.png'),
  );
  const trade = await rentedAndRated(owner, customer, machineId);

  const lines = [{ kind: 'labour', description: 'Fitting', qty: 2, unitPrice: 4013 }];
  const orderFor = ({ id }) =>
    post(`${yard}/work-orders`, { machineId, title: 'Hose', assigneeUserId: id, lines });
  const [mechanicsOrder, operatorsOrder] = [await orderFor(mechanic), await orderFor(operator)];
  for (const order of [mechanicsOrder, operatorsOrder]) {
    await post(`/work-orders/${order}/start`);
    await post(`/work-orders/${order}/complete`);
    await post(`/work-orders/${order}/generate-invoice`);
  }
  await ok(owner.patch(`/memberships/${operator.membership.id}`, { role: 'operator' }));
  await ok(owner.delete(`/memberships/${removed.membership.id}`));

  const linkTo = async (path) => (await ok(owner.post(`${path}/link`))).token;
  const ids = {
    ...trade,
    link: await linkTo(`/invoices/${trade.invoice}`),
    statementLink: await linkTo(`/customers/${(await first(`${yard}/customers`)).id}`),
    mechanicsOrder,
    operatorsOrder,
    business: owner.business.id,
    mechanicsMembership: mechanic.membership.id,
    machine: machineId,
    request: (
      await ok(
        customer.post('/rentals', { machineId, startDate: '2027-06-01', endDate: '2027-06-01' }),
      )
    ).id,
    photo: photoName(photos[0]),
    handoverPhoto: photoName(
      (await ok(sendHandoverPhoto(owner, { id: trade.rental }, 'out', image))).photos[0],
    ),
    maintenance: (await addMaintenance(owner, machine, { date: '2027-03-01' })).id,
    plan: (await addPlan(owner, [machine], { everyMonths: 6 })).id,
    document: (await ok(sendDocument(owner, machine))).id,
    reading: (await first(`/machines/${machineId}/readings`)).id,
    block: await post(`/machines/${machineId}/blocks`, {
      startDate: '2027-05-01',
      endDate: '2027-05-02',
      reason: 'Paint',
    }),
    receipt: await post(`/customers/${(await first(`${yard}/customers`)).id}/receipts`, {
      amount: MONEY_FIGURES.credit,
      method: 'cheque',
    }),
    draft: await post(`${yard}/invoices`, { customerUserId: customer.id, lines: [] }),
    customerRecord: (await first(`${yard}/customers`)).id,
    savedCharge: await post(`${yard}/saved-charges`, { description: 'Delivery', unitPrice: 9000 }),
    customerKey: encodeURIComponent((await first(`${yard}/customers`)).key),
  };
  return { callers, ids, openOrderFor: orderFor };
}
