import { buildStoredEntry } from '@/testing/checklistFixtures';
import { createErrorResponse, createPage, installFakeApi } from '@/testing/fakeApi';
import { createGearItem } from '@/testing/gearFixtures';
import { TestDevice } from '@/testing/TestDevice';

import { getChecklistQuery, toCachedChecklist } from './api';
import { applyEntryWrites, applyPackingWrites } from './applyChecklistWrites';
import { createEntry } from './entries';
import {
  addEntriesWrite,
  checklistWrites,
  putEntryWrite,
  removeEntriesWrite,
  removeEntryWrite,
  setPackedWrite,
  unpackAllWrite,
  updateEntryWrite,
} from './writes';

const outingId = 'outing';
const harness = createGearItem();
const payload = { outingId, gearItemId: harness.id, name: harness.name };
const { queryKey } = getChecklistQuery(outingId);

let device: TestDevice;

beforeEach(async () => {
  device = new TestDevice(checklistWrites);
  device.isOnline = false;
  await device.start();
});

afterEach(() => device.stop());

test('adding a listed item neither duplicates nor changes its entry', async () => {
  const listed = createEntry(harness, { quantity: 2 });

  await device.store.writeQueue.enqueue(addEntriesWrite, {
    outingId,
    entries: [createEntry(harness)],
  });

  expect(applyEntryWrites([listed], device.writes).rows).toEqual([listed]);
});

test('an entry that is removed and added again is unticked', async () => {
  await device.store.writeQueue.enqueue(removeEntryWrite, payload);
  await device.store.writeQueue.enqueue(addEntriesWrite, {
    outingId,
    entries: [createEntry(harness)],
  });

  expect(applyPackingWrites([harness.id], device.writes).packedIds.size).toBe(0);
});

test('a bulk removal takes only its entries off the list', async () => {
  const otherEntry = createEntry(createGearItem());

  await device.store.writeQueue.enqueue(removeEntriesWrite, { outingId, entries: [payload] });

  expect(applyEntryWrites([createEntry(harness), otherEntry], device.writes).rows).toEqual([
    otherEntry,
  ]);
});

test('undoing a removal restores the tick', async () => {
  await device.store.writeQueue.enqueue(removeEntryWrite, payload);
  await device.store.writeQueue.enqueue(putEntryWrite, {
    ...payload,
    ...buildStoredEntry(harness, { packed: true }),
  });

  expect([...applyPackingWrites([harness.id], device.writes).packedIds]).toEqual([harness.id]);
});

test('a tick after untick all stays', async () => {
  await device.store.writeQueue.enqueue(unpackAllWrite, { outingId });
  await device.store.writeQueue.enqueue(setPackedWrite, { ...payload, packed: true });

  expect([...applyPackingWrites(['helmet'], device.writes).packedIds]).toEqual([harness.id]);
});

test('a tick sends only the packed field', async () => {
  const fakeApi = installFakeApi({ 'PATCH /outings/*/gear/*': buildStoredEntry(harness) });
  await device.store.writeQueue.enqueue(setPackedWrite, { ...payload, packed: false });

  await device.reconnect();

  expect(fakeApi.requests.map((request) => request.body)).toEqual([{ packed: false }]);
});

test('an acknowledged tick keeps the identity of the cached entries', async () => {
  installFakeApi({ 'PATCH /outings/*/gear/*': buildStoredEntry(harness, { packed: true }) });
  const { queryClient, writeQueue } = device.store;
  const cached = queryClient.setQueryData(
    queryKey,
    toCachedChecklist(createPage([buildStoredEntry(harness)])),
  );
  await writeQueue.enqueue(setPackedWrite, { ...payload, packed: true });

  await device.reconnect();

  expect(queryClient.getQueryData(queryKey)?.packedIds).toEqual([harness.id]);
  expect(queryClient.getQueryData(queryKey)?.entries).toBe(cached?.entries);
});

test('a saved edit of an unowned item supersedes only its own field of a refused one', async () => {
  const { writeQueue } = device.store;
  installFakeApi({
    'PATCH /outings/*/gear/*': ({ body }) =>
      body.unownedItem.name ? createErrorResponse(422, 'Enter a name.') : buildStoredEntry(harness),
  });
  await writeQueue.enqueue(updateEntryWrite, {
    ...payload,
    changes: { unownedItem: { name: '?', weightG: 1 } },
  });
  await writeQueue.enqueue(updateEntryWrite, {
    ...payload,
    changes: { unownedItem: { weightG: 2 } },
  });

  await device.reconnect();

  expect(device.writes.map((write) => write.payload.changes)).toEqual([
    { unownedItem: { name: '?' } },
  ]);
});
