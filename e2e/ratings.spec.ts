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
