import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { fetchEntries, getChecklistPath, getWeightCard } from './support/checklists';
import { fillField, listItems, pressButton, waitForSheet } from './support/gear';
import { pressSheetButton } from './support/journeys';
import { planOuting } from './support/outings';

async function openSuggestions(page: Page): Promise<void> {
  await pressButton(page, /suggestions$/);
  await waitForSheet(page);
}

async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

test('a needed essential joins the shopping list and not the inventory', async ({
  device,
  page,
  user,
}) => {
  const outing = await planOuting(user);
  await device.open(getChecklistPath(outing), user);
  await openSuggestions(page);

  await pressButton(page, 'I need one: Helmet');
  await pressButton(page, 'Rent it');
  await expect(page.getByText(/^1 of \d+ essentials are covered/)).toBeVisible();
  await closeSheet(page);
  await page.getByRole('radio', { name: 'To get 1' }).click();
  await pressButton(page, 'Share as a shopping list');

  expect(await device.readSharedText()).toMatch(/^To get for Mönch · .+\n\nRent\n\[ \] Helmet$/);
  await expect
    .poll(() => fetchEntries(user, outing))
    .toMatchObject([{ item: { acquisition: 'rent' } }]);
  expect(await listItems(user)).toEqual([]);
});

test('an entry bought offline moves into the inventory with its tick', async ({
  device,
  page,
  user,
}) => {
  const outing = await planOuting(user);
  await device.open(getChecklistPath(outing), user);
  await page.getByRole('button', { name: /suggestions$/ }).waitFor();
  await device.goOffline();

  await pressButton(page, 'Add gear');
  await waitForSheet(page);
  await pressButton(page, 'Something to rent, borrow or buy');
  await page.getByRole('radio', { name: 'Buy' }).click();
  await fillField(page, 'Name', 'Camera');
  await fillField(page, 'Weight of one', '320');
  await pressSheetButton(page, 'Add to my list');
  await expect(getWeightCard(page)).toContainText('320');
  await page.getByRole('checkbox', { name: /^Camera.*To buy/ }).click();
  await pressButton(page, 'Options for Camera');
  await waitForSheet(page);
  await pressButton(page, 'Bought it: add to my gear');
  await device.goOnline();

  await expect.poll(() => listItems(user)).toMatchObject([{ name: 'Camera', weightG: 320 }]);
  const [entry] = await fetchEntries(user, outing);
  expect(entry?.packed).toBe(true);
  expect(entry?.item.acquisition).toBeUndefined();
});

test('a dismissed suggestion reaches the second phone', async ({
  device,
  page,
  user,
  createDevice,
}) => {
  const path = getChecklistPath(await planOuting(user));
  const secondDevice = await createDevice();
  await secondDevice.open(path, user);
  await openSuggestions(secondDevice.page);
  await device.open(path, user);
  await openSuggestions(page);

  await pressButton(page, 'Dismiss Helmet');

  await expect(secondDevice.page.getByRole('button', { name: 'Restore Helmet' })).toBeVisible();
});
