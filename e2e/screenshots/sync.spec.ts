import { test } from '../support';
import { getChecklistPath, listItem } from '../support/checklists';
import { editItem, fillField, pressButton } from '../support/gear';
import { planOuting } from '../support/outings';

test('stale data and grouped failures', async ({ device, page, capture, user }) => {
  const outing = await planOuting(user);
  for (const name of ['Half rope 60 m', 'Helmet', 'Crampons'])
    await listItem(user, outing, { name });
  await device.open(getChecklistPath(outing), user);
  await page.getByRole('checkbox').first().waitFor();
  await page.waitForLoadState('networkidle');

  const restoreRequests = await device.failRequests('/gear/changes');
  await page.clock.setSystemTime(Date.now() + 3.5 * 3_600_000);
  await page.reload();
  await page.getByText('Couldn’t refresh').waitFor();
  await capture('sync-stale');

  await device.goOffline();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await capture('sync-stale-offline');

  await device.open('/gear');
  await editItem(page, 'Helmet');
  await fillField(page, 'Name', 'Climbing helmet');
  await page.getByRole('radio', { name: 'Worn' }).click();
  await pressButton(page, 'Save');
  await page.getByText('Climbing helmet').last().waitFor();
  await device.open('/settings/unsent');
  await page.getByText('Waiting for network').waitFor();
  await capture('unsent-changes-waiting');

  await restoreRequests();
  await device.failRequests(/\/packing$/, {
    status: 409,
    code: 'outing_closed',
    message: 'This outing is closed.',
  });
  await device.failRequests(/^\/gear\/[\w-]{36}$/);
  await device.goOnline();
  await page.getByRole('button', { name: /^Retry/ }).waitFor({ timeout: 60_000 });
  await capture('unsent-changes-grouped');
});
