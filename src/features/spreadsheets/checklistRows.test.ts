import { createGearItem } from '@/testing/gearFixtures';
import { parseText, TODAY } from '@/testing/spreadsheets';

import { buildChecklistRows } from './checklistRows';

const CONTEXT = { warningDates: { today: TODAY }, listedIds: new Set() };
const buildRows = (text, inventory, shouldMatchTypes = true) =>
  buildChecklistRows(parseText(text).items, inventory, CONTEXT, shouldMatchTypes);
const createHelmet = (fields?) =>
  createGearItem({ name: 'Sirocco', gearType: 'helmet', ...fields });

test('a line uses the owned item of its name, and leaves its weight alone', () => {
  const helmet = createHelmet({ weightG: 170 });

  expect(buildRows('sirocco 240 g', [helmet])).toMatchObject([
    { ownedItem: helmet, update: undefined },
  ]);
});

test('a line uses an owned item of its type', () => {
  expect(buildRows('- Helmet', [createHelmet()])[0].ownedItem.name).toBe('Sirocco');
});

test('matching by type can be turned off', () => {
  expect(buildRows('- Helmet', [createHelmet()], false)[0].ownedItem).toBeUndefined();
});

test('an item with a warning is not chosen by type', () => {
  expect(
    buildRows('- Helmet', [createHelmet({ condition: 'retire' })])[0].ownedItem,
  ).toBeUndefined();
});

test('of two items of one name, the one without a warning is chosen', () => {
  const helmets = [createHelmet({ condition: 'retire' }), createHelmet()];

  expect(buildRows('- Sirocco', helmets)[0].ownedItem).toBe(helmets[1]);
});

test('a quantity beyond the owned one becomes a row to get', () => {
  const rows = buildRows('3 helmets', [createHelmet({ quantity: 1 })]);

  expect(rows.map(({ ownedItem, source }) => [ownedItem?.name, source.quantity])).toEqual([
    ['Sirocco', 1],
    [undefined, 2],
  ]);
});

test("a line's warning reaches the owned item", () => {
  expect(buildRows('Item,Status\nSirocco,retired', [createHelmet()])[0].update.fields).toEqual({
    condition: 'retire',
  });
});
