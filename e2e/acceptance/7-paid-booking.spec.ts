import { expect, test } from '../support';
import { chooseCard, getDateInDays, GUIDE_EMAIL, pressCalendarDay } from '../support/guides';

test('acceptance 7: a booking that is accepted and paid shows paid on both sides', async ({
  createDevice,
  device,
  page,
  signInSeeded,
  signUp,
}) => {
  await device.open('/guides', await signUp({ displayName: 'Noor Haddad' }));
  await page.getByRole('button', { name: /^Marc Perrin/ }).click();
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await pressCalendarDay(page, getDateInDays(40));
  await page.getByRole('button', { name: /^Summit/ }).click();
  await page.getByRole('searchbox', { name: 'Search summits' }).fill('Weissmies');
  await page.getByRole('button', { name: /^Weissmies/ }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await chooseCard(page, 'Approved card');
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();

  const guideDevice = await createDevice();
  const guidePage = guideDevice.page;
  await guideDevice.open('/guide-dashboard', await signInSeeded(GUIDE_EMAIL));
  await guidePage.getByRole('button', { name: /^Noor Haddad/ }).click();
  await guidePage.getByRole('heading', { name: 'New request' }).waitFor();
  await guidePage.getByRole('button', { name: 'Accept', exact: true }).click();

  await page.getByRole('button', { name: 'Pay EUR 560.00' }).click();

  await expect(page.getByRole('heading', { name: 'Paid and confirmed' })).toBeVisible();
  await expect(guidePage.getByRole('heading', { name: 'Paid and confirmed' })).toBeVisible();
});
