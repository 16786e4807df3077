import { expect, getData, test } from '../support';
import { pressButton } from '../support/gear';
import { fillApplication, MODERATOR_EMAIL, requestBooking, verifyGuide } from '../support/guides';

test('a new guide is verified, accepts a request, finds it in the calendar and messages the client', async ({
  device,
  page,
  signInSeeded,
  signUp,
}) => {
  const guide = await signUp({ displayName: 'Urs Biner' });
  const client = await signUp({ displayName: 'Mila Novak' });
  await device.open('/gear', guide);
  await pressButton(page, /^Your profile/);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Apply as a guide/);
  await fillApplication(page);
  await pressButton(page, 'Send application');
  await page.getByRole('heading', { name: 'Pending review' }).waitFor();

  await verifyGuide(await signInSeeded(MODERATOR_EMAIL), guide);
  await pressButton(page, 'Open guide dashboard');
  await page.getByText('No requests waiting').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Guide dashboard/);

  await requestBooking(client, guide, { dayCount: 45 });
  await pressButton(page, 'Accept');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await pressButton(page, /^Weissmies.*Mila Novak, Awaiting payment/);
  await pressButton(page, 'Message');
  await page.getByRole('textbox', { name: 'Message' }).fill('Meet at the lift at seven?');
  await pressButton(page, 'Send');

  await expect
    .poll(async () => (await getData(client.api.GET('/threads'))).items[0]?.unreadCount)
    .toBe(1);
});
