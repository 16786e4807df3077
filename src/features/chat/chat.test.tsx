import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMessage, createThread, TEST_THREAD_ID } from '@/testing/chatFixtures';
import { createErrorResponse, createPage } from '@/testing/fakeApi';
import { getLatestWebSocket } from '@/testing/FakeWebSocket';
import { TEST_PARTNER } from '@/testing/outingFixtures';
import { renderApp } from '@/testing/renderApp';

const THREAD_PATH = `messages/${TEST_THREAD_ID}`;

function renderChat(path, routes = {}) {
  return renderApp({
    path,
    routes: {
      'GET /threads': createPage([createThread()]),
      'GET /threads/*': createThread(),
      'GET /threads/*/messages': createPage([createMessage(1)]),
      ...routes,
    },
  });
}

const receiveFrame = (...frame) => act(async () => getLatestWebSocket().receiveFrame(...frame));
const findSentFrame = (type) =>
  waitFor(() => {
    const frame = getLatestWebSocket().sentFrames.find((sent) => sent.type === type);
    expect(frame).toBeDefined();
    return frame;
  });

test('an incoming message updates the preview and the unread count', async () => {
  await renderChat('messages');
  await screen.findByText('Message 1');
  await receiveFrame('message', createMessage(2));

  expect(await screen.findByRole('button', { name: /2 unread, Message 2/ })).toBeOnTheScreen();
});

test('the tab badge includes the threads that are not loaded', async () => {
  await renderChat('gear', {
    'GET /threads': { items: [createThread()], nextCursor: 'next', olderUnreadCount: 40 },
  });

  expect(await screen.findByText(String(40 + createThread().unreadCount))).toBeOnTheScreen();
});

test('a gap in the sequence reloads the history', async () => {
  const { fakeApi } = await renderChat(THREAD_PATH);
  await screen.findByTestId('message');
  fakeApi.routes['GET /threads/*/messages'] = createPage(
    [3, 2, 1].map((sequence) => createMessage(sequence)),
  );
  await receiveFrame('message', createMessage(3));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('a closed socket shows that the thread waits for the network', async () => {
  await renderChat(THREAD_PATH);
  await screen.findByTestId('message');
  act(() => getLatestWebSocket().close());

  expect(await screen.findByText('Waiting for network')).toBeOnTheScreen();
});

test('a refused message shows the reason', async () => {
  await renderChat(THREAD_PATH, {
    'GET /threads': createPage([]),
    'GET /threads/*/messages': createPage([]),
  });
  await receiveFrame('ready');
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Hello');
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  const { requestId } = await findSentFrame('message');
  await receiveFrame('error', { status: 403, code: 'forbidden', message: 'Blocked.' }, requestId);

  expect(await screen.findByText('Not sent. Blocked.')).toBeOnTheScreen();
});

test('an overlong message cannot be sent', async () => {
  await renderChat(THREAD_PATH);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'a'.repeat(4001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('A message can have 4,000 characters. Remove 1.')).toBeOnTheScreen();
});

test('a climber’s thread opens by their user id', async () => {
  await renderChat(`messages/new?userId=${TEST_PARTNER.id}`, {
    'GET /threads': createPage([]),
    'POST /threads': createThread(),
  });

  expect(await screen.findByTestId('message')).toHaveTextContent(/Message 1/);
});

test('losing access hides the cached messages', async () => {
  const { fakeApi } = await renderChat(THREAD_PATH);
  await screen.findByTestId('message');
  fakeApi.routes['GET /threads/*'] = createErrorResponse(404, 'For participants only.');
  await receiveFrame('thread_changed', { threadId: TEST_THREAD_ID });

  expect(await screen.findByText('For participants only.')).toBeOnTheScreen();
  expect(screen.queryByTestId('message')).toBeNull();
});
