import { addListing, rentalIn } from '../api/test/rentals/fixtures';
import { button, expect, field, signUp, signUpOwner, test, text } from './support';

const NOW = '2027-03-10T12:00:00Z';
const march = (first, last) => ({ startDate: `2027-03-${first}`, endDate: `2027-03-${last}` });

async function pickDays(page, ...days) {
  for (const day of days) await button(page, new RegExp(` ${day} March 2027`)).click();
}

test('a request that overlaps approved dates is refused with a date conflict', async ({
  server,
  openApp,
}) => {
  await server.setClock('2027-03-08T12:00:00Z');
  const [owner, first, second] = [
    await signUpOwner(server),
    await signUp(server),
    await signUp(server),
  ];
  const machine = await addListing(owner, { name: 'Contested digger' });
  const { id } = await rentalIn('requested', owner, first, machine, march(10, 12));

  const renter = await openApp(second, `/listings/${machine.id}`, {
    viewport: { width: 360, height: 640 },
  });
  await button(renter, 'Request rental').click();
  await pickDays(renter, 12, 14);
  await field(renter, 'Note').fill('Gate 2');

  const yard = await openApp(owner, `/rentals/${id}`);
  await button(yard, 'Approve').click();
  await expect(button(yard, 'Check out')).toBeVisible();

  await button(renter, 'Send request').click();
  await expect(text(renter, /Date conflict.*10 Mar – 12 Mar 2027/)).toBeInViewport({ ratio: 1 });
  await expect(field(renter, 'Note')).toHaveValue('Gate 2');

  await pickDays(renter, 13, 14);
  await expect(text(renter, 'Date conflict')).toBeHidden();
  await button(renter, 'Send request').click();
  await button(renter, 'Edit request').click();
  await pickDays(renter, 13, 15);
  await button(renter, 'Save').click();
  await expect(text(renter, 'Timeline')).toBeVisible();
  await expect(text(renter, '13 Mar – 15 Mar 2027')).toBeVisible();
});

test('a late return asks about a doubtful meter and bills the extra days', async ({
  server,
  openApp,
}) => {
  await server.setClock(NOW);
  const owner = await signUpOwner(server);
  const machine = await addListing(owner, { hourMeter: 1200 });
  await rentalIn('active', owner, await signUp(server), machine, march(10, 12));
  await server.setClock('2027-03-14T12:00:00Z');

  const page = await openApp(owner, `/machines/${machine.id}/rentals`);
  await button(page, 'Block dates').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: / 20 March 2027/ })
    .click();
  await field(page, 'Reason').fill('Inspection');
  await button(page, 'Block these dates').click();
  await expect(text(page, 'Blocked: Inspection')).toBeVisible();

  await button(page, /^Unblock 20 Mar/).click();
  await button(page, 'Unblock').click();
  await expect(text(page, 'Blocked: Inspection')).toBeHidden();
  await expect(button(page, 'Saturday 20 March 2027')).toBeVisible();

  await text(page, 'Rental: Test Renter').click();
  await expect(text(page, 'Overdue')).toBeVisible();
  await button(page, 'Return').click();
  await field(page, 'Hour meter').fill('12100');
  await page.getByRole('switch', { name: /Charge 2 extra days/ }).click();
  await button(page, 'Confirm return').click();
  await button(page, 'Correct it').click();
  await field(page, 'Hour meter').fill('1210');
  await button(page, 'Confirm return').click();
  await expect(text(page, 'Hour meter 1,210 h')).toBeVisible();
  await expect(text(page, '$1,045.00')).toBeVisible();
});

test('a rented machine that is taken out of service shows its open order', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const machine = await addListing(owner);
  await rentalIn('active', owner, await signUp(server), machine);
  const page = await openApp(owner, `/machines/${machine.id}`);
  await button(page, 'Take out of service').click();
  await field(page, 'Title').fill('Cracked boom');
  await button(page, 'Start work order').click();
  await expect(button(page, 'Open WO-00001')).toBeVisible();
  await expect(button(page, 'Take out of service')).toBeHidden();
});
