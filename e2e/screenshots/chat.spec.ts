import { getData, isolatedTest, test } from '../support';
import {
  attachPhoto,
  getDirectThreadPath,
  getMessageField,
  getMessages,
  sendText,
} from '../support/chat';

const LONG_NAME = 'Maximiliane Theodora von Hohenberg-Schwarzenegg zu Lauterach';

isolatedTest('seeded threads', async ({ device, page, signInSeeded, capture }) => {
  await device.open('/messages', await signInSeeded());
  const groupThread = page.getByRole('button', { name: /^Mönch ·/ });
  await groupThread.waitFor();
  await capture('messages');

  await groupThread.click();
  await page.getByRole('button', { name: /^Photo from Aiko/ }).waitFor();
  await capture('thread-group');

  await device.goOffline();
  await sendText(page, 'Thanks! I’ll take the stove then.');
  await capture('thread-offline');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Waiting to send').waitFor();
  await capture('messages-offline');
});

test('a direct thread', async ({ device, page, user, signUp, createDevice, capture }) => {
  const partner = await signUp({ displayName: LONG_NAME });
  const threadPath = await getDirectThreadPath(user, partner);
  await device.open(threadPath, user);
  await page.getByText('Only the two of you').waitFor();
  await capture('thread-empty');

  const partnerDevice = await createDevice();
  await partnerDevice.open(threadPath, partner);
  await sendText(partnerDevice.page, 'How was the snow on the ridge?');
  await sendText(page, 'Firm until ten.');
  await attachPhoto(page);
  await getMessageField(page).fill(
    'This is the summit block at sunrise, seen from just above the hut.',
  );
  await getMessageField(partnerDevice.page).fill('Good');
  await page.getByText('is typing…').waitFor();
  await capture('thread-composing');

  const releaseUpload = await device.holdRequests('/media');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await getMessages(page).filter({ hasText: 'Sending…' }).filter({ hasText: 'summit' }).waitFor();
  await capture('thread-uploading');

  await getData(partner.api.PUT('/blocks/{id}', { params: { path: { id: user.user.id } } }));
  releaseUpload();
  await page.getByText('Waits for the message above').waitFor();
  await page.getByRole('button', { name: 'Retry message' }).waitFor();
  await capture('thread-failed');
});

test('empty, loading and failed chats', async ({ device, page, user, signUp, capture }) => {
  const threadPath = await getDirectThreadPath(user, await signUp());
  const restoreThreads = await device.failRequests('/threads');
  const releaseThreads = await device.holdRequests('/threads');
  await device.open('/messages', user);
  await page.getByText('Assistant').waitFor();
  await capture('messages-loading');

  releaseThreads();
  await page.getByText('Something went wrong on our side.').waitFor();
  await capture('messages-error');

  await restoreThreads();
  await page.reload();
  await page.getByText('No messages yet').waitFor();
  await capture('messages-empty');

  await device.failRequests(/^\/threads\/.*\/messages$/);
  const releaseMessages = await device.holdRequests(/^\/threads\/.*\/messages$/);
  await device.open(threadPath, user);
  await getMessageField(page).waitFor();
  await capture('thread-loading');

  releaseMessages();
  await page.getByText('Something went wrong on our side.').waitFor();
  await capture('thread-error');
});
