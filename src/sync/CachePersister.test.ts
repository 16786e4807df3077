import { createGearItemWrite, gearWrites } from '@/features/gear';
import { createNewGearItem } from '@/testing/gearFixtures';
import { TestDevice } from '@/testing/TestDevice';

import { MAX_RECENT_QUERY_COUNT } from './CachePersister';
import { keepOffline } from './queryCache';

let device;

function loadQuery(name, options = {}) {
  return device.store.queryClient.fetchQuery({ queryKey: [name], queryFn: () => name, ...options });
}

const getCachedData = (name) => device.store.queryClient.getQueryData([name]);

beforeEach(async () => {
  jest.useFakeTimers();
  device = new TestDevice(gearWrites);
  device.isOnline = false;
  await device.start();
});

afterEach(() => device.stop());

test('restores a kept query after a year', async () => {
  await loadQuery('inventory', keepOffline('always'));
  jest.advanceTimersByTime(365 * 24 * 3_600_000);
  await device.start();

  expect(getCachedData('inventory')).toBe('inventory');
});

test('stores nothing for a query that is not marked', async () => {
  await loadQuery('search');
  await device.start();

  expect(getCachedData('search')).toBeUndefined();
});

test('evicts the oldest recent query beyond the limit', async () => {
  for (let index = 0; index <= MAX_RECENT_QUERY_COUNT; index += 1) {
    jest.advanceTimersByTime(1);
    await loadQuery(`summit-${index}`, keepOffline('recent'));
  }
  await device.start();

  expect([getCachedData('summit-0'), getCachedData('summit-1')]).toEqual([undefined, 'summit-1']);
});

test('drops a corrupt cache entry without touching the queue', async () => {
  await loadQuery('inventory', keepOffline('always'));
  await device.store.writeQueue.enqueue(createGearItemWrite, createNewGearItem());
  await device.stop();
  device.storage.values.set('firnline:v1:anna:cache:record:["inventory"]', '{"value":{"data":1}}');
  await device.start();

  expect(getCachedData('inventory')).toBeUndefined();
  expect(device.writes).toHaveLength(1);
});

test("does not show one user's cache to another", async () => {
  await loadQuery('inventory', keepOffline('always'));
  await device.start('ben');

  expect(getCachedData('inventory')).toBeUndefined();
});
