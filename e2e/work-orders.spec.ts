import { addMachine } from '../api/test/machines/fixtures';
import { button, expect, field, signUpMember, signUpOwner, test, text } from './support';

test("a mechanic's completed work order becomes a draft invoice of 80.00", async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const mechanic = await signUpMember(server, owner, 'mechanic');
  await addMachine(owner, { name: 'Site dumper' });

  const office = await openApp(owner, '/work-orders');
  await button(office, 'Create Work Order').click();
  await button(office, 'Save').click();
  await expect(text(office, 'Choose a machine.')).toBeVisible();
  await button(office, /^Machine:/).click();
  await text(office, 'Site dumper').click();
  await field(office, 'Title').fill('Leaking hose');
  await button(office, /^Assignee:/).click();
  await text(office, 'Test mechanic').click();
  await button(office, 'Save').click();
  await expect(text(office, 'WO-00001')).toBeVisible();

  const workshop = await openApp(mechanic, '/work-orders');
  await text(workshop, 'Leaking hose').click();
  await button(workshop, 'Start').click();
  await expect(button(workshop, 'Complete')).toBeDisabled();
  await button(workshop, 'Add lines').click();
  await field(workshop, 'Description').fill('Fit new hose');
  await field(workshop, 'Qty').fill('2');
  await field(workshop, 'Unit price').fill('40.00');
  await button(workshop, 'Save').click();
  await button(workshop, 'Complete').click();
  await button(workshop, 'Complete work order').click();
  await expect(text(workshop, 'Completed')).toBeVisible();
  await expect(button(workshop, 'Generate invoice')).toBeHidden();

  await office.reload();
  await button(office, 'Generate invoice').click();
  await expect(office).toHaveURL(/\/invoices\//);
  await expect(text(office, /^Draft$/)).toBeVisible();
  await expect(text(office, /^Subtotal$/).locator('..')).toContainText('$80.00');
  await text(office, 'Open work order').click();
  await expect(button(office, 'Open invoice')).toBeVisible();
});
