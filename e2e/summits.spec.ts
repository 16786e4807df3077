import { expect, getData, isolatedTest, test } from './support';
import { fillField, pressButton } from './support/gear';
import { pressSheetButton } from './support/journeys';
import { waitForMap } from './support/map';
import { findSummit, planOuting } from './support/outings';
import { createPersonalSummit, fillPilatus, updateSummit } from './support/summits';

const MODERATOR_EMAIL = 'moderator@example.com';
const SEARCH_BOX = { name: 'Search a summit or place' };

test('a peak added from the map’s search offline is on the map after a restart', async ({
  device,
  page,
  user,
}) => {
  await device.open('/', user);
  await page.getByRole('button', { name: /^Dufourspitze/ }).waitFor();
  await device.goOffline();
  await page.getByRole('searchbox', SEARCH_BOX).fill('Pilatus');
  await pressButton(page, 'Add your own peak');
  await fillPilatus(page);
  await pressSheetButton(page, 'Save peak');
  await page.getByRole('heading', { name: 'Pilatus' }).waitFor();

  await device.open('/');
  await page.getByRole('searchbox', SEARCH_BOX).fill('pila');

  await expect(page.getByRole('button', { name: /^Pilatus, 2,128 m, not graded/ })).toBeVisible();
});

test('another climber’s peak stays out of the offline search after it was opened', async ({
  device,
  page,
  user,
  signUp,
}) => {
  const owner = await signUp();
  const summit = await createPersonalSummit(owner, { name: 'Dufourzahn' });
  await planOuting(owner, { summitId: summit.id, visibility: 'open' });
  await device.open(`/summits/${summit.id}`, user);
  await page.getByRole('heading', { name: 'Dufourzahn' }).waitFor();
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Dufourspitze/ }).waitFor();
  await device.goOffline();

  await page.getByRole('searchbox', SEARCH_BOX).fill('Dufour');
  await page.getByRole('button', { name: 'Add your own peak' }).waitFor();

  await expect(page.getByRole('button', { name: /^Dufourzahn/ })).toHaveCount(0);
});

test('a tap on the map places the pin', async ({ device, page, user }) => {
  await device.open('/profile/peaks', user);
  await pressButton(page, 'Add your own peak');
  await fillField(page, 'Coordinates', '46.5, 8.5');
  await waitForMap(page);

  await page
    .getByRole('region', { name: 'Map for the pin' })
    .click({ position: { x: 60, y: 150 } });

  await expect(page.getByRole('textbox', { name: 'Coordinates' })).toHaveValue(/^46\.\d{5} N 8\.4/);
});

isolatedTest(
  'an outing follows its peak when a moderator merges it',
  async ({ device, page, user, signInSeeded, createDevice }) => {
    const summit = await createPersonalSummit(user, { name: 'Moench', lat: 46.558, lng: 7.997 });
    const outing = await planOuting(user, { summitId: summit.id });
    await device.open(`/summits/${summit.id}`, user);
    await pressButton(page, 'Propose for the catalog');
    await pressButton(page, 'Send proposal');
    await page.getByText('Proposed for the catalog').waitFor();
    await page.getByText('Pending').waitFor({ state: 'hidden' });
    await device.open(`/outings/${outing.id}`);
    const moderatorDevice = await createDevice();
    const moderatorPage = moderatorDevice.page;
    await moderatorDevice.open('/moderation/proposals', await signInSeeded(MODERATOR_EMAIL));

    await moderatorPage.getByRole('button', { name: /^Moench/ }).click();
    await pressButton(moderatorPage, 'Merge: Mönch');
    await pressButton(moderatorPage, 'Merge');

    await expect(moderatorPage.getByText('No proposals')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Mönch' })).toBeVisible();
  },
);

isolatedTest(
  'correcting a mistyped longitude keeps the summit’s time zone',
  async ({ device, page, signInSeeded }) => {
    const moderator = await signInSeeded(MODERATOR_EMAIL);
    const { id, lng } = await findSummit(moderator, 'Jungfrau');
    await device.open(`/moderation/summits/edit?summitId=${id}`, moderator);
    await waitForMap(page);
    await fillField(page, 'Longitude', '79.63');
    await page.getByPlaceholder('Asia/Almaty').waitFor();

    await fillField(page, 'Longitude', String(lng));
    await pressButton(page, 'Save summit');
    await page.getByText('Jungfrau saved').waitFor();

    const saved = await getData(moderator.api.GET('/summits/{id}', { params: { path: { id } } }));
    expect(saved.timeZone).toBe('Europe/Zurich');
  },
);

isolatedTest(
  'offline, a summit’s detail is as new as its row',
  async ({ device, page, user, signInSeeded }) => {
    const { id } = await findSummit(user, 'Dufourspitze');
    await device.open(`/summits/${id}`, user);
    await page.getByRole('heading', { name: 'Dufourspitze' }).waitFor();
    await updateSummit(await signInSeeded(MODERATOR_EMAIL), id, { difficulty: 'ED' });
    await pressButton(page, 'Back');
    const row = page.getByRole('button', { name: /^Dufourspitze.*grade ED/ });
    await row.waitFor();
    await device.goOffline();

    await row.click();

    await expect(page.getByRole('button', { name: /^Grade ED/ })).toBeVisible();
  },
);

test('a searched summit that fails the filter is listed on the map', async ({
  device,
  page,
  user,
}) => {
  await device.open('/', user);
  await page.getByRole('checkbox', { name: 'Hikes only' }).click();
  await page.getByRole('searchbox', SEARCH_BOX).fill('Matterhorn');
  await page.getByRole('button', { name: /^Matterhorn, 4,478 m/ }).click();

  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Matterhorn, 4,478 m/ })).toBeVisible();
});
