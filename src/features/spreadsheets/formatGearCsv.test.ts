import fc from 'fast-check';

import { getGearWarning } from '@/features/gear';
import { createGearItem } from '@/testing/gearFixtures';
import { parseFixture, parseText, TODAY } from '@/testing/spreadsheets';

import { formatGearCsv } from './formatGearCsv';
import { buildImportRows } from './importPlan';
import { getWarningFields } from './proposeItem';
import releasedItems from './reader/fixtures/export-1.0.0.json';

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
  'Retired',
  '|',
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
    gearType: fc.constantFrom(null, 'none', 'harness', 'sling', 'stove'),
    serialNumber: fc.constantFrom(undefined, '0123', '-', 'n/a', '=1'),
    manufacturedOn: fc.constantFrom(undefined, '2012-03-01', '2024-02-29'),
    firstUsedOn: fc.constantFrom(undefined, '2024-06-01'),
    usageFrequency: fc.constantFrom(undefined, 'weekly', 'several_times_a_month'),
    inspectedOn: fc.constantFrom(undefined, '2026-05-01', TODAY),
    needsInspection: fc.boolean(),
    lentTo: fc.constantFrom(undefined, 'Ana'),
    lentUntil: fc.constantFrom(undefined, '2027-03-01'),
    isConsumable: fc.boolean(),
    isTeam: fc.boolean(),
    isWeightEstimated: fc.boolean(),
  })
  .filter((row) => row.wornQuantity <= row.quantity);

function assertRoundTrip(check) {
  fc.assert(
    fc.property(fc.array(rowArbitrary, { minLength: 1 }), (rows) => {
      check(rows, buildImportRows(parseText(formatGearCsv(rows)).items, [], TODAY));
    }),
    { seed: 1, numRuns: 300 },
  );
}

test('an export imports back unchanged', () => {
  assertRoundTrip((rows, importRows) => {
    const importedRows = importRows.map((row) => ({
      ...getWarningFields(row),
      inspectedOn: row.source.inspectedOn ?? undefined,
      wornQuantity: row.source.wornQuantity,
      isTeam: row.source.isTeam,
    }));

    expect(importedRows).toEqual(rows);
  });
});

test('an export imports back with the same warnings', () => {
  const getWarning = (item) => getGearWarning(item, { today: TODAY });

  assertRoundTrip((rows, importRows) => {
    expect(importRows.map(getWarningFields).map(getWarning)).toEqual(rows.map(getWarning));
  });
});

test('an export of version 1.0.0 imports unchanged', async () => {
  const { items } = await parseFixture('export-1.0.0.csv');

  expect(buildImportRows(items, [], TODAY).map(({ fields }) => fields)).toEqual(releasedItems);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('the name %s is exported as text', (name) => {
  expect(formatGearCsv([createGearItem({ name })])).toContain(`\r\n"'${name}",`);
});

test("the first ten columns are LighterPack's", () => {
  expect(formatGearCsv([])).toMatch(
    /^\uFEFFItem Name,Category,desc,qty,weight,unit,url,price,worn,consumable,/,
  );
});
