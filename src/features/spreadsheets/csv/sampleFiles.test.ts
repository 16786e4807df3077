import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import expectedByFile from './fixtures/expected.json';
import { parseGearCsv } from './parseGearCsv';

const parseFile = (name, options?) =>
  parseGearCsv(readFileSync(join(__dirname, 'fixtures', name)), options);
const samples = Object.entries(expectedByFile);

test.each(samples.filter(([, expected]) => expected.items))(
  '%s gives its items',
  (name, expected) => {
    const { items, invalidRows } = parseFile(name, expected.parseOptions);

    expect(items).toMatchObject(expected.items);
    expect(invalidRows.map((row) => row.rowNumber)).toEqual(expected.invalidRowNumbers ?? []);
  },
);

test.each(samples.filter(([, expected]) => expected.error))(
  '%s gives its error',
  (name, expected) => {
    expect(parseFile(name).error.code).toBe(expected.error);
  },
);

test("reads LighterPack's description, worn and consumable columns", () => {
  expect(parseFile('lighterpack-export.csv').items.slice(0, 4)).toMatchObject([
    { notes: 'Alpine, size M', wornQuantity: 0, isConsumable: false },
    {},
    { wornQuantity: 1 },
    { isConsumable: true },
  ]);
});

test('reads "false" as not consumable', () => {
  const { items } = parseFile('packstack-inventory.csv');

  expect(items.map((item) => item.isConsumable)).toEqual([false, true, false]);
});

test('reads a German expiry date', () => {
  expect(parseFile('semicolon-decimal-comma.csv').items[0].expiresOn).toBe('2031-05-31');
});

test('tells the user to save another encoding as CSV UTF-8', () => {
  expect(parseFile('not-utf8.csv').error.message).toContain('CSV UTF-8');
});
