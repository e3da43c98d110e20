import { createQueryClient } from '../api/queryClient';
import { createCacheStorage } from './cacheStorage';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Stores each `[queryKey, data]` in turn, and returns the keys that a restart finds. */
async function listRestoredKeys(entries) {
  const queryClient = createQueryClient();
  createCacheStorage(queryClient).start();
  for (const [queryKey, data] of entries) {
    queryClient.setQueryData(queryKey, data);
    await jest.advanceTimersByTimeAsync(1000);
  }
  const restartedClient = createQueryClient();
  await createCacheStorage(restartedClient).restore();
  return restartedClient.getQueriesData({}).map(([queryKey]) => queryKey);
}

test('lists are restored, but search results are not', async () => {
  const listKey = ['list', 'customer', '/customers', {}];
  const searchKey = ['list', 'customer', '/customers', { search: 'nunez' }];

  expect(
    await listRestoredKeys([
      [listKey, { items: [] }],
      [searchKey, { items: [] }],
    ]),
  ).toEqual([listKey]);
});

test('the oldest entries are dropped beyond the total limit', async () => {
  const entries = [1, 2, 3, 4, 5, 6].map((index) => [[index], { text: 'x'.repeat(750_000) }]);

  expect(await listRestoredKeys(entries)).toEqual([[2], [3], [4], [5], [6]]);
});

test('an entry that Android could not read back is not written', async () => {
  expect(await listRestoredKeys([[['large'], { text: 'x'.repeat(2_000_000) }]])).toEqual([]);
});
