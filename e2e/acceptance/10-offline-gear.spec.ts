import { expect, test } from '../support';
import { fillField, getRow, listItems, pressButton } from '../support/gear';

test('acceptance 10: an item added offline is pending, then syncs', async ({
  device,
  page,
  user,
}) => {
  await device.open('/gear', user);
  await page.getByRole('button', { name: 'Add gear' }).waitFor();
  await device.goOffline();

  await pressButton(page, 'Add gear');
  await fillField(page, 'Name', 'Blue harness');
  await fillField(page, 'Weight of one', '600');
  await pressButton(page, 'Save');
  await expect(getRow(page, 'Blue harness')).toContainText('Pending');
  await page.reload();
  await expect(getRow(page, 'Blue harness')).toContainText('Pending');
  expect(await listItems(user)).toEqual([]);

  await device.goOnline();

  await expect(getRow(page, 'Blue harness')).not.toContainText('Pending');
  expect(await listItems(user)).toMatchObject([{ name: 'Blue harness', weightG: 600 }]);
});
