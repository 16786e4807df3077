import { isolatedTest, test } from '../support';
import { fillField, pressButton } from '../support/gear';
import { pressSheetButton } from '../support/journeys';
import { waitForMap } from '../support/map';
import { planOuting } from '../support/outings';
import { createPersonalSummit, updateSummit } from '../support/summits';

const LONG_NAME = 'Grosses Schreckhorn Südwestpfeiler, Biwakplatz am Schrund II';

test('adding a peak from the picker', async ({ device, page, user, capture }) => {
  await device.open('/outing-editor', user);
  await page.getByRole('button', { name: /^Summit,/ }).click();
  await page.getByRole('searchbox', { name: 'Search summits' }).fill('Walcherhorn');
  await page.getByText('No summit found').waitFor();
  await capture('summit-picker-not-found');

  await pressSheetButton(page, 'Add your own peak');
  await pressSheetButton(page, 'Save peak');
  await page.getByText(/^Tap the map, or enter/).waitFor();
  await waitForMap(page);
  await capture('own-peak-sheet-invalid');

  await fillField(page, 'Altitude in meters', '3692');
  await fillField(page, 'Coordinates', '46.5562, 8.0155');
  await page.getByText('Is it one of these?').waitFor();
  await waitForMap(page);
  await capture('own-peak-sheet');
});

test('my peaks', async ({ device, page, user, capture }) => {
  await device.open('/profile/peaks', user);
  await page.getByText('No peaks of your own').waitFor();
  await capture('own-peaks-empty');

  await createPersonalSummit(user);
  await createPersonalSummit(user, { name: LONG_NAME, lat: 46.589, lng: 8.118, difficulty: 'D' });
  await page.reload();
  await page.getByRole('button', { name: /^Pilatus/ }).click();
  await waitForMap(page);
  await capture('own-peak');

  await pressButton(page, 'Back');
  await device.goOffline();
  await pressButton(page, 'Add a peak');
  await fillField(page, 'Name', 'Mount Audubon');
  await fillField(page, 'Coordinates', '40.099 N 105.616 W');
  await fillField(page, 'Altitude in meters', '4032');
  await pressSheetButton(page, 'Save peak');
  await page.getByRole('heading', { name: 'Mount Audubon' }).waitFor();
  await capture('own-peak-pending');

  await pressButton(page, 'Back');
  await capture('own-peaks');
});

test('an ungraded peak on an outing', async ({ device, page, user, capture }) => {
  const summit = await createPersonalSummit(user, { name: LONG_NAME });
  await planOuting(user, { summitId: summit.id, visibility: 'private' });
  await device.open('/outings', user);
  const card = page.getByRole('button', { name: /^Grosses Schreckhorn.*not graded/ });
  await card.waitFor();
  await capture('outings-ungraded');

  await card.click();
  await page.getByRole('button', { name: /^Gear checklist/ }).waitFor();
  await capture('outing-ungraded');
});

isolatedTest('proposed peaks', async ({ device, page, user, signInSeeded, capture }) => {
  await device.open('/moderation/proposals', await signInSeeded('moderator@example.com'));
  await page.getByText('No proposals').waitFor();
  await capture('summit-proposals-empty');

  for (const fields of [{}, { name: 'Moench', lat: 46.557, lng: 7.996, altitudeM: 4107 }]) {
    await updateSummit(user, (await createPersonalSummit(user, fields)).id, { isProposed: true });
  }
  await page.reload();
  await page.getByRole('button', { name: /^Moench/ }).waitFor();
  await capture('summit-proposals');

  await page.getByRole('button', { name: /^Moench/ }).click();
  await page.getByText('Already in the catalog nearby').waitFor();
  await waitForMap(page);
  await capture('summit-proposal');
});
