import { StorageError } from '@/api/errors';
import { createGearItemWrite, gearWrites, inventoryQuery } from '@/features/gear';
import { deleteGearItemWrite, updateGearItemWrite } from '@/features/gear/writes';
import { createErrorResponse, createPage, FakeResponse, installFakeApi } from '@/testing/fakeApi';
import { createNewGearItem } from '@/testing/gearFixtures';
import { TestDevice } from '@/testing/TestDevice';

import { SUBMIT_TIMEOUT_MS } from './WriteQueue';

let device;
let fakeApi;
let serverItems;

function storeItem({ body }) {
  if (body.name === 'Invalid') return createErrorResponse(422, 'That name is not allowed.');
  if (!serverItems.has(body.id)) serverItems.set(body.id, body);
  return serverItems.get(body.id);
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

const getQueue = () => device.store.writeQueue;
const getServerNames = () => [...serverItems.values()].map((item) => item.name);
const getCachedNames = () =>
  device.store.queryClient.getQueryData(inventoryQuery.queryKey).map((item) => item.name);
const advanceTime = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const enqueueItem = (name) => getQueue().enqueue(createGearItemWrite, createNewGearItem({ name }));

beforeEach(async () => {
  jest.useFakeTimers();
  serverItems = new Map();
  fakeApi = installFakeApi({
    'GET /gear': createPage([]),
    'POST /gear': storeItem,
    'PATCH /gear/*': ({ route, body }) => Object.assign(serverItems.get(route.slice(-36)), body),
    'DELETE /gear/*': undefined,
  });
  device = new TestDevice(gearWrites);
  await device.start();
  await device.store.queryClient.fetchQuery(inventoryQuery);
  fakeApi.requests.length = 0;
});

afterEach(() => device.stop());

describe('sending', () => {
  test('stores the acknowledgement in the cache before it drops the write', async () => {
    await enqueueItem('Rope');
    await advanceTime();
    await device.start();

    expect([getCachedNames(), device.writes]).toEqual([['Rope'], []]);
  });

  test('keeps the write when the cache cannot be stored', async () => {
    device.storage.failingKeyPattern = /:cache:/;
    await enqueueItem('Rope');
    await advanceTime();

    expect(device.writes).toHaveLength(1);
  });

  test('sends a write queued during a flush', async () => {
    const response = createDeferred();
    fakeApi.routes['POST /gear'] = (request) => response.promise.then(() => storeItem(request));
    await enqueueItem('Rope');
    await advanceTime();
    await enqueueItem('Helmet');
    response.resolve();
    await advanceTime();

    expect(getServerNames()).toEqual(['Rope', 'Helmet']);
  });

  test('sends 50 writes in order after a restart', async () => {
    const names = Array.from({ length: 50 }, (_, index) => `Item ${index}`);
    device.isOnline = false;
    for (const name of names) await enqueueItem(name);
    await device.start();
    await device.reconnect();

    expect(getServerNames()).toEqual(names);
  });

  test('does not let a fetch that predates a write undo it', async () => {
    const staleResponse = createDeferred();
    fakeApi.routes['GET /gear'] = () => staleResponse.promise;
    void device.store.queryClient.prefetchQuery({ ...inventoryQuery, staleTime: 0 });
    await advanceTime();
    fakeApi.routes['GET /gear'] = () => createPage([...serverItems.values()]);
    await enqueueItem('Rope');
    await advanceTime();
    staleResponse.resolve(createPage([]));
    await advanceTime();

    expect(getCachedNames()).toEqual(['Rope']);
  });

  test('rejects and shows nothing when the write cannot be stored', async () => {
    device.storage.failingKeyPattern = /:queue:/;

    await expect(enqueueItem('Rope')).rejects.toThrow(StorageError);
    expect(device.writes).toEqual([]);
  });
});

describe('a failed removal from storage', () => {
  test('does not replay the write over a later one after a restart', async () => {
    const { id } = storeItem({ body: createNewGearItem() });
    const renameItem = (name) =>
      getQueue().enqueue(updateGearItemWrite, { id, name, changes: { name } });
    device.isOnline = false;
    device.storage.failingKeyPattern = new RegExp(await renameItem('Older name'));
    await renameItem('Newer name');
    await device.reconnect();
    await advanceTime(1_000);

    device.storage.failingKeyPattern = undefined;
    await device.start();
    await device.reconnect();

    expect(getServerNames()).toEqual(['Newer name']);
  });

  test('keeps a discarded write listed', async () => {
    device.isOnline = false;
    const writeId = await enqueueItem('Rope');
    device.storage.failingKeyPattern = /:queue:/;

    await expect(getQueue().discard(writeId)).rejects.toThrow(StorageError);
    expect(device.writes).toHaveLength(1);
  });
});

describe('retrying', () => {
  test('creates one row when the first response is lost', async () => {
    fakeApi.routes['POST /gear'] = jest.fn(storeItem).mockImplementationOnce((request) => {
      storeItem(request);
      throw new Error('connection reset');
    });
    await enqueueItem('Rope');
    await advanceTime(1_000);

    expect([getServerNames(), getCachedNames(), device.writes]).toEqual([['Rope'], ['Rope'], []]);
  });

  test.each([
    ['408', createErrorResponse(408, 'Timeout')],
    ['429', createErrorResponse(429, 'Slow down')],
    ['503', createErrorResponse(503, 'Unavailable')],
    ['a login page with status 200', new FakeResponse(200, '<html>Hut Wi-Fi</html>')],
    ['a proxy page with status 403', new FakeResponse(403, '<html>Forbidden</html>')],
  ])('keeps retrying after %s', async (_name, response) => {
    fakeApi.routes['POST /gear'] = response;
    await enqueueItem('Rope');
    await advanceTime(600_000);
    fakeApi.routes['POST /gear'] = storeItem;
    await advanceTime(30_000);

    expect(getServerNames()).toEqual(['Rope']);
  });

  test('fails a write at its fifth 500', async () => {
    fakeApi.routes['POST /gear'] = createErrorResponse(500, 'Server error');
    await enqueueItem('Rope');
    await advanceTime(600_000);

    expect(fakeApi.requests).toHaveLength(5);
    expect(device.writes[0].failure.message).toBe('Server error');
  });
});

describe('refusals', () => {
  async function failCreateWithDependentEdit() {
    const item = createNewGearItem({ name: 'Invalid' });
    const writeId = await getQueue().enqueue(createGearItemWrite, item);
    await getQueue().enqueue(updateGearItemWrite, { ...item, changes: { weightG: 0 } });
    await advanceTime();
    return { item, writeId };
  }

  test('reports a 422 in the middle of the queue and sends the rest', async () => {
    device.isOnline = false;
    for (const name of ['Rope', 'Invalid', 'Helmet']) await enqueueItem(name);
    await device.reconnect();

    expect(getServerNames()).toEqual(['Rope', 'Helmet']);
    expect(device.problems).toEqual(['Not saved: That name is not allowed.']);
  });

  test('fails a dependent write without sending it', async () => {
    const { writeId } = await failCreateWithDependentEdit();

    expect(device.writes[1].failure.blockedBy).toBe(writeId);
    expect(fakeApi.requests).toHaveLength(1);
  });

  test('sends dependent writes after the refused one is revised', async () => {
    const { item, writeId } = await failCreateWithDependentEdit();
    await getQueue().revise(writeId, { ...item, name: 'Rope' });
    await advanceTime();

    expect(serverItems.get(item.id)).toMatchObject({ name: 'Rope', weightG: 0 });
  });

  test('discards dependent writes with the refused one', async () => {
    const { writeId } = await failCreateWithDependentEdit();
    await getQueue().discard(writeId);

    expect(device.writes).toEqual([]);
  });
});

describe('submit', () => {
  const submitItem = (name) => getQueue().submit(createGearItemWrite, createNewGearItem({ name }));

  test('resolves as saved when the server accepts', async () => {
    await expect(submitItem('Rope')).resolves.toBe('saved');
  });

  test('rejects with the refusal and leaves nothing queued', async () => {
    await expect(submitItem('Invalid')).rejects.toThrow('That name is not allowed.');
    expect(device.writes).toEqual([]);
  });

  test('resolves as queued when offline', async () => {
    device.isOnline = false;

    await expect(submitItem('Rope')).resolves.toBe('queued');
  });

  test('resolves as queued when the server is slow', async () => {
    fakeApi.routes['POST /gear'] = () => createDeferred().promise;
    const outcome = submitItem('Rope');
    await advanceTime(SUBMIT_TIMEOUT_MS);

    await expect(outcome).resolves.toBe('queued');
  });
});

describe('held writes', () => {
  const holdDelete = () =>
    getQueue().enqueue(deleteGearItemWrite, { id: 'rope', name: 'Rope' }, { holdMs: 5_000 });

  test('sends the write when the hold lapses', async () => {
    await holdDelete();
    await advanceTime(5_000);

    expect(fakeApi.requests.map(({ route }) => route)).toEqual(['DELETE /gear/rope']);
  });

  test('never sends a write discarded during its hold', async () => {
    const writeId = await holdDelete();
    await advanceTime(4_999);
    await getQueue().discard(writeId);
    await advanceTime(5_000);

    expect(fakeApi.requests).toEqual([]);
  });
});

describe('accounts', () => {
  test('keeps the queue through a 401 and sends it after the next sign-in', async () => {
    fakeApi.routes['POST /gear'] = createErrorResponse(401, 'Sign in again.');
    await enqueueItem('Rope');
    await advanceTime();
    fakeApi.routes['POST /gear'] = storeItem;
    await device.start();
    await device.reconnect();

    expect([device.unauthorizedCount, getServerNames()]).toEqual([1, ['Rope']]);
  });

  test("never shows or sends one user's queue for another", async () => {
    device.isOnline = false;
    await enqueueItem('Rope');
    await device.start('ben');
    await device.reconnect();

    expect([device.writes, fakeApi.requests]).toEqual([[], []]);
  });
});

describe('discardUnattempted', () => {
  test('drops a write that was queued offline', async () => {
    device.isOnline = false;
    const writeId = await enqueueItem('Rope');

    await expect(getQueue().discardUnattempted(writeId)).resolves.toBe(true);
    expect(device.writes).toEqual([]);
  });

  test('keeps a write whose request got no response', async () => {
    delete fakeApi.routes['POST /gear'];
    const writeId = await enqueueItem('Rope');
    await advanceTime();

    await expect(getQueue().discardUnattempted(writeId)).resolves.toBe(false);
    expect(device.writes).toHaveLength(1);
  });

  test('keeps a write from before a restart', async () => {
    device.isOnline = false;
    const writeId = await enqueueItem('Rope');
    await device.stop();
    await device.start();

    await expect(getQueue().discardUnattempted(writeId)).resolves.toBe(false);
  });
});
