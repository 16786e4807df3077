import type { Page } from '@playwright/test';

import { test } from '../support';
import { waitForSheet } from '../support/gear';
import { waitForMap } from '../support/map';

const SEARCH_BOX = { name: 'Search a summit or place' };
const SHEET_TITLE = { name: /\d+ summits here/ };
const EMPTY_CATALOG_RESPONSES = {
  '**/map/center': { center: null },
  '**/map/summits?*': { items: [], isTruncated: false },
  '**/summits?q=*': { items: [], nextCursor: null },
};

async function answerWithEmptyCatalog(page: Page): Promise<void> {
  for (const [url, json] of Object.entries(EMPTY_CATALOG_RESPONSES)) {
    await page.route(url, (route) => route.fulfill({ json }));
  }
}

test('map, search and filters', async ({ device, page, signInSeeded, capture }) => {
  await device.open('/', await signInSeeded());
  await page.getByRole('button', SHEET_TITLE).waitFor();
  await waitForMap(page);
  await capture('map');

  await page.getByRole('searchbox', SEARCH_BOX).fill('Mont Blanc');
  await page.getByText('Places from GeoNames').waitFor();
  await capture('map-search');

  await page.getByRole('searchbox', SEARCH_BOX).fill('Zermatt');
  await page.getByRole('button', { name: /^Zermatt, Valais/ }).click();
  await waitForMap(page);
  await capture('map-place');

  await page.getByRole('button', { name: 'Filter summits' }).click();
  await waitForSheet(page);
  for (const name of ['F', 'PD', 'AD'])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await capture('map-filter');

  await page.getByRole('button', { name: 'Done' }).click();
  await device.goOffline();
  await page.getByRole('button', SHEET_TITLE).click();
  await capture('map-list-offline');
});

test('guide pins', async ({ device, page, user, capture }) => {
  await device.open('/', user);
  await page.getByRole('searchbox', SEARCH_BOX).fill('Saas-Fee');
  const pinsResponse = page.waitForResponse(/guide-pins/);
  await page.getByRole('button', { name: /^Saas-Fee, Valais/ }).click();
  await pinsResponse;
  await capture('map-guides');
});

test('map while loading and after a failure', async ({ device, page, user, capture }) => {
  await device.failRequests('/map/summits');
  const releaseRequests = await device.holdRequests('/map/summits');
  await device.open('/', user);
  await waitForMap(page);
  await capture('map-loading');

  releaseRequests();
  await page.getByRole('alert').waitFor();
  await capture('map-error');
});

test('empty catalog', async ({ device, page, signInSeeded, capture }) => {
  await answerWithEmptyCatalog(page);
  await device.open('/', await signInSeeded('moderator@example.com'));
  await page.getByText('The catalog is empty').waitFor();
  await waitForMap(page);
  await capture('map-empty');

  await page.getByRole('button', { name: 'Open the summit catalog' }).click();
  await page.getByRole('button', { name: 'Add the first summit' }).waitFor();
  await capture('summit-catalog-empty');
});

test('empty catalog of a climber', async ({ device, page, user, capture }) => {
  await answerWithEmptyCatalog(page);
  await device.open('/', user);
  await page.getByText('Start with your own peak').waitFor();
  await waitForMap(page);
  await capture('map-empty-climber');
});

test('home area', async ({ device, page, user, capture }) => {
  await device.open('/settings/home-area', user);
  await page.getByText('Where do you set out from?').waitFor();
  await capture('home-area-empty');

  await page.getByRole('button', { name: 'Choose a place' }).click();
  await page.getByRole('searchbox').fill('Solden');
  await page.getByText('Places from GeoNames').waitFor();
  await capture('place-picker');

  await page.getByRole('button', { name: /^Sölden, Tyrol/ }).click();
  await waitForMap(page);
  await capture('home-area');
});
