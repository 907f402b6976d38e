import { readFile } from 'node:fs/promises';
import { addMachine, addMaintenance } from '../api/test/machines/fixtures';
import { button, expect, field, ok, signUpOwner, test, text } from './support';

async function choose(page, rows: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({ name: 'fleet.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) });
}

const printed = (page) => page.frameLocator('iframe[title="Print"]').locator('body');

test('a spreadsheet is corrected, imported, exported and labelled', async ({ server, openApp }) => {
  const page = await openApp(await signUpOwner(server), '/machines/import');
  const rows = ['Machine;Type;Rate per day;Value', 'Mini digger;Excavator;150,50;42000'];
  await choose(page, [...rows, 'Tower crane;Crane;ask;']);
  await expect(text(page, 'Daily rate "ask": Enter a number.')).toBeVisible();

  await choose(page, [...rows, 'Tower crane;Crane;1.250,00;']);
  await expect(text(page, 'Crane · $1,250.00 a day')).toBeVisible();
  await button(page, /^Value.*Left out/s).click();
  await page.getByRole('dialog').getByText('Purchase price').click();
  await expect(button(page, /^Value.*Purchase price/s)).toBeVisible();
  await button(page, 'Import 2 machines').click();
  await button(page, 'See the fleet').click();
  await expect(text(page, 'Tower crane')).toBeVisible();

  await button(page, 'Import and export').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /Mini digger,excavator,,,,,,,150.50,.*,42000.00/,
  );
  await button(page, 'Print QR labels').click();
  await expect(printed(page).locator('.label svg')).toHaveCount(2);
});

test('a chosen town gives a map, and the service history prints', async ({ server, openApp }) => {
  const owner = await signUpOwner(server);
  const machine = await addMachine(owner, { make: 'Kubota', serial: '000912' });
  await addMaintenance(owner, machine, {
    date: '2026-05-04',
    description: '<b>Tracks</b>',
    cost: 48050,
    hourMeter: 900,
    nextDueHours: 1150,
  });
  const page = await openApp(owner, `/machines/${machine.id}/edit`);
  await field(page, 'Location').fill('North yard, leeds');
  await button(page, /Leeds, United Kingdom/).click();
  await button(page, /^Save/).click();
  await expect(page.getByRole('img', { name: /^Map around 53\./ })).toBeVisible();
  expect((await ok(owner.get(`/machines/${machine.id}`))).locationText).toBe(
    'North yard, Leeds, United Kingdom',
  );

  await page.goto(`/machines/${machine.id}/maintenance`);
  await button(page, 'Service history PDF').click();
  await expect(printed(page)).toContainText(/<b>Tracks<\/b>.*Cost to date\s*\$480\.50/s);
});
