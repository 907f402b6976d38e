import { toDataURL } from 'qrcode';
import sharp from 'sharp';
import { addMaintenance, sendDocument } from '../api/test/machines/fixtures';
import { addListing, rentalIn } from '../api/test/rentals/fixtures';
import { addWorkOrder } from '../api/test/work-orders/fixtures';
import {
  button,
  expect,
  field,
  ok,
  signUp,
  signUpMember,
  signUpOwner,
  test,
  text,
} from './support';

async function addPhoto(page, background: string) {
  const buffer = await sharp({ create: { width: 80, height: 60, channels: 3, background } })
    .png()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove photo 1')).toBeVisible();
}

/** Gives the page a camera that looks at this machine's label. */
async function holdUpLabel(page, { id }) {
  const label = await toDataURL(`https://yard.example/machines/${id}`, {
    errorCorrectionLevel: 'Q',
    scale: 6,
  });
  await page.evaluate(async (src) => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    const view = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    setInterval(() => view.getContext('2d').drawImage(image, 160, 80), 100);
    navigator.mediaDevices.getUserMedia = async () => view.captureStream();
  }, label);
}

test('a scanned machine goes out signed for, and comes back damaged', async ({
  server,
  openApp,
}) => {
  test.slow();
  const [owner, renter] = [await signUpOwner(server), await signUp(server)];
  await ok(owner.patch(owner.yard, { terms: 'Return it full and clean.' }));
  const machine = await addListing(owner, { unitNumber: '14' });
  const rental = await rentalIn('approved', owner, renter, machine);
  const page = await openApp(owner);
  const press = async (...names: (string | RegExp)[]) => {
    for (const name of names) await button(page, name).last().click();
  };

  await test.step('out', async () => {
    await holdUpLabel(page, machine);
    await press('Scan a label');
    await press('Check out', 'Fuel, photos and signature', 'Full');
    await addPhoto(page, 'orange');
    await field(page, 'Signed by').fill('Site foreman');
    await press('Take a signature');
    await expect(text(page, 'Return it full and clean.')).toBeVisible();
    const { x, y } = await page.getByRole('img', { name: 'Signature' }).boundingBox();
    await page.mouse.move(x + 40, y + 120);
    await page.mouse.down();
    await page.mouse.move(x + 120, y + 30, { steps: 3 });
    await page.mouse.move(x + 240, y + 130, { steps: 3 });
    await page.mouse.up();
    await press('Use signature');
    await press('Confirm check-out');
    await expect(button(page, 'Return')).toBeVisible();
  });

  await test.step('a photo with no signal', async () => {
    await press(/^Test Renter/);
    await expect(button(page, 'Check-out photo 1').locator('img')).toBeVisible();
    await page.context().setOffline(true);
    await button(page, 'New photos').first().click();
    await addPhoto(page, 'teal');
    await press('Add to the record');
    await expect(text(page, 'Not sent yet')).toBeVisible();
    await page.context().setOffline(false);
    await expect(button(page, 'Check-out photo 2')).toBeVisible();
  });

  await test.step('back, with a charge and a work order', async () => {
    await press('Return', 'Fuel, photos and signature', '¼');
    await expect(button(page.getByRole('dialog'), 'Check-out photo 2')).toBeVisible();
    await addPhoto(page, 'brown');
    await field(page, 'Condition').fill('Lamp & guard broken');
    await page.getByRole('switch', { name: 'It needs work' }).click();
    await press('Charge for fuel or damage', 'Add a charge');
    await field(page, 'Description').fill('Lamp');
    await field(page, 'Unit price').fill('50');
    await expect(page.getByRole('dialog')).toContainText('Draft invoice$770.00');
    await press('Confirm return');
    await expect(text(page, 'New work order')).toBeVisible();
    await expect(field(page, 'Job description')).toHaveValue('Lamp & guard broken');
  });

  await test.step('the renter sees it, and the label gives them the listing', async () => {
    const theirs = await openApp(renter, `/rentals/${rental.id}`);
    await expect(text(theirs, 'Site foreman')).toBeVisible();
    await button(theirs, 'Return photo 1').click();
    await expect(text(theirs, /It matches its seal/)).toBeVisible();
    await button(theirs, 'Close').click();
    await button(theirs, 'Print the handover').click();
    await button(theirs, 'Print').click();
    await expect(theirs.frameLocator('iframe').locator('img[src^="data:image/jpeg"]')).toHaveCount(
      3,
    );
    await theirs.goto(`/machines/${machine.id}`);
    await expect(theirs).toHaveURL(new RegExp(`/listings/${machine.id}`));
  });
});

test('a unit number takes a mechanic to the order, with recent work and manuals', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  const mechanic = await signUpMember(server, owner, 'mechanic');
  const machine = await addListing(owner, { unitNumber: 'EX-14', serial: 'SN-7', hourMeter: 900 });
  await addMaintenance(owner, machine, { date: '2026-03-01', cost: 32000 });
  await ok(sendDocument(owner, machine, { name: 'Workshop manual' }));
  await addWorkOrder(owner, machine, { assigneeUserId: mechanic.id, lines: [] });
  const page = await openApp(mechanic, '/scan');
  await field(page, 'Unit number').fill('15');
  await expect(async () => {
    await button(page, 'Find it').click();
    await expect(text(page, /no unfinished work order/)).toBeVisible({ timeout: 500 });
  }).toPass();
  await field(page, 'Unit number').fill('ex 14');
  await button(page, 'Find it').click();
  for (const words of [/SN-7 · 900/, 'Oil and filters', 'Workshop manual'])
    await expect(text(page, words)).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('$');
});
