import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { writeDurably } from '@/lib/storage/stored';
import { CACHE_BYTES, StoredCache } from '@/store/stored-cache';

const DAY_MS = 24 * 3600 * 1000;

async function start(userId, work: (client: QueryClient) => unknown = () => {}) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const cache = new StoredCache(client, userId);
  await cache.open();
  await work(client);
  await cache.close();
  return client;
}

const rowSizes = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([key, text]) =>
    Buffer.byteLength(key + text),
  );

beforeEach(() => AsyncStorage.clear());

test('data is kept for weeks with its age, even after a failed refetch', async () => {
  const updatedAt = Date.now() - 30 * DAY_MS;
  await start('ann', async (client) => {
    client.setQueryData(['ann', 'invoices'], [1], { updatedAt });
    client.setQueryData(['ann', 'ancient'], [2], { updatedAt: updatedAt - 60 * DAY_MS });
    await client.prefetchQuery({ queryKey: ['ann', 'invoices'], queryFn: () => Promise.reject(1) });
  });

  const client = await start('ann');
  expect(client.getQueryState(['ann', 'invoices'])).toMatchObject({
    data: [1],
    dataUpdatedAt: updatedAt,
  });
  expect(client.getQueryData(['ann', 'ancient'])).toBeUndefined();
});

test("the next account gets nothing of the last one's", async () => {
  await start('ann', (client) => client.setQueryData(['ann', 'invoices'], [1]));
  expect((await start('bob')).getQueryCache().getAll()).toEqual([]);
  expect(await rowSizes()).toEqual([]);
});

test("it fits Android's limits, dropping the oldest first and the fleet last", async () => {
  const fleet = `x${'🚜'.repeat(600_000)}`;
  await start('ann', (client) => {
    client.setQueryData(['ann', 'fleet'], fleet, { updatedAt: Date.now() - DAY_MS });
    for (let age = 0; age < 30; age++) {
      client.setQueryData(['ann', age], 'é'.repeat(50_000), { updatedAt: Date.now() - age * 1000 });
    }
  });

  const sizes = await rowSizes();
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(CACHE_BYTES);
  const client = await start('ann');
  expect(client.getQueryData(['ann', 'fleet']) === fleet).toBe(true);
  expect([0, 29].map((age) => Boolean(client.getQueryData(['ann', age])))).toEqual([true, false]);
});

test('in full storage, the cache makes room for unsent work', async () => {
  await start('ann', (client) => client.setQueryData(['ann', 'invoices'], [1]));
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await writeDurably('edit', { name: 'Digger' });
  expect(await AsyncStorage.getAllKeys()).toEqual(['edit']);
});
