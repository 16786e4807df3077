import fc from 'fast-check';

import { createGearItem } from '@/testing/gearFixtures';

import { formatGearCsv } from './formatGearCsv';
import { parseGearCsv } from './parseGearCsv';

const fragments = [
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  ' ',
  '\t',
  '1',
  'g',
  'Total',
  'Mütze',
  '🧗',
];
const buildText = (extraFragments) =>
  fc
    .array(fc.constantFrom(...fragments, ...extraFragments), { maxLength: 8 })
    .map((parts) => parts.join('').trim());

const rowArbitrary = fc
  .record({
    name: buildText([]).filter((name) => name !== ''),
    notes: buildText(['\n']),
    category: fc.constantFrom('protection', 'rope', 'clothing', 'camping', 'navigation', 'other'),
    weightG: fc.integer({ min: 0, max: 50_000 }),
    quantity: fc.integer({ min: 1, max: 999 }),
    wornQuantity: fc.integer({ min: 0, max: 3 }),
    condition: fc.constantFrom('new', 'good', 'worn', 'retire'),
    expiresOn: fc.constantFrom(null, '2031-03-04'),
    gearType: fc.constantFrom(null, 'harness'),
    isConsumable: fc.boolean(),
    isTeam: fc.boolean(),
    isWeightEstimated: fc.boolean(),
  })
  .filter((row) => row.wornQuantity <= row.quantity);

test('an export imports back unchanged', () => {
  fc.assert(
    fc.property(fc.array(rowArbitrary, { minLength: 1 }), (rows) => {
      const { items } = parseGearCsv(new TextEncoder().encode(formatGearCsv(rows)));
      const importedRows = items.map(({ rowNumber, categoryText, ...fields }) => ({
        ...fields,
        category: categoryText.toLowerCase(),
      }));

      expect(importedRows).toEqual(rows);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the name %s is exported as text', (name) => {
  expect(formatGearCsv([createGearItem({ name })])).toContain(`\r\n"'${name}",`);
});

test("the first ten columns are LighterPack's", () => {
  expect(formatGearCsv([])).toMatch(
    /^\uFEFFItem Name,Category,desc,qty,weight,unit,url,price,worn,consumable,/,
  );
});
