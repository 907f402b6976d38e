import { addListing, rentalIn } from '../api/test/rentals/fixtures';
import { button, expect, field, ok, signUp, signUpOwner, test, text } from './support';

test('a renter filters the marketplace, cancels and deletes a request, and withdraws a rating', async ({
  server,
  openApp,
}) => {
  const [owner, renter] = await Promise.all([signUpOwner(server), signUp(server)]);
  const machine = await addListing(owner, {
    name: 'Cheap compressor',
    category: 'compressor',
    dailyRate: 100,
  });
  await addListing(owner, { name: 'Dear compressor', category: 'compressor', dailyRate: 90000 });
  const rated = await rentalIn('completed', owner, renter, machine);
  await ok(renter.post(`/rentals/${rated.id}/rating`, { stars: 2 }));
  const request = await rentalIn('requested', owner, renter, machine);

  const page = await openApp(renter, '/marketplace');
  await expect(text(page, 'Dear compressor')).toBeVisible();
  const top = async (name) => (await text(page, name).boundingBox())?.y ?? NaN;
  const ratedIsFirst = async () => (await top('Cheap compressor')) < (await top('Dear compressor'));
  await button(page, 'Compressor').click();
  await expect.poll(ratedIsFirst).toBe(false);
  await button(page, 'Sort').click();
  await button(page, 'Best rated').click();
  await expect.poll(ratedIsFirst).toBe(true);
  await button(page, 'Max daily rate').click();
  await field(page, 'Maximum daily rate').fill('2');
  await button(page, 'Show machines').click();
  await expect(text(page, 'Dear compressor')).toBeHidden();
  await expect(text(page, 'Cheap compressor')).toBeVisible();

  await page.goto(`/rentals/${request.id}`);
  await button(page, 'Cancel request').click();
  await button(page, 'Confirm cancellation').click();
  await expect(text(page, 'Cancelled')).toBeVisible();
  await button(page, /^Delete/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect.poll(async () => (await renter.get(`/rentals/${request.id}`)).status).toBe(404);

  await page.goto(`/rentals/${rated.id}/rate`);
  await button(page, 'Withdraw rating').click();
  await button(page, 'Withdraw').click();
  await expect
    .poll(async () => (await ok(renter.get(`/listings/${machine.id}`))).ratingCount)
    .toBe(0);
});

test('an owner declines a request, archives a rental and takes the machine out of service', async ({
  server,
  openApp,
}) => {
  const [owner, renter] = await Promise.all([signUpOwner(server), signUp(server)]);
  const machine = await addListing(owner);
  const done = await rentalIn('completed', owner, renter, machine);
  const request = await rentalIn('requested', owner, renter, machine);

  const page = await openApp(owner, `/rentals/${request.id}`);
  await button(page, 'Decline').click();
  await button(page, 'Decline request').click();
  await expect(text(page, 'Declined')).toBeVisible();

  await page.goto(`/rentals/${done.id}`);
  await button(page, /^Archive/).click();
  await expect.poll(async () => (await ok(owner.get(`/rentals/${done.id}`))).archived).toBe(true);

  await page.goto(`/machines/${machine.id}`);
  await button(page, 'Take out of service').click();
  await field(page, 'Title').fill('Leaking hose');
  await button(page, 'Start work order').click();
  await expect
    .poll(async () => (await ok(owner.get(`/machines/${machine.id}`))).status)
    .toBe('maintenance');
});
