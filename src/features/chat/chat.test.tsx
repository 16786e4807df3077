import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMessage, createThread, TEST_THREAD_ID } from '@/testing/chatFixtures';
import { createErrorResponse, createPage } from '@/testing/fakeApi';
import { createFakeServices } from '@/testing/fakeServices';
import { getLatestWebSocket } from '@/testing/FakeWebSocket';
import { TEST_PARTNER, TEST_SUMMIT } from '@/testing/outingFixtures';
import { renderApp } from '@/testing/renderApp';

const THREAD_PATH = `messages/${TEST_THREAD_ID}`;

function renderChat(path, routes = {}, serviceOverrides = {}) {
  return renderApp({
    path,
    services: createFakeServices(serviceOverrides),
    routes: {
      'GET /threads': createPage([createThread()]),
      'GET /threads/*': createThread(),
      'GET /threads/*/messages': createPage([createMessage(1)]),
      ...routes,
    },
  });
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const findRequest = (fakeApi, route) => fakeApi.requests.find((request) => request.route === route);

function createOutingRoutes(status) {
  const outing = {
    id: TEST_THREAD_ID,
    startAt: '2026-07-17T04:00:00Z',
    summit: TEST_SUMMIT,
    status,
  };
  const thread = createThread({ kind: 'outing', outing });
  return { 'GET /threads': createPage([thread]), 'GET /threads/*': thread };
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

test('a thread that has lost access leaves Messages', async () => {
  const { fakeApi } = await renderChat(THREAD_PATH);
  await screen.findByTestId('message');
  delete fakeApi.routes['GET /threads'];
  fakeApi.routes['GET /threads/*'] = createErrorResponse(404, 'For participants only.');
  await receiveFrame('thread_changed', { threadId: TEST_THREAD_ID });
  await screen.findByText('For participants only.');
  await pressButton('Back');

  await waitFor(() =>
    expect(screen.queryByText('Message 1', { includeHiddenElements: true })).toBeNull(),
  );
});

test('Messages shows that an outing is cancelled', async () => {
  const { fakeApi } = await renderChat('messages', createOutingRoutes('planned'));
  await screen.findByText(/Message 1/);
  Object.assign(fakeApi.routes, createOutingRoutes('cancelled'));
  await receiveFrame('thread_changed', { threadId: TEST_THREAD_ID });

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('a muted thread adds nothing to the tab badge', async () => {
  const threads = [
    createThread({ unreadCount: 30, isMuted: true }),
    createThread({ id: 'other', unreadCount: 17 }),
  ];
  await renderChat('gear', { 'GET /threads': createPage(threads) });

  expect(await screen.findByText('17')).toBeOnTheScreen();
});

test('a delayed message shows when it was written', async () => {
  const message = createMessage(1, { writtenAt: '2026-07-01T11:00:00Z' });
  await renderChat(THREAD_PATH, { 'GET /threads/*/messages': createPage([message]) });

  expect(await screen.findByText(/^Delayed · written/)).toBeOnTheScreen();
});

test('a message that arrives while the reader is scrolled up stays unread', async () => {
  await renderChat(THREAD_PATH);
  fireEvent.scroll(await screen.findByTestId('message'), {
    nativeEvent: {
      contentOffset: { y: 600 },
      contentSize: { height: 2000, width: 390 },
      layoutMeasurement: { height: 700, width: 390 },
    },
  });
  await receiveFrame('message', createMessage(2));

  expect(await screen.findByRole('button', { name: '1 new message' })).toBeOnTheScreen();
});

test('a closed outing hides a blocked climber’s stored messages', async () => {
  await renderChat(THREAD_PATH, {
    ...createOutingRoutes('completed'),
    'GET /blocks': createPage([TEST_PARTNER]),
  });

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('a message is reported from the chat’s menu', async () => {
  const { fakeApi } = await renderChat(THREAD_PATH, { 'POST /reports': undefined });
  await pressButton('Chat options');
  await pressButton('Report a message');
  await pressButton(/^Report the message from Jonas/);
  await userEvent.press(await screen.findByText('Harassment or hate'));
  await pressButton('Send report');

  await waitFor(() =>
    expect(findRequest(fakeApi, 'POST /reports')?.body).toMatchObject({
      targetType: 'message',
      targetId: 'message-1',
    }),
  );
});

describe('with an attached photo', () => {
  async function attachPhoto(overrides = {}) {
    const photo = { uri: 'file:///a.heic', name: 'a.heic', width: 4, height: 3 };
    const photos = {
      pickPhotos: async () => ({ photos: [photo], rejectedCount: 0 }),
      ...overrides,
    };
    await renderChat(THREAD_PATH, {}, { photos });
    await pressButton('Add photos');
    await screen.findByRole('button', { name: 'Remove photo 1' });
  }

  test('Back asks before it drops the photo', async () => {
    await attachPhoto();
    await pressButton('Back');

    expect(await screen.findByText('Discard the attached photos?')).toBeOnTheScreen();
  });

  test('an unreadable photo is named', async () => {
    await attachPhoto({ compressPhoto: () => Promise.reject(new Error('decode failed')) });
    await pressButton('Send');

    expect(await screen.findByText(/^Photo 1 \(a.heic\) can’t be read/)).toBeOnTheScreen();
  });
});
