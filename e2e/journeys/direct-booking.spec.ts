import { directPaymentTest as test, expect, getData } from '../support';
import { pressButton } from '../support/gear';
import { findSummitId, getDateInDays, pressCalendarDay, showCalendarDay } from '../support/guides';

test('without a card processor, a climber books two free days and plans the outing with the guide', async ({
  createDevice,
  device,
  page,
  signInSeeded,
  user,
}) => {
  const guide = await signInSeeded('ingrid@example.com');
  const guideDevice = await createDevice();
  const guidePage = guideDevice.page;
  await guideDevice.open('/guide-dashboard', guide);
  await guidePage.getByRole('tab', { name: 'Calendar' }).click();
  await pressCalendarDay(guidePage, getDateInDays(39));
  await expect
    .poll(async () => (await getData(guide.api.GET('/me/blocked-days'))).dates)
    .toContain(getDateInDays(39));

  await device.open(
    `/guides/${guide.user.id}/book?summitId=${await findSummitId(user, 'Weissmies')}`,
    user,
  );
  await expect(await showCalendarDay(page, getDateInDays(39), 'taken')).toBeVisible();
  await pressCalendarDay(page, getDateInDays(40));
  await pressCalendarDay(page, getDateInDays(41));
  await expect(page.getByText('You pay your guide CHF 1,400.00 directly.')).toBeVisible();
  await pressButton(page, 'Send request');
  await page.getByRole('heading', { name: 'Request sent' }).waitFor();

  await guidePage.getByRole('tab', { name: 'Requests' }).click();
  await pressButton(guidePage, 'Accept');
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
  await expect(page.getByText(/\b(hold|refund|paid|charged|card)\b/i)).toHaveCount(0);

  await pressButton(page, 'Plan this outing');
  await pressButton(page, 'Save outing');
  await expect(
    page.getByRole('button', { name: /^Ingrid Zurbriggen, Your guide on/ }),
  ).toBeVisible();
  const findOutingId = async () => (await getData(user.api.GET('/bookings'))).items[0].outingId;
  await expect.poll(findOutingId).toBeDefined();
  const outing = await getData(
    guide.api.GET('/outings/{id}', { params: { path: { id: await findOutingId() } } }),
  );
  expect(outing).toMatchObject({ participationStatus: 'invited', endsOn: getDateInDays(41) });
});
