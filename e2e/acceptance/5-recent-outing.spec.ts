import { expect, isolatedTest as test } from '../support';
import { getInstantInDays, planOuting } from '../support/outings';

const SECONDS_PER_DAY = 86_400;

test("acceptance 5: a completed outing comes first in the summit's recent outings", async ({
  device,
  page,
  user,
  advanceClock,
}) => {
  await planOuting(user, { startAt: getInstantInDays(1) });
  await advanceClock(2 * SECONDS_PER_DAY);
  await device.open('/outings', user);
  await page.getByRole('tab', { name: 'Past' }).click();

  await page.getByRole('button', { name: /^Mark completed/ }).click();
  await page.getByRole('radio', { name: 'Reached the top' }).click();
  await page.getByRole('button', { name: 'Complete', exact: true }).click();
  await page.getByRole('button', { name: /^Mönch,.*Completed$/ }).click();
  await page.getByRole('button', { name: /Bernese Alps/ }).click();

  const recentOutings = page.getByTestId('recent-outing');
  await expect(recentOutings.first()).toContainText(user.user.displayName);
  await expect(recentOutings.first()).toContainText('Reached the top');
  await expect(recentOutings.nth(1)).toContainText('Aiko Tanaka');
});
