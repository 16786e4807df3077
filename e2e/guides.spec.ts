import { expect, test } from './support';
import {
  acceptBooking,
  chooseCard,
  fillApplication,
  findSummitId,
  getDateInDays,
  GUIDE_EMAIL,
  MODERATOR_EMAIL,
  requestBooking,
} from './support/guides';

test('an applicant is verified by a moderator', async ({
  createDevice,
  device,
  page,
  signInSeeded,
  signUp,
}) => {
  await device.open('/guide-application', await signUp({ displayName: 'Vera Imboden' }));
  await fillApplication(page);
  await page.getByRole('button', { name: 'Send application' }).click();
  await expect(page.getByRole('heading', { name: 'Pending review' })).toBeVisible();

  const moderator = await createDevice();
  await moderator.open('/moderation', await signInSeeded(MODERATOR_EMAIL));
  await moderator.page.getByRole('button', { name: /^Vera Imboden/ }).click();
  await expect(moderator.page.getByText('EUR 649.50')).toBeVisible();
  await moderator.page.getByRole('button', { name: 'Verify' }).click();

  await expect(page.getByRole('heading', { name: 'You’re verified' })).toBeVisible();
});

test('a card declined on the form can be replaced', async ({
  device,
  page,
  signInSeeded,
  user,
}) => {
  const guide = await signInSeeded(GUIDE_EMAIL);
  const summitId = await findSummitId(user, 'Weissmies');
  await device.open(
    `/guides/${guide.user.id}/book?summitId=${summitId}&date=${getDateInDays(42)}`,
    user,
  );
  await page.getByRole('button', { name: /^Summit, Weissmies/ }).waitFor();

  await page.getByRole('button', { name: 'Send request' }).click();
  await chooseCard(page, 'Declined card');
  await expect(page.getByText('Your card was declined.')).toBeVisible();
  await page.getByRole('button', { name: 'Send request' }).click();
  await chooseCard(page, 'Approved card');

  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
});

test('a card declined at payment can be replaced', async ({ device, page, signInSeeded, user }) => {
  const guide = await signInSeeded(GUIDE_EMAIL);
  const { id } = await requestBooking(user, guide, { dayCount: 43, cardToken: 'decline_capture' });
  await acceptBooking(guide, id);
  await device.open(`/bookings/${id}`, user);

  await page.getByRole('button', { name: /^Pay/ }).click();
  await expect(page.getByText('your booking is still accepted')).toBeVisible();
  await page.getByRole('button', { name: /^Pay/ }).click();
  await chooseCard(page, 'Approved card');

  await expect(page.getByRole('heading', { name: 'Paid and confirmed' })).toBeVisible();
});
