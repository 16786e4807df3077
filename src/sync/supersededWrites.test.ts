import { setPackedWrite, unpackAllWrite } from '@/features/checklist/writes';
import { deleteGearItemWrite, updateGearItemWrite } from '@/features/gear/writes';
import { updateKitWrite } from '@/features/kits/writes';
import { createErrorResponse, installFakeApi } from '@/testing/fakeApi';
import { TestDevice } from '@/testing/TestDevice';
import { writeDefinitions } from '@/writeDefinitions';

const TICK = { outingId: 'outing', gearItemId: 'rope', name: 'Rope', packed: true };

let device;
let fakeApi;

const editItem = (id, changes) => [updateGearItemWrite, { id, name: id, changes }];
const getUnsentChanges = () => device.writes.map(({ payload }) => payload.changes);

async function sendWrite(response, [definition, payload]) {
  fakeApi.routes['.+'] = response;
  await device.store.writeQueue.enqueue(definition, payload);
  await device.store.writeQueue.flush();
}

const failWrite = (write) => sendWrite(createErrorResponse(409, 'Refused.'), write);
const saveWrite = (write) => sendWrite({}, write);

beforeEach(async () => {
  fakeApi = installFakeApi();
  device = new TestDevice(writeDefinitions);
  await device.start();
});

afterEach(() => device.stop());

test('a saved weight removes the failed one', async () => {
  await failWrite(editItem('rope', { weightG: 700 }));

  await saveWrite(editItem('rope', { weightG: 750 }));

  expect(device.writes).toEqual([]);
});

test('the other fields of a failed edit stay, also after a restart', async () => {
  await failWrite(editItem('rope', { weightG: 700, condition: 'retire' }));

  await saveWrite(editItem('rope', { weightG: 750 }));
  await device.start();

  expect(getUnsentChanges()).toEqual([{ condition: 'retire' }]);
});

test("another item's weight supersedes nothing", async () => {
  await failWrite(editItem('rope2', { weightG: 700 }));

  await saveWrite(editItem('rope', { weightG: 750 }));

  expect(getUnsentChanges()).toEqual([{ weightG: 700 }]);
});

test('a retried write does not supersede a later one', async () => {
  await failWrite(editItem('rope', { weightG: 700 }));
  await failWrite(editItem('rope', { weightG: 750 }));

  fakeApi.routes['.+'] = {};
  await device.store.writeQueue.retry(device.writes[0].id);
  await device.store.writeQueue.flush();

  expect(getUnsentChanges()).toEqual([{ weightG: 750 }]);
});

test('deleting an item removes its failed edits', async () => {
  await failWrite(editItem('rope', { weightG: 700 }));

  await saveWrite([deleteGearItemWrite, { id: 'rope', name: 'Rope' }]);

  expect(device.writes).toEqual([]);
});

test('unticking a whole checklist removes its failed ticks', async () => {
  await failWrite([setPackedWrite, TICK]);

  await saveWrite([unpackAllWrite, { outingId: TICK.outingId }]);

  expect(device.writes).toEqual([]);
});

test("removing an item from a kit supersedes only that item's failed change", async () => {
  const changedEntries = ['rope', 'helmet'].map((gearItemId) => ({ gearItemId, quantity: 2 }));
  await failWrite([updateKitWrite, { id: 'kit', name: 'Crag', changes: { changedEntries } }]);

  await saveWrite([
    updateKitWrite,
    { id: 'kit', name: 'Crag', changes: { removedItemIds: ['rope'] } },
  ]);

  expect(getUnsentChanges()).toEqual([{ changedEntries: changedEntries.slice(1) }]);
});
