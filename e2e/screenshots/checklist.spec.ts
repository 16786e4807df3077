import type { Page } from '@playwright/test';

import type { components } from '@/api/schema';

import { getData, test, type TestUser } from '../support';
import {
  chooseMenuAction,
  createItem,
  getChecklistPath,
  getWeightCard,
  listItem,
} from '../support/checklists';
import { planOuting } from '../support/outings';

async function findOuting(
  user: TestUser,
  scope: 'upcoming' | 'past',
  summitName: string,
): Promise<components['schemas']['Outing']> {
  const { items } = await getData(user.api.GET('/outings', { params: { query: { scope } } }));
  const outing = items.find(({ summit }) => summit.name === summitName);
  if (!outing) throw new Error(`the seed has no ${scope} outing to ${summitName}`);
  return outing;
}

async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('my pack and its sheets', async ({ device, page, signInSeeded, capture }) => {
  const lena = await signInSeeded();
  await device.open(getChecklistPath(await findOuting(lena, 'upcoming', 'Mönch')), lena);
  await page.getByText(/^My load/).waitFor();
  await capture('checklist');

  for (const [name, buttonName] of [
    ['checklist-breakdown', /^Total weight/],
    ['checklist-warnings', /needs? attention|: expire/],
    ['checklist-suggestions', /suggestions?$/],
    ['checklist-menu', /^Checklist options/],
  ] as const) {
    await page.getByRole('button', { name: buttonName }).click();
    await page.getByRole('dialog').waitFor();
    await capture(name);
    await closeSheet(page);
  }

  await chooseMenuAction(page, 'Copy from another outing');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Piz Palü/ })
    .waitFor();
  await capture('checklist-copy');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Piz Palü/ })
    .click();
  await page.getByRole('button', { name: /^Add 1 item/ }).waitFor();
  await capture('checklist-copy-preview');
});

test('team view and entry options', async ({ device, page, signInSeeded, capture }) => {
  const lena = await signInSeeded();
  const path = getChecklistPath(await findOuting(lena, 'upcoming', 'Mönch'));
  await device.open(`${path}?view=team`, lena);
  await page.getByText('Nobody is bringing').waitFor();
  await capture('checklist-team');

  await page.getByText(/^Updated/).scrollIntoViewIfNeeded();
  await capture('checklist-team-loads');

  await page.getByRole('button', { name: /^Glacier rope .*, You,/ }).click();
  await page.getByRole('button', { name: 'Edit or remove' }).click();
  await page.getByRole('switch', { name: /^Team gear/ }).waitFor();
  await capture('checklist-entry');
});

test('completed outing', async ({ device, page, signInSeeded, capture }) => {
  const lena = await signInSeeded();
  await device.open(getChecklistPath(await findOuting(lena, 'past', 'Allalinhorn')), lena);
  await getWeightCard(page).waitFor();
  await capture('checklist-completed');
});

test('loading, error and empty', async ({ device, page, user, capture }) => {
  const path = getChecklistPath(await planOuting(user));
  const restoreRequests = await device.failRequests(/^\/outings\/.*\/gear$/);
  const releaseRequests = await device.holdRequests(/^\/outings\/.*\/gear$/);
  await device.open(path, user);
  await page.getByRole('heading', { name: 'Mönch' }).waitFor();
  await capture('checklist-loading');

  releaseRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('checklist-error');

  await restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('What goes in your pack?').waitFor();
  await capture('checklist-empty');

  await page.getByRole('button', { name: /suggestions$/ }).click();
  await page.getByRole('button', { name: 'Dismiss Harness' }).waitFor();
  await capture('checklist-suggestions-new-account');
});

test('offline with pending changes', async ({ device, page, user, capture }) => {
  const outing = await planOuting(user, { maxParticipants: 1 });
  const name = 'Lightweight glacier harness with detachable leg loops, size M';
  await listItem(user, outing, { name, expiresOn: '2020-05-02' }, { quantity: 2 });
  await listItem(user, outing, { name: 'Route topo', category: 'navigation', weightG: 0 });
  await createItem(user, { name: 'Helmet', gearType: 'helmet', weightG: 240 });
  await device.open(getChecklistPath(outing), user);
  await page.getByRole('button', { name: /suggestions$/ }).click();
  await device.goOffline();
  await page.getByRole('button', { name: 'Add Helmet' }).click();
  await closeSheet(page);
  await page.getByRole('checkbox', { name }).click();
  await page.getByRole('checkbox', { name: /^Lightweight.*pending$/ }).waitFor();
  await capture('checklist-offline');
});
