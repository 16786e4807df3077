import { createGearItem } from '@/testing/gearFixtures';

import { listWeightShares } from './breakdown';
import { createEntry } from './entries';

const createTypedEntry = (category, gearType, weightG) =>
  createEntry(createGearItem({ category, gearType, weightG }));

test('Other is divided into pack, food and water, and the rest', () => {
  const entries = [
    createTypedEntry('other', 'backpack', 900),
    createTypedEntry('other', 'water', 1000),
    createTypedEntry('other', 'food', 600),
    createTypedEntry('other', null, 80),
  ];

  expect(listWeightShares(entries)).toMatchObject([
    { group: 'foodAndWater', weightG: 1600 },
    { group: 'pack', weightG: 900 },
    { group: 'other', weightG: 80 },
  ]);
});

test('a backpack that the user filed under Camping stays there', () => {
  const entries = [createTypedEntry('camping', 'backpack', 900)];

  expect(listWeightShares(entries)).toMatchObject([{ group: 'camping', weightG: 900 }]);
});
