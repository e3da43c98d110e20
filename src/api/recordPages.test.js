import { syncList } from './recordPages';

const TODAY = '2027-03-01';
const cachedList = {
  items: [{ id: 'a' }, { id: 'b' }],
  nextCursor: 'page-2',
  syncedAt: 'first',
  loadedOn: TODAY,
};
const buildPage = (values) => ({
  items: [],
  deletedIds: [],
  nextCursor: null,
  syncedAt: 'second',
  ...values,
});
const sync = (fetchPage, today = TODAY) => syncList({ getCachedList: () => cachedList, fetchPage, today });

test('changes and deletions are merged into the cached pages', async () => {
  const fetchPage = jest.fn(async () => buildPage({ items: [{ id: 'c' }], deletedIds: ['a'] }));

  expect(await sync(fetchPage)).toMatchObject({
    items: [{ id: 'b' }, { id: 'c' }],
    nextCursor: 'page-2',
    syncedAt: 'second',
  });
  expect(fetchPage.mock.calls).toEqual([[{ since: 'first' }]]);
});

test('an unchanged poll keeps the same rows', async () => {
  expect((await sync(async () => buildPage())).items).toBe(cachedList.items);
});

test('more changes than one page load the list from the start', async () => {
  const list = await sync(async ({ since }) =>
    since ? buildPage({ nextCursor: 'more' }) : buildPage({ items: [{ id: 'z' }] }),
  );

  expect(list.items).toEqual([{ id: 'z' }]);
});

test('a new day loads the list from the start', async () => {
  const fetchPage = jest.fn(async () => buildPage());

  await sync(fetchPage, '2027-03-02');

  expect(fetchPage.mock.calls).toEqual([[{}]]);
});
