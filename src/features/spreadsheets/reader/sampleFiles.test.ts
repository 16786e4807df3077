import { parseFixture } from '@/testing/spreadsheets';

import expectedByFile from './fixtures/expected.json';

const samples = Object.entries(expectedByFile);

test.each(samples.filter(([, expected]) => expected.items))(
  '%s gives its items',
  async (name, expected) => {
    const { items, invalidRows } = await parseFixture(name, expected.parseOptions);

    expect(items).toMatchObject(expected.items);
    expect(invalidRows.map((row) => row.rowNumber)).toEqual(expected.invalidRowNumbers ?? []);
  },
);

test.each(samples.filter(([, expected]) => expected.error))(
  '%s gives its error',
  async (name, expected) => {
    expect((await parseFixture(name)).error.code).toBe(expected.error);
  },
);

test("reads LighterPack's description, worn and consumable columns", async () => {
  expect((await parseFixture('lighterpack-export.csv')).items.slice(0, 4)).toMatchObject([
    { notes: 'Alpine, size M', wornQuantity: 0, isConsumable: false },
    {},
    { wornQuantity: 1 },
    { isConsumable: true },
  ]);
});

test('reads "false" as not consumable', async () => {
  const { items } = await parseFixture('packstack-inventory.csv');

  expect(items.map((item) => item.isConsumable)).toEqual([false, true, false]);
});

test('reads a German expiry date', async () => {
  expect((await parseFixture('semicolon-decimal-comma.csv')).items[0].expiresOn).toBe('2031-05-31');
});

test('tells the user to save another encoding as CSV UTF-8', async () => {
  expect((await parseFixture('not-utf8.csv')).error.message).toContain('CSV UTF-8');
});
