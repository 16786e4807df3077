import { act, screen } from '@testing-library/react-native';

import { createMessage, createThread, TEST_THREAD_ID } from '@/testing/chatFixtures';
import { createPage } from '@/testing/fakeApi';
import { getLatestWebSocket } from '@/testing/FakeWebSocket';
import { TEST_PARTNER } from '@/testing/outingFixtures';
import { renderApp, TEST_USER } from '@/testing/renderApp';

/** Returns the alerts that the arrival of `message` shows. */
async function receiveMessage({
  path = 'messages',
  message = createMessage(2),
  thread = createThread(),
  disabledCategories = [],
} = {}) {
  const { services } = await renderApp({
    path,
    routes: {
      'GET /threads': createPage([thread]),
      'GET /threads/*': thread,
      'GET /threads/*/messages': createPage([createMessage(1)]),
      'GET /me/mail-settings': { disabledCategories },
    },
  });
  await screen.findAllByText('Message 1');
  await act(async () => getLatestWebSocket().receiveFrame('message', message));
  return services.notifications.showNotification.mock.calls.flat();
}

test('an incoming message shows an alert that opens its thread', async () => {
  expect(await receiveMessage()).toEqual([
    {
      title: TEST_PARTNER.displayName,
      body: 'Message 2',
      url: `firnline://messages/${TEST_THREAD_ID}`,
    },
  ]);
});

test.each([
  ['the thread is on screen', { path: `messages/${TEST_THREAD_ID}` }],
  ['the thread is muted', { thread: { ...createThread(), isMuted: true } }],
  ['messages are switched off', { disabledCategories: ['messages'] }],
  ['the user wrote it on another phone', { message: { ...createMessage(2), author: TEST_USER } }],
])('no alert shows when %s', async (_condition, scenario) => {
  expect(await receiveMessage(scenario)).toEqual([]);
});
