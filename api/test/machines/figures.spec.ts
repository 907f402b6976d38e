import { addListing, rentalIn } from '../rentals/fixtures';
import { ok, refusal, signUp, signUpMember, signUpOwner, useServer } from '../support';
import { addMaintenance } from './fixtures';

const server = useServer();

it('counts hire less credits, without deposits or tax, and not for operators', async () => {
  const owner = await signUpOwner(server);
  const machine = await addListing(owner);
  const path = `/machines/${machine.id}`;
  const rental = await rentalIn('active', owner, await signUp(server), machine);
  server.setClock('2027-03-12T12:00:00Z');
  const invoice = `/invoices/${(await ok(owner.post(`/rentals/${rental.id}/return`))).invoiceId}`;
  await ok(owner.post(`${invoice}/send`));
  await ok(owner.post(`${invoice}/credits`, { amount: 5000, reason: 'Late delivery' }));
  await ok(owner.post(`${invoice}/settle-deposit`, { amount: 12000, reason: 'Broken light' }));

  expect((await ok(owner.get(`${path}/figures`))).last12Months).toMatchObject({
    daysOnHire: 3,
    hireBilled: 40000,
  });
  const operator = await signUpMember(server, owner, 'operator');
  expect(await ok(operator.get(`${path}/figures`))).not.toHaveProperty('last12Months');
  expect(await refusal(owner.delete(path))).toEqual([409, 'in_use']);
});

it('keeps the face value of prices and costs when the currency changes', async () => {
  const owner = await signUpOwner(server);
  const machine = await addListing(owner);
  const { id } = await addMaintenance(owner, machine, { date: '2027-03-01', cost: 8050 });
  await ok(owner.patch(owner.yard, { currency: 'JPY' }));
  expect(await ok(owner.get(`/machines/${machine.id}`))).toMatchObject({
    dailyRate: 150,
    deposit: 200,
  });
  await ok(owner.patch(owner.yard, { currency: 'KWD' }));
  expect((await ok(owner.get(`/maintenance/${id}`))).cost).toBe(81000);
});
