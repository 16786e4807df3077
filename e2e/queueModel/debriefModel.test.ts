import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToNetwork } from 'node:timers/promises';

import { apiClient } from '@/api/client';
import { toInventoryItem } from '@/features/checklist/acquisition';
import { getChecklistQuery } from '@/features/checklist/api';
import * as views from '@/features/checklist/applyChecklistWrites';
import { createUnownedEntry } from '@/features/checklist/entries';
import * as checklist from '@/features/checklist/writes';
import { createGearItemWrite } from '@/features/gear/writes';
import { completeOutingWrite } from '@/features/outings/writes';
import { TestDevice } from '@/testing/TestDevice';

import { FaultyNetwork } from './FaultyNetwork';
import { getRandom, pickInteger, pickOne } from './random';

const EDIT_COUNT = 200;
const START_DELAY_SECONDS = 600;
const OUTCOMES = [undefined, 'unused', 'damaged', 'fall', 'lost', 'used_up'];

const outingId = randomUUID();
const checklistQuery = getChecklistQuery(outingId);
const network = new FaultyNetwork(getRandom);
let summit;
let expectedResult;

/** Each device edits entries and essentials of its own, so the order of arrival does not matter. */
const models = [
  ['helmet', 'rope'],
  ['map', 'tent'],
].map((essentialIds) => ({
  device: new TestDevice([...checklist.checklistWrites, createGearItemWrite, completeOutingWrite]),
  essentialIds,
  createdIds: new Set(),
  entries: new Map(),
  dismissedIds: new Set(),
}));
const movedIds = new Set();

function pickUnownedItem() {
  return {
    acquisition: pickOne(['rent', 'borrow', 'buy']),
    name: `Axe ${pickInteger(1_000)}`,
    category: 'protection',
    weightG: 450,
    gearType: null,
    isConsumable: false,
    isWeightEstimated: true,
  };
}

/** Returns the part of `model` that `device` shows: its cache with the unsent writes applied. */
function getVisibleState(device, model) {
  const cached = device.store.queryClient.getQueryData(checklistQuery.queryKey);
  const { packedIds } = views.applyPackingWrites(cached.packedIds, device.writes);
  const dismissedIds = views.applyDismissalWrites(
    cached.dismissedEssentialIds ?? [],
    device.writes,
  );
  const entries = views
    .applyEntryWrites(cached.entries, device.writes)
    .rows.filter(({ gearItemId }) => model.createdIds.has(gearItemId))
    .map(({ gearItemId, item, outcome }) => [
      gearItemId,
      { name: item.name, outcome, packed: packedIds.has(gearItemId) },
    ]);
  return {
    entries: new Map(entries),
    dismissedIds: new Set(dismissedIds.filter((id) => model.essentialIds.includes(id))),
  };
}

function expectVisible(device, model) {
  const { entries, dismissedIds } = model;
  expect(getVisibleState(device, model)).toEqual({ entries, dismissedIds });
}

// Each generator updates `model`, and returns the write that makes the same edit.

function generateAddition(model) {
  const entry = createUnownedEntry(pickUnownedItem());
  model.createdIds.add(entry.gearItemId);
  model.entries.set(entry.gearItemId, { name: entry.item.name, packed: false });
  return [checklist.addEntriesWrite, { outingId, entries: [entry] }];
}

function generateDismissal({ essentialIds, dismissedIds }) {
  const essentialId = pickOne(essentialIds);
  const isDismissed = !dismissedIds.delete(essentialId);
  if (isDismissed) dismissedIds.add(essentialId);
  return [checklist.setDismissedWrite, { outingId, essentialIds: [essentialId], isDismissed }];
}

function generateEntryEdit(model) {
  const gearItemId = pickOne([...model.entries.keys()].filter((id) => !movedIds.has(id)));
  if (!gearItemId) return generateAddition(model);
  const entry = model.entries.get(gearItemId);
  const target = { outingId, gearItemId, name: entry.name };
  const unownedItem = pickUnownedItem();
  const choice = getRandom();
  if (choice < 0.15) {
    model.entries.delete(gearItemId);
    return [checklist.removeEntryWrite, target];
  }
  if (choice < 0.3) {
    movedIds.add(gearItemId);
    const item = { ...unownedItem, name: entry.name };
    return [createGearItemWrite, toInventoryItem({ gearItemId, quantity: 1, item })];
  }
  if (choice < 0.6) {
    entry.name = unownedItem.name;
    return [checklist.updateEntryWrite, { ...target, changes: { unownedItem } }];
  }
  entry.packed = !entry.packed;
  return [checklist.setPackedWrite, { ...target, packed: entry.packed }];
}

