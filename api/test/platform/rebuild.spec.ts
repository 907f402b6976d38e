import { Checks } from '../../src/common/checks';
import { problemsFound } from '../billing/books';
import { sentInvoice } from '../billing/fixtures';
import { addMaintenance } from '../machines/fixtures';
import { addListing, rentalIn } from '../rentals/fixtures';
import { ok, signUp, signUpOwner, useServer } from '../support';

const server = useServer();
let seenByOwner;

beforeAll(async () => {
  const owner = await signUpOwner(server, { name: 'North Yard' });
  const renter = await signUp(server);
  const machine = await addListing(owner, { hourMeter: 120 });
  await addMaintenance(owner, machine, { date: '2027-03-01', nextDueDate: '2027-03-12' });
  const rate = async (rented, stars) => {
    const { id } = await rentalIn('completed', owner, renter, rented);
    return ok(renter.post(`/rentals/${id}/rating`, { stars }));
  };
  await rate(machine, 4);
  const withdrawn = await rate(await addListing(owner, { name: 'Roller' }), 1);
  await ok(renter.delete(`/ratings/${withdrawn.id}`));
  await rentalIn('active', owner, renter, machine);
  await sentInvoice(owner);
  const views = [
    'machines',
    'maintenance-due',
    'ratings',
    'rating-trend',
    'money-summary',
    'invoice-totals',
    'invoices?from=2027-03-01',
    'customers',
  ];
  seenByOwner = () => Promise.all(views.map((view) => ok(owner.get(`${owner.yard}/${view}`))));
});

it.each([
  ['UPDATE rating_tallies SET stars_2 = 1', 'Roller: The rating totals do not match'],
  ['DELETE FROM rating_tallies', 'The rating totals do not match'],
  ['DELETE FROM market_entries', 'The marketplace search does not match'],
  ['INSERT INTO counter_tallies SELECT id, 1 FROM businesses', 'The rating totals do not match'],
  ['UPDATE rating_months SET unanswered = 0', 'The rating trend does not match'],
  [
    'UPDATE rentals SET rated = false',
    'Roller: The rental from 2027-03-10 is wrong about whether it was rated',
  ],
  ['UPDATE rentals SET to_invoice = true', 'RC-00001: What it has earned or has left to bill'],
  ['DELETE FROM hire_earnings', 'RC-00001: What it has earned or has left to bill'],
  ['UPDATE contracts SET running = true', 'RC-00001: What it has earned or has left to bill'],
  ["UPDATE machines SET status = 'available'", 'Mini digger: Its status does not follow'],
  ['UPDATE machines SET status_reason = NULL', 'Mini digger: Its status does not follow'],
  ['UPDATE machines SET meter_tenths = 5', 'Mini digger: Its hour meter does not follow'],
  ["UPDATE machines SET schedule = '[]'", 'Mini digger: Its maintenance schedule does not follow'],
  ['DELETE FROM maintenance_plans', 'Mini digger: Its maintenance schedule does not follow'],
  ['DELETE FROM money_days', 'The totals of 2027-03-10 do not match'],
  ['DELETE FROM movement_sums', 'The totals by method and tax rate do not match'],
  ['DELETE FROM invoice_sums', 'The invoice totals do not match'],
  ['UPDATE customers SET invoice_count = 9', 'The list of customers does not match'],
  ['DELETE FROM customer_sums', 'The customers’ balances do not match'],
  ['DELETE FROM customer_dues', 'What customers have overdue does not match'],
])('after %s, verify names the fault and rebuild puts it right', async (damage, finding) => {
  const before = await seenByOwner();
  expect(await problemsFound(server)).toEqual([]);
  await server.sql(damage);
  expect((await problemsFound(server)).join('\n')).toContain(`North Yard: ${finding}`);
  await server.app.get(Checks).rebuild();
  expect(await problemsFound(server)).toEqual([]);
  expect(await seenByOwner()).toEqual(before);
});
