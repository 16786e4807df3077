import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToNetwork } from 'node:timers/promises';

import { apiClient } from '@/api/client';
import { getChecklistQuery, toCachedChecklist } from '@/features/checklist/api';
import { applyEntryWrites, applyPackingWrites } from '@/features/checklist/applyChecklistWrites';
import { createEntry } from '@/features/checklist/entries';
import * as checklist from '@/features/checklist/writes';
import { inventoryQuery } from '@/features/gear/api';
import { applyGearWrites } from '@/features/gear/applyGearWrites';
import { createGearEvent } from '@/features/gear/events';
import { applyEventEffects } from '@/features/gear/incidents';
import * as gear from '@/features/gear/writes';
import { createNewGearItem } from '@/testing/gearFixtures';
import { TestDevice } from '@/testing/TestDevice';

import { FaultyNetwork, SECOND_DEVICE_ID } from './FaultyNetwork';
import { EVENT_DATES, EVENT_KINDS, FIELD_EDITS } from './gearEdits';
import { getRandom, pickInteger, pickOne } from './random';
import { beginTransaction, createBackup, restoreBackup } from './serverDatabase';

const EDIT_COUNT = 250;
/** After a restore, each of the server's 16 ended connections fails one request with a 503. */
const RETRY_OPTIONS = { retry: 16, retryDelay: 0 };
const DEVICE_IDS = ['first', SECOND_DEVICE_ID];

const outingId = randomUUID();
let expectedItems = new Map();
let expectedEntries = new Map();
const creatorById = new Map();
const network = new FaultyNetwork(getRandom);
const devices = [0, 1].map(
  () => new TestDevice([...gear.gearWrites, ...checklist.checklistWrites]),
);

/** Leaves out what is unset or only the server knows, and keys the events by id. */
function summarizeItem({ completedOutingCount, revision, events = [], ...fields }) {
  return {
    ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)),
    events: new Map(events.map((event) => [event.id, event])),
  };
}

function summarizeItems(items) {
  return new Map(items.map((item) => [item.id, summarizeItem(item)]));
}

function summarizeState(items, { entries, packedIds }) {
  return {
    items: summarizeItems(items),
    entries: new Map(
      entries.map(({ gearItemId, quantity }) => [
        gearItemId,
        { quantity, packed: [...packedIds].includes(gearItemId) },
      ]),
    ),
  };
}

/** Returns what the device's screens show: its cache with the unsent writes applied. */
function getVisibleState(device) {
  const { queryClient } = device.store;
  const writes = device.writes.filter((write) => !write.failure);
  const inventory = applyGearWrites(queryClient.getQueryData(inventoryQuery.queryKey), [], writes);
  const cached = queryClient.getQueryData(getChecklistQuery(outingId).queryKey);
  return summarizeState(inventory.items, {
    entries: applyEntryWrites(cached.entries, writes).rows.filter(({ gearItemId }) =>
      inventory.itemsById.has(gearItemId),
    ),
    packedIds: applyPackingWrites(cached.packedIds, writes).packedIds,
  });
}

function refetchQueries({ store }, retryOptions = { retry: false }) {
  return Promise.all(
    [inventoryQuery, getChecklistQuery(outingId)].map((query) =>
      store.queryClient.prefetchQuery({ ...query, staleTime: 0, ...retryOptions }),
    ),
  );
}

async function restartDevice(device) {
  await device.stop();
  await network.waitUntilIdle();
  device.unauthorizedCount = 0;
  await device.start(DEVICE_IDS[devices.indexOf(device)]);
}

