import { expect, test } from '../support';

test('acceptance 1: a fresh account has an empty Gear tab with "Add gear"', async ({
  device,
  page,
  user,
}) => {
  await device.open('/outings', user);

  await page.getByRole('tab', { name: 'Gear' }).click();

  await expect(page.getByRole('heading', { name: 'Know what you carry' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add gear' })).toBeVisible();
});
