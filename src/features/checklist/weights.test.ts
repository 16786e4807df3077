import fc from 'fast-check';

import { GEAR_CATEGORIES } from '@/features/gear';
import { createGearItem } from '@/testing/gearFixtures';

import { applyEntryChanges, createEntry } from './entries';
import { getHeaviestEntries, groupEntriesByCategory, summarizeWeights } from './weights';

const SEED = { seed: 840 };

const entryArbitrary = fc
  .record({
    category: fc.constantFrom(...GEAR_CATEGORIES),
    weightG: fc.nat(50_000),
    quantity: fc.integer({ min: 1, max: 999 }),
    isConsumable: fc.boolean(),
    wornQuantity: fc.nat(999),
  })
  .map(({ wornQuantity, ...fields }) => createEntry(createGearItem(fields), { wornQuantity }));
const entriesArbitrary = fc.array(entryArbitrary, { maxLength: 30 });

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

test('the total is the sum of weight times quantity', () => {
  const harness = createGearItem({ weightG: 600, quantity: 1 });
  const carabiner = createGearItem({ weightG: 60, quantity: 4 });

  expect(summarizeWeights([createEntry(harness), createEntry(carabiner)]).totalG).toBe(840);
});

test('every unit counts once, as consumable, worn or base', () => {
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      const durable = entries.filter((entry) => !entry.item.isConsumable);
      const weights = summarizeWeights(entries);

      expect(weights.baseG).toBe(
        sumValues(
          durable.map(
            ({ item, quantity, wornQuantity }) => item.weightG * (quantity - wornQuantity),
          ),
        ),
      );
      expect(weights.baseG + weights.wornG + weights.consumableG).toBe(
        sumValues(entries.map(({ item, quantity }) => item.weightG * quantity)),
      );
    }),
    SEED,
  );
});

test('category subtotals add up to the total', () => {
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      const subtotals = groupEntriesByCategory(entries).map((group) => group.weightG);

      expect(sumValues(subtotals)).toBe(summarizeWeights(entries).totalG);
    }),
    SEED,
  );
});

test('the worn quantity never exceeds a changed quantity', () => {
  fc.assert(
    fc.property(entryArbitrary, fc.integer({ min: 1, max: 999 }), (entry, quantity) => {
      expect(applyEntryChanges(entry, { quantity }).wornQuantity).toBeLessThanOrEqual(quantity);
    }),
    SEED,
  );
});

test('one of three socks counts as worn', () => {
  const socks = createEntry(createGearItem({ weightG: 80, quantity: 3 }), { wornQuantity: 1 });

  expect(summarizeWeights([socks])).toMatchObject({ wornG: 80, baseG: 160 });
});

test('a worn consumable counts as consumable only', () => {
  const sunscreen = createGearItem({ weightG: 50, isConsumable: true });

  expect(summarizeWeights([createEntry(sunscreen, { wornQuantity: 1 })])).toMatchObject({
    consumableG: 50,
    wornG: 0,
    baseG: 0,
  });
});

test('items of 0 g are counted as unweighed', () => {
  const entries = [0, 600].map((weightG) => createEntry(createGearItem({ weightG })));

  expect(summarizeWeights(entries).unweighedCount).toBe(1);
});

test('the heaviest entries are ranked by weight times quantity', () => {
  const helmet = createEntry(createGearItem({ weightG: 300 }));
  const quickdraws = createEntry(createGearItem({ weightG: 100, quantity: 6 }));

  expect(getHeaviestEntries([helmet, quickdraws], 1)).toEqual([quickdraws]);
});