/** Updates the expected state, and returns the write that makes the same edit. */
function generateEdit(device) {
  const item = pickOne(
    [...getVisibleState(device).items.values()].filter(({ id }) => creatorById.has(id)),
  );
  if (!item || getRandom() < 0.12) {
    const newItem = createNewGearItem({ id: randomUUID() });
    expectedItems.set(newItem.id, { ...newItem });
    creatorById.set(newItem.id, device);
    return [gear.createGearItemWrite, newItem];
  }
  const { id, name } = item;
  if (getRandom() < 0.3) return generateHistoryEdit(item);
  if (creatorById.get(id) !== device || getRandom() < 0.2) {
    if (getRandom() < 0.2) return generateRevert(item, device);
    const changes = pickOne(FIELD_EDITS[devices.indexOf(device)]());
    Object.assign(expectedItems.get(id) ?? {}, changes);
    return getRandom() < 0.3
      ? [gear.updateGearItemsWrite, { updates: [{ id, name, changes, events: [] }] }]
      : [gear.updateGearItemWrite, { id, name, changes }];
  }
  if (getRandom() < 0.1) {
    expectedItems.delete(id);
    expectedEntries.delete(id);
    return getRandom() < 0.5
      ? [gear.deleteGearItemsWrite, { items: [{ id, name }] }]
      : [gear.deleteGearItemWrite, { id, name }];
  }
  return generateChecklistEdit(item);
}

/** The revert's expected values are random, so that some reverts apply and others are skipped. */
function generateRevert({ id, name }, device) {
  const generateEdits = FIELD_EDITS[devices.indexOf(device)];
  const editIndex = pickInteger(generateEdits().length);
  const [expected, changes] = [generateEdits()[editIndex], generateEdits()[editIndex]];
  const expectedItem = expectedItems.get(id) ?? {};
  if (Object.entries(expected).every(([field, value]) => (expectedItem[field] ?? null) === value)) {
    Object.assign(expectedItem, changes);
  }
  const revert = { id, name, patches: [{ expected, changes }], deletedEventIds: [] };
  return [gear.revertGearItemsWrite, { reverts: [revert] }];
}

/** Either device logs events on any item, and deletes those that it sees. */
function generateHistoryEdit({ id, name, events: eventsById }) {
  const events = [...eventsById.values()];
  const expectedItem = expectedItems.get(id) ?? {};
  if (events.length > 0 && getRandom() < 0.25) {
    const eventId = pickOne(events).id;
    expectedItem.events = expectedItem.events?.filter((event) => event.id !== eventId);
    return [gear.deleteGearEventWrite, { id, name, eventId }];
  }
  const event = createGearEvent({ events }, pickOne(EVENT_KINDS), pickOne(EVENT_DATES));
  expectedItem.events = [...(expectedItem.events ?? []), event];
  return [gear.addGearEventWrite, { id, name, event }];
}

function generateChecklistEdit(item) {
  const entry = expectedEntries.get(item.id);
  const target = { outingId, gearItemId: item.id, name: item.name };
  if (!entry) {
    expectedEntries.set(item.id, { quantity: 1, packed: false });
    return [checklist.addEntriesWrite, { outingId, entries: [createEntry(item, { quantity: 1 })] }];
  }
  const choice = getRandom();
  if (choice < 0.15) {
    expectedEntries.delete(item.id);
    return getRandom() < 0.5
      ? [checklist.removeEntriesWrite, { outingId, entries: [target] }]
      : [checklist.removeEntryWrite, target];
  }
  if (choice < 0.4) {
    entry.quantity = 1 + pickInteger(9);
    return [checklist.updateEntryWrite, { ...target, changes: { quantity: entry.quantity } }];
  }
  entry.packed = !entry.packed;
  return [checklist.setPackedWrite, { ...target, packed: entry.packed }];
}

function selectOwnEntries(entries, device) {
  return new Map([...entries].filter(([id]) => creatorById.get(id) === device));
}

async function makeEditsOverFaultyNetwork() {
  network.faultProbability = 0.04;
  for (let editIndex = 0; editIndex < EDIT_COUNT; editIndex += 1) {
    const device = pickOne(devices);
    if (device.unauthorizedCount > 0 || getRandom() < 0.03) await restartDevice(device);
    if (getRandom() < 0.05) device.isOnline = !device.isOnline;
    if (getRandom() < 0.1) void refetchQueries(device);
    if (getRandom() < 0.05) await refetchQueries(device);
    await device.store.writeQueue.enqueue(...generateEdit(device));
    const flush = device.store.writeQueue.flush();
    await (getRandom() < 0.5 ? flush : yieldToNetwork());

    // No fault, restart or refetch may undo an edit on the screen.
    expect(selectOwnEntries(getVisibleState(device).entries, device)).toEqual(
      selectOwnEntries(expectedEntries, device),
    );
  }
  network.faultProbability = 0;
}

