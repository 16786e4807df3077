import { expect, getData, test } from './support';
import {
  attachPhoto,
  getDirectThreadPath,
  getMessageField,
  getMessages,
  sendText,
} from './support/chat';
import { addPartner, planOuting } from './support/outings';

test('two browsers chat through a network cut and a restart', async ({
  device,
  page,
  user,
  signUp,
  createDevice,
}) => {
  const partner = await signUp({ displayName: 'Jonas Berg' });
  const partnerDevice = await createDevice();
  const threadPath = await getDirectThreadPath(user, partner);
  await device.open(threadPath, user);
  await partnerDevice.open(threadPath, partner);
  await sendText(page, 'Before the cut');
  await expect(getMessages(page)).toContainText(['Read']);

  await device.goOffline();
  await expect(page.getByText('Waiting for network')).toBeVisible();
  await sendText(page, 'First offline');
  await sendText(page, 'Second offline');
  await sendText(partnerDevice.page, 'Missed meanwhile');
  await page.reload();
  await expect(getMessages(page)).toContainText([
    'Second offline',
    'First offline',
    'Before the cut',
  ]);
  await device.goOnline();

  const expectedMessages = [
    /^Second offline/,
    /^First offline/,
    /^Missed meanwhile/,
    /^Before the cut/,
  ];
  await expect(getMessages(partnerDevice.page)).toHaveText(expectedMessages);
  await expect(getMessages(page)).toHaveText(expectedMessages);
  await expect(page.getByText('Waiting for network')).toBeHidden();
});

test('a group message counts as unread until its thread is opened', async ({
  device,
  page,
  user,
  signUp,
  createDevice,
}) => {
  const partner = await signUp({ displayName: 'Jonas Berg' });
  const outing = await planOuting(user);
  await addPartner(user, partner, outing.id);
  const partnerDevice = await createDevice();
  await device.open('/messages', user);
  await partnerDevice.open(`/messages/${outing.id}`, partner);

  await sendText(partnerDevice.page, 'Hut is booked');
  await page.getByRole('button', { name: /^Mönch.*1 unread, Jonas: Hut is booked/ }).click();
  await expect(getMessages(partnerDevice.page)).toContainText(['Read']);
  await getMessageField(partnerDevice.page).fill('And');

  await expect(page.getByText('Jonas is typing…')).toBeVisible();
  expect((await getData(user.api.GET('/threads'))).items[0]?.unreadCount).toBe(0);
});

test('a text waits for the photo before it', async ({ device, page, user, signUp }) => {
  const partner = await signUp();
  await device.open(await getDirectThreadPath(user, partner), user);
  const releaseUpload = await device.holdRequests('/media');
  await attachPhoto(page);

  await sendText(page, 'The view this morning');
  releaseUpload();

  await expect(getMessages(page).first()).toContainText('Sent');
  await expect(page.getByRole('button', { name: 'Your photo' })).toBeVisible();
  const [thread] = (await getData(partner.api.GET('/threads'))).items;
  expect(thread?.lastMessage).toMatchObject({ sequence: 2, body: 'The view this morning' });
});

test('a removed partner’s chat stays gone after an offline restart', async ({
  device,
  page,
  user,
  signUp,
}) => {
  const organizer = await signUp();
  const { id } = await planOuting(organizer);
  await addPartner(organizer, user, id);
  await device.open(`/messages/${id}`, user);
  await sendText(page, 'Meet at the gate');
  await expect(getMessages(page)).toContainText(['Sent']);

  const path = { id, userId: user.user.id };
  await getData(
    organizer.api.PATCH('/outings/{id}/participations/{userId}', {
      params: { path },
      body: { status: 'declined' },
    }),
  );
  await expect(page.getByText('This isn’t available')).toBeVisible();
  await device.goOffline();
  await page.reload();

  await expect(page.getByText('You’re offline').first()).toBeVisible();
  await expect(page.getByText('Meet at the gate')).toHaveCount(0);
});
