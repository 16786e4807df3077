import { expect, isolatedTest as test } from '../support';
import { GUIDE_EMAIL, requestBooking } from '../support/guides';

test('acceptance 8: a request that is 72 hours old shows declined', async ({
  advanceClock,
  device,
  page,
  signInSeeded,
  user,
}) => {
  const booking = await requestBooking(user, await signInSeeded(GUIDE_EMAIL), { dayCount: 41 });

  await advanceClock(72 * 3600);
  await device.open(`/bookings/${booking.id}`, user);

  await expect(page.getByRole('heading', { name: 'Request expired' })).toBeVisible();
  await expect(page.getByText('Declined', { exact: true })).toBeVisible();
  await expect(
    page.getByText('It was not answered in time, so it was declined. Nothing was charged.'),
  ).toBeVisible();
});
