import { createEntry, createUnownedEntry } from '@/features/checklist/entries';
import { applyGearWrites } from '@/features/gear/applyGearWrites';
import { getLastDay } from '@/features/outings';
import { createGearItem } from '@/testing/gearFixtures';
import { buildOuting } from '@/testing/outingFixtures';

import { saveDebrief } from './saveDebrief';

const outing = buildOuting({ status: 'completed' });
const screws = createGearItem({ name: 'Ice screw', quantity: 3 });
const fall = { kind: 'fall', occurredOn: getLastDay(outing) };
const rope = createGearItem({
  name: 'Rope',
  events: [
    { ...fall, id: 'debriefed', outingId: outing.id },
    { ...fall, id: 'logged on the item' },
  ],
});
const axe = {
  name: 'Axe',
  category: 'protection',
  weightG: 450,
  gearType: 'ice-axe',
  isConsumable: false,
  isWeightEstimated: true,
};

/** Returns the queued writes as [type, payload]. */
async function saveAnswer(entry, answer, today = '2101-01-01') {
  const writes = [];
  const queue = { enqueue: async ({ type }, payload) => writes.push([type, payload]) };
  const inventory = applyGearWrites([screws, rope], [], []);
  await saveDebrief([{ entry, answer: { note: '', lostQuantity: 1, ...answer } }], {
    queue,
    outing,
    inventory,
    today,
  });
  return writes;
}

test('a fall is logged on the last day of the outing, ahead of the debrief', async () => {
  expect(await saveAnswer(createEntry(screws), { outcome: 'fall', note: '6 m' })).toMatchObject([
    [
      'gear.addEvent',
      { id: screws.id, event: { kind: 'fall', occurredOn: getLastDay(outing), note: '6 m' } },
    ],
    ['checklist.setOutcomes', { reports: [{ gearItemId: screws.id, outcome: 'fall' }] }],
  ]);
});

test('damage on an outing that ended early is not dated in the future', async () => {
  const [[, { event }]] = await saveAnswer(
    createEntry(screws),
    { outcome: 'damaged' },
    '2100-01-01',
  );

  expect(event).toMatchObject({ kind: 'damage', occurredOn: '2100-01-01' });
});

test('losing some lowers the quantity', async () => {
  const [write] = await saveAnswer(createEntry(screws), { outcome: 'lost', lostQuantity: 2 });

  expect(write).toMatchObject(['gear.update', { changes: { quantity: 1 } }]);
});

test('losing all deletes the item', async () => {
  const [write] = await saveAnswer(createEntry(screws), { outcome: 'lost', lostQuantity: 3 });

  expect(write).toMatchObject(['gear.delete', { id: screws.id }]);
});

test('bought gear that took a fall joins the inventory with that fall', async () => {
  const writes = await saveAnswer(createUnownedEntry({ ...axe, acquisition: 'buy' }), {
    outcome: 'fall',
  });

  expect(writes).toMatchObject([
    ['gear.create', { name: 'Axe' }],
    ['gear.addEvent', { event: { kind: 'fall' } }],
    ['checklist.setOutcomes', {}],
  ]);
});

test('rented gear that took a fall stays out of the inventory', async () => {
  const writes = await saveAnswer(createUnownedEntry({ ...axe, acquisition: 'rent' }), {
    outcome: 'fall',
  });

  expect(writes).toMatchObject([['checklist.setOutcomes', {}]]);
});

test('a fall is logged on an owned item that this phone has not loaded', async () => {
  const item = createGearItem({ name: 'New rope' });

  const [write] = await saveAnswer(createEntry(item), { outcome: 'fall' });

  expect(write).toMatchObject(['gear.addEvent', { id: item.id }]);
});

test('taking back a fall deletes only the event of this debrief', async () => {
  const writes = await saveAnswer({ ...createEntry(rope), outcome: 'fall' }, {});

  expect(writes).toMatchObject([
    ['gear.deleteEvent', { eventId: 'debriefed' }],
    ['checklist.setOutcomes', {}],
  ]);
});

test('a mark from a phone that has not seen the fall keeps its event', async () => {
  const writes = await saveAnswer(createEntry(rope), { outcome: 'unused' });

  expect(writes).toMatchObject([['checklist.setOutcomes', {}]]);
});
