import { expect, test } from '../support';
import { expectMapCenter } from '../support/map';

test('acceptance 6: with location denied, the search box centers the map on a typed place', async ({
  device,
  page,
  user,
  context,
}) => {
  // Granting none denies every permission.
  await context.grantPermissions([]);
  await device.open('/', user);
  await page.getByRole('button', { name: 'Near me' }).click();
  await expect(page.getByText('Location is off for Firnline.')).toBeVisible();

  const searchBox = page.getByRole('searchbox', { name: 'Search a summit or place' });
  await searchBox.fill('Chamonix');
  await searchBox.press('Enter');

  await expectMapCenter(page, '45.92,6.87');
  await expect(page.getByRole('button', { name: /^Mont Blanc, 4,806 m/ })).toBeVisible();
});
