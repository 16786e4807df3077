import { expect, getData, test } from '../support';
import { pressButton } from '../support/gear';
import { acceptBooking, chooseCard, getDateInDays } from '../support/guides';

test('a climber books a guide from an outing, pays, and is refunded when it is cancelled', async ({
  device,
  page,
  signInSeeded,
  user,
}) => {
  await device.open('/', user);
  await page.getByRole('searchbox', { name: 'Search a summit or place' }).fill('Weissmies');
  await pressButton(page, /^Weissmies/);
  await pressButton(page, 'Plan outing here');
  await pressButton(page, /^Date/);
  await device.answerPicker(getDateInDays(60));
  await page.getByRole('textbox', { name: 'Meeting point' }).fill('Hohsaas lift');
  await pressButton(page, /^Save/);
  await pressButton(page, /^Book a guide/);
  await pressButton(page, /^Ingrid Zurbriggen/);
  await pressButton(page, 'Book');
  await pressButton(page, 'Send request');
  await chooseCard(page, 'Approved card');
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();

  const [booking] = (await getData(user.api.GET('/bookings'))).items;
  await acceptBooking(await signInSeeded('ingrid@example.com'), booking.id);
  await pressButton(page, 'Pay CHF 700.00');
  await expect(page.getByRole('heading', { name: 'Paid and confirmed' })).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Cancel outing');
  await expect(page.getByText(/CHF 700.00 back in full/)).toBeVisible();
  await pressButton(page, 'Cancel outing');

  await expect
    .poll(
      async () =>
        (await getData(user.api.GET('/bookings/{id}', { params: { path: { id: booking.id } } })))
          .paymentStatus,
    )
    .toMatch(/^refund/);
});
