import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { addMachine } from '../api/test/machines/fixtures';
import {
  appFilesKept,
  button,
  expect,
  field,
  ok,
  signIn,
  signUpOwner,
  test,
  text,
} from './support';

test.use({ serviceWorkers: 'allow' });

const maintenanceTab = (page: Page) => page.getByRole('tab', { name: 'Maintenance' });

async function smallPhoto() {
  const create = { width: 60, height: 40, channels: 3, background: 'orange' } as const;
  return {
    name: 'crane.png',
    mimeType: 'image/png',
    buffer: await sharp({ create }).png().toBuffer(),
  };
}

const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** Waits until the app's files and a machine of the fleet are on the device. */
async function readyForNoSignal(page: Page, name: string) {
  await appFilesKept(page);
  await expect.poll(() => stored(page)).toContain(name);
}

async function addRecord(page: Page, description: string) {
  await maintenanceTab(page).click();
  await button(page, 'Add record').click();
  await field(page, 'Description').fill(description);
  await button(page, 'Save').click();
  await expect(button(page, new RegExp(description))).toContainText('Pending');
}

async function editMachine(page: Page, values: Record<string, string>) {
  await button(page, 'Edit').click();
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
  await button(page, 'Save').click();
  await expect(maintenanceTab(page)).toBeVisible();
}

test('check 10: maintenance added offline outlasts a restart and reaches a second device', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const { id } = await addMachine(owner, { name: 'Far digger' });
  const phone = await openApp(owner, '/machines');
  await readyForNoSignal(phone, 'Far digger');

  await server.setSwitches({ offline: true });
  await phone.context().setOffline(true);
  await phone.reload();
  await expect(text(phone, /^Updated .* ago/)).toBeVisible();
  await button(phone, /Far digger/).click();
  await addRecord(phone, 'Greased the boom');

  await phone.reload();
  await expect(text(phone, /^Offline$/)).toBeVisible();
  await expect(button(phone, /Greased the boom/)).toContainText('Pending');

  await server.setSwitches({ loseReplies: 2 });
  await phone.context().setOffline(false);
  await expect(button(phone, /Greased the boom/)).not.toContainText('Pending');
  await expect(text(phone, /^Offline$/)).toBeHidden();

  const office = await openApp(owner, `/machines/${id}/maintenance`);
  await expect(button(office, /Greased the boom/)).toHaveCount(1);
  await expect(button(phone, /Greased the boom/)).toHaveCount(1);
});

test('two tabs queue a machine, its photo and a record, which outlast a 401', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const { id } = await addMachine(owner, { name: 'Old loader' });
  const first = await openApp(owner, '/machines');
  await readyForNoSignal(first, 'Old loader');
  await server.setSwitches({ offline: true });
  const second = await first.context().newPage();
  await second.goto(`/machines/${id}`);
  await addRecord(second, 'New tyres');

  await first.bringToFront();
  await button(first, 'Add machine').click();
  await field(first, 'Name').fill('New crane');
  await button(first, /^Category/).click();
  await button(first, 'Crane').click();
  const chooser = first.waitForEvent('filechooser');
  await button(first, 'Add photos').click();
  await (await chooser).setFiles(await smallPhoto());
  await expect(first.locator('img[src^="blob:"], img[src^="data:"]').first()).toBeVisible();
  await button(first, 'Save').click();
  await addRecord(first, 'Load test');
  await second.close();
  await first.goto('/waiting');
  await expect(text(first, '4 changes waiting')).toBeVisible();

  await server.setSwitches({ refuse: 'unauthenticated' });
  await expect(first).toHaveURL(/sign-in/);
  await server.setSwitches();
  await signIn(first, owner);
  await expect(text(first, 'Everything is sent')).toBeVisible();

  const [crane] = (await ok(owner.get(`${owner.yard}/machines`))).items;
  expect(crane).toMatchObject({ name: 'New crane', photos: [expect.any(String)] });
  for (const machineId of [id, crane.id]) {
    expect((await ok(owner.get(`/machines/${machineId}/maintenance`))).items).toHaveLength(1);
  }
});

test('a clash shows both values and jams nothing, and signing out warns of unsent work', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const { id } = await addMachine(owner, { name: 'Shared truck', dailyRate: 15000 });
  const phone = await openApp(owner, `/machines/${id}`);
  await readyForNoSignal(phone, 'Shared truck');
  await phone.context().setOffline(true);
  await editMachine(phone, { 'Daily rate': '160', Model: 'FMX' });
  await addRecord(phone, 'Brake pads');
  await ok(owner.patch(`/machines/${id}`, { dailyRate: 17500, make: 'Volvo' }));
  await phone.context().setOffline(false);

  await expect(button(phone, /Brake pads/)).not.toContainText('Pending');
  await phone.goto('/waiting');
  await expect(text(phone, '$160.00')).toBeVisible();
  await expect(text(phone, '$175.00')).toBeVisible();
  await button(phone, 'Keep mine').click();
  await expect(text(phone, 'Everything is sent')).toBeVisible();
  const merged = { dailyRate: 16000, make: 'Volvo', model: 'FMX' };
  expect(await ok(owner.get(`/machines/${id}`))).toMatchObject(merged);

  await server.setSwitches({ offline: true });
  await phone.goto(`/machines/${id}`);
  await editMachine(phone, { Model: 'Never sent' });
  await phone.goto('/settings');
  await button(phone, 'Sign out').click();
  await button(phone, 'Erase and sign out').click();
  await expect(phone).toHaveURL(/sign-in/);
  await expect.poll(() => stored(phone)).not.toMatch(/Shared truck|Never sent/);
});

test('a photo out of reach is drawn and then shown, and the gallery follows a new cover', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const { id } = await addMachine(owner);
  const file = await smallPhoto();
  for (let count = 0; count < 5; count++) {
    await ok(owner.post(`/machines/${id}/photos`).attach('file', file.buffer, file.name));
  }
  await server.setSwitches({ offline: true, only: '/photos/' });
  const phone = await openApp(owner, '/machines');
  await readyForNoSignal(phone, 'Mini digger');
  await server.setSwitches({ offline: true });
  await button(phone, /Mini digger/).click();
  await expect(text(phone, /^Offline$/)).toBeVisible();
  const cover = button(phone, /photo 1 of 5/);
  await expect(cover.locator('svg path')).toBeVisible();
  await server.setSwitches();
  await expect(cover.locator('img').last()).toHaveJSProperty('naturalWidth', 60);

  await button(phone, 'Next photo').click();
  await expect(text(phone, '2 / 5')).toBeVisible();
  await button(phone, 'Edit').click();
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Add photos').click();
  await (await chooser).setFiles([file, file]);
  await expect(text(phone, /1 photo left out/)).toBeVisible();
  await button(phone, 'Photo 6').click();
  await button(phone, 'Remove photo').click();
  await expect(text(phone, /1 photo left out/)).toBeHidden();

  await button(phone, 'Photo 4').click();
  await button(phone, 'Make cover').click();
  await button(phone, 'Save').click();
  await expect(text(phone, '1 / 5')).toBeVisible();
  await expect(cover).toBeInViewport({ ratio: 0.9 });
});
