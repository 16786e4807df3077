import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { expectMapCenter } from './support/map';

async function submitSearch(page: Page, text: string): Promise<void> {
  const searchBox = page.getByRole('searchbox', { name: 'Search a summit or place' });
  await searchBox.fill(text);
  await searchBox.press('Enter');
}

test('the Search key opens the summit of that name', async ({ device, page, user }) => {
  await device.open('/', user);

  await submitSearch(page, 'Denali');

  await expect(page.getByRole('heading', { name: 'Denali' })).toBeVisible();
});

test('the Search key goes to a town followed by its country', async ({ device, page, user }) => {
  await device.open('/', user);

  await submitSearch(page, 'Chamonix France');

  await expectMapCenter(page, '45.92,6.87');
});

test('a result shows the other name that was typed', async ({ device, page, user }) => {
  await device.open('/', user);

  await page.getByRole('searchbox', { name: 'Search a summit or place' }).fill('Cervino');

  await expect(page.getByRole('button', { name: /^Matterhorn \(Monte Cervino\)/ })).toBeVisible();
});

test('pasted coordinates move the map offline', async ({ device, page, user }) => {
  await device.open('/', user);
  await page.getByRole('button', { name: /\d+ summits here/ }).waitFor();
  await device.goOffline();

  await submitSearch(page, '46°34′39″N 8°00′19″E');

  await expectMapCenter(page, '46.58,8.01');
});
