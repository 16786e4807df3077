import { readFileSync } from 'node:fs';

import { test } from '../support';
import { createItem, getChecklistPath } from '../support/checklists';
import { planOuting } from '../support/outings';
import { chooseSpreadsheet, SAMPLE_DIRECTORY } from '../support/spreadsheets';

test('spreadsheet import', async ({ device, page, capture, signInSeeded }) => {
  await device.open('/gear/import', await signInSeeded());
  await page.getByText('Bring your list').waitFor();
  await capture('import-start');

  for (const [fileName, expectedText, screenshotName] of [
    ['lighterpack-export.csv', 'Carabiner', 'import-preview'],
    ['invalid-rows.csv', 'Refused rows', 'import-refused-rows'],
    ['no-unit.csv', 'Which unit?', 'import-question'],
    ['not-utf8.csv', 'Can’t read this file', 'import-error'],
  ]) {
    await chooseSpreadsheet(page, `${SAMPLE_DIRECTORY}/${fileName}`);
    await page.getByText(expectedText).first().waitFor();
    await capture(screenshotName);
  }
});

test('register import', async ({ device, page, capture, user }) => {
  await device.open('/gear/import', user);
  await chooseSpreadsheet(page, `${SAMPLE_DIRECTORY}/register.xlsx`);
  await page.getByText('1 column ignored').waitFor();
  await capture('import-workbook');
  await page.getByRole('tab', { name: 'Columns' }).click();
  await capture('import-columns');
  await page.getByRole('button', { name: 'Owner, Ignored' }).click();
  await capture('import-column-role');
  await page.getByRole('radio', { name: 'Name', exact: true }).click();

  await chooseSpreadsheet(page, `${SAMPLE_DIRECTORY}/conditions.csv`);
  await page.getByText('What do these mean?').waitFor();
  await capture('import-unknown-status');

  await chooseSpreadsheet(page, `${SAMPLE_DIRECTORY}/register.csv`);
  await page.getByRole('button', { name: 'Add 3 items' }).click();
  await page.getByText('Added 3 items').waitFor();
  await device.open('/gear/import');
  const text = readFileSync(`${SAMPLE_DIRECTORY}/register.csv`, 'utf8')
    .replace(',170,', ',165,2025-10-04')
    .replace('Retired', 'ok');
  await chooseSpreadsheet(page, {
    name: 'register.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
  await page.getByText('Row 1 · Column titles').scrollIntoViewIfNeeded();
  await capture('import-changes');
});

test('undone import', async ({ device, page, capture, user }) => {
  await createItem(user, { name: 'Beal Joker 9.1', gearType: 'rope', category: 'rope' });
  await createItem(user, { name: 'Edelrid Jay', gearType: 'harness', category: 'protection' });
  await device.open('/gear/import', user);
  await chooseSpreadsheet(page, `${SAMPLE_DIRECTORY}/register.csv`);
  await page.getByRole('button', { name: 'Add 1, update 2' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('alertdialog').waitFor();
  await capture('import-undo-warnings');
});

test('pasted list', async ({ device, page, capture, user }) => {
  await device.open('/gear/paste', user);
  await page.getByLabel('Your list').waitFor();
  await capture('paste-empty');
  await page
    .getByLabel('Your list')
    .fill(readFileSync(`${SAMPLE_DIRECTORY}/pasted-list.txt`, 'utf8'));
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByText('Row 1 · Heading').scrollIntoViewIfNeeded();
  await capture('paste-preview');
});

test('list pasted onto a checklist', async ({ device, page, capture, user }) => {
  await createItem(user, { name: 'Petzl Sirocco', gearType: 'helmet', category: 'protection' });
  await device.open(`${getChecklistPath(await planOuting(user))}/paste`, user);
  await page.getByLabel('Your list').fill('Helmet\n2 ice screws 85 g');
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByText('Match by type too').waitFor();
  await capture('paste-checklist');
});
