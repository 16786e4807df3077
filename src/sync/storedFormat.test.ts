// fixtures/formatV1.json is what phones hold. Never edit it: add a step to migrations/.
import { realtimeSocket } from '@/realtime';
import { installFakeApi } from '@/testing/fakeApi';
import { TEST_CLIMBER } from '@/testing/outingFixtures';
import { TestDevice } from '@/testing/TestDevice';
import { writeDefinitions } from '@/writeDefinitions';

import formatV1 from './fixtures/formatV1.json';

const STORED_ENTRIES = Object.entries(formatV1.asyncStorage);
const WRITE_TYPES = Object.keys(formatV1.requestsByWriteType);

let device;

/** Starts offline. Acknowledgements are ignored, because the fixture records no responses. */
async function startDevice(entries) {
  device = new TestDevice(
    writeDefinitions.map((definition) => ({ ...definition, acknowledge: () => undefined })),
  );
  device.isOnline = false;
  for (const [key, value] of entries) device.storage.values.set(key, value);
  await device.start(TEST_CLIMBER.id);
}

function countRecords(area) {
  return STORED_ENTRIES.filter(([key]) => key.includes(`:${area}:record:`)).length;
}

/** Accepts every HTTP and socket request, and returns the array in which it records them. */
function recordRequests() {
  const requests = [];
  installFakeApi({
    '.+': ({ route, query, body }) => {
      const hasQuery = Object.keys(query).length > 0;
      requests.push({
        route,
        query: hasQuery ? query : undefined,
        body: body instanceof FormData ? undefined : body,
      });
      return { id: 'media-1', url: '/media/media-1' };
    },
  });
  jest.spyOn(realtimeSocket, 'sendRequest').mockImplementation(async (type, body) => {
    requests.push({ route: `SOCKET ${type}`, body });
  });
  return requests;
}

afterEach(() => device.stop());

test('loads every write, as a type that is defined', async () => {
  await startDevice(STORED_ENTRIES);

  const definedTypes = new Set(writeDefinitions.map(({ type }) => type));
  expect(device.writes.filter(({ type }) => definedTypes.has(type))).toHaveLength(
    countRecords('queue'),
  );
});

test('loads every cached query', async () => {
  await startDevice(STORED_ENTRIES);

  expect(device.store.queryClient.getQueryCache().getAll()).toHaveLength(countRecords('cache'));
});

test('loads every local value', async () => {
  await startDevice(STORED_ENTRIES);

  expect(Object.keys(device.store.localValues.state.getState())).toHaveLength(
    countRecords('local'),
  );
});

test('removes no stored record at start', async () => {
  await startDevice(STORED_ENTRIES);
  await device.stop();

  const recordKeys = STORED_ENTRIES.map(([key]) => key).filter((key) => !key.includes(':chunk:'));
  expect([...device.storage.values.keys()]).toEqual(expect.arrayContaining(recordKeys));
});

test.each(WRITE_TYPES)('sends the recorded requests of a stored %s', async (type) => {
  const requests = recordRequests();
  await startDevice(STORED_ENTRIES.filter(([, value]) => value.includes(`"type":"${type}"`)));

  await device.reconnect();

  expect(requests).toMatchObject(formatV1.requestsByWriteType[type]);
});
