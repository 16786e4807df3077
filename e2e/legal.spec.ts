import { readFile } from 'node:fs/promises';

import { expect, test } from './support';
import { createItem } from './support/checklists';

test('Sign-up links to the terms', async ({ device, page }) => {
  await device.open();
  await page.getByRole('button', { name: 'Create an account' }).click();
  const popup = page.context().waitForEvent('page');

  await page.getByRole('button', { name: 'Terms of use' }).click();

  await expect((await popup).getByRole('heading', { name: 'Terms of use' })).toBeVisible();
});

test('"Download my data" shares the user’s records', async ({ device, page, user }) => {
  await createItem(user, { name: 'Blue rope' });
  await device.open('/settings', user);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: /^Download my data/ }).click();

  const data = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(data.gear_items).toEqual([expect.objectContaining({ name: 'Blue rope' })]);
});
