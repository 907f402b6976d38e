import { button, expect, field, signUp, signUpOwner, test, text } from './support';

async function openSection(page, name) {
  const corner = button(page, /^(Back|Open menu)$/).last();
  while ((await corner.getAttribute('aria-label')) === 'Back') {
    const left = page.url();
    await corner.click();
    await expect(page).not.toHaveURL(left);
  }
  await button(page, 'Open menu').click();
  await page.getByRole('link', { name }).click();
}

const figure = (page, label) => text(page, new RegExp(`^${label}`)).locator('..');

test('a machine is listed, rented, invoiced, paid for and rated', async ({ server, openApp }) => {
  await server.setClock('2027-03-10T12:00:00Z');
  const owner = await openApp(await signUpOwner(server));
  const renter = await openApp(await signUp(server));

  await test.step('the owner lists a machine', async () => {
    await openSection(owner, 'Machines');
    await button(owner, 'Add machine').first().click();
    await field(owner, 'Name').fill('Tracked digger');
    await button(owner, /^Category:/).click();
    await owner.getByRole('dialog').getByText('Excavator').click();
    await field(owner, 'Daily rate').fill('150.00');
    await field(owner, 'Deposit').fill('200.00');
    await owner.getByRole('switch', { name: 'Listed on marketplace' }).click();
    await button(owner, 'Save').click();
    await expect(button(owner, 'Edit')).toBeVisible();
    await button(owner, 'Back').click();
    await expect(button(owner, /Tracked digger/)).toContainText('Available');
  });

  await test.step('the renter finds it and asks for three days', async () => {
    await openSection(renter, 'Marketplace');
    await expect(button(renter, /Tracked digger/)).toContainText('$150.00');
    await button(renter, /Tracked digger/).click();
    await button(renter, 'Request rental').click();
    await button(renter, / 10 March 2027/).click();
    await button(renter, / 12 March 2027/).click();
    await expect(figure(renter, 'Full price')).toContainText('$715.00');
    await button(renter, 'Send request').click();
    await expect(text(renter, 'Waiting for Test Yard')).toBeVisible();
  });

  await test.step('the owner approves, checks out, takes it back and sends the invoice', async () => {
    await openSection(owner, 'Rentals');
    await button(owner, /Tracked digger/).click();
    for (const name of [
      'Approve',
      'Check out',
      'Confirm check-out',
      'Return',
      'Confirm return',
      'Open invoice',
    ]) {
      await button(owner, name).click();
    }
    await expect(figure(owner, 'Subtotal')).toContainText('$650.00');
    await expect(figure(owner, 'Tax')).toContainText('$65.00');
    await expect(figure(owner, 'Total')).toContainText('$715.00');
    await button(owner, 'Send').click();
    await button(owner, 'Send invoice').click();
  });

  await test.step('300.00 is paid in cash, and 500.00 more is refused', async () => {
    const recordCash = async (amount) => {
      await button(owner, 'Record cash payment').click();
      await field(owner, 'Amount').fill(amount);
      await button(owner, 'Record payment').click();
    };
    await recordCash('300.00');
    await expect(text(owner, 'Partially paid')).toBeVisible();
    await expect(owner.getByTestId('balance')).toContainText('$415.00');
    await recordCash('500.00');
    await expect(owner.getByRole('dialog').getByRole('alert').first()).toContainText('$415.00');
  });

  await test.step('the renter pays the rest by card, which completes the rental', async () => {
    await renter.reload();
    await button(renter, 'Open invoice').click();
    await button(renter, 'Pay by card').click();
    await field(renter, 'Card number').fill('4242 4242 4242 4242');
    await button(renter, 'Pay $415.00').click();
    await expect(renter).toHaveURL(/\/rate$/);
    await owner.reload();
    await expect(owner.getByTestId('balance')).toContainText('$0.00');
    await openSection(owner, 'Rentals');
    await expect(button(owner, /Tracked digger/)).toContainText('Completed');
  });

  await test.step('the rating shows on the marketplace', async () => {
    await renter.getByRole('radio', { name: /^4 stars/ }).click();
    await button(renter, 'Send rating').click();
    await expect(button(renter, 'Send rating')).toBeHidden();
    await openSection(owner, 'Marketplace');
    await expect(
      button(owner, /Tracked digger/).getByRole('img', { name: '4.0 out of 5, 1 rating' }),
    ).toBeVisible();
  });
});
