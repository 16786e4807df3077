import { getData, test } from '../support';
import { getMessages, sendText } from '../support/chat';
import { addPartner, planOuting } from '../support/outings';

test('muting, reporting and leaving', async ({
  device,
  page,
  user,
  signUp,
  createDevice,
  capture,
}) => {
  const pressButton = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click();
  const partner = await signUp({ displayName: 'Jonas Berger' });
  const { id } = await planOuting(user);
  await addPartner(user, partner, id);
  const partnerDevice = await createDevice();
  await partnerDevice.open(`/messages/${id}`, partner);
  await sendText(partnerDevice.page, 'Leaving the hut now.');
  await getMessages(partnerDevice.page).getByText('Sent').waitFor();
  await partnerDevice.goOffline();
  await sendText(partnerDevice.page, 'Wind on the ridge, we are turning back below the gendarme.');
  await partnerDevice.page.clock.setSystemTime(Date.now() + 3 * 3_600_000);
  await partnerDevice.goOnline();

  await device.open(`/messages/${id}`, user);
  await page.getByText(/^Delayed/).waitFor();
  await sendText(page, 'Good call.');
  await pressButton('Chat options');
  await pressButton('Report a message');
  await page.getByText('Tap the flag').waitFor();
  await capture('thread-choosing-report');
  await pressButton('Cancel');

  await pressButton('Chat options');
  await pressButton(/^Mute/);
  await page.getByText(/Muted/).waitFor();
  await getData(user.api.POST('/outings/{id}/cancel', { params: { path: { id } } }));
  await page
    .getByText(/^Cancelled/)
    .filter({ visible: true })
    .waitFor();
  await pressButton('Chat options');
  await page.getByRole('button', { name: 'Leave chat' }).waitFor();
  await capture('thread-menu');

  await device.open('/messages', user);
  await page.getByText('Cancelled').waitFor();
  await capture('messages-cancelled-muted');

  await pressButton(/cancelled, muted/);
  await pressButton('Chat options');
  await pressButton('Leave chat');
  await pressButton('Leave');
  await page.getByText('No messages yet').waitFor();
  await device.open(`/messages/${id}`, user);
  await page.getByText('You left this chat').waitFor();
  await capture('thread-left');

  await pressButton('Rejoin');
  await getMessages(page).getByText('Good call.').waitFor();
});

test('blocking a partner', async ({ device, page, user, signUp, capture }) => {
  const partner = await signUp({ displayName: 'Jonas Berger' });
  await addPartner(user, partner, (await planOuting(user)).id);
  await device.open(`/messages/new?userId=${partner.user.id}`, user);
  await page.getByRole('button', { name: 'Chat options' }).click();
  await page.getByRole('button', { name: 'Block Jonas Berger' }).click();
  await page.getByText(/They can still write/).waitFor();
  await capture('block-dialog-exception');

  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await page.getByText('You’ve blocked this person.').waitFor();
  await capture('thread-blocked');

  await page.getByRole('button', { name: 'Unblock' }).click();
  await sendText(page, 'Hello again');
});