function generateOutcome(model) {
  const [gearItemId, entry] = pickOne([...model.entries]);
  entry.outcome = pickOne(OUTCOMES);
  const packed = pickOne([undefined, false, true]);
  entry.packed = entry.outcome !== undefined || (packed ?? entry.packed);
  const reports = [{ gearItemId, outcome: entry.outcome, packed }];
  return [checklist.setOutcomesWrite, { outingId, summitName: summit.name, reports }];
}

function generateResult() {
  const outcome = pickOne(['summited', 'turned_back']);
  expectedResult = { outcome, conditionsNote: `Snow from ${pickInteger(4_000)} m` };
  return [completeOutingWrite, { id: outingId, summit, result: expectedResult }];
}

function refetchChecklist({ store }) {
  return store.queryClient.prefetchQuery({ ...checklistQuery, staleTime: 0, retry: false });
}

async function restartDevice(device) {
  await device.stop();
  await network.waitUntilIdle();
  device.unauthorizedCount = 0;
  await device.start();
}

/** `listGenerators` returns the edits that a model's device may make. */
async function makeEditsOverFaultyNetwork(listGenerators) {
  network.faultProbability = 0.04;
  for (let editIndex = 0; editIndex < EDIT_COUNT; editIndex += 1) {
    const model = pickOne(models);
    const { device } = model;
    if (device.unauthorizedCount > 0 || getRandom() < 0.03) await restartDevice(device);
    if (getRandom() < 0.05) device.isOnline = !device.isOnline;
    if (getRandom() < 0.1) void refetchChecklist(device);
    await device.store.writeQueue.enqueue(...pickOne(listGenerators(model))(model));
    const flush = device.store.writeQueue.flush();
    await (getRandom() < 0.5 ? flush : yieldToNetwork());
    expectVisible(device, model);
  }
  network.faultProbability = 0;
}

async function expectAgreement() {
  for (const { device } of models) {
    await restartDevice(device);
    await device.reconnect();
    expect(device.writes).toEqual([]);
  }
  for (const { device } of models) {
    await refetchChecklist(device);
    for (const model of models) expectVisible(device, model);
  }
}

beforeAll(async () => {
  // A user of its own keeps the moved items out of the other model's inventory.
  const account = { email: `${randomUUID()}@example.com`, password: 'correct horse' };
  const body = { ...account, displayName: 'Mara', level: 'advanced' };
  process.env.QUEUE_MODEL_TOKEN = (await apiClient.post('/auth/signup', { body })).token;
  [summit] = (await apiClient.get('/summits')).items;
  const startAt = new Date(Date.now() + START_DELAY_SECONDS * 1_000).toISOString();
  const fields = { summitId: summit.id, startAt, meetingPoint: '', maxParticipants: 1 };
  await apiClient.post('/outings', { body: { id: outingId, visibility: 'private', ...fields } });
  for (const { device } of models) {
    await device.start();
    await refetchChecklist(device);
  }
});

afterAll(() => Promise.all(models.map(({ device }) => device.stop())));

test('two devices agree on unowned entries and dismissals', async () => {
  await makeEditsOverFaultyNetwork(() => [
    generateAddition,
    generateEntryEdit,
    generateEntryEdit,
    generateDismissal,
  ]);

  await expectAgreement();
});

test('the inventory has exactly the entries that were moved into it', async () => {
  const { items } = await apiClient.get('/gear');

  expect(movedIds.size).toBeGreaterThan(0);
  expect(new Set(items.map(({ id }) => id))).toEqual(movedIds);
});

test('they agree on late edits, debriefs and the result of the completed outing', async () => {
  await fetch(`${process.env.QUEUE_MODEL_URL}/dev/clock`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ advanceSeconds: START_DELAY_SECONDS }),
  });
  await models[0].device.store.writeQueue.submit(...generateResult());

  await makeEditsOverFaultyNetwork((model) => [
    generateAddition,
    generateEntryEdit,
    generateOutcome,
    model === models[0] ? generateResult : generateOutcome,
  ]);

  await expectAgreement();
  expect(await apiClient.get('/outings/{id}', { path: { id: outingId } })).toMatchObject(
    expectedResult,
  );
});
