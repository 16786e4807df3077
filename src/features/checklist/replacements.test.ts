import { buildTestPlan } from '@/testing/checklistFixtures';
import { createGearItem, createTypedItem } from '@/testing/gearFixtures';

import { createEntry } from './entries';
import { findReplacements } from './replacements';

const retired = createTypedItem('rope', { condition: 'retire' });

function findRopeReplacements(unlistedItems, listedItems = []) {
  const ownedItems = [retired, ...unlistedItems, ...listedItems];
  const cachedEntries = [retired, ...listedItems].map((item) => createEntry(item));
  return findReplacements(retired, buildTestPlan({ ownedItems, cachedEntries }), ownedItems);
}

test('replacements are the unlisted items of the same type without a warning', () => {
  const spare = createTypedItem('rope');
  const otherItems = [
    createTypedItem('rope', { expiresOn: '2100-07-16' }),
    createTypedItem('rope', { needsInspection: true }),
    createTypedItem('rope', { lentUntil: '2100-07-17' }),
    createTypedItem('sling'),
  ];

  const { items } = findRopeReplacements([spare, ...otherItems], [createTypedItem('rope')]);

  expect(items).toEqual([spare]);
});

test('a spare without a type is found by its name', () => {
  const spare = createGearItem({ name: 'Halbseil' });

  expect(findRopeReplacements([spare]).items).toEqual([spare]);
});

test('a spare that is listed already is named', () => {
  const spare = createTypedItem('rope', { name: 'Red rope' });

  expect(findRopeReplacements([], [spare]).emptyMessage).toBe(
    'Your spare, Red rope, is already on this list.',
  );
});

test('an unidentified item keeps "no spare" from being claimed', () => {
  const untyped = createGearItem({ name: 'Old faithful', category: 'rope' });

  expect(findRopeReplacements([untyped]).emptyMessage).toMatch(/^1 item .* could be a spare/);
});

test('"no spare" is claimed when there is none', () => {
  expect(findRopeReplacements([]).emptyMessage).toMatch(/has no spare/);
});

test('a spare whose notes mention a fall comes after its less used twin', () => {
  const noted = createTypedItem('rope', { notes: 'factor 1.5 fall', completedOutingCount: 9 });
  const twin = createTypedItem('rope');

  expect(findRopeReplacements([noted, twin]).items).toEqual([twin, noted]);
});
