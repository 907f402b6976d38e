import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { addMachine, addMaintenance } from '../api/test/machines/fixtures';
import { button, expect, field, ok, signUp, signUpOwner, test, text } from './support';

const dayFromNow = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

async function photo(name: string, background: string, width = 60, height = 40) {
  const buffer = await sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
  return { name, mimeType: 'image/png', buffer };
}

async function chooseFiles(page: Page, label: string, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(files);
}

async function chooseCategory(page: Page, name: string) {
  await button(page, /^Category/).click();
  await button(page, name).click();
}

const tab = (page: Page, name: string) => page.getByRole('tab', { name });

test('check 2: a listed machine is available, and another account finds it', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const page = await openApp(owner, '/machines');
  await button(page, 'Add your first machine').click();
  await field(page, 'Name').fill('Eight-tonne digger');
  await chooseCategory(page, 'Excavator');
  await field(page, 'Daily rate').fill('150.00');
  await page.getByRole('switch', { name: 'Listed on marketplace' }).click();
  await button(page, 'Save').click();

  await expect(tab(page, 'Info')).toBeVisible();
  await button(page, 'Back').click();
  const card = button(page, /Eight-tonne digger/);
  await expect(card).toContainText('Available');
  await expect(card).toContainText('$150.00');

  const market = await openApp(await signUp(server), '/marketplace');
  await expect(button(market, /Eight-tonne digger/)).toContainText('$150.00');
});

test('the Machine Form explains bad input and loses nothing', async ({ server, openApp }) => {
  const owner = await signUpOwner(server);
  await addMachine(owner, { make: 'Kubota', serial: 'KX-4410' });
  const page = await openApp(owner, '/machines');
  await button(page, 'Add machine').click();

  await field(page, 'Year').fill('21');
  await field(page, 'Hour meter').fill('lots');
  await field(page, 'Daily rate').fill('15.0001');
  await field(page, 'Serial number').fill('kx 4410');
  await expect(text(page, 'This serial number is already on Mini digger')).toBeVisible();
  await field(page, 'Make').fill('ku');
  await button(page, 'Kubota').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a name for the machine.')).toBeVisible();
  await expect(text(page, 'Choose a category.')).toBeVisible();
  for (const label of ['Year', 'Hour meter', 'Daily rate']) {
    await expect(field(page, label)).toHaveAttribute('aria-invalid', 'true');
  }

  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  await chooseFiles(page, 'Add photos', { name: 'yard.jpg', mimeType: 'image/jpeg', buffer: heic });
  await expect(text(page, 'yard.jpg could not be read')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Hour meter')).toHaveValue('lots');

  await field(page, 'Name').fill('Second digger');
  await chooseCategory(page, 'Excavator');
  await field(page, 'Year').fill('2021');
  await field(page, 'Hour meter').fill('1250,5');
  await field(page, 'Daily rate').fill('');
  await page.getByRole('switch', { name: 'Listed on marketplace' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'A listed machine needs a daily rate above zero.')).toBeVisible();
  await field(page, 'Daily rate').fill('1.250,50');
  await button(page, 'Save').click();

  const saved = { name: 'Second digger', make: 'Kubota', hourMeter: 1250.5, dailyRate: 125050 };
  await expect
    .poll(async () => (await ok(owner.get(`${owner.yard}/machines`))).items[0])
    .toMatchObject(saved);
});

test('an imported machine gets its photos, and its overdue service is cleared', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const page = await openApp(owner, '/machines');
  await button(page, 'Import a spreadsheet').click();
  const buffer = Buffer.from(
    'Machine,Type,Brand\nSite loader,Loader,Volvo\nTower light,Generator,Atlas\n',
  );
  await chooseFiles(page, 'Choose a file', { name: 'fleet.csv', mimeType: 'text/csv', buffer });
  await button(page, 'Import 2 machines').click();
  await button(page, 'See the fleet').click();
  await field(page, 'Search machines').fill('volvo');
  await expect(button(page, /Tower light/)).toBeHidden();
  await button(page, /Site loader/).click();

  const [{ id }] = (await ok(owner.get(`${owner.yard}/machines?q=volvo`))).items;
  const stored = () => ok(owner.get(`/machines/${id}`));
  await chooseFiles(page, 'Add photos', [
    await photo('side.png', 'orange', 900, 1800),
    await photo('cab.png', 'blue'),
    await photo('bucket.png', 'green'),
  ]);
  await expect.poll(async () => (await stored()).photos).toHaveLength(3);
  const [side, , bucket] = (await stored()).photos;
  const bytes = await (await page.request.get(side)).body();
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 800, height: 1600 });

  await button(page, 'Open Site loader, photo 1 of 3').click();
  const viewer = page.getByRole('dialog');
  await viewer.getByRole('button', { name: 'Next photo' }).click();
  await expect(viewer).toContainText('2 / 3');
  await button(page, 'Close photos').click();

  await button(page, 'Edit').click();
  await button(page, 'Photo 2').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Photo 2').click();
  await button(page, 'Make cover').click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await stored()).photos).toEqual([bucket, side]);

  await addMaintenance(
    owner,
    { id },
    { date: dayFromNow(-100), hourMeter: 1200, nextDueDate: dayFromNow(-8) },
  );
  await page.goto('/machines/due');
  await expect(text(page, /Service overdue by \d days/)).toBeVisible();
  await button(page, 'Record').click();
  await field(page, 'Description').fill('500-hour service');
  await field(page, 'Cost').fill('420');
  await field(page, 'Hour meter').fill('14100');
  await button(page, 'Save').click();
  await button(page, 'Correct it').click();
  await field(page, 'Hour meter').fill('1410');
  await button(page, 'In 500 h').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Nothing is due')).toBeVisible();

  await page.goto(`/machines/${id}/maintenance`);
  await expect(text(page, 'Service due in 500 h')).toBeVisible();
  await expect(text(page, '$2.00')).toBeVisible();
  await button(page, /500-hour service/).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete record').click();
  await expect(text(page, /Service overdue by \d days/)).toBeVisible();
});
