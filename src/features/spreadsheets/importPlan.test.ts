import { randomUUID } from 'node:crypto';

import { parseGearCsv } from './csv';

import { buildImportPlan, buildImportRows } from './importPlan';

function planImport(text, inventory = [], shouldSkipOwned = true) {
  const { items } = parseGearCsv(new TextEncoder().encode(text));
  return buildImportPlan(buildImportRows(items, inventory), {
    shouldSkipOwned,
    createId: randomUUID,
  });
}

const LIST = 'Item,g,Qty\nHarness,600,1\nSling,37,2\nSling,37,1';

test('a second import adds nothing', () => {
  expect(planImport(LIST, planImport(LIST).items).items).toEqual([]);
});

test('owned items are added again on request', () => {
  expect(planImport(LIST, planImport(LIST).items, false).items).toHaveLength(3);
});

test('an item of the same name and another weight is new', () => {
  expect(planImport('Item,g\nHarness,350', planImport(LIST).items).items).toHaveLength(1);
});

test('the kit refers to the owned item in place of a skipped row', () => {
  const inventory = planImport('Item,g\nharness,600').items;

  expect(planImport(LIST, inventory).kitEntries[0].gearItemId).toBe(inventory[0].id);
});

test('a row with quantity 0 is owned once and left out of the kit', () => {
  expect(planImport('Item,g,Qty\nTent,1500,0')).toMatchObject({
    items: [{ quantity: 1 }],
    kitEntries: [],
  });
});

test.each([
  ['the name', 'Helmet,Misc', { category: 'protection', gearType: 'helmet' }],
  ["the file's category", 'Zelda 2,Shelter', { category: 'camping', gearType: null }],
  ['a category of the same name', 'Helmet,Clothing', { category: 'clothing', gearType: 'helmet' }],
])('proposes from %s', (_source, row, expected) => {
  expect(planImport(`Item,Category\n${row}`).items[0]).toMatchObject(expected);
});

test('an exported item with no type gets none', () => {
  expect(planImport('Item Name,Firnline type\nHelmet,none').items[0].gearType).toBeNull();
});
