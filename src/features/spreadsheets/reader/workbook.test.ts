import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { parseFixture, readFixture } from '@/testing/spreadsheets';

import { readFileTables } from './readTables';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function readEditedWorkbook(editSheet) {
  const parts = unzipSync(readFixture('register.xlsx'));
  parts[SHEET_PATH] = strToU8(editSheet(strFromU8(parts[SHEET_PATH])));
  return readFileTables(zipSync(parts));
}

test('lists the sheets that have content', async () => {
  const { tables } = await readFileTables(readFixture('register.xlsx'));

  expect(tables.map(({ sheetName }) => sheetName)).toEqual(['In use', 'Retired']);
});

test('reads date cells, years, numbers and formulas', async () => {
  expect((await parseFixture('register.xlsx')).items).toMatchObject([
    { rowNumber: 4, serialNumber: '1203456789012', manufacturedOn: '2012-03-04', weightG: 420 },
    { manufacturedOn: '2024-01-01', expiresOn: '2034-01-02', weightG: 170 },
    { name: 'Mammut Contact Größe 120' },
  ]);
});

test('a formula error in a date column is reported', async () => {
  expect((await parseFixture('register.xlsx')).items[2].unreadCells).toEqual([
    'Retire by: #VALUE!',
  ]);
});

test('a sheet named Retired retires its items', async () => {
  expect((await parseFixture('register.xlsx', {}, 1)).items[0].condition).toBe('retire');
});

test('refuses a workbook that unpacks to over 20 MB', async () => {
  const { error } = await readEditedWorkbook((xml) => xml + ' '.repeat(21 * 1024 * 1024));

  expect(error.code).toBe('file_too_large');
});

test('refuses a workbook with a value in the last cell of the grid', async () => {
  const row = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const { error } = await readEditedWorkbook((xml) => xml.replace('</sheetData>', `${row}$&`));

  expect(error.code).toBe('file_too_large');
});

test.each([
  ['a truncated workbook', readFixture('register.xlsx').subarray(0, 2_000)],
  ['another kind of archive', zipSync({ 'content.xml': strToU8('<a/>') })],
])('refuses %s', async (_kind, bytes) => {
  expect((await readFileTables(bytes)).error.code).toBe('invalid_workbook');
});
