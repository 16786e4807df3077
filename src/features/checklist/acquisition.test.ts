import { getGearType } from '@/features/gear';
import { buildTestPlan } from '@/testing/checklistFixtures';
import { createGearItem } from '@/testing/gearFixtures';
import { buildOuting } from '@/testing/outingFixtures';

import { createUnownedItemFromType, listEntriesToGet, toInventoryItem } from './acquisition';
import { createUnownedEntry } from './entries';
import { formatShoppingList } from './formatShoppingList';
import { buildSuggestionReport } from './suggestions';

function createTypedEntry(typeId, acquisition, quantity = 1) {
  return createUnownedEntry(createUnownedItemFromType(getGearType(typeId), acquisition), {
    quantity,
  });
}

const helmet = createTypedEntry('helmet', 'buy');

test('an unowned entry counts in the weight, as an estimate', () => {
  expect(buildTestPlan({ cachedEntries: [helmet] }).weights).toMatchObject({
    totalG: getGearType('helmet').weightG,
    isEstimated: true,
  });
});

test('an unowned entry covers its essential', () => {
  expect(buildSuggestionReport(buildTestPlan({ cachedEntries: [helmet] }), []).satisfiedCount).toBe(
    1,
  );
});

test('a packed entry is no longer to get', () => {
  expect(listEntriesToGet([helmet], new Set([helmet.gearItemId]))).toEqual([]);
});

test('an entry follows the inventory item that is created from it', () => {
  const item = createGearItem({ ...toInventoryItem(helmet), weightG: 199 });

  const plan = buildTestPlan({ cachedEntries: [helmet], ownedItems: [item] });

  expect(plan.entries[0].item).toMatchObject({ weightG: 199 });
  expect(plan.entries[0].item.acquisition).toBeUndefined();
});

test('the shopping list groups entries by how they are got', () => {
  const entries = [helmet, createTypedEntry('ice-screw', 'rent', 2)];

  expect(formatShoppingList(buildOuting(), entries).split('\n\n').slice(1)).toEqual([
    'Rent\n[ ] Ice screw ×2',
    'Buy\n[ ] Helmet',
  ]);
});
