import { createGearItem } from '@/testing/gearFixtures';

import { groupByCategory, searchItems } from './inventoryList';

const items = [
  createGearItem({ name: 'Sling 120 cm', category: 'rope', weightG: 37, quantity: 2 }),
  createGearItem({ name: 'Sling 60 cm', category: 'rope', weightG: 20, notes: 'Bought in Zürich' }),
  createGearItem({ name: 'petzl Sitta', gearType: 'harness', weightG: 270 }),
];

test.each([
  ['', ['petzl Sitta', 'Sling 60 cm', 'Sling 120 cm']],
  ['120 SLING', ['Sling 120 cm']],
  ['zurich', ['Sling 60 cm']],
  ['harness', ['petzl Sitta']],
])('searching for "%s" finds %j', (query, expectedNames) => {
  expect(searchItems(items, query).map(({ name }) => name)).toEqual(expectedNames);
});

test("a category's subtotal is the sum of weight times quantity", () => {
  expect(groupByCategory(items).filter(({ kind }) => kind === 'header')).toMatchObject([
    { category: 'protection', weightG: 270 },
    { category: 'rope', weightG: 94 },
  ]);
});
