import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';

import { currentUserQuery } from '@/features/account';
import { inventoryQuery } from '@/features/gear';
import { kitsQuery } from '@/features/kits/api';
import { pastOutingsQuery } from '@/features/outings/api';
import { createErrorResponse, createPage, FakeResponse, installFakeApi } from '@/testing/fakeApi';
import { TestDevice } from '@/testing/TestDevice';

import { updateCachedData } from './queryCache';

let device;
let fakeApi;

const createTaggedResponse = (body, etag) => new FakeResponse(200, body, { etag });
const getRoutes = () => fakeApi.requests.map(({ route }) => route);

/** Fetches `queries` together, and forgets the earlier requests. */
function fetchQueries(...queries) {
  fakeApi.requests.length = 0;
  const { queryClient } = device.store;
  return Promise.all(queries.map((query) => queryClient.fetchQuery({ ...query, staleTime: 0 })));
}

beforeEach(async () => {
  fakeApi = installFakeApi({
    'GET /me': createTaggedResponse({ displayName: 'Anna' }, 'me-1'),
    'GET /kits': createTaggedResponse(createPage([]), 'kits-1'),
    'POST /sync': { changedUrls: [] },
  });
  device = new TestDevice([]);
  await device.start();
});

afterEach(() => device.stop());

describe('bundled first loads', () => {
  const meResponse = { url: '/me', etag: 'me-1', body: { displayName: 'Anna' } };
  const kitsResponse = { url: '/kits', etag: 'kits-1', body: createPage([]) };

  beforeEach(() => device.store.revalidator.bundleFirstLoads());

  test('share one request', async () => {
    fakeApi.routes['POST /sync'] = { changedUrls: [], responses: [meResponse, kitsResponse] };

    const results = await fetchQueries(currentUserQuery, kitsQuery);

    expect(results).toEqual([{ displayName: 'Anna' }, []]);
    expect(fakeApi.requests).toMatchObject([{ body: { loadUrls: ['/me', '/kits'] } }]);
  });

  test('keep their ETags for the next check', async () => {
    fakeApi.routes['POST /sync'] = { changedUrls: [], responses: [meResponse, kitsResponse] };
    await fetchQueries(currentUserQuery, kitsQuery);

    await fetchQueries(kitsQuery);

    expect(fakeApi.requests).toMatchObject([{ body: { etags: { '/kits': 'kits-1' } } }]);
  });

  test('fetch singly what the bundle leaves out', async () => {
    fakeApi.routes['POST /sync'] = { changedUrls: [], responses: [meResponse] };

    await fetchQueries(currentUserQuery, kitsQuery);

    expect(getRoutes()).toEqual(['POST /sync', 'GET /kits']);
  });

  test('fetch singly when the bundle fails', async () => {
    fakeApi.routes['POST /sync'] = createErrorResponse(500, 'Failed');

    expect(await fetchQueries(currentUserQuery, kitsQuery)).toEqual([{ displayName: 'Anna' }, []]);
  });
});

describe('tagged queries', () => {
  beforeEach(() => fetchQueries(currentUserQuery, kitsQuery));

  test('share one request when nothing changed, also after a restart', async () => {
    await device.start();

    const results = await fetchQueries(currentUserQuery, kitsQuery);

    expect(results).toEqual([{ displayName: 'Anna' }, []]);
    expect(fakeApi.requests).toMatchObject([
      { route: 'POST /sync', body: { etags: { '/me': 'me-1', '/kits': 'kits-1' } } },
    ]);
  });

  test('fetch only what changed', async () => {
    fakeApi.routes['POST /sync'] = { changedUrls: ['/kits'] };

    await fetchQueries(currentUserQuery, kitsQuery);

    expect(getRoutes()).toEqual(['POST /sync', 'GET /kits']);
  });

  test('fetch again after a local update, which the server may have lost', async () => {
    updateCachedData(device.store.queryClient, currentUserQuery, () => ({ displayName: 'Ann' }));

    expect(await fetchQueries(currentUserQuery)).toEqual([{ displayName: 'Anna' }]);
  });

  test('are checked again after a download that began before the event', async () => {
    const { queryClient, revalidator } = device.store;
    fakeApi.routes['POST /sync'] = { changedUrls: ['/me'] };
    let revalidation;
    fakeApi.routes['GET /me'] = () => {
      revalidation ??= revalidator.revalidateQueries(() => true);
      return createTaggedResponse({ displayName: 'Anna' }, 'me-2');
    };
    const unsubscribe = new QueryObserver(queryClient, currentUserQuery).subscribe(() => undefined);

    await fetchQueries(currentUserQuery);
    await revalidation;
    unsubscribe();

    expect(getRoutes()).toEqual(['POST /sync', 'GET /me', 'POST /sync', 'GET /me']);
  });

  test('fetch directly when the server fails at the check', async () => {
    fakeApi.routes['POST /sync'] = createErrorResponse(500, 'Failed.');

    await fetchQueries(currentUserQuery);

    expect(getRoutes()).toEqual(['POST /sync', 'GET /me']);
  });
});

test('checks every loaded page of a paged query', async () => {
  fakeApi.routes['GET /outings'] = ({ query }) =>
    createTaggedResponse({ items: [], nextCursor: 'next' }, query.cursor ? 'page-2' : 'page-1');
  const { queryClient } = device.store;
  await queryClient.fetchInfiniteQuery(pastOutingsQuery);
  await new InfiniteQueryObserver(queryClient, pastOutingsQuery).fetchNextPage();

  await queryClient.fetchInfiniteQuery({ ...pastOutingsQuery, staleTime: 0 });

  expect(Object.values(fakeApi.requests.at(-1).body.etags)).toEqual(['page-1', 'page-2']);
});

describe('a pulled list', () => {
  const rope = { id: 'rope', revision: 1 };
  const helmet = { id: 'helmet', revision: 2 };
  const noChanges = { isReset: false, items: [], deletedIds: [], hasMore: false };
  let changesBySince;

  beforeEach(async () => {
    changesBySince = {
      undefined: { isReset: true, items: [rope], version: 'partial', hasMore: true },
      partial: { items: [helmet], version: 'first', checksum: 3 },
      first: { version: 'first', checksum: 3 },
    };
    fakeApi.routes['GET /gear/changes'] = ({ query }) => ({
      ...noChanges,
      ...changesBySince[query.since],
    });
    await fetchQueries(inventoryQuery);
  });

  test('applies the changes since its stored version after a restart', async () => {
    const editedRope = { id: 'rope', revision: 7 };
    changesBySince.first = { items: [editedRope], deletedIds: ['helmet'], checksum: 7 };
    await device.start();

    expect(await fetchQueries(inventoryQuery)).toEqual([[editedRope]]);
    expect(fakeApi.requests).toHaveLength(1);
  });

  test('loads in full when it holds a write that the server no longer has', async () => {
    const lostItem = { id: 'axe', revision: 9 };
    updateCachedData(device.store.queryClient, inventoryQuery, (items) => [...items, lostItem]);

    expect(await fetchQueries(inventoryQuery)).toEqual([[rope, helmet]]);
  });
});
