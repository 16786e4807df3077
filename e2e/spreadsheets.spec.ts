import { readFileSync } from 'node:fs';

import { expect, getData, test } from './support';
import { chooseSpreadsheet, SAMPLE_DIRECTORY } from './support/spreadsheets';

const SAMPLE_PATH = `${SAMPLE_DIRECTORY}/lighterpack-export.csv`;

test('an offline import reaches the server as items and a kit', async ({ device, page, user }) => {
  await device.open('/gear', user);
  await page.getByRole('button', { name: 'Import a spreadsheet' }).click();
  await device.goOffline();
  await chooseSpreadsheet(page, SAMPLE_PATH);
  await page.getByRole('switch', { name: 'Also save as a kit' }).click();
  await page.getByRole('button', { name: 'Add 6 items' }).click();
  await expect(page.getByText('Added 6 items')).toBeVisible();
  await device.goOnline();

  await expect
    .poll(async () => (await getData(user.api.GET('/kits'))).items[0]?.entries)
    .toHaveLength(5);
  expect((await getData(user.api.GET('/gear'))).items).toHaveLength(6);
});

test('an exported inventory imports as already owned', async ({ device, page, signInSeeded }) => {
  await device.open('/gear', await signInSeeded());
  await page
    .getByRole('button', { name: /more|options/i })
    .first()
    .click();
  const download = page.waitForEvent('download');
  await page
    .getByRole('button', { name: /^Export/ })
    .or(page.getByRole('menuitem', { name: /^Export/ }))
    .click();
  const buffer = readFileSync(await (await download).path());
  await device.open('/gear/import');
  await chooseSpreadsheet(page, { name: 'export.csv', mimeType: 'text/csv', buffer });

  await expect(page.getByRole('button', { name: 'Nothing new to add' })).toBeVisible();
});
