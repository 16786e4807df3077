import { installFakeApi } from '@/testing/fakeApi';
import { createGearItem } from '@/testing/gearFixtures';
import { buildOuting } from '@/testing/outingFixtures';
import { TestDevice } from '@/testing/TestDevice';

import { ChecklistActions } from './ChecklistActions';
import { createEntry } from './entries';
import { checklistWrites } from './writes';

const rope = createGearItem({ name: 'Rope', gearType: 'rope' });
const plan = { outing: buildOuting(), entries: [], listedIds: new Set() };

let device: TestDevice;
let actions: ChecklistActions;
let undoAddition;

/** Runs the Undo, and returns the types of the writes that are then queued. */
async function listWritesAfterUndo() {
  undoAddition();
  await jest.advanceTimersByTimeAsync(0);
  return device.writes.map(({ type }) => type);
}

beforeEach(async () => {
  jest.useFakeTimers();
  installFakeApi();
  device = new TestDevice(checklistWrites);
  device.isOnline = false;
  await device.start();
  actions = new ChecklistActions(plan, device.store.writeQueue, device.store.queryClient);
  undoAddition = actions.acceptSuggestions([
    { essential: { gearTypes: ['rope'] }, item: rope, quantity: 1 },
  ]);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => device.stop());

test('Undo of an unsent addition sends nothing', async () => {
  expect(await listWritesAfterUndo()).toEqual([]);
});

test('Undo of an addition whose request got no response removes its entries', async () => {
  await device.reconnect();
  device.isOnline = false;

  expect(await listWritesAfterUndo()).toEqual(['checklist.add', 'checklist.removeMany']);
});

test('Undo keeps an unsent addition that a later tick needs', async () => {
  actions.setPacked(createEntry(rope, { quantity: 1 }), true);

  expect(await listWritesAfterUndo()).toEqual([
    'checklist.add',
    'checklist.setPacked',
    'checklist.removeMany',
  ]);
});
