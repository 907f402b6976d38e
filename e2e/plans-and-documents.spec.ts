import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import {
  addMachine,
  addMaintenance,
  addPlan,
  PDF,
  sendDocument,
} from '../api/test/machines/fixtures';
import { LABOUR } from '../api/test/work-orders/fixtures';
import { appFilesKept, button, expect, field, ok, signUpOwner, test, text } from './support';

const tick = (page, name) => page.getByRole('checkbox', { name });

async function overdueMachine(server) {
  const owner = await signUpOwner(server);
  const machine = await addMachine(owner, { unitNumber: '14' });
  const plan = await addPlan(owner, [machine], { everyMonths: 6 });
  await addMaintenance(owner, machine, {
    date: '2025-01-10',
    planIds: [plan.id],
    nextDueDate: '2025-09-01',
  });
  const path = `/machines/${machine.id}`;
  const due = async () =>
    (await ok(owner.get(`${owner.yard}/maintenance-due`))).items.map(
      ({ name, type }) => name ?? type,
    );
  return { owner, machine, path, due };
}

test('a small job settles nothing unasked, and ticks and photos wait for a signal', async ({
  server,
  openApp,
}) => {
  const { owner, path, due } = await overdueMachine(server);
  const latest = async () => (await ok(owner.get(`${path}/maintenance`))).items[0];
  const page = await openApp(owner, `${path}/maintenance`, { serviceWorkers: 'allow' });
  await button(page, 'Add record').click();
  await field(page, 'Description').fill('Greased pins');
  await expect(tick(page, /^Oil service overdue/)).not.toBeChecked();
  await button(page, 'Save').click();
  await expect.poll(async () => (await latest()).description).toBe('Greased pins');
  expect(await due()).toEqual(['Oil service', 'service']);

  await appFilesKept(page);
  await page.context().setOffline(true);
  await button(page, 'Add record').click();
  await field(page, 'Description').fill('Changed the oil');
  await tick(page, /^Oil service overdue/).click();
  const buffer = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Add photos').click(),
  ]);
  await chooser.setFiles({ name: 'oil.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Photo 1')).toBeVisible();
  await button(page, 'In 3 months').click();
  await button(page, 'Save').click();
  await expect(text(page, 'would replace the service that is set now')).toBeVisible();
  await tick(page, /^Service overdue/).click();
  await button(page, 'Save').click();
  await expect(text(page, /^Oil service due in/)).toBeVisible();
  await expect(button(page, 'Open photo 1')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(async () => (await latest()).photos).toHaveLength(1);
  expect(await due()).toEqual([]);
  expect((await ok(owner.get(path))).photos).toEqual([]);
});

test('the due list makes a work order in one tap, and completing it settles that plan', async ({
  server,
  openApp,
}) => {
  const { owner, due } = await overdueMachine(server);
  const page = await openApp(owner, '/machines/due');
  await expect(text(page, 'Unit 14 · Mini digger')).toBeVisible();
  await button(page, 'Work order').first().click();
  await expect(page).toHaveURL(/work-orders\//);
  const order = new URL(page.url()).pathname;
  await ok(owner.patch(order, { lines: [LABOUR] }));
  await ok(owner.post(`${order}/start`));
  await page.reload();
  await button(page, 'Complete').click();
  await expect(tick(page, /^Oil service overdue/)).toBeChecked();
  await button(page, 'Complete work order').click();
  await expect.poll(due).toEqual(['service']);
});

test('a document is saved to the device as it was stored', async ({ server, openApp }) => {
  const { owner, machine, path } = await overdueMachine(server);
  await ok(sendDocument(owner, machine));
  const page = await openApp(owner, path);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Lifting certificate').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Lifting certificate.pdf');
  expect(readFileSync(await download.path())).toEqual(PDF);
});

test('Select all takes the machines beyond the first page, and a new plan takes them all', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const rows = Array.from({ length: 120 }, (_, index) => `Lift ${index}`);
  const sheet = Buffer.from(['Name', ...rows, 'Roller'].join('\n'));
  await ok(owner.post(`${owner.yard}/machines/import`).attach('file', sheet, 'fleet.csv'));
  const page = await openApp(owner, '/machines?q=lift');
  for (const name of ['Fleet tools', /^Select machines/]) await button(page, name).click();
  await tick(page, /^Select all/).click();
  for (const name of ['Actions (120)', 'Join a service plan', 'New plan'])
    await button(page, name).click();
  await field(page, 'Name').fill('Annual inspection');
  await field(page, 'Months between').fill('12');
  await button(page, 'Save for 120 machines').click();
  await expect(text(page, 'Annual inspection now has 120 machines')).toBeVisible();
});
