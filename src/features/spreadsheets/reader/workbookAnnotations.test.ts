import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { parseFixture, readFixture } from '@/testing/spreadsheets';

import { readFileTables } from './readTables';

async function readItem(expectedName, answers?) {
  const { items } = await parseFixture('annotated.xlsx', answers);
  return items.find(({ name }) => name === expectedName);
}

function readEditedWorkbook(path, text, replacement) {
  const parts = unzipSync(readFixture('annotated.xlsx'));
  parts[path] = strToU8(strFromU8(parts[path]).replace(text, replacement));
  return readFileTables(zipSync(parts));
}

test('a merged status and type apply to every row of their range', async () => {
  expect(await readItem('Merged second')).toMatchObject({ condition: 'retire', typeText: 'Rope' });
});

test('a merged weight is not repeated', async () => {
  expect((await readItem('Merged second')).weightG).toBe(0);
});

test('a status merged across other columns asks for an inspection', async () => {
  expect((await readItem('Merged across')).inspectionReason).toContain('Withdrawn in May');
});

test.each([
  ['Struck row', 'Struck through'],
  ['Struck run', 'Struck through'],
  ['Commented', 'Comment: Frayed at the bar tack'],
  ['Red row', 'Marked red'],
])('"%s" has the unread mark "%s"', async (name, expectedMark) => {
  expect((await readItem(name)).unreadCells).toEqual([expectedMark]);
});

test.each(['Green row', 'Orange row', 'Struck and retired'])(
  '"%s" has no unread mark',
  async (name) => {
    expect((await readItem(name)).unreadCells).toEqual([]);
  },
);

test('a mapped mark overrules a better status', async () => {
  const statuses = new Map([['struck through', 'retire']]);

  expect((await readItem('Struck row', { statuses })).condition).toBe('retire');
});

test('a threaded comment loses its compatibility notice', async () => {
  const notice =
    '[Threaded comment]\n\nLearn more: https://example.com/?linkid=870924\n\nComment:\n';
  const { tables } = await readEditedWorkbook('xl/comments1.xml', 'Frayed', `${notice}Frayed`);

  expect(tables[0].rows[6].marks).toEqual([{ index: 5, text: 'Comment: Frayed at the bar tack' }]);
});

test('refuses overlapping merged ranges', async () => {
  const range = '<mergeCell ref="E3:E9"/>';
  const { error } = await readEditedWorkbook(
    'xl/worksheets/sheet1.xml',
    '</mergeCells>',
    `${range}$&`,
  );

  expect(error.code).toBe('invalid_workbook');
});
