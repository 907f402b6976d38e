import { addListing, rentalIn } from '../api/test/rentals/fixtures';
import { button, expect, field, signUp, signUpOwner, test, text } from './support';

test('check 9: a rental is rated once, answered and edited, and a third account sees it', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const renter = await signUp(server);
  const machine = await addListing(owner);
  const rental = await rentalIn('completed', owner, renter, machine);

  const renters = await openApp(renter, `/rentals/${rental.id}`);
  await button(renters, 'Rate').click();
  await field(renters, 'Comment').fill('Started every morning.');
  await button(renters, 'Send rating').click();
  await expect(text(renters, 'Choose 1 to 5 stars.')).toBeVisible();
  await renters.getByRole('radio', { name: '4 stars, Good' }).press('Space');
  await button(renters, 'Send rating').click();
  await expect(text(renters, 'Thank you.')).toBeVisible();
  await renters.reload();
  await expect(text(renters, 'You have already rated this rental.')).toBeVisible();
  await expect(text(renters, 'Started every morning.')).toBeVisible();
  await expect(button(renters, 'Send rating')).toHaveCount(0);

  const owners = await openApp(owner, `/machines/${machine.id}/ratings`);
  await expect(owners.getByTestId('average')).toHaveText('4.0');
  await button(owners, 'Reply').click();
  await field(owners, 'Your reply').fill('Come again.');
  await button(owners, 'Send reply').click();
  await expect(button(owners, 'Edit reply')).toBeVisible();

  await button(renters, 'Edit rating').click();
  await renters.getByRole('radio', { name: '5 stars, Excellent' }).click();
  await button(renters, 'Save rating').click();
  await expect(text(renters, /· Edited/)).toBeVisible();

  const visitors = await openApp(await signUp(server), `/listings/${machine.id}`);
  await expect(visitors.getByTestId('average')).toHaveText('5.0');
  for (const words of ['Test R.', 'Verified rental, 3 days', '· Edited', 'Come again.']) {
    await expect(text(visitors, words)).toBeVisible();
  }
  await button(visitors, '4 stars: 0 ratings').click();
  await expect(text(visitors, 'None with these stars')).toBeVisible();
  await button(visitors, /^Test Yard/).click();
  await expect(text(visitors, 'Started every morning.')).toBeVisible();
  await visitors.getByRole('tab', { name: 'Listings' }).click();
  await expect(text(visitors, '$150.00')).toBeVisible();
});

test('a renter finds a machine by words, dates and town, and rents it', async ({
  server,
  openApp,
}) => {
  await server.setClock('2027-03-10T12:00:00Z');
  const [owner, renter] = [await signUpOwner(server), await signUp(server)];
  const kind = { typeName: 'Micro trencher', make: 'Kubota', model: 'KX040', weeklyRate: 45000 };
  const inLeeds = { ...kind, locationText: 'Leeds', pin: { latitude: 53.8, longitude: -1.5 } };
  for (const name of ['Leeds one', 'Leeds two']) await addListing(owner, { ...inLeeds, name });
  const taken = await addListing(owner, { ...inLeeds, name: 'Leeds three' });
  await rentalIn('approved', owner, await signUp(server), taken, {
    startDate: '2027-03-16',
    endDate: '2027-03-17',
  });
  await addListing(owner, {
    ...kind,
    name: 'London one',
    pin: { latitude: 51.5, longitude: -0.1 },
  });
  await addListing(owner, { name: 'Tower crane', category: 'crane', pin: inLeeds.pin });

  const page = await openApp(renter);
  await page.clock.setSystemTime('2027-03-10T12:00:00Z');
  await page.goto('/marketplace');
  await field(page, 'Search the marketplace').fill('micro trenchers');
  await expect(text(page, '3 available')).toBeVisible();
  await expect(text(page, 'Tower crane')).toBeHidden();
  await button(page, 'Dates').click();
  for (const day of [15, 22]) await button(page, new RegExp(` ${day} March 2027`)).click();
  await button(page, 'Show machines').click();
  await button(page, 'Near').click();
  await field(page, 'Town').fill('Leeds');
  await button(page, /^Leeds, United Kingdom/)
    .first()
    .click();

  const nearest = button(page, /^Micro trencher/i).first();
  await expect(nearest).toContainText(/Leeds two.*2 available.*\$600\.00 for 8 days/);
  await nearest.click();
  await expect(text(page, 'Weekly rate')).toBeVisible();
  await button(page, 'Request rental').click();
  await button(page, 'Send request').click();
  await expect(page).toHaveURL(/rentals\//);

  const owners = await openApp(owner, new URL(page.url()).pathname);
  for (const words of ['15 Mar – 22 Mar 2027', '$880.00', '0 completed']) {
    await expect(text(owners, words)).toBeVisible();
  }
});
