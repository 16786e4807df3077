import { test } from '../support';
import { waitForMap } from '../support/map';

const SEARCH_BOX = { name: 'Search a summit or place' };

test('map', async ({ device, page, signInSeeded, capture }) => {
  await device.open('/', await signInSeeded());
  await page.getByRole('button', { name: /\d+ summits here/ }).waitFor();
  await waitForMap(page);
  await capture('map-home');

  await page.getByRole('searchbox', SEARCH_BOX).fill('Zermatt');
  await page.getByRole('button', { name: /^Zermatt, Valais/ }).click();
  await page.getByRole('button', { name: /^Matterhorn/ }).waitFor();
  await waitForMap(page);
  await capture('map-place');

  await page.getByRole('button', { name: /\d+ summits here/ }).click();
  await capture('map-list');

  await page.getByRole('button', { name: /^Matterhorn/ }).click();
  await page.getByText('Recent outings').waitFor();
  await waitForMap(page);
  await capture('summit');
});
