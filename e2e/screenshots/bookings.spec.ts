import { directPaymentTest, getData, test } from '../support';
import {
  acceptBooking,
  chooseCard,
  findSummitId,
  getDateInDays,
  pressCalendarDay,
  requestBooking,
  showCalendarDay,
} from '../support/guides';

const GUIDE_EMAIL = 'ingrid@example.com';

test('booking form', async ({ capture, device, page, signInSeeded, user }) => {
  const guide = await signInSeeded(GUIDE_EMAIL);
  const summitId = await findSummitId(user, 'Weissmies');
  await device.open(
    `/guides/${guide.user.id}/book?summitId=${summitId}&date=${getDateInDays(50)}`,
    user,
  );
  await page.getByText('Full refund').waitFor();
  await capture('booking-form');
  await page.getByRole('button', { name: 'Send request' }).click();
  await chooseCard(page, 'Declined card');
  await page.getByText('Your card was declined.').waitFor();
  await capture('booking-form-declined');
  await page.getByRole('button', { name: 'Send request' }).click();
  await chooseCard(page, 'Approved card');
  await page.getByText('Request sent').waitFor();
  await capture('booking-requested');
});

test('booking status', async ({ capture, device, page, signInSeeded, user }) => {
  const guide = await signInSeeded(GUIDE_EMAIL);
  const { id } = await requestBooking(user, guide, { dayCount: 51, cardToken: 'decline_capture' });
  await acceptBooking(guide, id);
  await device.open(`/bookings/${id}`, user);
  await page.getByRole('button', { name: /^Pay/ }).click();
  await page.getByText('Your card was declined.').waitFor();
  await capture('booking-card-declined');

  await page.getByRole('button', { name: /^Pay/ }).click();
  await chooseCard(page, 'Approved card');
  await page.getByText('Paid and confirmed').waitFor();
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByText('Cancel this booking?').waitFor();
  await capture('booking-cancel');
  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByText('was refunded in full').waitFor();
  await capture('booking-cancelled');
});

test('my bookings', async ({ capture, device, page, signInSeeded }) => {
  await device.open('/bookings', await signInSeeded());
  await page.getByText('Lagginhorn').waitFor();
  await capture('bookings');
  await page.getByRole('tab', { name: 'Past' }).click();
  await page.getByText('Not charged').waitFor();
  await capture('bookings-past');
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await page.getByText('Lagginhorn').click();
  await page.getByText('Paid and confirmed').waitFor();
  await device.goOffline();
  await page.getByText('change this booking').waitFor();
  await capture('booking-paid-offline');
});

test('my bookings, empty', async ({ capture, device, page, user }) => {
  await device.open('/bookings', user);
  await page.getByText('No guide booked').waitFor();
  await capture('bookings-empty');
});

test('my bookings while loading and after a failure', async ({ capture, device, page, user }) => {
  await device.failRequests('/bookings');
  const releaseRequests = await device.holdRequests('/bookings');
  await device.open('/bookings', user);
  await page.getByRole('tab', { name: 'Past' }).waitFor();
  await capture('bookings-loading');
  await releaseRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await capture('bookings-error');
});

directPaymentTest(
  'booking without a card processor',
  async ({ capture, createDevice, device, page, signInSeeded, user }) => {
    const guide = await signInSeeded(GUIDE_EMAIL);
    for (const dayCount of [37, 38, 44]) {
      await guide.api.PATCH('/me/blocked-days', {
        body: { date: getDateInDays(dayCount), isBlocked: true },
      });
    }
    await device.open(
      `/guides/${guide.user.id}/book?summitId=${await findSummitId(user, 'Weissmies')}`,
      user,
    );
    await pressCalendarDay(page, getDateInDays(40));
    await pressCalendarDay(page, getDateInDays(42));
    await capture('booking-form-direct');
    await page.getByRole('button', { name: 'Send request' }).click();
    await page.getByText('Request sent').waitFor();

    const guideDevice = await createDevice();
    await guideDevice.open('/guide-dashboard', guide);
    await guideDevice.page.getByRole('button', { name: 'Accept' }).waitFor();
    await capture('guide-request-direct', guideDevice.page);
    const [booking] = (await getData(user.api.GET('/bookings'))).items;
    await acceptBooking(guide, booking.id);
    await page.getByText('Booking confirmed').waitFor();
    await capture('booking-confirmed');
    await guideDevice.open('/guide-dashboard', guide);
    await guideDevice.page.getByRole('tab', { name: 'Calendar' }).click();
    await showCalendarDay(guideDevice.page, booking.date);
    await capture('guide-calendar-blocked', guideDevice.page);

    await page.getByRole('button', { name: 'Plan this outing' }).click();
    await page.getByText('Your guide is invited when you save').waitFor();
    await capture('outing-editor-booked');
  },
);
