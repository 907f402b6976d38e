import { once } from 'node:events';
import { createServer, request } from 'node:http';
import sharp from 'sharp';
import { addMachine } from '../api/test/machines/fixtures';
import { appFilesKept, button, expect, signIn, signUpOwner, test, text } from './support';

test.use({ serviceWorkers: 'allow' });

const heading = (page) => page.getByRole('heading', { level: 1 });

/** The network between a phone and the server. With `page` set, that is its answer to everything. */
async function networkTo({ url }) {
  const network = { url: '', page: '' };
  const proxy = createServer((asked, answer) => {
    if (network.page) return answer.setHeader('Content-Type', 'text/html').end(network.page);
    const onward = request(url + asked.url, { method: asked.method, headers: asked.headers });
    onward.on('response', (got) => got.pipe(answer.writeHead(got.statusCode, got.headers)));
    asked.pipe(onward).on('error', () => answer.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  return Object.assign(network, { url: `http://127.0.0.1:${proxy.address().port}` });
}

test('the web app installs, outlasts a Wi-Fi portal and offers an upgrade', async ({
  server,
  openApp,
}) => {
  const network = await networkTo(server);
  const page = await openApp(await signUpOwner(server), '/settings', { baseURL: network.url });
  await expect(text(page, 'Add Rigyard to your Home Screen')).toBeVisible();
  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display]).toEqual([[], 'standalone']);
  for (const side of [192, 512]) {
    const icon = await page.request.get(icons.find(({ sizes }) => sizes === `${side}x${side}`).src);
    expect(await sharp(await icon.body()).metadata()).toMatchObject({ width: side, height: side });
  }

  await appFilesKept(page);
  network.page = '<h1>Accept the terms to go online</h1>';
  for (const [path, title] of [
    ['/settings', 'Settings'],
    ['/machines/new', 'New machine'],
  ]) {
    await page.goto(path);
    await expect(heading(page)).toHaveText(title);
  }
  await expect(button(page, 'Reload')).toBeHidden();

  network.page = '<script src="/_expo/static/js/web/index-newer.js"></script>';
  await expect(async () => {
    await page.evaluate(() => dispatchEvent(new Event('online')));
    await expect(text(page, 'A new version is ready')).toBeVisible({ timeout: 1000 });
  }).toPass();
  network.page = '';
  await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
  await expect(heading(page)).toHaveText('New machine');
  await expect(button(page, 'Reload')).toBeHidden();
});

test('lasting storage is asked for once signed in, and its failure stops nothing', async ({
  server,
  openApp,
}) => {
  const page = await openApp(undefined, '/machines', {
    beforeLoad: () => {
      navigator.storage.persist = async () => {
        sessionStorage.asked = Number(sessionStorage.asked ?? 0) + 1;
        throw new TypeError('Storage is turned off');
      };
    },
  });
  const timesAsked = () => page.evaluate(() => Number(sessionStorage.asked ?? 0));
  expect(await timesAsked()).toBe(0);
  await signIn(page, await signUpOwner(server));
  await button(page, 'Add machine').click();
  await expect(heading(page)).toHaveText('New machine');
  expect(await timesAsked()).toBe(1);
});

test('an accent stands over its own letter', async ({ openApp }) => {
  const page = await openApp(undefined, '/sign-in');
  await expect(heading(page)).toHaveText('Sign in');
  const overhanging = await page.evaluate(async (letters) => {
    const brush = document.createElement('canvas').getContext('2d');
    brush.font = '100px Inter_400Regular';
    await document.fonts.load(brush.font, letters);
    return [...letters].filter((letter) => {
      // Within a word, the font of its plain letters is tried first.
      const { actualBoundingBoxRight, width } = brush.measureText(`M${letter}`);
      return actualBoundingBoxRight > width;
    });
  }, 'ëéāŌūśğễЙέ');
  expect(overhanging).toEqual([]);
});

test('a photo is turned upright and shrunk, and what is transparent becomes white', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await signUpOwner(server), '/machines/new');
  const clear = sharp({ create: { width: 3200, height: 800, channels: 4, background: '#0000' } });
  const sideways = await clear.clone().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (
    await chooser
  ).setFiles([
    { name: 'logo.png', mimeType: 'image/png', buffer: await clear.png().toBuffer() },
    { name: 'sideways.jpg', mimeType: 'image/jpeg', buffer: sideways },
  ]);
  async function shown(number) {
    const bytes = await page
      .getByLabel(new RegExp(`^Photo ${number}(,|$)`))
      .locator('img')
      .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
    return sharp(Buffer.from(bytes));
  }
  expect((await (await shown(1)).stats()).channels[0].min).toBe(255);
  expect(await (await shown(2)).metadata()).toMatchObject({ width: 400, height: 1600 });
});

test('a browser that prints the page around the frame prints the document too', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server);
  await addMachine(owner);
  const page = await openApp(owner, '/machines');
  await button(page, 'Import and export').click();
  await button(page, 'Print QR labels').click();
  const paper = page.locator('#paper');
  await expect(paper).toBeAttached();
  await expect(paper).toBeHidden();
  await page.emulateMedia({ media: 'print' });
  await expect(paper).toBeVisible();
  await expect(page.locator('#root')).toBeHidden();
  await page.keyboard.press('Shift');
  await expect(page.locator('#root')).toBeVisible();
});