async function drainQueues() {
  for (const device of devices) {
    await restartDevice(device);
    await device.reconnect();
    // The only writes left are edits of items that the other device had deleted.
    expect(
      device.writes.filter(
        ({ type, payload }) => !type.startsWith('gear.') || expectedItems.has(payload.id),
      ),
    ).toEqual([]);
    await device.store.writeQueue.discard(...device.writes.map(({ id }) => id));
  }
}

async function fetchServerState() {
  const checklistPage = await apiClient.get('/outings/{id}/gear', { path: { id: outingId } });
  return summarizeState((await apiClient.get('/gear')).items, toCachedChecklist(checklistPage));
}

async function expectAgreement() {
  await drainQueues();
  await Promise.all(devices.map((device) => refetchQueries(device, RETRY_OPTIONS)));

  // The app's rules give the expected warnings here, so this also compares them with the server's.
  const items = summarizeItems([...expectedItems.values()].map(applyEventEffects));
  const expectedState = { items, entries: expectedEntries };
  const serverState = await new QueryClient().fetchQuery({
    queryKey: ['server'],
    queryFn: fetchServerState,
    gcTime: Infinity,
    ...RETRY_OPTIONS,
  });
  expect(serverState).toEqual(expectedState);
  expect(devices.map(getVisibleState)).toEqual([expectedState, expectedState]);
}

/** Returns the function that restores both the server and the expected state. */
function backUpState() {
  const backup = createBackup();
  const [items, entries] = structuredClone(
    [expectedItems, expectedEntries].map((rows) => [...rows]),
  );
  return async () => {
    restoreBackup(backup);
    [expectedItems, expectedEntries] = [new Map(items), new Map(entries)];
  };
}

function countRequests(urlPattern) {
  return network.urls.filter((url) => urlPattern.test(url)).length;
}

beforeAll(async () => {
  const [summit] = (await apiClient.get('/summits')).items;
  const startAt = new Date(Date.now() + 86_400_000).toISOString();
  await apiClient.post('/outings', {
    body: {
      id: outingId,
      summitId: summit.id,
      startAt,
      meetingPoint: '',
      maxParticipants: 1,
      visibility: 'private',
    },
  });
  for (const device of devices) {
    await restartDevice(device);
    await refetchQueries(device);
  }
});

afterAll(() => Promise.all(devices.map((device) => device.stop())));

test('two devices and the server agree after edits and deletions over a faulty network', async () => {
  await makeEditsOverFaultyNetwork();
  await makeEditsOverFaultyNetwork();

  await expectAgreement();
  expect(Math.min(...Object.values(network.faultCounts))).toBeGreaterThan(5);
  expect(countRequests(/\/gear\/changes\?since=/)).toBeGreaterThan(
    3 * countRequests(/\/gear\/changes$/),
  );
});

test('they agree on a transaction that commits after later ones were pulled', async () => {
  // No device edits this item, so the open transaction blocks no request.
  const item = createNewGearItem({ id: randomUUID() });
  await apiClient.post('/gear', { body: item });
  expectedItems.set(item.id, item);
  const commitTransaction = await beginTransaction(
    `UPDATE gear_items SET notes = 'Late' WHERE id = '${item.id}'`,
  );
  try {
    await makeEditsOverFaultyNetwork();
    await expectAgreement();
  } finally {
    await commitTransaction();
  }
  item.notes = 'Late';

  await expectAgreement();
});

test('they agree on a backup that is older than what the devices pulled', async () => {
  const restoreState = backUpState();
  await makeEditsOverFaultyNetwork();
  await expectAgreement();

  await restoreState();

  await expectAgreement();
});

test('they agree on a backup that lacks only writes acknowledged since the last pull', async () => {
  const restoreState = backUpState();
  for (let editIndex = 0; editIndex < 40; editIndex += 1) {
    const device = pickOne(devices);
    await device.store.writeQueue.enqueue(...generateEdit(device));
  }
  await drainQueues();

  await restoreState();

  await expectAgreement();
});

test('they agree after further edits on the restored server', async () => {
  await makeEditsOverFaultyNetwork();

  await expectAgreement();
  expect(Math.min(countRequests(/^\/sync$/), countRequests(/\/packing$/))).toBeGreaterThan(0);
});
