import { removeEntryWrite, setPackedWrite } from '@/features/checklist/writes';
import { createErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { TestDevice } from '@/testing/TestDevice';
import { writeDefinitions } from '@/writeDefinitions';

let device;
let fakeApi;

const getRoutes = () => fakeApi.requests.map(({ route }) => route);

function enqueueWrite(definition, gearItemId, fields) {
  const payload = { outingId: 'eiger', gearItemId, name: gearItemId, packed: true, ...fields };
  return device.store.writeQueue.enqueue(definition, payload);
}

async function enqueueTicks(gearItemIds, fields) {
  for (const gearItemId of gearItemIds) await enqueueWrite(setPackedWrite, gearItemId, fields);
}

beforeEach(async () => {
  fakeApi = installFakeApi({ 'PATCH /outings/*/packing': { unlistedIds: [] }, '.+': {} });
  device = new TestDevice(writeDefinitions);
  device.isOnline = false;
  await device.start();
});

afterEach(() => device.stop());

test('sends the last state of each ticked entry in one request', async () => {
  await enqueueTicks(['rope', 'helmet']);
  await enqueueTicks(['rope'], { packed: false });

  await device.reconnect();

  expect(fakeApi.requests).toMatchObject([
    { body: { packedIds: ['helmet'], unpackedIds: ['rope'] } },
  ]);
  expect(device.writes).toEqual([]);
});

test('sends one request for each outing of interleaved ticks', async () => {
  for (const gearItemId of ['rope', 'helmet']) {
    await enqueueTicks([gearItemId]);
    await enqueueTicks([gearItemId], { outingId: 'dom' });
  }

  await device.reconnect();

  expect(getRoutes()).toEqual(['PATCH /outings/eiger/packing', 'PATCH /outings/dom/packing']);
});

test('lets no tick pass a write of another type', async () => {
  await enqueueTicks(['rope']);
  await enqueueWrite(removeEntryWrite, 'helmet');
  await enqueueTicks(['helmet']);

  await device.reconnect();

  expect(getRoutes()).toEqual([
    'PATCH /outings/eiger/gear/rope',
    'DELETE /outings/eiger/gear/helmet',
    'PATCH /outings/eiger/gear/helmet',
  ]);
});

test('fails only the tick of an entry that is no longer listed', async () => {
  fakeApi.routes['PATCH /outings/*/packing'] = { unlistedIds: ['helmet'] };
  fakeApi.routes['.+'] = createErrorResponse(404, 'No longer listed.');
  await enqueueTicks(['rope', 'helmet', 'axe']);

  await device.reconnect();

  expect(device.writes).toMatchObject([
    { payload: { gearItemId: 'helmet' }, failure: { message: 'No longer listed.' } },
  ]);
});

test('reports the refusal of a whole batch once', async () => {
  fakeApi.routes['PATCH /outings/*/packing'] = createErrorResponse(409, 'Closed.');
  await enqueueTicks(['rope', 'helmet']);

  await device.reconnect();

  expect(device.writes.filter((write) => write.failure)).toHaveLength(2);
  expect(device.problems).toEqual(['Not saved: Closed.']);
});
