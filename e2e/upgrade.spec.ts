import released from '../api/test/offline/formats/device-1.1.0.json';
import { withAddedFields } from '../mobile/store/added-fields';
import { expect, test, text } from './support';
import { follow, storageOf, tour, yardToTour, type Stop } from './support/tour';

// The sample is a browser's storage after 1.1.0 made the tour and, offline, one change of each kind.

/** Every field at every depth, as `machines.pages.items.name`. An object ends in a dot. */
function pathsIn(value: unknown, path: string): string[] {
  if (Array.isArray(value)) return [path, ...value.flatMap((item) => pathsIn(item, path))];
  if (typeof value !== 'object' || value === null) return [path];
  const inner = Object.entries(value).flatMap(([name, part]) => pathsIn(part, `${path}.${name}`));
  return [path, `${path}.`, ...inner];
}

const answersIn = (storage: Record<string, string>) =>
  Object.entries(storage).flatMap(([slot, stored]) => {
    if (slot === 'rigyard/session') return { name: 'me', data: JSON.parse(stored).me };
    if (!slot.startsWith('rigyard/cache/')) return [];
    const [key, , data] = JSON.parse(stored);
    return { name: key[1], data };
  });

test('what 1.1.0 stored opens whole with no connection', async ({ server, openApp }) => {
  const page = await openApp();
  await expect(text(page, 'Sign in')).toBeVisible();
  await page.clock.setSystemTime(released.takenAt);
  await page.evaluate((storage) => Object.assign(localStorage, storage), released.storage);
  await server.setSwitches({ offline: true });
  await page.goto('/');
  await expect(text(page, '9 changes waiting')).toBeVisible();

  await tour(page, released.stops as Stop[], async (path) =>
    expect(await page.locator('body').innerText(), path).not.toMatch(/undefined|NaN|Invalid Date/),
  );
  await follow(page, '/waiting');
  await expect(text(page, 'Daily rate: $900.00')).toBeVisible();
});

test('each field that answers have gained since 1.1.0 has a default', async ({
  server,
  openApp,
}) => {
  const { owner, stops } = await yardToTour(server);
  const page = await openApp(owner);
  await tour(page, stops, () =>
    expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0),
  );

  const old = new Set(
    answersIn(released.storage).flatMap(({ name, data }) =>
      pathsIn(withAddedFields(name, data), name),
    ),
  );
  const today = answersIn(await storageOf(page)).flatMap(({ name, data }) => pathsIn(data, name));
  const lacking = today.filter((path) => !old.has(path) && old.has(path.replace(/[^.]+$/, '')));
  expect(today).toContain('fleet.machines.name');
  expect([...new Set(lacking)], 'Add these to mobile/store/added-fields.ts').toEqual([]);
});
