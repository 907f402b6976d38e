import { addMachine } from '../api/test/machines/fixtures';
import { addWorkOrder } from '../api/test/work-orders/fixtures';
import { button, expect, field, ok, signUpOwner, test, text } from './support';
import { follow } from './support/tour';

test('an empty list leads to the archived records that it hides', async ({ server, openApp }) => {
  const owner = await signUpOwner(server);
  const machine = await addMachine(owner, { name: 'Old roller' });
  const order = `/work-orders/${(await addWorkOrder(owner, machine)).id}`;
  await ok(owner.post(`${order}/cancel`));
  await ok(owner.post(`${order}/archive`));
  await ok(owner.post(`/machines/${machine.id}/archive`));

  const page = await openApp(owner, '/machines');
  await expect(text(page, 'All your machines are archived')).toBeVisible();
  await field(page, 'Search machines').fill('roller');
  await expect(text(page, 'Only archived machines match')).toBeVisible();
  await button(page, 'Show 1 archived machine').click();
  await expect(button(page, /Old roller/)).toContainText('Archived');
  await expect(button(page, 'Status: Archived')).toBeInViewport({ ratio: 1 });

  await follow(page, '/work-orders');
  await button(page, 'Show archived work orders').click();
  await expect(button(page, /Leaking hose/)).toContainText('Archived');
});
