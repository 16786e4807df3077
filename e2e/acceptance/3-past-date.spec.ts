import { expect, getData, test } from '../support';
import { pickDateInDays, pickMonch } from '../support/outings';

test('acceptance 3: a past date blocks the save', async ({ device, page, user }) => {
  await device.open('/outings', user);
  await page.getByRole('button', { name: 'Plan an outing' }).click();
  await pickMonch(page);
  await pickDateInDays(device, -2);

  await page.getByRole('button', { name: 'Save outing' }).click();

  await expect(page.getByText('Choose a date and time in the future.')).toBeVisible();
  expect((await getData(user.api.GET('/outings'))).items).toEqual([]);
});
